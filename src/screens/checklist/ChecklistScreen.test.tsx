import { screen } from '@testing-library/react-native';

import {
  buildCertificate,
  buildOnboardData,
  buildPlayerData,
} from '../../../test/builders/playerBuilders';
import { launchApp } from '../../../test/launchApp';
import { openTab, press } from '../../../test/userActions';

const TICKED_CHECKLIST = [{ itemId: 'insert-card', phase: 'play', done: true }];

async function openChecklist(data = buildOnboardData()) {
  const app = await launchApp({ data });
  await openTab('Checklist');
  return app;
}

it('opens only the current phase', async () => {
  await openChecklist();
  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/While you play/);
});

it('opens the next phase when it begins', async () => {
  const app = await openChecklist();
  await app.setTime('2027-01-13T18:00');
  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/Cashing out/);
});

it('expands another phase on a tap', async () => {
  await openChecklist();
  await press(/Cashing out/);
  expect(screen.getByRole('checkbox', { name: /future-cruise desk/ })).toBeOnTheScreen();
});

it('keeps a ticked item after a restart', async () => {
  const app = await openChecklist();
  await press(/Put your card in/, 'checkbox');
  await app.restart();
  await openTab('Checklist');
  expect(screen.getByRole('checkbox', { name: /Put your card in/ })).toBeChecked();
});

it('unticks everything on a confirmed reset', async () => {
  await openChecklist(buildOnboardData([], { checklist: TICKED_CHECKLIST }));
  await press('Reset');
  await press('Reset checklist');
  expect(await screen.findByText('0 of 17 done')).toBeOnTheScreen();
});

it('keeps the ticks if the reset is canceled', async () => {
  await openChecklist(buildOnboardData([], { checklist: TICKED_CHECKLIST }));
  await press('Reset');
  await press('Cancel');
  expect(await screen.findByText('1 of 17 done')).toBeOnTheScreen();
});

it.each([
  ['Add a cruise', 'CruiseForm', buildPlayerData()],
  ['Log tonight', 'LogNight', buildOnboardData()],
  ['Browse sailings', 'BrowseSailings', buildPlayerData({ certificates: [buildCertificate()] })],
])('links %s to %s', async (label, expectedRouteName, data) => {
  const app = await openChecklist(data);
  await press(label);
  expect(app.getRouteName()).toBe(expectedRouteName);
});
