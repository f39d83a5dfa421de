import type { Cruise } from '../../cruises/domain/cruise';
import type { GoalTier } from '../domain/goal';
import { useCruisePlan } from './useCruisePlan';

/** The tier that the cruise's goal takes on its current chart. */
export function useGoalTier(cruise: Cruise | null): GoalTier | null {
  return useCruisePlan(cruise).resolution?.tier ?? null;
}
