import { buildBundle, SAILINGS } from '../../test/builders/catalogBuilders';
import { buildCabinTarget, buildGoal, buildTierTarget } from '../../test/builders/planningBuilders';
import { buildCruise, buildNightLogs, buildPlayerData } from '../../test/builders/playerBuilders';
import { buildSavedSailing } from '../../test/builders/sailingBuilders';
import { defineScreenState } from '../support/defineScreenState';
import { API_ORIGIN } from '../support/environment';
import {
  blockApi,
  getVisibleText,
  openApp,
  openAppWithData,
  openTab,
  press,
  stallApi,
  scrollToText,
} from '../support/fixtures';
import { serveBundle, serveJson } from '../support/sailingActions';

const MAY_CHART = { code: '2705C', month: '2027-05', series: 'C' };
const TOTALS = [310, 720, 1200, 1760];
const savedSailings = Object.values(SAILINGS).map((sailing) => buildSavedSailing(sailing));

async function openCruise(page, { totals = TOTALS, data = {}, ...cruiseFields } = {}) {
  const cruise = buildCruise(cruiseFields);
  await openAppWithData(
    page,
    buildPlayerData({ cruises: [cruise], nightLogs: buildNightLogs(totals, cruise), ...data }),
  );
  await press(page, /^Ocean Star/);
}

async function openComparison(page, options = {}) {
  await openCruise(page, options);
  await press(page, /^What Tier \w+ changes/);
  await getVisibleText(page, 'Real cost').waitFor();
}

function defineGoalState(name, options, expectedText) {
  defineScreenState(name, async (page) => {
    await serveBundle(page, buildBundle());
    await openCruise(page, options);
    await getVisibleText(page, expectedText).waitFor();
    await scrollToText(page, 'Scan Desk QR');
  });
}

defineGoalState('goal-tier', { goal: buildGoal(buildTierTarget('03')) }, '4,740 points to go');

defineGoalState('goal-cabin', { goal: buildGoal(buildCabinTarget('Balcony')) }, '240 points to go');

defineGoalState('goal-reached', { goal: buildGoal(buildTierTarget('06')) }, 'Goal reached');

defineGoalState(
  'goal-not-offered',
  { goal: buildGoal(buildCabinTarget('Grand Suite')) },
  /^No tier of the January chart/,
);

defineGoalState(
  'goal-changed',
  {
    goal: buildGoal(
      buildCabinTarget('Balcony'),
      buildBundle({
        code: '2612C',
        tiers: [
          {
            code: '06',
            minPoints: 1500,
            rewards: [{ cabinType: 'Balcony', sailings: [SAILINGS.western] }],
          },
        ],
      }),
      true,
    ),
  },
  'The January chart replaced the preview',
);

defineScreenState('goal-tier-sheet', async (page) => {
  await openCruise(page, { goal: buildGoal(buildTierTarget('05')) });
  await press(page, 'Change or remove goal');
  await page.getByRole('radio', { name: /^Tier 05/ }).waitFor();
});

defineScreenState('goal-cabin-sheet', async (page) => {
  await serveBundle(page, buildBundle());
  await openCruise(page, { goal: buildGoal(buildCabinTarget('Balcony')) });
  await press(page, 'Change or remove goal');
  await page.getByRole('radio', { name: /^Junior Suite/ }).waitFor();
});

defineScreenState('goal-sheet-offline', async (page) => {
  await blockApi(page);
  await openCruise(page, { goal: buildGoal(buildTierTarget('05')) });
  await press(page, 'Change or remove goal');
  await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).waitFor();
});

defineScreenState('goal-cruise-sheet', async (page) => {
  await serveBundle(page, buildBundle({ code: '2702C' }));
  const cruises = [
    buildCruise(),
    buildCruise({ id: 'cruise-2', shipName: 'Aurora Bay', sailDate: '2027-02-01' }),
  ];
  await openAppWithData(page, buildPlayerData({ cruises, savedSailings }));
  await openTab(page, 'Saved');
  await press(page, /^Western Caribbean/);
  await press(page, /^Set a cabin as your goal/);
  await page.getByRole('dialog').waitFor();
});

defineScreenState('comparison', openComparison);

defineScreenState('comparison-rewards', async (page) => {
  await openComparison(page);
  await scrollToText(page, 'Rewards');
});

