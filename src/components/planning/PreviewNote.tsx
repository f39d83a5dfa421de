import type { ReactNode } from 'react';

import type { OfferChartSummary } from '../../core/api/types';
import { formatPreviewNotice } from '../../features/offers/domain/chartLabels';
import { Note } from '../display/Note';

/** Renders only if `chart` is a preview. */
export function PreviewNote({
  chart,
  isPreview,
}: {
  chart: OfferChartSummary;
  isPreview: boolean;
}): ReactNode {
  return isPreview && <Note icon="eye-outline" text={formatPreviewNotice(chart)} />;
}
