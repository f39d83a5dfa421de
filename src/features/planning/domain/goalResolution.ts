import type { OfferChart, SailingDetails, Tier } from '../../../core/api/types';
import type { CalendarDate } from '../../../core/dates/calendarDate';
import type { Cruise } from '../../cruises/domain/cruise';
import {
  getArrivalDate,
  getCruiseStatus,
  type CruiseDates,
} from '../../cruises/domain/cruiseDates';
import type { Bundle } from '../../offers/domain/bundle';
import { getCabinRank } from '../../offers/domain/cabin';
import { getTierProgress } from '../../offers/domain/tierProgress';
import { isCabinReward } from '../../sailings/domain/reward';
import {
  getTierOutcome,
  isReward,
  listTiersAscending,
  type TierOutcome,
} from '../../sailings/domain/tierOutcome';
import type { CabinTarget, Goal, GoalResolution, GoalTarget, GoalTier } from './goal';

/** The chart that a cruise uses, with its lists. */
export interface GoalSource {
  bundle: Bundle;
  chart: OfferChart;
  isPreview: boolean;
}

type TierMatch = Pick<GoalResolution, 'tier' | 'reward' | 'hasIncompleteLists'>;

function toGoalTier({ code, name, minPoints }: Tier): GoalTier {
  return { code, name, minPoints };
}

/** A cabin type without a rank is met only by the same type. */
function isCabinBooked(outcome: TierOutcome, cabinType: string): boolean {
  if (!isReward(outcome) || !isCabinReward(outcome)) {
    return false;
  }
  const targetRank = getCabinRank(cabinType);
  return targetRank === 0
    ? outcome.cabinType === cabinType
    : getCabinRank(outcome.cabinType) >= targetRank;
}

function matchCabin({ sailing, cabinType }: CabinTarget, bundle: Bundle): TierMatch {
  let hasIncompleteLists = false;
  for (const tier of listTiersAscending(bundle)) {
    const outcome = getTierOutcome(bundle, tier, sailing.id);
    if (isReward(outcome) && isCabinBooked(outcome, cabinType)) {
      const reward = { cabinType: outcome.cabinType, coveredGuestCount: outcome.coveredGuestCount };
      return { tier: toGoalTier(tier), reward, hasIncompleteLists };
    }
    hasIncompleteLists ||= outcome === 'unknown';
  }
  return { tier: null, reward: null, hasIncompleteLists };
}

function matchTier(tierCode: string, chart: OfferChart): TierMatch {
  const tier = chart.tiers.find(({ code }) => code === tierCode);
  return { tier: tier ? toGoalTier(tier) : null, reward: null, hasIncompleteLists: false };
}

/** A cabin target resolves to the lowest tier that books that cabin or a better one. */
export function resolveGoal(
  target: GoalTarget,
  { bundle, chart, isPreview }: GoalSource,
): GoalResolution {
  return {
    chart: { code: chart.code, month: chart.month, series: chart.series },
    isPreview,
    ...(target.kind === 'tier' ? matchTier(target.tierCode, chart) : matchCabin(target, bundle)),
  };
}

export function createGoal(target: GoalTarget, source: GoalSource): Goal {
  return { target, resolution: resolveGoal(target, source) };
}

export function createTierGoal(tier: GoalTier, source: GoalSource): Goal {
  return createGoal({ kind: 'tier', tierCode: tier.code, tierName: tier.name }, source);
}

/** The tiers above `points` and the goal's own, lowest first. The top tier is always listed. */
export function listGoalTiers(bundle: Bundle, points: number, goal: Goal | null): Tier[] {
  return listTiersAscending(bundle).filter(
    (tier, index, tiers) =>
      tier.minPoints > points || isTierGoal(goal, tier.code) || index === tiers.length - 1,
  );
}

export function isTierGoal(goal: Goal | null, tierCode: string): boolean {
  return goal?.target.kind === 'tier' && goal.target.tierCode === tierCode;
}

/** Null unless `goal` is a cabin on that sailing. */
export function getGoalCabinType(goal: Goal | null, sailingId: string): string | null {
  return goal?.target.kind === 'cabin' && goal.target.sailing.id === sailingId
    ? goal.target.cabinType
    : null;
}

/** `knownCabinTypes` and the cabin types that the bundle's offers book on a sailing, lowest first. */
export function listGoalCabinTypes(
  bundle: Bundle,
  sailingId: string,
  knownCabinTypes: string[] = [],
): string[] {
  const cabinTypes = bundle.offers
    .flatMap((offer) => offer.rewardsBySailingId.get(sailingId) ?? [])
    .filter(isCabinReward)
    .map((reward) => reward.cabinType);
  return [...new Set([...knownCabinTypes, ...cabinTypes])].sort(
    (first, second) => getCabinRank(first) - getCabinRank(second),
  );
}

/** Tiers are not nested: returns the player's tier if it is past the goal's and lacks the cabin. */
export function findTierWithoutGoalCabin(
  target: CabinTarget,
  goalTier: GoalTier,
  { bundle, chart }: GoalSource,
  points: number,
): Tier | null {
  const { currentTier } = getTierProgress(chart.tiers, points);
  if (!currentTier || currentTier.minPoints <= goalTier.minPoints) {
    return null;
  }
  const outcome = getTierOutcome(bundle, currentTier, target.sailing.id);
  return outcome === 'unknown' || isCabinBooked(outcome, target.cabinType) ? null : currentTier;
}

/** A certificate can book only a sailing that leaves after the cruise that earns it. */
export function isSailingAfterCruise(sailing: SailingDetails, cruise: CruiseDates): boolean {
  return sailing.sailDate >= getArrivalDate(cruise);
}

/** The upcoming and current cruises whose certificate could book `sailing`, soonest first. */
export function listGoalCruises(
  cruises: Cruise[],
  sailing: SailingDetails,
  today: CalendarDate,
): Cruise[] {
  return cruises
    .filter(
      (cruise) =>
        getCruiseStatus(cruise, today) !== 'past' && isSailingAfterCruise(sailing, cruise),
    )
    .sort((first, second) => first.sailDate.localeCompare(second.sailDate));
}
