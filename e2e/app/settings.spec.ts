import { readFile } from 'node:fs/promises';

import { pickBackupFile } from '../support/backupFiles';
import { API_ORIGIN } from '../support/environment';
import { expect, getVisibleText, openApp, openTab, press, test } from '../support/fixtures';

const ANALYTICS_URL = `${API_ORIGIN}/analytics`;

function recordScreenNames(page) {
  const screenNames = [];
  page.on('request', (request) => {
    if (request.url() === ANALYTICS_URL && request.method() === 'POST') {
      screenNames.push(request.postDataJSON().screen);
    }
  });
  return screenNames;
}

test('the server accepts the screen view that the app sends', async ({ page }) => {
  const response = page.waitForResponse(ANALYTICS_URL);
  await openApp(page, 'fresh-install');

  expect((await response).status()).toBe(204);
});

test('acceptance check 11: sends no analytics request after analytics is turned off', async ({
  page,
}) => {
  const screenNames = recordScreenNames(page);
  await openApp(page, 'onboard');
  await openTab(page, 'Settings');
  await expect.poll(() => screenNames).toEqual(['Cruises', 'Settings']);

  await press(page, 'Anonymous analytics', 'switch');
  for (const tabName of ['Find', 'Saved', 'Checklist', 'Cruises']) {
    await openTab(page, tabName);
  }
  await page.reload();
  await openTab(page, 'Settings');

  // This view is sent last, so any request from the steps above would precede it.
  await press(page, 'Anonymous analytics', 'switch');
  await press(page, /What is and isn’t sent/);
  await expect.poll(() => screenNames).toEqual(['Cruises', 'Settings', 'Privacy']);
});

test('an exported backup restores the points on a fresh install', async ({ page }) => {
  await openApp(page, 'onboard');
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await press(page, /Export a backup/);
  const text = await readFile(await (await download).path(), 'utf8');

  await openApp(page, 'fresh-install');
  await getVisibleText(page, 'Add your first cruise').waitFor();
  await openTab(page, 'Settings');
  await pickBackupFile(page, text);
  await press(page, 'Restore');
  await getVisibleText(page, 'Backup restored').waitFor();
  await page.reload();

  await expect(getVisibleText(page, '1,760')).toBeVisible();
});
