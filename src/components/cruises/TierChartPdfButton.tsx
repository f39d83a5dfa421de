import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { OfferChart } from '../../core/api/types';
import { IconButton } from '../inputs/IconButton';

export function TierChartPdfButton({ chart }: { chart: OfferChart | null }): ReactNode {
  const navigation = useNavigation();
  if (!chart?.pdfUrl) {
    return null;
  }
  const params = { pdfUrl: chart.pdfUrl, title: `Chart ${chart.code}` };
  return (
    <IconButton
      icon="document-text-outline"
      label="Open chart PDF"
      onPress={() => navigation.navigate('OfferPdf', params)}
    />
  );
}
