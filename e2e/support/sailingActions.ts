import { buildCertificate, buildPlayerData } from '../../test/builders/playerBuilders';
import { API_ORIGIN } from './environment';
import { expect, openAppWithData, press } from './fixtures';

export async function serveJson(page, path, json) {
  await page.route(API_ORIGIN + path, (route) =>
    route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

/** Replaces the demo catalog's bundle of the same code, for states that need particular rewards. */
export async function serveBundle(page, bundle) {
  await serveJson(page, `/offer-bundles/${bundle.code}`, bundle);
}

/** Opens Browse Sailings for the certificate 2701C06. */
export async function browseCertificate(page, overrides = {}) {
  await openAppWithData(
    page,
    buildPlayerData({ certificates: [buildCertificate()], ...overrides }),
  );
  await press(page, /2701C06/);
  await press(page, /^Browse sailings/);
  await page.getByRole('heading', { name: 'Browse Sailings' }).waitFor();
}

export function getSailingCards(page) {
  return page.getByRole('button', { name: /\d{4} · \d+ nights?/ });
}

export async function chooseFilter(page, facetName, optionName) {
  await press(page, facetName);
  await press(page, optionName, 'checkbox');
  await press(page, /^Show [\d,]+ sailing/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** The demo catalog's first sailing that matches the query of `GET /sailings`. */
export async function fetchFirstSailing(page, query = 'month=2027-02') {
  const response = await page.request.get(`${API_ORIGIN}/sailings?${query}&limit=1`);
  return (await response.json()).sailings[0];
}
