import { screen, waitFor } from '@testing-library/react-native';

import { buildBundle, SAILINGS } from '../../../test/builders/catalogBuilders';
import {
  buildCabinTarget,
  buildGoal,
  buildTierTarget,
} from '../../../test/builders/planningBuilders';
import {
  buildCruise,
  buildNightLogs,
  buildOnboardData,
  buildPlayerData,
} from '../../../test/builders/playerBuilders';
import { buildSavedSailing } from '../../../test/builders/sailingBuilders';
import { launchApp } from '../../../test/launchApp';
import { enterText, press } from '../../../test/userActions';

const { western, southern } = SAILINGS;
const cruiseId = buildCruise().id;

async function launchScreen(routeName, params, options) {
  const app = await launchApp(options);
  await app.navigate(routeName, params);
  return app;
}

describe('a goal', () => {
  function launchCruise(cruiseFields, options = {}) {
    const cruise = buildCruise(cruiseFields);
    const data = buildPlayerData({ cruises: [cruise], nightLogs: buildNightLogs([1760], cruise) });
    return launchScreen('CruiseDetail', { cruiseId }, { data, ...options });
  }

  function launchSailing(cruises, options = {}) {
    return launchScreen(
      'SailingDetail',
      { sailing: western, bundleCode: '2701C' },
      { data: buildPlayerData({ cruises }), ...options },
    );
  }

  function waitForStoredGoals(app, expectedGoals) {
    return waitFor(() =>
      expect(app.readStoredData().cruises.map(({ goal }) => goal)).toMatchObject(expectedGoals),
    );
  }

  test('shows the points left and their wager', async () => {
    await launchCruise({ goal: buildGoal(buildTierTarget('03')) });
    expect(await screen.findByText(/about \$23,700 through the slots/)).toBeOnTheScreen();
  });

  test('shows as reached', async () => {
    await launchCruise({ goal: buildGoal(buildTierTarget('06')) });
    expect(await screen.findByText('Goal reached')).toBeOnTheScreen();
  });

  test('shows no wager once the cruise is over', async () => {
    await launchCruise({ goal: buildGoal(buildTierTarget('03')) }, { now: '2027-01-20T12:00' });
    await screen.findByText('Ended 4,740 points below');
    expect(screen.queryByText(/through the slots/)).toBeNull();
  });

  test('keeps its stored tier if no chart can be loaded', async () => {
    await launchCruise({ goal: buildGoal(buildCabinTarget('Balcony')) }, { fault: 'offline' });
    await screen.findByText('Connect to load this offer.');
    expect(screen.getByText('240 points to go')).toBeOnTheScreen();
  });

  test('is set from the Tier Chart', async () => {
    const app = await launchScreen('TierChart', { cruiseId }, { data: buildOnboardData([1760]) });
    await press('Set a goal');
    await press(/^Tier 05/, 'radio');
    await waitForStoredGoals(app, [{ target: { tierCode: '05' } }]);
  });

  test('changes to another tier', async () => {
    const app = await launchCruise({ goal: buildGoal(buildTierTarget('05')) });
    await press('Change or remove goal');
    await press(/^Tier 03/, 'radio');
    await waitForStoredGoals(app, [{ target: { tierCode: '03' } }]);
  });

  test('is removed', async () => {
    const app = await launchCruise({ goal: buildGoal(buildTierTarget('05')) });
    await press('Change or remove goal');
    await press('Remove goal');
    await waitForStoredGoals(app, [null]);
  });

  test('returns when its removal is undone', async () => {
    const app = await launchCruise({ goal: buildGoal(buildTierTarget('05')) });
    await press('Change or remove goal');
    await press('Remove goal');
    await press('Undo');
    await waitForStoredGoals(app, [{ target: { tierCode: '05' } }]);
  });

  describe('on a newly published chart', () => {
    const februaryBundle = buildBundle({
      code: '2702C',
      tiers: [{ code: '05', minPoints: 2500, rewards: [] }],
    });

    async function publishChart() {
      const app = await launchCruise({
        sailDate: '2027-02-01',
        goal: buildGoal(buildTierTarget('05'), buildBundle(), true),
      });
      await app.waitForStoredFile('bundle-2701C.json');
      app.server.bundles.push(februaryBundle);
      await app.returnToForeground();
      await screen.findByText('The February chart replaced the preview');
      return app;
    }

    test('says what changed, also after a restart', async () => {
      const app = await publishChart();
      await app.restart();
      await app.navigate('CruiseDetail', { cruiseId });
      expect(await screen.findByLabelText('Tier 05 · 2,500 points')).toBeOnTheScreen();
      expect(screen.getByLabelText('Tier 05 · 2,000 points')).toBeOnTheScreen();
    });

    test('hides the notice once it is acknowledged', async () => {
      await publishChart();
      await press('Got it');
      expect(screen.queryByText('The February chart replaced the preview')).toBeNull();
    });
  });

  test('for a cabin resolves on the chart of the cruise, not on the browsed one', async () => {
    const shortCruiseBundle = buildBundle({
      code: '2701A',
      tiers: [
        { code: '04', minPoints: 3000, rewards: [{ cabinType: 'Balcony', sailings: [western] }] },
      ],
    });
    const app = await launchSailing([buildCruise({ nights: 4 })], {
      bundles: [buildBundle(), shortCruiseBundle],
    });
    await press(/^Set a cabin as your goal/);
    await press(/^Balcony/, 'radio');
    await waitForStoredGoals(app, [
      { resolution: { chart: { code: '2701A' }, tier: { code: '04' } } },
    ]);
  });

  test('for a cabin goes to the cruise that the player chooses', async () => {
    const app = await launchSailing([
      buildCruise(),
      buildCruise({ id: 'cruise-2', shipName: 'Aurora Bay', sailDate: '2027-01-20' }),
    ]);
    await press(/^Set a cabin as your goal/);
    await press(/^Aurora Bay/);
    await press(/^Balcony/, 'radio');
    await waitForStoredGoals(app, [null, { target: { cabinType: 'Balcony' } }]);
  });

  test('for a cabin is not offered without an upcoming or current cruise', async () => {
    await launchSailing([buildCruise({ sailDate: '2026-12-01' })]);
    await screen.findByLabelText(/^Tier 03, .*Junior Suite/);
    expect(screen.queryByText('Set a cabin as your goal')).toBeNull();
  });

  test('is set from the sailings of a tier', async () => {
    const app = await launchScreen(
      'BrowseSailings',
      { offerCode: '2701C03', cruiseId },
      { data: buildOnboardData([1760]) },
    );
    await press(/^Set Tier 03 as your goal/);
    await waitForStoredGoals(app, [{ target: { tierCode: '03' } }]);
  });
});

