import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '../../../core/async/createSerialQueue';
import type { NotificationPermission } from '../../../core/services/Notifier';
import type { PlayerData } from '../../player/domain/playerData';
import { listExpectedReminders } from '../domain/expectedReminders';
import type { Reminder } from '../domain/reminder';
import type { StoredCatalog } from '../domain/storedCatalog';
import { reconcileNotifications, type ReminderServices } from './reconcileNotifications';

/** Android may deliver a notification this long after its time. */
const MAX_DELIVERY_DELAY_MS = 3_600_000;
const MAX_ATTEMPT_COUNT = 3;

interface ReminderInputs {
  data: PlayerData;
  catalog: StoredCatalog;
}

export interface ReminderState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** True if there is something to remind of, whatever the permission. */
  hasExpectedReminders: boolean;
  /** Soonest first. */
  scheduledReminders: Reminder[];
  /** True if the last reconciliation left the notifier different from the expected reminders. */
  hasFailed: boolean;
  /** Without `inputs`, uses the previous ones. Never rejects. */
  reconcile: (inputs?: ReminderInputs) => Promise<void>;
  /** Shows the system's prompt, then schedules what is expected. */
  requestPermission: () => Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(services: ReminderServices): ReminderStore {
  const { notifier, clock } = services;
  const enqueue = createSerialQueue();
  let latestInputs: ReminderInputs | null = null;
  let isRunQueued = false;
  // After a restore, Android can list notifications that have no alarm, so a launch trusts none.
  let isFromScratch = true;

  async function runAttempt({ data, catalog }: ReminderInputs): Promise<Partial<ReminderState>> {
    const permission = await notifier.getPermission();
    const now = clock.getNow();
    const expectedReminders = listExpectedReminders(data, catalog, now);
    const delayStart = new Date(now.getTime() - MAX_DELIVERY_DELAY_MS);
    const result = await reconcileNotifications(services, {
      expectedReminders: permission === 'granted' ? expectedReminders : [],
      dueReminders: listExpectedReminders(data, catalog, delayStart).filter(
        ({ fireAt }) => fireAt <= now,
      ),
      isFromScratch,
    });
    isFromScratch &&= result.hasFailed;
    return { ...result, permission, hasExpectedReminders: expectedReminders.length > 0 };
  }

  async function runWithRetries(inputs: ReminderInputs): Promise<Partial<ReminderState>> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      const changes = await runAttempt(inputs).catch(() => ({ hasFailed: true }));
      if (!changes.hasFailed || attemptCount === MAX_ATTEMPT_COUNT) {
        return changes;
      }
    }
  }

  return createStore<ReminderState>((set, get) => ({
    permission: null,
    hasExpectedReminders: false,
    scheduledReminders: [],
    hasFailed: false,

    reconcile: (inputs) => {
      latestInputs = inputs ?? latestInputs;
      isRunQueued = true;
      return enqueue(async () => {
        // Calls that arrive during a run share the next one.
        if (isRunQueued && latestInputs) {
          isRunQueued = false;
          set(await runWithRetries(latestInputs));
        }
      });
    },

    requestPermission: async () => {
      // After a failed request, the permission that `reconcile` reads keeps the offer on screen.
      await notifier.requestPermission().catch(() => undefined);
      await get().reconcile();
    },
  }));
}
