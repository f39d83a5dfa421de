import { buildSailing } from '../../test/builders/catalogBuilders';
import {
  buildCertificate,
  buildCruise,
  buildOnboardData,
  buildPlayerData,
} from '../../test/builders/playerBuilders';
import { defineScreenState } from '../support/defineScreenState';
import { FAKE_CAMERA_OPTIONS, prepareCamera } from '../support/fakeCamera';
import {
  blockApi,
  getVisibleText,
  openApp,
  openAppWithData,
  press,
  stallApi,
  test,
} from '../support/fixtures';

test.use(FAKE_CAMERA_OPTIONS);

const PDF_URL_PATTERN = '**/files/*.pdf';

async function openScanner(page, payload, scenario = 'onboard') {
  await prepareCamera(page, payload);
  await openApp(page, scenario);
  await press(page, /^(Scan a certificate|I already have a certificate)$/);
}

async function scanNewCertificate(page, payload, scenario) {
  await openScanner(page, payload, scenario);
  await getVisibleText(page, 'best cabin').waitFor();
}

async function openCertificate(page, overrides = {}) {
  const certificate = buildCertificate({ cruiseId: 'cruise-1', ...overrides });
  await openAppWithData(page, buildOnboardData([], { certificates: [certificate] }));
  await press(page, /^See all|Past certificates/);
  await press(page, new RegExp(certificate.offerCode));
}

async function openLoadedCertificate(page, overrides) {
  await openCertificate(page, overrides);
  await getVisibleText(page, 'The official list').waitFor();
}

async function openMarkBooked(page) {
  await openLoadedCertificate(page);
  await press(page, /Mark booked/);
}

async function waitForDialog(page) {
  await page.getByRole('alertdialog').waitFor();
}

async function waitForLoading(page) {
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
}

defineScreenState('scan-camera', async (page) => {
  await openScanner(page, null);
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
});

defineScreenState('scan-invalid-code', async (page) => {
  await openScanner(page, 'Tonight’s dinner menu');
  await getVisibleText(page, 'Not an offer code').waitFor();
});

defineScreenState('scan-manual-entry', async (page) => {
  await openScanner(page, null);
  await press(page, 'Type the code instead');
  await page.getByRole('textbox', { name: 'Offer code' }).fill('27');
  await press(page, 'Find offer');
  await page.getByRole('alert').waitFor();
});

defineScreenState('scan-permission-denied', async (page) => {
  await page.context().grantPermissions([]);
  await openApp(page, 'onboard');
  await press(page, 'Scan a certificate');
  await getVisibleText(page, 'Camera access is off').waitFor();
});

defineScreenState('scan-camera-failed', async (page) => {
  await page.addInitScript(() => {
    // The permission request opens the first stream, and the camera view the second.
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = (constraints) => {
      mediaDevices.getUserMedia = () => Promise.reject(new Error('Injected camera failure.'));
      return getUserMedia(constraints);
    };
  });
  await openScanner(page, null);
  await getVisibleText(page, 'The camera didn’t start').waitFor();
});

defineScreenState('certificate-unsaved', (page) => scanNewCertificate(page, '2701C06'));

defineScreenState('certificate-unsaved-couple', (page) =>
  scanNewCertificate(page, '2701C06', 'couple'),
);

defineScreenState('certificate-unsaved-date-required', async (page) => {
  await scanNewCertificate(page, '2701C06', 'fresh-install');
  await press(page, 'Save certificate');
  await page.getByRole('alert').waitFor();
});

defineScreenState('certificate-unsaved-leaving', async (page) => {
  await scanNewCertificate(page, '2701C06');
  await press(page, 'Back');
  await waitForDialog(page);
});

defineScreenState('certificate-already-held', (page) => scanNewCertificate(page, '2612A07'));

defineScreenState('certificate-replace-or-keep', async (page) => {
  await scanNewCertificate(page, '2612A05');
  await press(page, 'Save certificate');
  await waitForDialog(page);
});

defineScreenState('certificate-active', async (page) => {
  await openApp(page, 'onboard');
  await press(page, /2612A07/);
  await getVisibleText(page, 'best cabin').waitFor();
});

defineScreenState('certificate-estimated', (page) =>
  openLoadedCertificate(page, { isBookByEstimated: true }),
);

defineScreenState('certificate-last-day', (page) =>
  openLoadedCertificate(page, { bookBy: '2027-01-10' }),
);

