import { toCalendarDate } from '../../../core/dates/calendarDate';
import { listCertificatesByStatus } from '../../certificates/domain/certificateQueries';
import type { Cruise } from '../../cruises/domain/cruise';
import {
  getArrivalDate,
  getLastNightDate,
  getTonightDate,
  listCurrentCruises,
  NOON_HOUR,
} from '../../cruises/domain/cruiseDates';
import type { PlayerData } from '../../player/domain/playerData';
import type { ChecklistPhase } from './checklistState';

function isCruiseEnding(cruise: Cruise, now: Date): boolean {
  return (
    getTonightDate(now) === getLastNightDate(cruise) ||
    (toCalendarDate(now) === getArrivalDate(cruise) && now.getHours() < NOON_HOUR)
  );
}

export function getCurrentPhase(
  { cruises, certificates }: Pick<PlayerData, 'cruises' | 'certificates'>,
  now: Date,
): ChecklistPhase {
  const currentCruises = listCurrentCruises(cruises, now);
  const activeCertificates = listCertificatesByStatus(certificates, 'active', toCalendarDate(now));

  if (currentCruises.some((cruise) => isCruiseEnding(cruise, now))) {
    return 'cashout';
  }
  if (
    currentCruises.some(({ id }) => !activeCertificates.some(({ cruiseId }) => cruiseId === id))
  ) {
    return 'play';
  }
  return activeCertificates.length > 0 ? 'redeem' : 'start';
}
