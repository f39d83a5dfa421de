import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { heroColors } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';
import { SeaEdge } from '../art/SunsetArt';

/** The hero's frame. `sky` ends at the horizon, and `children` lie on the sea. */
export function SunsetCard({ sky, children }: PropsWithChildren<{ sky: ReactNode }>): ReactNode {
  return (
    <View style={styles.card}>
      <LinearGradient
        colors={heroColors.sky}
        locations={[0, 0.55, 1]}
        start={[0, 0]}
        end={[1, 0.8]}
        style={styles.sky}
      >
        {sky}
      </LinearGradient>
      <View aria-hidden style={styles.seaEdge}>
        <SeaEdge />
      </View>
      <View style={styles.sea}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: heroColors.sea,
    borderRadius: radii.hero,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  sky: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.screen,
    paddingBottom: 4,
    overflow: 'hidden',
  },
  seaEdge: { marginTop: -11 },
  sea: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.md },
});
