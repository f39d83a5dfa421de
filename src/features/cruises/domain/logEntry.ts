import {
  addCalendarDays,
  toCalendarDate,
  type CalendarDate,
} from '../../../core/dates/calendarDate';
import { MAX_MACHINE_TOTAL, type NightLog } from './cruise';
import { getDefaultLogDate, NOON_HOUR, type CruiseDates } from './cruiseDates';
import { getPoints, getPointsBefore } from './points';

/** Ignores a digit that would exceed `MAX_MACHINE_TOTAL`. */
export function appendDigit(total: number | null, digit: number): number | null {
  const extendedTotal = (total ?? 0) * 10 + digit;
  return extendedTotal <= MAX_MACHINE_TOTAL ? extendedTotal : total;
}

export function removeLastDigit(total: number | null): number | null {
  return total === null || total < 10 ? null : Math.floor(total / 10);
}

/** Before noon: last night's date, if it has no log and is not already the default. */
export function getMissedLogDate(
  cruise: CruiseDates,
  cruiseLogs: NightLog[],
  now: Date,
): CalendarDate | null {
  const yesterday = addCalendarDays(toCalendarDate(now), -1);
  const isMissed =
    now.getHours() < NOON_HOUR &&
    cruise.sailDate <= yesterday &&
    yesterday < getDefaultLogDate(cruise, now) &&
    !cruiseLogs.some((log) => log.date === yesterday);
  return isMissed ? yesterday : null;
}

export interface LogEffect {
  /** The highest total of the earlier nights. */
  previousPoints: number;
  isLowerThanPrevious: boolean;
  /** The cruise's points once the total is saved. */
  resultingPoints: number;
}

export function getLogEffect(
  cruiseLogs: NightLog[],
  date: CalendarDate,
  machineTotal: number,
): LogEffect {
  const previousPoints = getPointsBefore(cruiseLogs, date);
  return {
    previousPoints,
    isLowerThanPrevious: machineTotal < previousPoints,
    resultingPoints: Math.max(
      machineTotal,
      getPoints(cruiseLogs.filter((log) => log.date !== date)),
    ),
  };
}
