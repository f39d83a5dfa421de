import { formatCount, formatInteger, formatUsd } from '../../../core/format/formatNumber';
import type { RewardSummary } from '../../sailings/domain/reward';
import { formatOutcomeTitle, formatRewardTerms } from '../../sailings/domain/rewardLabels';
import { isReward, type TierOutcome } from '../../sailings/domain/tierOutcome';
import type { TierComparison } from './tierComparison';

export const NO_TIER_NAME = 'No tier yet';

/** "Balcony · 2 fares · $100 free play", or why there is no reward. */
export function formatOutcome(outcome: TierOutcome): string {
  const title = formatOutcomeTitle(outcome);
  return isReward(outcome) ? `${title} · ${formatRewardTerms(outcome)}` : title;
}

/** "$100", "$50–$100" or "None" */
function formatFreePlay({ freePlayRange }: RewardSummary): string {
  if (!freePlayRange || freePlayRange.maxUsd === 0) {
    return 'None';
  }
  const { minUsd, maxUsd } = freePlayRange;
  return minUsd === maxUsd ? formatUsd(maxUsd) : `${formatUsd(minUsd)}–${formatUsd(maxUsd)}`;
}

interface SummaryRow {
  label: string;
  currentText: string;
  higherText: string;
}

export function listSummaryRows({ currentSummary, higherSummary }: TierComparison): SummaryRow[] {
  const buildRow = (
    label: string,
    formatValue: (summary: RewardSummary) => string,
  ): SummaryRow => ({
    label,
    currentText: formatValue(currentSummary),
    higherText: formatValue(higherSummary),
  });
  return [
    buildRow('Sailings', ({ sailingCount }) => formatInteger(sailingCount)),
    buildRow('Cover 2 fares', ({ twoFareCount }) => formatInteger(twoFareCount)),
    buildRow('Best cabin', ({ bestCabinType }) => bestCabinType ?? 'None'),
    buildRow('Free play', formatFreePlay),
  ];
}

/** Returns null if no sailing on both lists changes its number of covered fares. */
export function formatFareChanges({
  moreFaresCount,
  fewerFaresCount,
}: TierComparison): string | null {
  const changes = [
    moreFaresCount > 0 && `more fares on ${formatCount(moreFaresCount, 'sailing')}`,
    fewerFaresCount > 0 && `fewer fares on ${formatCount(fewerFaresCount, 'sailing')}`,
  ].filter(Boolean);
  return changes.length > 0
    ? `Where both list a sailing, the higher tier covers ${changes.join(' and ')}.`
    : null;
}
