import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';

import { useOnForeground } from '../../../core/react/useOnForeground';
import { useRequiredContext } from '../../../core/react/useRequiredContext';
import { useServices } from '../../../core/services/ServicesContext';
import type { PlayerData } from '../domain/playerData';
import {
  createPlayerStore,
  type PlayerState,
  type PlayerStore,
  type UpdatePlayerData,
} from './playerStore';

const PlayerContext = createContext<PlayerStore | null>(null);

export function PlayerProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => createPlayerStore(services));

  useEffect(() => void store.getState().loadData(), [store]);
  useOnForeground(
    useCallback(() => {
      const { hasUnsavedChanges, saveData } = store.getState();
      if (hasUnsavedChanges) {
        void saveData();
      }
    }, [store]),
  );

  return <PlayerContext value={store}>{children}</PlayerContext>;
}

/** For code that reads or subscribes outside rendering. */
export function usePlayerStore(): PlayerStore {
  return useRequiredContext(PlayerContext, 'PlayerProvider');
}

export function usePlayerState<Selection>(selector: (state: PlayerState) => Selection): Selection {
  return useStore(usePlayerStore(), selector);
}

/** `selector` must return a primitive or an object that the data already holds. */
export function usePlayerData<Selection>(selector: (data: PlayerData) => Selection): Selection {
  return usePlayerState((state) => selector(state.data));
}

export function useUpdatePlayerData(): UpdatePlayerData {
  return usePlayerState((state) => state.updateData);
}
