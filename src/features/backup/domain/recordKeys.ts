import type { PlayerData } from '../../player/domain/playerData';

export type CollectionName = Exclude<keyof PlayerData, 'settings'>;

export type RecordOf<Name extends CollectionName> = PlayerData[Name][number];

type KeyListers = { [Name in CollectionName]: (record: RecordOf<Name>) => string[] };

/** Two records of a collection are versions of one record if they share any key. */
export const KEY_LISTERS: KeyListers = {
  cruises: ({ id }) => [id],
  nightLogs: ({ id, cruiseId, date }) => [`id ${id}`, `night ${date} ${cruiseId}`],
  certificates: ({ id }) => [id],
  savedSailings: ({ sailingId }) => [sailingId],
  checklist: ({ itemId }) => [itemId],
  statusAdjustments: ({ startYear, holderName }) => [
    `${startYear} ${holderName?.toLowerCase() ?? ''}`,
  ],
};

/** Keeps the first version of each record. */
export function deduplicateRecords<Name extends CollectionName>(
  name: Name,
  records: RecordOf<Name>[],
): RecordOf<Name>[] {
  const usedKeys = new Set<string>();
  return records.filter((record) => {
    const keys = KEY_LISTERS[name](record);
    if (keys.some((key) => usedKeys.has(key))) {
      return false;
    }
    keys.forEach((key) => usedKeys.add(key));
    return true;
  });
}
