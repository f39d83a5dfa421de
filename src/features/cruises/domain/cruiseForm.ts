import type { Ship } from '../../../core/api/types';
import type { CalendarDate } from '../../../core/dates/calendarDate';
import { parseHolderName } from '../../player/domain/holder';
import type { Cruise, CruiseDraft } from './cruise';
import { findShip } from './shipSearch';

export interface CruiseFormValues extends Pick<
  Cruise,
  'shipName' | 'sailDate' | 'nights' | 'guests'
> {
  holderText: string;
}

export function getInitialFormValues(cruise: Cruise | null, today: CalendarDate): CruiseFormValues {
  return {
    shipName: cruise?.shipName ?? '',
    sailDate: cruise?.sailDate ?? today,
    nights: cruise?.nights ?? 7,
    guests: cruise?.guests ?? 2,
    holderText: cruise?.holderName ?? '',
  };
}

/** Returns null if the ship's name is empty, the only invalid value that the form's controls allow. */
export function parseCruiseForm(
  { shipName, holderText, ...values }: CruiseFormValues,
  ships: Ship[],
): CruiseDraft | null {
  if (shipName.trim() === '') {
    return null;
  }
  const ship = findShip(ships, shipName);
  return {
    ...values,
    shipId: ship?.id ?? '',
    shipName: ship?.name ?? shipName.trim(),
    region: null,
    holderName: parseHolderName(holderText),
  };
}
