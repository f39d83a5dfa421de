import { buildProgram } from '../../../../test/builders/catalogBuilders';
import { buildCruise, TODAY } from '../../../../test/builders/playerBuilders';
import { parseOfferCode } from '../../offers/domain/offerCode';
import { selectCruiseChart } from './chartSelection';

const charts = ['2702C', '2701D', '2701A', '2701C'].map((code) => ({
  code,
  ...parseOfferCode(code),
}));

function selectChart(overrides) {
  const selection = selectCruiseChart(buildCruise(overrides), charts, buildProgram(), TODAY);
  return selection && { code: selection.chart.code, isPreview: selection.isPreview };
}

test.each([
  [5, '2701A'],
  [6, '2701C'],
  [2, '2701C'],
])('a cruise of %d nights uses chart %s', (nights, code) => {
  expect(selectChart({ nights })).toEqual({ code, isPreview: false });
});

test('uses a regional series if the player chose it', () => {
  expect(selectChart({ chosenChart: { month: '2027-01', series: 'D' } }).code).toBe('2701D');
});

test('previews the newest chart of the cruise’s series', () => {
  expect(selectChart({ sailDate: '2027-05-16', nights: 4 })).toEqual({
    code: '2701A',
    isPreview: true,
  });
});

test('previews no chart for a past cruise', () => {
  expect(selectChart({ sailDate: '2026-10-01' })).toBeNull();
});
