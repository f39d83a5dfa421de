import { toCalendarDate, type CalendarDate } from '../../../core/dates/calendarDate';
import { formatFullDate, formatTime, formatWeekdayDate } from '../../../core/dates/formatDate';

/** "Today at 9:00 PM", "Sun, Jan 17 at 10:00 AM", or with the year if it is not this one. */
export function formatFireTime(fireAt: Date, today: CalendarDate): string {
  const date = toCalendarDate(fireAt);
  const formatDay = date.slice(0, 4) === today.slice(0, 4) ? formatWeekdayDate : formatFullDate;
  return `${date === today ? 'Today' : formatDay(date)} at ${formatTime(fireAt)}`;
}
