import { formatInteger } from '../../../core/format/formatNumber';
import type { StoredFile } from '../../offers/domain/eviction';
import { parseBundleFileName } from '../../offers/domain/storedFileName';

export interface StoredOffer {
  kind: 'bundle' | 'pdf';
  /** A chart's or an offer's code. */
  code: string;
  file: StoredFile;
  /** True if a current or upcoming cruise, or an active certificate, uses it. */
  isRequired: boolean;
}

/** The server names a PDF `<code>-<digest>.pdf`. */
function parsePdfFileName(fileName: string): string | null {
  return /^([^-]+).*\.pdf$/.exec(fileName)?.[1] ?? null;
}

/** Lists bundles and PDFs, newest code first. Reference data is omitted, so that it cannot be cleared. */
export function listStoredOffers(
  files: StoredFile[],
  requiredCodes: Record<StoredOffer['kind'], string[]>,
): StoredOffer[] {
  return files
    .flatMap((file): StoredOffer[] => {
      const bundleCode = parseBundleFileName(file.name);
      const kind = bundleCode === null ? 'pdf' : 'bundle';
      const code = bundleCode ?? parsePdfFileName(file.name);
      return code === null
        ? []
        : [{ kind, code, file, isRequired: requiredCodes[kind].includes(code) }];
    })
    .sort((first, second) => second.code.localeCompare(first.code));
}

export function sumByteCounts(offers: StoredOffer[]): number {
  return offers.reduce((sum, offer) => sum + offer.file.byteCount, 0);
}

/** "420 KB", "1.2 MB", "15 MB". Decimal units, as the phones' own settings use. */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1000);
  return kilobyteCount < 1000
    ? `${formatInteger(kilobyteCount)} KB`
    : `${Math.round(kilobyteCount / 100) / 10} MB`;
}
