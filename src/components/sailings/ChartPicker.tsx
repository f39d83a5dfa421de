import { useState, type ReactNode } from 'react';

import type { OfferChartSummary } from '../../core/api/types';
import { formatMonthName } from '../../core/dates/formatDate';
import { Chip } from '../inputs/Chip';
import { useIsLargeText } from '../layout/useWindowSizeClass';
import { ChartPickerSheet } from '../offers/ChartPickerSheet';

interface ChartPickerProps {
  chart: OfferChartSummary;
  /** Abbreviates the month, which leaves room for a title on a narrow screen. */
  isCompact?: boolean;
  onSelect: (chartCode: string | null) => void;
}

export function ChartPicker({ chart, isCompact, onSelect }: ChartPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const monthName = formatMonthName(chart.month);
  return (
    <>
      <Chip
        label={`${isCompact || isLargeText ? monthName.slice(0, 3) : monthName} chart`}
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
