import { formatCount } from '../../core/format/formatNumber';
import { useServices } from '../../core/services/ServicesContext';
import { useCruiseLogs } from '../../features/cruises/application/useCruise';
import {
  createCruise,
  type Cruise,
  type CruiseDraft,
  type NightLog,
} from '../../features/cruises/domain/cruise';
import {
  applyCruiseEdit,
  findLogConflict,
  type LogConflict,
} from '../../features/cruises/domain/cruiseEdit';
import { addCruise, deleteCruise } from '../../features/cruises/domain/cruiseUpdates';
import { useUpdatePlayerData } from '../../features/player/application/PlayerProvider';
import { useDialog } from '../feedback/Dialog';

interface CruiseFormActions {
  /** Resolves to the cruise's id, or to null if the player cancels. */
  saveCruise: (draft: CruiseDraft) => Promise<string | null>;
  /** Resolves to false if the player cancels. */
  confirmAndDeleteCruise: (cruise: Cruise) => Promise<boolean>;
}

/** `editedCruise` is null when the form adds a cruise. */
export function useCruiseFormActions(editedCruise: Cruise | null): CruiseFormActions {
  const { clock, generateId } = useServices();
  const showDialog = useDialog();
  const updateData = useUpdatePlayerData();
  const cruiseLogs = useCruiseLogs(editedCruise?.id);

  const askWhichLogsToKeep = ({
    outsideLogCount,
    remainingLogs,
    shiftedLogs,
  }: LogConflict): Promise<NightLog[] | null> =>
    showDialog<NightLog[]>({
      icon: 'calendar',
      tone: 'warning',
      title: 'What about your nightly log?',
      message: `The new dates leave out ${formatCount(outsideLogCount, 'logged night')}.`,
      actions: [
        ...(shiftedLogs ? [{ value: shiftedLogs, label: 'Move the log to the new dates' }] : []),
        {
          value: remainingLogs,
          label: `Delete ${formatCount(outsideLogCount, 'logged night')}`,
          variant: 'destructive',
        },
      ],
    });

  return {
    saveCruise: async (draft) => {
      if (!editedCruise) {
        const cruise = createCruise(draft, generateId(), clock.getNow());
        void updateData((data) => addCruise(data, cruise));
        return cruise.id;
      }
      const conflict = findLogConflict(editedCruise, draft, cruiseLogs);
      const keptLogs = conflict ? await askWhichLogsToKeep(conflict) : cruiseLogs;
      if (!keptLogs) {
        return null;
      }
      void updateData((data) => applyCruiseEdit(data, editedCruise, draft, keptLogs));
      return editedCruise.id;
    },

    confirmAndDeleteCruise: async (cruise) => {
      const isConfirmed = await showDialog({
        icon: 'trash',
        tone: 'error',
        title: `Delete ${cruise.shipName}?`,
        message: 'Its nightly log and reminders go with it. Certificates are kept.',
        actions: [{ value: true, label: 'Delete', variant: 'destructive' }],
      });
      if (isConfirmed) {
        void updateData((data) => deleteCruise(data, cruise.id));
      }
      return isConfirmed ?? false;
    },
  };
}
