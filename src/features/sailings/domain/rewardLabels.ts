import type { Reward } from '../../../core/api/types';
import { formatCount, formatUsd } from '../../../core/format/formatNumber';
import { isCabinReward } from './reward';
import { isReward, type TierOutcome } from './tierOutcome';

export const GUARANTEE_CABIN_TEXT = 'Cabin assigned later';
export const BONUS_CONDITION_TEXT = 'Bonuses need a booking or deposit made onboard.';

const TAXES_TEXT = 'Taxes and fees extra.';

/** "$250 off", or the list's own words if they name no amount. */
function formatDiscount({ offerTypeText }: Reward): string {
  const amountText = /\$\d[\d,]*/.exec(offerTypeText)?.[0];
  return amountText ? `${amountText} off` : offerTypeText || 'Money off';
}

/** "Balcony", or "$250 off" for a reward that books no cabin. */
export function formatRewardTitle(reward: Reward): string {
  return isCabinReward(reward) ? reward.cabinType : formatDiscount(reward);
}

/** The reward's title, or why there is no reward. */
export function formatOutcomeTitle(outcome: TierOutcome): string {
  if (isReward(outcome)) {
    return formatRewardTitle(outcome);
  }
  return outcome === 'notOffered' ? 'Not offered' : 'List not available';
}

/** "1 fare" or "No fare" */
export function formatFareCount({ coveredGuestCount }: Pick<Reward, 'coveredGuestCount'>): string {
  return coveredGuestCount === 0 ? 'No fare' : formatCount(coveredGuestCount, 'fare');
}

/** "Covers 1 fare" */
export function formatCoveredFares(reward: Pick<Reward, 'coveredGuestCount'>): string {
  return `Covers ${formatFareCount(reward).toLowerCase()}`;
}

/** "Balcony · Covers 1 fare" */
export function formatRewardSummary(reward: Reward): string {
  return `${formatRewardTitle(reward)} · ${formatCoveredFares(reward)}`;
}

/** ["$100 free play", "$50 onboard credit"] */
export function listBonusTexts({
  freePlayUsd,
  onboardCreditUsd,
}: Pick<Reward, 'freePlayUsd' | 'onboardCreditUsd'>): string[] {
  return [
    ...(freePlayUsd > 0 ? [`${formatUsd(freePlayUsd)} free play`] : []),
    ...(onboardCreditUsd > 0 ? [`${formatUsd(onboardCreditUsd)} onboard credit`] : []),
  ];
}

/** "2 fares · $100 free play · Cabin assigned later" */
export function formatRewardTerms(reward: Reward): string {
  const hasFare = isCabinReward(reward);
  return [
    hasFare ? formatFareCount(reward) : 'No fare covered',
    ...listBonusTexts(reward),
    ...(hasFare && reward.isGuaranteeCabin ? [GUARANTEE_CABIN_TEXT] : []),
  ].join(' · ');
}

function formatCoveredGuests(coveredGuestCount: number, guestCount: number | null): string {
  if (coveredGuestCount === 0) {
    return 'Every guest pays a fare.';
  }
  if (guestCount === null) {
    return `Pays for ${formatCount(coveredGuestCount, 'guest')}.`;
  }
  if (coveredGuestCount < guestCount) {
    return `Pays for ${coveredGuestCount} of your ${guestCount} guests.`;
  }
  return guestCount === 1 ? 'Pays for you.' : `Pays for your ${guestCount} guests.`;
}

/** `guestCount` is the size of the player's party, or null if no cruise states it. */
export function formatGuestCoverage(reward: Reward, guestCount: number | null): string {
  return `${formatCoveredGuests(reward.coveredGuestCount, guestCount)} ${TAXES_TEXT}`;
}

/** The note for a list whose rewards cover different numbers of fares. */
export function formatFareNote(guestCount: number | null): string {
  const guestText =
    guestCount === null || guestCount === 1 ? '1 guest' : `1 of your ${guestCount} guests`;
  return `Each fare is ${guestText}. ${TAXES_TEXT}`;
}

/** "Gives up 1 covered fare and $400 free play." Returns null if `alternative` loses nothing. */
export function formatTradeOff(reward: Reward, alternative: Reward): string | null {
  const lostFareCount = reward.coveredGuestCount - alternative.coveredGuestCount;
  const losses = [
    ...(lostFareCount > 0 ? [formatCount(lostFareCount, 'covered fare')] : []),
    ...listBonusTexts({
      freePlayUsd: reward.freePlayUsd - alternative.freePlayUsd,
      onboardCreditUsd: reward.onboardCreditUsd - alternative.onboardCreditUsd,
    }),
    ...(alternative.isGuaranteeCabin && !reward.isGuaranteeCabin ? ['choosing your cabin'] : []),
  ];
  const lastLoss = losses.pop();
  if (lastLoss === undefined) {
    return null;
  }
  return `Gives up ${losses.length > 0 ? `${losses.join(', ')} and ` : ''}${lastLoss}.`;
}
