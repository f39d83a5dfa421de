import type { ReactNode } from 'react';

import { useCruise } from '../../features/cruises/application/useCruise';
import { useCruiseChart } from '../../features/cruises/application/useCruiseChart';
import { formatPreviewNotice } from '../../features/offers/domain/chartLabels';
import { Banner } from '../feedback/Banner';

interface PreviewBannerProps {
  cruiseId: string;
  bundleCode: string;
}

/** Renders only if the bundle's chart is a preview of the cruise's own. */
export function PreviewBanner({ cruiseId, bundleCode }: PreviewBannerProps): ReactNode {
  const { chart, isPreview } = useCruiseChart(useCruise(cruiseId));
  return isPreview && chart?.code === bundleCode ? (
    <Banner icon="eye" tone="accent" title={formatPreviewNotice(chart)} />
  ) : null;
}
