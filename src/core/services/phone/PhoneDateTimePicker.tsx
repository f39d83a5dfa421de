import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Button, Platform, StyleSheet } from 'react-native';

import { darkColors, lightColors } from '../../../theme/colors';
import type { DateTimePickerProps } from '../Services';

function AndroidPickerDialog({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, selectedValue) => {
        onChange(selectedValue);
        onClose();
      },
      onDismiss: onClose,
      // If the dialog cannot open, the library calls neither of the above.
      onError: onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosInlinePicker({
  mode,
  label,
  value,
  colorScheme,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const { accentText } = colorScheme === 'dark' ? darkColors : lightColors;
  // A tap on the preselected value is not a change, so only "Done" can choose it for an empty field.
  const confirmValue = (): void => {
    onChange(value);
    onClose();
  };
  return (
    <>
      <NativeDateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        themeVariant={colorScheme}
        accentColor={accentText}
        onValueChange={(_event, selectedValue) => onChange(selectedValue)}
        style={styles.picker}
      />
      <Button title="Done" color={accentText} onPress={confirmValue} />
    </>
  );
}

export const PhoneDateTimePicker =
  Platform.OS === 'android' ? AndroidPickerDialog : IosInlinePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
