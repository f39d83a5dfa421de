import type { ReactNode } from 'react';

import type { ChartBundle } from '../../features/sailings/application/useChartBundle';
import { EmptyState } from '../feedback/EmptyState';
import { SkeletonList } from '../feedback/Skeleton';
import { ResourceFallback } from '../offers/ResourceFallback';
import { RetryButton } from '../offers/RetryButton';

interface ChartFallbackProps {
  chartBundle: ChartBundle;
  /** The size of the picture in each row of the skeleton. */
  tileSize?: number;
}

/** What a screen shows while `chartBundle` has no data. */
export function ChartFallback({ chartBundle, tileSize }: ChartFallbackProps): ReactNode {
  const { bundle, isCatalogEmpty } = chartBundle;
  if (isCatalogEmpty && bundle.error === null) {
    return (
      <EmptyState
        icon="calendar"
        title="No chart is published yet"
        message="Sailings and their cabins appear here with the first chart."
      >
        <RetryButton resource={bundle} label="Check again" />
      </EmptyState>
    );
  }
  return (
    <ResourceFallback
      resource={bundle}
      skeleton={<SkeletonList rowCount={6} tileSize={tileSize} />}
    />
  );
}
