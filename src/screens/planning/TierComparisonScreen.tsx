import type { ReactNode } from 'react';

import { MissingCruiseState } from '../../components/cruises/MissingCruiseState';
import { Button } from '../../components/inputs/Button';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/navigation/StackHeader';
import { SavedCopyBanner } from '../../components/offers/SavedCopyBanner';
import { CruiseChartFallback } from '../../components/planning/CruiseChartFallback';
import { PlanningSkeleton } from '../../components/planning/PlanningSkeleton';
import { TierComparisonView } from '../../components/planning/TierComparisonView';
import { PreviewBanner } from '../../components/sailings/PreviewBanner';
import { useCruise } from '../../features/cruises/application/useCruise';
import { useProgram } from '../../features/offers/application/useCatalogResources';
import { formatChartName } from '../../features/offers/domain/chartLabels';
import { useCruisePlan } from '../../features/planning/application/useCruisePlan';
import type { StackScreenProps } from '../../navigation/routes';

export function TierComparisonScreen({
  route,
  navigation,
}: StackScreenProps<'TierComparison'>): ReactNode {
  const cruise = useCruise(route.params.cruiseId);
  const program = useProgram().data;
  const { cruiseChart, source, points } = useCruisePlan(cruise);
  const subtitle = source ? formatChartName(source.chart, program) : cruise?.shipName;

  return (
    <Screen header={<StackHeader title="Compare Tiers" subtitle={subtitle} />}>
      {!cruise && <MissingCruiseState />}
      {cruise && !source && (
        <CruiseChartFallback
          cruiseChart={cruiseChart}
          skeleton={<PlanningSkeleton />}
          action={
            <Button
              label="Open Tier Chart"
              onPress={() => navigation.navigate('TierChart', { cruiseId: cruise.id })}
            />
          }
        />
      )}
      {cruise && source && (
        <>
          <SavedCopyBanner resource={cruiseChart.bundle} />
          <PreviewBanner cruiseId={cruise.id} bundleCode={source.bundle.code} />
          <TierComparisonView cruise={cruise} bundle={source.bundle} points={points} />
        </>
      )}
    </Screen>
  );
}
