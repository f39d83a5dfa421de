import { useEffect, useState } from 'react';

import { useServices } from '../../../core/services/ServicesContext';
import type { Reminder } from '../domain/reminder';
import { useReminderState } from './ReminderProvider';

/** A reconciliation replaces the list every hour, so no longer timer is needed. */
const MAX_TIMER_DELAY_MS = 3_600_000;

/** The scheduled reminders, soonest first. Each leaves the list at its time. */
export function useUpcomingReminders(): Reminder[] {
  const { clock } = useServices();
  const scheduledReminders = useReminderState((state) => state.scheduledReminders);
  const [firedReminders, setFiredReminders] = useState<Reminder[]>([]);
  const upcomingReminders = scheduledReminders.filter(
    (reminder) => !firedReminders.includes(reminder),
  );
  const [nextReminder] = upcomingReminders;

  useEffect(() => {
    const delayMs = (nextReminder?.fireAt.getTime() ?? Infinity) - clock.getNow().getTime();
    if (!nextReminder || delayMs > MAX_TIMER_DELAY_MS) {
      return undefined;
    }
    const timer = setTimeout(
      () => setFiredReminders((reminders) => [...reminders, nextReminder]),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [clock, nextReminder]);

  return upcomingReminders;
}
