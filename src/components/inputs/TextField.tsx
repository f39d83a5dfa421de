import { useLayoutEffect, useState, type ReactNode } from 'react';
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
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const styles = useFieldStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // In an `Overlay`, a changed `value` arrives one commit late. `TextInput` would restore the old
  // text in between, which moves the cursor, so `typedText` covers that commit.
  const [typedText, setTypedText] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The reset must follow the commit.
  useLayoutEffect(() => setTypedText(null), [typedText]);
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      {icon && <Icon name={icon} size={19} color="textSecondary" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={1.6}
        {...inputProps}
        value={typedText ?? value}
        onChangeText={(text) => {
          setTypedText(text);
          onChangeText?.(text);
        }}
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
