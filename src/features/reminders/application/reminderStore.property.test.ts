/** @jest-environment ./test/timeZoneEnvironment.js */
/* global setTimeZone */
import fc from 'fast-check';

import { buildSailing } from '../../../../test/builders/catalogBuilders';
import {
  buildCertificate,
  buildCruise,
  buildPlayerData,
} from '../../../../test/builders/playerBuilders';
import { buildStoredCatalog, EMPTY_CATALOG } from '../../../../test/builders/reminderBuilders';
import { createFakeServices } from '../../../../test/createFakeServices';
import { addCalendarDays, toCalendarDate } from '../../../core/dates/calendarDate';
import {
  addCruise,
  deleteCruise,
  saveNightLog,
  updateCruise,
} from '../../cruises/domain/cruiseUpdates';
import { REMINDER_KINDS, updateSettings } from '../../settings/domain/settings';
import { listExpectedReminders } from '../domain/expectedReminders';
import { setReminderKindEnabled } from '../domain/reminder';
import { createReminderStore } from './reminderStore';

// Daylight saving starts on March 14 in New York and on March 28 in London, and ends on April 4 on
// Lord Howe Island, by half an hour. Apia and Pago Pago are 24 hours apart.
const START_DATE = '2027-03-10';
const TIME_ZONES = [
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Apia',
  'Pacific/Pago_Pago',
];

/** A phone on which each action is followed by the reconciliation that the app would start. */
class SimulatedPhone {
  services = createFakeServices({ now: `${START_DATE}T08:00` });
  store = createReminderStore(this.services);
  catalog = EMPTY_CATALOG;

  constructor(public data) {}

  reconcile() {
    return this.store.getState().reconcile({ data: this.data, catalog: this.catalog });
  }

  getDate(dayCount) {
    return addCalendarDays(toCalendarDate(this.services.clock.getNow()), dayCount);
  }

  updateCruise(cruiseIndex, update) {
    const cruise = this.data.cruises[cruiseIndex % this.data.cruises.length];
    this.data = cruise ? update(cruise) : this.data;
  }

  updateFirstCertificate(getReplacements) {
    const [certificate, ...otherCertificates] = this.data.certificates;
    if (certificate) {
      this.data = {
        ...this.data,
        certificates: [...otherCertificates, ...getReplacements(certificate)],
      };
    }
  }
}

const anyIndex = fc.nat(5);
const anyDayCount = fc.integer({ min: -8, max: 20 });
const anyNights = fc.constantFrom(1, 3, 7, 30);

/** Each entry is the arbitraries of an action's arguments, and its effect. */
const ACTIONS = {
  addCruise: [
    [anyDayCount, anyNights, fc.constantFrom(null, 'Partner')],
    (phone, dayCount, nights, holderName) => {
      const id = phone.services.generateId();
      phone.data = addCruise(
        phone.data,
        buildCruise({ id, sailDate: phone.getDate(dayCount), nights, holderName }),
      );
    },
  ],
  editCruise: [
    [anyIndex, anyNights, fc.constantFrom('Ocean Star', 'Aurora Bay')],
    (phone, index, nights, shipName) =>
      phone.updateCruise(index, ({ id }) => updateCruise(phone.data, id, { nights, shipName })),
  ],
  deleteCruise: [
    [anyIndex],
    (phone, index) => phone.updateCruise(index, ({ id }) => deleteCruise(phone.data, id)),
  ],
  logNight: [
    [anyIndex, fc.nat(6), fc.nat(3000)],
    (phone, index, nightIndex, machineTotal) =>
      phone.updateCruise(index, ({ id, sailDate }) =>
        saveNightLog(phone.data, {
          id: phone.services.generateId(),
          cruiseId: id,
          date: addCalendarDays(sailDate, nightIndex),
          machineTotal,
        }),
      ),
  ],
  addCertificate: [
    [fc.constantFrom(0, 2, 14, 30), fc.boolean()],
    (phone, dayCount, isBookByEstimated) => {
      const certificate = buildCertificate({
        id: phone.services.generateId(),
        cruiseId: phone.data.cruises[0]?.id ?? null,
        bookBy: phone.getDate(dayCount),
        savedAt: phone.services.clock.getNow().toISOString(),
        isBookByEstimated,
      });
      phone.data = { ...phone.data, certificates: [...phone.data.certificates, certificate] };
    },
  ],
  markBooked: [
    [fc.integer({ min: 40, max: 60 })],
    (phone, dayCount) =>
      phone.updateFirstCertificate((certificate) => [
        {
          ...certificate,
          bookedAt: phone.getDate(0),
          checkInReminderAt: phone.getDate(7),
          bookedSailing: buildSailing({ sailDate: phone.getDate(dayCount) }),
        },
      ]),
  ],
  deleteCertificate: [[], (phone) => phone.updateFirstCertificate(() => [])],
  toggleKind: [
    [fc.constantFrom(...REMINDER_KINDS), fc.boolean()],
    (phone, kind, isEnabled) => (phone.data = setReminderKindEnabled(phone.data, kind, isEnabled)),
  ],
  setReminderTime: [
    [fc.constantFrom('00:00', '01:45', '02:30', '05:00', '18:00', '23:59')],
    (phone, reminderTime) => (phone.data = updateSettings(phone.data, { reminderTime })),
  ],
  setCatalog: [
    [fc.constantFrom([], ['2702C'], ['2703A', '2703C'])],
    (phone, chartCodes) => (phone.catalog = buildStoredCatalog(chartCodes)),
  ],
  moveClock: [
    [fc.integer({ min: -48, max: 240 })],
    ({ services: { clock, notifier } }, hourCount) => {
      clock.setNow(clock.getNow().getTime() + hourCount * 3_600_000);
      notifier.listDelivered();
    },
  ],
  setTimeZone: [[fc.constantFrom(...TIME_ZONES)], (_phone, timeZone) => setTimeZone(timeZone)],
  restart: [[], (phone) => (phone.store = createReminderStore(phone.services))],
};

