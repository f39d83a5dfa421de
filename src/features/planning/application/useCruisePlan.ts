import { useToday } from '../../../core/dates/CurrentTimeProvider';
import { useCruiseLogs } from '../../cruises/application/useCruise';
import { useCruiseChart, type CruiseChart } from '../../cruises/application/useCruiseChart';
import type { Cruise } from '../../cruises/domain/cruise';
import { getCruiseStatus } from '../../cruises/domain/cruiseDates';
import { getPoints } from '../../cruises/domain/points';
import type { GoalResolution } from '../domain/goal';
import { resolveGoal, type GoalSource } from '../domain/goalResolution';

interface CruisePlan {
  cruiseChart: CruiseChart;
  /** Null while the cruise's chart is not on the phone. */
  source: GoalSource | null;
  points: number;
  isPast: boolean;
  /** Null without a goal, or if no chart applies. The stored one serves until the chart loads. */
  resolution: GoalResolution | null;
}

export function useCruisePlan(cruise: Cruise | null): CruisePlan {
  const today = useToday();
  const cruiseChart = useCruiseChart(cruise);
  const points = getPoints(useCruiseLogs(cruise?.id));
  const { bundle, chart, isPreview, isUnpublished } = cruiseChart;
  const source = bundle.data && chart ? { bundle: bundle.data, chart, isPreview } : null;
  const goal = isUnpublished ? null : (cruise?.goal ?? null);
  return {
    cruiseChart,
    source,
    points,
    isPast: cruise !== null && getCruiseStatus(cruise, today) === 'past',
    resolution: goal && (source ? resolveGoal(goal.target, source) : goal.resolution),
  };
}
