import { buildCruise, buildOnboardData, buildPlayerData } from '../../test/builders/playerBuilders';
import { defineScreenState } from '../support/defineScreenState';
import {
  enterDigits,
  getVisibleText,
  openApp,
  openAppWithData,
  pickValue,
  press,
  stallApi,
} from '../support/fixtures';

async function openCruise(page, scenario, shipName = /^Ocean Star/) {
  await openApp(page, scenario);
  await press(page, shipName);
}

const HOME_STATES = {
  'fresh-install': 'Add your first cruise',
  onboard: '240 points to Tier 05',
  'at-home': 'Upcoming',
  'never-online': 'Connect to load this offer.',
  couple: '240 points to Tier 05',
  'extreme-values': 'Top tier',
};
for (const [scenario, expectedText] of Object.entries(HOME_STATES)) {
  defineScreenState(`cruises-${scenario}`, async (page) => {
    await openApp(page, scenario);
    await getVisibleText(page, expectedText).waitFor();
  });
}

const DETAIL_STATES = {
  onboard: ['onboard', /^Ocean Star/, 'Ready for offline'],
  upcoming: ['onboard', /^Aurora Bay/, 'Preview from the February chart'],
  offline: ['offline', /^Ocean Star/, 'Saved copy from Jan 6'],
  'no-chart': ['at-home', /^Meridian Sky/, 'There is no tier chart for this cruise.'],
  'extreme-values': ['extreme-values', /^Magnificent/, 'Ready for offline'],
};
for (const [stateName, [scenario, shipName, expectedText]] of Object.entries(DETAIL_STATES)) {
  defineScreenState(`cruise-detail-${stateName}`, async (page) => {
    await openCruise(page, scenario, shipName);
    await getVisibleText(page, expectedText).waitFor();
  });
}

defineScreenState('cruise-detail-log', async (page) => {
  await openCruise(page, 'last-night');
  await getVisibleText(page, 'Ready for offline').waitFor();
  await page.getByRole('button', { name: /^Night 1,/ }).scrollIntoViewIfNeeded();
});

const CHART_STATES = {
  onboard: ['onboard', /^Ocean Star/, '240 to go'],
  preview: ['onboard', /^Aurora Bay/, '400 to go'],
  offline: ['offline', /^Ocean Star/, '240 to go'],
  'never-online': ['never-online', /^Ocean Star/, 'Retry'],
  unpublished: ['at-home', /^Meridian Sky/, 'No chart for this cruise'],
};
for (const [stateName, [scenario, shipName, expectedText]] of Object.entries(CHART_STATES)) {
  defineScreenState(`tier-chart-${stateName}`, async (page) => {
    await openCruise(page, scenario, shipName);
    await press(page, 'Tier Chart');
    await getVisibleText(page, expectedText).waitFor();
  });
}

defineScreenState('tier-chart-loading', async (page) => {
  await stallApi(page);
  await openCruise(page, 'onboard');
  await press(page, 'Tier Chart');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineScreenState('tier-chart-picker', async (page) => {
  await openCruise(page, 'onboard');
  await press(page, 'Tier Chart');
  await press(page, 'January chart');
  await page.getByRole('dialog').waitFor();
});

const LOG_STATES = { empty: '', 'new-tier': '3085', lower: '900' };
for (const [stateName, digits] of Object.entries(LOG_STATES)) {
  defineScreenState(`log-night-${stateName}`, async (page) => {
    await openApp(page, 'last-night');
    await getVisibleText(page, '760 points to Tier 04').waitFor();
    await press(page, 'Log Tonight');
    await enterDigits(page, digits);
  });
}

defineScreenState('log-night-morning', async (page) => {
  await openAppWithData(page, buildOnboardData([310, 720]), { now: '2027-01-10T09:00' });
  await press(page, 'Log Tonight');
  await getVisibleText(page, 'Last night has no total').waitFor();
});

defineScreenState('log-night-picker', async (page) => {
  await openApp(page, 'onboard');
  await press(page, 'Log Tonight');
  await press(page, /^Date:/);
});

defineScreenState('log-night-holder', async (page) => {
  await openApp(page, 'couple');
  await press(page, 'Log Tonight');
  await getVisibleText(page, 'Whose total is it?').waitFor();
});

defineScreenState('log-night-save-failed', async (page) => {
  await openApp(page, 'onboard');
  await press(page, 'Log Tonight');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The disk is full.');
    };
  });
  await press(page, 'Save');
  await getVisibleText(page, 'Your last change isn’t saved').waitFor();
});

defineScreenState('cruise-form-invalid', async (page) => {
  await openApp(page, 'fresh-install');
  await press(page, 'Add a cruise');
  await press(page, 'Save');
  await getVisibleText(page, 'Enter your ship’s name.').waitFor();
});

defineScreenState('cruise-form-suggestions', async (page) => {
  await openApp(page, 'couple');
  await press(page, 'Add a cruise');
  await page.getByRole('textbox', { name: 'Ship' }).fill('co');
  await page.getByRole('button', { name: /^Coral Empress.*class/ }).waitFor();
});

defineScreenState('cruise-form-ship-list', async (page) => {
  await openApp(page, 'fresh-install');
  await press(page, 'Add a cruise');
  await press(page, 'Choose from all ships');
});

defineScreenState('cruise-form-edit', async (page) => {
  await openAppWithData(page, buildPlayerData({ cruises: [buildCruise()] }));
  await press(page, /^Ocean Star/);
  await press(page, 'Edit cruise');
});

defineScreenState('cruise-form-delete', async (page) => {
  await openCruise(page, 'onboard');
  await press(page, 'Edit cruise');
  await press(page, 'Delete cruise');
});

defineScreenState('cruise-form-log-conflict', async (page) => {
  await openCruise(page, 'onboard');
  await press(page, 'Edit cruise');
  await pickValue(page, 'Sail date', '2027-01-09');
  await press(page, 'Save');
  await page.getByRole('alertdialog').waitFor();
});

defineScreenState('cruise-form-discard', async (page) => {
  await openApp(page, 'fresh-install');
  await press(page, 'Add a cruise');
  await page.getByRole('textbox', { name: 'Ship' }).fill('Sea Sprite');
  await press(page, 'Back');
  await getVisibleText(page, 'Discard your changes?').waitFor();
});

defineScreenState('log-night-deleted-toast', async (page) => {
  // The toast hides after 6 s, which is less than the screenshots and axe take.
  await page.addInitScript(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      setTimeout(callback, delayMs === 6000 ? 600_000 : delayMs, ...args);
  });
  await openCruise(page, 'onboard');
  await press(page, 'Log Tonight');
  await press(page, 'Delete this log');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
});

defineScreenState('log-night-no-cruise', async (page) => {
  await openApp(page, 'couple');
  await press(page, 'Log Tonight');
  await page.clock.setFixedTime(Date.now() + 10 * 86_400_000);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await getVisibleText(page, 'No cruise tonight').waitFor();
});

const SCANNED_CHART_STATES = {
  own: ['2701C', '240 to go'],
  other: ['2701A', 'Not your cruise’s chart'],
};

for (const [stateName, [chartCode, expectedText]] of Object.entries(SCANNED_CHART_STATES)) {
  defineScreenState(`tier-chart-scanned-${stateName}`, async (page) => {
    await openCruise(page, 'onboard');
    await press(page, 'Scan Desk QR');
    await page.getByRole('textbox', { name: 'Offer code' }).fill(chartCode);
    await press(page, 'Find offer');
    await getVisibleText(page, expectedText).waitFor();
  });
}
