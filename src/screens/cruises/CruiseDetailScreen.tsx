import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CruiseActions } from '../../components/cruises/CruiseActions';
import { CruiseDetailHero } from '../../components/cruises/CruiseDetailHero';
import { MissingCruiseState } from '../../components/cruises/MissingCruiseState';
import { NightLogList } from '../../components/cruises/NightLogList';
import { PointsChart, type Threshold } from '../../components/cruises/PointsChart';
import { IconButton } from '../../components/inputs/IconButton';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/navigation/StackHeader';
import { SavedCopyBanner } from '../../components/offers/SavedCopyBanner';
import { GoalCard } from '../../components/planning/GoalCard';
import { NextTierRow } from '../../components/planning/NextTierRow';
import { useNow, useToday } from '../../core/dates/CurrentTimeProvider';
import { useCruise, useCruiseLogs } from '../../features/cruises/application/useCruise';
import { useCruiseChart } from '../../features/cruises/application/useCruiseChart';
import { useStoreCruiseRegion } from '../../features/cruises/application/useStoreCruiseRegion';
import type { Cruise } from '../../features/cruises/domain/cruise';
import { getCruiseStatus } from '../../features/cruises/domain/cruiseDates';
import { formatCruiseDates, formatCruiseTiming } from '../../features/cruises/domain/cruiseLabels';
import { getPoints } from '../../features/cruises/domain/points';
import { buildPointsSeries } from '../../features/cruises/domain/pointsSeries';
import { getTierProgress } from '../../features/offers/domain/tierProgress';
import { useGoalTier } from '../../features/planning/application/useGoalTier';
import { useHolderLabel } from '../../features/player/application/useHolderNames';
import type { StackScreenProps } from '../../navigation/routes';

const EMPTY_LOG_MESSAGES = {
  upcoming: 'Once you sail, log the total that the machine shows each night.',
  onboard: 'Tap Log Tonight and enter the total that the machine shows.',
  past: 'Tap Log Tonight to add this cruise’s final total.',
};

export function CruiseDetailScreen({ route }: StackScreenProps<'CruiseDetail'>): ReactNode {
  const cruise = useCruise(route.params.cruiseId);
  return cruise ? (
    <CruiseDetail cruise={cruise} />
  ) : (
    <Screen header={<StackHeader title="Cruise" />}>
      <MissingCruiseState />
    </Screen>
  );
}

function CruiseDetail({ cruise }: { cruise: Cruise }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const status = getCruiseStatus(cruise, useToday());
  const holderLabel = useHolderLabel(cruise.holderName);
  const cruiseLogs = useCruiseLogs(cruise.id);
  const cruiseChart = useCruiseChart(cruise);
  const goalTier = useGoalTier(cruise);
  useStoreCruiseRegion(cruise, cruiseChart.bundle.data);

  const points = getPoints(cruiseLogs);
  const series = buildPointsSeries(cruise, cruiseLogs);
  const { currentTier, nextTier } = getTierProgress(cruiseChart.chart?.tiers ?? [], points);
  const thresholds: Threshold[] = [
    ...(goalTier ? [{ label: 'Goal', points: goalTier.minPoints, isGoal: true }] : []),
    ...[nextTier, currentTier].flatMap((tier) =>
      tier ? { label: tier.name, points: tier.minPoints } : [],
    ),
  ];

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={cruise.shipName}
          subtitle={[holderLabel, formatCruiseDates(cruise), formatCruiseTiming(cruise, now)]
            .filter(Boolean)
            .join(' · ')}
          actions={
            <IconButton
              icon="create-outline"
              label="Edit cruise"
              onPress={() => navigation.navigate('CruiseForm', { cruiseId: cruise.id })}
            />
          }
        />
      }
    >
      <NightLogList series={series} emptyMessage={EMPTY_LOG_MESSAGES[status]}>
        <SavedCopyBanner resource={cruiseChart.bundle} />
        <CruiseDetailHero points={points} cruiseChart={cruiseChart} />
        <CruiseActions cruise={cruise} />
        <GoalCard cruise={cruise} />
        {nextTier && status !== 'past' && (
          <ListCard>
            <NextTierRow cruise={cruise} />
          </ListCard>
        )}
        <PointsChart nights={cruise.nights} series={series} thresholds={thresholds} />
      </NightLogList>
    </Screen>
  );
}
