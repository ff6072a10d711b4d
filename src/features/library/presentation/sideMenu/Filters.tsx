import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/src/infrastructure/theme/scales';

import { FACETS } from '../../domain/filters';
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
  const books = useDeferredValue(shelf.found);
  const filters = useDeferredValue(shelf.filters);
  const common = { books, filters, onToggle: shelf.toggleFilter };
  if (listing) return <FacetList {...common} {...listing} clearance={clearance} onList={onList} />;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.groups, { paddingBottom: clearance }]}
    >
      {FACETS.map((facet) => (
        <FacetChips key={facet} {...common} facet={facet} onShowAll={() => onList({ facet, query: '' })} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
});
