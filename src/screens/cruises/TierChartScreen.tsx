import type { ReactNode } from 'react';

import { CruiseTierChart } from '../../components/cruises/CruiseTierChart';
import { MissingCruiseState } from '../../components/cruises/MissingCruiseState';
import { ScannedTierChart } from '../../components/cruises/ScannedTierChart';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/navigation/StackHeader';
import { useCruise } from '../../features/cruises/application/useCruise';
import type { StackScreenProps } from '../../navigation/routes';

export function TierChartScreen({ route }: StackScreenProps<'TierChart'>): ReactNode {
  const { cruiseId, scannedChartCode } = route.params;
  const cruise = useCruise(cruiseId);

  if (scannedChartCode) {
    return <ScannedTierChart chartCode={scannedChartCode} cruise={cruise} />;
  }
  return cruise ? (
    <CruiseTierChart cruise={cruise} />
  ) : (
    <Screen header={<StackHeader title="Tier Chart" />}>
      <MissingCruiseState />
    </Screen>
  );
}
