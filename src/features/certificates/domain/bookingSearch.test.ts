import { buildBundle, SAILINGS } from '../../../../test/builders/catalogBuilders';
import { TODAY } from '../../../../test/builders/playerBuilders';
import { indexBundle } from '../../offers/domain/bundle';
import { indexBookableSailings, searchSailings } from './bookingSearch';

const entries = indexBookableSailings(indexBundle(buildBundle()), '2701C06', TODAY);

it.each(['feb 14', 'Ocean Star February', 'February 14th, 2027'])(
  'finds a sailing by "%s"',
  (searchText) => {
    expect(searchSailings(entries, searchText)).toEqual([SAILINGS.western]);
  },
);

it('finds a sailing that only a lower tier lists', () => {
  expect(searchSailings(entries, 'cabo')).toEqual([SAILINGS.cabo]);
});

it.each(['feb 1', 'feb 2', 'feb 20'])(
  'does not match "%s" with part of a day or a year',
  (searchText) => {
    expect(searchSailings(entries, searchText)).toEqual([]);
  },
);
