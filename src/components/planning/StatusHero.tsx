import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatInteger } from '../../core/format/formatNumber';
import type { AnnualStatus } from '../../features/planning/domain/annualStatus';
import {
  formatStatusProgress,
  formatStatusValidity,
} from '../../features/planning/domain/statusLabels';
import { AppText } from '../display/AppText';
import { Pill } from '../display/Pill';
import { Row } from '../layout/Row';
import { HeroCard } from './HeroCard';

export function StatusHero({ status }: { status: AnnualStatus }): ReactNode {
  const { heldLevel, nextLevel, currentYear, fraction } = status;
  return (
    <HeroCard
      fraction={fraction}
      progressText={formatStatusProgress(status)}
      thresholdText={nextLevel && formatInteger(nextLevel.minPoints)}
    >
      <Row isWrapping>
        <Pill tone="solid" icon="star" label={`${heldLevel.name} status`} />
        <AppText variant="caption" color="onDark">
          {formatStatusValidity(status)}
        </AppText>
      </Row>
      <Row accessible isWrapping style={styles.points}>
        <AppText variant="display" color="onDark">
          {formatInteger(currentYear.totalPoints)}
        </AppText>
        <AppText variant="rowTitle" color="onDarkSecondary">
          points this year
        </AppText>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ points: { alignItems: 'baseline', rowGap: 0 } });
