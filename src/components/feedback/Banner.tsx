import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { TextButton } from '../inputs/TextButton';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, message, tone = 'warning', action }: BannerProps): ReactNode {
  const { fill, content } = TONE_COLORS[tone];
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
      </View>
      {action && <TextButton {...action} color={content} />}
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
  texts: { flex: 1, paddingVertical: spacing.md },
});
