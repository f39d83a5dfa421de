import type { ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { Button } from '../../components/inputs/Button';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/navigation/StackHeader';
import { StorageUsageCard } from '../../components/settings/StorageUsageCard';
import { StoredOfferSection } from '../../components/settings/StoredOfferSection';
import { useClearStoredOffers } from '../../components/settings/useClearStoredOffers';
import { useStoredOffers } from '../../features/settings/application/useStoredOffers';
import { sumByteCounts, type StoredOffer } from '../../features/settings/domain/storedOffers';
import type { StackScreenProps } from '../../navigation/routes';

export function StoredOffersScreen({ navigation }: StackScreenProps<'StoredOffers'>): ReactNode {
  const offers = useStoredOffers();
  const clearOffers = useClearStoredOffers();
  const clearOffer = (offer: StoredOffer): void => void clearOffers([offer]);

  return (
    <Screen header={<StackHeader title="Stored Offers" subtitle="These open with no connection" />}>
      {offers === null && <SkeletonList rowCount={3} />}
      {offers?.length === 0 && (
        <EmptyState
          icon="cloud-download"
          title="No offers stored"
          message="Each chart and PDF you open is kept here, so it still works on weak ship Wi-Fi."
        >
          <Button
            label="Find a sailing"
            icon="search"
            onPress={() => navigation.popTo('Tabs', { screen: 'Find' })}
          />
        </EmptyState>
      )}
      {offers !== null && offers.length > 0 && (
        <>
          <StorageUsageCard byteCount={sumByteCounts(offers)} />
          <StoredOfferSection
            title="For your cruises and certificates"
            offers={offers.filter((offer) => offer.isRequired)}
            onClear={clearOffer}
          />
          <StoredOfferSection
            title="Opened before"
            offers={offers.filter((offer) => !offer.isRequired)}
            onClear={clearOffer}
          />
          <Button
            label="Clear all"
            icon="trash-outline"
            variant="destructive"
            onPress={() => clearOffers(offers)}
          />
        </>
      )}
    </Screen>
  );
}
