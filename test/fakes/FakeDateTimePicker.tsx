import { TextInput } from 'react-native';

import { toCalendarDate, toLocalInstant } from '../../src/core/dates/calendarDate';

/** Takes `YYYY-MM-DD` or `HH:mm` as text. */
export function FakeDateTimePicker({ mode, label, value, onChange, onClose }) {
  return (
    <TextInput
      aria-label={`${label} picker`}
      onChangeText={(text) => {
        onChange(
          mode === 'date' ? toLocalInstant(text) : toLocalInstant(toCalendarDate(value), text),
        );
        onClose();
      }}
    />
  );
}
