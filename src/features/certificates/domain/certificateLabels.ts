import { countDaysBetween, type CalendarDate } from '../../../core/dates/calendarDate';
import { formatNearbyDate } from '../../../core/dates/formatDate';
import { formatCount } from '../../../core/format/formatNumber';
import { getCertificateStatus, type Certificate } from './certificate';

/** The first booking-window reminder is this many days before the deadline. */
const DEADLINE_WARNING_DAYS = 14;

export function isDeadlineNear(bookBy: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(today, bookBy) <= DEADLINE_WARNING_DAYS;
}

/** "9 days left", "Last day", "Booked" or "Expired" */
export function formatCountdown(
  certificate: Pick<Certificate, 'bookBy' | 'bookedAt'>,
  today: CalendarDate,
): string {
  const status = getCertificateStatus(certificate, today);
  if (status !== 'active') {
    return status === 'booked' ? 'Booked' : 'Expired';
  }
  const dayCount = countDaysBetween(today, certificate.bookBy);
  return dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
}

/** "Book by Jan 19", "Book by Jan 19 · Estimated", "Booked on Jan 3" or "Ended Jan 3" */
export function formatDeadlineSummary(certificate: Certificate, today: CalendarDate): string {
  if (certificate.bookedAt !== null) {
    return `Booked on ${formatNearbyDate(certificate.bookedAt, today)}`;
  }
  const prefix = getCertificateStatus(certificate, today) === 'active' ? 'Book by' : 'Ended';
  const suffix = certificate.isBookByEstimated ? ' · Estimated' : '';
  return `${prefix} ${formatNearbyDate(certificate.bookBy, today)}${suffix}`;
}
