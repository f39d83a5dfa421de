import { addCalendarDays } from '../../../core/dates/calendarDate';
import type { PlayerData } from '../../player/domain/playerData';
import type { Cruise, NightLog } from './cruise';
import { getLastNightDate, type CruiseDates } from './cruiseDates';

export function addCruise(data: PlayerData, cruise: Cruise): PlayerData {
  return { ...data, cruises: [...data.cruises, cruise] };
}

export function updateCruise(
  data: PlayerData,
  cruiseId: string,
  changes: Partial<Omit<Cruise, 'id'>>,
): PlayerData {
  return {
    ...data,
    cruises: data.cruises.map((cruise) =>
      cruise.id === cruiseId ? { ...cruise, ...changes } : cruise,
    ),
  };
}

/** Certificates outlive their cruise. */
export function deleteCruise(data: PlayerData, cruiseId: string): PlayerData {
  return {
    ...data,
    cruises: data.cruises.filter((cruise) => cruise.id !== cruiseId),
    nightLogs: data.nightLogs.filter((log) => log.cruiseId !== cruiseId),
    certificates: data.certificates.map((certificate) =>
      certificate.cruiseId === cruiseId ? { ...certificate, cruiseId: null } : certificate,
    ),
  };
}

/** A cruise has one log for each date, so this replaces any log of `log.date`. */
export function saveNightLog(data: PlayerData, log: NightLog): PlayerData {
  const otherLogs = data.nightLogs.filter(
    ({ cruiseId, date }) => cruiseId !== log.cruiseId || date !== log.date,
  );
  return { ...data, nightLogs: [...otherLogs, log] };
}

export function deleteNightLog(data: PlayerData, logId: string): PlayerData {
  return { ...data, nightLogs: data.nightLogs.filter((log) => log.id !== logId) };
}

export function replaceCruiseLogs(
  data: PlayerData,
  cruiseId: string,
  cruiseLogs: NightLog[],
): PlayerData {
  return {
    ...data,
    nightLogs: [...data.nightLogs.filter((log) => log.cruiseId !== cruiseId), ...cruiseLogs],
  };
}

export function filterLogsWithin(cruiseLogs: NightLog[], dates: CruiseDates): NightLog[] {
  const lastNightDate = getLastNightDate(dates);
  return cruiseLogs.filter((log) => dates.sailDate <= log.date && log.date <= lastNightDate);
}

export function shiftLogDates(cruiseLogs: NightLog[], dayCount: number): NightLog[] {
  return cruiseLogs.map((log) => ({ ...log, date: addCalendarDays(log.date, dayCount) }));
}
