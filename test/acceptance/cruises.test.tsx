import { screen } from '@testing-library/react-native';

import { buildCruise, buildOnboardData, buildPlayerData } from '../builders/playerBuilders';
import { launchApp } from '../launchApp';
import { describeWithSamples, readSampleBundle } from '../sampleCatalog';
import { enterDigits, enterText, pickValue, press } from '../userActions';

async function addCruise(shipName, sailDate) {
  await press('Add a cruise');
  await enterText('Ship', shipName);
  await pickValue('Sail date', sailDate);
  await press('Save');
}

async function logTonight(digits) {
  await press('Log Tonight');
  await enterDigits(digits);
  await press('Save');
}

async function listTierLabels() {
  const rows = await screen.findAllByRole('button', { name: /^Tier \w+, [\d,]+ points/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

test('acceptance check 1: a fresh install shows the empty state and no sign-in prompt', async () => {
  await launchApp();

  expect(await screen.findByText('Add your first cruise')).toBeOnTheScreen();
  expect(screen.queryByText(/sign[ -]?(in|up)|log[ -]?in\b|password/i)).toBeNull();
});

test('acceptance check 2: a total of 1,200 shows the tier and progress of the chart', async () => {
  await launchApp();
  await addCruise('Ocean Star', '2027-01-08');

  await logTonight('1200');

  expect(await screen.findByText('300 points to Tier 06')).toBeOnTheScreen();
  expect(screen.getByText('Tier 07')).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', { name: '300 points to Tier 06' }),
  ).toHaveAccessibilityValue({ now: 0 });
});

test('acceptance check 3: a lower total shows a warning and the points stay at 1,200', async () => {
  const app = await launchApp({ data: buildOnboardData([1200]), now: '2027-01-08T22:00' });

  await press('Log Tonight');
  await enterDigits('900');
  expect(screen.getByText('Lower than your last total, 1,200')).toBeOnTheScreen();
  await press('Save');

  expect(
    await screen.findByRole('button', { name: /^Ocean Star.* 1,200 points/ }),
  ).toBeOnTheScreen();
  expect(app.readStoredData().nightLogs.map((log) => log.machineTotal)).toEqual([1200, 900]);
});

test('acceptance check 4: an upcoming cruise lists all tiers top-down with their cabins', async () => {
  await launchApp({
    data: buildPlayerData({ cruises: [buildCruise({ sailDate: '2027-05-16' })] }),
  });

  await press(/^Ocean Star/);
  await press('Tier Chart');

  expect(await listTierLabels()).toEqual([
    'Tier 03, 6,500 points, Junior Suite',
    'Tier 05, 2,000 points, Balcony',
    'Tier 06, 1,500 points, Ocean View, Interior',
    'Tier 07, 1,200 points, Interior',
    'Tier 08, 800 points, Interior, 800 to go',
  ]);
});

test('acceptance check 7: in airplane mode an opened chart shows with its date', async () => {
  const app = await launchApp({ data: buildOnboardData([1200]), now: '2027-01-08T20:00' });
  await press(/^Ocean Star/);
  await press('Tier Chart');
  await app.waitForStoredFile('bundle-2701C.json');

  await app.setAirplaneMode(true);
  await app.setTime('2027-01-10T20:00');
  await app.restart();
  await press(/^Ocean Star/);
  await press('Tier Chart');

  expect(await screen.findByText('Saved copy from Jan 8')).toBeOnTheScreen();
  expect(await listTierLabels()).toHaveLength(5);
});

describeWithSamples('with the real July 2026 chart', () => {
  test('1,760 points are Tier 06 of 13, with 240 points to Tier 05', async () => {
    await launchApp({ bundles: [readSampleBundle('2607C')] });
    await addCruise('Freedom of the Seas', '2026-07-12');

    await logTonight('1760');

    expect(await screen.findByText('240 points to Tier 05')).toBeOnTheScreen();
    expect(screen.getByText('Tier 06')).toBeOnTheScreen();
    await press('Tier Chart');
    expect(await listTierLabels()).toHaveLength(13);
  });
});
