import type { Offer, SailingDetails } from '../../../core/api/types';
import { formatDate, formatFullDate, formatMonth } from '../../../core/dates/formatDate';
import { formatCount, formatInteger } from '../../../core/format/formatNumber';
import type { Facet } from './sailingFilter';

export const FACET_NAMES: Record<Facet, string> = {
  region: 'Region',
  ship: 'Ship',
  month: 'Month',
  nights: 'Length',
  guests: 'Guests',
  port: 'Departure port',
  shipClass: 'Ship class',
  cabin: 'Cabin',
};

export function formatFacetValue(facet: Facet, value: string): string {
  switch (facet) {
    case 'month':
      return formatMonth(value);
    case 'nights':
      return formatCount(Number(value), 'night');
    case 'guests':
      return formatCount(Number(value), 'guest');
    case 'shipClass':
      return value ? `${value} class` : 'Unknown class';
    default:
      return value || 'Unknown';
  }
}

/** "Region", "Alaska" or "Alaska +2" */
export function formatFacetSelection(facet: Facet, [firstValue, ...otherValues]: string[]): string {
  if (firstValue === undefined) {
    return FACET_NAMES[facet];
  }
  const suffix = otherValues.length > 0 ? ` +${otherValues.length}` : '';
  return formatFacetValue(facet, firstValue) + suffix;
}

/** "546 sailings" or "84 of 546 sailings" */
export function formatResultCount(resultCount: number, totalCount: number): string {
  const totalText = formatCount(totalCount, 'sailing');
  return resultCount === totalCount ? totalText : `${formatInteger(resultCount)} of ${totalText}`;
}

export function formatSailingTitle({ itinerary, ship }: SailingDetails): string {
  return itinerary || ship;
}

/** "Ocean Star · Miami" */
export function formatShipAndPort({ ship, departurePort }: SailingDetails): string {
  return [ship, departurePort].filter(Boolean).join(' · ');
}

/** "Sun, Feb 14, 2027 · 7 nights" */
export function formatSailingSchedule({ sailDate, nights }: SailingDetails): string {
  return `${formatFullDate(sailDate)} · ${formatCount(nights, 'night')}`;
}

/** "Ocean Star, Feb 14, 2027", which tells one card's controls from another's. */
export function formatSailingName({ ship, sailDate }: SailingDetails): string {
  return `${ship}, ${formatDate(sailDate)}`;
}

/** "Tier 08 · 800 points", or "Offer 26PAS603" for an offer that is on no chart. */
export function formatOfferTier({ code, tierCode, minPoints }: Offer): string {
  return tierCode === null || minPoints === null
    ? `Offer ${code}`
    : `Tier ${tierCode} · ${formatCount(minPoints, 'point')}`;
}
