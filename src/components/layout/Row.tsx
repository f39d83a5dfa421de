import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme/metrics';

interface RowProps extends ViewProps {
  isSpaceBetween?: boolean;
  isWrapping?: boolean;
}

export function Row({ isSpaceBetween, isWrapping, style, ...viewProps }: RowProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        isSpaceBetween && styles.spaceBetween,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spaceBetween: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
