import type { ReactNode } from 'react';

import { formatCount, formatInteger, formatUsd } from '../../core/format/formatNumber';
import type { Cruise } from '../../features/cruises/domain/cruise';
import { useProgram } from '../../features/offers/application/useCatalogResources';
import {
  createTierGoal,
  isTierGoal,
  listGoalTiers,
  type GoalSource,
} from '../../features/planning/domain/goalResolution';
import { getWager } from '../../features/planning/domain/wager';
import { GoalPickerSheet, type GoalOption } from './GoalPickerSheet';

/** Chooses a tier as the cruise's goal. */
export function GoalSheet({ cruise, onClose }: { cruise: Cruise; onClose: () => void }): ReactNode {
  const program = useProgram().data;
  const listOptions = (source: GoalSource, points: number): GoalOption[] =>
    listGoalTiers(source.bundle, points, cruise.goal).map((tier) => ({
      goal: createTierGoal(tier, source),
      title: `${tier.name} · ${formatCount(tier.minPoints, 'point')}`,
      subtitle:
        program && tier.minPoints > points
          ? `${formatInteger(tier.minPoints - points)} to go · ${formatUsd(getWager(tier.minPoints - points, program).slotsUsd)} wager`
          : undefined,
      isChecked: isTierGoal(cruise.goal, tier.code),
    }));

  return (
    <GoalPickerSheet
      cruise={cruise}
      title="Choose a goal"
      introduction="Wagers are estimates for slots. A wager is the total of your bets, not a loss."
      listOptions={listOptions}
      onClose={onClose}
    />
  );
}
