import type { Reward, Tier } from '../../../core/api/types';
import { isListComplete, type Bundle } from '../../offers/domain/bundle';

/** What a tier's list says about one sailing. Only a complete list proves `notOffered`. */
export type TierOutcome = Reward | 'notOffered' | 'unknown';

/** A null tier, below the lowest threshold, offers nothing. */
export function isTierListComplete(bundle: Bundle, tier: Tier | null): boolean {
  if (!tier) {
    return true;
  }
  const offer = bundle.offersByCode.get(tier.offerCode);
  return offer !== undefined && isListComplete(offer);
}

export function getTierOutcome(bundle: Bundle, tier: Tier | null, sailingId: string): TierOutcome {
  const reward = tier && bundle.offersByCode.get(tier.offerCode)?.rewardsBySailingId.get(sailingId);
  return reward ?? (isTierListComplete(bundle, tier) ? 'notOffered' : 'unknown');
}

export function isReward(outcome: TierOutcome): outcome is Reward {
  return typeof outcome === 'object';
}

export function listTiersAscending(bundle: Bundle): Tier[] {
  return [...(bundle.chart?.tiers ?? [])].sort((first, second) => first.rank - second.rank);
}
