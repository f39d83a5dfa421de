import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { IndexedOffer } from '../../features/offers/domain/bundle';
import type { Resource } from '../../features/offers/domain/resourceState';
import { EmptyState } from '../feedback/EmptyState';
import { Button } from '../inputs/Button';

interface EmptyOfferStateProps {
  offer: IndexedOffer | undefined;
  resource: Resource<unknown>;
}

/** Says why an offer has no sailing to browse. */
export function EmptyOfferState({ offer, resource }: EmptyOfferStateProps): ReactNode {
  const navigation = useNavigation();
  return offer?.sailingCount ? (
    <EmptyState
      icon="boat"
      title="Every sailing has departed"
      message="Nothing on this offer’s list is still to come. A newer chart has later sailings."
    >
      <Button
        label="Find a sailing"
        onPress={() => navigation.navigate('Tabs', { screen: 'Find' }, { pop: true })}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="document-text"
      title="List not available"
      message="This offer’s sailings appear here as soon as its list is published."
    >
      <Button label="Check again" isLoading={resource.isRequestPending} onPress={resource.retry} />
    </EmptyState>
  );
}
