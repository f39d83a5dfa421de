import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Button } from 'react-native';

import { SAILINGS } from '../../../test/builders/catalogBuilders';
import {
  buildCertificate,
  buildCruise,
  buildOnboardData,
  TODAY,
} from '../../../test/builders/playerBuilders';
import { launchApp } from '../../../test/launchApp';
import { enterText, pickValue, press } from '../../../test/userActions';
import { navigationRef } from '../../navigation/routes';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [{ regionCode: 'GB' }],
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const UNBOOKED_FIELDS = { bookedAt: null, bookedSailing: null, checkInReminderAt: null };

async function openCertificate(overrides = {}, { dataOverrides = {}, ...options } = {}) {
  const certificates = [buildCertificate({ cruiseId: 'cruise-1', ...overrides })];
  const data = buildOnboardData([], { certificates, ...dataOverrides });
  const app = await launchApp({ data, ...options });
  if (!options.fault) {
    await app.waitForStoredFile('bundle-2701C.json');
  }
  await app.navigate('CertificateDetail', { certificateId: 'certificate-1' });
  return app;
}

async function waitForCertificate(app, expectedFields) {
  await waitFor(() => expect(app.readStoredData().certificates).toMatchObject([expectedFields]));
}

describe('Certificates', () => {
  const certificates = [
    buildCertificate({ id: 'late', offerCode: '2701C05', cruiseId: 'cruise-1' }),
    buildCertificate({ id: 'expired', offerCode: '2701C08', bookBy: '2027-01-09' }),
    buildCertificate({ id: 'soon', offerCode: '2701C07', bookBy: '2027-01-12' }),
  ];

  async function listShownCodes(params) {
    const app = await launchApp({ data: buildOnboardData([], { certificates }) });
    await app.navigate('Certificates', params);
    return screen.getAllByText(/^2701C\d\d$/).map((element) => element.props.children);
  }

  it('lists the soonest deadline first and expired certificates last', async () => {
    expect(await listShownCodes()).toEqual(['2701C07', '2701C05', '2701C08']);
  });

  it('lists only the given cruise’s certificates', async () => {
    expect(await listShownCodes({ cruiseId: 'cruise-1' })).toEqual(['2701C05']);
  });
});

describe('Certificate Detail', () => {
  it.each(['Tier 06', 'January 2027', '2701C06', 'Sat, Feb 13, 2027', '34'])(
    'shows "%s" on the card',
    async (text) => {
      await openCertificate();

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('shows the certificate as expired on the day after its deadline', async () => {
    const app = await openCertificate();
    await app.setTime('2027-02-14T00:01');

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });

  it('copies the offer code', async () => {
    await openCertificate();
    await press('Copy offer code');

    expect(setStringAsync).toHaveBeenLastCalledWith('2701C06');
  });

  it('browses the sailings of its offer', async () => {
    await openCertificate();
    await press(/Browse sailings/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'BrowseSailings',
      params: { offerCode: '2701C06', certificateId: 'certificate-1' },
    });
  });

  it('confirms an estimated deadline', async () => {
    const app = await openCertificate({ isBookByEstimated: true });
    await press('Confirm date');

    await waitForCertificate(app, { bookBy: '2027-02-13', isBookByEstimated: false });
  });

  it('deletes the certificate after a confirmation', async () => {
    const app = await openCertificate();
    await press('Delete certificate');
    await press('Delete');

    await waitFor(() => expect(app.readStoredData().certificates).toEqual([]));
  });

  it('is returned to, not opened again, from its booked sailing', async () => {
    await openCertificate({ bookedAt: '2027-01-05', bookedSailing: SAILINGS.western });
    await press(/^Western Caribbean/);
    await press('View');

    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
      'Tabs',
      'CertificateDetail',
    ]);
  });

  it('explains a certificate that no longer exists', async () => {
    await openCertificate({ id: 'another-id' });

    expect(screen.getByText('This certificate is gone')).toBeOnTheScreen();
  });
});

