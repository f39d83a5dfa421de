import {
  buildCertificate,
  buildOnboardData,
  buildPlayerData,
} from '../../test/builders/playerBuilders';
import { expect, getVisibleText, openAppWithData, openTab, press, test } from '../support/fixtures';

test('acceptance check 10: the notification fires 14 days before a certificate’s deadline', async ({
  page,
}) => {
  const data = buildPlayerData({ certificates: [buildCertificate({ bookBy: '2027-01-24' })] });
  await openAppWithData(page, data, { now: '2027-01-10T09:00' });
  await openTab(page, 'Settings');
  await page.getByText('Today at 10:00 AM').waitFor();

  await openAppWithData(page, data, { now: '2027-01-10T10:00' });

  await expect(page.getByText('Book with offer 2701C06 by Sun, Jan 24.')).toBeVisible();
  await press(page, 'Open');
  await expect(page.getByRole('button', { name: 'Call reservations' })).toBeVisible();
});

test('acceptance check 12: deleting a cruise removes its logs and reminders', async ({ page }) => {
  await openAppWithData(page, buildOnboardData([310, 720, 1200]));
  await openTab(page, 'Settings');
  await page.getByText('Today at 9:00 PM').waitFor();
  await openTab(page, 'Cruises');

  await press(page, /Ocean Star/);
  await press(page, 'Edit cruise');
  await press(page, 'Delete cruise');
  await press(page, 'Delete');

  await expect(getVisibleText(page, 'Add your first cruise')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, 'None scheduled')).toBeVisible();
  // Logs and notifications both hold their cruise's id.
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('cruise-1');
});
