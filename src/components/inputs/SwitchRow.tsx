import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ListRow } from '../layout/ListRow';
import { AppSwitch } from './AppSwitch';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  // The whole row is a touch target, while screen readers find only the switch.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View>
            <AppSwitch label={rowProps.title} value={value} onChange={onChange} />
          </View>
        }
      />
    </Pressable>
  );
}
