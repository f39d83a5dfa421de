import { buildProgram } from '../../../../test/builders/catalogBuilders';
import { formatSlotsWager, getWager } from './wager';

test('multiplies the points by each rate of the program', () => {
  const program = buildProgram({ slotsWagerPerPointUsd: 6, videoPokerWagerPerPointUsd: 15 });
  expect(getWager(100, program)).toEqual({ slotsUsd: 600, videoPokerUsd: 1500 });
});

test('states the slots wager beside the points', () => {
  expect(formatSlotsWager(240, buildProgram())).toBe(
    '240 points is about $1,200 through the slots',
  );
});
