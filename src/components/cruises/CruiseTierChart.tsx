import { useState, type ReactNode } from 'react';

import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatMonthName } from '../../core/dates/formatDate';
import { useChooseCruiseChart } from '../../features/cruises/application/useChooseCruiseChart';
import { useCruiseLogs } from '../../features/cruises/application/useCruise';
import { useCruiseChart } from '../../features/cruises/application/useCruiseChart';
import type { Cruise } from '../../features/cruises/domain/cruise';
import { getCruiseStatus } from '../../features/cruises/domain/cruiseDates';
import { getPoints } from '../../features/cruises/domain/points';
import { useChartList } from '../../features/offers/application/useCatalogResources';
import { formatPreviewNotice } from '../../features/offers/domain/chartLabels';
import { useGoalTier } from '../../features/planning/application/useGoalTier';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { Button } from '../inputs/Button';
import { Chip } from '../inputs/Chip';
import { Row } from '../layout/Row';
import { ChartPickerSheet } from '../offers/ChartPickerSheet';
import { GoalSheet } from '../planning/GoalSheet';
import { TierChartLayout } from './TierChartLayout';

const AUTOMATIC_OPTION = { title: 'Automatic', subtitle: 'By your sail date and number of nights' };

/** The chart that a cruise uses, with the ways to change it. */
export function CruiseTierChart({ cruise }: { cruise: Cruise }): ReactNode {
  const { bundle, chart, isPreview, isUnpublished } = useCruiseChart(cruise);
  const points = getPoints(useCruiseLogs(cruise.id));
  const hasCharts = Boolean(useChartList().data?.length);
  const goalTier = useGoalTier(cruise);
  const isPast = getCruiseStatus(cruise, useToday()) === 'past';
  const chooseChart = useChooseCruiseChart();
  const [openSheet, setOpenSheet] = useState<'chart' | 'goal' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const unpublishedState = (
    <EmptyState
      icon="podium"
      title="No chart for this cruise"
      message="We don’t have the chart for its month and length. Your points are safe, and your tier appears once we do."
    >
      {hasCharts ? (
        <Button label="Choose another chart" onPress={() => setOpenSheet('chart')} />
      ) : (
        <Button label="Retry" icon="refresh" onPress={bundle.retry} />
      )}
    </EmptyState>
  );

  return (
    <TierChartLayout
      bundle={bundle}
      cruiseId={cruise.id}
      points={points}
      goalTierCode={goalTier?.code}
      emptyState={isUnpublished ? unpublishedState : undefined}
    >
      {chart && isPreview && (
        <Banner
          tone="accent"
          icon="eye"
          title={formatPreviewNotice(chart)}
          message="Your cruise’s own chart replaces it once it’s available. Tiers can change."
        />
      )}
      {!isUnpublished && hasCharts && (
        <Row isWrapping style={{ marginVertical: -4 }}>
          <Chip
            label={chart ? `${formatMonthName(chart.month)} chart` : 'Choose a chart'}
            trailingIcon="chevron-down"
            isSelected={cruise.chosenChart !== null}
            onPress={() => setOpenSheet('chart')}
          />
          {chart && !isPast && (
            <Chip
              icon="flag-outline"
              label={cruise.goal ? 'Change goal' : 'Set a goal'}
              onPress={() => setOpenSheet('goal')}
            />
          )}
        </Row>
      )}
      {openSheet === 'goal' && <GoalSheet cruise={cruise} onClose={closeSheet} />}
      {openSheet === 'chart' && (
        <ChartPickerSheet
          selectedCode={cruise.chosenChart && (chart?.code ?? null)}
          automaticOption={AUTOMATIC_OPTION}
          onSelect={(selectedChart) => chooseChart(cruise.id, selectedChart)}
          onClose={closeSheet}
        />
      )}
    </TierChartLayout>
  );
}
