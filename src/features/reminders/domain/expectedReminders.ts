import { toCalendarDate } from '../../../core/dates/calendarDate';
import { getCertificateStatus } from '../../certificates/domain/certificate';
import type { PlayerData } from '../../player/domain/playerData';
import { listBookingWindowReminders, listCheckInReminders } from './certificateReminders';
import { filterRemindableCruises, listCruiseReminders } from './cruiseReminders';
import { KINDS_BY_TOPIC, type Reminder } from './reminder';
import type { StoredCatalog } from './storedCatalog';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_REMINDER_COUNT = 60;

function compareByTime(first: Reminder, second: Reminder): number {
  return first.fireAt.getTime() - second.fireAt.getTime();
}

function compareByPriority(first: Reminder, second: Reminder): number {
  return (
    Number(first.topic === 'nightlyLog') - Number(second.topic === 'nightlyLog') ||
    compareByTime(first, second)
  );
}

/** The reminders that should be scheduled at `now`, soonest first. */
export function listExpectedReminders(
  data: PlayerData,
  catalog: StoredCatalog,
  now: Date,
): Reminder[] {
  const today = toCalendarDate(now);
  const cruiseReminders = filterRemindableCruises(data.cruises, today).flatMap((cruise) =>
    listCruiseReminders(cruise, data, catalog),
  );
  const certificateReminders = data.certificates.flatMap((certificate) => {
    switch (getCertificateStatus(certificate, today)) {
      case 'active':
        return listBookingWindowReminders(certificate, data.cruises, catalog.program);
      case 'booked':
        return listCheckInReminders(certificate, catalog.program, today);
      case 'expired':
        return [];
    }
  });

  return [...cruiseReminders, ...certificateReminders]
    .filter(
      ({ topic, fireAt }) =>
        fireAt > now && data.settings.reminderKinds.includes(KINDS_BY_TOPIC[topic]),
    )
    .sort(compareByPriority)
    .slice(0, MAX_REMINDER_COUNT)
    .sort(compareByTime);
}
