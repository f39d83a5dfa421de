import type { CalendarDate } from '../../../core/dates/calendarDate';
import type { Bundle } from '../../offers/domain/bundle';
import { getRewardCabinRank } from '../../sailings/domain/listing';
import { indexOfferSailings } from '../../sailings/domain/sailingIndex';

export interface OfferSummary {
  sailingCount: number;
  /** Null if no remaining sailing books a cabin. */
  bestCabinType: string | null;
  twoFareSailingCount: number;
}

/** Counts the offer's sailings that have not departed. */
export function summarizeOffer(
  bundle: Bundle,
  offerCode: string,
  today: CalendarDate,
): OfferSummary {
  const rewards = indexOfferSailings(bundle, offerCode, today).flatMap(({ listings }) =>
    listings.map((listing) => listing.reward),
  );
  const [bestReward] = rewards
    .filter((reward) => reward.coveredGuestCount > 0)
    .sort((first, second) => getRewardCabinRank(second) - getRewardCabinRank(first));
  return {
    sailingCount: rewards.length,
    bestCabinType: bestReward?.cabinType ?? null,
    twoFareSailingCount: rewards.filter((reward) => reward.coveredGuestCount >= 2).length,
  };
}
