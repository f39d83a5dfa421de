/** @jest-environment ./test/timeZoneEnvironment.js */
/* global setTimeZone */
import {
  buildCertificate,
  buildCruise,
  buildOnboardData,
  buildPlayerData,
} from '../../../../test/builders/playerBuilders';
import { buildStoredCatalog, formatLocalTime } from '../../../../test/builders/reminderBuilders';
import { createFakeServices } from '../../../../test/createFakeServices';
import { createReminderStore } from './reminderStore';

const catalog = buildStoredCatalog();

let services;
let notifier;
let store;

function reconcile(data = buildOnboardData()) {
  return store.getState().reconcile({ data, catalog });
}

function listNightlyNotifications() {
  return notifier.listPending().filter(({ kind }) => kind === 'nightlyLog');
}

beforeEach(() => {
  setTimeZone('America/New_York');
  services = createFakeServices();
  notifier = services.notifier;
  store = createReminderStore(services);
});

it('changes no notification when nothing has changed', async () => {
  await reconcile();
  const notifications = notifier.listPending();
  await reconcile();
  expect(notifier.listPending()).toEqual(notifications);
});

it('cancels only tonight’s notification when tonight is logged', async () => {
  await reconcile(buildOnboardData([1, 2, 3]));
  const [, ...laterNotifications] = notifier.listPending();
  await reconcile(buildOnboardData([1, 2, 3, 4]));
  expect(notifier.listPending()).toEqual(laterNotifications);
});

it('stores a row with the notification id of each reminder', async () => {
  await reconcile();
  expect(JSON.parse(services.storage.items.get('reminder-rows')).rows).toMatchObject(
    notifier.listPending().map(({ id, kind, refId, fireAt }) => ({
      kind,
      refId,
      fireAt: fireAt.toISOString(),
      notificationId: id,
    })),
  );
});

it('replaces every notification at a cold start, since a restored one may have no alarm', async () => {
  await reconcile();
  const previousIds = await notifier.listPendingIds();
  store = createReminderStore(services);
  await reconcile();
  const ids = await notifier.listPendingIds();
  expect(ids).toHaveLength(previousIds.length);
  expect(ids.filter((id) => previousIds.includes(id))).toEqual([]);
});

it('ends at the latest data when calls overlap', async () => {
  const firstRun = reconcile();
  await Promise.resolve();
  await Promise.all([firstRun, reconcile(buildOnboardData([1])), reconcile(buildPlayerData())]);
  expect(notifier.listPending()).toEqual([]);
});

describe('a notification that is due but not delivered', () => {
  beforeEach(async () => {
    notifier.isDeliveryDelayed = true;
    await reconcile();
    services.clock.setNow('2027-01-10T21:30');
  });

  it('stays pending', async () => {
    await reconcile();
    expect(listNightlyNotifications()[0].data.date).toBe('2027-01-10');
  });

  it('is canceled when its night is logged', async () => {
    await reconcile(buildOnboardData([1, 2, 3, 4]));
    expect(listNightlyNotifications()[0].data.date).toBe('2027-01-11');
  });

  it('is canceled after an hour', async () => {
    services.clock.setNow('2027-01-10T22:00');
    await reconcile();
    expect(listNightlyNotifications()[0].data.date).toBe('2027-01-11');
  });
});

describe('permission', () => {
  it('schedules nothing without it', async () => {
    notifier.permission = 'denied';
    await reconcile();
    expect(notifier.countCalls('schedule')).toBe(0);
  });

  it('schedules as soon as it is granted', async () => {
    notifier.permission = 'requestable';
    await reconcile();
    await store.getState().requestPermission();
    expect(listNightlyNotifications()).toHaveLength(4);
  });
});

describe('failures', () => {
  it('retries a call that failed once', async () => {
    notifier.shouldFail = (method) => method === 'schedule' && notifier.countCalls(method) === 1;
    await reconcile();
    expect(listNightlyNotifications()).toHaveLength(4);
  });

  it('reports a failure that persists', async () => {
    notifier.shouldFail = (method) => method === 'schedule';
    await reconcile();
    expect(store.getState()).toMatchObject({ hasFailed: true, scheduledReminders: [] });
  });

  it('schedules a new deadline although cancellations fail', async () => {
    await reconcile();
    notifier.shouldFail = (method) => method === 'cancel';
    await reconcile(buildPlayerData({ certificates: [buildCertificate()] }));
    expect(notifier.listPending().filter(({ kind }) => kind === 'bookingWindow')).toHaveLength(3);
  });

  it('creates no duplicate when the rows cannot be stored', async () => {
    services.storage.shouldFail = () => true;
    await reconcile();
    await reconcile();
    expect(listNightlyNotifications()).toHaveLength(4);
  });
});

describe('time zones', () => {
  function listNightlyInstants() {
    return listNightlyNotifications().map(({ fireAt }) => fireAt.toISOString().slice(0, 16));
  }

  it('stays at 21:00 across the start of daylight saving', async () => {
    await reconcile(
      buildPlayerData({ cruises: [buildCruise({ sailDate: '2027-03-13', nights: 2 })] }),
    );
    expect(listNightlyInstants()).toEqual(['2027-03-14T02:00', '2027-03-15T01:00']);
  });

  it.each([
    ['does not exist', '2027-03-13', '02:30', '2027-03-14T07:30'],
    ['occurs twice', '2027-11-06', '01:30', '2027-11-07T05:30'],
  ])(
    'fires once at a time that %s',
    async (_description, sailDate, reminderTime, expectedInstant) => {
      const cruises = [buildCruise({ sailDate, nights: 1 })];
      await reconcile(buildPlayerData({ cruises, settings: { reminderTime } }));
      expect(listNightlyInstants()).toEqual([expectedInstant]);
    },
  );

  it('moves to 21:00 of the new zone', async () => {
    await reconcile();
    setTimeZone('America/Chicago');
    await reconcile();
    expect(listNightlyInstants()[0]).toBe('2027-01-11T03:00');
  });

  it.each([
    ['westward', 'Pacific/Pago_Pago', 'Pacific/Apia', '2027-01-11T21:00'],
    ['eastward', 'Pacific/Apia', 'Pacific/Pago_Pago', '2027-01-09T21:00'],
  ])(
    'follows the local date %s across the date line',
    async (_direction, firstZone, secondZone, expectedTime) => {
      setTimeZone(firstZone);
      services.clock.setNow('2027-01-10T20:00');
      await reconcile();
      setTimeZone(secondZone);
      await reconcile();
      expect(formatLocalTime(listNightlyNotifications()[0].fireAt)).toBe(expectedTime);
    },
  );
});
