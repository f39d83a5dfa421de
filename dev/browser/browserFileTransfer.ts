import { getDocumentAsync } from 'expo-document-picker';

import { showToast } from '../../src/components/feedback/Toast';
import type { FilePicker, ShareSheet } from '../../src/core/services/Services';

export const browserShareSheet: ShareSheet = {
  async shareMessage(message) {
    await navigator.clipboard.writeText(message);
    showToast({ message: 'Copied. A phone opens its share sheet here.' });
  },

  async shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
};

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
};
