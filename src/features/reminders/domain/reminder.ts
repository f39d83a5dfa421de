import * as z from 'zod/mini';

import {
  toLocalInstant,
  type CalendarDate,
  type TimeOfDay,
} from '../../../core/dates/calendarDate';
import { calendarDateSchema } from '../../../core/dates/dateSchemas';
import type { HolderName } from '../../player/domain/holder';
import type { PlayerData } from '../../player/domain/playerData';
import { updateSettings, type ReminderKind } from '../../settings/domain/settings';

/** The time of every reminder that is not for a night onboard. */
export const DAYTIME_REMINDER_TIME: TimeOfDay = '10:00';

export const reminderTargetSchema = z.object({
  topic: z.enum([
    'nightlyLog',
    'lastNight',
    'missingCertificate',
    'estimatedDeadline',
    'deadline',
    'bookingReview',
    'checkInOpen',
    'chartDownload',
  ]),
  /** A cruise's or a certificate's id, depending on `topic`. */
  refId: z.string(),
  /** The reminder's day, or the night that it asks to log. */
  date: calendarDateSchema,
});

/** What a reminder is about. It travels in the notification, and decides what a tap opens. */
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;
export type ReminderTopic = ReminderTarget['topic'];

export interface Reminder extends ReminderTarget {
  fireAt: Date;
  /** `title` and `body` appear on the lock screen, so they hold no points or money. */
  title: string;
  body: string;
}

/** The Settings switch that controls each topic. */
export const KINDS_BY_TOPIC: Record<ReminderTopic, ReminderKind> = {
  nightlyLog: 'nightlyLog',
  lastNight: 'lastNight',
  missingCertificate: 'bookingWindow',
  estimatedDeadline: 'bookingWindow',
  deadline: 'bookingWindow',
  bookingReview: 'checkIn',
  checkInOpen: 'checkIn',
  chartDownload: 'checkIn',
};

/** `subject` is the cruise or certificate. `fireAt` defaults to the daytime hour on `date`. */
export function createReminder(
  subject: { id: string; holderName: HolderName },
  fields: { topic: ReminderTopic; date: CalendarDate; title: string; body: string; fireAt?: Date },
): Reminder {
  const { topic, date, title, body, fireAt = toLocalInstant(date, DAYTIME_REMINDER_TIME) } = fields;
  return {
    topic,
    refId: subject.id,
    date,
    fireAt,
    title: subject.holderName === null ? title : `${subject.holderName}: ${title}`,
    body,
  };
}

/** Equal for two reminders only if one's notification can stand for the other. */
export function getReminderKey({ topic, refId, date, fireAt, title, body }: Reminder): string {
  return JSON.stringify([topic, refId, date, fireAt, title, body]);
}

export function setReminderKindEnabled(
  data: PlayerData,
  kind: ReminderKind,
  isEnabled: boolean,
): PlayerData {
  const otherKinds = data.settings.reminderKinds.filter((enabledKind) => enabledKind !== kind);
  return updateSettings(data, { reminderKinds: isEnabled ? [...otherKinds, kind] : otherKinds });
}
