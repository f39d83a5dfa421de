import { useCallback, useState } from 'react';

import type { ScreenName } from '../../../core/api/types';
import { useServices } from '../../../core/services/ServicesContext';
import { usePlayerStore } from '../../player/application/PlayerProvider';
import { sendScreenView } from '../infrastructure/analyticsApi';

/** The session id is never stored, and lasts as long as the calling component. */
export function useReportScreenView(): (screen: ScreenName) => void {
  const { httpClient, generateId } = useServices();
  const playerStore = usePlayerStore();
  const [sessionId] = useState(() => generateId());

  return useCallback(
    (screen) => {
      const { loadStatus, data } = playerStore.getState();
      // Before the load, `data` holds the defaults and not the player's choice.
      if (loadStatus === 'ready' && data.settings.analyticsOn) {
        // A failed send is dropped: a queue would be a stored record of what the player viewed.
        sendScreenView(httpClient, { screen, sessionId }).catch(() => undefined);
      }
    },
    [httpClient, playerStore, sessionId],
  );
}
