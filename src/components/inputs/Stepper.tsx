import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../display/AppText';
import { Row } from '../layout/Row';
import { IconButton } from './IconButton';

interface StepperProps {
  /** A plural noun in lower case, for the buttons' labels: "More nights". */
  unit: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ unit, value, min, max, onChange }: StepperProps): ReactNode {
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Fewer ${unit}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        aria-live="polite"
        variant="header"
        isCentered
        isTabular
        maxFontSizeMultiplier={1.2}
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={`More ${unit}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ stepper: { gap: 2 }, value: { minWidth: 34 } });
