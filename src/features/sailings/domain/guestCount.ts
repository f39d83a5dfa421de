import type { Cruise } from '../../cruises/domain/cruise';

/** The player's party: that of the given cruise, else of the last added one. Null with no cruise. */
export function getGuestCount(cruises: Cruise[], cruiseId?: string | null): number | null {
  return (cruises.find((cruise) => cruise.id === cruiseId) ?? cruises.at(-1))?.guests ?? null;
}