const anyAction = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [argumentArbitraries]]) =>
    fc.record({ name: fc.constant(name), args: fc.tuple(...argumentArbitraries) }),
  ),
);

/** Fails every `period`th call of one kind, so that a run both succeeds and fails in part. */
const anyFault = fc.option(
  fc.record({
    hook: fc.constantFrom(
      ['notifier', 'shouldFail'],
      ['notifier', 'shouldFailAfterEffect'],
      ['storage', 'shouldFail'],
    ),
    period: fc.integer({ min: 1, max: 7 }),
  }),
  { freq: 2 },
);

async function reconcileWithFault(phone, { hook: [serviceName, hookName], period }) {
  let callCount = 0;
  phone.services[serviceName][hookName] = () => ++callCount % period === 0;
  await phone.reconcile();
  phone.services[serviceName][hookName] = () => false;
}

function expectNotifierToMatch({ services, data, catalog }) {
  const describeNotification = ({ refId, fireAt, title, body }) =>
    `${fireAt.toISOString()} ${refId} ${title} ${body}`;
  const pending = services.notifier.listPending().map(describeNotification).sort();
  const expected = listExpectedReminders(data, catalog, services.clock.getNow());

  expect(pending).toEqual(expected.map(describeNotification).sort());
  expect(new Set(pending).size).toBe(pending.length);
  expect(pending.length).toBeLessThanOrEqual(60);
}

function buildConsecutiveCruises(nights, cruiseCount) {
  return Array.from({ length: cruiseCount }, (_, index) =>
    buildCruise({
      id: `cruise-${index}`,
      sailDate: addCalendarDays(START_DATE, index * nights),
      nights,
    }),
  );
}

it.each([
  ['no cruise', []],
  ['a 1-night cruise', buildConsecutiveCruises(1, 1)],
  ['back-to-back cruises', buildConsecutiveCruises(7, 2)],
  ['three 30-night cruises', buildConsecutiveCruises(30, 3)],
])(
  'schedules exactly the expected reminders after any sequence, from %s',
  async (_description, cruises) => {
    const anySteps = fc.array(fc.tuple(anyAction, anyFault), {
      minLength: 1,
      maxLength: 25,
      size: 'max',
    });
    const property = fc.asyncProperty(anySteps, async (steps) => {
      setTimeZone(TIME_ZONES[0]);
      const phone = new SimulatedPhone(buildPlayerData({ cruises }));
      await phone.reconcile();

      for (const [{ name, args }, fault] of steps) {
        const [, applyAction] = ACTIONS[name];
        applyAction(phone, ...args);
        await (fault ? reconcileWithFault(phone, fault) : phone.reconcile());
        // A mismatch is allowed only while a fault is reported to the player.
        if (!fault || !phone.store.getState().hasFailed) {
          expectNotifierToMatch(phone);
        }
      }

      await phone.reconcile();
      expectNotifierToMatch(phone);
    });
    await fc.assert(property, { seed: 20270310, numRuns: 25 });
  },
);
