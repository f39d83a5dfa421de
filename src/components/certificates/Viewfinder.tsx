import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';

const MAX_SIZE = 260;
const SWEEP_DURATION_MS = 1800;
const CORNER_PATH =
  'M2 46V28Q2 2 28 2h18M214 2h18q26 0 26 26v18M258 214v18q0 26-26 26h-18M46 258H28q-26 0-26-26v-18';

export function Viewfinder(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, width * 0.68, height * 0.4);
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(isMotionReduced ? 0.5 : 0.15);
  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: size * position.get() }],
  }));

  useEffect(() => {
    if (!isMotionReduced) {
      position.set(withRepeat(withTiming(0.85, { duration: SWEEP_DURATION_MS }), -1, true));
    }
  }, [isMotionReduced, position]);

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} viewBox={`0 0 ${MAX_SIZE} ${MAX_SIZE}`}>
        <Path
          d={CORNER_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <Animated.View style={[styles.line, lineStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { backgroundColor: colors.onDarkFill, borderRadius: 28 },
  line: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    height: 3,
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
  },
}));
