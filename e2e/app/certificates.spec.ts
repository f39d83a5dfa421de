import { FAKE_CAMERA_OPTIONS, prepareCamera } from '../support/fakeCamera';
import { expect, getVisibleText, openApp, press, test } from '../support/fixtures';

test.use(FAKE_CAMERA_OPTIONS);

async function scanPayload(page, payload, scenario = 'onboard') {
  await prepareCamera(page, payload);
  await openApp(page, scenario);
  await press(page, 'Scan a certificate');
}

test('acceptance check 5: a valid offer QR code opens Certificate Detail with that code', async ({
  page,
}) => {
  await scanPayload(page, '2701C06');

  await expect(page.getByRole('heading', { name: 'Certificate', exact: true })).toBeVisible();
  await expect(getVisibleText(page, '2701C06')).toBeVisible();
});

test('acceptance check 6: a denied camera shows the explanation and manual entry', async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  await openApp(page, 'onboard');
  await press(page, 'Scan a certificate');

  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Offer code' })).toBeVisible();
});

test('scanning a URL requests nothing from another host', async ({ page }) => {
  const foreignUrls = [];
  await page.route(
    (url) => url.hostname !== '127.0.0.1',
    (route) => {
      foreignUrls.push(route.request().url());
      return route.abort();
    },
  );
  await scanPayload(page, 'https://casino.example/offers/2701c06');

  await expect(getVisibleText(page, '2701C06')).toBeVisible();
  expect(foreignUrls).toEqual([]);
});

test('a certificate that is scanned offline is still listed after a restart', async ({ page }) => {
  await scanPayload(page, '2701C06', 'offline');
  await expect(getVisibleText(page, 'Saved copy from Jan 6')).toBeVisible();
  await press(page, 'Save certificate');
  await expect(getVisibleText(page, 'Certificate saved')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: /2701C06/ })).toBeVisible();
});

test('a chart’s QR code leads to the certificate for the cruise’s points', async ({ page }) => {
  await scanPayload(page, '2701C');

  await expect(getVisibleText(page, '1,500 points')).toBeVisible();
  await press(page, /^Add certificate/);

  await expect(getVisibleText(page, '2701C06')).toBeVisible();
});
