import type { Cruise } from '../../features/cruises/domain/cruise';
import { updateCruise } from '../../features/cruises/domain/cruiseUpdates';
import type { Goal } from '../../features/planning/domain/goal';
import { formatGoalName } from '../../features/planning/domain/goalLabels';
import { useUpdatePlayerData } from '../../features/player/application/PlayerProvider';
import { showToast } from '../feedback/Toast';

/** A null goal removes it. Offers Undo if an earlier goal is lost. */
export function useSaveGoal(): (cruise: Cruise, goal: Goal | null) => void {
  const updateData = useUpdatePlayerData();
  const writeGoal = (cruiseId: string, goal: Goal | null): Promise<boolean> =>
    updateData((data) => updateCruise(data, cruiseId, { goal }));

  return async (cruise, goal) => {
    if (await writeGoal(cruise.id, goal)) {
      showToast({
        message: goal
          ? `Goal for ${cruise.shipName}: ${formatGoalName(goal.target)}`
          : 'Goal removed',
        action: cruise.goal
          ? { label: 'Undo', onPress: () => void writeGoal(cruise.id, cruise.goal) }
          : undefined,
      });
    }
  };
}
