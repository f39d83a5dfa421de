import { buildBundle, buildSailing, SAILINGS } from '../../test/builders/catalogBuilders';
import { buildCertificate, buildCruise, buildPlayerData } from '../../test/builders/playerBuilders';
import { buildIrregularBundle, buildSavedSailing } from '../../test/builders/sailingBuilders';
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
} from '../support/fixtures';
import {
  browseCertificate,
  chooseFilter,
  fetchFirstSailing,
  getSailingCards,
  serveBundle,
  serveJson,
} from '../support/sailingActions';

const { western, cabo, alaska } = SAILINGS;
const BUNDLE_ROUTE = `${API_ORIGIN}/offer-bundles/*`;
const LONG_NAME_SAILING = buildSailing({
  ship: 'Magnificent Empress of the Southern Seas',
  departurePort: 'Orlando (Port Canaveral)',
  itinerary: 'Eastern Caribbean & Private Island Escape',
  sailDate: '2027-11-28',
  nights: 14,
});
const DEPARTED_SAILING = buildSailing({ sailDate: '2026-12-20', region: 'Bahamas' });

async function openFind(page, scenario = 'fresh-install') {
  await openApp(page, scenario);
  await openTab(page, 'Find');
}

async function openSaved(page, sailings, overrides = {}) {
  const savedSailings = sailings.map((sailing) => buildSavedSailing(sailing));
  await openAppWithData(page, buildPlayerData({ savedSailings, ...overrides }));
  await openTab(page, 'Saved');
}

async function openSavedSailing(page, sailing, overrides = {}) {
  await openSaved(page, [sailing], overrides);
  await getSailingCards(page).first().click();
}

async function waitForLoading(page) {
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
}

async function browseTier(page, tier) {
  await serveBundle(page, buildBundle({ tiers: [{ code: '06', minPoints: 1500, ...tier }] }));
  await browseCertificate(page);
}

defineScreenState('browse-list', async (page) => {
  await browseCertificate(page);
  await page
    .getByRole('button', { name: /^Save / })
    .first()
    .click();
});

defineScreenState('browse-filter-sheet', async (page) => {
  await browseCertificate(page);
  await press(page, 'Region');
  await press(page, /^Alaska/, 'checkbox');
});

defineScreenState('browse-sort-sheet', async (page) => {
  await browseCertificate(page);
  await press(page, 'Sort');
  await page.getByRole('dialog').waitFor();
});

defineScreenState('browse-lower-tiers', async (page) => {
  await serveBundle(page, buildIrregularBundle());
  await browseCertificate(page, { cruises: [buildCruise()] });
  await press(page, 'Include lower tiers', 'switch');
  await getVisibleText(page, /^Ask for 2701C07/).waitFor();
});

defineScreenState('browse-tier-of-cruise', async (page) => {
  await openAppWithData(
    page,
    buildPlayerData({ cruises: [buildCruise({ sailDate: '2027-06-06' })] }),
  );
  await press(page, /Ocean Star/);
  await press(page, 'Tier Chart');
  await press(page, /Tier 05/);
  await getSailingCards(page).first().waitFor();
});

defineScreenState('browse-no-match', async (page) => {
  await browseCertificate(page);
  await page.getByLabel('Search sailings').fill('Atlantis');
  await getVisibleText(page, 'No sailings match; clear a filter.').waitFor();
});

defineScreenState('browse-partial-list', async (page) => {
  await browseTier(page, { isPartial: true, rewards: [{ sailings: [LONG_NAME_SAILING, alaska] }] });
  await getVisibleText(page, 'This list is partial').waitFor();
});

defineScreenState('browse-list-missing', async (page) => {
  await browseTier(page, { rewards: null });
  await page.getByRole('heading', { name: 'List not available' }).waitFor();
});

defineScreenState('browse-all-departed', async (page) => {
  await browseTier(page, { rewards: [{ sailings: [DEPARTED_SAILING] }] });
  await getVisibleText(page, 'Every sailing has departed').waitFor();
});

defineScreenState('browse-loading', async (page) => {
  await page.route(BUNDLE_ROUTE, () => {});
  await browseCertificate(page);
  await waitForLoading(page);
});

defineScreenState('browse-offline', async (page) => {
  await blockApi(page);
  await browseCertificate(page);
  await getVisibleText(page, 'Connect to load this offer.').waitFor();
});

defineScreenState('find-list', async (page) => {
  await openFind(page);
  await getSailingCards(page).first().waitFor();
});

defineScreenState('find-filtered', async (page) => {
  await openFind(page);
  await chooseFilter(page, 'Cabin', /^Balcony/);
  await chooseFilter(page, 'Region', /^Alaska/);
});

defineScreenState('find-chart-picker', async (page) => {
  await openFind(page);
  await press(page, 'Jan chart');
  await page.getByRole('dialog').waitFor();
});

defineScreenState('find-saved-copy', async (page) => {
  await openFind(page, 'offline');
  await getVisibleText(page, 'Saved copy from Jan 6').waitFor();
});

defineScreenState('find-offline', async (page) => {
  await openFind(page, 'never-online');
  await getVisibleText(page, 'Connect to load this offer.').waitFor();
});

defineScreenState('find-loading', async (page) => {
  await stallApi(page);
  await openFind(page);
  await waitForLoading(page);
});

defineScreenState('find-no-chart', async (page) => {
  await serveJson(page, '/offer-charts', { charts: [] });
  await openFind(page);
  await getVisibleText(page, 'No chart is published yet').waitFor();
});

