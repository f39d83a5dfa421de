import type { Tier } from '../../../core/api/types';
import { formatCount } from '../../../core/format/formatNumber';

export interface TierProgress {
  /** Null below the lowest threshold. */
  currentTier: Tier | null;
  /** Null at the top tier. */
  nextTier: Tier | null;
  pointsToNextTier: number;
  /** From 0 to 1, between the two thresholds. */
  fraction: number;
}

export function getTierProgress(tiers: Tier[], points: number): TierProgress {
  const ascendingTiers = [...tiers].sort((first, second) => first.rank - second.rank);
  const currentTier = ascendingTiers.filter((tier) => tier.minPoints <= points).at(-1) ?? null;
  const nextTier = ascendingTiers.find((tier) => tier.minPoints > points) ?? null;
  if (!nextTier) {
    return { currentTier, nextTier, pointsToNextTier: 0, fraction: 1 };
  }
  const startPoints = currentTier?.minPoints ?? 0;
  return {
    currentTier,
    nextTier,
    pointsToNextTier: nextTier.minPoints - points,
    fraction: (points - startPoints) / (nextTier.minPoints - startPoints),
  };
}

export function formatTierProgress({ nextTier, pointsToNextTier }: TierProgress): string {
  return nextTier ? `${formatCount(pointsToNextTier, 'point')} to ${nextTier.name}` : 'Top tier';
}
