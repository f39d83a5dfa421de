import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Cruise } from '../../features/cruises/domain/cruise';
import { useProgram } from '../../features/offers/application/useCatalogResources';
import { getTierProgress } from '../../features/offers/domain/tierProgress';
import { useCruisePlan } from '../../features/planning/application/useCruisePlan';
import { formatSlotsWager } from '../../features/planning/domain/wager';
import { Tile } from '../display/Tile';
import { ListRow } from '../layout/ListRow';

export function NextTierRow({ cruise }: { cruise: Cruise }): ReactNode {
  const navigation = useNavigation();
  const program = useProgram().data;
  const { source, points, isPast, resolution } = useCruisePlan(cruise);
  const { nextTier, pointsToNextTier } = getTierProgress(source?.chart.tiers ?? [], points);
  if (!nextTier || !program) {
    return null;
  }
  // The goal card already shows the wager for the goal's tier.
  const isWagerShown = !isPast && resolution?.tier?.code !== nextTier.code;
  return (
    <ListRow
      leading={<Tile icon="swap-horizontal" />}
      title={`What ${nextTier.name} changes`}
      subtitle={
        isWagerShown
          ? formatSlotsWager(pointsToNextTier, program)
          : 'Sailings, cabins and free play'
      }
      onPress={() => navigation.navigate('TierComparison', { cruiseId: cruise.id })}
    />
  );
}
