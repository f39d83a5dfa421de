import {
  addCalendarDays,
  countDaysBetween,
  toCalendarDate,
  type CalendarDate,
} from '../../../core/dates/calendarDate';
import { isSameHolder } from '../../player/domain/holder';
import type { Cruise } from './cruise';

/** Play runs past midnight: before this hour, "tonight" is the previous date. */
export const PLAY_DAY_START_HOUR = 5;
export const NOON_HOUR = 12;

export type CruiseStatus = 'upcoming' | 'onboard' | 'past';

export type CruiseDates = Pick<Cruise, 'sailDate' | 'nights'>;

export function getArrivalDate({ sailDate, nights }: CruiseDates): CalendarDate {
  return addCalendarDays(sailDate, nights);
}

export function getLastNightDate({ sailDate, nights }: CruiseDates): CalendarDate {
  return addCalendarDays(sailDate, nights - 1);
}

export function listNightDates({ sailDate, nights }: CruiseDates): CalendarDate[] {
  return Array.from({ length: nights }, (_, nightIndex) => addCalendarDays(sailDate, nightIndex));
}

/** The night of `sailDate` is night 1. */
export function getNightNumber({ sailDate }: CruiseDates, date: CalendarDate): number {
  return countDaysBetween(sailDate, date) + 1;
}

export function getCruiseStatus(cruise: CruiseDates, today: CalendarDate): CruiseStatus {
  if (today < cruise.sailDate) {
    return 'upcoming';
  }
  return today <= getArrivalDate(cruise) ? 'onboard' : 'past';
}

export function getTonightDate(now: Date): CalendarDate {
  const today = toCalendarDate(now);
  return now.getHours() < PLAY_DAY_START_HOUR ? addCalendarDays(today, -1) : today;
}

/** Tonight, limited to the cruise's nights. */
export function getDefaultLogDate(cruise: CruiseDates, now: Date): CalendarDate {
  const tonight = getTonightDate(now);
  const lastNightDate = getLastNightDate(cruise);
  if (tonight < cruise.sailDate) {
    return cruise.sailDate;
  }
  return tonight > lastNightDate ? lastNightDate : tonight;
}

/** Back-to-back cruises share a day but no night, so they do not overlap. */
export function isOverlapping(first: CruiseDates, second: CruiseDates): boolean {
  return first.sailDate < getArrivalDate(second) && second.sailDate < getArrivalDate(first);
}

/** The onboard cruises. When one of a holder's cruises ends and the next begins, noon decides. */
export function listCurrentCruises(cruises: Cruise[], now: Date): Cruise[] {
  const today = toCalendarDate(now);
  const isMorning = now.getHours() < NOON_HOUR;
  const onboardCruises = cruises.filter((cruise) => getCruiseStatus(cruise, today) === 'onboard');
  const isEnding = (cruise: Cruise): boolean => getArrivalDate(cruise) === today;
  const isStarting = (cruise: Cruise): boolean => cruise.sailDate === today;
  const [isPreferred, isDisplaced] = isMorning ? [isEnding, isStarting] : [isStarting, isEnding];

  return onboardCruises.filter(
    (cruise) =>
      !isDisplaced(cruise) ||
      !onboardCruises.some(
        (other) => isPreferred(other) && isSameHolder(other.holderName, cruise.holderName),
      ),
  );
}
