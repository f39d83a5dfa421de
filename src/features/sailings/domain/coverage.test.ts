import {
  buildBundle,
  buildStandaloneBundle,
  SAILINGS,
} from '../../../../test/builders/catalogBuilders';
import { buildCertificate } from '../../../../test/builders/playerBuilders';
import { buildIrregularBundle } from '../../../../test/builders/sailingBuilders';
import { describeWithSamples, readSampleBundle } from '../../../../test/sampleCatalog';
import { indexBundle } from '../../offers/domain/bundle';
import { findCoveringCertificate, getOfferAdvice, listCoverages } from './coverage';

const { western, southern, cabo } = SAILINGS;
const bundle = indexBundle(buildBundle());

describe('getOfferAdvice', () => {
  test('asks for the certificate’s own offer when it lists the sailing', () => {
    expect(getOfferAdvice(bundle, '2701C06', western)).toMatchObject({
      listing: { offer: { code: '2701C06' } },
      isLowerTier: false,
      alternative: null,
    });
  });

  test('asks for the highest lower tier that lists the sailing', () => {
    expect(getOfferAdvice(bundle, '2701C05', cabo)).toMatchObject({
      listing: { offer: { code: '2701C07' } },
      isLowerTier: true,
    });
  });

  test('never asks for a higher tier', () => {
    expect(getOfferAdvice(bundle, '2701C07', southern)).toBeNull();
  });

  test('gives no advice for an offer that the bundle lacks', () => {
    expect(getOfferAdvice(bundle, '2701C99', cabo)).toBeNull();
  });

  test('shows a lower tier’s better cabin only as the alternative', () => {
    expect(getOfferAdvice(indexBundle(buildIrregularBundle()), '2701C06', western)).toMatchObject({
      listing: { offer: { code: '2701C06' } },
      alternative: { offer: { code: '2701C07' } },
    });
  });

  test('does not count money off a suite as a better cabin', () => {
    const moneyOff = { cabinType: 'Grand Suite', coveredGuestCount: 0, sailings: [western] };
    const tiers = [
      { code: '06', minPoints: 1500, rewards: [{ sailings: [western] }] },
      { code: '10', minPoints: 400, rewards: [moneyOff] },
    ];

    const advice = getOfferAdvice(indexBundle(buildBundle({ tiers })), '2701C06', western);

    expect(advice.alternative).toBeNull();
  });
});

describe('listCoverages', () => {
  function findBestCode(offers) {
    const bundles = offers.map(({ code, reward }) =>
      indexBundle(buildStandaloneBundle({ code, rewards: [{ ...reward, sailings: [western] }] })),
    );
    const certificates = offers.map(({ code, bookBy = '2027-02-01' }) =>
      buildCertificate({ offerCode: code, bookBy }),
    );
    return listCoverages(certificates, bundles, western)[0].certificate.offerCode;
  }

  test('prefers more covered fares to a better cabin', () => {
    const offers = [
      { code: 'SUITE', reward: { cabinType: 'Junior Suite', coveredGuestCount: 1 } },
      { code: 'TWOFARES', reward: { cabinType: 'Interior' } },
    ];
    expect(findBestCode(offers)).toBe('TWOFARES');
  });

  test('prefers a better cabin to a sooner deadline', () => {
    const offers = [
      { code: 'SOON', bookBy: '2027-01-11' },
      { code: 'BALCONY', reward: { cabinType: 'Balcony' } },
    ];
    expect(findBestCode(offers)).toBe('BALCONY');
  });

  test('prefers the soonest deadline among equal rewards', () => {
    expect(findBestCode([{ code: 'LATE' }, { code: 'SOON', bookBy: '2027-01-11' }])).toBe('SOON');
  });

  test('omits a certificate that does not cover the sailing', () => {
    expect(listCoverages([buildCertificate({ offerCode: '2701C08' })], [bundle], western)).toEqual(
      [],
    );
  });
});

describe('findCoveringCertificate', () => {
  const certificate = buildCertificate({ offerCode: '2701C08' });
  const snapshot = { ...western, offerCodes: ['2701C08'] };

  test('uses the snapshot’s codes if the bundle is not on the phone', () => {
    expect(findCoveringCertificate([certificate], [], snapshot)).toBe(certificate);
  });

  test('trusts the bundle over an outdated snapshot', () => {
    expect(findCoveringCertificate([certificate], [bundle], snapshot)).toBeNull();
  });
});

describeWithSamples('with the real samples', () => {
  test('a lower tier’s better cabin costs a covered fare on 182 sailings of 2607C05', () => {
    const sampleBundle = indexBundle(readSampleBundle('2607C'));

    const lostFareCounts = sampleBundle.sailings
      .map((sailing) => getOfferAdvice(sampleBundle, '2607C05', sailing))
      .filter((advice) => advice?.alternative)
      .map(
        ({ listing, alternative }) =>
          listing.reward.coveredGuestCount - alternative.reward.coveredGuestCount,
      );

    expect(lostFareCounts).toEqual(Array(182).fill(1));
  });
});
