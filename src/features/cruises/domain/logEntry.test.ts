import { buildCruise, buildNightLogs } from '../../../../test/builders/playerBuilders';
import { appendDigit, getLogEffect, getMissedLogDate } from './logEntry';

test('ignores an eighth digit', () => {
  expect(appendDigit(1_000_000, 5)).toBe(1_000_000);
});

test('keeps points at the highest total when a lower total is logged', () => {
  expect(getLogEffect(buildNightLogs([1200]), '2027-01-08', 900)).toEqual({
    previousPoints: 1200,
    isLowerThanPrevious: true,
    resultingPoints: 1200,
  });
});

test('lowers the points when the highest total is corrected', () => {
  expect(getLogEffect(buildNightLogs([300, 12_000]), '2027-01-08', 1200).resultingPoints).toBe(
    1200,
  );
});

test.each([
  ['offers last night in the morning', [310, 720], '2027-01-10T09:00', '2027-01-09'],
  ['offers nothing from noon', [310, 720], '2027-01-10T12:00', null],
  ['offers nothing if last night has a log', [310, 720, 900], '2027-01-10T09:00', null],
  ['offers nothing while last night is still tonight', [310, 720], '2027-01-10T02:00', null],
  ['offers nothing on the sail date', [], '2027-01-07T09:00', null],
])('%s', (_name, totals, localTime, expected) => {
  expect(getMissedLogDate(buildCruise(), buildNightLogs(totals), new Date(localTime))).toBe(
    expected,
  );
});
