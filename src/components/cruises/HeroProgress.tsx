import type { ReactNode } from 'react';

import { formatInteger } from '../../core/format/formatNumber';
import type { CruiseChart } from '../../features/cruises/application/useCruiseChart';
import { formatPreviewNotice } from '../../features/offers/domain/chartLabels';
import { formatTierProgress, getTierProgress } from '../../features/offers/domain/tierProgress';
import { AppText } from '../display/AppText';
import { HeroProgressBar } from './HeroProgressBar';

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
      <HeroProgressBar
        fraction={progress?.fraction ?? 0}
        text={progress ? formatTierProgress(progress) : getMissingChartText(cruiseChart)}
        thresholdText={progress?.nextTier ? formatInteger(progress.nextTier.minPoints) : null}
      />
      {chart && isPreview && (
        <AppText variant="caption" color="onDarkSecondary">
          {formatPreviewNotice(chart)}
        </AppText>
      )}
    </>
  );
}
