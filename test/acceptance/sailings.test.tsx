import { screen } from '@testing-library/react-native';

import { browseCertificate, chooseFilter, listCardTitles, waitForCards } from '../sailingActions';
import { openTab, press } from '../userActions';

test('acceptance check 8: a region and then a guests filter of 4 leave only matching sailings', async () => {
  await browseCertificate();

  await chooseFilter('Region', /^Caribbean/);
  expect(listCardTitles()).toEqual(['Western Caribbean', 'Southern Caribbean']);
  await chooseFilter('Guests', /^4 guests/);

  expect(listCardTitles()).toEqual(['Western Caribbean']);
  expect(screen.getByText('Offer 2701C06 · 1 of 3 sailings')).toBeOnTheScreen();
});

test('acceptance check 9: a saved sailing is listed under Saved after a restart', async () => {
  const app = await browseCertificate();
  await press('Save Aurora Bay, May 16, 2027');

  await app.restart();
  await openTab('Saved');
  await waitForCards();

  expect(listCardTitles()).toEqual(['Alaska Inside Passage']);
});
