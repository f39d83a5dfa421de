import type { ReactNode } from 'react';

import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/navigation/TabHeader';

export function OfferPdfScreen(): ReactNode {
  return <Screen header={<TabHeader title="OfferPdf" />} />;
}
