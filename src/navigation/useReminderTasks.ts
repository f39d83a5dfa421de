import { useReminderReconciliation } from '../features/reminders/application/useReminderReconciliation';
import { useNotificationPermissionPrompt } from './useNotificationPermissionPrompt';
import { useReminderTaps } from './useReminderTaps';

export function useReminderTasks(): void {
  useReminderReconciliation();
  useReminderTaps();
  useNotificationPermissionPrompt();
}
