import { getBundleCode, parseOfferCode } from './offerCode';

test.each([
  ['2607C05', '05'],
  ['2607C02A', '02A'],
  ['2607CVIP2', 'VIP2'],
  ['2607C', null],
])('parses %s with tier code %s', (code, tierCode) => {
  expect(parseOfferCode(code)).toEqual({
    month: '2026-07',
    series: 'C',
    chartCode: '2607C',
    tierCode,
  });
});

test.each(['26PAS603', '2613C05', 'AB12CD'])('finds no chart in %s', (code) => {
  expect(parseOfferCode(code)).toBeNull();
});

describe('getBundleCode', () => {
  const charts = [{ code: '2607C', month: '2026-07', series: 'C' }];

  test('returns the published chart of the offer', () => {
    expect(getBundleCode('2607C05', charts)).toBe('2607C');
  });

  test('returns the offer code if its chart is not published', () => {
    expect(getBundleCode('2608C07', charts)).toBe('2608C07');
  });
});
