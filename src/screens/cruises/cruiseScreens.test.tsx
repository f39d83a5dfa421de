import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { buildBundle } from '../../../test/builders/catalogBuilders';
import {
  buildCruise,
  buildOnboardData,
  buildPlayerData,
} from '../../../test/builders/playerBuilders';
import { launchApp } from '../../../test/launchApp';
import { enterDigits, enterText, pickValue, press } from '../../../test/userActions';
import { PLAYER_DOCUMENT_KEY } from '../../features/player/infrastructure/playerRepository';

const CRUISE_PARAMS = { cruiseId: 'cruise-1' };

async function expectStoredLogs(app, expected) {
  await waitFor(() =>
    expect(
      app.readStoredData().nightLogs.map(({ date, machineTotal }) => [date, machineTotal]),
    ).toEqual(expected),
  );
}

describe('Cruises', () => {
  test('renders while every request is pending', async () => {
    await launchApp({ data: buildOnboardData([1760]), fault: 'delayed' });
    expect(await screen.findByText('1,760')).toBeOnTheScreen();
  });

  test('moves a cruise onboard when its sail date arrives', async () => {
    const app = await launchApp({ data: buildOnboardData(), now: '2027-01-06T23:00' });
    await app.setTime('2027-01-07T08:00');
    expect(await screen.findByRole('button', { name: 'Log Tonight' })).toBeOnTheScreen();
  });

  test('names no holder for a single player', async () => {
    await launchApp({ data: buildOnboardData([310]) });
    expect(screen.queryByText(/\bMe\b/)).toBeNull();
  });
});

describe('Log Night', () => {
  test('logs tonight from a cold start with two taps and the digits', async () => {
    const app = await launchApp({ data: buildOnboardData() });
    await press('Log Tonight');
    await enterDigits('1760');
    await press('Save');
    await expectStoredLogs(app, [['2027-01-10', 1760]]);
  });

  test('logs play after midnight under the previous date', async () => {
    const app = await launchApp({ data: buildOnboardData(), now: '2027-01-10T01:30' });
    await press('Log Tonight');
    await enterDigits('5');
    await press('Save');
    await expectStoredLogs(app, [['2027-01-09', 5]]);
  });

  test('offers last night in the morning', async () => {
    const app = await launchApp({ data: buildOnboardData(), now: '2027-01-10T09:00' });
    await press('Log Tonight');
    await press('Log last night');
    await enterDigits('5');
    await press('Save');
    await expectStoredLogs(app, [['2027-01-09', 5]]);
  });

  test('replaces the total of a night that has a log', async () => {
    const app = await launchApp({ data: buildOnboardData([31_000]) });
    await press('Log Tonight');
    await press(/^Date:/);
    await press(/Night 1/, 'radio');
    await press('Delete last digit');
    await press('Delete last digit');
    await press('Save');
    await expectStoredLogs(app, [['2027-01-07', 310]]);
  });

  test('asks before it discards typed digits', async () => {
    await launchApp({ data: buildOnboardData() });
    await press('Log Tonight');
    await enterDigits('1760');
    await press('Close');
    await press('Keep editing');
    expect(await screen.findByText('1,760')).toBeOnTheScreen();
  });

  test('closes without a question after a save', async () => {
    const app = await launchApp({ data: buildOnboardData() });
    await press('Log Tonight');
    await enterDigits('5');
    await press('Save');
    await waitFor(() => expect(app.getRouteName()).toBe('Cruises'));
  });

  test('restores a deleted log on undo', async () => {
    const app = await launchApp({ data: buildOnboardData([310]) });
    await press(/^Ocean Star/);
    await press(/^Night 1,/);
    await press('Delete this log');
    await expectStoredLogs(app, []);
    await press('Undo');
    await expectStoredLogs(app, [['2027-01-07', 310]]);
  });

  test('announces a newly reached tier', async () => {
    await launchApp({ data: buildOnboardData([1200]) });
    await screen.findByText('300 points to Tier 06');
    await press('Log Tonight');
    await enterDigits('1500');
    await press('Save');
    expect(await screen.findByText('Saved. You reached Tier 06.')).toBeOnTheScreen();
  });

  test('asks whose total it is when two cruises overlap', async () => {
    const cruises = [buildCruise(), buildCruise({ id: 'cruise-2', holderName: 'Partner' })];
    const app = await launchApp({ data: buildPlayerData({ cruises }) });
    await press('Log Tonight');
    await press(/^Partner/);
    await enterDigits('5');
    await press('Save');
    await waitFor(() =>
      expect(app.readStoredData().nightLogs).toMatchObject([{ cruiseId: 'cruise-2' }]),
    );
  });

  test('shows a failed write, and stores the log on retry', async () => {
    const app = await launchApp({ data: buildOnboardData() });
    await screen.findByText('800 points to Tier 08');
    app.services.storage.shouldFail = (_operation, key) => key === PLAYER_DOCUMENT_KEY;
    await press('Log Tonight');
    await enterDigits('5');
    await press('Save');
    await screen.findByText('Your last change isn’t saved');
    app.services.storage.shouldFail = () => false;
    await press('Retry');
    await expectStoredLogs(app, [['2027-01-10', 5]]);
  });
});

