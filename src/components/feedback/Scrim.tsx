import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';

/** Screen readers skip it, because each overlay has its own close control. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Pressable
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.scrim }]}
    />
  );
}
