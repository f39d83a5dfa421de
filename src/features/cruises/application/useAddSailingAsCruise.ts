import type { SailingDetails } from '../../../core/api/types';
import { useServices } from '../../../core/services/ServicesContext';
import { usePlayerStore } from '../../player/application/PlayerProvider';
import { createCruise, MAX_NIGHTS, type Cruise } from '../domain/cruise';
import { addCruise } from '../domain/cruiseUpdates';
import { findCruiseForSailing } from '../domain/sailingMatch';

type AddSailingAsCruise = (
  sailing: SailingDetails,
  travelers: Pick<Cruise, 'guests' | 'holderName'>,
) => Promise<string>;

/** The returned function resolves to the cruise's id. It adds nothing if the holder has that cruise. */
export function useAddSailingAsCruise(): AddSailingAsCruise {
  const { clock, generateId } = useServices();
  const store = usePlayerStore();

  return async (sailing, travelers) => {
    const { id, ship, sailDate, nights, region } = sailing;
    const { data, updateData } = store.getState();
    const existingCruise = findCruiseForSailing(data.cruises, sailing, travelers.holderName);
    if (existingCruise) {
      return existingCruise.id;
    }
    const shipId = id.replace(`-${sailDate}`, '');
    const draft = {
      ...travelers,
      shipId,
      shipName: ship,
      sailDate,
      nights: Math.min(nights, MAX_NIGHTS),
      region,
    };
    const cruise = createCruise(draft, generateId(), clock.getNow());
    await updateData((currentData) => addCruise(currentData, cruise));
    return cruise.id;
  };
}
