import type { ReactNode } from 'react';

import type { OfferChartSummary } from '../../core/api/types';
import { formatMonth } from '../../core/dates/formatDate';
import { useChartList, useProgram } from '../../features/offers/application/useCatalogResources';
import { useStoredBundleCodes } from '../../features/offers/application/useStoredFiles';
import { formatSeriesName } from '../../features/offers/domain/chartLabels';
import { OptionSheet } from '../inputs/OptionSheet';

interface ChartPickerSheetProps {
  selectedCode: string | null;
  /** Adds a first option, which selects null. */
  automaticOption?: { title: string; subtitle: string };
  onSelect: (chart: OfferChartSummary | null) => void;
  onClose: () => void;
}

export function ChartPickerSheet({
  selectedCode,
  automaticOption,
  onSelect,
  onClose,
}: ChartPickerSheetProps): ReactNode {
  const charts = useChartList().data ?? [];
  const program = useProgram().data;
  const storedBundleCodes = useStoredBundleCodes();
  const chartOptions = charts.map(({ code, month, series }) => ({
    value: code,
    title: formatMonth(month),
    subtitle: `${formatSeriesName(series, program)} · ${code}${storedBundleCodes.includes(code) ? ' · On this phone' : ''}`,
  }));
  return (
    <OptionSheet<string | null>
      title="Choose a chart"
      options={
        automaticOption ? [{ value: null, ...automaticOption }, ...chartOptions] : chartOptions
      }
      value={selectedCode}
      onSelect={(code) => onSelect(charts.find((chart) => chart.code === code) ?? null)}
      onClose={onClose}
    />
  );
}
