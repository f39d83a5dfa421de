import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { buildBundle, buildSailing, SAILINGS } from '../../../test/builders/catalogBuilders';
import {
  buildCertificate,
  buildCruise,
  buildPlayerData,
} from '../../../test/builders/playerBuilders';
import { buildIrregularBundle, buildSavedSailing } from '../../../test/builders/sailingBuilders';
import { launchApp } from '../../../test/launchApp';
import {
  browseCertificate,
  chooseFilter,
  listCardTitles,
  waitForCards,
} from '../../../test/sailingActions';
import { describeWithSamples, readSampleBundle } from '../../../test/sampleCatalog';
import { enterText, openTab, press } from '../../../test/userActions';
import * as iconButtonModule from '../../components/inputs/IconButton';
import * as sailingCardModule from '../../components/sailings/SailingCard';

const { western, southern, cabo, alaska } = SAILINGS;
const FAULTS = ['offline', 'notFound', 'serverError', 'captivePortal', 'truncatedBody'];

async function includeLowerTiers() {
  await fireEventAsync.press(await screen.findByText('Include lower tiers'));
}

describe('Browse Sailings', () => {
  test('lists only the certificate’s own sailings at first', async () => {
    await browseCertificate();
    await waitForCards();

    expect(listCardTitles()).toEqual([western.itinerary, southern.itinerary, alaska.itinerary]);
  });

  test('adds lower tiers with the code to ask for', async () => {
    await browseCertificate();

    await includeLowerTiers();

    expect(
      screen.getByRole('button', { name: /^Cabo.*Ask for 2701C07\sConfirm with reservations$/ }),
    ).toBeOnTheScreen();
  });

  test('names the tier, not a code to ask for, without an active certificate', async () => {
    await browseCertificate({
      data: buildPlayerData({ certificates: [buildCertificate({ bookBy: '2027-01-09' })] }),
    });

    await includeLowerTiers();

    expect(
      screen.getByRole('button', { name: /^Cabo.*Tier 07 · 1,200 points$/ }),
    ).toBeOnTheScreen();
  });

  test('counts each option under the other filters', async () => {
    await browseCertificate();
    await press('Covers 2 fares', 'checkbox');

    await press('Length');

    expect(screen.getByRole('checkbox', { name: /^7 nights/ })).toHaveTextContent('7 nights1');
  });

  test('takes several choices in one filter', async () => {
    await browseCertificate();

    await chooseFilter('Departure port', /^Miami/, /^Seattle/);

    expect(listCardTitles()).toEqual([western.itinerary, alaska.itinerary]);
  });

  test('sorts by length', async () => {
    await browseCertificate();

    await press('Sort');
    await press('Longest first', 'radio');

    expect(listCardTitles()).toEqual([southern.itinerary, western.itinerary, alaska.itinerary]);
  });

  test('offers to clear the filters when nothing matches', async () => {
    await browseCertificate();
    await enterText('Search sailings', 'Atlantis');
    expect(screen.getByText('No sailings match; clear a filter.')).toBeOnTheScreen();

    await press('Clear all filters');

    expect(listCardTitles()).toHaveLength(3);
  });

  test('keeps the filters after going back from a sailing', async () => {
    await browseCertificate();
    await chooseFilter('Region', /^Alaska/);

    await press(/^Alaska Inside Passage/);
    await press('Back');

    expect(listCardTitles()).toEqual([alaska.itinerary]);
  });

  test('renders only the tapped heart when a sailing is saved', async () => {
    const renderCard = jest.spyOn(sailingCardModule, 'SailingCard');
    const renderButton = jest.spyOn(iconButtonModule, 'IconButton');
    const app = await browseCertificate();
    await waitForCards();
    await app.waitForStoredFile('bundle-2701C.json');
    expect(renderCard).toHaveBeenCalled();
    renderCard.mockClear();
    renderButton.mockClear();

    await press('Save Ocean Star, Feb 14, 2027');

    const cardButtonLabels = renderButton.mock.calls
      .map(([{ label }]) => label)
      .filter((label) => label.includes('2027'));
    expect(cardButtonLabels).toEqual(['Remove Ocean Star, Feb 14, 2027 from Saved']);
    expect(renderCard).not.toHaveBeenCalled();
  });

  test('stores a snapshot with the listing offers when saving offline', async () => {
    const app = await browseCertificate();
    await waitForCards();
    await app.setAirplaneMode(true);

    await press('Save Meridian Sky, Mar 6, 2027');

    expect(app.readStoredData().savedSailings[0].snapshot).toEqual({
      ...southern,
      offerCodes: ['2701C05', '2701C06'],
    });
  });

  test('shares a link that holds only the sailing’s id', async () => {
    const app = await browseCertificate();

    await press('Share Ocean Star, Feb 14, 2027');

    expect(app.services.shareSheet.shareMessage.mock.calls).toEqual([
      ['https://tierline.example/s/ocean-star-2027-02-14'],
    ]);
  });

  test('reports a share sheet that fails to open', async () => {
    const app = await browseCertificate();
    app.services.shareSheet.shareMessage.mockRejectedValue(new Error('No activity found.'));

    await press('Share Ocean Star, Feb 14, 2027');

    expect(await screen.findByText('Sharing didn’t open. Try again.')).toBeOnTheScreen();
  });

  test.each([
    ['2701C02', 'List not available'],
    ['2701C03', 'This list is partial'],
  ])('says of the incomplete list %s: %s', async (offerCode, expectedText) => {
    const app = await launchApp({ bundles: [buildIrregularBundle()] });

    await app.navigate('BrowseSailings', { offerCode });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says that an upcoming cruise’s tier is a preview', async () => {
    const cruise = buildCruise({ sailDate: '2027-06-06' });
    const app = await launchApp({ data: buildPlayerData({ cruises: [cruise] }) });

    await app.navigate('BrowseSailings', { offerCode: '2701C06', cruiseId: cruise.id });

    expect(await screen.findByText('Preview from the January chart')).toBeOnTheScreen();
  });

  test.each(FAULTS)('filters the saved copy after a restart with the fault %s', async (fault) => {
    const app = await browseCertificate();
    await app.waitForStoredFile('bundle-2701C.json');
    app.server.fault = fault;
    await app.restart();

    await app.navigate('BrowseSailings', { offerCode: '2701C06' });
    await enterText('Search sailings', 'alaska');

    expect(await screen.findByText('Saved copy from Jan 10')).toBeOnTheScreen();
    expect(listCardTitles()).toEqual([alaska.itinerary]);
  });

  test('draws the stored copy while the server has not answered', async () => {
    const app = await browseCertificate();
    await app.waitForStoredFile('bundle-2701C.json');
    app.server.fault = 'delayed';
    await app.restart();

    await app.navigate('BrowseSailings', { offerCode: '2701C06' });

    expect(await screen.findByText('Offer 2701C06 · 3 sailings')).toBeOnTheScreen();
  });

  test('loads by itself once the connection returns', async () => {
    const app = await browseCertificate({ fault: 'offline' });
    await screen.findByText('Connect to load this offer.');

    await app.setAirplaneMode(false);

    expect(await screen.findByText('Offer 2701C06 · 3 sailings')).toBeOnTheScreen();
  });
});

