import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CruiseChart } from '../../features/cruises/application/useCruiseChart';
import { formatOfferHighlights } from '../../features/offers/domain/offerLabels';
import { getTierProgress } from '../../features/offers/domain/tierProgress';
import { spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { Pill } from '../display/Pill';
import { Row } from '../layout/Row';
import { HeroPoints } from './HeroPoints';
import { HeroProgress } from './HeroProgress';
import { SunsetCard } from './SunsetCard';

export function CruiseDetailHero({
  points,
  cruiseChart,
}: {
  points: number;
  cruiseChart: CruiseChart;
}): ReactNode {
  const { chart, bundle, isReadyForOffline } = cruiseChart;
  const currentTier = chart && getTierProgress(chart.tiers, points).currentTier;
  const offer = currentTier && bundle.data?.offersByCode.get(currentTier.offerCode);
  const highlights = offer && formatOfferHighlights(offer);

  return (
    <SunsetCard
      sky={
        <>
          <Row isSpaceBetween isWrapping style={styles.badges}>
            {chart && (
              <Pill
                tone={currentTier ? 'solid' : 'onDark'}
                icon="ribbon"
                label={currentTier?.name ?? 'No tier yet'}
              />
            )}
            {isReadyForOffline && (
              <Pill tone="onDark" icon="cloud-done" label="Ready for offline" />
            )}
          </Row>
          <HeroPoints points={points}>
            {highlights ? (
              <AppText variant="caption" color="onDarkSecondary" style={styles.highlights}>
                {highlights}
              </AppText>
            ) : null}
          </HeroPoints>
        </>
      }
    >
      <HeroProgress points={points} cruiseChart={cruiseChart} />
    </SunsetCard>
  );
}

const styles = StyleSheet.create({
  badges: { zIndex: 1, minHeight: 26, marginBottom: spacing.sm },
  highlights: { maxWidth: '100%' },
});
