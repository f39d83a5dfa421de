import { useToday } from '../../../core/dates/CurrentTimeProvider';
import { useCruise } from '../../cruises/application/useCruise';
import type { Cruise } from '../../cruises/domain/cruise';
import { usePlayerData } from '../../player/application/PlayerProvider';
import { findEarningCruise } from '../domain/certificateQueries';

/** The returned function gives the cruise of `cruiseId`, or else the one that fits the code. */
export function useFindEarningCruise(
  cruiseId: string | undefined,
): (code: string) => Cruise | null {
  const today = useToday();
  const cruise = useCruise(cruiseId);
  const cruises = usePlayerData((data) => data.cruises);
  const certificates = usePlayerData((data) => data.certificates);
  return (code) => cruise ?? findEarningCruise({ cruises, certificates }, code, today);
}
