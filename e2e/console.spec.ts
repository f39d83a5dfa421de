import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { API_ORIGIN } from './support/environment';

// The app's tests share this catalog, so these tests touch only their own month, ship and port.
const CHART_CODE = '1903C';
const OFFER_CODE = '1903C01';
const SHIP = 'Console Voyager';
const PORT = 'Console Harbor';
const SAILING_PATH = '/sailings/console-voyager-2019-04-06';

function createFile(name: string, lines: string[]) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

const CHART_FILE = createFile('march-chart.csv', [
  'Offer Code,Points',
  `${OFFER_CODE},2000`,
  `${CHART_CODE}02,400`,
]);
const LIST_FILE = createFile('march-list.csv', [
  'Offer Code,Ship,Departure Port,Sail Date,Itinerary,Stateroom Type,Offer Type',
  `${OFFER_CODE},${SHIP},${PORT},2019-04-06,7 Night Console Loop,Balcony,2 Guests`,
  `${OFFER_CODE},${SHIP},${PORT},2019-04-13,7 Night Console Loop,Interior,2 Guests`,
]);
const DAMAGED_FILE = createFile('damaged.pdf', ['%PDF-1.6']);

test.use({ baseURL: API_ORIGIN });
// One worker runs the tests in order, because they upload the same codes.
test.describe.configure({ mode: 'default' });

async function signIn(page: Page, password = 'tierline-dev-console') {
  await page.goto('/admin');
  await page.getByLabel('Email').fill('operator@tierline.test');
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function deleteTestData(page: Page) {
  for (const code of [CHART_CODE, OFFER_CODE]) {
    await page.request.post(`/admin/catalog/${code}/remove`);
  }
  await page.request.post('/admin/corrections/undo', { form: { kind: 'ship', name: SHIP } });
  await page.request.post('/admin/corrections/undo', { form: { kind: 'port', name: PORT } });
}

async function openTab(page: Page, name: string) {
  await page.getByRole('navigation', { name: 'Console' }).getByRole('link', { name }).click();
  await page.waitForLoadState();
}

function getNewestRow(page: Page, fileName: string): Locator {
  return page.getByRole('listitem').filter({ hasText: fileName }).first();
}

/** Waits for the live list to show every file as finished. */
async function uploadFiles(page: Page, files = [CHART_FILE, LIST_FILE]) {
  // The list also holds earlier tests' uploads, so each name gets a unique prefix.
  const prefix = randomUUID().slice(0, 8);
  await openTab(page, 'Upload');
  await page
    .getByLabel('Choose files')
    .setInputFiles(files.map((file) => ({ ...file, name: `${prefix}-${file.name}` })));
  await expect(
    page
      .getByRole('listitem')
      .filter({ hasText: prefix })
      .getByText(/^(Imported|Refused)$/),
  ).toHaveCount(files.length);
}

async function fetchSailing(page: Page): Promise<unknown> {
  return (await page.request.get(SAILING_PATH)).json();
}

async function expectAccessiblePage(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations, page.url()).toEqual([]);
  const overflow = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  expect(overflow, `horizontal overflow of ${page.url()}`).toBe(0);
}

test('rejects a wrong password', async ({ page }) => {
  await signIn(page, 'wrong password');

  await expect(page.getByRole('alert')).toHaveText('The email or password is wrong.');
});

