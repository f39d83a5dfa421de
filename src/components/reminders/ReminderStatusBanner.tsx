import type { ReactNode } from 'react';

import { useServices } from '../../core/services/ServicesContext';
import { useReminderState } from '../../features/reminders/application/ReminderProvider';
import { Banner } from '../feedback/Banner';
import { showToast } from '../feedback/Toast';

/** Says why reminders will not arrive, with the remedy. Renders nothing if they will. */
export function ReminderStatusBanner(): ReactNode {
  const { notifier } = useServices();
  const { permission, hasFailed, reconcile, requestPermission } = useReminderState(
    (state) => state,
  );

  const openSystemSettings = (): void =>
    void notifier
      .openSystemSettings()
      .catch(() =>
        showToast({ kind: 'error', message: 'Allow notifications in your phone’s Settings app.' }),
      );

  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off"
        title="Reminders are off"
        message="Allow notifications in your phone’s settings."
        action={{ label: 'Open settings', onPress: openSystemSettings }}
      />
    );
  }
  if (permission === 'requestable') {
    return (
      <Banner
        icon="notifications-off"
        title="Reminders are off"
        message="Allow notifications so you don’t miss a deadline."
        action={{ label: 'Turn on', onPress: () => void requestPermission() }}
      />
    );
  }
  return (
    hasFailed && (
      <Banner
        tone="error"
        icon="alert-circle"
        title="Reminders aren’t up to date"
        message="Your phone couldn’t schedule some of them."
        action={{ label: 'Retry', onPress: () => void reconcile() }}
      />
    )
  );
}
