import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from '../display/Icon';
import { Field, useFieldStyles, type FieldProps } from './Field';

interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  isInvalid?: boolean;
  trailing?: ReactNode;
}

/** A text input without a visible label. */
export function TextBox({
  label,
  icon,
  isInvalid,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const styles = useFieldStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      {icon && <Icon name={icon} size={19} color="textSecondary" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={1.6}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
      />
      {trailing}
    </View>
  );
}

export function TextField({ hint, error, ...textBoxProps }: FieldProps & TextBoxProps): ReactNode {
  return (
    <Field label={textBoxProps.label} hint={hint} error={error}>
      <TextBox {...textBoxProps} isInvalid={Boolean(error)} />
    </Field>
  );
}
