import { buildReward } from '../../../../test/builders/catalogBuilders';
import {
  formatFareNote,
  formatGuestCoverage,
  formatRewardSummary,
  formatRewardTerms,
  formatTradeOff,
} from './rewardLabels';

test('names the cabin and the covered fares', () => {
  expect(formatRewardSummary(buildReward({ coveredGuestCount: 1 }))).toBe(
    'Interior · Covers 1 fare',
  );
});

test.each([
  ['$1,250 Off Your Choice of Room', '$1,250 off'],
  ['Half fare', 'Half fare'],
  ['', 'Money off'],
])('names no cabin for the money-off text "%s"', (offerTypeText, expectedTitle) => {
  expect(formatRewardSummary(buildReward({ coveredGuestCount: 0, offerTypeText }))).toBe(
    `${expectedTitle} · Covers no fare`,
  );
});

test('lists fares, bonuses and a guarantee cabin in the player’s words', () => {
  const reward = buildReward({ freePlayUsd: 1500, onboardCreditUsd: 50, isGuaranteeCabin: true });

  expect(formatRewardTerms(reward)).toBe(
    '2 fares · $1,500 free play · $50 onboard credit · Cabin assigned later',
  );
});

test.each([
  [1, 2, 'Pays for 1 of your 2 guests.'],
  [2, 2, 'Pays for your 2 guests.'],
  [2, 1, 'Pays for you.'],
  [2, null, 'Pays for 2 guests.'],
  [0, 2, 'Every guest pays a fare.'],
])('relates %s covered fares to a party of %s', (coveredGuestCount, guestCount, expectedText) => {
  expect(formatGuestCoverage(buildReward({ coveredGuestCount }), guestCount)).toBe(
    `${expectedText} Taxes and fees extra.`,
  );
});

test('relates one fare to the party in a list’s note', () => {
  expect(formatFareNote(3)).toBe('Each fare is 1 of your 3 guests. Taxes and fees extra.');
});

test('lists everything that an alternative gives up', () => {
  const alternative = buildReward({
    coveredGuestCount: 1,
    freePlayUsd: 50,
    isGuaranteeCabin: true,
  });

  expect(formatTradeOff(buildReward({ freePlayUsd: 500 }), alternative)).toBe(
    'Gives up 1 covered fare, $450 free play and choosing your cabin.',
  );
});

test('states no trade-off for an alternative that loses nothing', () => {
  expect(formatTradeOff(buildReward(), buildReward({ freePlayUsd: 50 }))).toBeNull();
});
