import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SearchBar } from '@/components/form/SearchBar';
import { IconButton } from '@/components/ui/IconButton';
import { countFacet, findValues, isSameFilter, type Facet } from '@/src/features/books/domain/filters';
import { filterName } from '@/src/features/books/presentation/wording';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';

import type { FacetProps } from './FacetChips';
import { ValueRow } from './ValueRow';

/** The facet whose values are all listed, and what has been typed to narrow them. */
export interface Listing {
  facet: Facet;
  query: string;
}

interface FacetListProps extends FacetProps, Listing {
  clearance: number;
  onList: (listing: Listing | null) => void;
}

/** Every value of one facet, which may be thousands of authors. */
export function FacetList({ facet, query, books, filters, onToggle, clearance, onList }: FacetListProps) {
  const counted = countFacet(books, filters, facet);
  return (
    <>
      <View style={styles.header}>
        <IconButton icon="back" label={t('common.back')} onPress={() => onList(null)} />
        <SearchBar
          label={t(`library.field.${facet}`)}
          value={query}
          onChangeText={(text) => onList({ facet, query: text })}
          style={styles.search}
        />
      </View>
      <FlashList
        data={findValues(counted, query)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: clearance }}
        renderItem={({ item }) => (
          <ValueRow
            testID={`filter-${facet}-${item.value}`}
            name={filterName(item)}
            count={item.count}
            checked={filters.some((filter) => isSameFilter(filter, item))}
            onPress={() => onToggle(item)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.lg,
    paddingBottom: space.sm,
  },
  search: { flex: 1 },
});
