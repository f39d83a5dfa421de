import type { OfferChart, OfferChartSummary, Program } from '../../../core/api/types';
import { selectCruiseChart, type ChartSelection } from '../../cruises/domain/chartSelection';
import type { Cruise } from '../../cruises/domain/cruise';

/** The part of the catalog that is on the phone. Any of it may be missing. */
export interface StoredCatalog {
  program: Program | null;
  /** The charts whose bundles are stored, newest first. */
  chartSummaries: OfferChartSummary[];
  /** The charts that have been read. Only cruises with logs need theirs. */
  charts: OfferChart[];
}

export function selectStoredChart(
  cruise: Cruise,
  { program, chartSummaries }: Omit<StoredCatalog, 'charts'>,
): ChartSelection | null {
  // As of the sail date, so that a preview still applies in the days after the cruise.
  return program && selectCruiseChart(cruise, chartSummaries, program, cruise.sailDate);
}
