import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { serializePlayerDocument } from '../../src/features/player/domain/playerDocument';
import { navigationRef } from '../../src/navigation/routes';
import { buildBundle } from '../builders/catalogBuilders';
import {
  buildCertificate,
  buildCruise,
  buildNightLogs,
  buildOnboardData,
  buildPlayerData,
} from '../builders/playerBuilders';
import { formatLocalTime } from '../builders/reminderBuilders';
import { launchApp } from '../launchApp';
import { enterDigits, openTab, pickValue, press } from '../userActions';

const PROMPT_TITLE = 'Never miss a deadline';
const CERTIFICATE_DATA = buildPlayerData({ certificates: [buildCertificate()] });

function listPending(app, topic) {
  return app.services.notifier.listPending().filter(({ data }) => data.topic === topic);
}

async function waitForPendingCount(app, topic, expectedCount) {
  await waitFor(() => expect(listPending(app, topic)).toHaveLength(expectedCount));
}

async function waitForNotification(app, topic) {
  await waitFor(() => expect(listPending(app, topic)).not.toEqual([]));
  return listPending(app, topic)[0];
}

async function tapNotification(app, notification) {
  await act(async () => app.services.notifier.emitTap(notification));
}

function launchWithPermission(permission, data = buildOnboardData()) {
  return launchApp({
    data,
    prepare: ({ services }) => (services.notifier.permission = permission),
  });
}

it('acceptance check 10: the notification fires 14 days before a certificate’s deadline', async () => {
  const app = await launchApp({ data: CERTIFICATE_DATA, now: '2027-01-30T09:00' });
  await waitForPendingCount(app, 'deadline', 3);

  await app.setTime('2027-01-30T10:00');

  expect(app.services.notifier.listDelivered()).toMatchObject([
    { kind: 'bookingWindow', refId: 'certificate-1', title: '14 days left to book' },
  ]);
});

it('acceptance check 12: deleting a cruise removes its logs and reminders', async () => {
  const app = await launchApp({ data: buildOnboardData([310, 720, 1200]) });
  await waitForPendingCount(app, 'nightlyLog', 4);
  await app.navigate('CruiseDetail', { cruiseId: 'cruise-1' });

  await press('Edit cruise');
  await press('Delete cruise');
  await press('Delete');

  await screen.findByText('Add your first cruise');
  await waitFor(() => expect(app.services.notifier.listPending()).toEqual([]));
  expect(app.readStoredData()).toMatchObject({ cruises: [], nightLogs: [] });
  expect(JSON.parse(app.services.storage.items.get('reminder-rows')).rows).toEqual([]);
});

describe('scheduling', () => {
  it('cancels tonight’s reminder when tonight is logged', async () => {
    const app = await launchApp({ data: buildOnboardData([310]) });
    await waitForPendingCount(app, 'nightlyLog', 4);
    await press('Log Tonight');
    await enterDigits('900');
    await press(/^Save/);
    await waitForPendingCount(app, 'nightlyLog', 3);
  });

  it('schedules deadlines while the server does not answer', async () => {
    const app = await launchApp({ data: CERTIFICATE_DATA, fault: 'delayed' });
    await waitForPendingCount(app, 'deadline', 3);
  });

  it('reads the stored chart to ask for a missing certificate offline', async () => {
    const app = await launchApp({ data: buildOnboardData([900]) });
    await app.waitForStoredFile('bundle-2701C.json');
    const firstNotification = await waitForNotification(app, 'missingCertificate');
    app.server.fault = 'offline';
    app.services.clock.setNow('2027-01-15T09:00');
    await app.restart();
    await waitFor(() =>
      expect(app.services.notifier.listPending()).toEqual([
        { ...firstNotification, id: expect.not.stringMatching(`^${firstNotification.id}$`) },
      ]),
    );
  });

  it('cancels the download reminder once the cruise’s chart is stored', async () => {
    const app = await launchApp({
      data: buildOnboardData(),
      now: '2027-01-01T09:00',
      bundles: [buildBundle({ code: '2612C' })],
    });
    await app.waitForStoredFile('bundle-2612C.json');
    await waitForPendingCount(app, 'chartDownload', 1);
    app.server.bundles = [buildBundle()];
    await app.returnToForeground();
    await waitForPendingCount(app, 'chartDownload', 0);
  });

  it('schedules the reminders of a restored backup file', async () => {
    const app = await launchApp({ data: buildPlayerData() });
    const text = serializePlayerDocument(CERTIFICATE_DATA);
    app.services.filePicker.pickFile.mockResolvedValue({
      byteCount: text.length,
      readText: async () => text,
    });
    await openTab('Settings');
    await press(/^Restore from/);
    await press('Restore');
    await waitForPendingCount(app, 'deadline', 3);
  });
});

