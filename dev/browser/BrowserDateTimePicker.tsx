import type { ReactNode } from 'react';

import { toCalendarDate, toLocalInstant, toTimeOfDay } from '../../src/core/dates/calendarDate';
import type { DateTimePickerProps } from '../../src/core/services/Services';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  colorScheme,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const date = toCalendarDate(value);
  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={mode === 'date' ? date : toTimeOfDay(value)}
      min={mode === 'date' ? '2000-01-01' : undefined}
      max={mode === 'date' ? '2099-12-31' : undefined}
      onChange={({ target }) => {
        if (target.value !== '' && target.validity.valid) {
          onChange(
            mode === 'date' ? toLocalInstant(target.value) : toLocalInstant(date, target.value),
          );
        }
      }}
      onKeyDown={(event) => event.key === 'Enter' && onClose()}
      style={{
        colorScheme,
        padding: 12,
        borderRadius: 14,
        border: '1px solid gray',
        font: '16px Inter_500Medium',
      }}
    />
  );
}
