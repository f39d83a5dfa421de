import * as z from 'zod/mini';

export const CHECKLIST_PHASES = ['start', 'play', 'redeem', 'cashout'] as const;

export const checklistStateSchema = z.object({
  itemId: z.string(),
  phase: z.enum(CHECKLIST_PHASES),
  done: z.boolean(),
});

export type ChecklistPhase = (typeof CHECKLIST_PHASES)[number];
export type ChecklistState = z.infer<typeof checklistStateSchema>;
