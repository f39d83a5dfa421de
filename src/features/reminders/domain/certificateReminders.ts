import type { Program } from '../../../core/api/types';
import {
  addCalendarDays,
  toCalendarDate,
  toLocalInstant,
  type CalendarDate,
} from '../../../core/dates/calendarDate';
import { formatWeekdayDate } from '../../../core/dates/formatDate';
import type { Certificate } from '../../certificates/domain/certificate';
import type { Cruise } from '../../cruises/domain/cruise';
import { getArrivalDate } from '../../cruises/domain/cruiseDates';
import { FOLLOW_UP_DAYS_AFTER_ARRIVAL } from './cruiseReminders';
import { createReminder, DAYTIME_REMINDER_TIME, type Reminder } from './reminder';

const DAYS_BEFORE_DEADLINE = [14, 2, 0];
const DELAY_AFTER_SAVE_MS = 60_000;

/** A certificate that was saved too late for the reminder of `date` is reminded shortly after. */
function getFireTime(certificate: Certificate, date: CalendarDate): Date {
  const usualTime = toLocalInstant(date, DAYTIME_REMINDER_TIME);
  const savedAt = new Date(certificate.savedAt);
  return savedAt >= usualTime && toCalendarDate(savedAt) === date
    ? new Date(savedAt.getTime() + DELAY_AFTER_SAVE_MS)
    : usualTime;
}

function listDeadlineReminders(certificate: Certificate): Reminder[] {
  const { offerCode, bookBy, isBookByEstimated } = certificate;
  const deadline = `${formatWeekdayDate(bookBy)}${isBookByEstimated ? ' (estimated)' : ''}`;
  return DAYS_BEFORE_DEADLINE.map((dayCount) => {
    const date = addCalendarDays(bookBy, -dayCount);
    return createReminder(certificate, {
      topic: 'deadline',
      date,
      fireAt: getFireTime(certificate, date),
      title: dayCount === 0 ? 'Last day to book' : `${dayCount} days left to book`,
      body: `Book with offer ${offerCode} by ${deadline}.`,
    });
  });
}

/** If the cruise was deleted, the estimate itself implies the arrival date. */
function findArrivalDate(
  certificate: Certificate,
  cruises: Cruise[],
  program: Program | null,
): CalendarDate | null {
  const cruise = cruises.find(({ id }) => id === certificate.cruiseId);
  return cruise
    ? getArrivalDate(cruise)
    : program && addCalendarDays(certificate.bookBy, -program.bookingWindowDays);
}

/** For a certificate that is not booked. Includes reminders whose time has passed. */
export function listBookingWindowReminders(
  certificate: Certificate,
  cruises: Cruise[],
  program: Program | null,
): Reminder[] {
  const reminders = listDeadlineReminders(certificate);
  const arrivalDate = certificate.isBookByEstimated
    ? findArrivalDate(certificate, cruises, program)
    : null;
  const checkDate = arrivalDate && addCalendarDays(arrivalDate, FOLLOW_UP_DAYS_AFTER_ARRIVAL);
  if (checkDate && checkDate <= certificate.bookBy) {
    reminders.push(
      createReminder(certificate, {
        topic: 'estimatedDeadline',
        date: checkDate,
        fireAt: getFireTime(certificate, checkDate),
        title: 'Check your booking deadline',
        body: `The date for offer ${certificate.offerCode} is an estimate. Compare it with your certificate.`,
      }),
    );
  }
  return reminders;
}

/** For a booked certificate. May include reminders whose time has passed. */
export function listCheckInReminders(
  certificate: Certificate,
  program: Program | null,
  today: CalendarDate,
): Reminder[] {
  const { bookedSailing: sailing, checkInReminderAt: reviewDate } = certificate;
  // Spares a long history the date arithmetic.
  if ((sailing?.sailDate ?? reviewDate ?? '') < today) {
    return [];
  }
  const openingDate =
    sailing && program && addCalendarDays(sailing.sailDate, -program.checkInLeadDays);
  const reminders: Reminder[] = [];

  if (reviewDate && reviewDate !== openingDate && (!sailing || reviewDate <= sailing.sailDate)) {
    reminders.push(
      createReminder(certificate, {
        topic: 'bookingReview',
        date: reviewDate,
        title: 'Check your booking',
        body: `Make sure offer ${certificate.offerCode} is on your confirmation, and check in once check-in opens.`,
      }),
    );
  }
  if (sailing && openingDate) {
    reminders.push(
      createReminder(certificate, {
        topic: 'checkInOpen',
        date: openingDate,
        title: 'Check-in opens today',
        body: `Check in for ${sailing.ship}, sailing ${formatWeekdayDate(sailing.sailDate)}.`,
      }),
    );
  }
  return reminders;
}
