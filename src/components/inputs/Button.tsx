import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { ScalePressable } from './ScalePressable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'onDark';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { fill: ColorName; content: ColorName; border?: ColorName }
> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'card', content: 'text', border: 'border' },
  destructive: { fill: 'errorTint', content: 'error' },
  onDark: { fill: 'onDarkFill', content: 'onDark' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content, border } = VARIANT_COLORS[variant];
  return (
    <ScalePressable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={19} color={content} />
      )}
      <AppText variant="rowTitle" color={content} isCentered maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
