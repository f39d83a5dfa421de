import type { Program } from '../../../core/api/types';

export interface ReservationsContact {
  phone: string;
  /** Null for the player's own number, as is `region`. */
  hours: string | null;
  region: string | null;
  isCustom: boolean;
}

/** The player's own number, else the program's for `countryCode`, else the program's first. */
export function selectReservationsNumber(
  customPhone: string,
  program: Program | null,
  countryCode: string | null,
): ReservationsContact | null {
  if (customPhone !== '') {
    return { phone: customPhone, hours: null, region: null, isCustom: true };
  }
  const numbers = program?.reservationsNumbers ?? [];
  const number =
    numbers.find(({ countryCodes }) => countryCodes.some((code) => code === countryCode)) ??
    numbers[0];
  return number
    ? { phone: number.phone, hours: number.hours, region: number.region, isCustom: false }
    : null;
}

/** An extension follows a comma, which makes the dialer pause before it. */
export function toDialerUrl(phone: string): string {
  const digits = phone
    // In "+44 (0)20", the trunk prefix is dialed only without the country code.
    .replace(/(\+\d+\s*)\(0\)/, '$1')
    .replace(/(?:ext\.?|x)\s*(?=\d)/i, ',')
    .replace(/[^\d+,]/g, '');
  return `tel:${digits}`;
}