describeWithSamples('Browse Sailings with the real samples', () => {
  test('browses 801 sailings of 2607C06 on 2026-07-01', async () => {
    const app = await launchApp({ now: '2026-07-01T09:00', bundles: [readSampleBundle('2607C')] });

    await app.navigate('BrowseSailings', { offerCode: '2607C06' });

    expect(await screen.findByText('Offer 2607C06 · 801 sailings')).toBeOnTheScreen();
  });
});

describe('Find', () => {
  const decemberBundle = buildBundle({
    code: '2612C',
    tiers: [{ code: '08', minPoints: 800, rewards: [{ sailings: [cabo] }] }],
  });
  const bundles = [buildBundle(), decemberBundle];

  test('lists the catalog with the tier that each sailing needs, on a fresh install', async () => {
    await launchApp();

    await openTab('Find');

    expect(
      await screen.findByRole('button', { name: /^Western Caribbean.*From Tier 07/ }),
    ).toBeOnTheScreen();
  });

  test('lists another chart’s sailings when it is picked', async () => {
    await launchApp({ bundles });
    await openTab('Find');

    await press('Jan chart');
    await press(/^December 2026/, 'radio');

    await waitFor(() => expect(listCardTitles()).toEqual([cabo.itinerary]));
  });

  test('prefers a chart that is on the phone when offline', async () => {
    const data = buildPlayerData({ certificates: [buildCertificate({ offerCode: '2612C08' })] });
    const app = await launchApp({ bundles, data });
    await app.waitForStoredFile('bundle-2612C.json');
    await app.setAirplaneMode(true);

    await openTab('Find');

    expect(await screen.findByText('Chart 2612C · 1 sailing')).toBeOnTheScreen();
  });

  test('loads on Retry after a failure with nothing stored', async () => {
    const app = await launchApp({ fault: 'serverError' });
    await openTab('Find');
    await screen.findByText('Connect to load this offer.');
    app.server.fault = null;

    await press('Retry');

    expect(await screen.findByText('Chart 2701C · 4 sailings')).toBeOnTheScreen();
  });

  test('says so when no chart is published', async () => {
    await launchApp({ bundles: [] });

    await openTab('Find');

    expect(await screen.findByText('No chart is published yet')).toBeOnTheScreen();
  });
});

