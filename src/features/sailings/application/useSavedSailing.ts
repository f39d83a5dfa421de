import type { Sailing } from '../../../core/api/types';
import { useServices } from '../../../core/services/ServicesContext';
import { usePlayerData, useUpdatePlayerData } from '../../player/application/PlayerProvider';
import {
  addSavedSailing,
  findSavedSailing,
  removeSavedSailing,
} from '../domain/savedSailingUpdates';

interface SavedSailingControls {
  isSaved: boolean;
  /** Resolves to whether the change reached storage. */
  toggleSaved: (snapshot: Sailing) => Promise<boolean>;
}

/** Subscribes to one sailing, so that saving it renders no other. */
export function useSavedSailing(sailingId: string): SavedSailingControls {
  const { clock } = useServices();
  const updateData = useUpdatePlayerData();
  const isSaved = usePlayerData((data) => findSavedSailing(data, sailingId) !== null);
  return {
    isSaved,
    toggleSaved: (snapshot) =>
      updateData((data) =>
        isSaved
          ? removeSavedSailing(data, sailingId)
          : addSavedSailing(data, { sailingId, savedAt: clock.getNow().toISOString(), snapshot }),
      ),
  };
}
