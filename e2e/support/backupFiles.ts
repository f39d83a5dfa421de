import { press } from './fixtures';

/** Presses "Restore from a backup" and picks a file that holds `text`. */
export async function pickBackupFile(page, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, /Restore from a backup/);
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}
