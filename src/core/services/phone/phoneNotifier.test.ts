import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneNotifier } from './phoneNotifier';

jest.mock('expo-notifications', () => ({
  // The library's entry point needs native modules that the Android preset does not provide.
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async () => 'notification-1'),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const FIRE_AT = new Date('2027-01-10T21:05:30');
const CONTENT = { refId: 'cruise-1', title: 'Title', body: 'Body', data: { date: '2027-01-10' } };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

let notifier;

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

async function scheduleAndGetRequest() {
  await notifier.schedule('nightlyLog', FIRE_AT, CONTENT);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.setNotificationChannelAsync.mockImplementation(async (_id, channel) => channel);
  notifier = createPhoneNotifier();
});

it('puts the text and the tap payload in the notification', async () => {
  expect((await scheduleAndGetRequest()).content).toMatchObject({
    title: 'Title',
    body: 'Body',
    data: { kind: 'nightlyLog', refId: 'cruise-1', date: '2027-01-10' },
  });
});

it('shows a notification while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('lists the ids of the pending notifications', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'id-1' }]);
  expect(await notifier.listPendingIds()).toEqual(['id-1']);
});

it.each([
  ['granted', GRANTED, 'granted'],
  [
    'not yet requested on iOS',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'requestable',
  ],
  [
    'not yet requested on Android 13',
    { status: 'denied', granted: false, canAskAgain: true },
    'requestable',
  ],
  ['denied for good', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['held while notifications are disabled', { ...GRANTED, status: 'denied' }, 'denied'],
])('maps a permission that is %s', async (_description, response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifier.getPermission()).toBe(expectedPermission);
});

describe('taps', () => {
  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(buildResponse({ refId: 'cruise-1' }));
    expect(listener.mock.calls).toEqual([[{ refId: 'cruise-1' }]]);
  });

  it('reports the tap that launched the app once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ refId: 'cruise-1' }));
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();
    notifier.subscribeToTaps(listener)();
    notifier.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[{ refId: 'cruise-1' }]]);
  });
});

if (Platform.OS === 'ios') {
  it('uses a calendar trigger without a time zone, which follows the wall clock', async () => {
    expect((await scheduleAndGetRequest()).trigger).toEqual({
      type: 'calendar',
      year: 2027,
      month: 1,
      day: 10,
      hour: 21,
      minute: 5,
      second: 30,
    });
  });
} else {
  it('uses a date trigger on the reminders channel', async () => {
    expect((await scheduleAndGetRequest()).trigger).toEqual({
      type: 'date',
      date: FIRE_AT,
      channelId: 'reminders',
    });
  });

  it('creates the channel before it requests permission', async () => {
    await notifier.requestPermission();
    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  it('stays granted if the channel cannot be created', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('Injected failure.'));
    expect(await notifier.getPermission()).toBe('granted');
  });

  it('reports a blocked channel as denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await notifier.getPermission()).toBe('denied');
  });
}
