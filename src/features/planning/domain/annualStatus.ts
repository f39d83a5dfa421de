import type { Program, StatusLevel } from '../../../core/api/types';
import { addCalendarDays, type CalendarDate } from '../../../core/dates/calendarDate';
import type { Cruise } from '../../cruises/domain/cruise';
import { getPointsByCruiseId } from '../../cruises/domain/points';
import { isSameHolder, type HolderName } from '../../player/domain/holder';
import type { PlayerData } from '../../player/domain/playerData';
import { findStatusAdjustment } from './statusAdjustment';

type StatusData = Pick<PlayerData, 'cruises' | 'nightLogs' | 'statusAdjustments'>;

interface ProgramYear {
  startYear: number;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

interface CruiseContribution {
  cruise: Cruise;
  points: number;
  /** True if the cruise also earned points in another program year. */
  isSplit: boolean;
}

export interface YearSummary extends ProgramYear {
  /** Newest first. */
  contributions: CruiseContribution[];
  adjustmentPoints: number;
  totalPoints: number;
  /** The level that `totalPoints` earns. */
  level: StatusLevel;
}

export interface AnnualStatus {
  holderName: HolderName;
  currentYear: YearSummary;
  previousYear: YearSummary;
  /** The higher of the two years' levels. */
  heldLevel: StatusLevel;
  /** Null for the entry level, which does not expire. */
  validUntil: CalendarDate | null;
  /** The level above this year's points, which may be one that is already held. */
  nextLevel: StatusLevel | null;
  pointsToNextLevel: number;
  /** From 0 to 1, between the thresholds of this year's level and `nextLevel`. */
  fraction: number;
}

/** The fallback if the program lists no level at 0 points. */
const ENTRY_LEVEL: StatusLevel = { name: 'Member', minPoints: 0 };

function getProgramYear(startYear: number, program: Program): ProgramYear {
  const monthAndDay = `${String(program.statusYearStartMonth).padStart(2, '0')}-01`;
  return {
    startYear,
    startDate: `${startYear}-${monthAndDay}`,
    endDate: addCalendarDays(`${startYear + 1}-${monthAndDay}`, -1),
  };
}

function getStartYear(date: CalendarDate, program: Program): number {
  const year = Number(date.slice(0, 4));
  return date >= getProgramYear(year, program).startDate ? year : year - 1;
}

/** Totals are cumulative, so a year gets what a cruise's highest total grew by within it. */
function listContributions(
  { cruises, nightLogs }: StatusData,
  holderName: HolderName,
  { startDate, endDate }: ProgramYear,
): CruiseContribution[] {
  const pointsAtStart = getPointsByCruiseId(nightLogs.filter((log) => log.date < startDate));
  const pointsAtEnd = getPointsByCruiseId(nightLogs.filter((log) => log.date <= endDate));
  const finalPoints = getPointsByCruiseId(nightLogs);
  return cruises
    .filter((cruise) => isSameHolder(cruise.holderName, holderName))
    .map((cruise) => {
      const points = (pointsAtEnd.get(cruise.id) ?? 0) - (pointsAtStart.get(cruise.id) ?? 0);
      return { cruise, points, isSplit: points !== finalPoints.get(cruise.id) };
    })
    .filter(({ points }) => points > 0)
    .sort((first, second) => (first.cruise.sailDate < second.cruise.sailDate ? 1 : -1));
}

function summarizeYear(
  data: StatusData,
  holderName: HolderName,
  startYear: number,
  program: Program,
): YearSummary {
  const year = getProgramYear(startYear, program);
  const contributions = listContributions(data, holderName, year);
  const adjustmentPoints =
    findStatusAdjustment(data.statusAdjustments, holderName, startYear)?.points ?? 0;
  const totalPoints = contributions.reduce((sum, { points }) => sum + points, adjustmentPoints);
  const level =
    program.statusLevels.filter(({ minPoints }) => minPoints <= totalPoints).at(-1) ?? ENTRY_LEVEL;
  return { ...year, contributions, adjustmentPoints, totalPoints, level };
}

/** A status holds through the program year after the one in which it is earned. */
export function getAnnualStatus(
  data: StatusData,
  holderName: HolderName,
  program: Program,
  today: CalendarDate,
): AnnualStatus {
  const startYear = getStartYear(today, program);
  const currentYear = summarizeYear(data, holderName, startYear, program);
  const previousYear = summarizeYear(data, holderName, startYear - 1, program);
  const { level, totalPoints } = currentYear;
  const earningYear = previousYear.level.minPoints > level.minPoints ? previousYear : currentYear;
  const nextLevel = program.statusLevels.find(({ minPoints }) => minPoints > totalPoints) ?? null;
  return {
    holderName,
    currentYear,
    previousYear,
    heldLevel: earningYear.level,
    validUntil:
      earningYear.level.minPoints > 0
        ? getProgramYear(earningYear.startYear + 1, program).endDate
        : null,
    nextLevel,
    pointsToNextLevel: nextLevel ? nextLevel.minPoints - totalPoints : 0,
    fraction: nextLevel
      ? (totalPoints - level.minPoints) / (nextLevel.minPoints - level.minPoints)
      : 1,
  };
}

/** Each holder of a cruise or an adjustment once, with the phone's owner first. Never empty. */
export function listStatusHolders({ cruises, statusAdjustments }: StatusData): HolderName[] {
  const holderNames: HolderName[] = [];
  for (const { holderName } of [...cruises, ...statusAdjustments]) {
    if (!holderNames.some((knownName) => isSameHolder(knownName, holderName))) {
      holderNames.push(holderName);
    }
  }
  return holderNames.length > 0
    ? holderNames.sort((first, second) => Number(second === null) - Number(first === null))
    : [null];
}
