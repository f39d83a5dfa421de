import { DEMO_DATE } from '../support/environment';
import { expect, getVisibleText, press, test } from '../support/fixtures';

async function selectMenuItem(page, name, role = 'button') {
  await press(page, 'Dev menu');
  await press(page, name, role);
}

test.beforeEach(async ({ page }) => {
  await page.goto(`/?scenario=onboard&now=${DEMO_DATE}T20:00`);
  await getVisibleText(page, '240 points to Tier 05').waitFor();
});

test('the dev menu switches the scenario', async ({ page }) => {
  await selectMenuItem(page, 'fresh-install');
  await expect(getVisibleText(page, 'Add your first cruise')).toBeVisible();
});

test('the dev menu moves the clock', async ({ page }) => {
  await selectMenuItem(page, '+1 day');
  await expect(getVisibleText(page, 'Onboard · Night 5 of 7')).toBeVisible();
});

test('the dev menu switches the network off', async ({ page }) => {
  await press(page, /^Ocean Star/);
  await getVisibleText(page, 'Ready for offline').waitFor();
  await selectMenuItem(page, 'Offline', 'checkbox');
  await press(page, /^Ocean Star/);
  await expect(getVisibleText(page, 'Saved copy from Jan 10')).toBeVisible();
});
