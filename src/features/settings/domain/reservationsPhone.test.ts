import { parseReservationsPhone } from './reservationsPhone';

test.each([
  '+1 (305) 555-0142',
  '305.555.0142',
  '(+44) 20 7946 0100',
  '13 55 01',
  '305-555-0142 ext. 12',
  '3055550142,12',
])('keeps %s as typed', (text) => expect(parseReservationsPhone(text)).toBe(text));

test('removes the invisible characters of a number that is pasted from Contacts', () => {
  expect(parseReservationsPhone(' \u202a+1\u00a0305\u2011555\u20110142\u202c')).toBe(
    '+1 305-555-0142',
  );
});

test.each(['555', '1-800-CRUISES', '*21*3055550142#', '305+5550142', '1'.repeat(20)])(
  'rejects %s',
  (text) => expect(parseReservationsPhone(text)).toBeNull(),
);
