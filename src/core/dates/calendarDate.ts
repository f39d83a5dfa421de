import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD` in the phone's time zone. Two calendar dates compare correctly as strings. */
export type CalendarDate = string;

/** `YYYY-MM`. */
export type CalendarMonth = string;

/** `HH:mm`, 24-hour. */
export type TimeOfDay = string;

export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toTimeOfDay(instant: Date): TimeOfDay {
  return lightFormat(instant, 'HH:mm');
}

export function toCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

/** Returns the instant at which the phone's wall clock shows `date` and `time`. */
export function toLocalInstant(date: CalendarDate, time: TimeOfDay = '12:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalInstant(date), dayCount));
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalInstant(endDate), toLocalInstant(startDate));
}
