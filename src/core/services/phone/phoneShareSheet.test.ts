import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { phoneShareSheet } from './phoneShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a link in the message field, which both platforms read', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await phoneShareSheet.shareMessage('https://tierline.example/s/ocean-star-2027-02-14');

  expect(share).toHaveBeenCalledWith({
    message: 'https://tierline.example/s/ocean-star-2027-02-14',
  });
});

test('shares a JSON file by its file URL', async () => {
  await phoneShareSheet.shareJsonFile('backup.json', '{}');

  expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'backup.json').uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('replaces an earlier export of the same name', async () => {
  await phoneShareSheet.shareJsonFile('backup.json', '{"previous":true}');
  await phoneShareSheet.shareJsonFile('backup.json', '{}');

  expect(await new File(Paths.cache, 'backup.json').text()).toBe('{}');
});
