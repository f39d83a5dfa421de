import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { SailingDetails } from '../../core/api/types';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatCount, formatInteger } from '../../core/format/formatNumber';
import {
  indexBookableSailings,
  searchSailings,
} from '../../features/certificates/domain/bookingSearch';
import { useOfferBundle } from '../../features/offers/application/useCatalogResources';
import {
  formatSailingName,
  formatSailingTitle,
} from '../../features/sailings/domain/sailingLabels';
import { Note } from '../display/Note';
import { SkeletonList } from '../feedback/Skeleton';
import { ChoiceRow } from '../inputs/ChoiceRow';
import { Field } from '../inputs/Field';
import { SearchField } from '../inputs/SearchField';
import { ListCard } from '../layout/Card';

const MAX_ROW_COUNT = 20;

export function SailingChoiceRow({
  sailing,
  ...rowProps
}: {
  sailing: SailingDetails;
  isChecked: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <ChoiceRow
      {...rowProps}
      role="checkbox"
      title={formatSailingName(sailing)}
      subtitle={`${formatSailingTitle(sailing)} · ${formatCount(sailing.nights, 'night')}`}
    />
  );
}

interface BookedSailingPickerProps {
  offerCode: string;
  onSelect: (sailing: SailingDetails) => void;
}

export function BookedSailingPicker({ offerCode, onSelect }: BookedSailingPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const today = useToday();
  const bundle = useOfferBundle(offerCode);
  const entries = useMemo(
    () => (bundle.data ? indexBookableSailings(bundle.data, offerCode, today) : []),
    [bundle.data, offerCode, today],
  );

  if (!bundle.data && !bundle.error) {
    return <SkeletonList rowCount={3} tileSize={24} />;
  }
  if (entries.length === 0) {
    return <Note text="This offer has no sailings to choose from on this phone." />;
  }
  const matches = searchSailings(entries, query);
  return (
    <>
      <Field label="Which sailing? (optional)">
        <SearchField
          label="Search sailings"
          placeholder="Ship, port or date"
          value={query}
          onChangeText={setQuery}
        />
      </Field>
      {matches.length > 0 && (
        <ListCard>
          {matches.slice(0, MAX_ROW_COUNT).map((sailing) => (
            <SailingChoiceRow
              key={sailing.id}
              sailing={sailing}
              isChecked={false}
              onPress={() => {
                Keyboard.dismiss();
                onSelect(sailing);
              }}
            />
          ))}
        </ListCard>
      )}
      {matches.length === 0 && <Note text="No sailing of this offer matches your search." />}
      {matches.length > MAX_ROW_COUNT && (
        <Note
          text={`Search to find one of the other ${formatInteger(matches.length - MAX_ROW_COUNT)}.`}
        />
      )}
    </>
  );
}
