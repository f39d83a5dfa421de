import { getCabinRank } from '../../src/features/offers/domain/cabin';
import { parseOfferCode } from '../../src/features/offers/domain/offerCode';

export function buildProgram(overrides = {}) {
  return {
    defaultSeries: 'C',
    series: [
      {
        code: 'A',
        name: 'Cruises of 3 to 5 nights',
        minNights: 3,
        maxNights: 5,
        isRegional: false,
      },
      { code: 'C', name: 'Cruises of 6+ nights', minNights: 6, maxNights: null, isRegional: false },
      { code: 'D', name: 'Europe', minNights: null, maxNights: null, isRegional: true },
    ],
    reservationsNumbers: [
      {
        region: 'US & Canada',
        countryCodes: ['US', 'CA'],
        phone: '1 800 555 0100',
        hours: 'Daily 8 AM – 10 PM ET',
      },
      {
        region: 'United Kingdom',
        countryCodes: ['GB'],
        phone: '020 7946 0100',
        hours: 'Daily 9 AM – 6 PM GMT',
      },
    ],
    bookingWindowDays: 30,
    checkInLeadDays: 45,
    slotsWagerPerPointUsd: 5,
    videoPokerWagerPerPointUsd: 10,
    statusYearStartMonth: 4,
    statusLevels: [
      { name: 'Choice', minPoints: 0 },
      { name: 'Prime', minPoints: 2500 },
      { name: 'Signature', minPoints: 25000 },
      { name: 'Masters', minPoints: 100000 },
    ],
    ...overrides,
  };
}

export function buildSailing(overrides = {}) {
  const sailing = {
    ship: 'Ocean Star',
    shipClass: 'Vista',
    region: 'Caribbean',
    departurePort: 'Miami',
    sailDate: '2027-02-14',
    nights: 7,
    maxGuests: 4,
    itinerary: 'Western Caribbean',
    ...overrides,
  };
  return {
    id: `${sailing.ship.toLowerCase().replaceAll(' ', '-')}-${sailing.sailDate}`,
    ...sailing,
  };
}

export function buildReward(overrides = {}) {
  return {
    cabinType: 'Interior',
    isGuaranteeCabin: false,
    coveredGuestCount: 2,
    freePlayUsd: 0,
    onboardCreditUsd: 0,
    offerTypeText: 'Cruise Fare For 2 Guests',
    ...overrides,
  };
}

export const SAILINGS = {
  western: buildSailing(),
  southern: buildSailing({
    ship: 'Meridian Sky',
    departurePort: 'San Juan',
    sailDate: '2027-03-06',
    nights: 8,
    maxGuests: 2,
    itinerary: 'Southern Caribbean',
  }),
  cabo: buildSailing({
    ship: 'Coral Empress',
    shipClass: 'Coral',
    region: 'Mexico & Pacific Coast',
    departurePort: 'Los Angeles',
    sailDate: '2027-04-02',
    nights: 4,
    itinerary: 'Cabo & Mazatlán',
  }),
  alaska: buildSailing({
    ship: 'Aurora Bay',
    shipClass: 'Aurora',
    region: 'Alaska',
    departurePort: 'Seattle',
    sailDate: '2027-05-16',
    maxGuests: 3,
    itinerary: 'Alaska Inside Passage',
  }),
};

const { western, southern, cabo, alaska } = SAILINGS;

/** From the top down. Each reward is `buildReward` overrides plus its sailings; null is a list that is not imported. */
const DEFAULT_TIERS = [
  {
    code: '03',
    minPoints: 6500,
    rewards: [{ cabinType: 'Junior Suite', freePlayUsd: 500, sailings: [western, cabo, alaska] }],
  },
  {
    code: '05',
    minPoints: 2000,
    rewards: [{ cabinType: 'Balcony', freePlayUsd: 100, sailings: [western, southern, alaska] }],
  },
  {
    code: '06',
    minPoints: 1500,
    rewards: [
      { cabinType: 'Ocean View', freePlayUsd: 50, sailings: [western, southern] },
      {
        cabinType: 'Interior',
        freePlayUsd: 50,
        coveredGuestCount: 1,
        isGuaranteeCabin: true,
        sailings: [alaska],
      },
    ],
  },
  { code: '07', minPoints: 1200, rewards: [{ coveredGuestCount: 1, sailings: [western, cabo] }] },
  { code: '08', minPoints: 800, rewards: [{ coveredGuestCount: 1, sailings: [cabo] }] },
];

function buildOffer(code, rewards, fields) {
  const bundleRewards = (rewards ?? []).map(({ sailings, ...overrides }) => ({
    ...buildReward(overrides),
    sailingIds: sailings.map((sailing) => sailing.id),
  }));
  const cabinTypes = [...new Set(bundleRewards.map((reward) => reward.cabinType))];
  return {
    code,
    month: null,
    series: null,
    tierCode: null,
    minPoints: null,
    cabinTypes: cabinTypes.sort((first, second) => getCabinRank(second) - getCabinRank(first)),
    sailingCount: rewards && bundleRewards.flatMap((reward) => reward.sailingIds).length,
    pdfUrl: rewards && `/files/${code}.pdf`,
    bundleCode: code,
    isPartial: false,
    rewards: bundleRewards,
    ...fields,
  };
}

function listSailings(rewards) {
  const sailings = new Set(rewards.flatMap((reward) => reward.sailings));
  return [...sailings].sort((first, second) =>
    first.sailDate + first.id < second.sailDate + second.id ? -1 : 1,
  );
}

/** A chart's bundle as the API sends it. */
export function buildBundle({ code = '2701C', tiers = DEFAULT_TIERS } = {}) {
  const { month, series } = parseOfferCode(code);
  const offers = tiers.map((tier) =>
    buildOffer(code + tier.code, tier.rewards, {
      month,
      series,
      tierCode: tier.code,
      minPoints: tier.minPoints,
      bundleCode: code,
      isPartial: tier.isPartial ?? false,
    }),
  );
  const chartTiers = offers.map((offer, index) => ({
    code: offer.tierCode,
    name: `Tier ${offer.tierCode}`,
    rank: offers.length - index,
    minPoints: offer.minPoints,
    cabinTypes: offer.cabinTypes,
    offerCode: offer.code,
    sailingCount: offer.sailingCount,
  }));
  return {
    code,
    chart: { code, month, series, tiers: chartTiers, pdfUrl: `/files/${code}.pdf` },
    offers,
    sailings: listSailings(tiers.flatMap((tier) => tier.rewards ?? [])),
  };
}

/** The bundle of an offer that has no chart. */
export function buildStandaloneBundle({
  code = '27PROMO1',
  rewards = [{ sailings: [western] }],
} = {}) {
  return {
    code,
    chart: null,
    offers: [buildOffer(code, rewards)],
    sailings: listSailings(rewards),
  };
}
