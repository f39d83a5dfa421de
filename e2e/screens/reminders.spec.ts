import { buildCertificate, buildPlayerData } from '../../test/builders/playerBuilders';
import { defineScreenState } from '../support/defineScreenState';
import { DEMO_DATE } from '../support/environment';
import { openApp, openAppWithData, openTab, press, scrollToText } from '../support/fixtures';

async function openAppWithNotifications(page, notifications) {
  const parameters = { scenario: 'onboard', now: `${DEMO_DATE}T20:00`, menu: 'off', notifications };
  await page.goto(`/?${new URLSearchParams(parameters)}`);
}

defineScreenState('reminders-permission-prompt', async (page) => {
  await openAppWithNotifications(page, 'undetermined');
  await page.getByRole('alertdialog').waitFor();
});

defineScreenState('reminders-settings', async (page) => {
  await openApp(page, 'onboard');
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Next reminders' }).waitFor();
  await scrollToText(page, 'Reminders', 'start');
});

defineScreenState('reminders-settings-not-asked', async (page) => {
  await openAppWithNotifications(page, 'undetermined');
  await press(page, 'Not now');
  await openTab(page, 'Settings');
  await scrollToText(page, 'Reminders are off', 'center');
});

defineScreenState('reminders-settings-denied', async (page) => {
  await openAppWithNotifications(page, 'denied');
  await openTab(page, 'Settings');
  await scrollToText(page, 'Reminders are off', 'center');
});

defineScreenState('reminders-settings-failed', async (page) => {
  await openAppWithNotifications(page, 'failing');
  await openTab(page, 'Settings');
  await scrollToText(page, 'Reminders aren’t up to date', 'center');
});

defineScreenState('reminders-scheduled-list', async (page) => {
  await openApp(page, 'couple');
  await openTab(page, 'Settings');
  await press(page, /Next reminders/);
  await page.getByText('reminders scheduled').waitFor();
});

defineScreenState('reminders-certificate-denied', async (page) => {
  await openAppWithNotifications(page, 'denied');
  await press(page, /2612A07/);
  await scrollToText(page, 'Reminders are off', 'center');
});

defineScreenState('reminders-certificate-switched-off', async (page) => {
  await openAppWithData(
    page,
    buildPlayerData({ certificates: [buildCertificate()], settings: { reminderKinds: [] } }),
  );
  await press(page, /2701C06/);
  await scrollToText(page, 'Deadline reminders are off', 'center');
});
