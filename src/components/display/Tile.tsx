import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type TileProps = { tone?: Tone; size?: number } & ({ icon: IconName } | { text: string });

/** A rounded square with an icon or a short text, such as a tier code. */
export function Tile({ tone = 'accent', size = 42, ...content }: TileProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = tone === 'neutral' ? 'textSecondary' : TONE_COLORS[tone].content;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[TONE_COLORS[tone].fill] },
      ]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={Math.round(size * 0.45)} color={contentColor} />
      ) : (
        <AppText
          variant="captionBold"
          color={contentColor}
          maxFontSizeMultiplier={1.1}
          numberOfLines={1}
        >
          {content.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
