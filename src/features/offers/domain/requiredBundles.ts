import type { OfferChartSummary, Program } from '../../../core/api/types';
import { toCalendarMonth, type CalendarDate } from '../../../core/dates/calendarDate';
import { filterActiveCertificates } from '../../certificates/domain/certificate';
import { selectCruiseChart } from '../../cruises/domain/chartSelection';
import { getArrivalDate, getCruiseStatus } from '../../cruises/domain/cruiseDates';
import type { PlayerData } from '../../player/domain/playerData';
import { getBundleCode } from './offerCode';

/** Lists the bundles that must be on the phone before the connection is lost, most needed first. */
export function listRequiredBundleCodes(
  { cruises, certificates }: Pick<PlayerData, 'cruises' | 'certificates'>,
  charts: OfferChartSummary[],
  program: Program,
  today: CalendarDate,
): string[] {
  const openCruises = cruises.filter((cruise) => getCruiseStatus(cruise, today) !== 'past');
  const cruiseChartCodes = openCruises.flatMap(
    (cruise) => selectCruiseChart(cruise, charts, program, today)?.chart.code ?? [],
  );
  const certificateBundleCodes = filterActiveCertificates(certificates, today).map((certificate) =>
    getBundleCode(certificate.offerCode, charts),
  );
  const monthChartCodes = charts
    .filter(({ month }) =>
      openCruises.some(
        (cruise) =>
          toCalendarMonth(cruise.sailDate) <= month &&
          month <= toCalendarMonth(getArrivalDate(cruise)),
      ),
    )
    .map((chart) => chart.code);
  return [...new Set([...cruiseChartCodes, ...certificateBundleCodes, ...monthChartCodes])];
}
