import type { Reward, SailingDetails } from '../../../core/api/types';
import type { CalendarDate } from '../../../core/dates/calendarDate';
import type { Bundle, IndexedOffer } from '../../offers/domain/bundle';
import { isCabinReward } from './reward';

/** One sailing on one offer's list. */
export interface Listing {
  sailing: SailingDetails;
  offer: IndexedOffer;
  reward: Reward;
}

export function hasDeparted({ sailDate }: SailingDetails, today: CalendarDate): boolean {
  return sailDate < today;
}

/** The offer and the lower tiers of its chart, from the top down. Empty if `bundle` lacks the offer. */
export function listOffersAtOrBelow(bundle: Bundle, offerCode: string): IndexedOffer[] {
  const offerIndex = bundle.offers.findIndex((offer) => offer.code === offerCode);
  return offerIndex === -1 ? [] : bundle.offers.slice(offerIndex);
}

/** In the order of `offers`. */
export function findListings(offers: IndexedOffer[], sailing: SailingDetails): Listing[] {
  const listings: Listing[] = [];
  for (const offer of offers) {
    const reward = offer.rewardsBySailingId.get(sailing.id);
    if (reward) {
      listings.push({ sailing, offer, reward });
    }
  }
  return listings;
}

/** From the lowest tier up, with money off last: the first is the tier that the sailing needs. */
export function findListingsFromLowestTier(bundle: Bundle, sailing: SailingDetails): Listing[] {
  const listings = findListings(bundle.offers, sailing).reverse();
  return [
    ...listings.filter(({ reward }) => isCabinReward(reward)),
    ...listings.filter(({ reward }) => !isCabinReward(reward)),
  ];
}
