import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { ScalePressable } from './ScalePressable';

interface SelectFieldProps extends FieldProps {
  valueText: string | null;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. An inline picker goes in `children`. */
export function SelectField({
  valueText,
  placeholder,
  icon,
  onPress,
  children,
  ...fieldProps
}: PropsWithChildren<SelectFieldProps>): ReactNode {
  const fieldStyles = useFieldStyles();
  const text = valueText ?? placeholder;
  return (
    <Field {...fieldProps}>
      <ScalePressable
        label={`${fieldProps.label}: ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[fieldStyles.box, fieldProps.error ? fieldStyles.invalidBox : null]}
      >
        {icon && <Icon name={icon} size={19} color="textSecondary" />}
        <AppText color={valueText === null ? 'textSecondary' : 'text'} style={styles.value}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </ScalePressable>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, fontSize: 16, paddingVertical: 8 } });
