import { setStringAsync } from 'expo-clipboard';

import { playSelectionHaptic } from '../feedback/haptics';
import { showToast } from '../feedback/Toast';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) {
    playSelectionHaptic();
    showToast({ message: `Copied ${text}` });
  } else {
    showToast({ kind: 'error', message: `Couldn’t copy ${text}` });
  }
}
