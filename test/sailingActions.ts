import { screen } from '@testing-library/react-native';

import { buildCertificate, buildPlayerData } from './builders/playerBuilders';
import { launchApp } from './launchApp';
import { press } from './userActions';

const CARD_NAME_PATTERN = /\d{4} · \d+ nights?/;

/** The itineraries of the sailing cards on screen, from the top down. */
export function listCardTitles() {
  // FlashList recycles its cells, so their order in the tree is not their order on screen.
  return screen
    .queryAllByRole('button', { name: CARD_NAME_PATTERN })
    .map((card) => ({ title: card.props.accessibilityLabel.split(',')[0], top: getCellTop(card) }))
    .sort((first, second) => first.top - second.top)
    .map(({ title }) => title);
}

function getCellTop(element) {
  return element.props.style?.position === 'absolute'
    ? element.props.style.top
    : getCellTop(element.parent);
}

export async function waitForCards() {
  await screen.findAllByRole('button', { name: CARD_NAME_PATTERN });
}

/** Opens Browse Sailings for an active certificate of 2701C06. Takes the options of `launchApp`. */
export async function browseCertificate(options = {}) {
  const certificate = buildCertificate();
  const app = await launchApp({
    data: buildPlayerData({ certificates: [certificate] }),
    ...options,
  });
  await app.navigate('BrowseSailings', {
    offerCode: certificate.offerCode,
    certificateId: certificate.id,
  });
  return app;
}

export async function chooseFilter(facetName, ...optionNames) {
  await press(facetName);
  for (const optionName of optionNames) {
    await press(optionName, 'checkbox');
  }
  await press(/^Show \d+ sailing/);
}
