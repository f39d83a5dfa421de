import type { ReactNode } from 'react';

import { formatCount, formatInteger } from '../../core/format/formatNumber';
import { useProgram } from '../../features/offers/application/useCatalogResources';
import type { GoalTier } from '../../features/planning/domain/goal';
import { formatSlotsAmount } from '../../features/planning/domain/wager';
import { AppText } from '../display/AppText';
import { Pill } from '../display/Pill';
import { ProgressBar } from '../feedback/ProgressBar';
import { Row } from '../layout/Row';

interface GoalProgressProps {
  tier: GoalTier;
  points: number;
  isPast: boolean;
}

export function GoalProgress({ tier, points, isPast }: GoalProgressProps): ReactNode {
  const program = useProgram().data;
  const remainingPoints = tier.minPoints - points;
  const isReached = remainingPoints <= 0;
  const remainingText = formatCount(remainingPoints, 'point');
  return (
    <>
      <ProgressBar
        label="Progress to your goal"
        fraction={isReached ? 1 : points / tier.minPoints}
      />
      <Row isSpaceBetween isWrapping>
        {isReached ? (
          <Pill label="Goal reached" tone="success" icon="checkmark-circle" />
        ) : (
          <AppText variant="captionBold">
            {isPast ? `Ended ${remainingText} below` : `${remainingText} to go`}
          </AppText>
        )}
        <AppText variant="captionBold" color="textSecondary" isTabular>
          {`${formatInteger(points)} of ${formatInteger(tier.minPoints)}`}
        </AppText>
      </Row>
      {!isReached && !isPast && program && (
        <AppText variant="caption" color="textSecondary">
          {`That is ${formatSlotsAmount(remainingPoints, program)}: the total of your bets, not a loss.`}
        </AppText>
      )}
    </>
  );
}
