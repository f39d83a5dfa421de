import type { ReactNode } from 'react';

import { formatCount } from '../../core/format/formatNumber';
import { useCruise } from '../../features/cruises/application/useCruise';
import { useCruisePlan } from '../../features/planning/application/useCruisePlan';
import { createTierGoal, isTierGoal } from '../../features/planning/domain/goalResolution';
import { Icon } from '../display/Icon';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { useIsNarrowWindow } from '../layout/useWindowSizeClass';
import { useSaveGoal } from './useSaveGoal';

interface TierGoalActionProps {
  cruiseId: string;
  offerCode: string;
}

/** Renders only for a tier of the cruise's chart that the cruise can still reach. */
export function TierGoalAction({ cruiseId, offerCode }: TierGoalActionProps): ReactNode {
  const cruise = useCruise(cruiseId);
  const { source, points, isPast } = useCruisePlan(cruise);
  const isNarrowWindow = useIsNarrowWindow();
  const saveGoal = useSaveGoal();
  const tier = source?.chart.tiers.find((chartTier) => chartTier.offerCode === offerCode);
  if (!cruise || !source || !tier || isPast || points >= tier.minPoints) {
    return null;
  }

  const isGoal = isTierGoal(cruise.goal, tier.code);
  return (
    <ListCard>
      <ListRow
        leading={!isNarrowWindow && <Tile icon="flag" tone={isGoal ? 'solid' : 'accent'} />}
        title={isGoal ? `Your goal: ${tier.name}` : `Set ${tier.name} as your goal`}
        subtitle={`${formatCount(tier.minPoints - points, 'point')} to go on ${cruise.shipName}`}
        trailing={
          <Icon name={isGoal ? 'checkmark' : 'add'} color={isGoal ? 'success' : 'textSecondary'} />
        }
        onPress={isGoal ? undefined : () => saveGoal(cruise, createTierGoal(tier, source))}
      />
    </ListCard>
  );
}
