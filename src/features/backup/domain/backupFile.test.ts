import fc from 'fast-check';

import { playerDataArbitrary } from '../../../../test/builders/playerArbitraries';
import { buildOnboardData } from '../../../../test/builders/playerBuilders';
import { playerDataSchema } from '../../player/domain/playerData';
import { serializePlayerDocument } from '../../player/domain/playerDocument';
import { parseBackupText } from './backupFile';

const PARAMETERS = { seed: 5, numRuns: 100 };
const DAMAGED_RESULT = { data: null, error: 'damaged' };
const DATA = buildOnboardData([310, 720]);
const TEXT = serializePlayerDocument(DATA);

test('reads back whatever the app exports', () => {
  fc.assert(
    fc.property(playerDataArbitrary, (data) => {
      expect(parseBackupText(serializePlayerDocument(data))).toEqual({ data, error: null });
    }),
    PARAMETERS,
  );
});

test.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['indentation and CRLF', JSON.stringify(JSON.parse(TEXT), null, 4).replaceAll('\n', '\r\n')],
  ['a trailing newline', `${TEXT}\n`],
])('reads the same data from a file with %s', (_description, text) => {
  expect(parseBackupText(text)).toEqual({ data: DATA, error: null });
});

test('rejects a file that is truncated at any offset', () => {
  for (let length = 0; length < TEXT.length; length += 1) {
    expect(parseBackupText(TEXT.slice(0, length))).toEqual(DAMAGED_RESULT);
  }
});

test('rejects unrelated text and JSON', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(parseBackupText(text)).toEqual(DAMAGED_RESULT);
    }),
    PARAMETERS,
  );
});

test('returns valid data or an error after any character is replaced', () => {
  fc.assert(
    fc.property(fc.nat(TEXT.length - 1), fc.string({ maxLength: 2 }), (offset, replacement) => {
      const { data, error } = parseBackupText(
        TEXT.slice(0, offset) + replacement + TEXT.slice(offset + 1),
      );
      expect(playerDataSchema.safeParse(data).success).toBe(error === null);
    }),
    { ...PARAMETERS, numRuns: 1000 },
  );
});

test('rejects deeply nested JSON', () => {
  expect(parseBackupText('['.repeat(200_000) + ']'.repeat(200_000))).toEqual(DAMAGED_RESULT);
});

test('reports a newer version apart from damage', () => {
  const text = JSON.stringify({ ...JSON.parse(TEXT), version: 999, data: {} });

  expect(parseBackupText(text).error).toBe('newerVersion');
});
