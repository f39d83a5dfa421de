import { buildBundle, SAILINGS } from '../../../../test/builders/catalogBuilders';
import { TODAY } from '../../../../test/builders/playerBuilders';
import { indexBundle } from '../../offers/domain/bundle';
import { summarizeOffer } from './offerSummary';

it('counts an offer’s sailings and finds its best cabin', () => {
  expect(summarizeOffer(indexBundle(buildBundle()), '2701C06', TODAY)).toEqual({
    sailingCount: 3,
    bestCabinType: 'Ocean View',
    twoFareSailingCount: 2,
  });
});

it('leaves out departed sailings', () => {
  expect(summarizeOffer(indexBundle(buildBundle()), '2701C06', '2027-04-01')).toEqual({
    sailingCount: 1,
    bestCabinType: 'Interior',
    twoFareSailingCount: 0,
  });
});

it('has no best cabin if every reward is money off', () => {
  const rewards = [{ coveredGuestCount: 0, sailings: [SAILINGS.western] }];
  const bundle = indexBundle(buildBundle({ tiers: [{ code: '10', minPoints: 400, rewards }] }));
  expect(summarizeOffer(bundle, '2701C10', TODAY).bestCabinType).toBeNull();
});
