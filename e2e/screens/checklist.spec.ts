import { CHECKLIST_ITEMS } from '../../src/features/checklist/domain/checklistItems';
import { buildOnboardData } from '../../test/builders/playerBuilders';
import { defineScreenState } from '../support/defineScreenState';
import { openApp, openAppWithData, openTab, press } from '../support/fixtures';

const CHECKLIST_IN_PROGRESS = [
  ...CHECKLIST_ITEMS.start.map(({ id }) => ({ itemId: id, phase: 'start', done: true })),
  ...CHECKLIST_ITEMS.play.slice(0, 2).map(({ id }) => ({ itemId: id, phase: 'play', done: true })),
];

async function openChecklist(page, expandedPhaseName) {
  await openTab(page, 'Checklist');
  await page.getByRole('button', { name: expandedPhaseName, expanded: true }).waitFor();
}

async function openChecklistInProgress(page) {
  await openAppWithData(page, buildOnboardData([310], { checklist: CHECKLIST_IN_PROGRESS }));
  await openChecklist(page, 'While you play');
}

defineScreenState('checklist-getting-started', async (page) => {
  await openApp(page, 'fresh-install');
  await openChecklist(page, 'Getting started');
});

defineScreenState('checklist-while-you-play', openChecklistInProgress);

defineScreenState('checklist-redeeming', async (page) => {
  await openApp(page, 'at-home');
  await openChecklist(page, 'Redeeming');
});

defineScreenState('checklist-cashing-out', async (page) => {
  await openApp(page, 'last-night');
  await openChecklist(page, 'Cashing out');
});

defineScreenState('checklist-reset', async (page) => {
  await openChecklistInProgress(page);
  await press(page, 'Reset');
  await page.getByRole('alertdialog').waitFor();
});
