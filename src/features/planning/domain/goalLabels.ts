import { formatDate, formatMonthName } from '../../../core/dates/formatDate';
import { formatCount } from '../../../core/format/formatNumber';
import type { Cruise } from '../../cruises/domain/cruise';
import {
  formatFareCount,
  formatFareNote,
  formatOutcomeTitle,
} from '../../sailings/domain/rewardLabels';
import type { Goal, GoalResolution, GoalTarget } from './goal';
import { findTierWithoutGoalCabin, isSailingAfterCruise, type GoalSource } from './goalResolution';

export function formatGoalName(target: GoalTarget): string {
  return target.kind === 'tier' ? target.tierName : target.cabinType;
}

/** "Tier 05 · 2,000 points · 2 fares", or why there is no tier. Names only a cabin other than the target's. */
export function formatResolution(
  target: GoalTarget,
  { tier, reward, hasIncompleteLists }: GoalResolution,
): string {
  if (!tier) {
    return formatOutcomeTitle(hasIncompleteLists ? 'unknown' : 'notOffered');
  }
  return [
    tier.name,
    formatCount(tier.minPoints, 'point'),
    reward && reward.cabinType !== formatGoalName(target) && reward.cabinType,
    reward && formatFareCount(reward),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The line below the goal's name. */
export function formatGoalSubject(target: GoalTarget, resolution: GoalResolution | null): string {
  if (target.kind === 'cabin') {
    return `On ${target.sailing.ship}, ${formatDate(target.sailing.sailDate)}`;
  }
  return resolution?.tier
    ? formatCount(resolution.tier.minPoints, 'point')
    : 'Not on this cruise’s chart';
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
    formatFareNote(cruise.guests),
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
  cause: string;
  /** Null if the new chart gives the same result. */
  previousText: string | null;
  currentText: string;
}

/** Returns null if the chart and the result are both as the player last acknowledged them. */
export function describeGoalChange(
  { target, resolution: previous }: Goal,
  current: GoalResolution,
): GoalChange | null {
  const previousText = formatResolution(target, previous);
  const currentText = formatResolution(target, current);
  const isSameResult = previousText === currentText;
  if (isSameResult && previous.chart.code === current.chart.code) {
    return null;
  }
  return {
    cause: formatChangeCause(previous, current),
    previousText: isSameResult ? null : previousText,
    currentText,
  };
}
