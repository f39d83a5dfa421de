import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildBundle, SAILINGS } from '../../../test/builders/catalogBuilders';
import {
  buildCertificate,
  buildCruise,
  buildPlayerData,
} from '../../../test/builders/playerBuilders';
import { buildIrregularBundle, buildSavedSailing } from '../../../test/builders/sailingBuilders';
import { launchApp } from '../../../test/launchApp';
import { press } from '../../../test/userActions';
import * as sailingFactsModule from '../../components/sailings/SailingFacts';

const { western, cabo, alaska } = SAILINGS;

describe('Sailing Detail', () => {
  const MONTHLY_BUNDLES = ['2612C', '2702C', '2703C'].map((code) => buildBundle({ code }));

  async function openSailing(sailing, { data, params, ...options } = {}) {
    const app = await launchApp({ data: buildPlayerData(data), ...options });
    await app.navigate('SailingDetail', { sailing, ...params });
    return app;
  }

  async function listTierLabels() {
    const rows = await screen.findAllByLabelText(/^Tier \w+, [\d,]+ points/);
    return rows.map((row) => row.props['aria-label']);
  }

  test('lists every tier from the top down, with "Not offered" only for a complete list', async () => {
    await openSailing(western, { bundles: [buildIrregularBundle()] });

    expect(await listTierLabels()).toEqual([
      'Tier 02, 15,000 points, List not available',
      'Tier 03, 6,500 points, List not available',
      'Tier 05, 2,000 points, Not offered',
      'Tier 06, 1,500 points, Interior, 2 fares · $100 free play · Cabin assigned later',
      'Tier 07, 1,200 points, Balcony, 1 fare · $50 free play',
      'Tier 10, 400 points, $250 off, No fare covered',
    ]);
  });

  test('says that bonuses need a booking made onboard', async () => {
    await openSailing(western);

    expect(await screen.findByText(/need a booking or deposit made onboard/)).toBeOnTheScreen();
  });

  test.each([
    ['its sail month', western, 'February chart'],
    ['the newest month if its own has none', alaska, 'March chart'],
  ])('opens on the chart of %s', async (_description, sailing, expectedName) => {
    await openSailing(sailing, { bundles: MONTHLY_BUNDLES });

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test('opens on the chart of the certificate that covers it', async () => {
    const certificates = [buildCertificate({ offerCode: '2612C06' })];

    await openSailing(western, { bundles: MONTHLY_BUNDLES, data: { certificates } });

    expect(await screen.findByRole('button', { name: 'December chart' })).toBeOnTheScreen();
  });

  test('shows the tiers of a picked chart', async () => {
    const tiers = [{ code: '09', minPoints: 600, rewards: [{ sailings: [western] }] }];
    await openSailing(western, { bundles: [buildBundle(), buildBundle({ code: '2612C', tiers })] });

    await press('January chart');
    await press(/^December 2026/, 'radio');

    expect(await listTierLabels()).toEqual(['Tier 09, 600 points, Interior, 2 fares']);
  });

  test.each([
    ['no', []],
    ['an expired', [buildCertificate({ bookBy: '2027-01-09' })]],
    ['a booked', [buildCertificate({ bookedAt: '2027-01-09' })]],
  ])('names the tier that it needs with %s certificate', async (_description, certificates) => {
    await openSailing(western, { data: { certificates } });

    expect(await screen.findByText('Needs Tier 07')).toBeOnTheScreen();
    expect(screen.queryByText(/^Ask for/)).toBeNull();
  });

  test('names the chart and the points of the needed tier', async () => {
    await openSailing(western, { bundles: MONTHLY_BUNDLES });

    expect(await screen.findByText(/^1,200 points, February chart/)).toBeOnTheScreen();
  });

  test('qualifies the needed tier when a lower tier’s list is missing', async () => {
    const tiers = [
      { code: '06', minPoints: 1500, rewards: [{ sailings: [western] }] },
      { code: '07', minPoints: 1200, rewards: null },
    ];

    await openSailing(western, { bundles: [buildBundle({ tiers })] });

    expect(await screen.findByText(/A lower tier may offer it too/)).toBeOnTheScreen();
  });

  test('names the offer to ask for, and how many of the player’s guests it covers', async () => {
    const data = { certificates: [buildCertificate()], cruises: [buildCruise({ guests: 3 })] };

    await openSailing(alaska, { data });

    expect(await screen.findByText('Ask for 2701C06')).toBeOnTheScreen();
    expect(
      screen.getByText('Pays for 1 of your 3 guests. Taxes and fees extra.'),
    ).toBeOnTheScreen();
  });

  test('asks to confirm a lower tier with reservations', async () => {
    await openSailing(cabo, { data: { certificates: [buildCertificate()] } });

    expect(await screen.findByRole('button', { name: 'Copy 2701C07' })).toBeOnTheScreen();
    expect(screen.getByText('Confirm with reservations')).toBeOnTheScreen();
  });

  test('puts the certificate’s own code before a lower tier if its list is missing', async () => {
    const data = { certificates: [buildCertificate({ offerCode: '2701C02' })] };

    await openSailing(western, { data, bundles: [buildIrregularBundle()] });

    expect(await screen.findByText(/^Ask about 2701C02 first/)).toBeOnTheScreen();
    expect(await listTierLabels()).toContain('Tier 02, 15,000 points, List not available, Yours');
  });

  test('shows what a lower tier’s better cabin gives up', async () => {
    const data = { certificates: [buildCertificate()] };

    await openSailing(western, { data, bundles: [buildIrregularBundle()] });

    expect(await screen.findByText('Alternative: Balcony with 2701C07')).toBeOnTheScreen();
    expect(screen.getByText(/^Gives up 1 covered fare and \$50 free play/)).toBeOnTheScreen();
  });

  test('offers no booking on a departed sailing', async () => {
    const certificates = [buildCertificate({ bookBy: '2027-03-01' })];

    await openSailing(western, { data: { certificates }, now: '2027-02-15T09:00' });
    await listTierLabels();

    expect(screen.getByText('This sailing has departed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Call reservations' })).toBeNull();
  });

  test('marks the certificate booked on this sailing', async () => {
    const app = await openSailing(western, { data: { certificates: [buildCertificate()] } });

    await press('Mark booked');
    await press('Mark as booked');

    expect(app.readStoredData().certificates[0].bookedSailing).toEqual(western);
  });

  test('shows the tier table from the saved copy after an offline restart', async () => {
    const app = await launchApp({ data: buildPlayerData({ cruises: [buildCruise()] }) });
    await app.waitForStoredFile('bundle-2701C.json');
    app.server.fault = 'offline';
    await app.restart();

    await app.navigate('SailingDetail', { sailing: western });

    expect(await listTierLabels()).toHaveLength(5);
    expect(await screen.findByText('Saved copy from Jan 10')).toBeOnTheScreen();
  });

  test('names a certificate that it cannot check because its list is not available', async () => {
    const certificates = [buildCertificate({ offerCode: '27PROMO1' })];

    await openSailing(western, { data: { certificates } });
    await listTierLabels();

    expect(screen.getByText(/^27PROMO1 may cover this sailing/)).toBeOnTheScreen();
  });

  describe('with several certificates', () => {
    const betterCertificate = buildCertificate({ id: 'certificate-2', offerCode: '2701C05' });
    const data = { certificates: [buildCertificate(), betterCertificate] };

    test('asks for the best one', async () => {
      await openSailing(western, { data });

      expect(await screen.findByText('Ask for 2701C05')).toBeOnTheScreen();
      expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/2701C05.*Best$/s);
    });

    test('asks for the one that the player browsed', async () => {
      await openSailing(western, { data, params: { certificateId: 'certificate-1' } });

      expect(await screen.findByText('Ask for 2701C06')).toBeOnTheScreen();
    });

    test('asks for the one that the player chooses', async () => {
      await openSailing(western, { data });

      await press(/^2701C06/, 'radio');

      expect(screen.getByText('Ask for 2701C06')).toBeOnTheScreen();
    });

    test('names the holders on a shared phone', async () => {
      const certificates = [buildCertificate(), { ...betterCertificate, holderName: 'Partner' }];

      await openSailing(western, { data: { certificates } });

      expect(await screen.findByText('2701C05 · Partner')).toBeOnTheScreen();
      expect(screen.getByText('2701C06 · Me')).toBeOnTheScreen();
    });

    test('names no holder for a single player', async () => {
      await openSailing(western, { data });
      await screen.findByText('2 certificates cover it');

      expect(screen.queryByText(/Holder|· Me/)).toBeNull();
    });
  });
});

