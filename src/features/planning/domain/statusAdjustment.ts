import * as z from 'zod/mini';

import { holderNameSchema, isSameHolder, type HolderName } from '../../player/domain/holder';
import type { PlayerData } from '../../player/domain/playerData';

export const MAX_ADJUSTMENT_POINTS = 9_999_999;

/** Digits, with or without a separator between thousands: "1200", "1,200", "1.200", "1 200". */
const WHOLE_NUMBER_PATTERN = /^(\d*|\d{1,3}([,.\s]\d{3})+)$/;

const adjustmentPointsSchema = z.int().check(z.gte(0), z.lte(MAX_ADJUSTMENT_POINTS));

/** Points of one holder and program year that no cruise's log contains. */
export const statusAdjustmentSchema = z.object({
  holderName: holderNameSchema,
  /** The calendar year in which the program year starts. */
  startYear: z.int(),
  points: adjustmentPointsSchema,
});

type StatusAdjustment = z.infer<typeof statusAdjustmentSchema>;

/** Empty text is 0. Returns null unless `text` is a whole number up to `MAX_ADJUSTMENT_POINTS`. */
export function parseAdjustmentPoints(text: string): number | null {
  if (!WHOLE_NUMBER_PATTERN.test(text.trim())) {
    return null;
  }
  return adjustmentPointsSchema.safeParse(Number(text.replace(/\D/g, ''))).data ?? null;
}

export function findStatusAdjustment(
  adjustments: StatusAdjustment[],
  holderName: HolderName,
  startYear: number,
): StatusAdjustment | undefined {
  return adjustments.find(
    (adjustment) =>
      adjustment.startYear === startYear && isSameHolder(adjustment.holderName, holderName),
  );
}

/** Replaces the adjustment of the same holder and year. Zero points removes it. */
export function saveStatusAdjustment(data: PlayerData, adjustment: StatusAdjustment): PlayerData {
  const { holderName, startYear, points } = adjustment;
  const replaced = findStatusAdjustment(data.statusAdjustments, holderName, startYear);
  const others = data.statusAdjustments.filter((existing) => existing !== replaced);
  return { ...data, statusAdjustments: points === 0 ? others : [...others, adjustment] };
}
