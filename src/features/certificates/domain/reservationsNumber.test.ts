import { buildProgram } from '../../../../test/builders/catalogBuilders';
import { selectReservationsNumber, toDialerUrl } from './reservationsNumber';

it('selects the program’s number for the country', () => {
  expect(selectReservationsNumber('', buildProgram(), 'GB').region).toBe('United Kingdom');
});

it.each(['JP', null])('selects the first number for country %s', (countryCode) => {
  expect(selectReservationsNumber('', buildProgram(), countryCode).region).toBe('US & Canada');
});

it('prefers the player’s own number', () => {
  expect(selectReservationsNumber('555 0199', buildProgram(), 'US')).toMatchObject({
    phone: '555 0199',
    isCustom: true,
  });
});

it('has no number without a program or an own number', () => {
  expect(selectReservationsNumber('', null, 'US')).toBeNull();
});

it.each([
  ['+1 (800) 555-0100', 'tel:+18005550100'],
  ['+44 (0)20 7946 0100', 'tel:+442079460100'],
  ['800.555.0100 ext. 12', 'tel:8005550100,12'],
])('converts %s to %s', (phone, expectedUrl) => {
  expect(toDialerUrl(phone)).toBe(expectedUrl);
});