describe('taps', () => {
  it('opens Log Night for the reminder’s night from a cold start', async () => {
    const app = await launchApp({ data: buildOnboardData() });
    const notification = await waitForNotification(app, 'nightlyLog');
    await screen.unmountAsync();
    app.services.clock.setNow('2027-01-11T14:00');
    app.services.notifier.emitTap(notification);
    await app.start();

    await enterDigits('900');
    await press(/^Save/);

    await waitFor(() =>
      expect(app.readStoredData().nightLogs).toMatchObject([{ date: '2027-01-10' }]),
    );
  });

  it.each([
    ['deadline', 'CertificateDetail', { certificateId: 'certificate-1' }],
    ['lastNight', 'Checklist', undefined],
    ['missingCertificate', 'CertificateForm', { cruiseId: 'cruise-1' }],
    ['chartDownload', 'CruiseDetail', { cruiseId: 'cruise-2' }],
  ])('on a %s reminder opens %s in place of Log Night', async (topic, name, params) => {
    const app = await launchApp({
      data: buildPlayerData({
        cruises: [buildCruise(), buildCruise({ id: 'cruise-2', sailDate: '2027-06-01' })],
        nightLogs: buildNightLogs([900]),
        certificates: [buildCertificate()],
      }),
    });
    await app.navigate('LogNight');
    await tapNotification(app, await waitForNotification(app, topic));
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, ...(params && { params }) });
    expect(navigationRef.getRootState().routes.map((route) => route.name)).not.toContain(
      'LogNight',
    );
  });

  it('says so if the reminder’s certificate was deleted', async () => {
    const app = await launchApp({ data: buildPlayerData() });
    await tapNotification(app, {
      kind: 'bookingWindow',
      refId: 'deleted',
      data: { topic: 'deadline', date: '2027-01-10' },
    });
    expect(await screen.findByText(/since deleted/)).toBeOnTheScreen();
    expect(app.getRouteName()).toBe('Cruises');
  });

  it('opens the cruise if the reminder’s night is no longer one of its nights', async () => {
    const app = await launchApp({ data: buildOnboardData() });
    await tapNotification(app, {
      kind: 'nightlyLog',
      refId: 'cruise-1',
      data: { topic: 'nightlyLog', date: '2027-01-06' },
    });
    expect(app.getRouteName()).toBe('CruiseDetail');
  });
});

