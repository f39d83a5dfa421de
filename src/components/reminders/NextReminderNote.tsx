import type { ReactNode } from 'react';

import { useToday } from '../../core/dates/CurrentTimeProvider';
import { useUpcomingReminders } from '../../features/reminders/application/useUpcomingReminders';
import { formatFireTime } from '../../features/reminders/domain/reminderLabels';
import { Note } from '../display/Note';

export function NextReminderNote({ certificateId }: { certificateId: string }): ReactNode {
  const today = useToday();
  const nextReminder = useUpcomingReminders().find(({ refId }) => refId === certificateId);
  return (
    nextReminder && (
      <Note
        icon="notifications-outline"
        text={`Next reminder: ${formatFireTime(nextReminder.fireAt, today)}`}
      />
    )
  );
}
