import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  formatFareChanges,
  listSummaryRows,
  NO_TIER_NAME,
} from '../../features/planning/domain/comparisonLabels';
import type { TierComparison, TierPair } from '../../features/planning/domain/tierComparison';
import { BONUS_CONDITION_TEXT, formatFareNote } from '../../features/sailings/domain/rewardLabels';
import { spacing } from '../../theme/metrics';
import { AppText, type AppTextProps } from '../display/AppText';
import { Note } from '../display/Note';
import { ListCard } from '../layout/Card';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';

interface RewardSectionProps {
  pair: TierPair;
  comparison: TierComparison;
  guestCount: number;
}

export function RewardSection({ pair, comparison, guestCount }: RewardSectionProps): ReactNode {
  const currentName = pair.currentTier?.name ?? NO_TIER_NAME;
  const higherName = pair.higherTier.name;
  const fareChanges = formatFareChanges(comparison);
  return (
    <Section title="Rewards">
      <ListCard>
        <Row aria-hidden style={styles.row}>
          <Cell />
          <Cell variant="captionBold" style={styles.value}>
            {currentName}
          </Cell>
          <Cell variant="captionBold" color="accentText" style={styles.value}>
            {higherName}
          </Cell>
        </Row>
        {listSummaryRows(comparison).map(({ label, currentText, higherText }) => (
          <Row
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${currentText} now, ${higherText} at ${higherName}`}
            style={styles.row}
          >
            <Cell variant="caption">{label}</Cell>
            <Cell style={styles.value}>{currentText}</Cell>
            <Cell variant="rowTitle" color="text" style={styles.value}>
              {higherText}
            </Cell>
          </Row>
        ))}
      </ListCard>
      <Note
        icon="people-outline"
        text={[fareChanges, formatFareNote(guestCount)].filter(Boolean).join(' ')}
      />
      <Note icon="gift-outline" text={BONUS_CONDITION_TEXT} />
    </Section>
  );
}

function Cell({ style, ...textProps }: AppTextProps): ReactNode {
  return (
    <AppText
      color="textSecondary"
      maxFontSizeMultiplier={1.4}
      {...textProps}
      style={[styles.cell, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.lg },
  cell: { flex: 1 },
  value: { textAlign: 'right' },
});
