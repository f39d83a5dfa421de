import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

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
}: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      themeVariant={colorScheme}
      accentColor={(colorScheme === 'dark' ? darkColors : lightColors).accentText}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
      style={styles.picker}
    />
  );
}

export const PhoneDateTimePicker =
  Platform.OS === 'android' ? AndroidPickerDialog : IosInlinePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
