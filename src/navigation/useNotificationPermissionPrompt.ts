import { useEffect, useRef } from 'react';

import { useDialog } from '../components/feedback/Dialog';
import { useReminderState } from '../features/reminders/application/ReminderProvider';
import { navigationRef } from './routes';

/** The prompt waits until the player leaves these. */
const UNINTERRUPTED_ROUTES = ['LogNight', 'ScanQr', 'CruiseForm', 'CertificateForm'];

/** Gives the reason for notifications before the system's prompt, at most once a launch. */
export function useNotificationPermissionPrompt(): void {
  const showDialog = useDialog();
  const requestPermission = useReminderState((state) => state.requestPermission);
  const isPromptNeeded = useReminderState(
    (state) => state.permission === 'requestable' && state.hasExpectedReminders,
  );
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (!isPromptNeeded) {
      return undefined;
    }
    async function showPrompt(): Promise<void> {
      const routeName = navigationRef.getCurrentRoute()?.name ?? '';
      if (hasPromptedRef.current || UNINTERRUPTED_ROUTES.includes(routeName)) {
        return;
      }
      hasPromptedRef.current = true;
      const choice = await showDialog({
        icon: 'notifications',
        title: 'Never miss a deadline',
        message:
          'Tierline can remind you to log each night and to book before a certificate expires. Reminders work offline and never show points or money.',
        actions: [{ value: 'request', label: 'Turn on reminders' }],
        dismissLabel: 'Not now',
      });
      if (choice === 'request') {
        await requestPermission();
      }
    }
    void showPrompt();
    return navigationRef.addListener('state', () => void showPrompt());
  }, [isPromptNeeded, showDialog, requestPermission]);
}
