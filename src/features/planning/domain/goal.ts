import * as z from 'zod/mini';

import { calendarMonthSchema } from '../../../core/dates/dateSchemas';
import { sailingDetailsSchema } from '../../offers/domain/catalogSchemas';

const goalTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('tier'), tierCode: z.string(), tierName: z.string() }),
  z.object({ kind: z.literal('cabin'), sailing: sailingDetailsSchema, cabinType: z.string() }),
]);

const goalTierSchema = z.object({ code: z.string(), name: z.string(), minPoints: z.int() });

const goalResolutionSchema = z.object({
  chart: z.object({ code: z.string(), month: calendarMonthSchema, series: z.string() }),
  isPreview: z.boolean(),
  /** Null if no tier of the chart is known to meet the target. */
  tier: z.nullable(goalTierSchema),
  /** What `tier` gives on a cabin target's sailing. */
  reward: z.nullable(z.object({ cabinType: z.string(), coveredGuestCount: z.int() })),
  /** True if a missing or partial list could meet the target with fewer points, or at all. */
  hasIncompleteLists: z.boolean(),
});

export const goalSchema = z.object({
  target: goalTargetSchema,
  /** The resolution that the player last acknowledged. */
  resolution: goalResolutionSchema,
});

export type Goal = z.infer<typeof goalSchema>;
export type GoalTarget = z.infer<typeof goalTargetSchema>;
export type CabinTarget = Extract<GoalTarget, { kind: 'cabin' }>;
export type GoalTier = z.infer<typeof goalTierSchema>;
export type GoalResolution = z.infer<typeof goalResolutionSchema>;
