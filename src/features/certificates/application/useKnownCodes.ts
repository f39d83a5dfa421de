import { useChartList } from '../../offers/application/useCatalogResources';
import { useStoredBundleCodes } from '../../offers/application/useStoredFiles';
import { usePlayerData } from '../../player/application/PlayerProvider';

/** The codes that are known without a request: stored bundles, listed charts and held certificates. */
export function useKnownCodes(): string[] {
  const storedBundleCodes = useStoredBundleCodes();
  const charts = useChartList().data ?? [];
  const certificates = usePlayerData((data) => data.certificates);
  return [
    ...storedBundleCodes,
    ...charts.map((chart) => chart.code),
    ...certificates.map((certificate) => certificate.offerCode),
  ];
}
