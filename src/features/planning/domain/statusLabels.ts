import { formatDate } from '../../../core/dates/formatDate';
import { formatCount } from '../../../core/format/formatNumber';
import type { AnnualStatus } from './annualStatus';

export function formatStatusProgress({
  heldLevel,
  nextLevel,
  pointsToNextLevel,
}: AnnualStatus): string {
  if (!nextLevel) {
    return 'Top status';
  }
  const pointsText = formatCount(pointsToNextLevel, 'point');
  if (nextLevel.minPoints === heldLevel.minPoints) {
    return `${pointsText} to renew ${nextLevel.name}`;
  }
  return nextLevel.minPoints < heldLevel.minPoints
    ? `${pointsText} to ${nextLevel.name} for next year`
    : `${pointsText} to ${nextLevel.name}`;
}

export function formatStatusValidity({ validUntil }: AnnualStatus): string {
  return validUntil ? `Holds until ${formatDate(validUntil)}` : 'Every member starts here';
}
