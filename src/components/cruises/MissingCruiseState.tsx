import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../feedback/EmptyState';
import { Button } from '../inputs/Button';

export function MissingCruiseState(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="boat"
      title="This cruise is gone"
      message="It was deleted from this phone, along with its nightly log."
    >
      <Button
        label="Go to Cruises"
        onPress={() => navigation.navigate('Tabs', { screen: 'Cruises' }, { pop: true })}
      />
    </EmptyState>
  );
}
