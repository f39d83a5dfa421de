import { useState, type ReactNode } from 'react';

import {
  toCalendarDate,
  toLocalInstant,
  toTimeOfDay,
  type CalendarDate,
  type TimeOfDay,
} from '../../core/dates/calendarDate';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatFullDate, formatTime } from '../../core/dates/formatDate';
import { useServices } from '../../core/services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface PickerFieldProps extends FieldProps {
  mode: 'date' | 'time';
  value: Date;
  valueText: string | null;
  onChange: (value: Date) => void;
}

function PickerField({
  mode,
  value,
  valueText,
  onChange,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SelectField
      {...fieldProps}
      valueText={valueText}
      placeholder={`Choose a ${mode}`}
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      onPress={() => setIsOpen(!isOpen)}
    >
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={fieldProps.label}
          value={value}
          colorScheme={colorScheme}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </SelectField>
  );
}

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const today = useToday();
  return (
    <PickerField
      {...fieldProps}
      mode="date"
      value={toLocalInstant(value ?? today)}
      valueText={value && formatFullDate(value)}
      onChange={(instant) => onChange(toCalendarDate(instant))}
    />
  );
}

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

// Today could have a daylight-saving gap, in which the chosen time does not exist.
const TIME_FIELD_DATE = '2001-01-15';

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactNode {
  const instant = toLocalInstant(TIME_FIELD_DATE, value);
  return (
    <PickerField
      {...fieldProps}
      mode="time"
      value={instant}
      valueText={formatTime(instant)}
      onChange={(selectedInstant) => onChange(toTimeOfDay(selectedInstant))}
    />
  );
}
