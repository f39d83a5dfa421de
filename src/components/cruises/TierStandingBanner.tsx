import type { ReactNode } from 'react';

import type { Tier } from '../../core/api/types';
import { formatCount } from '../../core/format/formatNumber';
import { formatTierProgress, getTierProgress } from '../../features/offers/domain/tierProgress';
import { Banner } from '../feedback/Banner';

/** Precedes the chart, in which the player's row is usually outside the initial viewport. */
export function TierStandingBanner({
  tiers,
  points,
}: {
  tiers: Tier[];
  points: number;
}): ReactNode {
  const progress = getTierProgress(tiers, points);
  const standing = progress.currentTier ? `You’re at ${progress.currentTier.name}` : 'No tier yet';
  return (
    <Banner
      tone="accent"
      icon="ribbon"
      title={standing}
      message={`${formatCount(points, 'point')} · ${formatTierProgress(progress)}`}
    />
  );
}
