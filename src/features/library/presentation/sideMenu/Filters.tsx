import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FACETS, type Facet } from '@/src/features/books/domain/filters';
import { space } from '@/src/infrastructure/theme/scales';

import type { Shelf } from '../useShelf';
import { FacetChips } from './FacetChips';
import { FacetList, type Listing } from './FacetList';

interface FiltersProps {
  shelf: Shelf;
  listing: Listing | null;
  onList: (listing: Listing | null) => void;
  clearance: number;
}

export function Filters({ shelf, listing, onList, clearance }: FiltersProps) {
  // Counting waits until the grid has shown a keystroke or a filter.
  const { found, shown, filters } = useDeferredValue(shelf);
  const { toggleFilter } = shelf;
  const propsOf = (facet: Facet) => ({
    facet,
    filters,
    // Only a facet with chosen values of its own counts beyond what the grid holds.
    books: filters.some((filter) => filter.facet === facet) ? found : shown,
    onToggle: toggleFilter,
  });
  if (listing)
    return (
      <FacetList {...propsOf(listing.facet)} query={listing.query} clearance={clearance} onList={onList} />
    );
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.groups, { paddingBottom: clearance }]}
    >
      {FACETS.map((facet) => (
        <FacetChips key={facet} {...propsOf(facet)} onShowAll={() => onList({ facet, query: '' })} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
});
