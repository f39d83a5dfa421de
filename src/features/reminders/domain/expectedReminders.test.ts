import { buildSailing } from '../../../../test/builders/catalogBuilders';
import {
  buildCertificate,
  buildCruise,
  buildNightLogs,
  buildOnboardData,
  buildPlayerData,
  NOW,
} from '../../../../test/builders/playerBuilders';
import {
  buildStoredCatalog,
  EMPTY_CATALOG,
  formatLocalTime,
} from '../../../../test/builders/reminderBuilders';
import { addCalendarDays } from '../../../core/dates/calendarDate';
import { REMINDER_KINDS } from '../../settings/domain/settings';
import { listExpectedReminders } from './expectedReminders';
import { KINDS_BY_TOPIC, setReminderKindEnabled } from './reminder';

const BEFORE_CRUISE = '2027-01-01T08:00';

function listReminders(data, { now = NOW, catalog = buildStoredCatalog() } = {}) {
  return listExpectedReminders(data, catalog, new Date(now));
}

function listTimes(topic, data, options = {}) {
  return listReminders(data, options)
    .filter((reminder) => reminder.topic === topic)
    .map(({ fireAt }) => formatLocalTime(fireAt));
}

function buildCertificateData(overrides, cruises = []) {
  return buildPlayerData({ cruises, certificates: [buildCertificate(overrides)] });
}

describe('nightly log', () => {
  it('fires on each remaining night, and not on the day of arrival', () => {
    expect(listTimes('nightlyLog', buildOnboardData())).toEqual([
      '2027-01-10T21:00',
      '2027-01-11T21:00',
      '2027-01-12T21:00',
      '2027-01-13T21:00',
    ]);
  });

  it('starts on the sail date', () => {
    expect(listTimes('nightlyLog', buildOnboardData(), { now: BEFORE_CRUISE })[0]).toBe(
      '2027-01-07T21:00',
    );
  });

  it('skips a night that has a log', () => {
    expect(listTimes('nightlyLog', buildOnboardData([1, 2, 3, 4]))[0]).toBe('2027-01-11T21:00');
  });

  it.each([
    ['04:59', '2027-01-14T04:59'],
    ['05:00', '2027-01-13T05:00'],
  ])('at a reminder time of %s asks for the last night at %s', (reminderTime, expectedTime) => {
    const reminder = listReminders(buildOnboardData([], { settings: { reminderTime } })).find(
      ({ topic, date }) => topic === 'nightlyLog' && date === '2027-01-13',
    );
    expect(formatLocalTime(reminder.fireAt)).toBe(expectedTime);
  });

  it('belongs to the later of two back-to-back cruises on their shared day', () => {
    const cruises = [buildCruise(), buildCruise({ id: 'cruise-2', sailDate: '2027-01-14' })];
    const reminders = listReminders(buildPlayerData({ cruises }));
    expect(reminders.filter(({ date }) => date === '2027-01-14')).toMatchObject([
      { topic: 'nightlyLog', refId: 'cruise-2' },
    ]);
  });
});

describe('last night', () => {
  it('fires at 18:00 on the day before arrival', () => {
    expect(listTimes('lastNight', buildOnboardData())).toEqual(['2027-01-13T18:00']);
  });

  it('fires on the sail date of a 1-night cruise, before its only nightly reminder', () => {
    const cruises = [buildCruise({ sailDate: '2027-01-11', nights: 1 })];
    expect(listReminders(buildPlayerData({ cruises }))).toMatchObject([
      { topic: 'lastNight', date: '2027-01-11' },
      { topic: 'nightlyLog', date: '2027-01-11' },
    ]);
  });

  it('says what must be done before leaving the ship', () => {
    const { body } = listReminders(buildOnboardData()).find(({ topic }) => topic === 'lastNight');
    expect(body).toMatch(/Before you leave the ship.*certificate.*future-cruise desk.*unspent/);
  });
});

