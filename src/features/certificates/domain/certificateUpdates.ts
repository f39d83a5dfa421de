import type { SailingDetails } from '../../../core/api/types';
import { addCalendarDays, type CalendarDate } from '../../../core/dates/calendarDate';
import type { PlayerData } from '../../player/domain/playerData';
import type { Certificate } from './certificate';

const CHECK_IN_REMINDER_DELAY_DAYS = 7;

/** Adds `certificate`, or overwrites the one with its id. `replacedId` is deleted in the same step. */
export function saveCertificate(
  data: PlayerData,
  certificate: Certificate,
  replacedId: string | null = null,
): PlayerData {
  const otherCertificates = data.certificates.filter(
    ({ id }) => id !== certificate.id && id !== replacedId,
  );
  return { ...data, certificates: [...otherCertificates, certificate] };
}

export function updateCertificate(
  data: PlayerData,
  certificateId: string,
  changes: Partial<Omit<Certificate, 'id' | 'bookBy'>>,
): PlayerData {
  return {
    ...data,
    certificates: data.certificates.map((certificate) =>
      certificate.id === certificateId ? { ...certificate, ...changes } : certificate,
    ),
  };
}

export function deleteCertificate(data: PlayerData, certificateId: string): PlayerData {
  return { ...data, certificates: data.certificates.filter(({ id }) => id !== certificateId) };
}

export function confirmDeadline(data: PlayerData, certificateId: string): PlayerData {
  return updateCertificate(data, certificateId, { isBookByEstimated: false });
}

export function markBooked(
  data: PlayerData,
  certificateId: string,
  sailing: SailingDetails | null,
  today: CalendarDate,
): PlayerData {
  return updateCertificate(data, certificateId, {
    bookedAt: today,
    bookedSailing: sailing,
    checkInReminderAt: addCalendarDays(today, CHECK_IN_REMINDER_DELAY_DAYS),
  });
}

export function undoBooking(data: PlayerData, certificateId: string): PlayerData {
  return updateCertificate(data, certificateId, {
    bookedAt: null,
    bookedSailing: null,
    checkInReminderAt: null,
  });
}
