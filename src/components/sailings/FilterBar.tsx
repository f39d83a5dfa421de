import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { SailingSearch } from '../../features/sailings/application/useSailingSearch';
import {
  EMPTY_FILTERS,
  FACETS,
  hasActiveFilter,
  type Facet,
} from '../../features/sailings/domain/sailingFilter';
import { FACET_NAMES, formatFacetSelection } from '../../features/sailings/domain/sailingLabels';
import { spacing } from '../../theme/metrics';
import { Chip } from '../inputs/Chip';
import { SearchField } from '../inputs/SearchField';
import { FilterSheet } from './FilterSheet';

export function FilterBar({ search }: { search: SailingSearch }): ReactNode {
  const { filters, setFilters } = search;
  const [openFacet, setOpenFacet] = useState<Facet | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const activeFacets = FACETS.filter((facet) => filters[facet].length > 0);
  const inactiveFacets = FACETS.filter((facet) => filters[facet].length === 0);

  // Active chips move to the start, so that no filter applies from beyond the screen's edge.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [activeFacets.length]);

  const renderFacetChip = (facet: Facet): ReactNode => {
    const isActive = activeFacets.includes(facet);
    const label = formatFacetSelection(facet, filters[facet]);
    return (
      <Chip
        key={facet}
        label={label}
        accessibilityLabel={isActive ? `${FACET_NAMES[facet]}: ${label}` : label}
        isSelected={isActive}
        trailingIcon="chevron-down"
        onPress={() => setOpenFacet(facet)}
      />
    );
  };

  const chips = [
    ...activeFacets.map(renderFacetChip),
    <Chip
      key="coversTwoFares"
      role="checkbox"
      label="Covers 2 fares"
      icon={filters.coversTwoFares ? 'checkmark' : undefined}
      isSelected={filters.coversTwoFares}
      onPress={() => setFilters({ ...filters, coversTwoFares: !filters.coversTwoFares })}
    />,
    ...inactiveFacets.map(renderFacetChip),
  ];

  return (
    <View>
      <View style={styles.search}>
        <SearchField
          label="Search sailings"
          placeholder="Ship, port or destination"
          value={filters.searchText}
          onChangeText={(searchText) => setFilters({ ...filters, searchText })}
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {hasActiveFilter(filters) && (
          <Chip label="Clear all" icon="close" onPress={() => setFilters(EMPTY_FILTERS)} />
        )}
        {chips}
      </ScrollView>
      {openFacet && (
        <FilterSheet facet={openFacet} search={search} onClose={() => setOpenFacet(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
