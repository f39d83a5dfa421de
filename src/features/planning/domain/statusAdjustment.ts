import * as z from 'zod/mini';

import { holderNameSchema } from '../../player/domain/holder';

/** Points of one holder and program year that no cruise's log contains. */
export const statusAdjustmentSchema = z.object({
  holderName: holderNameSchema,
  /** The calendar year in which the program year starts. */
  startYear: z.int(),
  points: z.int(),
});

export type StatusAdjustment = z.infer<typeof statusAdjustmentSchema>;
