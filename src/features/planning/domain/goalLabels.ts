import { formatDate, formatMonthName } from '../../../core/dates/formatDate';
import { formatCount } from '../../../core/format/formatNumber';
import type { Cruise } from '../../cruises/domain/cruise';
import { formatFareNote } from '../../sailings/domain/rewardLabels';
import type { GoalResolution, GoalTarget, GoalTier } from './goal';
import { findTierWithoutGoalCabin, isSailingAfterCruise, type GoalSource } from './goalResolution';

export function formatGoalName(target: GoalTarget): string {
  return target.kind === 'tier' ? target.tierName : target.cabinType;
}

/** "Tier 05 at 2,000 points" */
function formatThreshold(tier: GoalTier): string {
  return `${tier.name} at ${formatCount(tier.minPoints, 'point')}`;
}

/** "Balcony, 2 fares" */
function formatCabinAndFares(reward: NonNullable<GoalResolution['reward']>): string {
  return `${reward.cabinType}, ${formatCount(reward.coveredGuestCount, 'fare')}`;
}

/** "Tier 05 at 2,000 points (Balcony, 2 fares)", or why there is no tier. */
export function formatResolution({ tier, reward, hasIncompleteLists }: GoalResolution): string {
  if (!tier) {
    return hasIncompleteLists ? 'List not available' : 'Not offered';
  }
  return formatThreshold(tier) + (reward ? ` (${formatCabinAndFares(reward)})` : '');
}

/** The line below the goal's name. */
export function formatGoalSubject(target: GoalTarget, resolution: GoalResolution | null): string {
  if (target.kind === 'cabin') {
    const { itinerary, ship, sailDate } = target.sailing;
    return `${itinerary} · ${ship} · ${formatDate(sailDate)}`;
  }
  return resolution?.tier ? formatCount(resolution.tier.minPoints, 'point') : 'No threshold known';
}

function formatUnresolvedReason(target: GoalTarget, resolution: GoalResolution): string {
  const chartName = `${formatMonthName(resolution.chart.month)} chart`;
  if (target.kind === 'tier') {
    return `The ${chartName} has no ${target.tierName}.`;
  }
  return resolution.hasIncompleteLists
    ? `Some lists of the ${chartName} aren’t available, so we can’t tell yet which tier books this cabin.`
    : `No tier of the ${chartName} books this cabin on this sailing.`;
}

interface GoalNoteInput {
  cruise: Cruise;
  target: GoalTarget;
  resolution: GoalResolution | null;
  source: GoalSource | null;
  points: number;
}

/** What the player must know beyond the points that are left. */
export function listGoalNotes({
  cruise,
  target,
  resolution,
  source,
  points,
}: GoalNoteInput): string[] {
  if (!resolution) {
    return ['This cruise has no published chart to check the goal against.'];
  }
  if (!resolution.tier) {
    return [formatUnresolvedReason(target, resolution)];
  }
  if (target.kind === 'tier') {
    return [];
  }
  const { tier, hasIncompleteLists } = resolution;
  const tierWithoutCabin = source && findTierWithoutGoalCabin(target, tier, source, points);
  return [
    `Takes ${formatResolution(resolution)}. ${formatFareNote(cruise.guests)}`,
    hasIncompleteLists && 'A lower tier may book it too, but its list isn’t available.',
    tierWithoutCabin &&
      `Your ${tierWithoutCabin.name} doesn’t list this cabin. Check with reservations that you can use the ${tier.name} offer.`,
    !isSailingAfterCruise(target.sailing, cruise) &&
      'This sailing leaves before your cruise ends, so its certificate can’t book it.',
  ].filter((note) => typeof note === 'string');
}

function formatChangeCause(previous: GoalResolution, current: GoalResolution): string {
  const chartName = `${formatMonthName(current.chart.month)} chart`;
  if (previous.chart.code === current.chart.code) {
    return `The ${chartName} was updated`;
  }
  if (current.isPreview) {
    return `The preview is now from the ${chartName} (${current.chart.code})`;
  }
  return previous.isPreview
    ? `The ${chartName} replaced the preview`
    : `This cruise now uses the ${chartName} (${current.chart.code})`;
}

export interface GoalChange {
  title: string;
  message: string;
}

/** Returns null if the chart and the result are both as the player last saw them. */
export function describeGoalChange(
  previous: GoalResolution,
  current: GoalResolution,
): GoalChange | null {
  const previousText = formatResolution(previous);
  const currentText = formatResolution(current);
  const isSameResult = previousText === currentText;
  if (isSameResult && previous.chart.code === current.chart.code) {
    return null;
  }
  return {
    title: formatChangeCause(previous, current),
    message: isSameResult
      ? `No change to your goal: ${currentText}.`
      : `Before: ${previousText}.\nNow: ${currentText}.`,
  };
}
