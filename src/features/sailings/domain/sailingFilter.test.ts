import vectors from '../../../../server/testdata/sailing-filter-vectors.json';
import { buildBundle, buildSailing, SAILINGS } from '../../../../test/builders/catalogBuilders';
import { TODAY } from '../../../../test/builders/playerBuilders';
import { buildIrregularBundle } from '../../../../test/builders/sailingBuilders';
import { describeWithSamples, readSampleBundle } from '../../../../test/sampleCatalog';
import { indexBundle } from '../../offers/domain/bundle';
import { EMPTY_FILTERS, FACETS, filterSailings, listFacetOptions } from './sailingFilter';
import { indexChartSailings, indexOfferSailings } from './sailingIndex';
import { sortListings } from './sailingSort';

const { western, southern, cabo, alaska } = SAILINGS;
const bundle = indexBundle(buildBundle());
const chartEntries = indexChartSailings(bundle, TODAY);

function applyFilters(entries, filters = {}) {
  return filterSailings(entries, { ...EMPTY_FILTERS, ...filters });
}

function listSailings(entries, filters = {}) {
  return applyFilters(entries, filters).map((listing) => listing.sailing);
}

function listOfferCodes(entries, filters = {}) {
  return applyFilters(entries, filters).map((listing) => listing.offer.code);
}

describe('an offer’s sailings', () => {
  test('are limited to its own list', () => {
    expect(listSailings(indexOfferSailings(bundle, '2701C07', TODAY))).toEqual([western, cabo]);
  });

  test('include a sailing on its sail date', () => {
    expect(listSailings(indexOfferSailings(bundle, '2701C07', western.sailDate))).toContainEqual(
      western,
    );
  });

  test('omit a sailing after its sail date', () => {
    expect(listSailings(indexOfferSailings(bundle, '2701C07', '2027-02-15'))).toEqual([cabo]);
  });

  test('gain the rest from the highest lower tier when lower tiers are included', () => {
    expect(listOfferCodes(indexOfferSailings(bundle, '2701C06', TODAY, true))).toEqual([
      '2701C06',
      '2701C06',
      '2701C07',
      '2701C06',
    ]);
  });
});

describe('a chart’s sailings', () => {
  test('show the lowest tier that books a cabin, not money off', () => {
    const entries = indexChartSailings(indexBundle(buildIrregularBundle()), TODAY);

    expect(listOfferCodes(entries, { ship: [western.ship] })).toEqual(['2701C07']);
  });

  test('show the lowest tier with the chosen cabin', () => {
    expect(listOfferCodes(chartEntries, { ship: [western.ship], cabin: ['Balcony'] })).toEqual([
      '2701C05',
    ]);
  });

  test('match the cabin and the fares only on one tier', () => {
    expect(listSailings(chartEntries, { cabin: ['Interior'], coversTwoFares: true })).toEqual([]);
  });
});

describe('filterSailings', () => {
  test('keeps sailings that match any chosen value of a facet', () => {
    expect(listSailings(chartEntries, { nights: ['4', '8'] })).toEqual([southern, cabo]);
  });

  test('keeps rewards that cover two fares', () => {
    const entries = indexOfferSailings(bundle, '2701C06', TODAY);

    expect(listSailings(entries, { coversTwoFares: true })).toEqual([western, southern]);
  });

  test.each([
    ['MAZATLAN', [cabo]],
    ['séattle', [alaska]],
    ['  caribbean,  miami ', [western]],
    ['(.*', []],
  ])('searches for "%s" regardless of case, accents and word order', (searchText, expected) => {
    expect(listSailings(chartEntries, { searchText })).toEqual(expected);
  });

  test('searches regardless of apostrophes and periods', () => {
    const sailing = buildSailing({ departurePort: "St. John's" });
    const tiers = [{ code: '06', minPoints: 1500, rewards: [{ sailings: [sailing] }] }];
    const entries = indexChartSailings(indexBundle(buildBundle({ tiers })), TODAY);

    expect(listSailings(entries, { searchText: 'st john’s' })).toEqual([sailing]);
  });
});

describe('listFacetOptions', () => {
  test('counts under the other filters and ignores the facet’s own', () => {
    const filters = { ...EMPTY_FILTERS, region: ['Caribbean'], guests: ['3'] };

    expect(listFacetOptions(chartEntries, filters, 'region')).toEqual([
      { value: 'Alaska', sailingCount: 1 },
      { value: 'Caribbean', sailingCount: 1 },
      { value: 'Mexico & Pacific Coast', sailingCount: 1 },
    ]);
  });

  test('keeps a chosen value that has no sailing, in numeric order', () => {
    const filters = { ...EMPTY_FILTERS, region: ['Alaska'], nights: ['12'] };

    expect(listFacetOptions(chartEntries, filters, 'nights')).toEqual([
      { value: '7', sailingCount: 1 },
      { value: '12', sailingCount: 0 },
    ]);
  });

  test.each(FACETS)('gives each %s the count that choosing it yields', (facet) => {
    const entries = indexChartSailings(indexBundle(vectors.bundle), TODAY);
    const filters = { ...EMPTY_FILTERS, searchText: 'ocean' };

    const options = listFacetOptions(entries, filters, facet);

    expect(options).not.toHaveLength(0);
    expect(options.map(({ sailingCount }) => sailingCount)).toEqual(
      options.map(({ value }) => applyFilters(entries, { ...filters, [facet]: [value] }).length),
    );
  });
});

test.each([
  ['date', [western, southern, cabo, alaska]],
  ['shortest', [cabo, western, alaska, southern]],
  ['longest', [southern, western, alaska, cabo]],
  ['cabin', [western, cabo, alaska, southern]],
])('sorts by %s, then by date', (order, expectedSailings) => {
  const listings = applyFilters(indexOfferSailings(bundle, '2701C03', TODAY, true));

  expect(sortListings(listings, order).map(({ sailing }) => sailing)).toEqual(expectedSailings);
});

describe('the filter vectors that the server also passes', () => {
  const vectorBundle = indexBundle(vectors.bundle);

  test.each(vectors.cases)('$name', ({ query: { offer, ...parameters }, expectedIds }) => {
    const entries = offer
      ? indexOfferSailings(vectorBundle, offer.toUpperCase(), TODAY)
      : indexChartSailings(vectorBundle, TODAY);
    // A player taps one of the listed options, so a parameter's letter case selects that option.
    const filters = Object.entries(parameters).map(([parameter, value]) => {
      const facet = parameter === 'class' ? 'shipClass' : parameter;
      const option = listFacetOptions(entries, EMPTY_FILTERS, facet).find(
        (candidate) => candidate.value.toLowerCase() === String(value).toLowerCase(),
      );
      return [facet, [option?.value ?? String(value)]];
    });

    expect(listSailings(entries, Object.fromEntries(filters)).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});

describeWithSamples('with the real samples', () => {
  test('2607C06 has 801 sailings on 2026-07-01', () => {
    const sampleBundle = indexBundle(readSampleBundle('2607C'));

    expect(listSailings(indexOfferSailings(sampleBundle, '2607C06', '2026-07-01'))).toHaveLength(
      801,
    );
  });
});