describe('booking deadline', () => {
  it('fires at 10:00, 14 and 2 days before the deadline and on that day, with no catalog', () => {
    expect(listTimes('deadline', buildCertificateData(), { catalog: EMPTY_CATALOG })).toEqual([
      '2027-01-30T10:00',
      '2027-02-11T10:00',
      '2027-02-13T10:00',
    ]);
  });

  it.each([
    ['2027-01-30T09:00', '2027-01-30T10:00'],
    ['2027-01-30T10:00', '2027-01-30T10:01'],
    ['2027-01-30T15:20', '2027-01-30T15:21'],
    ['2027-01-31T15:20', '2027-02-11T10:00'],
  ])('for a certificate saved at %s first fires at %s', (now, expectedTime) => {
    const data = buildCertificateData({ savedAt: new Date(now).toISOString() });
    expect(listTimes('deadline', data, { now })[0]).toBe(expectedTime);
  });

  it('stops once the certificate is booked', () => {
    expect(listTimes('deadline', buildCertificateData({ bookedAt: '2027-01-09' }))).toEqual([]);
  });

  it('calls an unconfirmed date estimated', () => {
    const reminders = listReminders(buildCertificateData({ isBookByEstimated: true }));
    expect(reminders.at(-1).body).toBe('Book with offer 2701C06 by Sat, Feb 13 (estimated).');
  });
});

describe('estimated deadline', () => {
  it('asks for a check 2 days after arrival', () => {
    const data = buildCertificateData({ cruiseId: 'cruise-1', isBookByEstimated: true }, [
      buildCruise(),
    ]);
    expect(listTimes('estimatedDeadline', data, { catalog: EMPTY_CATALOG })).toEqual([
      '2027-01-16T10:00',
    ]);
  });

  it('still asks after the cruise was deleted', () => {
    const data = buildCertificateData({ isBookByEstimated: true });
    expect(listTimes('estimatedDeadline', data)).toEqual(['2027-01-16T10:00']);
  });

  it('does not ask once the date is confirmed', () => {
    const data = buildCertificateData({ cruiseId: 'cruise-1' }, [buildCruise()]);
    expect(listTimes('estimatedDeadline', data)).toEqual([]);
  });
});

describe('missing certificate', () => {
  it('fires 2 days after a cruise that reached a tier', () => {
    expect(listTimes('missingCertificate', buildOnboardData([800]))).toEqual(['2027-01-16T10:00']);
  });

  it('survives the end of a 30-night cruise that had only a preview chart', () => {
    const cruise = buildCruise({ sailDate: '2027-02-01', nights: 30 });
    const data = buildPlayerData({ cruises: [cruise], nightLogs: buildNightLogs([800], cruise) });
    expect(listTimes('missingCertificate', data, { now: '2027-03-05T09:00' })).toEqual([
      '2027-03-05T10:00',
    ]);
  });

  it('does not fire below the lowest tier', () => {
    expect(listTimes('missingCertificate', buildOnboardData([799]))).toEqual([]);
  });

  it('does not fire once the cruise has a certificate', () => {
    const certificates = [buildCertificate({ cruiseId: 'cruise-1' })];
    expect(listTimes('missingCertificate', buildOnboardData([800], { certificates }))).toEqual([]);
  });
});

describe('check-in', () => {
  function listCheckIns(sailDate) {
    const data = buildCertificateData({
      bookedAt: '2027-01-10',
      checkInReminderAt: '2027-01-17',
      bookedSailing: sailDate && buildSailing({ sailDate }),
    });
    return listReminders(data).map(({ topic, fireAt }) => [topic, formatLocalTime(fireAt)]);
  }

  it('fires 7 days after Mark booked', () => {
    expect(listCheckIns(null)).toEqual([['bookingReview', '2027-01-17T10:00']]);
  });

  it('also fires when check-in opens for a known sailing', () => {
    expect(listCheckIns('2027-05-16')).toEqual([
      ['bookingReview', '2027-01-17T10:00'],
      ['checkInOpen', '2027-04-01T10:00'],
    ]);
  });

  it('fires once if both fall on one day', () => {
    expect(listCheckIns('2027-03-03')).toEqual([['checkInOpen', '2027-01-17T10:00']]);
  });

  it('does not fire after the sailing has departed', () => {
    expect(listCheckIns('2027-01-15')).toEqual([]);
  });
});

