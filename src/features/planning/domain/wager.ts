import type { Program } from '../../../core/api/types';
import { formatCount, formatUsd } from '../../../core/format/formatNumber';

interface Wager {
  slotsUsd: number;
  videoPokerUsd: number;
}

/** The total of the bets that earn `points`. */
export function getWager(points: number, program: Program): Wager {
  return {
    slotsUsd: points * program.slotsWagerPerPointUsd,
    videoPokerUsd: points * program.videoPokerWagerPerPointUsd,
  };
}

/** "about $1,200 through the slots" */
export function formatSlotsAmount(points: number, program: Program): string {
  return `about ${formatUsd(getWager(points, program).slotsUsd)} through the slots`;
}

/** "240 points is about $1,200 through the slots" */
export function formatSlotsWager(points: number, program: Program): string {
  return `${formatCount(points, 'point')} is ${formatSlotsAmount(points, program)}`;
}
