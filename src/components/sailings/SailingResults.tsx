import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { SailingDetails } from '../../core/api/types';
import type { Bundle } from '../../features/offers/domain/bundle';
import type { SailingSearch } from '../../features/sailings/application/useSailingSearch';
import type { Listing } from '../../features/sailings/domain/listing';
import { formatFareNote } from '../../features/sailings/domain/rewardLabels';
import { EMPTY_FILTERS } from '../../features/sailings/domain/sailingFilter';
import { spacing } from '../../theme/metrics';
import { AppText } from '../display/AppText';
import { EmptyState } from '../feedback/EmptyState';
import { Button } from '../inputs/Button';
import { Row } from '../layout/Row';
import { CardList } from './CardList';
import { FilterBar } from './FilterBar';
import { ListingCard } from './ListingCard';

interface SailingResultsProps {
  search: SailingSearch;
  bundle: Bundle;
  guestCount: number | null;
  /** Shown if there is no sailing even before filtering. */
  emptyState: ReactElement;
  /** Shown beside the fare note. */
  headerControl?: ReactNode;
  getCaption: (listing: Listing) => string | undefined;
  /** Must be memoized, or every card renders on each keystroke. */
  onOpen: (sailing: SailingDetails) => void;
}

/** The filter bar and the list. `children` scroll above the first card. */
export function SailingResults({
  search,
  bundle,
  guestCount,
  emptyState,
  headerControl,
  getCaption,
  onOpen,
  children,
}: PropsWithChildren<SailingResultsProps>): ReactNode {
  const { entries, filters, setFilters, sortOrder, results } = search;
  const listRef = useRef<FlashListRef<Listing>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, sortOrder, bundle.code]);

  const noMatchState = (
    <EmptyState
      icon="funnel"
      title="No sailings match; clear a filter."
      message="Try fewer filters or a shorter search."
    >
      <Button label="Clear all filters" onPress={() => setFilters(EMPTY_FILTERS)} />
    </EmptyState>
  );

  return (
    <>
      {entries.length > 0 && <FilterBar search={search} />}
      <CardList
        ref={listRef}
        data={results}
        keyExtractor={({ sailing }) => sailing.id}
        renderItem={({ item }) => (
          <ListingCard listing={item} bundle={bundle} caption={getCaption(item)} onOpen={onOpen} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <Row isWrapping>
              {results.length > 0 && (
                <AppText variant="caption" color="textSecondary" style={styles.fareNote}>
                  {formatFareNote(guestCount)}
                </AppText>
              )}
              {headerControl}
            </Row>
          </View>
        }
        ListEmptyComponent={entries.length > 0 ? noMatchState : emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  fareNote: { flexBasis: '45%', flexGrow: 1, paddingLeft: 2, fontSize: 12, lineHeight: 16 },
});
