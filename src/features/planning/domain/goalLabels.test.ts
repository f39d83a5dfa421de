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
  function resolve({
    code = '2701C',
    isPreview = false,
    target = buildCabinTarget('Balcony'),
    ...tier
  } = {}) {
    return buildGoal(target, buildBundle({ code, tiers: [{ ...balconyTier, ...tier }] }), isPreview)
      .resolution;
  }

  test('returns null if nothing changed', () => {
    expect(describeGoalChange(resolve(), resolve())).toBeNull();
  });

  test('gives both thresholds when the published chart replaces a preview', () => {
    const target = buildTierTarget('05');
    expect(
      describeGoalChange(
        resolve({ target, isPreview: true }),
        resolve({ target, code: '2702C', minPoints: 2500 }),
      ),
    ).toEqual({
      title: 'The February chart replaced the preview',
      message: 'Before: Tier 05 at 2,000 points.\nNow: Tier 05 at 2,500 points.',
    });
  });

  test('confirms a goal that a new chart leaves unchanged', () => {
    expect(describeGoalChange(resolve(), resolve({ code: '2702C' })).message).toBe(
      'No change to your goal: Tier 05 at 2,000 points (Balcony, 2 fares).',
    );
  });

  test('reports a lost fare at the same tier', () => {
    const rewards = [{ cabinType: 'Balcony', coveredGuestCount: 1, sailings: [western] }];
    expect(describeGoalChange(resolve(), resolve({ rewards })).message).toContain(
      'Now: Tier 05 at 2,000 points (Balcony, 1 fare).',
    );
  });

  test.each([
    ['Not offered', []],
    ['List not available', null],
  ])('reports a goal that became "%s"', (expectedText, rewards) => {
    expect(describeGoalChange(resolve(), resolve({ rewards })).message).toContain(
      `Now: ${expectedText}.`,
    );
  });

  test.each([
    ['This cruise now uses the January chart (2701A)', { code: '2701A' }],
    ['The preview is now from the February chart (2702C)', { code: '2702C', isPreview: true }],
    ['The January chart was updated', { minPoints: 2100 }],
  ])('names the cause "%s"', (expectedTitle, options) => {
    expect(describeGoalChange(resolve(), resolve(options)).title).toBe(expectedTitle);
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

  test('gives the tier and the covered fares of a cabin goal', () => {
    expect(listNotes(buildCabinTarget('Interior'))).toEqual([
      expect.stringContaining('Tier 07 at 1,200 points (Interior, 1 fare)'),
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
