import { format } from 'date-fns/format';

import { toLocalInstant, type CalendarDate, type CalendarMonth } from './calendarDate';

/** "Jan 7" */
export function formatShortDate(date: CalendarDate): string {
  return format(toLocalInstant(date), 'MMM d');
}

/** "Jan 7, 2027" */
export function formatDate(date: CalendarDate): string {
  return format(toLocalInstant(date), 'MMM d, yyyy');
}

/** "Jan 7" in the year of `today`, otherwise "Jan 7, 2026". */
export function formatNearbyDate(date: CalendarDate, today: CalendarDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatShortDate(date) : formatDate(date);
}

/** "Thu, Jan 7" */
export function formatWeekdayDate(date: CalendarDate): string {
  return format(toLocalInstant(date), 'EEE, MMM d');
}

/** "Thu, Jan 7, 2027" */
export function formatFullDate(date: CalendarDate): string {
  return format(toLocalInstant(date), 'EEE, MMM d, yyyy');
}

/** "Jan 7 – 14, 2027", "Jan 28 – Feb 4, 2027" or "Dec 28, 2026 – Jan 4, 2027" */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const end = isSameMonth ? format(toLocalInstant(endDate), 'd, yyyy') : formatDate(endDate);
  return `${formatNearbyDate(startDate, endDate)} – ${end}`;
}

/** "January 2027" */
export function formatMonth(month: CalendarMonth): string {
  return format(toLocalInstant(`${month}-01`), 'MMMM yyyy');
}

/** "January" */
export function formatMonthName(month: CalendarMonth): string {
  return format(toLocalInstant(`${month}-01`), 'MMMM');
}

/** "9:00 PM" */
export function formatTime(instant: Date): string {
  return format(instant, 'h:mm a');
}
