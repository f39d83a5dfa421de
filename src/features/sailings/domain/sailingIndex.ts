import type { SailingDetails } from '../../../core/api/types';
import { toCalendarMonth, type CalendarDate } from '../../../core/dates/calendarDate';
import type { Bundle } from '../../offers/domain/bundle';
import {
  findListings,
  findListingsFromLowestTier,
  hasDeparted,
  listOffersAtOrBelow,
  type Listing,
} from './listing';

/** The facets that a sailing matches with exactly one value. */
type ExactFacet = 'region' | 'ship' | 'month' | 'nights' | 'port' | 'shipClass';

/** A sailing with everything that a filter reads, computed once. */
export interface IndexEntry extends Record<ExactFacet, string> {
  maxGuests: number;
  searchText: string;
  /** A result shows the first of these that passes the cabin and fare filters. */
  listings: Listing[];
}

/** Removes letter case, accents and punctuation, so that "st johns" finds "St. John’s". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[,&-]/g, ' ')
    .toLowerCase();
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).match(/\S+/g) ?? [];
}

function buildIndex(
  bundle: Bundle,
  today: CalendarDate,
  selectListings: (sailing: SailingDetails) => Listing[],
): IndexEntry[] {
  // A ship repeats its routes, so most sailings share a text that is already normalized.
  const searchTextsByRoute = new Map<string, string>();
  const entries: IndexEntry[] = [];
  for (const sailing of bundle.sailings) {
    const listings = hasDeparted(sailing, today) ? [] : selectListings(sailing);
    if (listings.length === 0) {
      continue;
    }
    const { region, ship, shipClass, departurePort, itinerary, maxGuests } = sailing;
    const route = `${ship} ${departurePort} ${itinerary} ${region}`;
    const searchText = searchTextsByRoute.get(route) ?? normalizeSearchText(route);
    searchTextsByRoute.set(route, searchText);
    entries.push({
      region,
      ship,
      month: toCalendarMonth(sailing.sailDate),
      nights: String(sailing.nights),
      port: departurePort,
      shipClass,
      maxGuests,
      searchText,
      listings,
    });
  }
  return entries;
}

/** The sailings of one offer that have not departed, by date, each with the offer to ask for. */
export function indexOfferSailings(
  bundle: Bundle,
  offerCode: string,
  today: CalendarDate,
  includesLowerTiers = false,
): IndexEntry[] {
  const offers = listOffersAtOrBelow(bundle, offerCode).slice(
    0,
    includesLowerTiers ? undefined : 1,
  );
  return buildIndex(bundle, today, (sailing) => findListings(offers, sailing).slice(0, 1));
}

/** The sailings of a whole chart that have not departed, by date, each from its lowest tier up. */
export function indexChartSailings(bundle: Bundle, today: CalendarDate): IndexEntry[] {
  return buildIndex(bundle, today, (sailing) => findListingsFromLowestTier(bundle, sailing));
}
