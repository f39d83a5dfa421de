import type { Settings } from '../../settings/domain/settings';

export type SettingName = keyof Settings;

function normalizeValue(value: Settings[SettingName]): string | boolean {
  return Array.isArray(value) ? [...value].sort().join() : value;
}

export function listDifferingSettings(first: Settings, second: Settings): SettingName[] {
  return (Object.keys(first) as SettingName[]).filter(
    (name) => normalizeValue(first[name]) !== normalizeValue(second[name]),
  );
}
