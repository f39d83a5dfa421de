import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, shadows, sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { ScalePressable } from './ScalePressable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="captionBold"
              color={isSelected ? 'accentText' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    backgroundColor: colors.fill,
    borderRadius: radii.button,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.tile,
  },
  selected: {
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    borderColor: colors.accentBorder,
    borderWidth: 1,
  },
}));
