import {
  addCalendarDays,
  toCalendarMonth,
  toLocalInstant,
  type CalendarDate,
} from '../../src/core/dates/calendarDate';
import type { Certificate } from '../../src/features/certificates/domain/certificate';
import { createCruise, type Cruise } from '../../src/features/cruises/domain/cruise';
import { getArrivalDate } from '../../src/features/cruises/domain/cruiseDates';
import { addCruise, saveNightLog } from '../../src/features/cruises/domain/cruiseUpdates';
import { EMPTY_PLAYER_DATA, type PlayerData } from '../../src/features/player/domain/playerData';

export interface DemoCruise extends Partial<Cruise> {
  shipName: string;
  sailDate: CalendarDate;
  /** The machine totals from the first night on. */
  totals?: number[];
  /** A certificate earned on this cruise. `codeSuffix` is its series and tier, such as `A07`. */
  certificate?: Partial<Certificate> & { codeSuffix: string; bookBy: CalendarDate };
}

function buildCertificate(
  cruise: Cruise,
  { codeSuffix, ...fields }: NonNullable<DemoCruise['certificate']>,
): Certificate {
  const month = toCalendarMonth(cruise.sailDate);
  return {
    id: `certificate-${cruise.id}`,
    cruiseId: cruise.id,
    offerCode: `${month.slice(2).replace('-', '')}${codeSuffix}`,
    month,
    tierCode: codeSuffix.slice(1),
    isBookByEstimated: false,
    savedAt: toLocalInstant(getArrivalDate(cruise)).toISOString(),
    bookedAt: null,
    bookedSailing: null,
    checkInReminderAt: null,
    holderName: cruise.holderName,
    ...fields,
  };
}

export function buildDemoData(demoCruises: DemoCruise[]): PlayerData {
  let data = EMPTY_PLAYER_DATA;
  for (const [cruiseIndex, { totals = [], certificate, ...fields }] of demoCruises.entries()) {
    const shipId = fields.shipName.toLowerCase().replaceAll(' ', '-');
    const draft = {
      shipId,
      nights: 7,
      guests: 2,
      region: 'Caribbean',
      holderName: null,
      ...fields,
    };
    const cruise = {
      ...createCruise(draft, `cruise-${cruiseIndex}`, toLocalInstant(fields.sailDate)),
      ...fields,
    };
    data = addCruise(data, cruise);
    for (const [nightIndex, machineTotal] of totals.entries()) {
      const date = addCalendarDays(cruise.sailDate, nightIndex);
      data = saveNightLog(data, {
        id: `log-${cruiseIndex}-${nightIndex}`,
        cruiseId: cruise.id,
        date,
        machineTotal,
      });
    }
    if (certificate) {
      data = {
        ...data,
        certificates: [...data.certificates, buildCertificate(cruise, certificate)],
      };
    }
  }
  return data;
}
