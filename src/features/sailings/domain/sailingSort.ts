import type { Listing } from './listing';
import { getRewardCabinRank } from './reward';

export type SortOrder = 'date' | 'shortest' | 'longest' | 'cabin';

const SORT_KEYS: Record<Exclude<SortOrder, 'date'>, (listing: Listing) => number> = {
  shortest: ({ sailing }) => sailing.nights,
  longest: ({ sailing }) => -sailing.nights,
  cabin: ({ reward }) => -getRewardCabinRank(reward),
};

/** `listings` is by date, and listings with the same key stay in that order. */
export function sortListings(listings: Listing[], order: SortOrder): Listing[] {
  if (order === 'date') {
    return listings;
  }
  // There are few distinct keys, so a bucket sort needs one pass.
  const getKey = SORT_KEYS[order];
  const bucketsByKey = new Map<number, Listing[]>();
  for (const listing of listings) {
    const key = getKey(listing);
    const bucket = bucketsByKey.get(key);
    if (bucket) {
      bucket.push(listing);
    } else {
      bucketsByKey.set(key, [listing]);
    }
  }
  const buckets = [...bucketsByKey]
    .sort(([firstKey], [secondKey]) => firstKey - secondKey)
    .map(([, bucket]) => bucket);
  return ([] as Listing[]).concat(...buckets);
}
