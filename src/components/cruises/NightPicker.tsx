import type { ReactNode } from 'react';

import type { CalendarDate } from '../../core/dates/calendarDate';
import { formatWeekdayDate } from '../../core/dates/formatDate';
import { formatInteger } from '../../core/format/formatNumber';
import type { Cruise, NightLog } from '../../features/cruises/domain/cruise';
import { listNightDates } from '../../features/cruises/domain/cruiseDates';
import { Pill } from '../display/Pill';
import { ChoiceRow } from '../inputs/ChoiceRow';
import { ListCard } from '../layout/Card';

interface NightPickerProps {
  cruise: Cruise;
  cruiseLogs: NightLog[];
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function NightPicker({
  cruise,
  cruiseLogs,
  selectedDate,
  onSelect,
}: NightPickerProps): ReactNode {
  return (
    <ListCard>
      {listNightDates(cruise).map((date, nightIndex) => {
        const log = cruiseLogs.find((cruiseLog) => cruiseLog.date === date);
        return (
          <ChoiceRow
            key={date}
            role="radio"
            title={`Night ${nightIndex + 1}`}
            subtitle={formatWeekdayDate(date)}
            trailing={log && <Pill label={formatInteger(log.machineTotal)} />}
            isChecked={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        );
      })}
    </ListCard>
  );
}
