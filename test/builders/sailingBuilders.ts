import { buildBundle, SAILINGS } from './catalogBuilders';

export function buildSavedSailing(sailing = SAILINGS.western, offerCodes = []) {
  return {
    sailingId: sailing.id,
    savedAt: '2027-01-05T12:00:00.000Z',
    snapshot: { ...sailing, offerCodes },
  };
}

/** Tier 07 has a better cabin on `western` than Tier 06, and the upper lists are missing or partial. */
export function buildIrregularBundle() {
  const { western, cabo, alaska } = SAILINGS;
  return buildBundle({
    tiers: [
      { code: '02', minPoints: 15000, rewards: null },
      { code: '03', minPoints: 6500, isPartial: true, rewards: [{ sailings: [alaska] }] },
      { code: '05', minPoints: 2000, rewards: [{ sailings: [alaska] }] },
      {
        code: '06',
        minPoints: 1500,
        rewards: [{ freePlayUsd: 100, isGuaranteeCabin: true, sailings: [western] }],
      },
      {
        code: '07',
        minPoints: 1200,
        rewards: [
          {
            cabinType: 'Balcony',
            coveredGuestCount: 1,
            freePlayUsd: 50,
            sailings: [western, cabo],
          },
        ],
      },
      {
        code: '10',
        minPoints: 400,
        rewards: [
          {
            coveredGuestCount: 0,
            offerTypeText: '$250 Off Your Choice of Room',
            sailings: [western],
          },
        ],
      },
    ],
  });
}