defineScreenState('comparison-saved-sailings', async (page) => {
  await serveBundle(page, buildBundle());
  await openComparison(page, { totals: [2100], data: { savedSailings } });
  await scrollToText(page, 'Your saved sailings');
});

defineScreenState('comparison-tier-sheet', async (page) => {
  await openComparison(page);
  await press(page, /^Compare with/);
  await page.getByRole('dialog').waitFor();
});

defineScreenState('comparison-preview-no-tier', (page) =>
  openComparison(page, { sailDate: '2027-05-16', totals: [] }),
);

defineScreenState('comparison-list-not-available', async (page) => {
  const tiers = [
    { code: '05', minPoints: 2000, rewards: null },
    { code: '06', minPoints: 1500, rewards: [{ sailings: [SAILINGS.western] }] },
  ];
  await serveBundle(page, buildBundle({ tiers }));
  await openComparison(page, { data: { savedSailings } });
});

defineScreenState('comparison-top-tier', async (page) => {
  await openCruise(page);
  await getVisibleText(page, 'Ready for offline').waitFor();
  await serveBundle(page, buildBundle({ tiers: [{ code: '01', minPoints: 1500, rewards: [] }] }));
  await press(page, /^What Tier \w+ changes/);
  await page.getByRole('heading', { name: 'Top tier' }).waitFor();
});

/** The row that opens Compare Tiers needs a chart, so the chart list changes as the screen opens. */
async function openComparisonWithCharts(page, charts, handleBundleRequest) {
  await openCruise(page, { sailDate: '2027-05-16', totals: [] });
  await getVisibleText(page, 'What Tier 10 changes').waitFor();
  await serveJson(page, '/offer-charts', { charts });
  await page.route(`${API_ORIGIN}/offer-bundles/2705C`, handleBundleRequest);
  await press(page, /^What Tier \w+ changes/);
}

defineScreenState('comparison-loading', async (page) => {
  await openComparisonWithCharts(page, [MAY_CHART], () => {});
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineScreenState('comparison-nothing-stored', async (page) => {
  await openComparisonWithCharts(page, [MAY_CHART], (route) => route.abort());
  await page.getByRole('heading', { name: 'Connect to load this offer.' }).waitFor();
});

defineScreenState('comparison-no-chart', async (page) => {
  await openComparisonWithCharts(page, [], (route) => route.abort());
  await page.getByRole('button', { name: 'Open Tier Chart' }).waitFor();
});

defineScreenState('comparison-offline', async (page) => {
  await openApp(page, 'offline');
  await press(page, /^Ocean Star/);
  await press(page, /^What Tier \w+ changes/);
  await getVisibleText(page, 'Real cost').waitFor();
});

async function openStatus(page, scenario, rowName = / status/) {
  await openApp(page, scenario);
  await press(page, rowName);
  await getVisibleText(page, 'This program year').waitFor();
}

defineScreenState('status-home', async (page) => {
  await openApp(page, 'couple');
  await scrollToText(page, 'Annual status');
});

defineScreenState('status', (page) => openStatus(page, 'onboard'));

defineScreenState('status-levels', async (page) => {
  await openStatus(page, 'at-home');
  await scrollToText(page, 'Last program year');
});

defineScreenState('status-couple', (page) => openStatus(page, 'couple', /^Partner · /));

defineScreenState('status-extreme-values', (page) => openStatus(page, 'extreme-values'));

async function openStatusFromSettings(page, scenario) {
  await openApp(page, scenario);
  await openTab(page, 'Settings');
  await press(page, /^Annual status/i);
}

defineScreenState('status-no-points', async (page) => {
  await openStatusFromSettings(page, 'fresh-install');
  await getVisibleText(page, 'This program year').waitFor();
});

defineScreenState('status-loading', async (page) => {
  await stallApi(page);
  await openStatusFromSettings(page, 'fresh-install');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineScreenState('status-offline', async (page) => {
  await openStatusFromSettings(page, 'never-online');
  await getVisibleText(page, 'Connect to see your status').waitFor();
});

defineScreenState('status-adjustment-error', async (page) => {
  await openStatus(page, 'onboard');
  await press(page, /^This program year, play/);
  await page.getByLabel('Points not logged').fill('12.5');
  await press(page, 'Save');
  await page.getByRole('alert').waitFor();
});
