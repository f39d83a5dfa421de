import { buildBundle, buildSailing, SAILINGS } from '../../../../test/builders/catalogBuilders';
import { TODAY } from '../../../../test/builders/playerBuilders';
import { describeWithSamples, readSampleBundle } from '../../../../test/sampleCatalog';
import { indexBundle } from '../../offers/domain/bundle';
import { formatFareChanges, listSummaryRows } from './comparisonLabels';
import { compareSailings, compareTiers, selectTierPair } from './tierComparison';

const { western, cabo } = SAILINGS;
const bundle = indexBundle(buildBundle());

/** Each argument is one tier's fields. */
function buildPair(currentTier, higherTier) {
  const tiers = [
    { code: '05', minPoints: 2000, ...higherTier },
    { code: '06', minPoints: 1500, ...currentTier },
  ];
  return selectTierPair(indexBundle(buildBundle({ tiers })), 1500, null);
}

function buildList(cabinType, overrides = {}) {
  return { rewards: [{ cabinType, sailings: [western], ...overrides }] };
}

const emptyList = { rewards: [] };
const missingList = { rewards: null };
const partialList = { ...buildList('Interior', { sailings: [cabo] }), isPartial: true };

describe('selectTierPair', () => {
  test.each([
    ['the next tier by default', 1760, null, '06', '05'],
    ['a chosen higher tier', 1760, '03', '06', '03'],
    ['the next tier once the chosen one is reached', 2000, '05', '05', '03'],
    ['no tier with the lowest one', 0, null, undefined, '08'],
  ])('selects %s', (_name, points, chosenCode, expectedCurrentCode, expectedHigherCode) => {
    const { currentTier, higherTier } = selectTierPair(bundle, points, chosenCode);
    expect([currentTier?.code, higherTier.code]).toEqual([expectedCurrentCode, expectedHigherCode]);
  });

  test('returns null at the top tier', () => {
    expect(selectTierPair(bundle, 6500, null)).toBeNull();
  });
});

describe('compareSailings', () => {
  test.each([
    ['added', 'only the higher tier lists it', emptyList, buildList('Interior')],
    ['dropped', 'only the current tier lists it', buildList('Interior'), emptyList],
    ['upgraded', 'the cabin is better', buildList('Interior'), buildList('Balcony')],
    [
      'upgraded',
      'a cabin replaces money off',
      buildList('Balcony', { coveredGuestCount: 0 }),
      buildList('Interior'),
    ],
    ['downgraded', 'the cabin is worse', buildList('Balcony'), buildList('Ocean View')],
    [
      'kept',
      'only the fares differ',
      buildList('Balcony', { coveredGuestCount: 1 }),
      buildList('Balcony'),
    ],
    ['kept', 'a cabin type has no rank', buildList('Balcony'), buildList('Sky Loft')],
    ['notOffered', 'neither tier lists it', emptyList, emptyList],
    ['unknown', 'the higher list is missing', buildList('Interior'), missingList],
    ['unknown', 'a partial list omits it', buildList('Interior'), partialList],
  ])('gives %s if %s', (expectedEffect, _condition, currentTier, higherTier) => {
    const [{ effect }] = compareSailings(buildPair(currentTier, higherTier), [western], TODAY);
    expect(effect).toBe(expectedEffect);
  });

  test('omits a departed sailing and keeps one that leaves today', () => {
    const sailings = [buildSailing({ sailDate: '2027-01-09' }), buildSailing({ sailDate: TODAY })];
    const comparisons = compareSailings(buildPair(emptyList, emptyList), sailings, TODAY);
    expect(comparisons.map(({ sailing }) => sailing.sailDate)).toEqual([TODAY]);
  });
});

describe('compareTiers', () => {
  test('counts each effect', () => {
    expect(compareTiers(selectTierPair(bundle, 2000, null), TODAY)).toMatchObject({
      addedCount: 1,
      upgradedCount: 2,
      downgradedCount: 0,
      droppedCount: 1,
    });
  });

  test('does not count a departed sailing as dropped', () => {
    expect(compareTiers(selectTierPair(bundle, 2000, null), '2027-03-07').droppedCount).toBe(0);
  });

  test('counts every sailing as added below the lowest tier', () => {
    expect(compareTiers(selectTierPair(bundle, 0, '05'), TODAY).addedCount).toBe(3);
  });

  test.each([
    ['missing', missingList],
    ['partial', partialList],
  ])('returns null if a list is %s', (_name, tier) => {
    expect(compareTiers(buildPair(tier, buildList('Balcony')), TODAY)).toBeNull();
  });

  test('summarizes both lists', () => {
    expect(listSummaryRows(compareTiers(selectTierPair(bundle, 1200, '05'), TODAY))).toEqual([
      { label: 'Sailings', currentText: '2', higherText: '3' },
      { label: 'Cover 2 fares', currentText: '0', higherText: '3' },
      { label: 'Best cabin', currentText: 'Interior', higherText: 'Balcony' },
      { label: 'Free play', currentText: 'None', higherText: '$100' },
    ]);
  });

  test('gives a range for free play that varies by sailing', () => {
    const rewards = [
      { freePlayUsd: 50, sailings: [western] },
      { freePlayUsd: 150, sailings: [cabo] },
    ];
    expect(
      listSummaryRows(compareTiers(buildPair(emptyList, { rewards }), TODAY)).at(-1).higherText,
    ).toBe('$50–$150');
  });

  test('reports gained and lost fares', () => {
    const buildTier = (oneFareSailing, twoFareSailing) => ({
      rewards: [
        { coveredGuestCount: 1, sailings: [oneFareSailing] },
        { sailings: [twoFareSailing] },
      ],
    });
    const comparison = compareTiers(
      buildPair(buildTier(western, cabo), buildTier(cabo, western)),
      TODAY,
    );
    expect(formatFareChanges(comparison)).toContain(
      'more fares on 1 sailing and fewer fares on 1 sailing',
    );
  });
});

describeWithSamples('the real July chart', () => {
  function compareSampleTiers(points, higherTierCode) {
    return compareTiers(
      selectTierPair(indexBundle(readSampleBundle('2607C')), points, higherTierCode),
      '2026-07-01',
    );
  }

  test('drops 127 sailings from 2607C05 to 2607C03', () => {
    expect(compareSampleTiers(2000, '03').droppedCount).toBe(127);
  });

  test('counts 801 sailings in 2607C06 and 1,104 in 2607C05', () => {
    expect(compareSampleTiers(1760, null)).toMatchObject({
      currentSummary: { sailingCount: 801 },
      higherSummary: { sailingCount: 1104 },
    });
  });

  test('gives no counts for 2607C04, whose list is missing', () => {
    expect(compareSampleTiers(2000, '04')).toBeNull();
  });
});
