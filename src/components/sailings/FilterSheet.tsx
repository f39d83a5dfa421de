import type { ReactNode } from 'react';

import { formatCount, formatInteger } from '../../core/format/formatNumber';
import type { SailingSearch } from '../../features/sailings/application/useSailingSearch';
import {
  listFacetOptions,
  toggleFacetValue,
  type Facet,
} from '../../features/sailings/domain/sailingFilter';
import { FACET_NAMES, formatFacetValue } from '../../features/sailings/domain/sailingLabels';
import { AppText } from '../display/AppText';
import { Note } from '../display/Note';
import { Sheet } from '../feedback/Sheet';
import { Button } from '../inputs/Button';
import { ChoiceRow } from '../inputs/ChoiceRow';
import { TextButton } from '../inputs/TextButton';
import { ListCard } from '../layout/Card';

interface FilterSheetProps {
  facet: Facet;
  search: SailingSearch;
  onClose: () => void;
}

export function FilterSheet({ facet, search, onClose }: FilterSheetProps): ReactNode {
  const { entries, filters, setFilters, results } = search;
  const options = listFacetOptions(entries, filters, facet);
  return (
    <Sheet
      title={FACET_NAMES[facet]}
      onClose={onClose}
      headerAction={
        filters[facet].length > 0 && (
          <TextButton label="Clear" onPress={() => setFilters({ ...filters, [facet]: [] })} />
        )
      }
      footer={<Button label={`Show ${formatCount(results.length, 'sailing')}`} onPress={onClose} />}
    >
      {facet === 'guests' && (
        <Note text="How many guests a cabin can sleep. An offer may cover fewer fares." />
      )}
      {options.length === 0 ? (
        <Note text="Your other filters leave nothing to choose here." />
      ) : (
        <ListCard>
          {options.map(({ value, sailingCount }) => (
            <ChoiceRow
              key={value}
              role="checkbox"
              title={formatFacetValue(facet, value)}
              trailing={
                <AppText variant="captionBold" color="textSecondary" isTabular>
                  {formatInteger(sailingCount)}
                </AppText>
              }
              isChecked={filters[facet].includes(value)}
              onPress={() => setFilters((current) => toggleFacetValue(current, facet, value))}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
