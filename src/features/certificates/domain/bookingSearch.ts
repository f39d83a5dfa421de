import type { SailingDetails } from '../../../core/api/types';
import type { CalendarDate } from '../../../core/dates/calendarDate';
import { formatMonthName } from '../../../core/dates/formatDate';
import type { Bundle } from '../../offers/domain/bundle';
import { EMPTY_FILTERS, filterSailings } from '../../sailings/domain/sailingFilter';
import {
  indexOfferSailings,
  splitSearchWords,
  type IndexEntry,
} from '../../sailings/domain/sailingIndex';

const DAY_OR_YEAR_PATTERN = /^\d+(st|nd|rd|th)?$/;

/**
 * The sailings that a certificate can book, lower tiers included. The sail month is searchable too,
 * because a player who has booked knows the ship and the date.
 */
export function indexBookableSailings(
  bundle: Bundle,
  offerCode: string,
  today: CalendarDate,
): IndexEntry[] {
  const entries = indexOfferSailings(bundle, offerCode, today, true);
  const months = [...new Set(entries.map(({ month }) => month))];
  const namesByMonth = new Map(
    months.map((month) => [month, formatMonthName(month).toLowerCase()]),
  );
  return entries.map((entry) => ({
    ...entry,
    searchText: `${entry.searchText} ${namesByMonth.get(entry.month)}`,
  }));
}

function isDayOrYearOf(date: CalendarDate, value: number): boolean {
  return value === Number(date.slice(8)) || value === Number(date.slice(0, 4));
}

/** A number must equal the sail day or year, or "Feb 2" would match all of February 2027. */
export function searchSailings(entries: IndexEntry[], query: string): SailingDetails[] {
  const words = splitSearchWords(query);
  const searchText = words.filter((word) => !DAY_OR_YEAR_PATTERN.test(word)).join(' ');
  const values = words
    .filter((word) => DAY_OR_YEAR_PATTERN.test(word))
    .map((word) => parseInt(word, 10));
  return filterSailings(entries, { ...EMPTY_FILTERS, searchText })
    .map(({ sailing }) => sailing)
    .filter(({ sailDate }) => values.every((value) => isDayOrYearOf(sailDate, value)));
}
