import type { SailingDetails } from '../../../core/api/types';
import { toCalendarMonth, type CalendarDate } from '../../../core/dates/calendarDate';
import { formatMonth, formatShortDate } from '../../../core/dates/formatDate';
import type { Bundle } from '../../offers/domain/bundle';
import { EMPTY_FILTERS, filterSailings } from '../../sailings/domain/sailingFilter';
import {
  indexOfferSailings,
  normalizeSearchText,
  type IndexEntry,
} from '../../sailings/domain/sailingIndex';

/**
 * The sailings that a certificate can book, lower tiers included. The sail date is searchable too,
 * because a player who has booked knows the ship and the date.
 */
export function indexBookableSailings(
  bundle: Bundle,
  offerCode: string,
  today: CalendarDate,
): IndexEntry[] {
  return indexOfferSailings(bundle, offerCode, today, true).map((entry) => {
    const dateTexts = entry.listings.map(
      ({ sailing: { sailDate } }) =>
        `${formatShortDate(sailDate)} ${formatMonth(toCalendarMonth(sailDate))}`,
    );
    return { ...entry, searchText: `${entry.searchText} ${normalizeSearchText(dateTexts.join())}` };
  });
}

export function searchSailings(entries: IndexEntry[], searchText: string): SailingDetails[] {
  return filterSailings(entries, { ...EMPTY_FILTERS, searchText }).map(({ sailing }) => sailing);
}
