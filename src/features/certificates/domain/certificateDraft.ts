import type { Program } from '../../../core/api/types';
import { addCalendarDays, type CalendarDate } from '../../../core/dates/calendarDate';
import type { Cruise } from '../../cruises/domain/cruise';
import { getArrivalDate } from '../../cruises/domain/cruiseDates';
import { parseOfferCode } from '../../offers/domain/offerCode';
import type { HolderName } from '../../player/domain/holder';
import type { Certificate } from './certificate';
import { isChartCode, readTypedOfferCode } from './qrPayload';

export const INVALID_CODE_MESSAGE = 'Not an offer code';

export type Deadline = Pick<Certificate, 'bookBy' | 'isBookByEstimated'>;

/** The fields that the player enters or accepts. */
export interface CertificateDraft extends Deadline {
  offerCode: string;
  cruiseId: string | null;
  holderName: HolderName;
}

type CodeParseResult = { code: string; error: null } | { code: null; error: string };

/** A chart's code is refused, because a certificate is for one tier. */
export function parseCertificateCode(text: string): CodeParseResult {
  const code = readTypedOfferCode(text, []);
  if (code === null) {
    return { code, error: INVALID_CODE_MESSAGE };
  }
  return isChartCode(code)
    ? { code: null, error: `${code} is a whole chart. Add your tier, such as ${code}05.` }
    : { code, error: null };
}

export function estimateBookBy(
  cruise: Cruise | null,
  program: Program | null,
): CalendarDate | null {
  return cruise && program && addCalendarDays(getArrivalDate(cruise), program.bookingWindowDays);
}

/** A date that the player entered overrides the estimate. Null if there is neither. */
export function selectDeadline(
  enteredDate: CalendarDate | null,
  estimatedDate: CalendarDate | null,
): Deadline | null {
  const bookBy = enteredDate ?? estimatedDate;
  return bookBy === null ? null : { bookBy, isBookByEstimated: enteredDate === null };
}

export function getCodeFields(offerCode: string): Pick<Certificate, 'month' | 'tierCode'> {
  const parts = parseOfferCode(offerCode);
  return { month: parts?.month ?? null, tierCode: parts?.tierCode ?? null };
}

export function createCertificate(draft: CertificateDraft, id: string, now: Date): Certificate {
  return {
    ...draft,
    ...getCodeFields(draft.offerCode),
    id,
    savedAt: now.toISOString(),
    bookedAt: null,
    bookedSailing: null,
    checkInReminderAt: null,
  };
}

export function applyDraft(
  certificate: Certificate,
  draft: CertificateDraft,
  now: Date,
): Certificate {
  return {
    ...certificate,
    ...draft,
    ...(draft.offerCode === certificate.offerCode ? {} : getCodeFields(draft.offerCode)),
    savedAt: draft.bookBy === certificate.bookBy ? certificate.savedAt : now.toISOString(),
  };
}
