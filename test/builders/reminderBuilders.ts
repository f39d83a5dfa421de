import { toCalendarDate, toTimeOfDay } from '../../src/core/dates/calendarDate';
import { buildBundle, buildProgram } from './catalogBuilders';

export const EMPTY_CATALOG = { program: null, chartSummaries: [], charts: [] };

/** A stored catalog with the charts of `chartCodes`, which are newest first. */
export function buildStoredCatalog(chartCodes = ['2701C']) {
  const charts = chartCodes.map((code) => buildBundle({ code }).chart);
  return { program: buildProgram(), chartSummaries: charts, charts };
}

/** `2027-01-10T21:00` in the current time zone. */
export function formatLocalTime(instant) {
  return `${toCalendarDate(instant)}T${toTimeOfDay(instant)}`;
}
