import type { Cruise, NightLog } from '../../cruises/domain/cruise';
import { getLastNightDate } from '../../cruises/domain/cruiseDates';
import type { PlayerData } from '../../player/domain/playerData';
import { DEFAULT_SETTINGS, type Settings } from '../../settings/domain/settings';
import { deduplicateRecords, type CollectionName, type RecordOf } from './recordKeys';
import { listDifferingSettings } from './settingsDifference';

/** The side whose version is used where both have a record. Records carry no modification time. */
export type MergePreference = 'phone' | 'backup';

/** Returns a test of whether a log's date is a night of its cruise. False without that cruise. */
function createLogValidator(cruises: Cruise[]): (log: NightLog) => boolean {
  const rangesByCruiseId = new Map(
    cruises.map((cruise) => [cruise.id, [cruise.sailDate, getLastNightDate(cruise)] as const]),
  );
  return ({ cruiseId, date }) => {
    const range = rangesByCruiseId.get(cruiseId);
    return range !== undefined && range[0] <= date && date <= range[1];
  };
}

/** A cruise's dates are replaced only if they leave room for each log that only the phone has. */
function listOverridingCruises(phone: PlayerData, cruises: Cruise[], logs: NightLog[]): Cruise[] {
  const isValidLog = createLogValidator(cruises);
  const replacedLogIds = new Set(logs.filter(isValidLog).map((log) => log.id));
  const protectedCruiseIds = new Set(
    phone.nightLogs
      .filter((log) => !replacedLogIds.has(log.id) && !isValidLog(log))
      .map((log) => log.cruiseId),
  );
  return cruises.filter((cruise) => !protectedCruiseIds.has(cruise.id));
}

function mergeCruises(
  phone: PlayerData,
  backup: PlayerData,
  preference: MergePreference,
): Pick<PlayerData, 'cruises' | 'nightLogs'> {
  const cruiseIdsByLogId = new Map(phone.nightLogs.map((log) => [log.id, log.cruiseId]));
  const backupCruises = deduplicateRecords('cruises', backup.cruises);
  const backupLogs = deduplicateRecords('nightLogs', backup.nightLogs).map((log) =>
    // An edited file can reuse the id of another cruise's log, which it must not replace.
    (cruiseIdsByLogId.get(log.id) ?? log.cruiseId) === log.cruiseId
      ? log
      : { ...log, id: `${log.cruiseId}-${log.id}` },
  );
  const overridingCruises =
    preference === 'backup' ? listOverridingCruises(phone, backupCruises, backupLogs) : [];

  const cruises = deduplicateRecords('cruises', [
    ...overridingCruises,
    ...phone.cruises,
    ...backupCruises,
  ]);
  const nightLogs = deduplicateRecords('nightLogs', [
    ...backupLogs.filter(createLogValidator(overridingCruises)),
    ...phone.nightLogs,
    ...backupLogs.filter(createLogValidator(cruises)),
  ]);
  return { cruises, nightLogs };
}

function mergeSettings(phone: Settings, backup: Settings, preference: MergePreference): Settings {
  const keptNames = preference === 'phone' ? listDifferingSettings(phone, DEFAULT_SETTINGS) : [];
  return {
    ...backup,
    ...Object.fromEntries(keptNames.map((name) => [name, phone[name]])),
    // An opt-out on either side stands.
    analyticsOn: phone.analyticsOn && backup.analyticsOn,
  };
}

/** Adds the backup's records to the phone's. A record that only the phone has is always kept. */
export function mergeBackup(
  phone: PlayerData,
  backup: PlayerData,
  preference: MergePreference,
): PlayerData {
  const [preferred, other] = preference === 'phone' ? [phone, backup] : [backup, phone];
  const mergeCollection = <Name extends CollectionName>(name: Name): RecordOf<Name>[] =>
    deduplicateRecords(name, [...preferred[name], ...other[name]]);

  const { cruises, nightLogs } = mergeCruises(phone, backup, preference);
  const cruiseIds = new Set<string | null>(cruises.map((cruise) => cruise.id));
  return {
    cruises,
    nightLogs,
    certificates: mergeCollection('certificates').map((certificate) =>
      cruiseIds.has(certificate.cruiseId) ? certificate : { ...certificate, cruiseId: null },
    ),
    savedSailings: mergeCollection('savedSailings'),
    checklist: mergeCollection('checklist'),
    statusAdjustments: mergeCollection('statusAdjustments'),
    settings: mergeSettings(phone.settings, backup.settings, preference),
  };
}
