import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { fontFamilies } from '../../theme/typography';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { playSelectionHaptic } from '../feedback/haptics';
import { ScalePressable } from '../inputs/ScalePressable';
import { Row } from '../layout/Row';
import { useIsShortWindow } from '../layout/useWindowSizeClass';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

function Key({
  label,
  onPress,
  children,
}: PropsWithChildren<{ label: string; onPress: () => void }>): ReactNode {
  const styles = useStyles();
  const height = useIsShortWindow() ? sizes.touchTarget : sizes.button;
  const pressKey = (): void => {
    playSelectionHaptic();
    onPress();
  };
  return (
    <ScalePressable label={label} onPress={pressKey} style={[styles.key, { height }]}>
      {children}
    </ScalePressable>
  );
}

interface KeypadProps {
  onDigit: (digit: number) => void;
  onClear: () => void;
  onBackspace: () => void;
}

export function Keypad({ onDigit, onClear, onBackspace }: KeypadProps): ReactNode {
  const styles = useStyles();
  const renderDigit = (digit: number): ReactNode => (
    <Key key={digit} label={String(digit)} onPress={() => onDigit(digit)}>
      <AppText variant="title" style={styles.digit}>
        {digit}
      </AppText>
    </Key>
  );
  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]}>{digits.map(renderDigit)}</Row>
      ))}
      <Row>
        <Key label="Clear" onPress={onClear}>
          <AppText variant="rowTitle" maxFontSizeMultiplier={1.4}>
            Clear
          </AppText>
        </Key>
        {renderDigit(0)}
        <Key label="Delete last digit" onPress={onBackspace}>
          <Icon name="backspace-outline" size={22} />
        </Key>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { gap: spacing.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
    borderRadius: radii.button,
  },
  digit: { fontFamily: fontFamilies.bold },
}));
