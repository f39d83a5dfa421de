import { countDaysBetween, toCalendarMonth } from '../../../core/dates/calendarDate';
import type { PlayerData } from '../../player/domain/playerData';
import type { Cruise, CruiseDraft, NightLog } from './cruise';
import type { CruiseDates } from './cruiseDates';
import { filterLogsWithin, replaceCruiseLogs, shiftLogDates, updateCruise } from './cruiseUpdates';

/** What can happen to the logs when new dates leave some of them outside the cruise. */
export interface LogConflict {
  outsideLogCount: number;
  /** The logs within the new dates. */
  remainingLogs: NightLog[];
  /** Every log on its original night number, or null if the new length cannot hold them. */
  shiftedLogs: NightLog[] | null;
}

export function findLogConflict(
  oldDates: CruiseDates,
  newDates: CruiseDates,
  cruiseLogs: NightLog[],
): LogConflict | null {
  const remainingLogs = filterLogsWithin(cruiseLogs, newDates);
  if (remainingLogs.length === cruiseLogs.length) {
    return null;
  }
  const shiftedLogs = shiftLogDates(
    cruiseLogs,
    countDaysBetween(oldDates.sailDate, newDates.sailDate),
  );
  return {
    outsideLogCount: cruiseLogs.length - remainingLogs.length,
    remainingLogs,
    shiftedLogs:
      filterLogsWithin(shiftedLogs, newDates).length === cruiseLogs.length ? shiftedLogs : null,
  };
}

/** Also resets what was derived from the old ship or date, and moves certificates to the new holder. */
export function applyCruiseEdit(
  data: PlayerData,
  cruise: Cruise,
  draft: CruiseDraft,
  cruiseLogs: NightLog[],
): PlayerData {
  const isSameSailing = draft.shipName === cruise.shipName && draft.sailDate === cruise.sailDate;
  const isSameMonth = toCalendarMonth(draft.sailDate) === toCalendarMonth(cruise.sailDate);
  const changes = {
    ...draft,
    // Without the ship list, as when it was never downloaded, the form cannot resolve the id.
    shipId: draft.shipName === cruise.shipName ? draft.shipId || cruise.shipId : draft.shipId,
    region: isSameSailing ? cruise.region : null,
    chosenChart: isSameMonth ? cruise.chosenChart : null,
  };
  const certificates = data.certificates.map((certificate) =>
    certificate.cruiseId === cruise.id && certificate.holderName === cruise.holderName
      ? { ...certificate, holderName: draft.holderName }
      : certificate,
  );
  return replaceCruiseLogs(
    updateCruise({ ...data, certificates }, cruise.id, changes),
    cruise.id,
    cruiseLogs,
  );
}
