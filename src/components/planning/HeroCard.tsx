import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { heroColors } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { ProgressBar } from '../feedback/ProgressBar';
import { Row } from '../layout/Row';

const GLOW_SIZE = 260;
const GLOW_RADII = [130, 92, 54];

interface HeroCardProps {
  fraction: number;
  progressText: string;
  thresholdText: string | null;
}

/** The dark card at the top of a planning screen, which ends in a progress bar. */
export function HeroCard({
  fraction,
  progressText,
  thresholdText,
  children,
}: PropsWithChildren<HeroCardProps>): ReactNode {
  return (
    <View style={styles.card}>
      <LinearGradient colors={heroColors.sky} start={[0, 0.8]} end={[1, 0]} style={styles.sky}>
        <View aria-hidden style={styles.glow}>
          <Svg width={GLOW_SIZE} height={GLOW_SIZE}>
            {GLOW_RADII.map((radius) => (
              <Circle
                key={radius}
                cx="50%"
                cy="50%"
                r={radius}
                fill={heroColors.sun[1]}
                opacity={0.1}
              />
            ))}
          </Svg>
        </View>
        {children}
      </LinearGradient>
      <View style={styles.progress}>
        <ProgressBar isOnDark fraction={fraction} label={progressText} />
        <Row isSpaceBetween>
          <AppText variant="captionBold" color="onDark">
            {progressText}
          </AppText>
          <AppText variant="captionBold" color="onDarkSecondary" style={styles.threshold}>
            {thresholdText}
          </AppText>
        </Row>
      </View>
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
  sky: { gap: spacing.sm, padding: spacing.screen, overflow: 'hidden' },
  glow: { position: 'absolute', right: -80, bottom: -GLOW_SIZE / 2 },
  progress: { gap: spacing.md, padding: spacing.screen, paddingBottom: spacing.card },
  threshold: { flexShrink: 0 },
});
