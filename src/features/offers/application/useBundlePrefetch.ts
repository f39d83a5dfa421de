import { useEffect, useMemo } from 'react';

import { useToday } from '../../../core/dates/CurrentTimeProvider';
import { usePlayerData } from '../../player/application/PlayerProvider';
import { listRequiredBundleCodes } from '../domain/requiredBundles';
import { useCatalog } from './CatalogProvider';
import { useChartList, useProgram, useRevalidationCount, useShips } from './useCatalogResources';

/** Keeps on the phone everything that the player's cruises and certificates need offline. */
export function useBundlePrefetch(): void {
  const catalog = useCatalog();
  const today = useToday();
  const revalidationCount = useRevalidationCount();
  const cruises = usePlayerData((data) => data.cruises);
  const certificates = usePlayerData((data) => data.certificates);
  const charts = useChartList().data;
  const program = useProgram().data;
  useShips();

  // A string, so that an edit that changes no code starts no download.
  const joinedCodes = useMemo(
    () =>
      charts && program
        ? listRequiredBundleCodes({ cruises, certificates }, charts, program, today).join()
        : '',
    [cruises, certificates, charts, program, today],
  );

  useEffect(() => {
    void catalog.prefetchBundles(joinedCodes.split(',').filter(Boolean));
  }, [catalog, joinedCodes, revalidationCount]);
}
