import type { KeyValueStorage } from '../../../core/services/Services';
import type { PlayerData } from '../domain/playerData';
import {
  isDocumentTooLarge,
  MAX_DOCUMENT_BYTE_COUNT,
  serializePlayerDocument,
} from '../domain/playerDocument';

export const PLAYER_DOCUMENT_KEY = 'tierline.player';

/** Resolves to null on a fresh install. */
export function readPlayerDocument(storage: KeyValueStorage): Promise<string | null> {
  return storage.getItem(PLAYER_DOCUMENT_KEY);
}

export async function writePlayerData(storage: KeyValueStorage, data: PlayerData): Promise<void> {
  const text = serializePlayerDocument(data);
  if (isDocumentTooLarge(text)) {
    throw new Error(`The player document exceeds ${MAX_DOCUMENT_BYTE_COUNT} bytes.`);
  }
  await storage.setItem(PLAYER_DOCUMENT_KEY, text);
}

/** Copies an unreadable document to a key that the app never overwrites. */
export function archivePlayerDocument(
  storage: KeyValueStorage,
  text: string,
  now: Date,
): Promise<void> {
  return storage.setItem(`${PLAYER_DOCUMENT_KEY}.unreadable.${now.getTime()}`, text);
}
