import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { ListRow } from '../layout/ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  // The whole row is a touch target, while screen readers find only the switch.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View>
            <Switch
              // The native switch ignores `aria-label`.
              accessibilityLabel={rowProps.title}
              value={value}
              onValueChange={onChange}
              trackColor={{ false: colors.controlBorder, true: colors.accent }}
              thumbColor={colors.onDark}
            />
          </View>
        }
      />
    </Pressable>
  );
}
