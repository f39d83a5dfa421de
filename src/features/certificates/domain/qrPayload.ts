import { OFFER_CODE_PATTERN, parseOfferCode } from '../../offers/domain/offerCode';

/** The capacity of the largest QR code. */
export const MAX_PAYLOAD_LENGTH = 7089;

const CODE_PARAMETER_NAMES = ['offer', 'code'];

export function isChartCode(code: string): boolean {
  return parseOfferCode(code)?.tierCode === null;
}

function normalizeCode(text: string): string | null {
  // Only ASCII letters, because `toUpperCase` would turn "ß" into "SS".
  const code = text.trim().replace(/[a-z]/g, (letter) => letter.toUpperCase());
  return OFFER_CODE_PATTERN.test(code) ? code : null;
}

function listCodes(texts: string[]): string[] {
  return [...new Set(texts.flatMap((text) => normalizeCode(text) ?? []))];
}

function getOnlyCode(codes: string[]): string | null {
  return codes.length === 1 ? (codes[0] ?? null) : null;
}

function listUrlCodes(payload: string): string[] {
  let url: URL;
  try {
    url = new URL(payload.trim());
  } catch {
    return [];
  }
  const parameterValues = [...url.searchParams]
    .filter(([name]) => CODE_PARAMETER_NAMES.includes(name.toLowerCase()))
    .map(([, value]) => value);
  const offerSegment = /\/offers\/([^/]+)/i.exec(url.pathname)?.[1];
  const pdfBaseName = /\/([^/]+)\.pdf$/i.exec(url.pathname)?.[1];
  return listCodes([...parameterValues, offerSegment ?? '', pdfBaseName ?? '']);
}

function listTextCodes(payload: string, knownCodes: readonly string[]): string[] {
  const knownChartCodes = knownCodes.filter(isChartCode);
  return listCodes(payload.split(/[^A-Za-z0-9]+/)).filter(
    (code) =>
      Boolean(parseOfferCode(code)?.tierCode) ||
      knownCodes.includes(code) ||
      knownChartCodes.some((chartCode) => code.startsWith(chartCode)),
  );
}

/**
 * Returns the code that `payload` is, that it carries as a URL, or that it contains as its only
 * known or certificate-shaped word. Returns null for any other payload.
 */
export function readOfferCode(payload: string, knownCodes: readonly string[]): string | null {
  if (payload.length > MAX_PAYLOAD_LENGTH) {
    return null;
  }
  return (
    normalizeCode(payload) ??
    getOnlyCode(listUrlCodes(payload)) ??
    getOnlyCode(listTextCodes(payload, knownCodes))
  );
}

/** Like `readOfferCode`, and also accepts a code that is typed in groups, such as "2701 c-06". */
export function readTypedOfferCode(text: string, knownCodes: readonly string[]): string | null {
  const joinedCode = normalizeCode(text.replace(/[\s-]/g, ''));
  if (joinedCode !== null && /^\d/.test(joinedCode)) {
    return joinedCode;
  }
  return readOfferCode(text, knownCodes);
}
