import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { Note } from '../../components/display/Note';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { Button } from '../../components/inputs/Button';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/navigation/StackHeader';
import { ResourceFallback } from '../../components/offers/ResourceFallback';
import { SavedCopyBanner } from '../../components/offers/SavedCopyBanner';
import { TierGoalAction } from '../../components/planning/TierGoalAction';
import { PreviewBanner } from '../../components/sailings/PreviewBanner';
import { THUMBNAIL_SIZE } from '../../components/sailings/SailingCard';
import { SailingResults } from '../../components/sailings/SailingResults';
import { SortButton } from '../../components/sailings/SortButton';
import type { SailingDetails } from '../../core/api/types';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import { useOfferBundle } from '../../features/offers/application/useCatalogResources';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import { useActiveCertificates } from '../../features/sailings/application/useActiveCertificates';
import { useSailingSearch } from '../../features/sailings/application/useSailingSearch';
import { getGuestCount } from '../../features/sailings/domain/guestCount';
import { listOffersAtOrBelow, type Listing } from '../../features/sailings/domain/listing';
import { indexOfferSailings } from '../../features/sailings/domain/sailingIndex';
import { formatOfferTier, formatResultCount } from '../../features/sailings/domain/sailingLabels';
import type { StackScreenProps } from '../../navigation/routes';

export function BrowseSailingsScreen({
  route,
  navigation,
}: StackScreenProps<'BrowseSailings'>): ReactNode {
  const { offerCode, certificateId, cruiseId } = route.params;
  const today = useToday();
  const resource = useOfferBundle(offerCode);
  const bundle = resource.data;
  const bundleCode = bundle?.code;
  const certificate = useActiveCertificates().find((candidate) =>
    certificateId ? candidate.id === certificateId : candidate.offerCode === offerCode,
  );
  const guestCount = usePlayerData((data) =>
    getGuestCount(data.cruises, cruiseId ?? certificate?.cruiseId),
  );
  const [includesLowerTiers, setIncludesLowerTiers] = useState(false);
  const entries = useMemo(
    () => (bundle ? indexOfferSailings(bundle, offerCode, today, includesLowerTiers) : []),
    [bundle, offerCode, today, includesLowerTiers],
  );
  const search = useSailingSearch(entries);
  const [offer, ...lowerOffers] = bundle ? listOffersAtOrBelow(bundle, offerCode) : [];

  const openSailing = useCallback(
    (sailing: SailingDetails) =>
      navigation.navigate('SailingDetail', { sailing, bundleCode, certificateId, cruiseId }),
    [navigation, bundleCode, certificateId, cruiseId],
  );

  const getCaption = (listing: Listing): string | undefined => {
    if (listing.offer.code === offerCode) {
      return undefined;
    }
    return certificate ? `Ask for ${listing.offer.code}` : formatOfferTier(listing.offer);
  };

  const countSuffix =
    entries.length > 0 ? ` · ${formatResultCount(search.results.length, entries.length)}` : '';
  const header = (
    <StackHeader
      title="Browse Sailings"
      subtitle={`Offer ${offerCode}${countSuffix}`}
      actions={entries.length > 0 && <SortButton search={search} />}
    />
  );

  if (!bundle) {
    const skeleton = <SkeletonList rowCount={6} tileSize={THUMBNAIL_SIZE} />;
    return (
      <Screen header={header}>
        <ResourceFallback resource={resource} skeleton={skeleton} />
      </Screen>
    );
  }

  const emptyState = offer?.sailingCount ? (
    <EmptyState
      icon="boat"
      title="Every sailing has departed"
      message="Nothing on this offer’s list is still to come. A newer chart has later sailings."
    >
      <Button label="Find a sailing" onPress={() => navigation.popTo('Tabs', { screen: 'Find' })} />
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

  return (
    <Screen header={header} isScrollable={false}>
      <SailingResults
        search={search}
        bundle={bundle}
        guestCount={guestCount}
        emptyState={emptyState}
        getCaption={getCaption}
        onOpen={openSailing}
      >
        <SavedCopyBanner resource={resource} />
        {cruiseId && <PreviewBanner cruiseId={cruiseId} bundleCode={bundle.code} />}
        {offer?.isPartial && (
          <Banner
            icon="information-circle"
            title="This list is partial"
            message="The offer may have more sailings than these."
          />
        )}
        {cruiseId && !certificateId && <TierGoalAction cruiseId={cruiseId} offerCode={offerCode} />}
        {lowerOffers.length > 0 && (
          <ListCard>
            <SwitchRow
              title="Include lower tiers"
              value={includesLowerTiers}
              onChange={setIncludesLowerTiers}
            />
          </ListCard>
        )}
        {includesLowerTiers && (
          <Note icon="call-outline" text="Confirm a lower tier’s code with reservations." />
        )}
      </SailingResults>
    </Screen>
  );
}
