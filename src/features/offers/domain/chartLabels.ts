import type { OfferChartSummary, Program } from '../../../core/api/types';
import { formatMonth, formatMonthName } from '../../../core/dates/formatDate';

/** "Cruises of 6+ nights" */
export function formatSeriesName(seriesCode: string, program: Program | null): string {
  return (
    program?.series.find((series) => series.code === seriesCode)?.name ?? `Series ${seriesCode}`
  );
}

/** "January 2027 · Cruises of 6+ nights" */
export function formatChartName(chart: OfferChartSummary, program: Program | null): string {
  return `${formatMonth(chart.month)} · ${formatSeriesName(chart.series, program)}`;
}

/** "Preview from the January chart" */
export function formatPreviewNotice(chart: OfferChartSummary): string {
  return `Preview from the ${formatMonthName(chart.month)} chart`;
}
