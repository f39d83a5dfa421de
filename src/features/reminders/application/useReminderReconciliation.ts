import { useEffect, useMemo } from 'react';

import { useNow, useToday } from '../../../core/dates/CurrentTimeProvider';
import {
  useChartList,
  useProgram,
  useStoredBundles,
} from '../../offers/application/useCatalogResources';
import { useStoredBundleCodes } from '../../offers/application/useStoredFiles';
import { usePlayerData } from '../../player/application/PlayerProvider';
import type { PlayerData } from '../../player/domain/playerData';
import { filterRemindableCruises } from '../domain/cruiseReminders';
import { selectStoredChart, type StoredCatalog } from '../domain/storedCatalog';
import { useReminderState } from './ReminderProvider';

/** Starts empty and fills as stored files are read, so no reminder waits for a file or a request. */
function useStoredCatalog({ cruises, nightLogs }: PlayerData): StoredCatalog {
  const today = useToday();
  const program = useProgram().data;
  const publishedCharts = useChartList().data;
  const storedCodes = useStoredBundleCodes();

  const chartSummaries = useMemo(
    () => (publishedCharts ?? []).filter(({ code }) => storedCodes.includes(code)),
    [publishedCharts, storedCodes],
  );
  const bundles = useStoredBundles(
    filterRemindableCruises(cruises, today)
      .filter((cruise) => nightLogs.some((log) => log.cruiseId === cruise.id))
      .flatMap(
        (cruise) => selectStoredChart(cruise, { program, chartSummaries })?.chart.code ?? [],
      ),
  );

  return useMemo(
    () => ({ program, chartSummaries, charts: bundles.flatMap(({ chart }) => chart ?? []) }),
    [program, chartSummaries, bundles],
  );
}

/** Reconciles at launch, after each data change, and whenever `now` updates, as on a return to the foreground. */
export function useReminderReconciliation(): void {
  const reconcile = useReminderState((state) => state.reconcile);
  const data = usePlayerData((playerData) => playerData);
  const catalog = useStoredCatalog(data);
  const now = useNow();

  useEffect(() => void reconcile({ data, catalog }), [reconcile, data, catalog, now]);
}
