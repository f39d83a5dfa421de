import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifier } from '../Notifier';

const CHANNEL_ID = 'reminders';

/** Creates the Android channel. If it exists, it keeps the importance that the user gave it. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') {
    return null;
  }
  const channel = { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH };
  // Without this channel the library uses its own, so a failure must not stop the reminders.
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, channel).catch(() => null);
}

async function getPermission(): Promise<NotificationPermission> {
  const channel = await ensureChannel();
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) {
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
  }
  // Android 13 reports the status `denied` before the first request, so `canAskAgain` decides.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

/** The calendar trigger follows the wall clock into another time zone, but Android throws on it. */
function createTrigger(fireAt: Date): Notifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') {
    return { type: DATE, date: fireAt, channelId: CHANNEL_ID };
  }
  return {
    type: CALENDAR,
    year: fireAt.getFullYear(),
    month: fireAt.getMonth() + 1,
    day: fireAt.getDate(),
    hour: fireAt.getHours(),
    minute: fireAt.getMinutes(),
    second: fireAt.getSeconds(),
  };
}

function subscribeToTaps(listener: (payload: unknown) => void): () => void {
  const reportTap = (response: Notifications.NotificationResponse): void => {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  return () => subscription.remove();
}

export function createPhoneNotifier(): Notifier {
  // Without a handler, a notification that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission: async () => {
      // Android 13 shows no prompt for an app without a channel.
      await ensureChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openSystemSettings: openSettings,
    schedule: (kind, fireAt, { refId, title, body, data }) =>
      Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { ...data, kind, refId } },
        trigger: createTrigger(fireAt),
      }),
    cancel: Notifications.cancelScheduledNotificationAsync,
    listPendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    subscribeToTaps,
  };
}
