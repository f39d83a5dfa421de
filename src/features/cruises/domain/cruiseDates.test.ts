import { buildCruise } from '../../../../test/builders/playerBuilders';
import {
  getCruiseStatus,
  getDefaultLogDate,
  isOverlapping,
  listCurrentCruises,
} from './cruiseDates';

const cruise = buildCruise({ sailDate: '2027-01-07', nights: 7 });
const nextCruise = buildCruise({ id: 'next', sailDate: '2027-01-14' });

test.each([
  ['2027-01-06', 'upcoming'],
  ['2027-01-07', 'onboard'],
  ['2027-01-14', 'onboard'],
  ['2027-01-15', 'past'],
])('on %s the status is %s', (today, expected) => {
  expect(getCruiseStatus(cruise, today)).toBe(expected);
});

test.each([
  ['2027-01-10T04:59', '2027-01-09'],
  ['2027-01-10T05:00', '2027-01-10'],
  ['2027-01-07T02:00', '2027-01-07'],
  ['2027-03-01T20:00', '2027-01-13'],
])('at %s the default log date is %s', (localTime, expected) => {
  expect(getDefaultLogDate(cruise, new Date(localTime))).toBe(expected);
});

test.each([
  ['2027-01-14T02:00', 'cruise-1'],
  ['2027-01-14T11:59', 'cruise-1'],
  ['2027-01-14T12:00', 'next'],
  ['2027-01-15T02:00', 'next'],
])('at %s the current one of two back-to-back cruises is %s', (localTime, expectedId) => {
  expect(listCurrentCruises([cruise, nextCruise], new Date(localTime)).map(({ id }) => id)).toEqual(
    [expectedId],
  );
});

test('does not let one holder’s cruise displace another’s', () => {
  const cruises = [cruise, { ...nextCruise, holderName: 'Partner' }];
  expect(listCurrentCruises(cruises, new Date('2027-01-14T15:00'))).toHaveLength(2);
});

test('does not count back-to-back cruises as overlapping', () => {
  expect(isOverlapping(cruise, nextCruise)).toBe(false);
});