describe('the certificate form', () => {
  it('corrects an estimated deadline', async () => {
    const app = await openCertificate({ isBookByEstimated: true });
    await press('Change date');
    await pickValue('Book by', '2027-01-21');
    await press('Save');

    await waitForCertificate(app, {
      bookBy: '2027-01-21',
      isBookByEstimated: false,
      savedAt: app.services.clock.getNow().toISOString(),
    });
  });

  it('leaves the deadline estimated when only the code changes', async () => {
    const app = await openCertificate({ isBookByEstimated: true, bookBy: '2027-02-01' });
    await press('Edit certificate');
    await enterText('Offer code', '2701c05');
    await press('Save');

    await waitForCertificate(app, {
      tierCode: '05',
      bookBy: '2027-02-01',
      isBookByEstimated: true,
    });
  });

  it('takes the estimate and the holder of a newly chosen cruise', async () => {
    const otherCruise = buildCruise({
      id: 'cruise-2',
      shipName: 'Aurora Bay',
      sailDate: '2027-01-01',
      holderName: 'Sam',
    });
    const app = await openCertificate(
      { isBookByEstimated: true },
      { dataOverrides: { cruises: [buildCruise(), otherCruise] } },
    );
    await press('Edit certificate');
    await press(/^Earned on:/);
    await press(/Aurora Bay/, 'radio');
    await press('Save');

    await waitForCertificate(app, {
      cruiseId: 'cruise-2',
      bookBy: '2027-02-07',
      holderName: 'Sam',
    });
  });

  it('refuses a malformed code', async () => {
    await openCertificate();
    await press('Edit certificate');
    await enterText('Offer code', '27!');
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Not an offer code');
  });

  it('asks before it discards an edit', async () => {
    await openCertificate();
    await press('Edit certificate');
    await enterText('Offer code', '2701C05');
    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('opens a certificate that it has added', async () => {
    const app = await launchApp({ data: buildOnboardData() });
    await app.navigate('CertificateForm', {});
    await enterText('Offer code', '2701C07');
    await pickValue('Book by', '2027-01-21');
    await press('Save');

    expect(await screen.findByText('Tier 07')).toBeOnTheScreen();
    expect(app.getRouteName()).toBe('CertificateDetail');
  });
});

describe('Mark booked', () => {
  async function markBooked(overrides) {
    const app = await openCertificate(overrides);
    await press(/^Mark booked/);
    await press('Mark as booked');
    return app;
  }

  async function bookSouthernSailing() {
    const app = await openCertificate();
    await press(/^Mark booked/);
    await enterText('Search sailings', 'san juan');
    await press(/./, 'checkbox');
    await press('Mark as booked');
    return app;
  }

  it('sets the check-in reminder 7 days later', async () => {
    const app = await markBooked();

    await waitForCertificate(app, { bookedAt: TODAY, checkInReminderAt: '2027-01-17' });
  });

  it('works after expiry', async () => {
    const app = await markBooked({ bookBy: '2027-01-01' });

    await waitForCertificate(app, { bookedAt: TODAY });
  });

  it('is undone from its toast', async () => {
    const app = await markBooked();
    await press('Undo');

    await waitForCertificate(app, UNBOOKED_FIELDS);
  });

  it('is undone later from the certificate', async () => {
    const app = await openCertificate({
      bookedAt: '2027-01-05',
      bookedSailing: SAILINGS.western,
      checkInReminderAt: '2027-01-12',
    });
    await press(/^Mark not booked/);

    await waitForCertificate(app, UNBOOKED_FIELDS);
  });

  it('records the sailing that the player searched for', async () => {
    const app = await bookSouthernSailing();

    await waitForCertificate(app, { bookedSailing: SAILINGS.southern });
  });

  it('adds the sailing as a cruise if the player accepts', async () => {
    const app = await bookSouthernSailing();
    await press('Add cruise');

    await waitFor(() =>
      expect(app.readStoredData().cruises[1]).toMatchObject({
        shipName: 'Meridian Sky',
        sailDate: '2027-03-06',
      }),
    );
  });
});

describe('Call reservations', () => {
  it('dials the number for the phone’s country', async () => {
    await openCertificate();
    await press('Call reservations');

    expect(openURL).toHaveBeenLastCalledWith('tel:02079460100');
  });

  it('dials the player’s own number', async () => {
    await openCertificate({}, { dataOverrides: { settings: { reservationsPhone: '555 0199' } } });
    await press('Call reservations');

    expect(openURL).toHaveBeenLastCalledWith('tel:5550199');
  });

  it('offers to copy the number if the dialer does not open', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('Injected dialer failure.'));
    await openCertificate();
    await press('Call reservations');
    await press('Copy number');

    expect(setStringAsync).toHaveBeenLastCalledWith('020 7946 0100');
  });

  it('leads to Settings if no number is known', async () => {
    const app = await openCertificate({}, { fault: 'offline' });
    await press('Call reservations');
    await press('Go to Settings');

    await waitFor(() => expect(app.getRouteName()).toBe('Settings'));
  });
});

