import { screen, waitFor } from '@testing-library/react-native';
import { openSettings, openURL } from 'expo-linking';

import { navigationRef } from '../../src/navigation/routes';
import { buildBundle, buildStandaloneBundle } from '../builders/catalogBuilders';
import {
  buildCertificate,
  buildCruise,
  buildOnboardData,
  buildPlayerData,
} from '../builders/playerBuilders';
import { fakeCamera } from '../fakes/FakeCamera';
import { launchApp } from '../launchApp';
import { enterText, pickValue, press } from '../userActions';

jest.mock('expo-camera', () => require('../fakes/FakeCamera').cameraModule);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));

const HELD_CERTIFICATE = buildCertificate({ cruiseId: 'cruise-1' });
const DATA_WITH_CERTIFICATE = buildOnboardData([], { certificates: [HELD_CERTIFICATE] });

async function openScanner(options = {}, params = undefined) {
  const app = await launchApp({ data: buildOnboardData([1760]), ...options });
  if (!options.fault) {
    await app.waitForStoredFile('program.json');
  }
  await app.navigate('ScanQr', params);
  return app;
}

async function scanCode(payload, options = {}, params = undefined) {
  const app = await openScanner(options, params);
  await fakeCamera.emitFrames(payload);
  return app;
}

async function waitForCertificates(app, expectedCertificates) {
  await waitFor(() =>
    expect(app.readStoredData().certificates).toMatchObject(expectedCertificates),
  );
}

describe('the camera', () => {
  it('acceptance check 5: a valid offer QR code opens Certificate Detail with that code', async () => {
    const app = await scanCode('2701C06');

    expect(await screen.findByText('2701C06')).toBeOnTheScreen();
    expect(app.getRouteName()).toBe('CertificateDetail');
  });

  it('acceptance check 6: a denied camera shows the explanation and manual entry', async () => {
    fakeCamera.promptResult = 'blocked';
    await openScanner();

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.getByLabelText('Offer code')).toBeOnTheScreen();
  });

  it('handles only the first of several frames', async () => {
    await openScanner();
    await fakeCamera.emitFrames('2701C06', '2701C06', '2701C05');

    expect(navigationRef.getRootState().routes.slice(1)).toMatchObject([
      { name: 'CertificateDetail', params: { offerCode: '2701C06' } },
    ]);
  });

  it('says "Not an offer code" for another URL, and does not open it', async () => {
    await scanCode('https://casino.example/menu');

    expect(await screen.findByText('Not an offer code')).toBeOnTheScreen();
    expect(openURL).not.toHaveBeenCalled();
  });

  it('reads a valid code after an invalid one', async () => {
    await scanCode('Dinner menu');
    await fakeCamera.emitFrames('2701C06');

    expect(await screen.findByText('2701C06')).toBeOnTheScreen();
  });

  it('opens Tier Chart for a chart’s code', async () => {
    await scanCode('2701c');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'TierChart',
      params: { scannedChartCode: '2701C', cruiseId: 'cruise-1' },
    });
  });

  it('switches the torch on', async () => {
    await openScanner();
    await fakeCamera.waitForView();
    await press('Turn torch on');

    expect(fakeCamera.viewProps.enableTorch).toBe(true);
  });

  it('unmounts while another screen is on top', async () => {
    const app = await openScanner();
    await fakeCamera.waitForView();
    await app.navigate('Certificates');

    expect(fakeCamera.viewProps).toBeNull();
  });

  it('ignores frames while the player types', async () => {
    const app = await openScanner();
    await press('Type the code instead');
    await fakeCamera.emitFrames('2701C06');

    expect(app.getRouteName()).toBe('ScanQr');
  });

  it('asks again after a refusal that is not final', async () => {
    fakeCamera.promptResult = 'denied';
    await openScanner();
    await screen.findByText('Camera access is off');
    fakeCamera.promptResult = 'granted';
    await press('Allow camera');

    expect(await screen.findByText('Point at the code on the casino desk')).toBeOnTheScreen();
  });

  it.each(['denied', 'blocked'])('opens the system settings when it is %s', async (result) => {
    jest.mocked(openSettings).mockClear();
    fakeCamera.promptResult = result;
    await openScanner();
    await press('Open phone settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts once the player has allowed it in the system settings', async () => {
    fakeCamera.permission = 'blocked';
    const app = await openScanner();
    await screen.findByText('Camera access is off');
    fakeCamera.permission = 'granted';
    await app.returnToForeground();

    expect(await screen.findByText('Point at the code on the casino desk')).toBeOnTheScreen();
  });

  it('gives way to manual entry if it fails to start', async () => {
    await openScanner();
    await fakeCamera.emitMountError();
    await screen.findByText('The camera didn’t start');
    await enterText('Offer code', '2701 c06');
    await press('Find offer');

    expect(await screen.findByText('2701C06')).toBeOnTheScreen();
  });

  it('shows the error of a mistyped code beside the field', async () => {
    await openScanner();
    await press('Type the code instead');
    await enterText('Offer code', '27');
    await press('Find offer');

    expect(await screen.findByRole('alert')).toHaveTextContent('Not an offer code');
  });
});

