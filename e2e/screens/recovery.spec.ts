import { defineScreenState } from '../support/defineScreenState';
import { getVisibleText, openApp, press } from '../support/fixtures';

defineScreenState('recovery-damaged', async (page) => {
  await openApp(page, 'damaged-data');
  await getVisibleText(page, 'Your saved data can’t be read').waitFor();
});

defineScreenState('recovery-start-fresh', async (page) => {
  await openApp(page, 'damaged-data');
  await press(page, 'Start fresh');
  await page.getByRole('alertdialog').waitFor();
});

defineScreenState('recovery-newer-version', async (page) => {
  await openApp(page, 'newer-data');
  await getVisibleText(page, 'Update Tierline to continue').waitFor();
});
