import type { OfferChartSummary, Program, Ship } from '../../../core/api/types';
import { indexBundle, type Bundle } from '../domain/bundle';
import {
  chartListSchema,
  offerBundleSchema,
  programSchema,
  shipListSchema,
} from '../domain/catalogSchemas';
import { getBundleFileName } from '../domain/storedFileName';

/** An API response that is stored on the phone. */
export interface CatalogResource<Data> {
  path: string;
  fileName: string;
  /** Throws if `text` is not a valid response, such as a captive portal's page. */
  parseBody(text: string): Data;
}

export const programResource: CatalogResource<Program> = {
  path: '/program',
  fileName: 'program.json',
  parseBody: (text) => programSchema.parse(JSON.parse(text)),
};

export const shipListResource: CatalogResource<Ship[]> = {
  path: '/ships',
  fileName: 'ships.json',
  parseBody: (text) => shipListSchema.parse(JSON.parse(text)).ships,
};

export const chartListResource: CatalogResource<OfferChartSummary[]> = {
  path: '/offer-charts',
  fileName: 'offer-charts.json',
  parseBody: (text) => chartListSchema.parse(JSON.parse(text)).charts,
};

export const REFERENCE_RESOURCES: CatalogResource<unknown>[] = [
  programResource,
  shipListResource,
  chartListResource,
];

export function getBundleResource(bundleCode: string): CatalogResource<Bundle> {
  return {
    path: `/offer-bundles/${encodeURIComponent(bundleCode)}`,
    fileName: getBundleFileName(bundleCode),
    parseBody: (text) => indexBundle(offerBundleSchema.parse(JSON.parse(text))),
  };
}
