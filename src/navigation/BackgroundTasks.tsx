import { useBundlePrefetch } from '../features/offers/application/useBundlePrefetch';
import { useReminderReconciliation } from '../features/reminders/application/useReminderReconciliation';
import { useNotificationPermissionPrompt } from './useNotificationPermissionPrompt';
import { useReminderTaps } from './useReminderTaps';
import { useScreenViewReporting } from './useScreenViewReporting';
import { useSharedLinks } from './useSharedLinks';

/** The work that belongs to no screen. Mounted once player data has loaded and navigation is ready. */
export function BackgroundTasks(): null {
  useBundlePrefetch();
  useSharedLinks();
  useReminderReconciliation();
  useReminderTaps();
  useNotificationPermissionPrompt();
  useScreenViewReporting();
  return null;
}
