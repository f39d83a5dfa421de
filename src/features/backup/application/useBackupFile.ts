import { useRef } from 'react';

import { useToday } from '../../../core/dates/CurrentTimeProvider';
import type { FilePicker } from '../../../core/services/Services';
import { useServices } from '../../../core/services/ServicesContext';
import { usePlayerStore } from '../../player/application/PlayerProvider';
import type { PlayerData } from '../../player/domain/playerData';
import { serializePlayerDocument } from '../../player/domain/playerDocument';
import {
  getBackupFileName,
  MAX_BACKUP_BYTE_COUNT,
  parseBackupText,
  type BackupError,
} from '../domain/backupFile';

type BackupReadResult = { data: PlayerData; error: null } | { data: null; error: BackupError };

interface BackupFileActions {
  /** Rejects if the file cannot be written or shared. */
  exportBackup: () => Promise<void>;
  /** Resolves to null if the player cancels. Changes no player data. */
  pickBackup: () => Promise<BackupReadResult | null>;
}

async function readPickedBackup(filePicker: FilePicker): Promise<BackupReadResult | null> {
  try {
    const file = await filePicker.pickFile();
    if (!file) {
      return null;
    }
    return file.byteCount > MAX_BACKUP_BYTE_COUNT
      ? { data: null, error: 'fileTooLarge' }
      : parseBackupText(await file.readText());
  } catch {
    return { data: null, error: 'readFailed' };
  }
}

export function useBackupFile(): BackupFileActions {
  const { filePicker, shareSheet } = useServices();
  const playerStore = usePlayerStore();
  const today = useToday();
  const isPendingRef = useRef(false);

  // The native modules reject a second call while their sheet is open, as after a double tap.
  async function runExclusively<Result>(task: () => Promise<Result>): Promise<Result | null> {
    if (isPendingRef.current) {
      return null;
    }
    isPendingRef.current = true;
    try {
      return await task();
    } finally {
      isPendingRef.current = false;
    }
  }

  return {
    exportBackup: async () => {
      const text = serializePlayerDocument(playerStore.getState().data);
      await runExclusively(() => shareSheet.shareJsonFile(getBackupFileName(today), text));
    },
    pickBackup: () => runExclusively(() => readPickedBackup(filePicker)),
  };
}
