import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { sizes } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { ScalePressable } from './ScalePressable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'accentText' }: TextButtonProps): ReactNode {
  return (
    <ScalePressable label={label} onPress={onPress} style={styles.button}>
      <AppText variant="captionBold" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
