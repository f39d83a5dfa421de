import { buildBundle, SAILINGS } from '../../../../test/builders/catalogBuilders';
import { buildPlayerData } from '../../../../test/builders/playerBuilders';
import { buildSavedSailing } from '../../../../test/builders/sailingBuilders';
import { indexBundle } from '../../offers/domain/bundle';
import { addSavedSailing, createSnapshot, sortSavedSailings } from './savedSailingUpdates';

const { western, southern, alaska } = SAILINGS;

test('adds the codes of the listing offers to a snapshot, each once', () => {
  const sailing = { ...southern, offerCodes: ['2612A07', '2701C05'] };

  expect(createSnapshot(sailing, [indexBundle(buildBundle())]).offerCodes).toEqual([
    '2612A07',
    '2701C05',
    '2701C06',
  ]);
});

test('saves a sailing only once', () => {
  const data = buildPlayerData({ savedSailings: [buildSavedSailing()] });

  expect(addSavedSailing(data, buildSavedSailing()).savedSailings).toHaveLength(1);
});

test('sorts saved sailings by date, with departed ones last', () => {
  const savedSailings = [western, alaska, southern].map((sailing) => buildSavedSailing(sailing));

  expect(sortSavedSailings(savedSailings, '2027-03-01').map(({ sailingId }) => sailingId)).toEqual([
    southern.id,
    alaska.id,
    western.id,
  ]);
});
