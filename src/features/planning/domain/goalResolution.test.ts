import { buildBundle, buildSailing, SAILINGS } from '../../../../test/builders/catalogBuilders';
import {
  buildCabinTarget,
  buildGoal,
  buildGoalSource,
  buildTierTarget,
} from '../../../../test/builders/planningBuilders';
import { buildCruise, TODAY } from '../../../../test/builders/playerBuilders';
import { describeWithSamples, readSampleBundle } from '../../../../test/sampleCatalog';
import {
  findTierWithoutGoalCabin,
  listGoalCabinTypes,
  listGoalCruises,
  listGoalTiers,
  resolveGoal,
} from './goalResolution';

const { western, southern, cabo, alaska } = SAILINGS;
const source = buildGoalSource();

/** Each argument is one tier's fields, from Tier 01 at the top down. */
function buildSource(...tiers) {
  return buildGoalSource(
    buildBundle({
      tiers: tiers.map((tier, index) => ({
        code: `0${index + 1}`,
        minPoints: 9000 - 1000 * index,
        ...tier,
      })),
    }),
  );
}

function buildList(cabinType, overrides = {}) {
  return { rewards: [{ cabinType, sailings: [western], ...overrides }] };
}

describe('a tier goal', () => {
  test('takes the threshold of its tier', () => {
    expect(resolveGoal(buildTierTarget('05'), source).tier).toEqual({
      code: '05',
      name: 'Tier 05',
      minPoints: 2000,
    });
  });

  test('has no tier on a chart that lacks its code', () => {
    expect(resolveGoal(buildTierTarget('02A'), source).tier).toBeNull();
  });
});

describe('a cabin goal', () => {
  test('resolves to the lowest tier that books the cabin', () => {
    expect(resolveGoal(buildCabinTarget('Ocean View'), source)).toMatchObject({
      tier: { code: '06' },
      reward: { cabinType: 'Ocean View', coveredGuestCount: 2 },
      hasIncompleteLists: false,
    });
  });

  test('accepts a better cabin', () => {
    expect(resolveGoal(buildCabinTarget('Ocean View', alaska), source)).toMatchObject({
      tier: { code: '05' },
      reward: { cabinType: 'Balcony' },
    });
  });

  test('skips the tiers that do not list the sailing', () => {
    expect(resolveGoal(buildCabinTarget('Balcony', cabo), source).tier.code).toBe('03');
  });

  test('is not met by money off', () => {
    const discountSource = buildSource(
      buildList('Interior'),
      buildList('Interior', { coveredGuestCount: 0 }),
    );
    expect(resolveGoal(buildCabinTarget('Interior'), discountSource).tier.code).toBe('01');
  });

  test('of an unranked cabin type is met only by that type', () => {
    const loftSource = buildSource(buildList('Sky Loft'), buildList('Balcony'));
    expect(resolveGoal(buildCabinTarget('Sky Loft'), loftSource).tier.code).toBe('01');
  });

  test('is not offered if every list is complete and none books it', () => {
    expect(resolveGoal(buildCabinTarget('Grand Suite'), source)).toMatchObject({
      tier: null,
      hasIncompleteLists: false,
    });
  });

  test.each([
    ['missing', { rewards: null }],
    ['partial', { ...buildList('Balcony', { sailings: [cabo] }), isPartial: true }],
  ])('stays undecided if a list is %s', (_name, tier) => {
    expect(
      resolveGoal(buildCabinTarget('Balcony'), buildSource(tier, buildList('Interior'))),
    ).toMatchObject({ tier: null, hasIncompleteLists: true });
  });

  test('resolves on a partial list that books the cabin', () => {
    const partialSource = buildSource({ ...buildList('Balcony'), isPartial: true });
    expect(resolveGoal(buildCabinTarget('Balcony'), partialSource)).toMatchObject({
      tier: { code: '01' },
      hasIncompleteLists: false,
    });
  });

  test('records a missing list below its tier', () => {
    expect(
      resolveGoal(
        buildCabinTarget('Balcony'),
        buildSource(buildList('Balcony'), { rewards: null }),
      ),
    ).toMatchObject({ tier: { code: '01' }, hasIncompleteLists: true });
  });

  test('ignores a missing list above its tier', () => {
    expect(
      resolveGoal(
        buildCabinTarget('Balcony'),
        buildSource({ rewards: null }, buildList('Balcony')),
      ),
    ).toMatchObject({ tier: { code: '02' }, hasIncompleteLists: false });
  });
});

describe('findTierWithoutGoalCabin', () => {
  function findTier(target, points) {
    return findTierWithoutGoalCabin(target, resolveGoal(target, source).tier, source, points);
  }

  test('returns a reached higher tier that drops the sailing', () => {
    expect(findTier(buildCabinTarget('Balcony', southern), 6500).code).toBe('03');
  });

  test('returns null if the higher tier books the cabin too', () => {
    expect(findTier(buildCabinTarget('Balcony'), 6500)).toBeNull();
  });

  test('returns null below the goal', () => {
    expect(findTier(buildCabinTarget('Balcony', southern), 1200)).toBeNull();
  });
});

test('lists the booked and the known cabin types once each, lowest first', () => {
  expect(listGoalCabinTypes(source.bundle, southern.id, ['Grand Suite', 'Balcony'])).toEqual([
    'Ocean View',
    'Balcony',
    'Grand Suite',
  ]);
});

test.each([
  ['the tiers above the points', 1760, null, ['05', '03']],
  ['a reached tier that is the goal', 1760, buildGoal(buildTierTarget('07')), ['07', '05', '03']],
  ['the top tier once every tier is reached', 7000, null, ['03']],
])('listGoalTiers lists %s', (_name, points, goal, expectedCodes) => {
  expect(listGoalTiers(source.bundle, points, goal).map((tier) => tier.code)).toEqual(
    expectedCodes,
  );
});

describe('listGoalCruises', () => {
  test('lists current and upcoming cruises, soonest first', () => {
    const upcoming = buildCruise({ sailDate: '2027-02-01' });
    const current = buildCruise();
    const past = buildCruise({ sailDate: '2026-12-01' });
    expect(listGoalCruises([upcoming, past, current], western, TODAY)).toEqual([current, upcoming]);
  });

  test('omits a cruise that ends after the sailing leaves', () => {
    expect(
      listGoalCruises([buildCruise()], buildSailing({ sailDate: '2027-01-13' }), TODAY),
    ).toEqual([]);
  });
});

describeWithSamples('goals on the real July chart', () => {
  let sampleSource;
  beforeAll(() => {
    sampleSource = buildGoalSource(readSampleBundle('2607C'));
  });

  function resolveEverySailing(cabinType) {
    return sampleSource.bundle.sailings.map((sailing) =>
      resolveGoal(buildCabinTarget(cabinType, sailing), sampleSource),
    );
  }

  test('Tier 05 takes 2,000 points', () => {
    expect(resolveGoal(buildTierTarget('05'), sampleSource).tier.minPoints).toBe(2000);
  });

  test('an interior cabin resolves to Tier 06 on all 801 sailings of that list', () => {
    expect(resolveEverySailing('Interior').filter(({ tier }) => tier?.code === '06')).toHaveLength(
      801,
    );
  });

  test('no grand suite is called not offered while the top lists are missing', () => {
    expect(
      resolveEverySailing('Grand Suite').filter(
        ({ tier, hasIncompleteLists }) => !tier && !hasIncompleteLists,
      ),
    ).toEqual([]);
  });
});
