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

defineScreenState('recovery-read-failed', async (page) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('The storage is unavailable.');
    };
  });
  await openApp(page, 'fresh-install');
  await getVisibleText(page, 'We couldn’t open your cruises').waitFor();
});

defineScreenState('recovery-render-error', async (page) => {
  await openApp(page, 'onboard');
  await getVisibleText(page, '240 points to Tier 05').waitFor();
  await page.evaluate(() => {
    // React logs the error that the boundary catches.
    console.error = () => {};
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: undefined });
    // A return to the foreground renders the screen again.
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await getVisibleText(page, 'Something went wrong').waitFor();
});
