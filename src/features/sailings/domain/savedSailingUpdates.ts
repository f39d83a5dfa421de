import type { Sailing, SailingDetails } from '../../../core/api/types';
import type { CalendarDate } from '../../../core/dates/calendarDate';
import type { Bundle } from '../../offers/domain/bundle';
import type { PlayerData } from '../../player/domain/playerData';
import { findListings, hasDeparted } from './listing';
import type { SavedSailing } from './savedSailing';

/** Adds the codes of the offers in `bundles` that list the sailing to those that it already has. */
export function createSnapshot(
  sailing: SailingDetails & { offerCodes?: string[] },
  bundles: Bundle[],
): Sailing {
  const listings = findListings(
    bundles.flatMap((bundle) => bundle.offers),
    sailing,
  );
  const offerCodes = [...(sailing.offerCodes ?? []), ...listings.map(({ offer }) => offer.code)];
  return { ...sailing, offerCodes: [...new Set(offerCodes)] };
}

export function findSavedSailing(data: PlayerData, sailingId: string): SavedSailing | null {
  return data.savedSailings.find((saved) => saved.sailingId === sailingId) ?? null;
}

export function removeSavedSailing(data: PlayerData, sailingId: string): PlayerData {
  const savedSailings = data.savedSailings.filter((saved) => saved.sailingId !== sailingId);
  return { ...data, savedSailings };
}

export function addSavedSailing(data: PlayerData, savedSailing: SavedSailing): PlayerData {
  return findSavedSailing(data, savedSailing.sailingId)
    ? data
    : { ...data, savedSailings: [...data.savedSailings, savedSailing] };
}

/** By sail date, with departed sailings last. */
export function sortSavedSailings(
  savedSailings: SavedSailing[],
  today: CalendarDate,
): SavedSailing[] {
  return [...savedSailings].sort(
    ({ snapshot: first }, { snapshot: second }) =>
      Number(hasDeparted(first, today)) - Number(hasDeparted(second, today)) ||
      first.sailDate.localeCompare(second.sailDate) ||
      first.id.localeCompare(second.id),
  );
}
