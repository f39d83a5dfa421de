import type { ReactNode } from 'react';

import type { CruiseChart } from '../../features/cruises/application/useCruiseChart';
import { EmptyState } from '../feedback/EmptyState';
import { ResourceFallback } from '../offers/ResourceFallback';

interface CruiseChartFallbackProps {
  cruiseChart: CruiseChart;
  skeleton?: ReactNode;
  /** The button for an unpublished chart. */
  action?: ReactNode;
}

/** What a planning view shows while the cruise has no chart. */
export function CruiseChartFallback({
  cruiseChart,
  skeleton,
  action,
}: CruiseChartFallbackProps): ReactNode {
  return cruiseChart.isUnpublished ? (
    <EmptyState
      icon="podium"
      title="No chart for this cruise"
      message="Its month’s chart isn’t published. You can choose another one in Tier Chart."
    >
      {action}
    </EmptyState>
  ) : (
    <ResourceFallback resource={cruiseChart.bundle} skeleton={skeleton} />
  );
}
