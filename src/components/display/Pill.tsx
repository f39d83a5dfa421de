import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  dotColor?: string;
}

export function Pill({ label, tone = 'neutral', icon, dotColor }: PillProps): ReactNode {
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: useTheme().colors[fill] }]}>
      {dotColor ? <View style={[styles.dot, { backgroundColor: dotColor }]} /> : null}
      {icon && <Icon name={icon} size={13} color={content} />}
      <AppText variant="label" color={content} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
  },
});
