import type { SailingDetails } from '../../../core/api/types';
import { isSameHolder } from '../../player/domain/holder';
import type { Cruise } from './cruise';

/** Ignores the letter case of `shipName`, which the player may have typed by hand. */
export function findCruiseForSailing(
  cruises: Cruise[],
  sailing: Pick<SailingDetails, 'ship' | 'sailDate'>,
  holderName: Cruise['holderName'],
): Cruise | undefined {
  return cruises.find(
    (cruise) =>
      cruise.shipName.toLowerCase() === sailing.ship.toLowerCase() &&
      cruise.sailDate === sailing.sailDate &&
      isSameHolder(cruise.holderName, holderName),
  );
}
