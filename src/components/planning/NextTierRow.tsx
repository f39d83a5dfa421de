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
  const { source, points, isPast } = useCruisePlan(cruise);
  const { nextTier, pointsToNextTier } = getTierProgress(source?.chart.tiers ?? [], points);
  if (!nextTier || !program) {
    return null;
  }
  return (
    <ListRow
      leading={<Tile icon="git-compare" />}
      title={`What ${nextTier.name} changes`}
      subtitle={isPast ? undefined : formatSlotsWager(pointsToNextTier, program)}
      onPress={() => navigation.navigate('TierComparison', { cruiseId: cruise.id })}
    />
  );
}
