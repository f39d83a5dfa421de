import type { NightLog } from './cruise';
import { getNightNumber, type CruiseDates } from './cruiseDates';

export interface NightPoints {
  log: NightLog;
  nightNumber: number;
  /** The cruise's points after this night. */
  points: number;
  /** Negative if the total is below an earlier night's. */
  change: number;
}

/** `cruiseLogs` and the result are oldest first. */
export function buildPointsSeries(cruise: CruiseDates, cruiseLogs: NightLog[]): NightPoints[] {
  let points = 0;
  return cruiseLogs.map((log) => {
    const change = log.machineTotal - points;
    points = Math.max(points, log.machineTotal);
    return { log, nightNumber: getNightNumber(cruise, log.date), points, change };
  });
}
