import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../Services';

export const phoneFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: mail and chat apps often save a JSON attachment under another MIME type.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
