import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { serializePlayerDocument } from '../../src/features/player/domain/playerDocument';
import { PLAYER_DOCUMENT_KEY } from '../../src/features/player/infrastructure/playerRepository';
import {
  buildCertificate,
  buildCruise,
  buildOnboardData,
  buildPlayerData,
} from '../builders/playerBuilders';
import { launchApp } from '../launchApp';
import { enterText, openTab, press } from '../userActions';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function launchSettings(options = {}) {
  const app = await launchApp({ data: buildPlayerData(), ...options });
  await openTab('Settings');
  return app;
}

// Testing Library does not recognize Android's switch, so it cannot be found by role.
async function setSwitch(label, value) {
  await fireEventAsync(await screen.findByLabelText(label), 'valueChange', value);
}

describe('analytics', () => {
  const listViews = (app) =>
    app.server.listRequests('/analytics').map(({ body }) => JSON.parse(body));
  const waitForScreenNames = (app, expectedNames) =>
    waitFor(() =>
      expect(
        listViews(app)
          .map((view) => view.screen)
          .sort(),
      ).toEqual([...expectedNames].sort()),
    );

  test('acceptance check 11: sends no analytics request after analytics is turned off', async () => {
    const app = await launchSettings();
    await waitForScreenNames(app, ['Cruises', 'Settings']);
    const sendRequest = jest.spyOn(app.services.httpClient, 'request');

    await setSwitch('Anonymous analytics', false);
    for (const tabName of ['Find', 'Saved', 'Checklist', 'Cruises']) {
      await openTab(tabName);
    }
    await app.restart();
    await openTab('Settings');

    const requestedUrls = sendRequest.mock.calls.map(([request]) => request.url);
    expect(requestedUrls).toContain('/program');
    expect(requestedUrls).not.toContain('/analytics');
  });

  test('sends a screen’s name and the session id, and no route parameter', async () => {
    const app = await launchApp({ data: buildOnboardData([310]) });
    await app.navigate('CruiseDetail', { cruiseId: 'cruise-1' });
    await waitForScreenNames(app, ['Cruises', 'CruiseDetail']);

    const { sessionId } = listViews(app)[0];
    expect(listViews(app)).toContainEqual({ screen: 'CruiseDetail', sessionId });
    expect(listViews(app)).toContainEqual({ screen: 'Cruises', sessionId });
  });

  test('uses a new session id on each launch', async () => {
    const app = await launchApp();
    await app.restart();
    await waitForScreenNames(app, ['Cruises', 'Cruises']);

    expect(listViews(app)[0].sessionId).not.toBe(listViews(app)[1].sessionId);
  });

  test('sends nothing until settings have loaded', async () => {
    let sendRequest;
    await launchApp({
      prepare: ({ services }) => {
        services.storage.shouldFail = (_operation, key) => key === PLAYER_DOCUMENT_KEY;
        sendRequest = jest.spyOn(services.httpClient, 'request');
      },
    });
    await press('Try again');

    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('drops a view whose request failed', async () => {
    const app = await launchApp({ fault: 'serverError' });
    await waitForScreenNames(app, ['Cruises']);

    await app.setAirplaneMode(false);
    await app.returnToForeground();
    await openTab('Settings');

    await waitForScreenNames(app, ['Cruises', 'Settings']);
  });
});

describe('settings', () => {
  test('shows the version and the not-affiliated notice', async () => {
    await launchSettings({ data: buildOnboardData() });

    expect(await screen.findByText('Tierline 1.0.0')).toBeOnTheScreen();
    expect(screen.getByText(/not affiliated with or endorsed by/)).toBeOnTheScreen();
  });

  test('keeps the chosen theme after a restart', async () => {
    const app = await launchSettings();
    await press('Dark', 'radio');
    await app.restart();
    await openTab('Settings');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('opens the annual status', async () => {
    const app = await launchSettings();
    await press(/Annual status/);

    expect(app.getRouteName()).toBe('AnnualStatus');
  });

  test('shows the reservations number of the phone’s country with its hours', async () => {
    await launchSettings();

    expect(
      await screen.findByText(/1 800 555 0100 · US & Canada\s+Daily 8 AM – 10 PM ET/),
    ).toBeOnTheScreen();
  });

  test('stores the player’s own reservations number', async () => {
    const app = await launchSettings();
    await press(/Reservations number/);
    await enterText('Your own number', ' 305 555 0142 ');
    await press('Save');
    await screen.findByText('Number saved');

    expect(app.readStoredData().settings.reservationsPhone).toBe('305 555 0142');
  });

  test('rejects a reservations number that cannot be dialed', async () => {
    const app = await launchSettings();
    await press(/Reservations number/);
    await enterText('Your own number', '555');
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter the full number/);
    expect(app.readStoredData().settings.reservationsPhone).toBe('');
  });

  test('returns to the program’s reservations number', async () => {
    await launchSettings({
      data: buildPlayerData({ settings: { reservationsPhone: '305 555 0142' } }),
    });
    await press(/Reservations number/);
    await press('Use the program’s number');

    expect(await screen.findByText(/1 800 555 0100/)).toBeOnTheScreen();
  });

  test('dials the helpline of the phone’s country', async () => {
    await launchSettings();
    await press(/Problem gambling help/);
    await press('Call 1-800-697-3738');

    expect(openURL).toHaveBeenCalledWith('tel:18006973738');
  });

  test('stores that two players share the phone', async () => {
    const app = await launchSettings();
    await setSwitch('Two players on this phone', true);

    await waitFor(() => expect(app.readStoredData().settings.isSharedPhone).toBe(true));
  });

  test('explains why two players cannot be turned off while a second holder has data', async () => {
    await launchSettings({
      data: buildPlayerData({ cruises: [buildCruise({ holderName: 'Sam' })] }),
    });
    await setSwitch('Two players on this phone', false);

    expect(await screen.findByText(/belong to Sam/)).toBeOnTheScreen();
  });
});

describe('stored offers', () => {
  const REQUIRED_FILE = 'bundle-2701C.json';
  const UNUSED_FILE = '2612C05-9f2a.pdf';

  async function launchStoredOffers() {
    const app = await launchSettings({
      data: buildPlayerData({ certificates: [buildCertificate()] }),
      prepare: ({ services }) => services.fileCache.writeFile(UNUSED_FILE, 'x'.repeat(420_000)),
    });
    await app.waitForStoredFile(REQUIRED_FILE);
    await press(/Stored offers/);
    await screen.findByText('For your cruises and certificates');
    return app;
  }

  const listOfferFiles = (app) =>
    [REQUIRED_FILE, UNUSED_FILE].filter((name) => app.services.fileCache.files.has(name));

  test('shows the size of each file', async () => {
    await launchStoredOffers();

    expect(screen.getByText('420 KB')).toBeOnTheScreen();
  });

  test('clears one file', async () => {
    const app = await launchStoredOffers();
    await press('Clear 2612C05 PDF');
    await press('Clear');
    await screen.findByText('Cleared 420 KB');

    expect(listOfferFiles(app)).toEqual([REQUIRED_FILE]);
  });

  test('warns before clearing an offer that an active certificate needs', async () => {
    await launchStoredOffers();
    await press('Clear 2701C');

    expect(await screen.findByText(/active certificates needs it/)).toBeOnTheScreen();
  });

  test.each([
    ['Clear only the others', [REQUIRED_FILE]],
    ['Clear anyway', []],
  ])('after "Clear all" and "%s", keeps %j', async (choice, expectedFiles) => {
    const app = await launchStoredOffers();
    await press('Clear all');
    await press(choice);
    await screen.findByText(/^Cleared/);

    expect(listOfferFiles(app)).toEqual(expectedFiles);
  });

  test('reports a file that cannot be deleted', async () => {
    const app = await launchStoredOffers();
    app.services.fileCache.shouldFail = (operation) => operation === 'delete';
    await press('Clear 2612C05 PDF');
    await press('Clear');

    expect(await screen.findByText(/couldn’t clear everything/)).toBeOnTheScreen();
  });
});

describe('backup', () => {
  const BACKUP = buildOnboardData([310, 720], { certificates: [buildCertificate()] });
  const createFile = (text) => ({ byteCount: text.length, readText: jest.fn(async () => text) });
  const createBackupFile = (data) => createFile(serializePlayerDocument(data));

  async function pickFile(app, file) {
    app.services.filePicker.pickFile.mockResolvedValueOnce(file);
    await press(/Restore from a backup/);
  }

  async function confirmRestore() {
    await press('Restore');
    await screen.findByText('Backup restored');
  }

  test('exports all player data to a dated file', async () => {
    const app = await launchSettings({ data: BACKUP });
    await press(/Export a backup/);

    const [fileName, text] = app.services.shareSheet.shareJsonFile.mock.calls[0];
    expect([fileName, JSON.parse(text).data]).toEqual(['tierline-backup-2027-01-10.json', BACKUP]);
  });

  test('reports a failed export', async () => {
    const app = await launchSettings();
    app.services.shareSheet.shareJsonFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await press(/Export a backup/);

    expect(await screen.findByText(/couldn’t make the backup/)).toBeOnTheScreen();
  });

  test('opens one file picker on a double tap', async () => {
    const app = await launchSettings();
    app.services.filePicker.pickFile.mockReturnValue(new Promise(() => {}));
    await press(/Restore from a backup/);
    await press(/Restore from a backup/);

    expect(app.services.filePicker.pickFile).toHaveBeenCalledTimes(1);
  });

  test('previews a backup without changing the data', async () => {
    const app = await launchSettings();
    await pickFile(app, createBackupFile(BACKUP));

    expect(await screen.findByText('Adds 2')).toBeOnTheScreen();
    expect(app.readStoredData()).toEqual(buildPlayerData());
  });

  test('stores the backup’s data after confirmation', async () => {
    const app = await launchSettings();
    await pickFile(app, createBackupFile(BACKUP));
    await confirmRestore();

    expect(app.readStoredData()).toEqual(BACKUP);
  });

  test('schedules reminders for the restored data', async () => {
    const app = await launchSettings();
    await pickFile(app, createBackupFile(BACKUP));
    await confirmRestore();

    await waitFor(() =>
      expect(app.services.notifier.listPending()).toContainEqual(
        expect.objectContaining({ kind: 'bookingWindow', refId: 'certificate-1' }),
      ),
    );
  });

  test('uses the backup’s version of a differing log when the player chooses it', async () => {
    const app = await launchSettings({ data: buildOnboardData([310]) });
    await pickFile(app, createBackupFile(buildOnboardData([350])));
    await press('The backup’s', 'radio');
    await confirmRestore();

    expect(app.readStoredData()).toEqual(buildOnboardData([350]));
  });

  test.each([
    ['damaged', createFile('{"format":"tierl'), 'We can’t use this file'],
    [
      'newer',
      createFile('{"format":"tierline-player-data","version":999,"data":{}}'),
      'Update Tierline first',
    ],
    [
      'unreadable',
      { byteCount: 1, readText: () => Promise.reject(new Error('EIO')) },
      'We couldn’t open this file',
    ],
  ])('changes nothing for a file that is %s', async (_description, file, expectedTitle) => {
    const app = await launchSettings({ data: BACKUP });
    await pickFile(app, file);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(app.readStoredData()).toEqual(BACKUP);
  });

  test('rejects an oversized file without reading it', async () => {
    const file = { ...createFile(''), byteCount: 10_000_001 };
    await pickFile(await launchSettings(), file);
    await screen.findByText('This file is too big');

    expect(file.readText).not.toHaveBeenCalled();
  });

  test('offers no restore if the result would exceed the size limit', async () => {
    const backup = buildPlayerData({ cruises: [buildCruise({ shipName: 'x'.repeat(2_000_000) })] });
    await pickFile(await launchSettings(), createBackupFile(backup));
    await screen.findByText('This is more than Tierline can hold');

    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });
});
