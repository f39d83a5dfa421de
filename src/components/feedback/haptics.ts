import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device without a vibrator may reject, which is no reason to interrupt the player.

export function playSelectionHaptic(): void {
  selectionAsync().catch(() => undefined);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
