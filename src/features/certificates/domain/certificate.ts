import * as z from 'zod/mini';

import type { CalendarDate } from '../../../core/dates/calendarDate';
import {
  calendarDateSchema,
  calendarMonthSchema,
  timestampSchema,
} from '../../../core/dates/dateSchemas';
import { sailingDetailsSchema } from '../../offers/domain/catalogSchemas';
import { OFFER_CODE_PATTERN } from '../../offers/domain/offerCode';
import { holderNameSchema } from '../../player/domain/holder';

export const certificateSchema = z.object({
  id: z.string(),
  cruiseId: z.nullable(z.string()),
  offerCode: z.string().check(z.regex(OFFER_CODE_PATTERN)),
  /** Null for a promotional or unresolved code, as is `tierCode`. */
  month: z.nullable(calendarMonthSchema),
  tierCode: z.nullable(z.string()),
  bookBy: calendarDateSchema,
  /** True until the player confirms or corrects the suggested `bookBy`. */
  isBookByEstimated: z.boolean(),
  /** When the certificate was added, or its `bookBy` last changed. */
  savedAt: timestampSchema,
  bookedAt: z.nullable(calendarDateSchema),
  bookedSailing: z.nullable(sailingDetailsSchema),
  checkInReminderAt: z.nullable(calendarDateSchema),
  holderName: holderNameSchema,
});

export type Certificate = z.infer<typeof certificateSchema>;

export type CertificateStatus = 'active' | 'booked' | 'expired';

/** The status is derived, not stored, because it changes with the date. */
export function getCertificateStatus(
  { bookedAt, bookBy }: Pick<Certificate, 'bookedAt' | 'bookBy'>,
  today: CalendarDate,
): CertificateStatus {
  if (bookedAt !== null) {
    return 'booked';
  }
  return today > bookBy ? 'expired' : 'active';
}

/** Keeps the order of `certificates`. */
export function filterActiveCertificates(
  certificates: Certificate[],
  today: CalendarDate,
): Certificate[] {
  return certificates.filter(
    (certificate) => getCertificateStatus(certificate, today) === 'active',
  );
}
