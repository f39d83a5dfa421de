import type { OfferChartSummary } from '../../../core/api/types';
import type { CalendarMonth } from '../../../core/dates/calendarDate';

export const OFFER_CODE_PATTERN = /^[A-Z0-9]{4,10}$/;

const CHART_OR_TIER_CODE_PATTERN = /^(\d{2})(0[1-9]|1[0-2])([A-Z])(\d{2}[A-Z]?|VIP\d?)?$/;

export interface OfferCodeParts {
  month: CalendarMonth;
  series: string;
  chartCode: string;
  /** Null for a chart's own code. */
  tierCode: string | null;
}

/** Splits `2607C05` or `2607C`. Returns null for any other code, such as a promotional one. */
export function parseOfferCode(code: string): OfferCodeParts | null {
  const [, year, month, series, tierCode] = CHART_OR_TIER_CODE_PATTERN.exec(code) ?? [];
  if (!series) {
    return null;
  }
  return {
    month: `20${year}-${month}`,
    series,
    chartCode: `${year}${month}${series}`,
    tierCode: tierCode ?? null,
  };
}

/** An offer is in its chart's bundle if that chart is published, and otherwise in its own. */
export function getBundleCode(offerCode: string, charts: OfferChartSummary[]): string {
  return charts.find((chart) => offerCode.startsWith(chart.code))?.code ?? offerCode;
}
