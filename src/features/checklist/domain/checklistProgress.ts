import type { PlayerData } from '../../player/domain/playerData';
import { CHECKLIST_ITEMS } from './checklistItems';
import type { ChecklistPhase, ChecklistState } from './checklistState';

export function isItemDone(checklist: ChecklistState[], itemId: string): boolean {
  return checklist.some((state) => state.itemId === itemId && state.done);
}

export function countItems(
  checklist: ChecklistState[],
  phases: readonly ChecklistPhase[],
): { doneCount: number; itemCount: number } {
  const items = phases.flatMap((phase) => CHECKLIST_ITEMS[phase]);
  return {
    doneCount: items.filter((item) => isItemDone(checklist, item.id)).length,
    itemCount: items.length,
  };
}

/** "2 of 4 done" or "All 4 done" */
export function formatItemCounts({ doneCount, itemCount }: ReturnType<typeof countItems>): string {
  return doneCount === itemCount ? `All ${itemCount} done` : `${doneCount} of ${itemCount} done`;
}

export function toggleItem(data: PlayerData, phase: ChecklistPhase, itemId: string): PlayerData {
  const otherStates = data.checklist.filter((state) => state.itemId !== itemId);
  const done = !isItemDone(data.checklist, itemId);
  return { ...data, checklist: [...otherStates, { itemId, phase, done }] };
}

export function resetChecklist(data: PlayerData): PlayerData {
  return { ...data, checklist: [] };
}
