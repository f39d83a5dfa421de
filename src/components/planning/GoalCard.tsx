import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Cruise } from '../../features/cruises/domain/cruise';
import { updateCruise } from '../../features/cruises/domain/cruiseUpdates';
import { useCruisePlan } from '../../features/planning/application/useCruisePlan';
import type { Goal } from '../../features/planning/domain/goal';
import {
  describeGoalChange,
  formatGoalName,
  formatGoalSubject,
  listGoalNotes,
} from '../../features/planning/domain/goalLabels';
import { useUpdatePlayerData } from '../../features/player/application/PlayerProvider';
import { formatCoveredFares } from '../../features/sailings/domain/rewardLabels';
import { spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { Note } from '../display/Note';
import { Pill } from '../display/Pill';
import { Tile } from '../display/Tile';
import { Button } from '../inputs/Button';
import { IconButton } from '../inputs/IconButton';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { useIsNarrowWindow } from '../layout/useWindowSizeClass';
import { CabinGoalSheet } from './CabinGoalSheet';
import { GoalChangeNotice } from './GoalChangeNotice';
import { GoalProgress } from './GoalProgress';
import { GoalSheet } from './GoalSheet';
import { PreviewNote } from './PreviewNote';

/** Renders only if the cruise has a goal. */
export function GoalCard({ cruise }: { cruise: Cruise }): ReactNode {
  return cruise.goal && <GoalCardContent cruise={cruise} goal={cruise.goal} />;
}

function GoalCardContent({ cruise, goal }: { cruise: Cruise; goal: Goal }): ReactNode {
  const updateData = useUpdatePlayerData();
  const { source, points, isPast, resolution } = useCruisePlan(cruise);
  const isNarrowWindow = useIsNarrowWindow();
  const [sheetKind, setSheetKind] = useState<'tier' | 'cabin' | null>(null);
  const { target } = goal;
  const change = resolution && describeGoalChange(goal, resolution);
  const acknowledgeChange = (): void =>
    void updateData((data) =>
      updateCruise(data, cruise.id, { goal: resolution ? { target, resolution } : goal }),
    );
  const closeSheet = (): void => setSheetKind(null);

  return (
    <Card>
      <Row style={styles.header}>
        {!isNarrowWindow && <Tile icon="flag" />}
        <View style={styles.titles}>
          <AppText role="heading" variant="rowTitle">
            {`Goal: ${formatGoalName(target)}`}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatGoalSubject(target, resolution)}
          </AppText>
        </View>
        <IconButton
          icon="create-outline"
          label="Change or remove goal"
          onPress={() => setSheetKind(target.kind)}
        />
      </Row>
      {change && <GoalChangeNotice change={change} onAcknowledge={acknowledgeChange} />}
      {resolution?.tier && resolution.reward && (
        <Row isWrapping>
          <Pill tone="accent" icon="ribbon" label={resolution.tier.name} />
          {resolution.reward.cabinType !== formatGoalName(target) && (
            <Pill tone="accent" icon="bed" label={resolution.reward.cabinType} />
          )}
          <Pill label={formatCoveredFares(resolution.reward)} />
        </Row>
      )}
      {resolution?.tier && <GoalProgress tier={resolution.tier} points={points} isPast={isPast} />}
      {listGoalNotes({ cruise, target, resolution, source, points }).map((text) => (
        <Note key={text} text={text} />
      ))}
      {resolution && <PreviewNote chart={resolution.chart} isPreview={resolution.isPreview} />}
      {sheetKind === 'tier' && <GoalSheet cruise={cruise} onClose={closeSheet} />}
      {sheetKind === 'cabin' && target.kind === 'cabin' && (
        <CabinGoalSheet
          cruise={cruise}
          sailing={target.sailing}
          knownCabinTypes={[target.cabinType]}
          extraAction={
            <Button
              label="Choose a tier instead"
              variant="secondary"
              onPress={() => setSheetKind('tier')}
            />
          }
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  titles: { flex: 1, gap: 1 },
});
