import type { CalendarDate } from '../../../core/dates/calendarDate';
import type { NightLog } from './cruise';

/** Oldest first. */
export function listCruiseLogs(nightLogs: NightLog[], cruiseId: string): NightLog[] {
  return nightLogs
    .filter((log) => log.cruiseId === cruiseId)
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Totals are cumulative, so a cruise's points are its highest total, not its latest. */
export function getPoints(cruiseLogs: NightLog[]): number {
  return cruiseLogs.reduce((points, log) => Math.max(points, log.machineTotal), 0);
}

/** Cruises without a log are absent. */
export function getPointsByCruiseId(nightLogs: NightLog[]): Map<string, number> {
  const pointsByCruiseId = new Map<string, number>();
  for (const { cruiseId, machineTotal } of nightLogs) {
    pointsByCruiseId.set(cruiseId, Math.max(machineTotal, pointsByCruiseId.get(cruiseId) ?? 0));
  }
  return pointsByCruiseId;
}

export function getPointsBefore(cruiseLogs: NightLog[], date: CalendarDate): number {
  return getPoints(cruiseLogs.filter((log) => log.date < date));
}
