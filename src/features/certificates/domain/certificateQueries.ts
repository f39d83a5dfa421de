import {
  countDaysBetween,
  toCalendarMonth,
  type CalendarDate,
  type CalendarMonth,
} from '../../../core/dates/calendarDate';
import type { Cruise } from '../../cruises/domain/cruise';
import { getArrivalDate } from '../../cruises/domain/cruiseDates';
import { parseOfferCode } from '../../offers/domain/offerCode';
import { isSameHolder } from '../../player/domain/holder';
import type { PlayerData } from '../../player/domain/playerData';
import { getCertificateStatus, type Certificate, type CertificateStatus } from './certificate';

/** The longest reported booking window. An older cruise's certificate has expired. */
const RECENT_CRUISE_DAYS = 30;

/** Soonest deadline first. Booked and expired certificates have the most recent deadline first. */
export function listCertificatesByStatus(
  certificates: Certificate[],
  status: CertificateStatus,
  today: CalendarDate,
): Certificate[] {
  const direction = status === 'active' ? 1 : -1;
  return certificates
    .filter((certificate) => getCertificateStatus(certificate, today) === status)
    .sort((first, second) => direction * first.bookBy.localeCompare(second.bookBy));
}

/** The holder's other unbooked certificates from the same cruise. */
export function listReplaceableCertificates(
  certificates: Certificate[],
  { id, cruiseId, holderName }: Certificate,
): Certificate[] {
  return certificates.filter(
    (other) =>
      other.id !== id &&
      other.bookedAt === null &&
      other.cruiseId !== null &&
      other.cruiseId === cruiseId &&
      isSameHolder(other.holderName, holderName),
  );
}

/** The holder's certificate with this code. One from `cruiseId` is preferred. */
export function findHeldCertificate(
  certificates: Certificate[],
  { offerCode, cruiseId, holderName }: Pick<Certificate, 'offerCode' | 'cruiseId' | 'holderName'>,
): Certificate | null {
  const matches = certificates.filter(
    (other) => other.offerCode === offerCode && isSameHolder(other.holderName, holderName),
  );
  return matches.find((other) => other.cruiseId === cruiseId) ?? matches[0] ?? null;
}

function isCruiseInMonth(cruise: Cruise, month: CalendarMonth): boolean {
  return (
    cruise.chosenChart?.month === month ||
    (toCalendarMonth(cruise.sailDate) <= month && month <= toCalendarMonth(getArrivalDate(cruise)))
  );
}

/**
 * The cruise that most likely earned `code`: the latest current or recent one in the code's month.
 * Among a couple's cruises, one without a certificate comes first.
 */
export function findEarningCruise(
  { cruises, certificates }: Pick<PlayerData, 'cruises' | 'certificates'>,
  code: string,
  today: CalendarDate,
): Cruise | null {
  const month = parseOfferCode(code)?.month;
  if (month === undefined) {
    return null;
  }
  const hasCertificate = (cruise: Cruise): boolean =>
    certificates.some((certificate) => certificate.cruiseId === cruise.id);
  // Nothing is earned by the day of sailing, which is also the last day of a back-to-back cruise.
  const getRecencyKey = (cruise: Cruise): string =>
    cruise.sailDate === today ? '' : cruise.sailDate;
  const [cruise] = cruises
    .filter(
      (candidate) =>
        candidate.sailDate <= today &&
        countDaysBetween(getArrivalDate(candidate), today) <= RECENT_CRUISE_DAYS &&
        isCruiseInMonth(candidate, month),
    )
    .sort(
      (first, second) =>
        getRecencyKey(second).localeCompare(getRecencyKey(first)) ||
        Number(hasCertificate(first)) - Number(hasCertificate(second)),
    );
  return cruise ?? null;
}
