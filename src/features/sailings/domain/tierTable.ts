import type { OfferChartSummary, Reward, Tier } from '../../../core/api/types';
import type { CalendarMonth } from '../../../core/dates/calendarDate';
import { isListComplete, type Bundle } from '../../offers/domain/bundle';

export interface TierTableRow {
  tier: Tier;
  /** Null if the tier's list lacks the sailing. */
  reward: Reward | null;
  /** Without a complete list, a null `reward` does not prove that the sailing is not offered. */
  isListComplete: boolean;
}

/** Every tier of the bundle's chart, from the top down. */
export function buildTierTable(bundle: Bundle, sailingId: string): TierTableRow[] {
  return (bundle.chart?.tiers ?? []).map((tier) => {
    const offer = bundle.offersByCode.get(tier.offerCode);
    return {
      tier,
      reward: offer?.rewardsBySailingId.get(sailingId) ?? null,
      isListComplete: offer !== undefined && isListComplete(offer),
    };
  });
}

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
