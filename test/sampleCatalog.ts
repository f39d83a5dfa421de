import { readFileSync } from 'node:fs';
import path from 'node:path';

// `exportSampleBundles.js` sets this if OFFER_SAMPLES_DIRECTORY names real offer files.
const bundleDirectory = process.env.SAMPLE_BUNDLE_DIRECTORY;

export const describeWithSamples = bundleDirectory ? describe : describe.skip;

/** The bundle that the real server built from the real PDFs. */
export function readSampleBundle(code) {
  return JSON.parse(readFileSync(path.join(bundleDirectory, `${code}.json`), 'utf8'));
}
