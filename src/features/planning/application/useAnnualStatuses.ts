import { useMemo } from 'react';

import type { Program } from '../../../core/api/types';
import { useToday } from '../../../core/dates/CurrentTimeProvider';
import { usePlayerData } from '../../player/application/PlayerProvider';
import { getAnnualStatus, listStatusHolders, type AnnualStatus } from '../domain/annualStatus';

/** One status for each holder. Empty while `program` is null. */
export function useAnnualStatuses(program: Program | null): AnnualStatus[] {
  const today = useToday();
  const cruises = usePlayerData((data) => data.cruises);
  const nightLogs = usePlayerData((data) => data.nightLogs);
  const statusAdjustments = usePlayerData((data) => data.statusAdjustments);
  return useMemo(() => {
    const data = { cruises, nightLogs, statusAdjustments };
    return program
      ? listStatusHolders(data).map((holder) => getAnnualStatus(data, holder, program, today))
      : [];
  }, [cruises, nightLogs, statusAdjustments, program, today]);
}
