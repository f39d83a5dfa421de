import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { TextButton } from '../inputs/TextButton';
import { useIsLargeText } from '../layout/useWindowSizeClass';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, message, tone = 'warning', action }: BannerProps): ReactNode {
  const { fill, content } = TONE_COLORS[tone];
  const isLargeText = useIsLargeText();
  const button = action && <TextButton {...action} color={content} />;
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: useTheme().colors[fill] }]}>
      <Icon name={icon} size={18} color={content} />
      <View style={styles.texts}>
        <AppText variant="captionBold" color={content}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color={content}>
            {message}
          </AppText>
        ) : null}
        {isLargeText && <View style={styles.buttonRow}>{button}</View>}
      </View>
      {!isLargeText && button}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
  },
  buttonRow: { alignItems: 'flex-end' },
  texts: { flex: 1, paddingVertical: spacing.md },
});
