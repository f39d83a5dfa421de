import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '../../../core/async/createSerialQueue';
import type { Services } from '../../../core/services/Services';
import { EMPTY_PLAYER_DATA, playerDataSchema, type PlayerData } from '../domain/playerData';
import { parsePlayerDocument, type DocumentError } from '../domain/playerDocument';
import {
  archivePlayerDocument,
  readPlayerDocument,
  writePlayerData,
} from '../infrastructure/playerRepository';

type LoadStatus = 'loading' | 'ready' | 'readFailed' | DocumentError;

/** Applies `update` at once, and resolves to whether the result reached storage. */
export type UpdatePlayerData = (update: (data: PlayerData) => PlayerData) => Promise<boolean>;

export interface PlayerState {
  loadStatus: LoadStatus;
  data: PlayerData;
  /** The stored text, if it could be read but not parsed. */
  unreadableText: string | null;
  /** True from a failed write until the next successful one. */
  hasUnsavedChanges: boolean;
  loadData: () => Promise<void>;
  updateData: UpdatePlayerData;
  saveData: () => Promise<boolean>;
  /** Archives `unreadableText`, then starts with empty data. Rejects if either write fails. */
  resetUnreadableData: () => Promise<void>;
}

export type PlayerStore = StoreApi<PlayerState>;

// zustand's `persist` middleware is not used, because it writes defaults over data that it cannot read.
export function createPlayerStore({
  storage,
  clock,
}: Pick<Services, 'storage' | 'clock'>): PlayerStore {
  const enqueue = createSerialQueue();

  return createStore<PlayerState>((set, get) => ({
    loadStatus: 'loading',
    data: EMPTY_PLAYER_DATA,
    unreadableText: null,
    hasUnsavedChanges: false,

    loadData: () =>
      enqueue(async () => {
        if (get().loadStatus === 'ready') {
          return;
        }
        try {
          const text = await readPlayerDocument(storage);
          const { data, error } =
            text === null ? { data: EMPTY_PLAYER_DATA, error: null } : parsePlayerDocument(text);
          set(
            error
              ? { loadStatus: error, unreadableText: text }
              : { loadStatus: 'ready', data, unreadableText: null },
          );
        } catch {
          set({ loadStatus: 'readFailed', unreadableText: null });
        }
      }),

    updateData: async (update) => {
      if (get().loadStatus !== 'ready') {
        return false;
      }
      const data = update(get().data);
      // Throws on a programming error, which must not produce a document that the next launch rejects.
      playerDataSchema.parse(data);
      set({ data });
      return get().saveData();
    },

    saveData: () =>
      enqueue(async () => {
        if (get().loadStatus !== 'ready') {
          return false;
        }
        try {
          await writePlayerData(storage, get().data);
          set({ hasUnsavedChanges: false });
          return true;
        } catch {
          set({ hasUnsavedChanges: true });
          return false;
        }
      }),

    resetUnreadableData: () =>
      enqueue(async () => {
        const { unreadableText } = get();
        if (unreadableText === null) {
          return;
        }
        await archivePlayerDocument(storage, unreadableText, clock.getNow());
        await writePlayerData(storage, EMPTY_PLAYER_DATA);
        set({ loadStatus: 'ready', data: EMPTY_PLAYER_DATA, unreadableText: null });
      }),
  }));
}
