import type { ReactNode } from 'react';

import { Sheet } from '../feedback/Sheet';
import { ListCard } from '../layout/Card';
import { ChoiceRow } from './ChoiceRow';

interface OptionSheetProps<Value> {
  title: string;
  options: { value: Value; title: string; subtitle?: string }[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. The sheet closes on selection. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.title}
            subtitle={option.subtitle}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
