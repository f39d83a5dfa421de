import type { ReactNode } from 'react';

import {
  usePlayerData,
  useUpdatePlayerData,
} from '../../features/player/application/PlayerProvider';
import { useReminderState } from '../../features/reminders/application/ReminderProvider';
import { setReminderKindEnabled } from '../../features/reminders/domain/reminder';
import { Banner } from '../feedback/Banner';
import { ReminderStatusBanner } from './ReminderStatusBanner';

/** Says why an active certificate will get no reminder. Renders nothing if it will. */
export function DeadlineReminderWarning(): ReactNode {
  const updateData = useUpdatePlayerData();
  const isKindEnabled = usePlayerData((data) =>
    data.settings.reminderKinds.includes('bookingWindow'),
  );
  const isWorking = useReminderState((state) => state.permission === 'granted' && !state.hasFailed);

  if (!isWorking) {
    return <ReminderStatusBanner />;
  }
  return (
    !isKindEnabled && (
      <Banner
        icon="notifications-off"
        title="Deadline reminders are off"
        action={{
          label: 'Turn on',
          onPress: () =>
            void updateData((data) => setReminderKindEnabled(data, 'bookingWindow', true)),
        }}
      />
    )
  );
}
