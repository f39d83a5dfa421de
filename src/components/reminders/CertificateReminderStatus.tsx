import type { ReactNode } from 'react';

import { useToday } from '../../core/dates/CurrentTimeProvider';
import {
  getCertificateStatus,
  type Certificate,
} from '../../features/certificates/domain/certificate';
import {
  usePlayerData,
  useUpdatePlayerData,
} from '../../features/player/application/PlayerProvider';
import { useReminderState } from '../../features/reminders/application/ReminderProvider';
import { useUpcomingReminders } from '../../features/reminders/application/useUpcomingReminders';
import { setReminderKindEnabled } from '../../features/reminders/domain/reminder';
import { formatFireTime } from '../../features/reminders/domain/reminderLabels';
import { Note } from '../display/Note';
import { Banner } from '../feedback/Banner';
import { ReminderStatusBanner } from './ReminderStatusBanner';

/** The certificate's next reminder or, while it is active, why none will come. */
export function CertificateReminderStatus({
  certificate,
}: {
  certificate: Certificate;
}): ReactNode {
  const today = useToday();
  const updateData = useUpdatePlayerData();
  const isKindEnabled = usePlayerData((data) =>
    data.settings.reminderKinds.includes('bookingWindow'),
  );
  const isWorking = useReminderState((state) => state.permission === 'granted' && !state.hasFailed);
  const nextReminder = useUpcomingReminders().find(({ refId }) => refId === certificate.id);
  const isActive = getCertificateStatus(certificate, today) === 'active';

  if (isActive && !isWorking) {
    return <ReminderStatusBanner />;
  }
  if (isActive && !isKindEnabled) {
    return (
      <Banner
        icon="notifications-off"
        title="Deadline reminders are off"
        action={{
          label: 'Turn on',
          onPress: () =>
            void updateData((data) => setReminderKindEnabled(data, 'bookingWindow', true)),
        }}
      />
    );
  }
  return (
    nextReminder && (
      <Note
        icon="notifications-outline"
        text={`Next reminder: ${formatFireTime(nextReminder.fireAt, today)}`}
      />
    )
  );
}
