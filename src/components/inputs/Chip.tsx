import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { ScalePressable } from './ScalePressable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` and `checkbox` announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';
  return (
    <ScalePressable
      role={role}
      label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="captionBold" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
}));
