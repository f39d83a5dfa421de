import { useState, type ReactNode } from 'react';

import type { SailingSearch } from '../../features/sailings/application/useSailingSearch';
import type { SortOrder } from '../../features/sailings/domain/sailingSort';
import { IconButton } from '../inputs/IconButton';
import { OptionSheet } from '../inputs/OptionSheet';

const SORT_OPTIONS: { value: SortOrder; title: string }[] = [
  { value: 'date', title: 'Soonest first' },
  { value: 'shortest', title: 'Shortest first' },
  { value: 'longest', title: 'Longest first' },
  { value: 'cabin', title: 'Best cabin first' },
];

export function SortButton({ search }: { search: SailingSearch }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="swap-vertical"
        label="Sort"
        color={search.sortOrder === 'date' ? 'text' : 'accentText'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Sort"
          options={SORT_OPTIONS}
          value={search.sortOrder}
          onSelect={search.setSortOrder}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
