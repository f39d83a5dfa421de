import { toCalendarDate } from '../../../core/dates/calendarDate';
import type { Cruise } from './cruise';
import { getCruiseStatus, listCurrentCruises } from './cruiseDates';

export interface CruiseGroups {
  /** The cruise that the home screen's hero shows. */
  featuredCruise: Cruise | null;
  otherOnboardCruises: Cruise[];
  /** Soonest first. */
  upcomingCruises: Cruise[];
  /** Latest first. */
  pastCruises: Cruise[];
}

export function groupCruises(cruises: Cruise[], now: Date): CruiseGroups {
  const today = toCalendarDate(now);
  const cruisesByStatus = {
    upcoming: [] as Cruise[],
    onboard: [] as Cruise[],
    past: [] as Cruise[],
  };
  const sortedCruises = [...cruises].sort(
    (first, second) =>
      Number(first.sailDate > second.sailDate) - Number(first.sailDate < second.sailDate),
  );
  for (const cruise of sortedCruises) {
    cruisesByStatus[getCruiseStatus(cruise, today)].push(cruise);
  }
  const featuredCruise = listCurrentCruises(cruisesByStatus.onboard, now)[0] ?? null;
  return {
    featuredCruise,
    otherOnboardCruises: cruisesByStatus.onboard.filter((cruise) => cruise !== featuredCruise),
    upcomingCruises: cruisesByStatus.upcoming,
    pastCruises: cruisesByStatus.past.reverse(),
  };
}
