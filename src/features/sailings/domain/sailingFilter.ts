import type { Reward } from '../../../core/api/types';
import { getCabinRank } from '../../offers/domain/cabin';
import type { Listing } from './listing';
import { isCabinReward, isTwoFareReward } from './reward';
import { splitSearchWords, type IndexEntry } from './sailingIndex';

/** In the order of their chips. */
export const FACETS = [
  'region',
  'ship',
  'month',
  'nights',
  'guests',
  'cabin',
  'port',
  'shipClass',
] as const;

export type Facet = (typeof FACETS)[number];

/** A sailing must match every facet that has values, and any one value of each. */
export interface SailingFilters extends Record<Facet, string[]> {
  coversTwoFares: boolean;
  searchText: string;
}

export const EMPTY_FILTERS: SailingFilters = {
  region: [],
  ship: [],
  month: [],
  nights: [],
  guests: [],
  port: [],
  shipClass: [],
  cabin: [],
  coversTwoFares: false,
  searchText: '',
};

interface FacetOption {
  value: string;
  sailingCount: number;
}

export function hasActiveFilter(filters: SailingFilters): boolean {
  return (
    filters.coversTwoFares ||
    filters.searchText !== '' ||
    FACETS.some((facet) => filters[facet].length > 0)
  );
}

export function toggleFacetValue(
  filters: SailingFilters,
  facet: Facet,
  value: string,
): SailingFilters {
  const values = filters[facet];
  return {
    ...filters,
    [facet]: values.includes(value)
      ? values.filter((selectedValue) => selectedValue !== value)
      : [...values, value],
  };
}

function isValueMatch(selectedValues: string[], value: string): boolean {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

/** Tests everything but the cabin and the fares, which belong to a listing. */
function createEntryMatcher(filters: SailingFilters): (entry: IndexEntry) => boolean {
  // Each facet is read by its own name: a computed property access is slower in this loop.
  const { region, ship, month, nights, port, shipClass } = filters;
  const guestCount = filters.guests.length > 0 ? Math.min(...filters.guests.map(Number)) : 0;
  const words = splitSearchWords(filters.searchText);
  return (entry) =>
    entry.maxGuests >= guestCount &&
    isValueMatch(region, entry.region) &&
    isValueMatch(ship, entry.ship) &&
    isValueMatch(month, entry.month) &&
    isValueMatch(nights, entry.nights) &&
    isValueMatch(port, entry.port) &&
    isValueMatch(shipClass, entry.shipClass) &&
    words.every((word) => entry.searchText.includes(word));
}

function isRewardMatch(reward: Reward, { cabin, coversTwoFares }: SailingFilters): boolean {
  return (
    (!coversTwoFares || isTwoFareReward(reward)) &&
    (cabin.length === 0 || (isCabinReward(reward) && cabin.includes(reward.cabinType)))
  );
}

/** One listing for each matching sailing, in the order of `entries`. */
export function filterSailings(entries: IndexEntry[], filters: SailingFilters): Listing[] {
  const isEntryMatch = createEntryMatcher(filters);
  const isListingMatch = ({ reward }: Listing): boolean => isRewardMatch(reward, filters);
  const listings: Listing[] = [];
  for (const entry of entries) {
    const listing = isEntryMatch(entry) && entry.listings.find(isListingMatch);
    if (listing) {
      listings.push(listing);
    }
  }
  return listings;
}

function listMatchingValues(entry: IndexEntry, filters: SailingFilters, facet: Facet): string[] {
  if (facet === 'cabin') {
    const cabinTypes = entry.listings
      .filter(({ reward }) => isCabinReward(reward) && isRewardMatch(reward, filters))
      .map(({ reward }) => reward.cabinType);
    return [...new Set(cabinTypes)];
  }
  if (!entry.listings.some(({ reward }) => isRewardMatch(reward, filters))) {
    return [];
  }
  return facet === 'guests'
    ? Array.from({ length: entry.maxGuests }, (_, index) => String(index + 1))
    : [entry[facet]];
}

function compareFacetValues(facet: Facet, first: string, second: string): number {
  if (facet === 'nights' || facet === 'guests') {
    return Number(first) - Number(second);
  }
  const rankDifference = facet === 'cabin' ? getCabinRank(second) - getCabinRank(first) : 0;
  return rankDifference || first.localeCompare(second);
}

/**
 * Counts the sailings that each value of `facet` matches under the other filters. A value without
 * sailings is listed only while it is selected, so that it can be cleared.
 */
export function listFacetOptions(
  entries: IndexEntry[],
  filters: SailingFilters,
  facet: Facet,
): FacetOption[] {
  const otherFilters = { ...filters, [facet]: [] };
  const countsByValue = new Map(filters[facet].map((value) => [value, 0]));
  for (const entry of entries.filter(createEntryMatcher(otherFilters))) {
    for (const value of listMatchingValues(entry, otherFilters, facet)) {
      countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
    }
  }
  return [...countsByValue]
    .map(([value, sailingCount]) => ({ value, sailingCount }))
    .sort((first, second) => compareFacetValues(facet, first.value, second.value));
}