defineScreenState('certificate-booked', (page) =>
  openLoadedCertificate(page, {
    bookedAt: '2027-01-08',
    checkInReminderAt: '2027-01-15',
    bookedSailing: buildSailing(),
  }),
);

defineScreenState('certificate-expired', (page) =>
  openLoadedCertificate(page, { bookBy: '2027-01-03' }),
);

defineScreenState('certificate-extreme-values', async (page) => {
  await openApp(page, 'extreme-values');
  await press(page, /2701CVIP2/);
  await getVisibleText(page, 'best cabin').waitFor();
});

defineScreenState('certificate-loading', async (page) => {
  await stallApi(page);
  await openCertificate(page);
  await waitForLoading(page);
});

defineScreenState('certificate-saved-copy', async (page) => {
  await openApp(page, 'offline');
  await press(page, /2612A07/);
  await getVisibleText(page, 'best cabin').waitFor();
});

defineScreenState('certificate-never-online', async (page) => {
  await blockApi(page);
  await openCertificate(page);
  await getVisibleText(page, 'Its sailings will appear here.').waitFor();
});

defineScreenState('certificate-unlisted', async (page) => {
  await openCertificate(page, { offerCode: '27WAVE2603', month: null, tierCode: null });
  await getVisibleText(page, 'This offer isn’t listed yet').waitFor();
});

defineScreenState('certificate-no-number', async (page) => {
  await blockApi(page);
  await openCertificate(page);
  await press(page, 'Call reservations');
  await waitForDialog(page);
});

defineScreenState('certificate-delete', async (page) => {
  await openLoadedCertificate(page);
  await press(page, 'Delete certificate');
  await waitForDialog(page);
});

defineScreenState('mark-booked', async (page) => {
  await openMarkBooked(page);
  await page.getByRole('checkbox').first().waitFor();
});

defineScreenState('mark-booked-sailing-chosen', async (page) => {
  await openMarkBooked(page);
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox', { checked: true }).waitFor();
});

defineScreenState('mark-booked-add-cruise', async (page) => {
  await openMarkBooked(page);
  await page.getByRole('checkbox').first().click();
  await press(page, 'Mark as booked');
  await waitForDialog(page);
});

defineScreenState('certificate-form-edit', async (page) => {
  await openCertificate(page, { isBookByEstimated: true, holderName: 'Partner' });
  await press(page, 'Edit certificate');
  await getVisibleText(page, 'Edit Certificate').waitFor();
});

defineScreenState('certificate-form-errors', async (page) => {
  await openApp(page, 'onboard');
  await press(page, 'See all');
  await press(page, 'Type a code');
  await press(page, 'Save');
  await getVisibleText(page, 'Not an offer code').waitFor();
});

defineScreenState('certificates-all', async (page) => {
  await openApp(page, 'at-home');
  await press(page, 'See all');
  await getVisibleText(page, 'To book').waitFor();
});

defineScreenState('certificates-empty', async (page) => {
  await openAppWithData(page, buildPlayerData({ cruises: [buildCruise()] }));
  await press(page, /Ocean Star/);
  await press(page, 'Certificates');
  await getVisibleText(page, 'None from this cruise yet').waitFor();
});

defineScreenState('offer-pdf-stored', async (page) => {
  await openLoadedCertificate(page);
  await page.evaluate(() => (window.open = () => null));
  await press(page, /Open offer PDF/);
  await getVisibleText(page, 'Saved on this phone').waitFor();
});

defineScreenState('offer-pdf-no-viewer', async (page) => {
  await openLoadedCertificate(page);
  await page.evaluate(() => {
    window.open = () => {
      throw new Error('Injected viewer failure.');
    };
  });
  await press(page, /Open offer PDF/);
  await getVisibleText(page, 'No app here opens PDFs').waitFor();
});

defineScreenState('offer-pdf-storage-full', async (page) => {
  await openLoadedCertificate(page);
  await page.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new Error('Injected write failure.'));
  });
  await press(page, /Open offer PDF/);
  await getVisibleText(page, 'This PDF couldn’t be saved').waitFor();
});

defineScreenState('offer-pdf-loading', async (page) => {
  await page.route(PDF_URL_PATTERN, () => {});
  await openLoadedCertificate(page);
  await press(page, /Open offer PDF/);
  await waitForLoading(page);
});

defineScreenState('offer-pdf-offline', async (page) => {
  await page.route(PDF_URL_PATTERN, (route) => route.abort());
  await openLoadedCertificate(page);
  await press(page, /Open offer PDF/);
  await getVisibleText(page, 'Connect to load this offer.').waitFor();
});
