import type { ReactNode } from 'react';

import type { Cruise } from '../../features/cruises/domain/cruise';
import { useCruisePlan } from '../../features/planning/application/useCruisePlan';
import type { Goal } from '../../features/planning/domain/goal';
import type { GoalSource } from '../../features/planning/domain/goalResolution';
import { AppText } from '../display/AppText';
import { Pill } from '../display/Pill';
import { Sheet } from '../feedback/Sheet';
import { Button } from '../inputs/Button';
import { ChoiceRow } from '../inputs/ChoiceRow';
import { ListCard } from '../layout/Card';
import { CruiseChartFallback } from './CruiseChartFallback';
import { PreviewNote } from './PreviewNote';
import { useSaveGoal } from './useSaveGoal';

export interface GoalOption {
  goal: Goal;
  title: string;
  subtitle?: string;
  isChecked: boolean;
}

interface GoalPickerSheetProps {
  cruise: Cruise;
  title: string;
  introduction: string;
  listOptions: (source: GoalSource, points: number) => GoalOption[];
  /** Shown below the options. */
  extraAction?: ReactNode;
  onClose: () => void;
}

/** Saves the chosen option as the cruise's goal, and closes. */
export function GoalPickerSheet({
  cruise,
  title,
  introduction,
  listOptions,
  extraAction,
  onClose,
}: GoalPickerSheetProps): ReactNode {
  const { cruiseChart, source, points } = useCruisePlan(cruise);
  const saveGoal = useSaveGoal();
  const selectGoal = (goal: Goal | null): void => {
    onClose();
    saveGoal(cruise, goal);
  };
  const removeButton = cruise.goal && (
    <Button label="Remove goal" variant="destructive" onPress={() => selectGoal(null)} />
  );

  return (
    <Sheet title={title} onClose={onClose} footer={removeButton}>
      {source ? (
        <>
          <AppText variant="caption" color="textSecondary">
            {introduction}
          </AppText>
          <PreviewNote chart={source.chart} isPreview={source.isPreview} />
          <ListCard>
            {listOptions(source, points).map(({ goal, ...rowProps }) => (
              <ChoiceRow
                key={rowProps.title}
                {...rowProps}
                role="radio"
                trailing={
                  points >= (goal.resolution.tier?.minPoints ?? Infinity) && (
                    <Pill label="Reached" tone="success" />
                  )
                }
                onPress={() => selectGoal(goal)}
              />
            ))}
          </ListCard>
          {extraAction}
        </>
      ) : (
        <CruiseChartFallback cruiseChart={cruiseChart} />
      )}
    </Sheet>
  );
}
