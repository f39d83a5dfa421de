import { formatWeekdayDate } from '../../core/dates/formatDate';
import { formatInteger } from '../../core/format/formatNumber';
import { useServices } from '../../core/services/ServicesContext';
import type { LogEntry } from '../../features/cruises/application/useLogEntry';
import type { NightLog } from '../../features/cruises/domain/cruise';
import { deleteNightLog, saveNightLog } from '../../features/cruises/domain/cruiseUpdates';
import { useUpdatePlayerData } from '../../features/player/application/PlayerProvider';
import { showConfetti } from '../feedback/Confetti';
import { playSuccessHaptic } from '../feedback/haptics';
import { showToast } from '../feedback/Toast';

interface NightLogActions {
  saveLog: (entry: LogEntry, machineTotal: number) => Promise<void>;
  deleteLog: (log: NightLog) => Promise<void>;
}

/** Changes the log and tells the player the result. */
export function useNightLogActions(cruiseId: string, isPreview: boolean): NightLogActions {
  const { generateId } = useServices();
  const updateData = useUpdatePlayerData();

  return {
    saveLog: async ({ date, existingLog, effect, reachedTier }, machineTotal) => {
      const log = { id: existingLog?.id ?? generateId(), cruiseId, date, machineTotal };
      if (!(await updateData((data) => saveNightLog(data, log)))) {
        return;
      }
      if (effect.isLowerThanPrevious) {
        showToast({
          kind: 'info',
          message: `Saved. Your points stay at ${formatInteger(effect.resultingPoints)}, your highest total.`,
        });
      } else if (reachedTier && !isPreview) {
        showConfetti();
        playSuccessHaptic();
        showToast({ message: `Saved. You reached ${reachedTier.name}.` });
      } else {
        showToast({ message: `Saved for ${formatWeekdayDate(date)}` });
      }
    },

    deleteLog: async (log) => {
      if (await updateData((data) => deleteNightLog(data, log.id))) {
        showToast({
          message: `Deleted the log for ${formatWeekdayDate(log.date)}`,
          action: {
            label: 'Undo',
            onPress: () => void updateData((data) => saveNightLog(data, log)),
          },
        });
      }
    },
  };
}