describe('Shared Sailing', () => {
  const LINK = `https://tierline.example/s/${western.id}`;

  const urlListeners = new Set();

  beforeAll(() => {
    jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
      urlListeners.add(listener);
      return { remove: () => urlListeners.delete(listener) };
    });
  });

  function launchWithLink(url, options = {}) {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
    return launchApp(options);
  }

  async function receiveLink(url) {
    await act(async () => [...urlListeners].forEach((listener) => listener({ url })));
  }

  function findHeading(name) {
    return screen.findByRole('heading', { name });
  }

  test('opens a link from a cold start, above the tabs', async () => {
    const app = await launchWithLink(LINK);
    await findHeading(western.itinerary);

    await press('Back');

    expect(app.getRouteName()).toBe('Cruises');
  });

  test('replaces the open sailing when another link arrives', async () => {
    await launchWithLink(LINK);
    await findHeading(western.itinerary);

    await receiveLink(`tierline://s/${cabo.id}`);

    expect(await findHeading(cabo.itinerary)).toBeOnTheScreen();
  });

  test('replaces the Log Night modal when a link arrives', async () => {
    const app = await launchApp({ data: buildPlayerData({ cruises: [buildCruise()] }) });
    await app.navigate('LogNight');
    await receiveLink(LINK);
    await findHeading(western.itinerary);

    await press('Back');

    expect(app.getRouteName()).toBe('Cruises');
  });

  test('does not open the launch link again after a crash that it caused', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const renderFacts = jest.spyOn(sailingFactsModule, 'SailingFacts').mockImplementation(() => {
      throw new Error('Injected render failure.');
    });
    await launchWithLink(LINK);
    const readCount = jest.mocked(Linking.getInitialURL).mock.calls.length;

    await press(/^Restart/);
    await findHeading('Cruises');
    [logError, renderFacts].forEach((spy) => spy.mockRestore());

    expect(Linking.getInitialURL).toHaveBeenCalledTimes(readCount);
  });

  test('ignores a URL that is not a share link', async () => {
    const app = await launchApp();

    await receiveLink('tierline://settings');

    expect(app.getRouteName()).toBe('Cruises');
  });

  test('saves the sailing', async () => {
    const app = await launchWithLink(LINK);

    await press('Save');

    expect(app.readStoredData().savedSailings).toMatchObject([{ snapshot: western }]);
  });

  test('opens a saved snapshot offline', async () => {
    const data = buildPlayerData({ savedSailings: [buildSavedSailing(western)] });

    await launchWithLink(LINK, { data, fault: 'offline' });

    expect(await screen.findByText('Saved copy from Jan 5')).toBeOnTheScreen();
  });

  test('opens a sailing of a stored bundle before the server answers', async () => {
    const app = await launchApp({ data: buildPlayerData({ cruises: [buildCruise()] }) });
    await app.waitForStoredFile('bundle-2701C.json');
    app.server.fault = 'delayed';
    await app.restart();

    await receiveLink(LINK);

    expect(await findHeading(western.itinerary)).toBeOnTheScreen();
  });

  test.each(['offline', 'serverError', 'captivePortal', 'truncatedBody', 'droppedConnection'])(
    'loads on Retry after the fault %s',
    async (fault) => {
      const app = await launchWithLink(LINK, { fault });
      await findHeading('Connect to load this offer.');
      app.server.fault = null;

      await press('Retry');

      expect(await findHeading(western.itinerary)).toBeOnTheScreen();
    },
  );

  test('stops waiting for a reply that is slower than 10 seconds', async () => {
    await launchWithLink(LINK, { fault: 'delayed' });
    await screen.findByRole('progressbar', { name: 'Loading' });

    expect(
      await screen.findByText('Connect to load this offer.', {}, { timeout: 40_000 }),
    ).toBeOnTheScreen();
  });

  test('explains an unknown id', async () => {
    await launchWithLink('https://tierline.example/s/no-such-ship-2027-02-14');

    expect(await findHeading('We can’t find this sailing')).toBeOnTheScreen();
  });

  test('explains a malformed id without a request', async () => {
    const app = await launchWithLink('https://tierline.example/s/ocean%20star');

    expect(await findHeading('This link doesn’t work')).toBeOnTheScreen();
    expect(app.server.listRequests('/sailings')).toEqual([]);
  });
});
