import type { OfferChartSummary } from '../../../core/api/types';
import type { CalendarMonth } from '../../../core/dates/calendarDate';
import { useBundle, useChartList, useProgram } from '../../offers/application/useCatalogResources';
import { useStoredBundleCodes } from '../../offers/application/useStoredFiles';
import type { Bundle } from '../../offers/domain/bundle';
import type { Resource } from '../../offers/domain/resourceState';
import { selectChart } from '../domain/chartSelection';

export interface ChartBundle {
  /** Known before `bundle` has loaded. */
  chart: OfferChartSummary | null;
  bundle: Resource<Bundle>;
  /** True if the server has published no chart. */
  isCatalogEmpty: boolean;
}

/**
 * The chart that `chosenCode` names. Without one, the chart of `month` or the newest, and if the
 * server is unreachable, the same choice among the charts on the phone.
 */
export function useChartBundle(month: CalendarMonth, chosenCode: string | null): ChartBundle {
  const chartList = useChartList();
  const program = useProgram();
  const storedBundleCodes = useStoredBundleCodes();
  const charts = chartList.data ?? [];
  const series = program.data?.defaultSeries ?? null;

  const chosenChart = charts.find((chart) => chart.code === chosenCode);
  // Choosing before the default series is known would download a bundle that is then replaced.
  const isProgramLoading = program.data === null && program.error === null;
  const preferredChart =
    chosenChart ?? (isProgramLoading ? null : selectChart(charts, month, series));
  const preferredBundle = useBundle(preferredChart?.code ?? null);

  const isUnavailable =
    !preferredBundle.data && (preferredBundle.error ?? chartList.error) !== null;
  const storedCharts = charts.filter((chart) => storedBundleCodes.includes(chart.code));
  const fallbackChart =
    isUnavailable && !chosenChart ? selectChart(storedCharts, month, series) : null;
  const fallbackBundle = useBundle(fallbackChart?.code ?? null);

  const bundle = fallbackChart ? fallbackBundle : preferredBundle;
  const retry = (): void =>
    [chartList, program, preferredBundle, fallbackBundle].forEach((resource) => resource.retry());
  return {
    chart: fallbackChart ?? preferredChart,
    bundle: { ...(charts.length > 0 ? bundle : chartList), data: bundle.data, retry },
    isCatalogEmpty: chartList.data?.length === 0,
  };
}
