import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SunsetCard } from '../cruises/SunsetCard';
import { AppText } from '../display/AppText';
import { ProgressBar } from '../feedback/ProgressBar';
import { Row } from '../layout/Row';

interface HeroCardProps {
  fraction: number;
  progressText: string;
  thresholdText: string | null;
}

/** The card at the top of a planning screen: `children` above a progress bar. */
export function HeroCard({
  fraction,
  progressText,
  thresholdText,
  children,
}: PropsWithChildren<HeroCardProps>): ReactNode {
  return (
    <SunsetCard sky={children}>
      <ProgressBar isOnDark fraction={fraction} label={progressText} />
      <Row isSpaceBetween>
        <AppText variant="captionBold" color="onDark">
          {progressText}
        </AppText>
        <AppText variant="captionBold" color="onDarkSecondary" style={styles.threshold}>
          {thresholdText}
        </AppText>
      </Row>
    </SunsetCard>
  );
}

const styles = StyleSheet.create({ threshold: { flexShrink: 0 } });
