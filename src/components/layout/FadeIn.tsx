import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export function FadeIn({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => progress.set(withTiming(1, { duration: 380 })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: 12 * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
