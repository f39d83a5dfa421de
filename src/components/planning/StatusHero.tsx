import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '../../core/dates/formatDate';
import { formatInteger } from '../../core/format/formatNumber';
import type { AnnualStatus } from '../../features/planning/domain/annualStatus';
import {
  formatStatusProgress,
  formatStatusValidity,
} from '../../features/planning/domain/statusLabels';
import { spacing } from '../../theme/metrics';
import { HeroPoints } from '../cruises/HeroPoints';
import { HeroProgressBar } from '../cruises/HeroProgressBar';
import { SunsetCard } from '../cruises/SunsetCard';
import { AppText } from '../display/AppText';
import { Pill } from '../display/Pill';
import { Row } from '../layout/Row';

export function StatusHero({ status }: { status: AnnualStatus }): ReactNode {
  const { heldLevel, nextLevel, currentYear, fraction } = status;
  const summary = (
    <>
      <Row isWrapping style={styles.badges}>
        <Pill tone="solid" icon="star" label={`${heldLevel.name} status`} />
        <AppText variant="caption" color="onDark">
          {formatStatusValidity(status)}
        </AppText>
      </Row>
      <HeroPoints points={currentYear.totalPoints}>
        <AppText variant="caption" color="onDarkSecondary">
          {`Since ${formatDate(currentYear.startDate)}`}
        </AppText>
      </HeroPoints>
    </>
  );
  return (
    <SunsetCard sky={summary}>
      <HeroProgressBar
        fraction={fraction}
        text={formatStatusProgress(status)}
        thresholdText={nextLevel && formatInteger(nextLevel.minPoints)}
      />
    </SunsetCard>
  );
}

const styles = StyleSheet.create({ badges: { zIndex: 1, marginBottom: spacing.sm } });
