import { useBundlePrefetch } from '../features/offers/application/useBundlePrefetch';
import { useReminderTasks } from './useReminderTasks';
import { useScreenViewReporting } from './useScreenViewReporting';
import { useSharedLinks } from './useSharedLinks';

/** The work that belongs to no screen. Mounted once player data has loaded and navigation is ready. */
export function BackgroundTasks(): null {
  useBundlePrefetch();
  useSharedLinks();
  useReminderTasks();
  useScreenViewReporting();
  return null;
}
