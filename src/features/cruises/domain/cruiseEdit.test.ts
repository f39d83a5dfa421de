import {
  buildCertificate,
  buildCruise,
  buildNightLogs,
  buildOnboardData,
} from '../../../../test/builders/playerBuilders';
import { applyCruiseEdit, findLogConflict } from './cruiseEdit';
import { deleteCruise } from './cruiseUpdates';

const cruise = buildCruise();
const cruiseLogs = buildNightLogs([310, 720, 1200]);

test('finds no conflict while every log is within the new dates', () => {
  expect(findLogConflict(cruise, { ...cruise, nights: 3 }, cruiseLogs)).toBeNull();
});

test('offers logs on their original night numbers when the sail date moves', () => {
  const { shiftedLogs } = findLogConflict(
    cruise,
    { ...cruise, sailDate: '2027-02-01' },
    cruiseLogs,
  );
  expect(shiftedLogs.map((log) => log.date)).toEqual(['2027-02-01', '2027-02-02', '2027-02-03']);
});

test('offers no shift when the cruise becomes too short', () => {
  expect(findLogConflict(cruise, { ...cruise, nights: 2 }, cruiseLogs)).toMatchObject({
    outsideLogCount: 1,
    shiftedLogs: null,
  });
});

test('forgets the chosen chart when the sail month changes', () => {
  const editedCruise = buildCruise({ chosenChart: { month: '2027-01', series: 'D' } });
  const data = applyCruiseEdit(
    buildOnboardData(),
    editedCruise,
    { ...editedCruise, sailDate: '2027-03-01' },
    [],
  );
  expect(data.cruises[0].chosenChart).toBeNull();
});

test('keeps the ship’s id if the form could not resolve the unchanged name', () => {
  const data = applyCruiseEdit(buildOnboardData(), cruise, { ...cruise, shipId: '' }, []);
  expect(data.cruises[0].shipId).toBe('ocean-star');
});

describe('a cruise with a certificate', () => {
  const data = buildOnboardData([310], {
    certificates: [buildCertificate({ cruiseId: cruise.id })],
  });

  test('passes a new holder on to the certificate', () => {
    expect(
      applyCruiseEdit(data, cruise, { ...cruise, holderName: 'Partner' }, []).certificates[0]
        .holderName,
    ).toBe('Partner');
  });

  test('leaves the certificate when it is deleted', () => {
    expect(deleteCruise(data, cruise.id).certificates).toEqual([
      buildCertificate({ cruiseId: null }),
    ]);
  });
});
