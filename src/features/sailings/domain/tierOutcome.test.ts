import { SAILINGS } from '../../../../test/builders/catalogBuilders';
import { buildIrregularBundle } from '../../../../test/builders/sailingBuilders';
import { indexBundle } from '../../offers/domain/bundle';
import { getTierOutcome } from './tierOutcome';

const bundle = indexBundle(buildIrregularBundle());

function getOutcome(tierCode) {
  const tier = bundle.chart.tiers.find(({ code }) => code === tierCode);
  return getTierOutcome(bundle, tier, SAILINGS.western.id);
}

test('is the reward if the tier lists the sailing', () => {
  expect(getOutcome('07')).toMatchObject({ cabinType: 'Balcony' });
});

test('is notOffered if a complete list lacks the sailing', () => {
  expect(getOutcome('05')).toBe('notOffered');
});

test.each([
  ['missing', '02'],
  ['partial', '03'],
])('is unknown if the list is %s', (_description, tierCode) => {
  expect(getOutcome(tierCode)).toBe('unknown');
});
