import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../Services';

export const phoneShareSheet: ShareSheet = {
  // expo-sharing shares files only, and Android ignores the `url` field of `Share.share`.
  async shareMessage(message) {
    await Share.share({ message });
  },

  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
