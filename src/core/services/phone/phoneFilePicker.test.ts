import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { phoneFilePicker } from './phoneFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickFileWithText(text) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  // Android's document providers may report no size.
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return phoneFilePicker.pickFile();
}

test('resolves to null if the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneFilePicker.pickFile()).toBeNull();
});

test('asks for a local copy of a file of any type', async () => {
  await pickFileWithText('{}');

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: true });
});

test('measures the copy, whatever size the provider reports', async () => {
  expect((await pickFileWithText('Colón')).byteCount).toBe(6);
});

test('reads the picked file’s text', async () => {
  expect(await (await pickFileWithText('Colón')).readText()).toBe('Colón');
});
