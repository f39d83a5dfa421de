import * as z from 'zod/mini';

import type { PlayerData } from './playerData';

export const MAX_HOLDER_NAME_LENGTH = 30;

/** Null is the phone's owner, who needs no name. */
export const holderNameSchema = z.nullable(
  z.string().check(z.minLength(1), z.maxLength(MAX_HOLDER_NAME_LENGTH)),
);

export type HolderName = string | null;

export function isSameHolder(first: HolderName, second: HolderName): boolean {
  return first?.toLowerCase() === second?.toLowerCase();
}

export function parseHolderName(text: string): HolderName {
  return text.trim() || null;
}

export function formatHolderName(holderName: HolderName): string {
  return holderName ?? 'Me';
}

/** The named holders, each once, in order of first use. */
export function listHolderNames({
  cruises,
  certificates,
}: Pick<PlayerData, 'cruises' | 'certificates'>): string[] {
  const holderNames: string[] = [];
  for (const { holderName } of [...cruises, ...certificates]) {
    if (
      holderName !== null &&
      !holderNames.some((knownName) => isSameHolder(knownName, holderName))
    ) {
      holderNames.push(holderName);
    }
  }
  return holderNames;
}
