import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';

interface AppSwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function AppSwitch({ label, value, onChange }: AppSwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      // The native switch ignores `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.controlBorder, true: colors.accent }}
      thumbColor={colors.onDark}
    />
  );
}
