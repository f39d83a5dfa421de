import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** Required, so that no control lacks an accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every custom control. */
export function ScalePressable({
  label,
  style,
  disabled,
  ...pressableProps
}: ScalePressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
