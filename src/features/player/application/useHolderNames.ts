import { useShallow } from 'zustand/react/shallow';

import { formatHolderName, listHolderNames, type HolderName } from '../domain/holder';
import { usePlayerData } from './PlayerProvider';

export function useHolderNames(): string[] {
  return usePlayerData(useShallow(listHolderNames));
}

/** False for a single player, who then sees no holder field or label. */
export function useIsSharedPhone(): boolean {
  return usePlayerData((data) => data.settings.isSharedPhone || listHolderNames(data).length > 0);
}

/** Null for a single player. */
export function useHolderLabel(holderName: HolderName): string | null {
  return useIsSharedPhone() ? formatHolderName(holderName) : null;
}
