import * as z from 'zod/mini';

import { playerDataSchema, type PlayerData } from './playerData';

/** A released version's documents must always open: a schema change needs a new version and a migration. */
const DOCUMENT_VERSION = 1;
const DOCUMENT_FORMAT = 'tierline-player-data';

/** Android's AsyncStorage can write, but cannot read back, a value of more than about 2 MB. */
export const MAX_DOCUMENT_BYTE_COUNT = 1_900_000;

const envelopeSchema = z.object({
  format: z.literal(DOCUMENT_FORMAT),
  version: z.int().check(z.gte(1)),
  data: z.unknown(),
});

export type DocumentError = 'damaged' | 'newerVersion';

export type DocumentParseResult =
  { data: PlayerData; error: null } | { data: null; error: DocumentError };

/** The stored document and the backup file have this one format. */
export function serializePlayerDocument(data: PlayerData): string {
  return JSON.stringify({ format: DOCUMENT_FORMAT, version: DOCUMENT_VERSION, data });
}

export function parsePlayerDocument(text: string): DocumentParseResult {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > DOCUMENT_VERSION
      ? { data: null, error: 'newerVersion' }
      : { data: playerDataSchema.parse(data), error: null };
  } catch {
    return { data: null, error: 'damaged' };
  }
}

export function isDocumentTooLarge(text: string): boolean {
  return new TextEncoder().encode(text).length > MAX_DOCUMENT_BYTE_COUNT;
}
