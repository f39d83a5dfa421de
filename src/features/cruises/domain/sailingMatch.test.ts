import { buildCruise } from '../../../../test/builders/playerBuilders';
import { findCruiseForSailing } from './sailingMatch';

const sailing = { ship: 'Ocean Star', sailDate: '2027-01-07' };

test('matches a ship name in another letter case', () => {
  const cruise = buildCruise({ shipName: 'ocean star' });
  expect(findCruiseForSailing([cruise], sailing, null)).toBe(cruise);
});

test('ignores another holder’s cruise', () => {
  expect(findCruiseForSailing([buildCruise()], sailing, 'Partner')).toBeUndefined();
});
