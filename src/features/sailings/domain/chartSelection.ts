import type { OfferChartSummary } from '../../../core/api/types';
import type { CalendarMonth } from '../../../core/dates/calendarDate';

/** The chart of `month`, else of the newest month; in `series` if that month has it. `charts` is newest first. */
export function selectChart(
  charts: OfferChartSummary[],
  month: CalendarMonth,
  series: string | null,
): OfferChartSummary | null {
  const selectedMonth = charts.some((chart) => chart.month === month) ? month : charts[0]?.month;
  const monthCharts = charts.filter((chart) => chart.month === selectedMonth);
  return monthCharts.find((chart) => chart.series === series) ?? monthCharts[0] ?? null;
}
