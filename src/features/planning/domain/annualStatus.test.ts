import { buildProgram } from '../../../../test/builders/catalogBuilders';
import {
  buildCruise,
  buildNightLogs,
  buildPlayerData,
  TODAY,
} from '../../../../test/builders/playerBuilders';
import { getAnnualStatus, listStatusHolders } from './annualStatus';
import { formatStatusProgress } from './statusLabels';

/** Each entry is `buildCruise` overrides plus the cruise's `totals`. */
function buildData(entries, statusAdjustments = []) {
  const cruises = entries.map(({ totals, ...fields }, index) =>
    buildCruise({ id: `cruise-${index}`, ...fields }),
  );
  const nightLogs = cruises.flatMap((cruise, index) =>
    buildNightLogs(entries[index].totals, cruise),
  );
  return buildPlayerData({ cruises, nightLogs, statusAdjustments });
}

function getStatus(data, { today = TODAY, holderName = null, program = buildProgram() } = {}) {
  return getAnnualStatus(data, holderName, program, today);
}

describe('the points of a program year', () => {
  test('add up the highest total of each cruise', () => {
    const data = buildData([
      { totals: [300, 1200, 900] },
      { sailDate: '2026-06-01', totals: [500] },
    ]);
    expect(getStatus(data).currentYear.totalPoints).toBe(1700);
  });

  test('start again on the first day of the next year', () => {
    const data = buildData([{ totals: [1200] }]);
    const totals = ['2027-03-31', '2027-04-01'].map(
      (today) => getStatus(data, { today }).currentYear.totalPoints,
    );
    expect(totals).toEqual([1200, 0]);
  });

  test('follow the start month of the program', () => {
    const { currentYear } = getStatus(buildData([]), {
      program: buildProgram({ statusYearStartMonth: 1 }),
    });
    expect(currentYear).toMatchObject({ startDate: '2027-01-01', endDate: '2027-12-31' });
  });

  test('split a cruise that spans the reset by the dates of its logs', () => {
    const data = buildData([{ sailDate: '2026-03-30', totals: [400, 1000, 1300, 1700] }]);
    expect(getStatus(data)).toMatchObject({
      previousYear: { contributions: [{ points: 1000, isSplit: true }] },
      currentYear: { contributions: [{ points: 700, isSplit: true }] },
    });
  });

  test('are not reduced by a lower total after the reset', () => {
    const data = buildData([{ sailDate: '2026-03-31', totals: [1000, 600] }]);
    expect(getStatus(data).currentYear.totalPoints).toBe(0);
  });

  test('include only that year’s adjustment', () => {
    const adjustments = [
      { holderName: null, startYear: 2025, points: 50 },
      { holderName: null, startYear: 2026, points: 300 },
    ];
    expect(getStatus(buildData([{ totals: [1000] }], adjustments))).toMatchObject({
      previousYear: { totalPoints: 50 },
      currentYear: { totalPoints: 1300 },
    });
  });

  test('belong to one holder, in any letter case', () => {
    const data = buildData(
      [
        { totals: [1000] },
        { holderName: 'Partner', totals: [200] },
        { holderName: 'partner', totals: [30] },
      ],
      [{ holderName: null, startYear: 2026, points: 5000 }],
    );
    expect(getStatus(data, { holderName: 'Partner' }).currentYear.totalPoints).toBe(230);
  });
});

describe('a status', () => {
  test.each([
    ['has no end date at the entry level', 2499, TODAY, 'Choice', null],
    [
      'is earned at its threshold and holds through the next year',
      2500,
      TODAY,
      'Prime',
      '2028-03-31',
    ],
    ['survives the reset', 2500, '2027-04-01', 'Prime', '2028-03-31'],
    ['holds on its last day', 2500, '2028-03-31', 'Prime', '2028-03-31'],
    ['ends at the second reset', 2500, '2028-04-01', 'Choice', null],
  ])('%s', (_name, points, today, name, validUntil) => {
    expect(getStatus(buildData([{ totals: [points] }]), { today })).toMatchObject({
      heldLevel: { name },
      validUntil,
    });
  });

  test('is extended when it is earned again', () => {
    const data = buildData([{ sailDate: '2025-06-01', totals: [2500] }, { totals: [2500] }]);
    expect(getStatus(data).validUntil).toBe('2028-03-31');
  });

  test('from last year outranks a lower one from this year', () => {
    const data = buildData([{ sailDate: '2025-06-01', totals: [25000] }, { totals: [2500] }]);
    expect(getStatus(data)).toMatchObject({
      heldLevel: { name: 'Signature' },
      validUntil: '2027-03-31',
    });
  });
});

describe('progress', () => {
  test('runs between the two thresholds', () => {
    expect(getStatus(buildData([{ totals: [13750] }])).fraction).toBe(0.5);
  });

  test.each([
    ['740 points to Prime', 0, 1760],
    ['740 points to renew Prime', 2500, 1760],
    ['740 points to Prime for next year', 25000, 1760],
    ['Top status', 0, 100000],
  ])(
    'reads "%s" with %i points last year and %i this year',
    (expectedText, previousPoints, points) => {
      const data = buildData([
        { sailDate: '2025-06-01', totals: [previousPoints] },
        { totals: [points] },
      ]);
      expect(formatStatusProgress(getStatus(data))).toBe(expectedText);
    },
  );
});

describe('listStatusHolders', () => {
  test('lists each holder once, with the owner first', () => {
    const data = buildData([
      { holderName: 'Partner', totals: [] },
      { totals: [] },
      { holderName: 'PARTNER', totals: [] },
    ]);
    expect(listStatusHolders(data)).toEqual([null, 'Partner']);
  });

  test('keeps a holder who has only an adjustment', () => {
    expect(
      listStatusHolders(buildData([], [{ holderName: 'Partner', startYear: 2026, points: 1 }])),
    ).toEqual(['Partner']);
  });

  test('lists the owner if there is no data', () => {
    expect(listStatusHolders(buildData([]))).toEqual([null]);
  });
});
