import {
  addCalendarDays,
  toLocalInstant,
  type CalendarDate,
  type TimeOfDay,
} from '../../../core/dates/calendarDate';
import { MAX_NIGHTS, type Cruise, type NightLog } from '../../cruises/domain/cruise';
import {
  getArrivalDate,
  getLastNightDate,
  listNightDates,
  PLAY_DAY_START_HOUR,
} from '../../cruises/domain/cruiseDates';
import { getPoints, listCruiseLogs } from '../../cruises/domain/points';
import { getTierProgress } from '../../offers/domain/tierProgress';
import type { PlayerData } from '../../player/domain/playerData';
import { createReminder, type Reminder } from './reminder';
import { selectStoredChart, type StoredCatalog } from './storedCatalog';

export const FOLLOW_UP_DAYS_AFTER_ARRIVAL = 2;
const DOWNLOAD_DAYS_BEFORE_SAILING = 2;
const LAST_NIGHT_TIME: TimeOfDay = '18:00';

/** The cruises that can still have a reminder. */
export function filterRemindableCruises(cruises: Cruise[], today: CalendarDate): Cruise[] {
  const earliestArrivalDate = addCalendarDays(today, -FOLLOW_UP_DAYS_AFTER_ARRIVAL);
  const earliestSailDate = addCalendarDays(earliestArrivalDate, -MAX_NIGHTS);
  // The string comparison spares a long history the date arithmetic.
  return cruises.filter(
    (cruise) =>
      cruise.sailDate >= earliestSailDate && getArrivalDate(cruise) >= earliestArrivalDate,
  );
}

function listNightlyReminders(cruise: Cruise, cruiseLogs: NightLog[], time: TimeOfDay): Reminder[] {
  const isAfterMidnight = Number(time.slice(0, 2)) < PLAY_DAY_START_HOUR;
  return listNightDates(cruise).flatMap((date, nightIndex) =>
    cruiseLogs.some((log) => log.date === date)
      ? []
      : createReminder(cruise, {
          topic: 'nightlyLog',
          date,
          fireAt: toLocalInstant(isAfterMidnight ? addCalendarDays(date, 1) : date, time),
          title: 'Log tonight’s total',
          body: `Night ${nightIndex + 1} of ${cruise.nights} on ${cruise.shipName}.`,
        }),
  );
}

function createLastNightReminder(cruise: Cruise): Reminder {
  const date = getLastNightDate(cruise);
  return createReminder(cruise, {
    topic: 'lastNight',
    date,
    fireAt: toLocalInstant(date, LAST_NIGHT_TIME),
    title: `Last night on ${cruise.shipName}`,
    body: 'Before you leave the ship: collect your certificate, visit the future-cruise desk to keep its bonuses, use unspent rewards, and cash out.',
  });
}

function createChartDownloadReminder(cruise: Cruise): Reminder {
  return createReminder(cruise, {
    topic: 'chartDownload',
    date: addCalendarDays(cruise.sailDate, -DOWNLOAD_DAYS_BEFORE_SAILING),
    title: 'Get ready for offline',
    body: `Open Tierline while you have a connection, to store the chart for ${cruise.shipName}.`,
  });
}

function createMissingCertificateReminder(cruise: Cruise): Reminder {
  return createReminder(cruise, {
    topic: 'missingCertificate',
    date: addCalendarDays(getArrivalDate(cruise), FOLLOW_UP_DAYS_AFTER_ARRIVAL),
    title: 'Add your certificate',
    body: `Did you get one on ${cruise.shipName}? Add it to be reminded before its deadline.`,
  });
}

/** Includes reminders whose time has passed. */
export function listCruiseReminders(
  cruise: Cruise,
  data: PlayerData,
  catalog: StoredCatalog,
): Reminder[] {
  const cruiseLogs = listCruiseLogs(data.nightLogs, cruise.id);
  const selection = selectStoredChart(cruise, catalog);
  const tiers = catalog.charts.find(({ code }) => code === selection?.chart.code)?.tiers ?? [];
  const isOwnChartStored = selection !== null && !selection.isPreview;
  const isCertificateMissing =
    getTierProgress(tiers, getPoints(cruiseLogs)).currentTier !== null &&
    !data.certificates.some(({ cruiseId }) => cruiseId === cruise.id);

  return [
    ...(isOwnChartStored ? [] : [createChartDownloadReminder(cruise)]),
    ...listNightlyReminders(cruise, cruiseLogs, data.settings.reminderTime),
    createLastNightReminder(cruise),
    ...(isCertificateMissing ? [createMissingCertificateReminder(cruise)] : []),
  ];
}
