import type { CalendarDate } from '../../../core/dates/calendarDate';
import {
  parsePlayerDocument,
  type DocumentError,
  type DocumentParseResult,
} from '../../player/domain/playerDocument';

/** Above the stored document's limit, because an editor may have indented the file. */
export const MAX_BACKUP_BYTE_COUNT = 10_000_000;

export type BackupError = DocumentError | 'fileTooLarge' | 'readFailed';

export function getBackupFileName(today: CalendarDate): string {
  return `tierline-backup-${today}.json`;
}

export function parseBackupText(text: string): DocumentParseResult {
  // `trim` also removes a byte order mark, which Android's file reader keeps and `JSON.parse` rejects.
  return parsePlayerDocument(text.trim());
}
