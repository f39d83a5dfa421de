import type { ReactNode } from 'react';

import { useSetting } from '../../features/settings/application/useSetting';
import { Tile } from '../display/Tile';
import { SwitchRow } from '../inputs/SwitchRow';

export function AnalyticsRow(): ReactNode {
  const [analyticsOn, setAnalyticsOn] = useSetting('analyticsOn');
  return (
    <SwitchRow
      title="Anonymous analytics"
      subtitle="Sends screen names only"
      leading={<Tile icon="bar-chart" />}
      value={analyticsOn}
      onChange={setAnalyticsOn}
    />
  );
}
