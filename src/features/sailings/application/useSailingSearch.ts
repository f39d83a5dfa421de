import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';

import type { Listing } from '../domain/listing';
import { EMPTY_FILTERS, filterSailings, type SailingFilters } from '../domain/sailingFilter';
import type { IndexEntry } from '../domain/sailingIndex';
import { sortListings, type SortOrder } from '../domain/sailingSort';

export interface SailingSearch {
  entries: IndexEntry[];
  filters: SailingFilters;
  setFilters: Dispatch<SetStateAction<SailingFilters>>;
  sortOrder: SortOrder;
  setSortOrder: (sortOrder: SortOrder) => void;
  results: Listing[];
}

/** `entries` must be memoized. */
export function useSailingSearch(entries: IndexEntry[]): SailingSearch {
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [sortOrder, setSortOrder] = useState<SortOrder>('date');
  const results = useMemo(
    () => sortListings(filterSailings(entries, filters), sortOrder),
    [entries, filters, sortOrder],
  );
  return { entries, filters, setFilters, sortOrder, setSortOrder, results };
}
