import { usePlayerData, useUpdatePlayerData } from '../../player/application/PlayerProvider';
import { updateSettings, type Settings } from '../domain/settings';

/** Returns the value, and a setter that resolves to whether the change reached storage. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => Promise<boolean>] {
  const updateData = useUpdatePlayerData();
  return [
    usePlayerData((data) => data.settings[name]),
    (value) => updateData((data) => updateSettings(data, { [name]: value })),
  ];
}
