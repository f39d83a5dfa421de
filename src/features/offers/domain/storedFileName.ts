export function getBundleFileName(bundleCode: string): string {
  return `bundle-${bundleCode}.json`;
}

/** A PDF's URL changes with its content, so the URL's last segment identifies the content. */
export function getPdfFileName(pdfUrl: string): string {
  const baseName = pdfUrl.slice(pdfUrl.lastIndexOf('/') + 1).replace(/\.pdf$/i, '');
  return `${baseName.replace(/[^\w-]/g, '_')}.pdf`;
}

/** Returns null if `fileName` is not a bundle's. */
export function parseBundleFileName(fileName: string): string | null {
  return /^bundle-(\w+)\.json$/.exec(fileName)?.[1] ?? null;
}
