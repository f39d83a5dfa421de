import type { ReactNode } from 'react';

import { formatCount } from '../../core/format/formatNumber';
import type { Cruise } from '../../features/cruises/domain/cruise';
import { useProgram } from '../../features/offers/application/useCatalogResources';
import {
  createTierGoal,
  isTierGoal,
  type GoalSource,
} from '../../features/planning/domain/goalResolution';
import { listTiersAscending } from '../../features/planning/domain/tierOutcome';
import { formatSlotsWager } from '../../features/planning/domain/wager';
import { GoalPickerSheet, type GoalOption } from './GoalPickerSheet';

/** Chooses a tier as the cruise's goal. */
export function GoalSheet({ cruise, onClose }: { cruise: Cruise; onClose: () => void }): ReactNode {
  const program = useProgram().data;
  const listOptions = (source: GoalSource, points: number): GoalOption[] =>
    listTiersAscending(source.bundle).map((tier) => ({
      goal: createTierGoal(tier, source),
      title: `${tier.name} · ${formatCount(tier.minPoints, 'point')}`,
      subtitle:
        program && tier.minPoints > points
          ? formatSlotsWager(tier.minPoints - points, program)
          : undefined,
      isChecked: isTierGoal(cruise.goal, tier.code),
    }));

  return (
    <GoalPickerSheet
      cruise={cruise}
      title="Choose a goal"
      introduction="Each tier shows the points left and the wager they take. A wager is the total of your bets, not a loss."
      listOptions={listOptions}
      onClose={onClose}
    />
  );
}
