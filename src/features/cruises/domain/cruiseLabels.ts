import { countDaysBetween, toCalendarDate } from '../../../core/dates/calendarDate';
import { formatDateRange } from '../../../core/dates/formatDate';
import { formatCount } from '../../../core/format/formatNumber';
import {
  getArrivalDate,
  getCruiseStatus,
  getDefaultLogDate,
  getNightNumber,
  getTonightDate,
  type CruiseDates,
} from './cruiseDates';

export function formatCruiseDates(cruise: CruiseDates): string {
  return formatDateRange(cruise.sailDate, getArrivalDate(cruise));
}

/** "In 126 days", "Night 4 of 7", "Arrival day" or "Past" */
export function formatCruiseTiming(cruise: CruiseDates, now: Date): string {
  const today = toCalendarDate(now);
  switch (getCruiseStatus(cruise, today)) {
    case 'upcoming': {
      const dayCount = countDaysBetween(today, cruise.sailDate);
      return dayCount === 1 ? 'Tomorrow' : `In ${formatCount(dayCount, 'day')}`;
    }
    case 'onboard':
      return getTonightDate(now) === getArrivalDate(cruise)
        ? 'Arrival day'
        : `Night ${getNightNumber(cruise, getDefaultLogDate(cruise, now))} of ${cruise.nights}`;
    case 'past':
      return 'Past';
  }
}
