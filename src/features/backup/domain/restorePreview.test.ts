import fc from 'fast-check';

import { playerDataArbitrary } from '../../../../test/builders/playerArbitraries';
import {
  buildCertificate,
  buildCruise,
  buildOnboardData,
  buildPlayerData,
} from '../../../../test/builders/playerBuilders';
import { playerDataSchema } from '../../player/domain/playerData';
import { buildRestorePreview, hasChanges } from './restorePreview';

/** The backup is parsed, as it is when it comes from a file. */
function previewRestore(phone, backup, preference = 'phone') {
  return buildRestorePreview(phone, playerDataSchema.parse(backup), preference);
}

test('counts the records that a backup adds', () => {
  const backup = buildOnboardData([310, 720, 1200], { certificates: [buildCertificate()] });

  expect(previewRestore(buildOnboardData([310]), backup).collections).toEqual([
    { name: 'nightLogs', addedCount: 2, changedCount: 0 },
    { name: 'certificates', addedCount: 1, changedCount: 0 },
  ]);
});

test('counts a differing record as changed when the backup is preferred', () => {
  expect(
    previewRestore(buildOnboardData([310]), buildOnboardData([350]), 'backup').collections,
  ).toEqual([{ name: 'nightLogs', addedCount: 0, changedCount: 1 }]);
});

test('reports a conflict and no change for a differing record when the phone is preferred', () => {
  expect(previewRestore(buildOnboardData([310]), buildOnboardData([350]))).toMatchObject({
    collections: [],
    hasConflicts: true,
  });
});

test('names the settings that change', () => {
  const backup = buildPlayerData({ settings: { analyticsOn: false, theme: 'dark' } });

  expect(previewRestore(buildPlayerData(), backup).changedSettings).toEqual([
    'analyticsOn',
    'theme',
  ]);
});

test('counts the logs that are outside the dates of the phone’s cruise', () => {
  const phone = buildPlayerData({ cruises: [buildCruise({ nights: 1 })] });

  expect(previewRestore(phone, buildOnboardData([310, 720, 1200])).skippedLogCount).toBe(2);
});

test('reports a result above the size limit when each side is below it', () => {
  const buildLargeData = (id) =>
    buildPlayerData({ cruises: [buildCruise({ id, shipName: 'x'.repeat(1_000_000) })] });

  expect(previewRestore(buildLargeData('first'), buildLargeData('second')).isTooLarge).toBe(true);
});

test('finds no change or conflict in the phone’s own backup', () => {
  fc.assert(
    fc.property(playerDataArbitrary, (data) => {
      const preview = previewRestore(data, data, 'backup');
      expect([hasChanges(preview), preview.hasConflicts, preview.skippedLogCount]).toEqual([
        false,
        false,
        0,
      ]);
    }),
    { seed: 5 },
  );
});
