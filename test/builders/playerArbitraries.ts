import fc from 'fast-check';

import { addCalendarDays } from '../../src/core/dates/calendarDate';
import { REMINDER_KINDS } from '../../src/features/settings/domain/settings';
import { buildSailing } from './catalogBuilders';
import { buildCertificate, buildCruise, buildPlayerData } from './playerBuilders';

// The value pools are small, so that two generated documents often share ids and dates.

const createIdArbitrary = (prefix, count) => fc.nat(count - 1).map((index) => `${prefix}-${index}`);
const dateArbitrary = fc.nat(5).map((dayCount) => addCalendarDays('2027-01-07', dayCount));
const cruiseIdArbitrary = createIdArbitrary('cruise', 3);
const holderNameArbitrary = fc.constantFrom(null, 'Sam', 'sam');

function createRecordsArbitrary(fields, buildRecord = (record) => ({ ...record })) {
  return fc.array(fc.record(fields).map(buildRecord), { maxLength: 10 });
}

/** Fits the schema, but may hold duplicates, orphan logs and logs outside their cruise's dates. */
export const uncheckedDataArbitrary = fc
  .record({
    cruises: createRecordsArbitrary(
      {
        id: cruiseIdArbitrary,
        shipName: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 5 }),
        sailDate: dateArbitrary,
        nights: fc.integer({ min: 1, max: 7 }),
      },
      buildCruise,
    ),
    nightLogs: createRecordsArbitrary({
      id: createIdArbitrary('log', 10),
      cruiseId: cruiseIdArbitrary,
      date: dateArbitrary,
      machineTotal: fc.nat(5000),
    }),
    certificates: createRecordsArbitrary(
      {
        id: createIdArbitrary('certificate', 4),
        cruiseId: fc.option(cruiseIdArbitrary),
        bookedAt: fc.option(dateArbitrary),
      },
      buildCertificate,
    ),
    savedSailings: createRecordsArbitrary({ sailDate: dateArbitrary }, (fields) => {
      const snapshot = { ...buildSailing(fields), offerCodes: [] };
      return { sailingId: snapshot.id, savedAt: '2027-01-02T12:00:00.000Z', snapshot };
    }),
    checklist: createRecordsArbitrary({
      itemId: createIdArbitrary('item', 4),
      phase: fc.constant('start'),
      done: fc.boolean(),
    }),
    statusAdjustments: createRecordsArbitrary({
      holderName: holderNameArbitrary,
      startYear: fc.constantFrom(2025, 2026),
      points: fc.nat(5000),
    }),
    settings: fc.record({
      analyticsOn: fc.boolean(),
      reminderKinds: fc.shuffledSubarray([...REMINDER_KINDS]),
      theme: fc.constantFrom('system', 'light', 'dark'),
    }),
  })
  .map(buildPlayerData);

function keepUnique(records, getKey) {
  return [...new Map(records.map((record) => [getKey(record), record])).values()];
}

/** Enforces the invariants that the app keeps. It shares no code with the merge, which it checks. */
export function toConsistentData(data) {
  const cruises = keepUnique(data.cruises, ({ id }) => id);
  const validLogs = data.nightLogs.filter(({ cruiseId, date }) =>
    cruises.some(
      ({ id, sailDate, nights }) =>
        id === cruiseId && sailDate <= date && date < addCalendarDays(sailDate, nights),
    ),
  );
  return {
    cruises,
    nightLogs: keepUnique(
      keepUnique(validLogs, ({ id }) => id),
      ({ cruiseId, date }) => cruiseId + date,
    ),
    certificates: keepUnique(data.certificates, ({ id }) => id).map((certificate) => ({
      ...certificate,
      cruiseId: cruises.find(({ id }) => id === certificate.cruiseId)?.id ?? null,
    })),
    savedSailings: keepUnique(data.savedSailings, ({ sailingId }) => sailingId),
    checklist: keepUnique(data.checklist, ({ itemId }) => itemId),
    statusAdjustments: keepUnique(data.statusAdjustments, ({ holderName, startYear }) =>
      `${holderName}${startYear}`.toLowerCase(),
    ),
    settings: data.settings,
  };
}

export const playerDataArbitrary = uncheckedDataArbitrary.map(toConsistentData);
