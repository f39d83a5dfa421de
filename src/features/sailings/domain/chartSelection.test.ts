import { selectChart } from './chartSelection';

describe('selectChart', () => {
  const charts = [
    { code: '2702A', month: '2027-02', series: 'A' },
    { code: '2702C', month: '2027-02', series: 'C' },
    { code: '2701C', month: '2027-01', series: 'C' },
    { code: '2612A', month: '2026-12', series: 'A' },
  ];

  test('selects the chart of the month', () => {
    expect(selectChart(charts, '2027-01', 'C').code).toBe('2701C');
  });

  test('selects the newest chart for a month that has none', () => {
    expect(selectChart(charts, '2027-08', 'C').code).toBe('2702C');
  });

  test('selects another series if the month lacks the preferred one', () => {
    expect(selectChart(charts, '2026-12', 'C').code).toBe('2612A');
  });

  test('selects nothing from an empty catalog', () => {
    expect(selectChart([], '2027-01', 'C')).toBeNull();
  });
});
