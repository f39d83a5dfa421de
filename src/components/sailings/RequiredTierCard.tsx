import type { ReactNode } from 'react';

import type { OfferChart, SailingDetails } from '../../core/api/types';
import { formatMonthName } from '../../core/dates/formatDate';
import { formatCount } from '../../core/format/formatNumber';
import { isListComplete, type Bundle } from '../../features/offers/domain/bundle';
import {
  findListingsFromLowestTier,
  listOffersAtOrBelow,
} from '../../features/sailings/domain/listing';
import { formatRewardSummary } from '../../features/sailings/domain/rewardLabels';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

interface RequiredTierCardProps {
  sailing: SailingDetails;
  bundle: Bundle;
  chart: OfferChart;
}

/** Names the lowest tier that books the sailing, for a player whom no certificate covers. */
export function RequiredTierCard({ sailing, bundle, chart }: RequiredTierCardProps): ReactNode {
  const [listing] = findListingsFromLowestTier(bundle, sailing);
  const tier = chart.tiers.find(({ offerCode }) => offerCode === listing?.offer.code);
  // The chart is named, because it can differ from the one on which the player found the sailing.
  const chartName = `${formatMonthName(chart.month)} chart`;

  if (!listing || !tier) {
    return (
      <ListCard>
        <ListRow
          leading={<Tile icon="ribbon" tone="neutral" />}
          title={
            bundle.offers.every(isListComplete)
              ? `Not on the ${chartName}`
              : 'Not on the available lists'
          }
          subtitle="Another chart may offer it."
        />
      </ListCard>
    );
  }
  const lowerOffers = listOffersAtOrBelow(bundle, tier.offerCode).slice(1);
  const lines = [
    `${formatCount(tier.minPoints, 'point')}, ${chartName}`,
    formatRewardSummary(listing.reward),
    !lowerOffers.every(isListComplete) &&
      'A lower tier may offer it too. Not every list is available.',
  ];
  return (
    <ListCard>
      <ListRow
        leading={<Tile icon="ribbon" />}
        title={`Needs ${tier.name}`}
        subtitle={lines.filter(Boolean).join('\n')}
      />
    </ListCard>
  );
}