test('ends access at sign-out', async ({ page }) => {
  await signIn(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.goto('/admin/history');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test.describe('signed in', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page);
    await expect(page.getByRole('heading', { name: 'Coverage' })).toBeVisible();
    await deleteTestData(page);
  });
  test.afterEach(({ page }) => deleteTestData(page));

  test('shows the outcome of each uploaded file without a reload', async ({ page }) => {
    await uploadFiles(page, [LIST_FILE, DAMAGED_FILE, CHART_FILE]);

    await expect(getNewestRow(page, LIST_FILE.name)).toContainText(`${OFFER_CODE} · 2 added`);
    await expect(getNewestRow(page, CHART_FILE.name)).toContainText('Imported');
    await expect(getNewestRow(page, DAMAGED_FILE.name)).toContainText(/Refused\s+.*truncated/);
  });

  test('names a file that is over the size limit', async ({ page }) => {
    await openTab(page, 'Upload');

    await page.getByLabel('Choose files').setInputFiles({
      ...DAMAGED_FILE,
      name: 'large.pdf',
      buffer: Buffer.alloc(20 * 2 ** 20 + 1),
    });

    await expect(page.getByRole('alert')).toHaveText(
      'large.pdf was not sent. It is larger than 20 MB.',
    );
  });

  test('shows present and missing lists in the coverage grid', async ({ page }) => {
    await uploadFiles(page);

    await openTab(page, 'Coverage');

    await expect(page.getByRole('row', { name: /March 2019/ }).getByRole('link')).toHaveText([
      `March 2019 Chart ${CHART_CODE}`,
      `${OFFER_CODE}: 2 partial`,
      'Missing',
    ]);
  });

  test("shows an import's warnings in the history", async ({ page }) => {
    await uploadFiles(page);
    await openTab(page, 'History');
    const row = getNewestRow(page, LIST_FILE.name);

    await row.getByText('3 warnings').click();

    await expect(row.getByText(`unknown ship "${SHIP}"`)).toBeVisible();
  });

  test('removes an offer from the API after confirmation', async ({ page }) => {
    await uploadFiles(page);
    await expect.poll(() => fetchSailing(page)).toMatchObject({ ship: SHIP });
    await openTab(page, 'Coverage');

    await page.getByRole('link', { name: OFFER_CODE }).click();
    await page.getByRole('link', { name: 'Remove' }).click();
    await page.getByRole('button', { name: `Remove ${OFFER_CODE}` }).click();

    await expect(page.getByRole('status')).toHaveText(`${OFFER_CODE} was removed.`);
    await expect.poll(() => fetchSailing(page)).toMatchObject({ status: 404 });
  });

  test('applies corrections to a sailing that is already imported', async ({ page }) => {
    await uploadFiles(page);
    await openTab(page, 'Corrections');

    const shipForm = page.getByRole('form', { name: SHIP });
    await shipForm.getByLabel('Class').fill('Console');
    await shipForm.getByRole('button', { name: 'Save' }).click();
    await expect(shipForm).toBeHidden();
    const portForm = page.getByRole('form', { name: PORT });
    await portForm.getByLabel('Region').selectOption('Hawaii');
    await portForm.getByRole('button', { name: 'Save' }).click();

    await expect
      .poll(() => fetchSailing(page))
      .toMatchObject({ shipClass: 'Console', region: 'Hawaii' });
  });

  test("adds a screen view from the app to today's count", async ({ page }) => {
    const readTodayCount = async () => {
      await page.goto('/admin/screen-views');
      const [todayCount = '0'] = await page.getByRole('definition').allTextContents();
      return Number(todayCount.replaceAll(',', ''));
    };
    const previousCount = await readTodayCount();

    await page.request.post('/analytics', { data: { screen: 'Find', sessionId: 'console-test' } });

    await expect.poll(readTodayCount).toBeGreaterThan(previousCount);
  });

  for (const colorScheme of ['light', 'dark'] as const) {
    for (const width of [320, 1280]) {
      test(`has accessible pages in the ${colorScheme} theme at ${width} px`, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width, height: 800 });
        await uploadFiles(page, [LIST_FILE, DAMAGED_FILE, CHART_FILE]);

        for (const path of [
          'uploads',
          '',
          `catalog/${CHART_CODE}`,
          `catalog/${OFFER_CODE}`,
          `catalog/${OFFER_CODE}/remove`,
          'history',
          'corrections',
          'screen-views',
          'unknown',
          'sign-in',
        ]) {
          await page.goto(`/admin/${path}`);
          await expectAccessiblePage(page);
        }
      });
    }
  }
});