describe('Add and Edit Cruise', () => {
  test('picks a ship from the catalog', async () => {
    const app = await launchApp();
    await press('Add a cruise');
    await enterText('Ship', 'aur');
    await press(/^Aurora Bay/);
    await press('Save');
    await waitFor(() =>
      expect(app.readStoredData().cruises).toMatchObject([
        { shipId: 'aurora-bay', shipName: 'Aurora Bay' },
      ]),
    );
  });

  test('accepts any ship name offline', async () => {
    await launchApp({ fault: 'offline' });
    await press('Add a cruise');
    await enterText('Ship', 'Sea Sprite');
    await press('Save');
    expect(await screen.findByRole('heading', { name: 'Sea Sprite' })).toBeOnTheScreen();
  });

  test('leaves another cruise’s screen in the stack after adding a cruise', async () => {
    const app = await launchApp({ data: buildOnboardData() });
    await press(/^Ocean Star/);
    await app.navigate('CruiseForm');
    await enterText('Ship', 'Sea Sprite');
    await press('Save');
    await screen.findByRole('heading', { name: 'Sea Sprite' });
    await press('Back');
    expect(await screen.findByRole('heading', { name: 'Ocean Star' })).toBeOnTheScreen();
  });

  test('requires a ship name', async () => {
    await launchApp();
    await press('Add a cruise');
    await press('Save');
    expect(await screen.findByText('Enter your ship’s name.')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await launchApp();
    await press('Add a cruise');
    await enterText('Ship', 'Sea Sprite');
    await press('Back');
    await press('Keep editing');
    expect(await screen.findByDisplayValue('Sea Sprite')).toBeOnTheScreen();
  });

  test('asks for a holder when a second cruise overlaps on the same ship', async () => {
    await launchApp({ data: buildOnboardData() });
    await press('Add a cruise');
    await enterText('Ship', 'Ocean Star');
    expect(await screen.findByLabelText('Whose points are these?')).toBeOnTheScreen();
  });

  test('moves the logs with a changed sail date', async () => {
    const app = await launchApp({ data: buildOnboardData([310]) });
    await press(/^Ocean Star/);
    await press('Edit cruise');
    await pickValue('Sail date', '2027-01-09');
    await press('Save');
    await press('Move the log to the new dates');
    await expectStoredLogs(app, [['2027-01-09', 310]]);
  });
});

describe('Cruise Detail', () => {
  const upcomingData = buildPlayerData({ cruises: [buildCruise({ sailDate: '2027-02-14' })] });

  test('is ready for offline once its own chart is stored', async () => {
    await launchApp({ data: buildOnboardData() });
    await press(/^Ocean Star/);
    expect(await screen.findByText('Ready for offline')).toBeOnTheScreen();
  });

  test('is not ready for offline with only a preview', async () => {
    const app = await launchApp({ data: upcomingData });
    await press(/^Ocean Star/);
    await app.waitForStoredFile('bundle-2701C.json');
    await screen.findByText('Preview from the January chart');
    expect(screen.queryByText('Ready for offline')).toBeNull();
  });

  test('is not ready for offline if its stored chart is damaged', async () => {
    const app = await launchApp({ data: buildOnboardData() });
    await app.waitForStoredFile('bundle-2701C.json');
    await app.services.fileCache.writeFile('bundle-2701C.json', '{"code":');
    app.server.fault = 'offline';
    await app.restart();
    await press(/^Ocean Star/);
    await screen.findByText('Connect to load this offer.');
    expect(screen.queryByText('Ready for offline')).toBeNull();
  });

  test('previews a stored chart if its own cannot be downloaded', async () => {
    const app = await launchApp({ data: upcomingData });
    await app.waitForStoredFile('bundle-2701C.json');
    app.server.bundles.push({ ...buildBundle({ code: '2702C' }), code: 'unavailable' });
    await app.restart();
    await press(/^Ocean Star/);
    await waitFor(() => expect(app.server.listRequests('/offer-bundles/2702C')).not.toEqual([]));
    expect(await screen.findByText('Preview from the January chart')).toBeOnTheScreen();
  });

  test('replaces the preview when the chart is published', async () => {
    const app = await launchApp({ data: upcomingData });
    await press(/^Ocean Star/);
    await screen.findByText('Preview from the January chart');
    app.server.bundles.push(buildBundle({ code: '2702C' }));
    await app.returnToForeground();
    await screen.findByText('Ready for offline');
    expect(screen.queryByText(/^Preview from/)).toBeNull();
  });

  test('leads back to the list if the cruise does not exist', async () => {
    const app = await launchApp();
    await app.navigate('CruiseDetail', CRUISE_PARAMS);
    await press('Go to Cruises');
    await waitFor(() => expect(app.getRouteName()).toBe('Cruises'));
  });

  test('shows the points and no tier for a past cruise without a chart', async () => {
    await launchApp({
      data: buildPlayerData({ cruises: [buildCruise({ sailDate: '2026-10-01' })] }),
    });
    await press(/^Ocean Star/);
    expect(await screen.findByText('There is no tier chart for this cruise.')).toBeOnTheScreen();
  });
});

describe('Tier Chart', () => {
  test('marks the player’s tier', async () => {
    const app = await launchApp({ data: buildOnboardData([1760]) });
    await app.navigate('TierChart', CRUISE_PARAMS);
    expect(await screen.findByRole('button', { name: /^Tier 06,.*your tier$/ })).toBeOnTheScreen();
  });

  test('states the player’s tier above the chart', async () => {
    const app = await launchApp({ data: buildOnboardData([1760]) });
    await app.navigate('TierChart', CRUISE_PARAMS);
    expect(await screen.findByText('You’re at Tier 06')).toBeOnTheScreen();
  });

  test('asks for a connection if nothing is stored, and loads on retry', async () => {
    const app = await launchApp({ data: buildOnboardData(), fault: 'captivePortal' });
    await app.navigate('TierChart', CRUISE_PARAMS);
    await screen.findByRole('heading', { name: 'Connect to load this offer.' });
    app.server.fault = null;
    await press('Retry');
    expect(await screen.findByText('6,500 points')).toBeOnTheScreen();
  });

  test('uses the chart that the player chooses', async () => {
    const app = await launchApp({
      data: buildOnboardData(),
      bundles: [buildBundle(), buildBundle({ code: '2701D' })],
    });
    await app.navigate('TierChart', CRUISE_PARAMS);
    await press('January chart');
    await press(/Europe/, 'radio');
    expect(await screen.findByText('January 2027 · Europe')).toBeOnTheScreen();
  });

  test('prefills a certificate from the points on a scanned chart', async () => {
    const app = await launchApp({ data: buildOnboardData([1760]) });
    await app.navigate('TierChart', { ...CRUISE_PARAMS, scannedChartCode: '2701C' });
    await screen.findByText('6,500 points');
    await press('Add certificate');
    expect(await screen.findByText('2701C06')).toBeOnTheScreen();
  });

  test('offers to switch to a scanned chart that is not the cruise’s', async () => {
    const app = await launchApp({
      data: buildOnboardData(),
      bundles: [buildBundle(), buildBundle({ code: '2701D' })],
    });
    await app.navigate('TierChart', { ...CRUISE_PARAMS, scannedChartCode: '2701D' });
    await press('Switch');
    await waitFor(() =>
      expect(app.readStoredData().cruises[0].chosenChart).toEqual({
        month: '2027-01',
        series: 'D',
      }),
    );
  });
});

describe('Recovery', () => {
  const launchWithDamagedData = () =>
    launchApp({
      prepare: ({ services }) => services.storage.items.set(PLAYER_DOCUMENT_KEY, '{damaged'),
    });

  test('shares a copy of unreadable data', async () => {
    const app = await launchWithDamagedData();
    await press('Save a copy');
    expect(app.services.shareSheet.shareJsonFile).toHaveBeenCalledWith(
      'tierline-recovery.json',
      '{damaged',
    );
  });

  test('starts fresh after confirmation', async () => {
    await launchWithDamagedData();
    await press('Start fresh');
    await press('Start with no data');
    expect(await screen.findByText('Add your first cruise')).toBeOnTheScreen();
  });
});

describe('App', () => {
  test('restarts with its data after a render error', async () => {
    const app = await launchApp({ data: buildOnboardData([1760]) });
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    // The screen reads `route.params`, so a route without them throws.
    await app.navigate('CruiseDetail');
    await press('Restart Tierline');
    consoleError.mockRestore();
    expect(await screen.findByText('1,760')).toBeOnTheScreen();
  });

  test.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('applies theme %s to native dialogs as %s', async (theme, expected) => {
    const app = await launchApp({ data: buildPlayerData({ settings: { theme } }) });
    expect(app.services.setNativeColorScheme).toHaveBeenLastCalledWith(expected);
  });
});

if (Platform.OS === 'android') {
  test('the back button closes only the night picker', async () => {
    await launchApp({ data: buildOnboardData() });
    await press('Log Tonight');
    await press(/^Date:/);
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(await screen.findByRole('heading', { name: 'Log Night' })).toBeOnTheScreen();
  });
}
