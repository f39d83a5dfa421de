import fc from 'fast-check';

import { OFFER_CODE_PATTERN } from '../../offers/domain/offerCode';
import { MAX_PAYLOAD_LENGTH, readOfferCode, readTypedOfferCode } from './qrPayload';

const PROPERTY_OPTIONS = { seed: 2607, numRuns: 300 };

describe('readOfferCode', () => {
  it.each([
    ['a bare code', '2607C05', '2607C05'],
    ['a lower-case code between white space', ' 2607a02a\n', '2607A02A'],
    ['a bare code of no known shape', 'AB12CD', 'AB12CD'],
    ['a chart code', '2607c', '2607C'],
    ['the offer parameter', 'https://casino.example/r?utm=desk&offer=26pas603', '26PAS603'],
    ['the code parameter', 'https://casino.example/r?code=AB12CD#top', 'AB12CD'],
    ['a parameter of an upper-case URL', 'HTTPS://CASINO.EXAMPLE/R?OFFER=AB12CD', 'AB12CD'],
    ['a percent-encoded parameter', 'https://casino.example/r?offer=%41B12CD', 'AB12CD'],
    ['the segment after /offers/', 'https://casino.example/offers/ab12cd/terms', 'AB12CD'],
    ['a PDF file name', 'https://casino.example/files/2607C.PDF?v=2', '2607C'],
    [
      'the certificate code among URL candidates',
      'https://c.example/offers/july/2607C05.pdf',
      '2607C05',
    ],
    ['the only certificate-shaped word', 'Your offer: 2607cvip2. Enjoy!', '2607CVIP2'],
    ['a repeated word', '{"id":"2607C05","label":"2607c05"}', '2607C05'],
  ])('reads %s', (_description, payload, expectedCode) => {
    expect(readOfferCode(payload, [])).toBe(expectedCode);
  });

  it.each([
    ['an empty payload', ''],
    ['a code of 3 characters', 'A12'],
    ['a code of 11 characters', '2607C05ABCD'],
    ['letters that only upper-case to ASCII', 'straße'],
    ['a sentence', 'Welcome to the casino'],
    ['a URL without a code', 'https://casino.example/menu?table=1234'],
    ['a URL with two different codes', 'https://casino.example/r?offer=2607C05&code=2607C06'],
    ['a Wi-Fi configuration', 'WIFI:S:ShipGuest;T:WPA;P:sail2026;;'],
    ['text with two certificate codes', '2607C05 or 2607C06'],
    ['text with an unknown promotional code', 'Use 26PAS603 today'],
    ['a payload above the QR capacity', `2607C05${' '.repeat(MAX_PAYLOAD_LENGTH)}`],
  ])('rejects %s', (_description, payload) => {
    expect(readOfferCode(payload, [])).toBeNull();
  });

  it('reads a known promotional code in text', () => {
    expect(readOfferCode('Use 26pas603 today', ['26PAS603'])).toBe('26PAS603');
  });

  it('reads an unusual tier of a known chart in text', () => {
    expect(readOfferCode('Offer 2607CTOP', ['2607C'])).toBe('2607CTOP');
  });

  it('returns null or a well-formed code for any payload', () => {
    const payloads = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.webUrl({ withQueryParameters: true, withFragments: true }),
      fc.string().map((text) => `https://casino.example/offers/${text}?code=%${text}`),
    );
    fc.assert(
      fc.property(payloads, (payload) => {
        expect(readOfferCode(payload, ['2607C']) ?? 'NULL').toMatch(OFFER_CODE_PATTERN);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads any well-formed code from each carrier', () => {
    const carriers = fc.constantFrom(
      '{}',
      'https://casino.example/?offer={}',
      'https://casino.example/offers/{}',
      'https://casino.example/lists/{}.pdf',
    );
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Za-z0-9]{4,10}$/), carriers, (code, carrier) => {
        expect(readOfferCode(carrier.replace('{}', code), [])).toBe(code.toUpperCase());
      }),
      PROPERTY_OPTIONS,
    );
  });

  // A pattern with catastrophic backtracking would run into Jest's timeout here.
  it('terminates on repetitive payloads at and above the length limit', () => {
    const fragments = fc.constantFrom(
      '/',
      '/offers/',
      '.pdf',
      'a',
      ' ',
      '?code=',
      '&',
      '%',
      '2607',
    );
    fc.assert(
      fc.property(
        fc.array(fragments, { minLength: 1, maxLength: 4 }),
        fc.constantFrom(MAX_PAYLOAD_LENGTH, 1_000_000),
        (parts, length) => {
          const payload = 'https://casino.example/'.padEnd(length, parts.join(''));
          expect(readOfferCode(payload, []) ?? 'NULL').toMatch(OFFER_CODE_PATTERN);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 60 },
    );
  });
});

describe('readTypedOfferCode', () => {
  it('joins a code that is typed in groups', () => {
    expect(readTypedOfferCode('2607c - 05', ['2607C'])).toBe('2607C05');
  });

  it('does not join words', () => {
    expect(readTypedOfferCode('no idea', [])).toBeNull();
  });

  it('reads a pasted link', () => {
    expect(readTypedOfferCode('https://casino.example/offers/2607C05', [])).toBe('2607C05');
  });
});
