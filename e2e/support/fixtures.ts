import { test as baseTest, expect } from '@playwright/test';

import { serializePlayerDocument } from '../../src/features/player/domain/playerDocument';
import { PLAYER_DOCUMENT_KEY } from '../../src/features/player/infrastructure/playerRepository';
import { API_ORIGIN, DEMO_DATE } from './environment';

// Chromium itself logs each failed request, which the offline tests cause on purpose.
const BROWSER_NETWORK_LOG_PREFIX = 'Failed to load resource';

/** Fails a test in which the page throws, or logs an error or a warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const messages = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !message.text().startsWith(BROWSER_NETWORK_LOG_PREFIX)
      ) {
        messages.push(message.text());
      }
    });
    await runTest(page);
    expect(messages).toEqual([]);
  },
});

export { expect };

/** Opens a dev scenario. `page.reload()` is then a restart of the app. */
export async function openApp(page, scenario, { now = `${DEMO_DATE}T20:00`, path = '/' } = {}) {
  await page.goto(`${path}?${new URLSearchParams({ scenario, now, menu: 'off' })}`);
}

/** Opens the app on player data from the test builders. */
export async function openAppWithData(page, data, { now = `${DEMO_DATE}T20:00` } = {}) {
  await page.addInitScript(
    ([key, text]) => localStorage.setItem(key, localStorage.getItem(key) ?? text),
    [PLAYER_DOCUMENT_KEY, serializePlayerDocument(data)],
  );
  await page.goto(`/?${new URLSearchParams({ now, menu: 'off' })}`);
}

/** A string matches the whole name. Use a regular expression for a row, whose name is all of its text. */
export async function press(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).first().click();
}

export async function openTab(page, name) {
  await press(page, name, 'tab');
}

/** Sets a `DateField` (`YYYY-MM-DD`) or a `TimeField` (`HH:mm`). */
export async function pickValue(page, label, text) {
  await press(page, new RegExp(`^${label}:`));
  const picker = page.getByLabel(`${label} picker`);
  await picker.fill(text);
  await picker.press('Enter');
}

export async function enterDigits(page, digits) {
  for (const digit of digits) {
    await press(page, digit);
  }
}

/** Finds text on the current screen; screens below it in the stack stay in the document. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

/** Leaves the app's own files reachable, as they are on a phone. */
export async function blockApi(page) {
  await page.route(`${API_ORIGIN}/**`, (route) => route.abort('internetdisconnected'));
}

/** Leaves API requests unanswered, which shows loading states. */
export async function stallApi(page) {
  await page.route(`${API_ORIGIN}/**`, () => {});
}

export async function scrollToText(page, text, block = 'start') {
  await getVisibleText(page, text).evaluate(
    (element, position) => element.scrollIntoView({ block: position }),
    block,
  );
}
