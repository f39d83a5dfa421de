import { serializePlayerDocument } from '../../src/features/player/domain/playerDocument';
import {
  buildCertificate,
  buildCruise,
  buildNightLogs,
  buildOnboardData,
  buildPlayerData,
} from '../../test/builders/playerBuilders';
import { pickBackupFile } from '../support/backupFiles';
import { defineScreenState } from '../support/defineScreenState';
import {
  getVisibleText,
  openApp,
  openAppWithData,
  openTab,
  press,
  scrollToText,
} from '../support/fixtures';

async function openSettings(page, scenario = 'onboard') {
  await openApp(page, scenario);
  await openTab(page, 'Settings');
}

async function openReservationsSheet(page) {
  await openSettings(page);
  await press(page, /Reservations number.*\d/);
  await page.getByRole('dialog').waitFor();
}

async function previewBackup(page, backup) {
  await openAppWithData(page, buildOnboardData([310, 720]));
  await openTab(page, 'Settings');
  await pickBackupFile(page, serializePlayerDocument(backup));
  await page.getByRole('dialog').waitFor();
}

/** The current cruise needs January's charts. Opening the past cruise stores one that nothing needs. */
async function openStoredOffers(page) {
  const pastCruise = buildCruise({
    id: 'cruise-2',
    shipName: 'Aurora Bay',
    sailDate: '2026-12-05',
  });
  await openAppWithData(page, buildPlayerData({ cruises: [buildCruise(), pastCruise] }));
  await press(page, /Aurora Bay/);
  await press(page, 'Back');
  await openTab(page, 'Settings');
  await press(page, /Stored offers/);
  await page.getByRole('button', { name: 'Clear 2701A' }).waitFor();
  await getVisibleText(page, 'Opened before').waitFor();
}

defineScreenState('settings', async (page) => {
  await openSettings(page);
  await getVisibleText(page, 'Annual status').waitFor();
});

defineScreenState('settings-program', async (page) => {
  await openSettings(page);
  await page.getByRole('button', { name: /Reservations number.*\d/ }).waitFor();
  await scrollToText(page, 'Casino program');
});

defineScreenState('settings-about', async (page) => {
  await openSettings(page);
  await scrollToText(page, 'Tierline 1.0.0');
});

defineScreenState('settings-never-online', async (page) => {
  await openSettings(page, 'never-online');
  await scrollToText(page, 'Casino program');
});

defineScreenState('settings-reservations', openReservationsSheet);

defineScreenState('settings-reservations-invalid', async (page) => {
  await openReservationsSheet(page);
  await page.getByLabel('Your own number').fill('555');
  await press(page, 'Save');
  await page.getByText(/Enter the full number/).waitFor();
});

defineScreenState('settings-reservations-custom', async (page) => {
  await openAppWithData(
    page,
    buildPlayerData({ settings: { reservationsPhone: '+1 305 555 0142' } }),
  );
  await openTab(page, 'Settings');
  await press(page, /Reservations number/);
  await page.getByRole('dialog').waitFor();
});

defineScreenState('settings-second-player-present', async (page) => {
  await openSettings(page, 'couple');
  await press(page, 'Two players on this phone', 'switch');
  await page.getByRole('alertdialog').waitFor();
});

defineScreenState('settings-helpline', async (page) => {
  await openSettings(page);
  await press(page, /Problem gambling help/);
  await page.getByRole('dialog').waitFor();
});

defineScreenState('restore-preview', async (page) => {
  const pastCruise = buildCruise({ id: 'cruise-2', sailDate: '2026-11-01' });
  await previewBackup(
    page,
    buildPlayerData({
      cruises: [buildCruise(), pastCruise],
      nightLogs: [...buildNightLogs([310, 750, 1200]), ...buildNightLogs([400], pastCruise)],
      certificates: [buildCertificate()],
      settings: { reminderTime: '22:30' },
    }),
  );
  await press(page, 'The backup’s', 'radio');
});

defineScreenState('restore-nothing-new', (page) => previewBackup(page, buildOnboardData([310])));

defineScreenState('restore-skipped-log', (page) =>
  previewBackup(page, buildOnboardData([310, 720, 900, 1000, 1100, 1200, 1300, 1400])),
);

defineScreenState('restore-too-large', (page) =>
  previewBackup(
    page,
    buildPlayerData({
      cruises: Array.from({ length: 9000 }, (_, index) => buildCruise({ id: `added-${index}` })),
    }),
  ),
);

defineScreenState('restore-damaged', async (page) => {
  await openSettings(page);
  await pickBackupFile(page, '{"format":"tierl');
  await page.getByRole('alertdialog').waitFor();
});

defineScreenState('stored-offers', openStoredOffers);

defineScreenState('stored-offers-clear-all', async (page) => {
  await openStoredOffers(page);
  await press(page, 'Clear all');
  await page.getByRole('alertdialog').waitFor();
});

defineScreenState('stored-offers-empty', async (page) => {
  await openSettings(page, 'never-online');
  await press(page, /Stored offers/);
  await getVisibleText(page, 'No offers stored').waitFor();
});

defineScreenState('privacy', async (page) => {
  await openSettings(page);
  await press(page, /What is and isn’t sent/);
  await getVisibleText(page, 'Your play').waitFor();
});
