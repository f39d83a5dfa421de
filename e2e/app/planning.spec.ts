import { blockApi, expect, getVisibleText, openApp, press, test } from '../support/fixtures';

test('a goal set from the tier comparison shows on the cruise after an offline restart', async ({
  page,
}) => {
  await openApp(page, 'onboard');
  await press(page, /^Ocean Star/);
  await getVisibleText(page, 'Ready for offline').waitFor();
  await press(page, /^What Tier 05 changes/);
  await expect(getVisibleText(page, '240 points is about $1,200 through the slots')).toBeVisible();

  await press(page, 'Compare with: Tier 05');
  await press(page, /^Tier 04/, 'radio');
  await press(page, /^Set Tier 04 as your goal/);
  await getVisibleText(page, 'Goal for Ocean Star: Tier 04').waitFor();

  await blockApi(page);
  await page.reload();
  await press(page, /^Ocean Star/);
  await expect(getVisibleText(page, 'Goal: Tier 04')).toBeVisible();
  await expect(getVisibleText(page, '1,240 points to go')).toBeVisible();
});

test('keeps the caret position while an adjustment is edited', async ({ page }) => {
  await openApp(page, 'onboard');
  await press(page, / status/);
  await press(page, /^This program year, play/);
  const input = page.getByLabel('Points not logged');
  await input.fill('19');

  await input.press('ArrowLeft');
  await input.pressSequentially('23');

  await expect(input).toHaveValue('1239');
});