describe('Saved', () => {
  async function openSaved(sailings, { certificates = [], ...options } = {}) {
    const savedSailings = sailings.map((sailing) => buildSavedSailing(sailing));
    const data = buildPlayerData({ savedSailings, certificates });
    const app = await launchApp({ data, ...options });
    await openTab('Saved');
    await waitForCards();
    return app;
  }

  test('opens a snapshot with no connection and no stored offer', async () => {
    await openSaved([western], { fault: 'offline' });

    await press(/^Western Caribbean/);

    expect(
      await screen.findByLabelText('Ocean Star · Miami · Feb 14 – 21, 2027'),
    ).toBeOnTheScreen();
  });

  test('marks only the sailings that an active certificate covers', async () => {
    const certificates = [
      buildCertificate({ offerCode: '2701C08' }),
      buildCertificate({ id: 'expired', bookBy: '2027-01-09' }),
    ];

    await openSaved([western, cabo], { certificates });

    expect(await screen.findByText(/^Covered by/)).toHaveTextContent('Covered by 2701C08');
  });

  test('marks a departed sailing', async () => {
    await openSaved([buildSailing({ sailDate: '2027-01-09' })]);

    expect(screen.getByText('Departed')).toBeOnTheScreen();
  });

  test('removes a sailing with a swipe', async () => {
    const app = await openSaved([western]);

    await fireEventAsync(screen.UNSAFE_getByType(ReanimatedSwipeable), 'swipeableOpen');

    expect(app.readStoredData().savedSailings).toEqual([]);
  });

  test('removes a sailing with the accessibility action', async () => {
    await openSaved([western, cabo]);

    await fireEventAsync(screen.getByRole('button', { name: /^Cabo/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });

    expect(listCardTitles()).toEqual([western.itinerary]);
  });

  test('restores the same saved sailing on Undo', async () => {
    const app = await openSaved([western]);
    await press('Remove Ocean Star, Feb 14, 2027 from Saved');
    await screen.findByText('No saved sailings yet');

    await press('Undo');

    expect(app.readStoredData().savedSailings).toEqual([buildSavedSailing(western)]);
  });
});
