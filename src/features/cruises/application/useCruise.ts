import { useMemo } from 'react';

import { usePlayerData } from '../../player/application/PlayerProvider';
import type { Cruise, NightLog } from '../domain/cruise';
import { listCruiseLogs } from '../domain/points';

export function useCruise(cruiseId: string | null | undefined): Cruise | null {
  return usePlayerData((data) => data.cruises.find((cruise) => cruise.id === cruiseId) ?? null);
}

/** Oldest first. */
export function useCruiseLogs(cruiseId: string | null | undefined): NightLog[] {
  const nightLogs = usePlayerData((data) => data.nightLogs);
  return useMemo(
    () => (cruiseId ? listCruiseLogs(nightLogs, cruiseId) : []),
    [nightLogs, cruiseId],
  );
}
