import { useState, type ReactNode } from 'react';

import type { OfferChartSummary } from '../../core/api/types';
import { formatMonthName } from '../../core/dates/formatDate';
import { Chip } from '../inputs/Chip';
import { ChartPickerSheet } from '../offers/ChartPickerSheet';

interface ChartPickerProps {
  chart: OfferChartSummary;
  onSelect: (chartCode: string | null) => void;
}

export function ChartPicker({ chart, onSelect }: ChartPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={`${formatMonthName(chart.month)} chart`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChartPickerSheet
          selectedCode={chart.code}
          onSelect={(selectedChart) => onSelect(selectedChart?.code ?? null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
