import { buildBundle, SAILINGS } from '../../../../test/builders/catalogBuilders';
import { TODAY } from '../../../../test/builders/playerBuilders';
import { indexBundle } from '../../offers/domain/bundle';
import { summarizeOffer } from './offerSummary';

const defaultBundle = indexBundle(buildBundle());
const defaultOffer = defaultBundle.offersByCode.get('2701C06');

it('counts an offer’s sailings and finds its best cabin', () => {
  expect(summarizeOffer(defaultBundle, defaultOffer, TODAY)).toMatchObject({
    sailingCount: 3,
    bestCabinType: 'Ocean View',
    twoFareCount: 2,
  });
});

it('leaves out departed sailings', () => {
  expect(summarizeOffer(defaultBundle, defaultOffer, '2027-04-01')).toMatchObject({
    sailingCount: 1,
    bestCabinType: 'Interior',
    twoFareCount: 0,
  });
});

it('has no best cabin if every reward is money off', () => {
  const rewards = [{ coveredGuestCount: 0, sailings: [SAILINGS.western] }];
  const bundle = indexBundle(buildBundle({ tiers: [{ code: '10', minPoints: 400, rewards }] }));
  expect(summarizeOffer(bundle, bundle.offers[0], TODAY).bestCabinType).toBeNull();
});
