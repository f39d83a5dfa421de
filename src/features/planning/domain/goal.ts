import * as z from 'zod/mini';

import { sailingDetailsSchema } from '../../offers/domain/catalogSchemas';

const goalTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('tier'), tierCode: z.string() }),
  z.object({ kind: z.literal('cabin'), sailing: sailingDetailsSchema, cabinType: z.string() }),
]);

const goalResolutionSchema = z.object({
  chartCode: z.string(),
  /** Null if no tier of the chart meets the target. */
  tier: z.nullable(z.object({ code: z.string(), name: z.string(), minPoints: z.int() })),
});

export const goalSchema = z.object({
  target: goalTargetSchema,
  /** The resolution that the player last saw. */
  resolution: goalResolutionSchema,
});

export type Goal = z.infer<typeof goalSchema>;
