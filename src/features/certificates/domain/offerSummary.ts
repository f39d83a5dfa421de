import type { CalendarDate } from '../../../core/dates/calendarDate';
import type { Bundle, IndexedOffer } from '../../offers/domain/bundle';
import { hasDeparted } from '../../sailings/domain/listing';
import { summarizeRewards, type RewardSummary } from '../../sailings/domain/reward';

/** Counts the offer's sailings that have not departed. */
export function summarizeOffer(
  bundle: Bundle,
  offer: IndexedOffer,
  today: CalendarDate,
): RewardSummary {
  return summarizeRewards(
    bundle.sailings
      .filter((sailing) => !hasDeparted(sailing, today))
      .map((sailing) => offer.rewardsBySailingId.get(sailing.id))
      .filter((reward) => reward !== undefined),
  );
}
