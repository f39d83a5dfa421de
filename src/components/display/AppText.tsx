import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { typography, type TextVariant } from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For figures that line up in a column. */
  isTabular?: boolean;
}

// These variants are already large; at 200% a seven-digit total would not fit a small phone.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  tabTitle: 1.3,
  title: 1.5,
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        typography[variant],
        styles.base,
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
