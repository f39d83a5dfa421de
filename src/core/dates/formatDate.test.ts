import { addCalendarDays, countDaysBetween, toCalendarDate, toLocalInstant } from './calendarDate';
import { formatDateRange, formatNearbyDate } from './formatDate';

test('reads a calendar date in local time', () => {
  expect(toCalendarDate(toLocalInstant('2027-01-01', '00:00'))).toBe('2027-01-01');
});

test('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('counts days backward as negative', () => {
  expect(countDaysBetween('2027-03-20', '2027-03-10')).toBe(-10);
});

test.each([
  ['2027-01-07', '2027-01-14', 'Jan 7 – 14, 2027'],
  ['2027-01-28', '2027-02-04', 'Jan 28 – Feb 4, 2027'],
  ['2026-12-28', '2027-01-04', 'Dec 28, 2026 – Jan 4, 2027'],
])('formats the range from %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test('shows the year of a date in another year', () => {
  expect(formatNearbyDate('2026-12-30', '2027-01-02')).toBe('Dec 30, 2026');
});
