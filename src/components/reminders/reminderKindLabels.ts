import type { ReminderKind } from '../../features/settings/domain/settings';
import type { IconName } from '../display/Icon';

export const REMINDER_KIND_LABELS: Record<
  ReminderKind,
  { title: string; description: string; icon: IconName }
> = {
  nightlyLog: {
    title: 'Nightly log',
    description: 'Each night onboard, unless you’ve logged it',
    icon: 'moon',
  },
  lastNight: {
    title: 'Last night',
    description: 'What to do before you leave the ship, at 6 PM',
    icon: 'boat',
  },
  bookingWindow: {
    title: 'Booking deadline',
    description: '14 days before, 2 days before and on the day',
    icon: 'ticket',
  },
  checkIn: {
    title: 'Check-in',
    description: 'After booking, when check-in opens and before you sail',
    icon: 'calendar',
  },
};
