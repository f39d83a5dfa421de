import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { create } from 'zustand';

import { heroColors } from '../../theme/colors';

const DURATION_MS = 1500;
const PARTICLE_COUNT = 28;
const PARTICLE_COLORS = [...heroColors.sun, heroColors.onboardDot, '#8B7BE8'];

const useConfettiStore = create(() => ({ isVisible: false }));

export function showConfetti(): void {
  useConfettiStore.setState({ isVisible: true });
}

export function ConfettiHost(): ReactNode {
  return useConfettiStore((state) => state.isVisible) && <ConfettiBurst />;
}

function ConfettiBurst(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.in(Easing.quad) }));
    const timer = setTimeout(() => useConfettiStore.setState({ isVisible: false }), DURATION_MS);
    return () => clearTimeout(timer);
  }, [progress]);

  return useReducedMotion() ? null : (
    <View aria-hidden style={styles.container}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactNode {
  const { width, height } = useWindowDimensions();
  // Multiples of the golden ratio spread evenly over 0 to 1 without a visible pattern.
  const variation = (index * 0.618) % 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 3 * (1 - progress.get())),
    transform: [
      { translateX: (width * index) / PARTICLE_COUNT + (variation - 0.5) * 120 * progress.get() },
      { translateY: height * (0.35 + 0.5 * variation) * progress.get() - 14 },
      { rotate: `${(variation - 0.5) * 1440 * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.particle,
        { backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length] },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 13, borderRadius: 2 },
});
