export const MAX_PHONE_LENGTH = 40;

/** E.164 allows 15 digits, and an international prefix such as 0011 adds up to 4. */
const MAX_DIGIT_COUNT = 19;
const MIN_DIGIT_COUNT = 6;

/** The first group is the number without its extension. */
const PHONE_PATTERN = /^(\(?\+?[\d ()./-]+)(?:(?:ext\.?|x|,) ?\d+)?$/i;

/** Returns the number to store, or null if `text` cannot be dialed. */
export function parseReservationsPhone(text: string): string | null {
  // A number that is copied from Contacts has invisible direction marks and Unicode hyphens.
  const phone = text
    .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
  const digitCount = PHONE_PATTERN.exec(phone)?.[1]?.replace(/\D/g, '').length ?? 0;
  return digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT ? phone : null;
}
