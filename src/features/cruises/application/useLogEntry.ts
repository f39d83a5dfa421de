import { useState } from 'react';

import type { Tier } from '../../../core/api/types';
import type { CalendarDate } from '../../../core/dates/calendarDate';
import { useServices } from '../../../core/services/ServicesContext';
import { getTierProgress } from '../../offers/domain/tierProgress';
import type { Cruise, NightLog } from '../domain/cruise';
import { getDefaultLogDate, listNightDates } from '../domain/cruiseDates';
import { appendDigit, getLogEffect, removeLastDigit, type LogEffect } from '../domain/logEntry';
import { getPoints } from '../domain/points';

export interface LogEntry {
  date: CalendarDate;
  /** The typed total, else the date's stored one. */
  total: number | null;
  existingLog: NightLog | null;
  /** True if closing without saving would lose typed digits. */
  hasEdits: boolean;
  effect: LogEffect;
  /** The tier that saving would newly reach. */
  reachedTier: Tier | null;
  selectDate: (date: CalendarDate) => void;
  enterDigit: (digit: number) => void;
  deleteDigit: () => void;
  clearTotal: () => void;
}

export function useLogEntry(
  cruise: Cruise,
  cruiseLogs: NightLog[],
  tiers: Tier[],
  initialDate?: CalendarDate,
): LogEntry {
  const { clock } = useServices();
  const [date, setDate] = useState(() =>
    initialDate && listNightDates(cruise).includes(initialDate)
      ? initialDate
      : getDefaultLogDate(cruise, clock.getNow()),
  );
  // Undefined until the first key press, whose digit then replaces a prefilled total.
  const [typedTotal, setTypedTotal] = useState<number | null>();

  const findLog = (logDate: CalendarDate): NightLog | null =>
    cruiseLogs.find((log) => log.date === logDate) ?? null;
  const existingLog = findLog(date);
  const total = typedTotal === undefined ? (existingLog?.machineTotal ?? null) : typedTotal;
  const effect = getLogEffect(cruiseLogs, date, total ?? 0);
  const { currentTier } = getTierProgress(tiers, effect.resultingPoints);

  return {
    date,
    total,
    existingLog,
    hasEdits: total !== null && total !== existingLog?.machineTotal,
    effect,
    reachedTier: currentTier && currentTier.minPoints > getPoints(cruiseLogs) ? currentTier : null,
    selectDate: (selectedDate) => {
      setDate(selectedDate);
      if (findLog(selectedDate)) {
        setTypedTotal(undefined);
      }
    },
    enterDigit: (digit) =>
      setTypedTotal((currentTotal) => appendDigit(currentTotal ?? null, digit)),
    deleteDigit: () => setTypedTotal(removeLastDigit(total)),
    clearTotal: () => setTypedTotal(null),
  };
}
