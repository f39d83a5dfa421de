import { buildBundle } from '../../../../test/builders/catalogBuilders';
import { formatTierProgress, getTierProgress } from './tierProgress';

const { tiers } = buildBundle().chart;

test('reaches a tier exactly at its threshold', () => {
  expect(getTierProgress(tiers, 1500).currentTier.code).toBe('06');
});

test('stays in the lower tier one point below a threshold', () => {
  expect(getTierProgress(tiers, 1499).currentTier.code).toBe('07');
});

test('measures progress between the current and the next threshold', () => {
  expect(getTierProgress(tiers, 1760).fraction).toBe(0.52);
});

test('measures progress from 0 below the lowest threshold', () => {
  expect(getTierProgress(tiers, 200)).toMatchObject({ currentTier: null, fraction: 0.25 });
});

test.each([
  [1760, '240 points to Tier 05'],
  [1999, '1 point to Tier 05'],
  [6500, 'Top tier'],
])('describes %d points as "%s"', (points, expected) => {
  expect(formatTierProgress(getTierProgress(tiers, points))).toBe(expected);
});