describe('chart download', () => {
  it.each([
    ['nothing is stored', EMPTY_CATALOG],
    ['only a preview is stored', buildStoredCatalog(['2612C'])],
    ['only another series is stored', buildStoredCatalog(['2701A'])],
  ])('fires 2 days before sailing if %s', (_description, catalog) => {
    expect(listTimes('chartDownload', buildOnboardData(), { now: BEFORE_CRUISE, catalog })).toEqual(
      ['2027-01-05T10:00'],
    );
  });

  it('does not fire if the cruise’s own chart is stored', () => {
    expect(listTimes('chartDownload', buildOnboardData(), { now: BEFORE_CRUISE })).toEqual([]);
  });
});

describe('all topics', () => {
  const data = buildPlayerData({
    cruises: [buildCruise({ holderName: 'Partner' })],
    nightLogs: buildNightLogs([1760]),
    certificates: [
      buildCertificate({ holderName: 'Partner', isBookByEstimated: true }),
      buildCertificate({
        id: 'certificate-2',
        holderName: 'Partner',
        bookedAt: '2027-01-01',
        checkInReminderAt: '2027-01-08',
        bookedSailing: buildSailing({ sailDate: '2027-05-16' }),
      }),
    ],
  });
  const options = { now: BEFORE_CRUISE, catalog: buildStoredCatalog(['2612C']) };
  const reminders = listReminders(data, options);

  it('occur in the test data', () => {
    expect(new Set(reminders.map(({ topic }) => topic))).toEqual(
      new Set(Object.keys(KINDS_BY_TOPIC)),
    );
  });

  it('name the holder', () => {
    expect(reminders.filter(({ title }) => !title.startsWith('Partner: '))).toEqual([]);
  });

  it('show no points or money', () => {
    expect(reminders.map(({ title, body }) => title + body).join()).not.toMatch(
      /point|tier |\$|1,?760/i,
    );
  });

  it.each(REMINDER_KINDS)('lose only their own kind when %s is switched off', (kind) => {
    expect(listReminders(setReminderKindEnabled(data, kind, false), options)).toEqual(
      reminders.filter(({ topic }) => KINDS_BY_TOPIC[topic] !== kind),
    );
  });
});

it('keeps reminding one holder after the other has logged', () => {
  const cruises = [buildCruise(), buildCruise({ id: 'cruise-2', holderName: 'Partner' })];
  const [nextReminder] = listReminders(buildOnboardData([1, 2, 3, 4], { cruises }));
  expect(nextReminder).toMatchObject({ date: '2027-01-10', title: 'Partner: Log tonight’s total' });
});

describe('with three 30-night cruises', () => {
  const data = buildPlayerData({
    cruises: [0, 30, 60].map((dayCount) =>
      buildCruise({
        id: `cruise-${dayCount}`,
        sailDate: addCalendarDays('2027-01-10', dayCount),
        nights: 30,
      }),
    ),
    certificates: [buildCertificate({ bookBy: '2027-12-01' })],
  });

  it('schedules 60 reminders', () => {
    expect(listReminders(data)).toHaveLength(60);
  });

  it('keeps deadlines and last nights that come after the dropped nights', () => {
    expect(listTimes('deadline', data)).toHaveLength(3);
    expect(listTimes('lastNight', data)).toHaveLength(3);
  });

  it('keeps the soonest nights', () => {
    const times = listTimes('nightlyLog', data);
    expect([times[0], times.at(-1)]).toEqual(['2027-01-10T21:00', '2027-03-02T21:00']);
  });
});
