import type { Services } from '../../../core/services/Services';
import { getReminderKey, KINDS_BY_TOPIC, type Reminder } from '../domain/reminder';
import {
  readReminderRows,
  writeReminderRows,
  type ReminderRow,
} from '../infrastructure/reminderRepository';

export type ReminderServices = Pick<Services, 'notifier' | 'storage' | 'clock' | 'generateId'>;

export interface ReconciliationPlan {
  expectedReminders: Reminder[];
  /** Due, but possibly not delivered yet. These are neither canceled nor scheduled again. */
  dueReminders: Reminder[];
  /** Replaces every pending notification, whatever the stored rows say. */
  isFromScratch: boolean;
}

export interface ReconciliationResult {
  scheduledReminders: Reminder[];
  hasFailed: boolean;
}

function hasRow(reminder: Reminder, rows: ReminderRow[]): boolean {
  const reminderKey = getReminderKey(reminder);
  return rows.some((row) => row.reminderKey === reminderKey);
}

async function scheduleReminder(
  { notifier, generateId }: ReminderServices,
  reminder: Reminder,
): Promise<ReminderRow> {
  const { topic, refId, date, fireAt, title, body } = reminder;
  const kind = KINDS_BY_TOPIC[topic];
  const content = { refId, title, body, data: { topic, date } };
  return {
    id: generateId(),
    kind,
    refId,
    fireAt: fireAt.toISOString(),
    notificationId: await notifier.schedule(kind, fireAt, content),
    reminderKey: getReminderKey(reminder),
  };
}

/** Makes the pending notifications match the plan. One failed call does not stop the others. */
export async function reconcileNotifications(
  services: ReminderServices,
  { expectedReminders, dueReminders, isFromScratch }: ReconciliationPlan,
): Promise<ReconciliationResult> {
  const { notifier, storage } = services;
  const pendingIds = await notifier.listPendingIds();
  const storedRows = await readReminderRows(storage);
  const validKeys = new Set([...expectedReminders, ...dueReminders].map(getReminderKey));
  const keptRows = storedRows.filter(
    (row) =>
      !isFromScratch && validKeys.has(row.reminderKey) && pendingIds.includes(row.notificationId),
  );

  // Cancellations go first, so that the count of pending notifications stays below the iOS limit.
  const cancellations = await Promise.allSettled(
    pendingIds
      .filter((id) => !keptRows.some((row) => row.notificationId === id))
      .map((id) => notifier.cancel(id)),
  );
  const additions = await Promise.allSettled(
    expectedReminders
      .filter((reminder) => !hasRow(reminder, keptRows))
      .map((reminder) => scheduleReminder(services, reminder)),
  );

  const addedRows = additions.flatMap((result) =>
    result.status === 'fulfilled' ? result.value : [],
  );
  const rows = [...keptRows, ...addedRows];
  if (addedRows.length > 0 || keptRows.length < storedRows.length) {
    await writeReminderRows(storage, rows);
  }
  return {
    scheduledReminders: expectedReminders.filter((reminder) => hasRow(reminder, rows)),
    hasFailed: [...cancellations, ...additions].some(({ status }) => status === 'rejected'),
  };
}
