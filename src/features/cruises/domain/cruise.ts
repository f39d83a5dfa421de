import * as z from 'zod/mini';

import {
  calendarDateSchema,
  calendarMonthSchema,
  timestampSchema,
} from '../../../core/dates/dateSchemas';
import { goalSchema } from '../../planning/domain/goal';
import { holderNameSchema } from '../../player/domain/holder';

export const MIN_NIGHTS = 1;
export const MAX_NIGHTS = 30;
export const MIN_GUESTS = 1;
export const MAX_GUESTS = 4;
export const MAX_SHIP_NAME_LENGTH = 100;
export const MAX_MACHINE_TOTAL = 9_999_999;

export const cruiseSchema = z.object({
  id: z.string(),
  /** The catalog's id, or an empty string for a typed ship name. */
  shipId: z.string(),
  shipName: z.string().check(z.minLength(1)),
  sailDate: calendarDateSchema,
  nights: z.int().check(z.gte(MIN_NIGHTS), z.lte(MAX_NIGHTS)),
  guests: z.int().check(z.gte(MIN_GUESTS), z.lte(MAX_GUESTS)),
  createdAt: timestampSchema,
  /** Known if the cruise matches a catalog sailing. Selects the illustration. */
  region: z.nullable(z.string()),
  /** Set if the player overrode the chart that the sail date and the length imply. */
  chosenChart: z.nullable(z.object({ month: calendarMonthSchema, series: z.string() })),
  holderName: holderNameSchema,
  goal: z.nullable(goalSchema),
});

export const nightLogSchema = z.object({
  id: z.string(),
  cruiseId: z.string(),
  date: calendarDateSchema,
  machineTotal: z.int().check(z.gte(0), z.lte(MAX_MACHINE_TOTAL)),
});

export type Cruise = z.infer<typeof cruiseSchema>;
export type NightLog = z.infer<typeof nightLogSchema>;

/** The fields that the cruise form edits. */
export type CruiseDraft = Omit<Cruise, 'id' | 'createdAt' | 'chosenChart' | 'goal'>;

export function createCruise(draft: CruiseDraft, id: string, now: Date): Cruise {
  return { ...draft, id, createdAt: now.toISOString(), chosenChart: null, goal: null };
}
