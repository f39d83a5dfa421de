import type { Ship } from '../../../core/api/types';

function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

export function findShip(ships: Ship[], name: string): Ship | null {
  return ships.find((ship) => normalizeName(ship.name) === normalizeName(name)) ?? null;
}

/** Names that start with `query` come first. An empty query matches nothing. */
export function searchShips(ships: Ship[], query: string): Ship[] {
  const getMatchIndex = (ship: Ship): number =>
    normalizeName(ship.name).indexOf(normalizeName(query));
  return normalizeName(query) === ''
    ? []
    : ships
        .filter((ship) => getMatchIndex(ship) >= 0)
        .sort((first, second) => getMatchIndex(first) - getMatchIndex(second));
}
