import { buildPlayerData } from '../../test/builders/playerBuilders';
import { buildSavedSailing } from '../../test/builders/sailingBuilders';
import { API_ORIGIN } from '../support/environment';
import {
  blockApi,
  expect,
  getVisibleText,
  openApp,
  openAppWithData,
  openTab,
  press,
  test,
} from '../support/fixtures';
import {
  browseCertificate,
  chooseFilter,
  fetchFirstSailing,
  getSailingCards,
} from '../support/sailingActions';

async function countUpcomingSailings(page, query) {
  const response = await page.request.get(`${API_ORIGIN}/sailings?${query}&limit=500`);
  const { sailings, nextCursor } = await response.json();
  expect(nextCursor).toBeNull();
  return sailings.filter(({ sailDate }) => sailDate >= '2027-01-10').length;
}

async function expectResultCount(page, resultCount) {
  await expect(page.getByText(new RegExp(`^Offer 2701C06 · ${resultCount} of`))).toBeVisible();
}

test('acceptance check 8: a region and then a guests filter of 4 leave only matching sailings', async ({
  page,
}) => {
  const regionQuery = 'offer=2701C06&region=Caribbean';
  const regionCount = await countUpcomingSailings(page, regionQuery);
  const guestsCount = await countUpcomingSailings(page, `${regionQuery}&guests=4`);
  expect(guestsCount).toBeLessThan(regionCount);
  await browseCertificate(page);

  await chooseFilter(page, 'Region', /^Caribbean/);
  await expectResultCount(page, regionCount);
  await chooseFilter(page, 'Guests', /^4 guests/);

  await expectResultCount(page, guestsCount);
});

test('acceptance check 9: a saved sailing is listed under Saved after a restart', async ({
  page,
}) => {
  await openApp(page, 'fresh-install');
  await openTab(page, 'Find');
  const saveButton = page.getByRole('button', { name: /^Save / }).first();
  const name = (await saveButton.getAttribute('aria-label')).replace('Save ', '');
  await saveButton.click();

  await blockApi(page);
  await page.reload();
  await openTab(page, 'Saved');

  await expect(page.getByRole('button', { name: `Remove ${name} from Saved` })).toBeVisible();
});

test('opens a share link from a cold start, above the tabs', async ({ page }) => {
  const { id, itinerary } = await fetchFirstSailing(page);

  await openApp(page, 'fresh-install', { path: `/s/${id}` });
  await expect(page.getByRole('heading', { name: itinerary })).toBeVisible();
  await press(page, 'Save');
  await press(page, 'Back');
  await openTab(page, 'Saved');

  await expect(getSailingCards(page)).toHaveCount(1);
});

test('keeps the filters and the scroll position after going back', async ({ page }) => {
  await browseCertificate(page);
  await chooseFilter(page, 'Region', /^Caribbean/);
  await getSailingCards(page).first().hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByRole('switch', { name: 'Include lower tiers' })).not.toBeInViewport();
  const readCenterLabel = () =>
    page.evaluate(() =>
      [380, 440, 500]
        .map((y) => document.elementFromPoint(150, y)?.closest('[aria-label*="night"]')?.ariaLabel)
        .find(Boolean),
    );
  await expect.poll(readCenterLabel).toBeTruthy();
  const card = page.getByRole('button', { name: await readCenterLabel() });
  const expectedBox = await card.boundingBox();

  await card.click();
  await getVisibleText(page, 'Ask for 2701C06').waitFor();
  await press(page, 'Back');

  await expect(page.getByRole('button', { name: 'Region: Caribbean' })).toBeVisible();
  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});

test('removes a saved sailing with a swipe', async ({ page }) => {
  await openAppWithData(page, buildPlayerData({ savedSailings: [buildSavedSailing()] }));
  await openTab(page, 'Saved');
  await getSailingCards(page).hover();
  const { x, y, width } = await getSailingCards(page).boundingBox();

  await page.mouse.move(x + width - 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 40, { steps: 20 });
  await page.mouse.up();

  await expect(getVisibleText(page, 'No saved sailings yet')).toBeVisible();
});
