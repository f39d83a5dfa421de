import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../core/dates/CurrentTimeProvider';
import { formatCount } from '../../core/format/formatNumber';
import { useCruiseChart } from '../../features/cruises/application/useCruiseChart';
import type { Cruise } from '../../features/cruises/domain/cruise';
import { formatCruiseDates, formatCruiseTiming } from '../../features/cruises/domain/cruiseLabels';
import { getTierProgress } from '../../features/offers/domain/tierProgress';
import { useHolderLabel } from '../../features/player/application/useHolderNames';
import { heroColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { Pill } from '../display/Pill';
import { Button } from '../inputs/Button';
import { ScalePressable } from '../inputs/ScalePressable';
import { Row } from '../layout/Row';
import { useIsNarrowWindow } from '../layout/useWindowSizeClass';
import { HeroPoints } from './HeroPoints';
import { HeroProgress } from './HeroProgress';
import { SunsetCard } from './SunsetCard';

export function CurrentCruiseHero({
  cruise,
  points,
}: {
  cruise: Cruise;
  points: number;
}): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const cruiseChart = useCruiseChart(cruise);
  const holderLabel = useHolderLabel(cruise.holderName);
  const currentTier =
    cruiseChart.chart && getTierProgress(cruiseChart.chart.tiers, points).currentTier;
  const isNarrowWindow = useIsNarrowWindow();
  const timing = formatCruiseTiming(cruise, now);
  const statusText = `Onboard · ${timing}`;
  const subtitle = [formatCruiseDates(cruise), holderLabel].filter(Boolean).join(' · ');

  return (
    <SunsetCard
      sky={
        <ScalePressable
          label={[
            cruise.shipName,
            statusText,
            subtitle,
            formatCount(points, 'point'),
            currentTier?.name,
          ]
            .filter(Boolean)
            .join(', ')}
          onPress={() => navigation.navigate('CruiseDetail', { cruiseId: cruise.id })}
        >
          <Row isSpaceBetween isWrapping style={styles.aboveArt}>
            <Pill
              tone="onDark"
              label={isNarrowWindow ? timing : statusText}
              dotColor={heroColors.onboardDot}
            />
            {currentTier && <Pill tone="solid" icon="ribbon" label={currentTier.name} />}
          </Row>
          <View style={[styles.aboveArt, styles.titles]}>
            <AppText variant="header" color="onDark">
              {cruise.shipName}
            </AppText>
            <AppText variant="caption" color="onDarkSecondary">
              {subtitle}
            </AppText>
          </View>
          <HeroPoints points={points} />
        </ScalePressable>
      }
    >
      <HeroProgress points={points} cruiseChart={cruiseChart} />
      <Button
        label="Log Tonight"
        icon="add-circle"
        onPress={() => navigation.navigate('LogNight')}
      />
    </SunsetCard>
  );
}

const styles = StyleSheet.create({
  aboveArt: { zIndex: 1 },
  titles: { paddingTop: spacing.md },
});
