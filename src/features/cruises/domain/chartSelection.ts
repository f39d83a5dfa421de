import type { OfferChartSummary, Program } from '../../../core/api/types';
import {
  toCalendarMonth,
  type CalendarDate,
  type CalendarMonth,
} from '../../../core/dates/calendarDate';
import type { Cruise } from './cruise';
import { getCruiseStatus } from './cruiseDates';

export interface ChartKey {
  month: CalendarMonth;
  series: string;
}

export interface ChartSelection {
  chart: OfferChartSummary;
  /** True if `chart` stands in for the cruise's own, unpublished chart. */
  isPreview: boolean;
}

type ChartCriteria = Pick<Cruise, 'sailDate' | 'nights' | 'chosenChart'>;

function getSeriesForNights(nights: number, program: Program): string {
  const fittingSeries = program.series.find(
    ({ isRegional, minNights, maxNights }) =>
      !isRegional && nights >= (minNights ?? 0) && nights <= (maxNights ?? Infinity),
  );
  return fittingSeries?.code ?? program.defaultSeries;
}

/** The cruise's own chart, whether or not it is published. */
export function getOwnChartKey(cruise: ChartCriteria, program: Program): ChartKey {
  return (
    cruise.chosenChart ?? {
      month: toCalendarMonth(cruise.sailDate),
      series: getSeriesForNights(cruise.nights, program),
    }
  );
}

/** `charts` is newest first. Returns null if no chart applies. */
export function selectCruiseChart(
  cruise: ChartCriteria,
  charts: OfferChartSummary[],
  program: Program,
  today: CalendarDate,
): ChartSelection | null {
  const { month, series } = getOwnChartKey(cruise, program);
  const seriesCharts = charts.filter((chart) => chart.series === series);
  const ownChart = seriesCharts.find((chart) => chart.month === month);
  if (ownChart) {
    return { chart: ownChart, isPreview: false };
  }
  const [newestChart] = seriesCharts;
  return newestChart && getCruiseStatus(cruise, today) !== 'past'
    ? { chart: newestChart, isPreview: true }
    : null;
}
