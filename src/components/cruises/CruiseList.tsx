import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../core/dates/CurrentTimeProvider';
import type { Cruise } from '../../features/cruises/domain/cruise';
import { groupCruises } from '../../features/cruises/domain/cruiseGroups';
import { getPointsByCruiseId } from '../../features/cruises/domain/points';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import { spacing } from '../../theme/metrics';
import { FAB_SIZE } from '../inputs/FloatingActionButton';
import { SectionHeader } from '../layout/Section';
import { useContentPadding } from '../layout/useContentPadding';
import { CruiseRow } from './CruiseRow';
import { CurrentCruiseHero } from './CurrentCruiseHero';

interface CruiseListProps {
  cruises: Cruise[];
  /** Sections between the onboard and the upcoming cruises. */
  beforeUpcoming: ReactNode;
  /** Sections between the upcoming and the past cruises. */
  beforePast: ReactNode;
}

/** Only past cruises are virtualized, because only they accumulate. */
export function CruiseList({ cruises, beforeUpcoming, beforePast }: CruiseListProps): ReactNode {
  const now = useNow();
  const nightLogs = usePlayerData((data) => data.nightLogs);
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const pointsByCruiseId = useMemo(() => getPointsByCruiseId(nightLogs), [nightLogs]);
  const { featuredCruise, otherOnboardCruises, upcomingCruises, pastCruises } = useMemo(
    () => groupCruises(cruises, now),
    [cruises, now],
  );

  const renderRow = (cruise: Cruise): ReactNode => (
    <CruiseRow key={cruise.id} cruise={cruise} points={pointsByCruiseId.get(cruise.id) ?? 0} />
  );
  const renderSection = (title: string, sectionCruises: Cruise[]): ReactNode =>
    sectionCruises.length > 0 && (
      <View style={styles.section}>
        <SectionHeader title={title} />
        {sectionCruises.map(renderRow)}
      </View>
    );

  return (
    <FlashList
      data={pastCruises}
      extraData={pointsByCruiseId}
      keyExtractor={(cruise) => cruise.id}
      renderItem={({ item }) => (
        <View style={styles.pastRow}>
          <CruiseRow cruise={item} points={pointsByCruiseId.get(item.id) ?? 0} />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal,
        paddingBottom: paddingBottom + FAB_SIZE + spacing.sm,
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          {featuredCruise && (
            <CurrentCruiseHero
              cruise={featuredCruise}
              points={pointsByCruiseId.get(featuredCruise.id) ?? 0}
            />
          )}
          {renderSection('Also onboard', otherOnboardCruises)}
          {beforeUpcoming}
          {renderSection('Upcoming', upcomingCruises)}
          {beforePast}
          {pastCruises.length > 0 && <SectionHeader title="Past" />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: 2 },
  section: { gap: spacing.sm },
  pastRow: { paddingTop: spacing.sm },
});
