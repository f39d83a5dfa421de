import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { heroColors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  isOnDark?: boolean;
}

export function ProgressBar({ fraction, label, isOnDark }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const displayedFraction = useSharedValue(useReducedMotion() ? fraction : 0);
  useEffect(() => displayedFraction.set(withSpring(fraction)), [displayedFraction, fraction]);
  const fillStyle = useAnimatedStyle(() => ({ width: `${displayedFraction.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={[styles.track, { backgroundColor: isOnDark ? colors.onDarkFill : colors.border }]}
    >
      <Animated.View style={[styles.fill, fillStyle]}>
        <LinearGradient
          colors={[colors.accent, heroColors.sun[0]]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 9, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, overflow: 'hidden' },
});
