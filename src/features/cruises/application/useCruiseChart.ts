import type { OfferChart } from '../../../core/api/types';
import { useToday } from '../../../core/dates/CurrentTimeProvider';
import { useBundle, useChartList, useProgram } from '../../offers/application/useCatalogResources';
import { useStoredBundleCodes } from '../../offers/application/useStoredFiles';
import type { Bundle } from '../../offers/domain/bundle';
import type { Resource } from '../../offers/domain/resourceState';
import { selectCruiseChart } from '../domain/chartSelection';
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

export function useCruiseChart(cruise: Cruise | null): CruiseChart {
  const today = useToday();
  const program = useProgram();
  const chartList = useChartList();
  const storedBundleCodes = useStoredBundleCodes();

  const selectAmong = (charts = chartList.data): ReturnType<typeof selectCruiseChart> =>
    cruise && charts && program.data
      ? selectCruiseChart(cruise, charts, program.data, today)
      : null;

  // If the preferred chart cannot be downloaded, a stored chart of its series serves as a preview.
  const preferredSelection = selectAmong();
  const preferredBundle = useBundle(preferredSelection?.chart.code ?? null);
  const fallbackSelection =
    preferredSelection &&
    preferredBundle.error &&
    !storedBundleCodes.includes(preferredSelection.chart.code) &&
    !preferredBundle.data
      ? selectAmong(chartList.data?.filter((chart) => storedBundleCodes.includes(chart.code)))
      : null;
  const fallbackBundle = useBundle(fallbackSelection?.chart.code ?? null);

  const selection = fallbackSelection ?? preferredSelection;
  const selectedBundle = fallbackSelection ? fallbackBundle : preferredBundle;
  const missingResource = [program, chartList].find((resource) => resource.data === null);
  const retry = (): void =>
    [program, chartList, preferredBundle, fallbackBundle].forEach((resource) => resource.retry());
  const bundle = { ...(missingResource ?? selectedBundle), data: selectedBundle.data, retry };

  return {
    bundle,
    chart: bundle.data?.chart ?? null,
    isPreview: selection?.isPreview ?? false,
    isUnpublished: !missingResource && !selection,
    isReadyForOffline:
      selection !== null &&
      !selection.isPreview &&
      storedBundleCodes.includes(selection.chart.code),
  };
}
