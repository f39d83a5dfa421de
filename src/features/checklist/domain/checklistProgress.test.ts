import { buildPlayerData } from '../../../../test/builders/playerBuilders';
import { CHECKLIST_ITEMS } from './checklistItems';
import { countItems, formatItemCounts, toggleItem } from './checklistProgress';

it('gives every item its own id', () => {
  const ids = Object.values(CHECKLIST_ITEMS).flatMap((items) => items.map(({ id }) => id));
  expect(new Set(ids).size).toBe(ids.length);
});

it('keeps one state for an item that is ticked and unticked', () => {
  const tickedData = toggleItem(buildPlayerData(), 'start', 'set-budget');
  expect(toggleItem(tickedData, 'start', 'set-budget').checklist).toEqual([
    { itemId: 'set-budget', phase: 'start', done: false },
  ]);
});

it('does not count a stored item that the list does not have', () => {
  const checklist = [{ itemId: 'unknown', phase: 'start', done: true }];
  expect(formatItemCounts(countItems(checklist, ['start']))).toBe('0 of 4 done');
});

it('says when all items of a phase are done', () => {
  const checklist = CHECKLIST_ITEMS.play.map(({ id }) => ({
    itemId: id,
    phase: 'play',
    done: true,
  }));
  expect(formatItemCounts(countItems(checklist, ['play']))).toBe('All 4 done');
});
