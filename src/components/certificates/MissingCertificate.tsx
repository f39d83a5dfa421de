import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../feedback/EmptyState';
import { Button } from '../inputs/Button';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../navigation/StackHeader';

/** A delivered reminder can outlive its certificate. */
export function MissingCertificate(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title="Certificate" />}>
      <EmptyState
        icon="ticket"
        title="This certificate is gone"
        message="It was deleted, or replaced by a newer one."
      >
        <Button
          label="See all certificates"
          onPress={() => navigation.dispatch(StackActions.replace('Certificates'))}
        />
      </EmptyState>
    </Screen>
  );
}
