import type { BundleOffer, Tier } from '../../../core/api/types';
import { formatUsd } from '../../../core/format/formatNumber';

/** "Up to Balcony · $50 free play", or an empty string if the offer's list is not available. */
export function formatOfferHighlights({ cabinTypes, rewards }: BundleOffer): string {
  const [bestCabinType] = cabinTypes;
  if (!bestCabinType) {
    return '';
  }
  const cabinText = cabinTypes.length > 1 ? `Up to ${bestCabinType}` : bestCabinType;
  // The least amount, because that is what every sailing of the offer includes.
  const freePlayUsd = Math.min(...rewards.map((reward) => reward.freePlayUsd));
  return freePlayUsd > 0 ? `${cabinText} · ${formatUsd(freePlayUsd)} free play` : cabinText;
}

export function formatTierCabins({ cabinTypes }: Tier): string {
  return cabinTypes.length > 0 ? cabinTypes.join(', ') : 'List not available';
}
