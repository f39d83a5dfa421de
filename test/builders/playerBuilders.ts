import { addCalendarDays } from '../../src/core/dates/calendarDate';
import { EMPTY_PLAYER_DATA } from '../../src/features/player/domain/playerData';

/** Night 4 of the cruise that `buildCruise` returns. */
export const NOW = '2027-01-10T20:00';
export const TODAY = '2027-01-10';

export function buildCruise(overrides = {}) {
  return {
    id: 'cruise-1',
    shipId: 'ocean-star',
    shipName: 'Ocean Star',
    sailDate: '2027-01-07',
    nights: 7,
    guests: 2,
    createdAt: '2026-12-01T12:00:00.000Z',
    region: null,
    chosenChart: null,
    holderName: null,
    goal: null,
    ...overrides,
  };
}

/** One log for each total, from the cruise's first night on. */
export function buildNightLogs(totals, cruise = buildCruise()) {
  return totals.map((machineTotal, nightIndex) => ({
    id: `log-${cruise.id}-${nightIndex}`,
    cruiseId: cruise.id,
    date: addCalendarDays(cruise.sailDate, nightIndex),
    machineTotal,
  }));
}

export function buildCertificate(overrides = {}) {
  return {
    id: 'certificate-1',
    cruiseId: null,
    offerCode: '2701C06',
    month: '2027-01',
    tierCode: '06',
    bookBy: '2027-02-13',
    isBookByEstimated: false,
    savedAt: '2027-01-02T12:00:00.000Z',
    bookedAt: null,
    bookedSailing: null,
    checkInReminderAt: null,
    holderName: null,
    ...overrides,
  };
}

export function buildPlayerData({ settings = {}, ...overrides } = {}) {
  return {
    ...EMPTY_PLAYER_DATA,
    ...overrides,
    settings: { ...EMPTY_PLAYER_DATA.settings, ...settings },
  };
}

/** The default cruise with a log for each total. */
export function buildOnboardData(totals = [], overrides = {}) {
  return buildPlayerData({
    cruises: [buildCruise()],
    nightLogs: buildNightLogs(totals),
    ...overrides,
  });
}
