import { addCalendarDays, type CalendarDate } from '../../src/core/dates/calendarDate';
import { EMPTY_PLAYER_DATA, type PlayerData } from '../../src/features/player/domain/playerData';
import { buildDemoData, type DemoCruise } from './demoData';

export interface Scenario {
  buildData(today: CalendarDate): PlayerData;
  network?: 'offline' | 'offlineWithStoredOffers';
  /** Stored in place of the serialized data. */
  documentText?: string;
}

function listOtherCruises(today: CalendarDate): DemoCruise[] {
  return [
    { shipName: 'Aurora Bay', sailDate: addCalendarDays(today, 126), region: 'Alaska' },
    {
      shipName: 'Coral Empress',
      sailDate: addCalendarDays(today, -25),
      nights: 4,
      region: 'Mexico & Pacific Coast',
      totals: [180, 410, 655, 940],
      certificate: { codeSuffix: 'A07', bookBy: addCalendarDays(today, 9) },
    },
  ];
}

function buildCurrentCruise(today: CalendarDate): DemoCruise {
  return {
    shipName: 'Ocean Star',
    sailDate: addCalendarDays(today, -3),
    totals: [310, 720, 1200, 1760],
  };
}

function buildOnboardData(today: CalendarDate): PlayerData {
  return buildDemoData([buildCurrentCruise(today), ...listOtherCruises(today)]);
}

export const SCENARIOS: Record<string, Scenario> = {
  'fresh-install': { buildData: () => EMPTY_PLAYER_DATA },
  onboard: { buildData: buildOnboardData },
  'last-night': {
    buildData: (today) =>
      buildDemoData([
        {
          shipName: 'Ocean Star',
          sailDate: addCalendarDays(today, -6),
          totals: [310, 720, 1200, 1760, 1905, 2240],
        },
      ]),
  },
  'at-home': {
    buildData: (today) =>
      buildDemoData([
        ...listOtherCruises(today),
        {
          shipName: 'Ocean Star',
          sailDate: addCalendarDays(today, -16),
          totals: [420, 800, 1310, 1690, 1940, 2150, 2380],
          certificate: {
            codeSuffix: 'C05',
            bookBy: addCalendarDays(today, 21),
            isBookByEstimated: true,
          },
        },
        {
          shipName: 'Meridian Sky',
          sailDate: addCalendarDays(today, -110),
          region: 'Mediterranean',
          totals: [250, 610, 880],
          certificate: { codeSuffix: 'C08', bookBy: addCalendarDays(today, -73) },
        },
        {
          shipName: 'Aurora Bay',
          sailDate: addCalendarDays(today, -200),
          region: 'Bermuda',
          totals: [540, 1100, 1620],
          certificate: {
            codeSuffix: 'C06',
            bookBy: addCalendarDays(today, -163),
            bookedAt: addCalendarDays(today, -180),
          },
        },
      ]),
  },
  offline: { buildData: buildOnboardData, network: 'offlineWithStoredOffers' },
  'never-online': { buildData: buildOnboardData, network: 'offline' },
  couple: {
    buildData: (today) =>
      buildDemoData([
        buildCurrentCruise(today),
        { ...buildCurrentCruise(today), holderName: 'Partner', totals: [120, 450, 690] },
        ...listOtherCruises(today),
      ]),
  },
  'extreme-values': {
    buildData: (today) =>
      buildDemoData([
        {
          shipName: 'Magnificent Empress of the Southern Seas',
          sailDate: addCalendarDays(today, -3),
          nights: 30,
          totals: [52_000, 480_500, 310_000, 1_000_000],
          certificate: { codeSuffix: 'CVIP2', bookBy: addCalendarDays(today, 120) },
        },
      ]),
  },
  'damaged-data': {
    buildData: () => EMPTY_PLAYER_DATA,
    documentText: '{"format":"tierline-player-data","vers',
  },
  'newer-data': {
    buildData: () => EMPTY_PLAYER_DATA,
    documentText: '{"format":"tierline-player-data","version":999,"data":{}}',
  },
};
