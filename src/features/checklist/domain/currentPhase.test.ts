import { buildCertificate, buildCruise, NOW } from '../../../../test/builders/playerBuilders';
import { getCurrentPhase } from './currentPhase';

// Sails on January 7 and arrives on January 14.
const cruise = buildCruise();

function getPhase(now, { cruises = [cruise], certificates = [] } = {}) {
  return getCurrentPhase({ cruises, certificates }, new Date(now));
}

it.each([
  ['2027-01-06T23:59', 'start'],
  ['2027-01-07T00:00', 'play'],
  ['2027-01-13T04:59', 'play'],
  ['2027-01-13T05:00', 'cashout'],
  ['2027-01-14T02:00', 'cashout'],
  ['2027-01-14T11:59', 'cashout'],
  ['2027-01-14T12:00', 'play'],
  ['2027-01-15T00:00', 'start'],
])('at %s of a 7-night cruise is %s', (now, expectedPhase) => {
  expect(getPhase(now)).toBe(expectedPhase);
});

it('is redeem at home with an active certificate', () => {
  expect(getPhase(NOW, { cruises: [], certificates: [buildCertificate()] })).toBe('redeem');
});

it('ignores booked and expired certificates', () => {
  const certificates = [
    buildCertificate({ bookedAt: '2027-01-05' }),
    buildCertificate({ bookBy: '2027-01-09' }),
  ];
  expect(getPhase(NOW, { cruises: [], certificates })).toBe('start');
});

it('stays play onboard with a certificate from another cruise', () => {
  expect(getPhase(NOW, { certificates: [buildCertificate()] })).toBe('play');
});

it('is redeem onboard once this cruise has produced a certificate', () => {
  expect(getPhase(NOW, { certificates: [buildCertificate({ cruiseId: cruise.id })] })).toBe(
    'redeem',
  );
});

it('is cashout on the last night even with a certificate', () => {
  const certificates = [buildCertificate({ cruiseId: cruise.id })];
  expect(getPhase('2027-01-13T20:00', { certificates })).toBe('cashout');
});

it('moves to the second of two back-to-back cruises at noon', () => {
  const cruises = [cruise, buildCruise({ id: 'cruise-2', sailDate: '2027-01-14' })];
  const certificates = [buildCertificate({ cruiseId: cruise.id })];
  expect(getPhase('2027-01-14T11:00', { cruises, certificates })).toBe('cashout');
  expect(getPhase('2027-01-14T12:00', { cruises, certificates })).toBe('play');
});
