import type { OfferChart, OfferChartSummary, Program } from '../../../core/api/types';
import { useToday } from '../../../core/dates/CurrentTimeProvider';
import { useBundle, useChartList, useProgram } from '../../offers/application/useCatalogResources';
import { useStoredBundleCodes } from '../../offers/application/useStoredFiles';
import type { Bundle } from '../../offers/domain/bundle';
import type { Resource } from '../../offers/domain/resourceState';
import { selectCruiseChart, type ChartSelection } from '../domain/chartSelection';
import type { Cruise } from '../domain/cruise';

export interface CruiseChart {
  /** The state to show while `chart` is null, and the source of "Saved copy from". */
  bundle: Resource<Bundle>;
  chart: OfferChart | null;
  isPreview: boolean;
  /** True if the catalog is known and has no chart for this cruise. */
  isUnpublished: boolean;
  /** True only if the cruise's own chart, not a preview, is stored. */
  isReadyForOffline: boolean;
}

/** Selects among `charts`, and loads the selected chart's bundle. */
function useSelectedChart(
  cruise: Cruise | null,
  charts: OfferChartSummary[],
  program: Program | null,
): { selection: ChartSelection | null; bundle: Resource<Bundle> } {
  const today = useToday();
  const selection = cruise && program && selectCruiseChart(cruise, charts, program, today);
  return { selection, bundle: useBundle(selection?.chart.code ?? null) };
}

export function useCruiseChart(cruise: Cruise | null): CruiseChart {
  const program = useProgram();
  const chartList = useChartList();
  const storedBundleCodes = useStoredBundleCodes();
  const publishedCharts = chartList.data ?? [];
  const storedCharts = publishedCharts.filter((chart) => storedBundleCodes.includes(chart.code));

  // If the preferred chart cannot be downloaded, a stored chart of its series serves as a preview.
  const preferred = useSelectedChart(cruise, publishedCharts, program.data);
  const hasDownloadFailed = preferred.bundle.error !== null && preferred.bundle.data === null;
  const fallback = useSelectedChart(cruise, hasDownloadFailed ? storedCharts : [], program.data);
  const { selection, bundle } = fallback.selection ? fallback : preferred;

  const missingResource = [program, chartList].find((resource) => resource.data === null);
  const retry = (): void =>
    [program, chartList, preferred.bundle, fallback.bundle].forEach((resource) => resource.retry());
  const chart = bundle.data?.chart ?? null;
  const isPreview = selection?.isPreview ?? false;

  return {
    bundle: { ...(missingResource ?? bundle), data: bundle.data, retry },
    chart,
    isPreview,
    isUnpublished: !missingResource && !selection,
    isReadyForOffline: chart !== null && !isPreview && storedBundleCodes.includes(chart.code),
  };
}
