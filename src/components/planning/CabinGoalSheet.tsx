import type { ReactNode } from 'react';

import type { SailingDetails } from '../../core/api/types';
import type { Cruise } from '../../features/cruises/domain/cruise';
import { formatResolution } from '../../features/planning/domain/goalLabels';
import {
  createGoal,
  getGoalCabinType,
  listGoalCabinTypes,
  type GoalSource,
} from '../../features/planning/domain/goalResolution';
import { GoalPickerSheet, type GoalOption } from './GoalPickerSheet';

interface CabinGoalSheetProps {
  cruise: Cruise;
  sailing: SailingDetails;
  /** Listed even if the cruise's own chart does not offer them. */
  knownCabinTypes: string[];
  extraAction?: ReactNode;
  onClose: () => void;
}

/** Chooses a cabin on `sailing` as the cruise's goal. */
export function CabinGoalSheet({
  sailing,
  knownCabinTypes,
  ...sheetProps
}: CabinGoalSheetProps): ReactNode {
  const { cruise } = sheetProps;
  const listOptions = (source: GoalSource): GoalOption[] =>
    listGoalCabinTypes(source.bundle, sailing.id, knownCabinTypes).map((cabinType) => {
      const goal = createGoal({ kind: 'cabin', sailing, cabinType }, source);
      return {
        goal,
        title: cabinType,
        subtitle: formatResolution(goal.target, goal.resolution),
        isChecked: getGoalCabinType(cruise.goal, sailing.id) === cabinType,
      };
    });

  return (
    <GoalPickerSheet
      {...sheetProps}
      title="Choose a cabin"
      introduction={`The lowest tier that books each cabin, or a better one, on the chart for your ${cruise.shipName} cruise.`}
      listOptions={listOptions}
    />
  );
}
