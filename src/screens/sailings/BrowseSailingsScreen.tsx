import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { useIsNarrowWindow } from '../../components/layout/useWindowSizeClass';
import { StackHeader } from '../../components/navigation/StackHeader';
import { ResourceFallback } from '../../components/offers/ResourceFallback';
import { SavedCopyBanner } from '../../components/offers/SavedCopyBanner';
import { TierGoalAction } from '../../components/planning/TierGoalAction';
import { EmptyOfferState } from '../../components/sailings/EmptyOfferState';
import { LowerTierSwitch } from '../../components/sailings/LowerTierSwitch';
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
  const isNarrowWindow = useIsNarrowWindow();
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
    return certificate
      ? `Ask for ${listing.offer.code}\nConfirm with reservations`
      : formatOfferTier(listing.offer);
  };

  const countSuffix =
    entries.length > 0 ? ` · ${formatResultCount(search.results.length, entries.length)}` : '';
  const header = (
    <StackHeader
      title="Browse Sailings"
      subtitle={`${isNarrowWindow ? '' : 'Offer '}${offerCode}${countSuffix}`}
      actions={entries.length > 0 && <SortButton search={search} />}
    />
  );

  return (
    <Screen header={header} isScrollable={!bundle}>
      {bundle ? (
        <SailingResults
          search={search}
          bundle={bundle}
          guestCount={guestCount}
          emptyState={<EmptyOfferState offer={offer} resource={resource} />}
          headerControl={
            lowerOffers.length > 0 && (
              <LowerTierSwitch value={includesLowerTiers} onChange={setIncludesLowerTiers} />
            )
          }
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
          {cruiseId && !certificateId && (
            <TierGoalAction cruiseId={cruiseId} offerCode={offerCode} />
          )}
        </SailingResults>
      ) : (
        <ResourceFallback
          resource={resource}
          skeleton={<SkeletonList rowCount={6} tileSize={THUMBNAIL_SIZE} />}
        />
      )}
    </Screen>
  );
}
