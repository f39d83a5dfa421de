import { buildPlayerData } from '../../../../test/builders/playerBuilders';
import { parseAdjustmentPoints, saveStatusAdjustment } from './statusAdjustment';

describe('parseAdjustmentPoints', () => {
  test.each(['1200', '1,200', '1.200', '1 200', ' 1200 '])('reads "%s" as 1200', (text) => {
    expect(parseAdjustmentPoints(text)).toBe(1200);
  });

  test('reads empty text as 0', () => {
    expect(parseAdjustmentPoints('')).toBe(0);
  });

  test.each(['12.5', '-40', '1e3', 'many', '10000000'])('rejects "%s"', (text) => {
    expect(parseAdjustmentPoints(text)).toBeNull();
  });
});

describe('saveStatusAdjustment', () => {
  const adjustment = { holderName: 'Partner', startYear: 2026, points: 300 };
  const data = buildPlayerData({ statusAdjustments: [adjustment] });

  test('replaces the adjustment of the same holder and year', () => {
    const replacement = { ...adjustment, holderName: 'partner', points: 500 };
    expect(saveStatusAdjustment(data, replacement).statusAdjustments).toEqual([replacement]);
  });

  test.each([
    ['holder', { holderName: null }],
    ['year', { startYear: 2025 }],
  ])('keeps the adjustment of another %s', (_name, fields) => {
    const addition = { ...adjustment, ...fields };
    expect(saveStatusAdjustment(data, addition).statusAdjustments).toEqual([adjustment, addition]);
  });

  test('removes the adjustment at 0 points', () => {
    expect(saveStatusAdjustment(data, { ...adjustment, points: 0 }).statusAdjustments).toEqual([]);
  });
});
