import { buildOnboardData } from '../../test/builders/playerBuilders';
import {
  blockApi,
  enterDigits,
  expect,
  getVisibleText,
  openApp,
  openAppWithData,
  pickValue,
  press,
  test,
} from '../support/fixtures';

function getTierRows(page) {
  return page.getByRole('button', { name: /^Tier \w+, [\d,]+ points/ });
}

test('acceptance check 1: a fresh install shows the empty state and no sign-in prompt', async ({
  page,
}) => {
  await page.goto('/?menu=off');

  await expect(page.getByRole('heading', { name: 'Add your first cruise' })).toBeVisible();
  await expect(page.getByText(/sign[ -]?(in|up)|log[ -]?in\b|password/i)).toHaveCount(0);
});

test('acceptance check 2: a total of 1,200 shows the tier and progress of the chart', async ({
  page,
}) => {
  await openApp(page, 'fresh-install');
  await press(page, 'Add a cruise');
  await page.getByRole('textbox', { name: 'Ship' }).fill('Ocean Star');
  await pickValue(page, 'Sail date', '2027-01-08');
  await press(page, 'Save');

  await press(page, 'Log Tonight');
  await enterDigits(page, '1200');
  await press(page, 'Save');

  await expect(getVisibleText(page, '300 points to Tier 06')).toBeVisible();
  await expect(getVisibleText(page, 'Tier 07')).toBeVisible();
});

test('acceptance check 3: a lower total shows a warning and the points stay at 1,200', async ({
  page,
}) => {
  await openAppWithData(page, buildOnboardData([1200]), { now: '2027-01-08T22:00' });

  await press(page, 'Log Tonight');
  await enterDigits(page, '900');
  await expect(getVisibleText(page, 'Lower than your last total, 1,200')).toBeVisible();
  await press(page, 'Save');

  await expect(page.getByRole('button', { name: /^Ocean Star.* 1,200 points/ })).toBeVisible();
});

test('acceptance check 4: an upcoming cruise lists all tiers top-down with their cabins', async ({
  page,
}) => {
  await openApp(page, 'onboard');

  await press(page, /^Aurora Bay/);
  await press(page, 'Tier Chart');

  const thresholds = [
    '40,000',
    '25,000',
    '15,000',
    '9,000',
    '6,500',
    '4,000',
    '3,000',
    '2,000',
    '1,500',
    '1,200',
    '800',
    '600',
    '400',
  ];
  await expect(getTierRows(page)).toHaveText(
    thresholds.map((points) => new RegExp(`${points} points.*(Suite|Balcony|Ocean View|Interior)`)),
  );
});

test('acceptance check 7: in airplane mode an opened chart shows with its date', async ({
  page,
}) => {
  await openApp(page, 'onboard');
  await press(page, /^Ocean Star/);
  await expect(getVisibleText(page, 'Ready for offline')).toBeVisible();
  await press(page, 'Tier Chart');

  await blockApi(page);
  await page.reload();
  await press(page, /^Ocean Star/);
  await press(page, 'Tier Chart');

  await expect(getVisibleText(page, 'Saved copy from Jan 10')).toBeVisible();
  await expect(getTierRows(page)).toHaveCount(13);
});
