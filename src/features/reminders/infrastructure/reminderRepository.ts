import * as z from 'zod/mini';

import { timestampSchema } from '../../../core/dates/dateSchemas';
import type { KeyValueStorage } from '../../../core/services/Services';
import { REMINDER_KINDS } from '../../settings/domain/settings';

const REMINDER_ROWS_KEY = 'reminder-rows';
const DOCUMENT_VERSION = 1;

const reminderRowSchema = z.object({
  id: z.string(),
  kind: z.enum(REMINDER_KINDS),
  refId: z.string(),
  fireAt: timestampSchema,
  notificationId: z.string(),
  /** The result of `getReminderKey`. */
  reminderKey: z.string(),
});

const documentSchema = z.object({
  version: z.literal(DOCUMENT_VERSION),
  rows: z.array(reminderRowSchema),
});

/** Links a reminder to its scheduled notification. */
export type ReminderRow = z.infer<typeof reminderRowSchema>;

// Both functions ignore failures. A notification without a row is canceled and scheduled again,
// and a row without a notification is dropped, so lost or stale rows lose no reminder.

export async function readReminderRows(storage: KeyValueStorage): Promise<ReminderRow[]> {
  try {
    return documentSchema.parse(JSON.parse((await storage.getItem(REMINDER_ROWS_KEY)) ?? '')).rows;
  } catch {
    return [];
  }
}

export async function writeReminderRows(
  storage: KeyValueStorage,
  rows: ReminderRow[],
): Promise<void> {
  const text = JSON.stringify({ version: DOCUMENT_VERSION, rows });
  await storage.setItem(REMINDER_ROWS_KEY, text).catch(() => undefined);
}