describe('the offer PDF', () => {
  function EmbeddedViewer({ fileName, onError }) {
    return <Button title={fileName} onPress={onError} />;
  }

  async function openEmbeddedPdf() {
    const app = await openCertificate(
      {},
      {
        prepare: ({ services }) =>
          (services.pdfViewer = { kind: 'embedded', View: EmbeddedViewer }),
      },
    );
    await press(/^Open offer PDF/);
    await screen.findByText(/^2701C06\.pdf$/i);
    return app;
  }

  async function openPdfWithFault(fault) {
    const app = await openCertificate();
    app.server.fault = fault;
    await press(/^Open offer PDF/);
    return app;
  }

  it('opens once in the external viewer', async () => {
    const app = await openPdfWithFault(null);
    await screen.findByText('Saved on this phone');
    await app.returnToForeground();

    expect(app.services.pdfViewer.openFile.mock.calls).toEqual([['2701C06.pdf']]);
  });

  it('does not launch the external viewer while a launch is pending', async () => {
    const app = await openCertificate();
    app.services.pdfViewer.openFile.mockReturnValue(new Promise(() => {}));
    await press(/^Open offer PDF/);
    await press('Open PDF');

    expect(app.services.pdfViewer.openFile).toHaveBeenCalledTimes(1);
  });

  it('names the storage, not the connection, if the file cannot be written', async () => {
    const app = await openCertificate();
    app.services.fileCache.shouldFail = (operation) => operation === 'write';
    await press(/^Open offer PDF/);

    expect(await screen.findByText('This PDF couldn’t be saved')).toBeOnTheScreen();
  });

  it('opens offline after a restart, with the date of the copy', async () => {
    const app = await openEmbeddedPdf();
    await app.setAirplaneMode(true);
    app.services.clock.setNow('2027-01-12T09:00');
    await app.restart();
    await app.navigate('OfferPdf', { pdfUrl: '/files/2701C06.pdf', title: 'Offer 2701C06' });

    expect(await screen.findByText('Saved copy from Jan 10')).toBeOnTheScreen();
    expect(screen.getByText(/^2701C06\.pdf$/i)).toBeOnTheScreen();
  });

  it('says so if the embedded viewer fails', async () => {
    await openEmbeddedPdf();
    await fireEventAsync.press(screen.getByText(/^2701C06\.pdf$/i));

    expect(await screen.findByText('This PDF didn’t open')).toBeOnTheScreen();
  });

  it('opens in the browser if no viewer is installed', async () => {
    const app = await openCertificate();
    app.services.pdfViewer.openFile.mockRejectedValue(new Error('Injected viewer failure.'));
    await press(/^Open offer PDF/);
    await press('Open in browser');

    expect(openBrowserAsync).toHaveBeenLastCalledWith('https://tierline.example/files/2701C06.pdf');
  });

  it.each(['offline', 'serverError', 'captivePortal', 'droppedConnection', 'delayed'])(
    'asks for a connection under fault %s',
    async (fault) => {
      const app = await openPdfWithFault(fault);

      expect(await screen.findByText('Connect to load this offer.')).toBeOnTheScreen();
      expect(app.services.fileCache.files.has('2701C06.pdf')).toBe(false);
    },
  );

  it('says that the offer is not listed after a 404', async () => {
    await openPdfWithFault('notFound');

    expect(await screen.findByText('This offer isn’t listed yet')).toBeOnTheScreen();
  });

  it('loads on Retry', async () => {
    const app = await openPdfWithFault('serverError');
    await screen.findByText('Connect to load this offer.');
    app.server.fault = null;
    await press('Retry');

    expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
  });
});
