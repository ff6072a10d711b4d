import { useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/src/infrastructure/theme/scales';

import { FACETS, type Facet } from '../../domain/filters';
import type { Shelf } from '../useShelf';
import { FacetChips } from './FacetChips';
import { FacetList } from './FacetList';

export function Filters({ shelf, clearance }: { shelf: Shelf; clearance: number }) {
  const [listed, setListed] = useState<Facet | null>(null);
  // Counting waits until the grid has shown a keystroke or a filter.
  const books = useDeferredValue(shelf.found);
  const filters = useDeferredValue(shelf.filters);
  const common = { books, filters, onToggle: shelf.toggleFilter };
  if (listed)
    return <FacetList {...common} facet={listed} clearance={clearance} onBack={() => setListed(null)} />;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.groups, { paddingBottom: clearance }]}
    >
      {FACETS.map((facet) => (
        <FacetChips key={facet} {...common} facet={facet} onShowAll={() => setListed(facet)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
});
