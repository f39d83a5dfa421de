import { buildCertificate, buildCruise, TODAY } from '../../../../test/builders/playerBuilders';
import {
  findEarningCruise,
  findHeldCertificate,
  listCertificatesByStatus,
  listReplaceableCertificates,
} from './certificateQueries';

describe('listCertificatesByStatus', () => {
  const certificates = ['2027-03-01', '2027-01-02', TODAY, '2027-01-09'].map((bookBy) =>
    buildCertificate({ bookBy }),
  );
  const listDeadlines = (status) =>
    listCertificatesByStatus(certificates, status, TODAY).map(({ bookBy }) => bookBy);

  it('lists active certificates by soonest deadline, today included', () => {
    expect(listDeadlines('active')).toEqual([TODAY, '2027-03-01']);
  });

  it('lists expired certificates by most recent deadline', () => {
    expect(listDeadlines('expired')).toEqual(['2027-01-09', '2027-01-02']);
  });
});

describe('listReplaceableCertificates', () => {
  const held = buildCertificate({ cruiseId: 'cruise-1', holderName: 'Sam' });
  const added = { ...held, id: 'added' };

  it('includes the same holder’s certificate from the same cruise', () => {
    expect(listReplaceableCertificates([held], { ...added, holderName: 'sam' })).toEqual([held]);
  });

  it.each([
    ['another holder’s certificate', { holderName: null }, {}],
    ['another cruise’s certificate', { cruiseId: 'cruise-2' }, {}],
    ['a booked certificate', { bookedAt: TODAY }, {}],
    ['a certificate without a cruise', { cruiseId: null }, { cruiseId: null }],
    ['the certificate itself', {}, { id: held.id }],
  ])('excludes %s', (_description, heldChanges, addedChanges) => {
    expect(
      listReplaceableCertificates([{ ...held, ...heldChanges }], { ...added, ...addedChanges }),
    ).toEqual([]);
  });
});

describe('findHeldCertificate', () => {
  it('prefers the certificate from the same cruise', () => {
    const expected = buildCertificate({ id: 'expected', cruiseId: 'cruise-1' });
    expect(findHeldCertificate([buildCertificate(), expected], expected)).toBe(expected);
  });

  it('ignores another holder’s certificate with the same code', () => {
    const certificates = [buildCertificate({ holderName: 'Sam' })];
    expect(findHeldCertificate(certificates, buildCertificate())).toBeNull();
  });
});

describe('findEarningCruise', () => {
  const findCruiseId = (cruises, { code = '2701C06', today = TODAY, certificates = [] } = {}) =>
    findEarningCruise({ cruises, certificates }, code, today)?.id ?? null;

  it.each([
    ['the onboard cruise', {}, {}],
    ['a cruise that just ended', {}, { today: '2027-01-20' }],
    ['a cruise that arrives in the code’s month', { sailDate: '2026-12-28' }, {}],
    [
      'a cruise with the code’s month as its chosen chart',
      { chosenChart: { month: '2026-12', series: 'C' } },
      { code: '2612C06' },
    ],
  ])('selects %s', (_description, cruiseChanges, options) => {
    expect(findCruiseId([buildCruise(cruiseChanges)], options)).toBe('cruise-1');
  });

  it.each([
    ['an upcoming cruise', { today: '2027-01-06' }],
    ['a cruise that ended over 30 days ago', { today: '2027-02-14' }],
    ['a cruise of another month', { code: '2612C06' }],
    ['any cruise for a promotional code', { code: '26PAS603' }],
  ])('does not select %s', (_description, options) => {
    expect(findCruiseId([buildCruise()], options)).toBeNull();
  });

  it.each([
    ['the ending cruise on the day between back-to-back cruises', '2027-01-14', 'cruise-1'],
    ['the second of back-to-back cruises from its second day', '2027-01-15', 'next'],
  ])('selects %s', (_description, today, expectedId) => {
    const cruises = [buildCruise(), buildCruise({ id: 'next', sailDate: '2027-01-14' })];
    expect(findCruiseId(cruises, { today })).toBe(expectedId);
  });

  it('selects the cruise of the holder who has no certificate yet', () => {
    const cruises = [buildCruise(), buildCruise({ id: 'partner', holderName: 'Sam' })];
    const certificates = [buildCertificate({ cruiseId: 'cruise-1' })];
    expect(findCruiseId(cruises, { certificates })).toBe('partner');
  });
});
