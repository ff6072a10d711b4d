import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';

import type { Shelf } from '../useShelf';
import { filterName } from '../wording';

export function FilterChips({ shelf: { filters, toggleFilter, clearFilters } }: { shelf: Shelf }) {
  if (filters.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {filters.map((filter) => (
        <Chip
          key={`${filter.facet} ${filter.value}`}
          selected
          icon="close"
          label={filterName(filter)}
          aria-label={t('library.sideMenu.removeFilter', { name: filterName(filter) })}
          onPress={() => toggleFilter(filter)}
          style={styles.chip}
        />
      ))}
      {filters.length > 1 && (
        <Button small variant="ghost" label={t('library.sideMenu.clearFilters')} onPress={clearFilters} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  chip: { maxWidth: 240 },
});
