import type { ReactNode } from 'react';

import type { SailingDetails } from '../../core/api/types';
import { isListComplete, type Bundle } from '../../features/offers/domain/bundle';
import {
  findListingsFromLowestTier,
  listOffersAtOrBelow,
} from '../../features/sailings/domain/listing';
import { formatRewardSummary } from '../../features/sailings/domain/rewardLabels';
import { formatOfferTier } from '../../features/sailings/domain/sailingLabels';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

interface RequiredTierCardProps {
  sailing: SailingDetails;
  bundle: Bundle;
}

/** Names the lowest tier that books the sailing, for a player whom no certificate covers. */
export function RequiredTierCard({ sailing, bundle }: RequiredTierCardProps): ReactNode {
  const [listing] = findListingsFromLowestTier(bundle, sailing);
  const lowerOffers = listing ? listOffersAtOrBelow(bundle, listing.offer.code).slice(1) : [];
  const caveat = lowerOffers.every(isListComplete)
    ? ''
    : '\nA lower tier may offer it too. Not every list is available.';
  return (
    <ListCard>
      {listing ? (
        <ListRow
          leading={<Tile icon="ribbon" />}
          title={`Needs ${formatOfferTier(listing.offer)}`}
          subtitle={formatRewardSummary(listing.reward) + caveat}
        />
      ) : (
        <ListRow
          leading={<Tile icon="ribbon" tone="neutral" />}
          title={
            bundle.offers.every(isListComplete) ? 'Not on this chart' : 'Not on the available lists'
          }
          subtitle="Another chart may offer it."
        />
      )}
    </ListCard>
  );
}
