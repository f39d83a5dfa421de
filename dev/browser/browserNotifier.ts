import { randomUUID } from 'expo-crypto';

import { showToast } from '../../src/components/feedback/Toast';
import type { NotificationPermission, Notifier } from '../../src/core/services/Notifier';
import type { Clock } from '../../src/core/services/Services';

const STORAGE_KEY = 'dev-notifications';
const POLL_INTERVAL_MS = 1000;

interface PendingNotification {
  id: string;
  fireAtMs: number;
  message: string;
  payload: unknown;
}

const PERMISSIONS_BY_PARAMETER: Record<string, NotificationPermission> = {
  denied: 'denied',
  undetermined: 'requestable',
};

const notificationsParameter = new URLSearchParams(window.location.search).get('notifications');
let permission = PERMISSIONS_BY_PARAMETER[notificationsParameter ?? ''] ?? 'granted';

// In localStorage, so that notifications outlive a reload, as they outlive the app on a phone.
function readPending(): PendingNotification[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

function writePending(notifications: PendingNotification[]): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(notifications));
}

/** Shows a due notification as a toast. `?notifications=denied|undetermined|failing` selects a state. */
export function createBrowserNotifier(clock: Clock): Notifier {
  let tapListener: ((payload: unknown) => void) | null = null;

  function deliverDueNotifications(): void {
    const nowMs = clock.getNow().getTime();
    const notifications = readPending().sort((first, second) => first.fireAtMs - second.fireAtMs);
    // A toast replaces the one before it, so only the latest is shown.
    const latest = notifications.filter(({ fireAtMs }) => fireAtMs <= nowMs).at(-1);
    if (latest) {
      writePending(notifications.filter(({ fireAtMs }) => fireAtMs > nowMs));
      showToast({
        kind: 'info',
        message: latest.message,
        action: { label: 'Open', onPress: () => tapListener?.(latest.payload) },
      });
    }
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      permission = 'granted';
    },
    openSystemSettings: async () =>
      showToast({ kind: 'info', message: 'A phone opens its system settings here.' }),
    schedule: async (kind, fireAt, { refId, title, body, data }) => {
      if (notificationsParameter === 'failing') {
        throw new Error('The URL parameter notifications=failing rejects every schedule call.');
      }
      const id = randomUUID();
      const payload = { ...data, kind, refId };
      writePending([
        ...readPending(),
        { id, fireAtMs: fireAt.getTime(), message: `${title}\n${body}`, payload },
      ]);
      return id;
    },
    cancel: async (notificationId) =>
      writePending(readPending().filter(({ id }) => id !== notificationId)),
    listPendingIds: async () => {
      deliverDueNotifications();
      return readPending().map(({ id }) => id);
    },
    subscribeToTaps: (listener) => {
      tapListener = listener;
      const timer = setInterval(deliverDueNotifications, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
