import type { Reward } from '../../../core/api/types';
import { getCabinRank } from '../../offers/domain/cabin';

export interface RewardSummary {
  sailingCount: number;
  twoFareCount: number;
  /** Null if no reward books a cabin. */
  bestCabinType: string | null;
  /** Null if there is no reward. */
  freePlayRange: { minUsd: number; maxUsd: number } | null;
}

/** False for money off, which names a cabin but pays for none. */
export function isCabinReward(reward: Reward): boolean {
  return reward.coveredGuestCount > 0;
}

export function isTwoFareReward(reward: Reward): boolean {
  return reward.coveredGuestCount >= 2;
}

/** Money off ranks below every cabin. */
export function getRewardCabinRank(reward: Reward): number {
  return isCabinReward(reward) ? getCabinRank(reward.cabinType) : -1;
}

/** `rewards` has one element for each sailing. */
export function summarizeRewards(rewards: Reward[]): RewardSummary {
  const distinctRewards = [...new Set(rewards)];
  const freePlayAmounts = distinctRewards.map((reward) => reward.freePlayUsd);
  const [bestReward] = distinctRewards
    .filter(isCabinReward)
    .sort((first, second) => getRewardCabinRank(second) - getRewardCabinRank(first));
  return {
    sailingCount: rewards.length,
    twoFareCount: rewards.filter(isTwoFareReward).length,
    bestCabinType: bestReward?.cabinType ?? null,
    freePlayRange:
      rewards.length > 0
        ? { minUsd: Math.min(...freePlayAmounts), maxUsd: Math.max(...freePlayAmounts) }
        : null,
  };
}
