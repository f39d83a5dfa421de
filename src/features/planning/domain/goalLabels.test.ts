import { buildBundle, buildSailing, SAILINGS } from '../../../../test/builders/catalogBuilders';
import {
  buildCabinTarget,
  buildGoal,
  buildGoalSource,
  buildTierTarget,
} from '../../../../test/builders/planningBuilders';
import { buildCruise } from '../../../../test/builders/playerBuilders';
import { describeGoalChange, listGoalNotes } from './goalLabels';
import { resolveGoal } from './goalResolution';

const { western, southern } = SAILINGS;
const balconyTier = {
  code: '05',
  minPoints: 2000,
  rewards: [{ cabinType: 'Balcony', sailings: [western] }],
};

describe('describeGoalChange', () => {
  function buildBalconyGoal({ code = '2701C', isPreview = false, ...tier }) {
    const bundle = buildBundle({ code, tiers: [{ ...balconyTier, ...tier }] });
    return buildGoal(buildCabinTarget('Balcony'), bundle, isPreview);
  }

  function describeChange(previousOptions, currentOptions) {
    return describeGoalChange(
      buildBalconyGoal(previousOptions),
      buildBalconyGoal(currentOptions).resolution,
    );
  }

  test('returns null if nothing changed', () => {
    expect(describeChange({}, {})).toBeNull();
  });

  test('gives both thresholds when the published chart replaces a preview', () => {
    expect(describeChange({ isPreview: true }, { code: '2702C', minPoints: 2500 })).toEqual({
      cause: 'The February chart replaced the preview',
      previousText: 'Tier 05 · 2,000 points · 2 fares',
      currentText: 'Tier 05 · 2,500 points · 2 fares',
    });
  });

  test('has no previous text if a new chart gives the same result', () => {
    expect(describeChange({}, { code: '2702C' }).previousText).toBeNull();
  });

  test.each([
    [
      'Tier 05 · 2,000 points · 1 fare',
      [{ cabinType: 'Balcony', coveredGuestCount: 1, sailings: [western] }],
    ],
    [
      'Tier 05 · 2,000 points · Junior Suite · 2 fares',
      [{ cabinType: 'Junior Suite', sailings: [western] }],
    ],
    ['Not offered', []],
    ['List not available', null],
  ])('reports a goal that became "%s"', (expectedText, rewards) => {
    expect(describeChange({}, { rewards }).currentText).toBe(expectedText);
  });

  test.each([
    ['This cruise now uses the January chart (2701A)', { code: '2701A' }],
    ['The preview is now from the February chart (2702C)', { code: '2702C', isPreview: true }],
    ['The January chart was updated', { minPoints: 2100 }],
  ])('names the cause "%s"', (expectedCause, options) => {
    expect(describeChange({}, options).cause).toBe(expectedCause);
  });
});

describe('listGoalNotes', () => {
  function listNotes(target, { tiers = undefined, points = 0 } = {}) {
    const source = buildGoalSource(buildBundle({ tiers }));
    return listGoalNotes({
      cruise: buildCruise(),
      target,
      resolution: resolveGoal(target, source),
      source,
      points,
    });
  }

  test('is empty for a resolved tier goal', () => {
    expect(listNotes(buildTierTarget('05'))).toEqual([]);
  });

  test('names a tier that the chart lacks', () => {
    expect(listNotes(buildTierTarget('02A'))).toEqual(['The January chart has no Tier 02A.']);
  });

  test('relates the fares of a cabin goal to the guests of the cruise', () => {
    expect(listNotes(buildCabinTarget('Interior'))).toEqual([
      expect.stringContaining('1 of your 2 guests'),
    ]);
  });

  test('says that no tier books a cabin if every list is complete', () => {
    expect(listNotes(buildCabinTarget('Grand Suite'))).toEqual([
      expect.stringContaining('No tier of the January chart'),
    ]);
  });

  test('says that it cannot tell if a list is missing', () => {
    expect(
      listNotes(buildCabinTarget('Balcony'), { tiers: [{ ...balconyTier, rewards: null }] }),
    ).toEqual([expect.stringContaining('can’t tell yet')]);
  });

  test('mentions a lower tier whose list is missing', () => {
    const tiers = [balconyTier, { code: '06', minPoints: 1500, rewards: null }];
    expect(listNotes(buildCabinTarget('Balcony'), { tiers })).toContainEqual(
      expect.stringContaining('A lower tier may book it'),
    );
  });

  test('warns if the tier that the player reached drops the sailing', () => {
    expect(listNotes(buildCabinTarget('Balcony', southern), { points: 7000 })).toContainEqual(
      expect.stringContaining('Your Tier 03 doesn’t list this cabin'),
    );
  });

  test('warns if the sailing leaves before the cruise ends', () => {
    const sailing = buildSailing({ sailDate: '2027-01-12' });
    const tiers = [{ ...balconyTier, rewards: [{ sailings: [sailing] }] }];
    expect(listNotes(buildCabinTarget('Interior', sailing), { tiers })).toContainEqual(
      expect.stringContaining('leaves before your cruise ends'),
    );
  });
});