describe('permission', () => {
  it('gives the reason before the system’s prompt on a restored phone, then schedules', async () => {
    const app = await launchWithPermission('requestable');
    await screen.findByText(PROMPT_TITLE);
    expect(app.services.notifier.countCalls('requestPermission')).toBe(0);
    await press('Turn on reminders');
    await waitForPendingCount(app, 'nightlyLog', 4);
  });

  it('does not ask while there is nothing to remind of', async () => {
    await launchWithPermission('requestable', buildPlayerData());
    await openTab('Settings');
    await screen.findByText('Reminders are off');
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('waits until Log Night is closed', async () => {
    const app = await launchWithPermission('denied');
    await press('Log Tonight');
    app.services.notifier.permission = 'requestable';
    await app.returnToForeground();
    await enterDigits('900');
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    await press(/^Save/);
    expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it('after Not now, offers reminders in Settings and does not ask again', async () => {
    const app = await launchWithPermission('requestable');
    await press('Not now');
    await app.returnToForeground();
    await openTab('Settings');
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    await press('Turn on');
    await waitForPendingCount(app, 'nightlyLog', 4);
  });

  it.each([
    ['Tabs', { screen: 'Settings' }],
    ['CertificateDetail', { certificateId: 'certificate-1' }],
  ])('when denied, %s %j links to the system settings', async (routeName, params) => {
    const app = await launchWithPermission('denied', CERTIFICATE_DATA);
    await app.navigate(routeName, params);
    await screen.findByText('Reminders are off');
    await press('Open settings');
    expect(app.services.notifier.countCalls('openSystemSettings')).toBe(1);
  });

  it('shows the next reminder on return from the system settings', async () => {
    const app = await launchWithPermission('denied', CERTIFICATE_DATA);
    await app.navigate('CertificateDetail', { certificateId: 'certificate-1' });
    await screen.findByText('Reminders are off');
    app.services.notifier.permission = 'granted';
    await app.returnToForeground();
    expect(await screen.findByText('Next reminder: Sat, Jan 30 at 10:00 AM')).toBeOnTheScreen();
  });
});

it('shows a certificate’s following reminder once the next one has fired', async () => {
  const certificates = [buildCertificate({ savedAt: new Date('2027-01-30T15:20').toISOString() })];
  await launchApp({ data: buildPlayerData({ certificates }), now: '2027-01-30T15:20:59' });
  await press(/2701C06/);
  expect(await screen.findByText('Next reminder: Thu, Feb 11 at 10:00 AM')).toBeOnTheScreen();
});

it('turns deadline reminders back on from a certificate', async () => {
  const app = await launchApp({
    data: buildPlayerData({ certificates: [buildCertificate()], settings: { reminderKinds: [] } }),
  });
  await press(/2701C06/);
  await press('Turn on');
  await waitForPendingCount(app, 'deadline', 3);
});

describe('Settings', () => {
  it('cancels a kind that is switched off', async () => {
    const app = await launchApp({ data: buildOnboardData() });
    await waitForPendingCount(app, 'nightlyLog', 4);
    await openTab('Settings');
    await fireEventAsync(await screen.findByLabelText('Nightly log'), 'valueChange', false);
    await waitForPendingCount(app, 'nightlyLog', 0);
    expect(listPending(app, 'lastNight')).toHaveLength(1);
  });

  it('moves the nightly reminders to a new time', async () => {
    const app = await launchApp({ data: buildOnboardData() });
    await openTab('Settings');
    await pickValue('Nightly reminder time', '01:30');
    await waitFor(() =>
      expect(formatLocalTime(listPending(app, 'nightlyLog')[0].fireAt)).toBe('2027-01-11T01:30'),
    );
  });

  it('lists the scheduled reminders', async () => {
    await launchApp({ data: CERTIFICATE_DATA });
    await openTab('Settings');
    await press(/Next reminders/);
    await screen.findByText('3 reminders scheduled');
    expect(screen.getByText('Sat, Feb 13 at 10:00 AM')).toBeOnTheScreen();
  });

  it('shows a scheduling failure until Retry succeeds', async () => {
    const app = await launchApp({
      data: CERTIFICATE_DATA,
      prepare: ({ services }) => (services.notifier.shouldFail = (method) => method === 'schedule'),
    });
    await openTab('Settings');
    await screen.findByText('Reminders aren’t up to date');
    const retryButton = screen.getByRole('button', { name: 'Retry' });
    app.services.notifier.shouldFail = () => false;
    await fireEventAsync.press(retryButton);
    await waitFor(() => expect(screen.queryByText('Reminders aren’t up to date')).toBeNull());
    expect(listPending(app, 'deadline')).toHaveLength(3);
  });
});
