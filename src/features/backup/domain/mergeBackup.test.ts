import fc from 'fast-check';

import {
  playerDataArbitrary,
  toConsistentData,
  uncheckedDataArbitrary,
} from '../../../../test/builders/playerArbitraries';
import {
  buildCruise,
  buildNightLogs,
  buildOnboardData,
  buildPlayerData,
} from '../../../../test/builders/playerBuilders';
import { EMPTY_PLAYER_DATA, playerDataSchema } from '../../player/domain/playerData';
import { mergeBackup } from './mergeBackup';
import { buildRestorePreview, hasChanges } from './restorePreview';

const PARAMETERS = { seed: 5, numRuns: 200 };
const preferenceArbitrary = fc.constantFrom('phone', 'backup');

function assertForAnyMerge(checkResult) {
  fc.assert(
    fc.property(
      playerDataArbitrary,
      uncheckedDataArbitrary,
      preferenceArbitrary,
      (phone, backup, preference) => {
        checkResult({ phone, backup, preference, result: mergeBackup(phone, backup, preference) });
      },
    ),
    PARAMETERS,
  );
}

function listTotals(data) {
  return Object.fromEntries(data.nightLogs.map(({ date, machineTotal }) => [date, machineTotal]));
}

describe('for any backup', () => {
  test('gives data that fits the schema', () => {
    assertForAnyMerge(({ result }) => expect(playerDataSchema.parse(result)).toEqual(result));
  });

  test('leaves no duplicate, orphan or out-of-range record', () => {
    assertForAnyMerge(({ result }) => expect(result).toEqual(toConsistentData(result)));
  });

  test('keeps each record of the phone unchanged when the phone is preferred', () => {
    assertForAnyMerge(({ phone: { settings, ...collections }, backup }) => {
      const result = mergeBackup({ settings, ...collections }, backup, 'phone');
      for (const [name, records] of Object.entries(collections)) {
        expect(result[name].slice(0, records.length)).toEqual(records);
      }
    });
  });

  test('keeps each log of the phone, or the backup’s version of it', () => {
    assertForAnyMerge(({ phone, result }) => {
      const lostLogs = phone.nightLogs.filter(
        (log) =>
          !result.nightLogs.some(
            ({ id, cruiseId, date }) =>
              cruiseId === log.cruiseId && (id === log.id || date === log.date),
          ),
      );
      expect(lostLogs).toEqual([]);
    });
  });

  test.each(['cruises', 'certificates'])('keeps the ids of both sides’ %s', (name) => {
    const collectIds = (records) => new Set(records.map(({ id }) => id));
    assertForAnyMerge(({ phone, backup, result }) =>
      expect(collectIds(result[name])).toEqual(collectIds([...phone[name], ...backup[name]])),
    );
  });

  test('leaves analytics on only if both sides have it on', () => {
    assertForAnyMerge(({ phone, backup, result }) =>
      expect(result.settings.analyticsOn).toBe(
        phone.settings.analyticsOn && backup.settings.analyticsOn,
      ),
    );
  });

  test('changes nothing when the same backup is restored again', () => {
    assertForAnyMerge(({ backup, preference, result }) =>
      expect(
        hasChanges(buildRestorePreview(result, playerDataSchema.parse(backup), preference)),
      ).toBe(false),
    );
  });

  test('reproduces the backup on a fresh install', () => {
    fc.assert(
      fc.property(playerDataArbitrary, preferenceArbitrary, (backup, preference) => {
        expect(mergeBackup(EMPTY_PLAYER_DATA, backup, preference)).toEqual(backup);
      }),
      PARAMETERS,
    );
  });
});

test.each([
  ['phone', 720],
  ['backup', 750],
])('uses the total of the %s for a night that both sides logged', (preference, expectedTotal) => {
  const backup = buildOnboardData([], {
    nightLogs: buildNightLogs([750]).map((log) => ({ ...log, id: 'other-id' })),
  });

  const result = mergeBackup(buildOnboardData([720]), backup, preference);

  expect(listTotals(result)).toEqual({ '2027-01-07': expectedTotal });
});

describe('when the preferred backup has moved a cruise', () => {
  const movedCruise = buildCruise({ sailDate: '2027-02-01' });
  const backup = buildPlayerData({
    cruises: [movedCruise],
    nightLogs: buildNightLogs([310], movedCruise),
  });

  test('moves the logs with it', () => {
    expect(mergeBackup(buildOnboardData([310]), backup, 'backup')).toEqual(backup);
  });

  test('keeps the phone’s dates if a log would otherwise be lost', () => {
    const phone = buildOnboardData([310, 720]);

    expect(mergeBackup(phone, backup, 'backup')).toEqual(phone);
  });
});

test('takes from the backup only the settings that the phone has not customized', () => {
  const phone = buildPlayerData({ settings: { theme: 'dark' } });
  const backup = buildPlayerData({ settings: { theme: 'light', reminderTime: '22:30' } });

  expect(mergeBackup(phone, backup, 'phone').settings).toMatchObject({
    theme: 'dark',
    reminderTime: '22:30',
  });
});