defineScreenState('find-no-sailings', async (page) => {
  await serveBundle(page, buildBundle({ tiers: [{ code: '06', minPoints: 1500, rewards: null }] }));
  await openFind(page);
  await getVisibleText(page, 'No upcoming sailings').waitFor();
});

defineScreenState('sailing-required-tier', async (page) => {
  await openFind(page);
  await getSailingCards(page).first().click();
  await page.getByText(/^Needs Tier/).waitFor();
});

defineScreenState('sailing-covered', async (page) => {
  await browseCertificate(page, { cruises: [buildCruise()] });
  await getSailingCards(page).first().click();
  await getVisibleText(page, 'Ask for 2701C06').waitFor();
});

defineScreenState('sailing-tier-table', async (page) => {
  await serveBundle(page, buildIrregularBundle());
  await openSavedSailing(page, western, {
    certificates: [buildCertificate({ offerCode: '2701C05' })],
  });
  await getVisibleText(page, 'Ask for 2701C06').waitFor();
  await page.getByText('The sailing').scrollIntoViewIfNeeded();
});

defineScreenState('sailing-lower-tier-and-alternative', async (page) => {
  await serveBundle(page, buildIrregularBundle());
  await openSavedSailing(page, western, {
    certificates: [buildCertificate({ offerCode: '2701C05' })],
  });
  await getVisibleText(page, 'Confirm with reservations').waitFor();
});

defineScreenState('sailing-own-list-missing', async (page) => {
  await serveBundle(page, buildIrregularBundle());
  await openSavedSailing(page, western, {
    certificates: [buildCertificate({ offerCode: '2701C02' })],
  });
  await getVisibleText(page, /^Ask about 2701C02 first/).waitFor();
});

defineScreenState('sailing-not-on-chart', async (page) => {
  await openSavedSailing(page, LONG_NAME_SAILING);
  await getVisibleText(page, 'Not on the February chart').waitFor();
});

defineScreenState('sailing-several-certificates', async (page) => {
  await serveBundle(page, buildBundle());
  await openSavedSailing(page, western, {
    certificates: [
      buildCertificate(),
      buildCertificate({ id: 'certificate-2', offerCode: '2701C05', holderName: 'Partner' }),
    ],
  });
  await getVisibleText(page, '2 certificates cover it').waitFor();
});

defineScreenState('sailing-booked', async (page) => {
  await openSavedSailing(page, alaska, {
    certificates: [buildCertificate({ bookedAt: '2027-01-09', bookedSailing: alaska })],
  });
  await getVisibleText(page, 'Booked with 2701C06').waitFor();
  await page.getByRole('group', { name: /^Tier 06/ }).waitFor();
});

defineScreenState('sailing-departed', async (page) => {
  await openSavedSailing(page, DEPARTED_SAILING);
  await page.getByRole('group', { name: /^Tier 06/ }).waitFor();
});

defineScreenState('sailing-loading', async (page) => {
  await stallApi(page);
  await openSavedSailing(page, cabo);
  await waitForLoading(page);
});

defineScreenState('sailing-offline', async (page) => {
  await blockApi(page);
  await openSavedSailing(page, LONG_NAME_SAILING);
  await getVisibleText(page, 'Connect to load this offer.').waitFor();
});

defineScreenState('saved-empty', async (page) => {
  await openSaved(page, []);
  await getVisibleText(page, 'No saved sailings yet').waitFor();
});

defineScreenState('saved-list', async (page) => {
  await serveBundle(page, buildBundle());
  await openSaved(page, [alaska, DEPARTED_SAILING, western, LONG_NAME_SAILING], {
    certificates: [buildCertificate()],
  });
  await getVisibleText(page, 'Covered by 2701C06').waitFor();
});

defineScreenState('saved-undo', async (page) => {
  await openSaved(page, [alaska, western, cabo]);
  await press(page, /^Remove Ocean Star/);
  await page.getByRole('button', { name: 'Undo' }).waitFor();
});

defineScreenState('shared-sailing', async (page) => {
  const { id } = await fetchFirstSailing(page);
  await openApp(page, 'fresh-install', { path: `/s/${id}` });
  await page.getByRole('button', { name: 'Save', exact: true }).waitFor();
});

defineScreenState('shared-saved-copy', async (page) => {
  const { id } = await fetchFirstSailing(page, 'offer=2701C06&month=2027-06');
  await openApp(page, 'offline', { path: `/s/${id}` });
  await press(page, 'Save');
  await page.getByRole('button', { name: 'Remove from Saved' }).waitFor();
});

defineScreenState('shared-loading', async (page) => {
  await stallApi(page);
  await openApp(page, 'fresh-install', { path: `/s/${western.id}` });
  await waitForLoading(page);
});

defineScreenState('shared-offline', async (page) => {
  await openApp(page, 'never-online', { path: `/s/${western.id}` });
  await page.getByRole('heading', { name: 'Shared sailing' }).waitFor();
  await getVisibleText(page, 'Connect to load this offer.').waitFor();
});

defineScreenState('shared-unknown', async (page) => {
  await openApp(page, 'fresh-install', { path: '/s/no-such-ship-2027-02-14' });
  await getVisibleText(page, 'We can’t find this sailing').waitFor();
});

defineScreenState('shared-malformed', async (page) => {
  await openApp(page, 'fresh-install', { path: '/s/ocean_star!' });
  await getVisibleText(page, 'This link doesn’t work').waitFor();
});
