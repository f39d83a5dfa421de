import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tier } from '../../core/api/types';
import { formatInteger } from '../../core/format/formatNumber';
import type { LogEffect } from '../../features/cruises/domain/logEntry';
import { Pill } from '../display/Pill';
import { Row } from '../layout/Row';

interface LogEffectSummaryProps {
  total: number | null;
  effect: LogEffect;
  /** The tier that saving would newly reach. */
  reachedTier: Tier | null;
  isPreview: boolean;
}

/** Keeps one height in every state, so that the keypad never moves under a finger. */
export function LogEffectSummary({
  total,
  effect,
  reachedTier,
  isPreview,
}: LogEffectSummaryProps): ReactNode {
  const previousText = formatInteger(effect.previousPoints);
  const hasPreviousLog = effect.previousPoints > 0;
  return (
    <Row isWrapping aria-live="polite" style={styles.row}>
      {total === null && hasPreviousLog && <Pill label={`Last total: ${previousText}`} />}
      {total !== null && effect.isLowerThanPrevious && (
        <Pill tone="warning" icon="warning" label={`Lower than your last total, ${previousText}`} />
      )}
      {total !== null && !effect.isLowerThanPrevious && hasPreviousLog && (
        <Pill
          tone="success"
          label={`+${formatInteger(total - effect.previousPoints)} since last log`}
        />
      )}
      {reachedTier && (
        <Pill
          tone="accent"
          icon="sparkles"
          label={`Reaches ${reachedTier.name}${isPreview ? ' (preview)' : ''}`}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center', gap: 6, minHeight: 26 } });