describe('a scanned certificate', () => {
  it('is saved with one tap, with its cruise and an estimated deadline', async () => {
    const app = await scanCode('2701C06');
    await press('Save certificate');

    await waitForCertificates(app, [
      { offerCode: '2701C06', cruiseId: 'cruise-1', bookBy: '2027-02-13', isBookByEstimated: true },
    ]);
    expect(await screen.findByRole('button', { name: 'Call reservations' })).toBeOnTheScreen();
  });

  it('can be saved from the question that going back asks', async () => {
    const app = await scanCode('2701C06');
    await press('Back');
    await press('Save');

    await waitForCertificates(app, [{ offerCode: '2701C06' }]);
    expect(app.getRouteName()).toBe('Cruises');
  });

  it('can be discarded from the question that going back asks', async () => {
    const app = await scanCode('2701C06');
    await press('Back');
    await press('Discard');

    await waitFor(() => expect(app.getRouteName()).toBe('Cruises'));
    expect(app.readStoredData().certificates).toEqual([]);
  });

  it('requires a date without a cruise', async () => {
    await scanCode('2701C06', { data: buildPlayerData() });
    await press('Save certificate');

    expect(await screen.findByText('Choose the date on your certificate.')).toBeOnTheScreen();
  });

  it('requires a date without a stored program', async () => {
    await scanCode('2701C06', { fault: 'offline' });
    await press('Save certificate');

    expect(await screen.findByText('Choose the date on your certificate.')).toBeOnTheScreen();
  });

  it('has a confirmed deadline if the player chose the date', async () => {
    const app = await scanCode('2701C06', { data: buildPlayerData() });
    await pickValue('Book by', '2027-01-25');
    await press('Save certificate');

    await waitForCertificates(app, [
      { cruiseId: null, bookBy: '2027-01-25', isBookByEstimated: false },
    ]);
  });

  it('can have its code corrected before it is saved', async () => {
    const app = await scanCode('2701C06');
    await press('Edit offer code');
    await enterText('Offer code', '2701c05');
    await press('Find offer');
    await press('Save certificate');

    await waitForCertificates(app, [{ offerCode: '2701C05', tierCode: '05' }]);
  });

  it.each([
    ['Replace', [{ offerCode: '2701C05' }]],
    ['Keep both', [{ offerCode: '2701C06' }, { offerCode: '2701C05' }]],
  ])('follows "%s" as a cruise’s second certificate', async (choice, expectedCertificates) => {
    const app = await scanCode('2701C05', { data: DATA_WITH_CERTIFICATE });
    await press('Save certificate');
    await press(choice);

    await waitForCertificates(app, expectedCertificates);
  });

  it('leads to the held certificate when it is scanned again', async () => {
    await scanCode('2701C06', { data: DATA_WITH_CERTIFICATE });
    await press('Open');

    expect(navigationRef.getCurrentRoute().params).toEqual({ certificateId: HELD_CERTIFICATE.id });
  });

  it('can be held twice', async () => {
    const app = await scanCode('2701C06', { data: DATA_WITH_CERTIFICATE });
    await press('Save as another certificate');
    await press('Keep both');

    await waitForCertificates(app, [{ offerCode: '2701C06' }, { offerCode: '2701C06' }]);
  });

  it('takes its cruise’s holder', async () => {
    const data = buildPlayerData({ cruises: [buildCruise({ holderName: 'Sam' })] });
    const app = await scanCode('2701C06', { data }, { cruiseId: 'cruise-1' });
    await press('Save certificate');

    await waitForCertificates(app, [{ holderName: 'Sam' }]);
  });

  it('does not replace another holder’s certificate from the same cruise', async () => {
    const data = { ...DATA_WITH_CERTIFICATE, settings: { isSharedPhone: true } };
    const app = await scanCode('2701C05', { data: buildPlayerData(data) });
    await enterText('Whose certificate', 'Sam');
    await press('Save certificate');

    await waitForCertificates(app, [{ holderName: null }, { holderName: 'Sam' }]);
  });

  it('has no holder field for a single player', async () => {
    await scanCode('2701C06');
    await screen.findByText('2701C06');

    expect(screen.queryByLabelText('Whose certificate')).toBeNull();
  });

  it('resolves once its offer is published', async () => {
    const app = await scanCode('27PROMO1', {}, { cruiseId: 'cruise-1' });
    await press('Save certificate');
    await screen.findByText('This offer isn’t listed yet');

    app.server.bundles.push(buildStandaloneBundle());
    await app.returnToForeground();

    expect(await screen.findByText('best cabin')).toBeOnTheScreen();
  });

  it('stores the tier that only its offer reveals', async () => {
    const bundles = [buildBundle({ tiers: [{ code: 'TOP', minPoints: 400, rewards: null }] })];
    const app = await scanCode('2701CTOP', { bundles }, { cruiseId: 'cruise-1' });
    await press('Save certificate');

    await waitForCertificates(app, [{ month: '2027-01', tierCode: 'TOP' }]);
  });
});

describe('scanning on a bad connection', () => {
  async function scanAfterRestart(fault) {
    const app = await launchApp({ data: buildOnboardData() });
    await app.waitForStoredFile('bundle-2701C.json');
    app.server.fault = fault;
    await app.restart();
    await app.navigate('ScanQr');
    await fakeCamera.emitFrames('2701C06');
  }

  it.each(['offline', 'notFound', 'serverError', 'captivePortal', 'truncatedBody'])(
    'shows the stored offer with its date under fault %s',
    async (fault) => {
      await scanAfterRestart(fault);

      expect(await screen.findByText('Saved copy from Jan 10')).toBeOnTheScreen();
      expect(screen.getByText('Ocean View')).toBeOnTheScreen();
    },
  );

  it('shows the stored offer while the server has not answered', async () => {
    await scanAfterRestart('delayed');

    expect(await screen.findByText('Ocean View')).toBeOnTheScreen();
  });

  it('asks for a connection if nothing is stored', async () => {
    await scanCode('2701C06', { fault: 'captivePortal' });

    expect(await screen.findByText('Connect to load this offer.')).toBeOnTheScreen();
  });
});