describe('Compare Tiers', () => {
  function launchComparison(options = {}) {
    return launchScreen(
      'TierComparison',
      { cruiseId },
      { data: buildOnboardData([1760]), ...options },
    );
  }

  test('gives the wager on slots and on video poker', async () => {
    await launchComparison();
    expect(
      await screen.findByText('240 points is about $1,200 through the slots'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Or about $2,400 on video poker')).toBeOnTheScreen();
  });

  test('counts the sailings for a chosen higher tier', async () => {
    await launchComparison();
    await press('Compare with: Tier 05');
    await press(/^Tier 03/, 'radio');
    expect(await screen.findByLabelText('Dropped: 1 sailing')).toBeOnTheScreen();
  });

  test('shows both rewards of a saved sailing', async () => {
    await launchComparison({
      data: buildOnboardData([1760], { savedSailings: [buildSavedSailing(southern)] }),
    });
    expect(await screen.findByLabelText('Ocean View · 2 fares · $50 free play')).toBeOnTheScreen();
    expect(screen.getByLabelText('Balcony · 2 fares · $100 free play')).toBeOnTheScreen();
  });

  test('says when the chart is a preview', async () => {
    await launchComparison({
      data: buildPlayerData({ cruises: [buildCruise({ sailDate: '2027-05-16' })] }),
    });
    expect(await screen.findByText('Preview from the January chart')).toBeOnTheScreen();
  });

  test('has nothing to compare at the top tier', async () => {
    await launchComparison({ data: buildOnboardData([7000]) });
    expect(await screen.findByRole('heading', { name: 'Top tier' })).toBeOnTheScreen();
  });

  test('counts nothing if a list is missing', async () => {
    await launchComparison({
      bundles: [buildBundle({ tiers: [{ code: '05', minPoints: 2000, rewards: null }] })],
    });
    await screen.findByText('List not available');
    expect(screen.queryByLabelText(/^Dropped/)).toBeNull();
  });

  test('shows a skeleton while the chart loads', async () => {
    await launchComparison({ fault: 'delayed' });
    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('asks for a connection if nothing is stored', async () => {
    await launchComparison({ fault: 'offline' });
    expect(
      await screen.findByRole('heading', { name: 'Connect to load this offer.' }),
    ).toBeOnTheScreen();
  });

  test('leads to Tier Chart if the cruise has no chart', async () => {
    const app = await launchComparison({ bundles: [] });
    await press('Open Tier Chart');
    expect(app.getRouteName()).toBe('TierChart');
  });

  test('works from the stored chart in airplane mode', async () => {
    const app = await launchComparison();
    await app.waitForStoredFile('bundle-2701C.json');
    await app.setAirplaneMode(true);
    await app.restart();
    await app.navigate('TierComparison', { cruiseId });
    await screen.findByText('Saved copy from Jan 10');
    expect(screen.getByLabelText('Upgraded: 3 sailings')).toBeOnTheScreen();
  });
});

describe('Annual Status', () => {
  async function enterAdjustment(yearName, text) {
    await press(new RegExp(`^${yearName} program year, play`));
    await enterText('Points not logged', text);
    await press('Save');
  }

  function launchStatus(options = {}) {
    return launchScreen('AnnualStatus', undefined, { data: buildOnboardData([1760]), ...options });
  }

  test('is absent from the home screen until a night is logged', async () => {
    await launchApp({ data: buildOnboardData([]) });
    await screen.findByText('800 points to Tier 08');
    expect(screen.queryByText('Annual status')).toBeNull();
  });

  test('opens from the home screen with no holder label for a single player', async () => {
    await launchApp({ data: buildOnboardData([1760]) });
    await press(/^Choice status/);
    await screen.findByText('740 points to Prime');
    expect(screen.queryByText('Me')).toBeNull();
  });

  test('opens the status of the holder whose row is pressed', async () => {
    const partnerCruise = buildCruise({ id: 'cruise-2', holderName: 'Partner' });
    const nightLogs = [...buildNightLogs([1760]), ...buildNightLogs([500], partnerCruise)];
    await launchApp({
      data: buildPlayerData({ cruises: [buildCruise(), partnerCruise], nightLogs }),
    });
    await press(/^Partner · Choice status/);
    expect(await screen.findByText('2,000 points to Prime')).toBeOnTheScreen();
  });

  test('shows a skeleton while the program loads', async () => {
    await launchStatus({ fault: 'delayed' });
    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads on Retry after a failure with nothing stored', async () => {
    const app = await launchStatus({ fault: 'offline' });
    await screen.findByText('Connect to see your status');
    app.server.fault = null;
    await press('Retry');
    expect(await screen.findByText('740 points to Prime')).toBeOnTheScreen();
  });

  test('counts an adjustment for this year', async () => {
    await launchStatus();
    await enterAdjustment('This', '1,000');
    expect(await screen.findByText('Holds until Mar 31, 2028')).toBeOnTheScreen();
  });

  test('holds a status from an adjustment for last year', async () => {
    await launchStatus();
    await enterAdjustment('Last', '3000');
    expect(await screen.findByText('Holds until Mar 31, 2027')).toBeOnTheScreen();
  });

  test('keeps a typed adjustment if the player declines to discard it', async () => {
    await launchStatus();
    await press(/^This program year, play/);
    await enterText('Points not logged', '500');
    await press('Close');
    await press('Keep editing');
    expect(await screen.findByLabelText('Points not logged')).toHaveDisplayValue('500');
  });

  test('rejects an adjustment that is not a whole number', async () => {
    const app = await launchStatus();
    await enterAdjustment('This', '12.5');
    expect(await screen.findByRole('alert', { name: /^Enter whole points/ })).toBeOnTheScreen();
    expect(app.readStoredData().statusAdjustments).toEqual([]);
  });
});
