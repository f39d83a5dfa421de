import type { ReactNode } from 'react';

import { formatInteger } from '../../core/format/formatNumber';
import type { CruiseChart } from '../../features/cruises/application/useCruiseChart';
import { formatPreviewNotice } from '../../features/offers/domain/chartLabels';
import { formatTierProgress, getTierProgress } from '../../features/offers/domain/tierProgress';
import { AppText } from '../display/AppText';
import { ProgressBar } from '../feedback/ProgressBar';
import { Row } from '../layout/Row';

function getMissingChartText({ isUnpublished, bundle }: CruiseChart): string {
  if (isUnpublished) {
    return 'There is no tier chart for this cruise.';
  }
  return bundle.error ? 'Connect to load this offer.' : 'Loading the tier chart…';
}

export function HeroProgress({
  points,
  cruiseChart,
}: {
  points: number;
  cruiseChart: CruiseChart;
}): ReactNode {
  const { chart, isPreview } = cruiseChart;
  const progress = chart && getTierProgress(chart.tiers, points);
  return (
    <>
      <ProgressBar isOnDark label="Progress to the next tier" fraction={progress?.fraction ?? 0} />
      <Row isSpaceBetween>
        <AppText variant="captionBold" color="onDark">
          {progress ? formatTierProgress(progress) : getMissingChartText(cruiseChart)}
        </AppText>
        {progress?.nextTier && (
          <AppText variant="captionBold" color="onDarkSecondary" style={{ flexShrink: 0 }}>
            {formatInteger(progress.nextTier.minPoints)}
          </AppText>
        )}
      </Row>
      {chart && isPreview && (
        <AppText variant="caption" color="onDarkSecondary">
          {formatPreviewNotice(chart)}
        </AppText>
      )}
    </>
  );
}
