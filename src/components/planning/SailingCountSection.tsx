import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount, formatInteger } from '../../core/format/formatNumber';
import type { TierComparison } from '../../features/planning/domain/tierComparison';
import { spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { Note } from '../display/Note';
import { Tile } from '../display/Tile';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { useIsLargeText } from '../layout/useWindowSizeClass';
import { SAILING_EFFECT_STYLES } from './sailingEffects';

const COUNTED_EFFECTS = [
  { effect: 'added', description: 'New on the list' },
  { effect: 'upgraded', description: 'A better cabin' },
  { effect: 'dropped', description: 'Not on the list' },
  { effect: 'downgraded', description: 'A lesser cabin' },
] as const;

export function SailingCountSection({ comparison }: { comparison: TierComparison }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Section title="Sailings">
      <Row isWrapping style={styles.grid}>
        {COUNTED_EFFECTS.map(({ effect, description }) => {
          const { label, icon, tone } = SAILING_EFFECT_STYLES[effect];
          const count = comparison[`${effect}Count`];
          return (
            <Card
              key={effect}
              accessible
              role="group"
              aria-label={`${label}: ${formatCount(count, 'sailing')}`}
              style={[styles.cell, isLargeText && styles.fullWidthCell]}
            >
              <Row isSpaceBetween>
                <AppText variant="title">{formatInteger(count)}</AppText>
                <Tile icon={icon} tone={count > 0 ? tone : 'neutral'} size={34} />
              </Row>
              <AppText variant="rowTitle">{label}</AppText>
              <AppText variant="caption" color="textSecondary">
                {description}
              </AppText>
            </Card>
          );
        })}
      </Row>
      {comparison.droppedCount > 0 && (
        <Note text="Each tier has its own list. For a dropped sailing, check with reservations that you can use the lower tier’s offer." />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', gap: spacing.md },
  cell: { flexBasis: '40%', flexGrow: 1, gap: 1 },
  fullWidthCell: { flexBasis: '100%' },
});
