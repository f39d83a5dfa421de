import * as z from 'zod/mini';

import { timeOfDaySchema } from '../../../core/dates/dateSchemas';
import type { PlayerData } from '../../player/domain/playerData';

export const REMINDER_KINDS = ['nightlyLog', 'lastNight', 'bookingWindow', 'checkIn'] as const;

export const settingsSchema = z.object({
  analyticsOn: z.boolean(),
  reminderTime: timeOfDaySchema,
  reminderKinds: z.array(z.enum(REMINDER_KINDS)),
  /** The player's own number, or an empty string for the program's. */
  reservationsPhone: z.string(),
  theme: z.enum(['system', 'light', 'dark']),
  /** Shows the holder fields before any holder is named. */
  isSharedPhone: z.boolean(),
});

export type ReminderKind = (typeof REMINDER_KINDS)[number];
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  analyticsOn: true,
  reminderTime: '21:00',
  reminderKinds: [...REMINDER_KINDS],
  reservationsPhone: '',
  theme: 'system',
  isSharedPhone: false,
};

export function updateSettings(data: PlayerData, changes: Partial<Settings>): PlayerData {
  return { ...data, settings: { ...data.settings, ...changes } };
}
