import type { ReactNode } from 'react';

import type { ColorName } from '../../theme/colors';
import { radii, sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { Icon, type IconName } from '../display/Icon';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain' | 'onDark';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <ScalePressable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={color ?? (variant === 'onDark' ? 'onDark' : 'text')} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  outlined: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
  plain: {},
  onDark: { backgroundColor: colors.onDarkFill },
}));
