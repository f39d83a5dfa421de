import { playerDataSchema, type PlayerData } from '../../player/domain/playerData';
import { isDocumentTooLarge, serializePlayerDocument } from '../../player/domain/playerDocument';
import { mergeBackup, type MergePreference } from './mergeBackup';
import { KEY_LISTERS, type CollectionName, type RecordOf } from './recordKeys';
import { listDifferingSettings, type SettingName } from './settingsDifference';

export interface CollectionChange {
  name: CollectionName;
  addedCount: number;
  changedCount: number;
}

export interface RestorePreview {
  /** Only the collections that change. */
  collections: CollectionChange[];
  changedSettings: SettingName[];
  /** The backup's logs that have no cruise, or a date outside it. */
  skippedLogCount: number;
  /** True if the `MergePreference` affects the result. */
  hasConflicts: boolean;
  isTooLarge: boolean;
}

const COLLECTION_NAMES = Object.keys(KEY_LISTERS) as CollectionName[];

/** Omits the id, since two phones give different ids to the same night's total. */
function serializeContent(record: object): string {
  return JSON.stringify({ ...record, id: undefined });
}

function countChanges<Name extends CollectionName>(
  name: Name,
  previousRecords: RecordOf<Name>[],
  records: RecordOf<Name>[],
): CollectionChange {
  const listKeys = KEY_LISTERS[name];
  const previousRecordsByKey = new Map(
    previousRecords.flatMap((record) => listKeys(record).map((key) => [key, record] as const)),
  );
  const change = { name, addedCount: 0, changedCount: 0 };
  for (const record of records) {
    const [previousRecord] = listKeys(record).flatMap((key) => previousRecordsByKey.get(key) ?? []);
    if (!previousRecord) {
      change.addedCount += 1;
    } else if (serializeContent(previousRecord) !== serializeContent(record)) {
      change.changedCount += 1;
    }
  }
  return change;
}

type DataChanges = Pick<RestorePreview, 'collections' | 'changedSettings'>;

function listChanges(previousData: PlayerData, data: PlayerData): DataChanges {
  return {
    collections: COLLECTION_NAMES.map((name) =>
      countChanges(name, previousData[name], data[name]),
    ).filter(({ addedCount, changedCount }) => addedCount + changedCount > 0),
    changedSettings: listDifferingSettings(previousData.settings, data.settings),
  };
}

export function hasChanges({ collections, changedSettings }: DataChanges): boolean {
  return collections.length + changedSettings.length > 0;
}

export function buildRestorePreview(
  phoneData: PlayerData,
  backup: PlayerData,
  preference: MergePreference,
): RestorePreview {
  // Parsing puts each record's fields in the backup's order, so that equal records serialize equally.
  const phone = playerDataSchema.parse(phoneData);
  const results = {
    phone: mergeBackup(phone, backup, 'phone'),
    backup: mergeBackup(phone, backup, 'backup'),
  };
  const result = results[preference];
  return {
    ...listChanges(phone, result),
    skippedLogCount: countChanges('nightLogs', result.nightLogs, backup.nightLogs).addedCount,
    hasConflicts: hasChanges(listChanges(results.phone, results.backup)),
    isTooLarge: isDocumentTooLarge(serializePlayerDocument(result)),
  };
}
