import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { filterName } from '@/src/features/books/presentation/wording';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';

import type { Shelf } from '../useShelf';

export function FilterChips({
  shelf: { filters, toggleFilter, clearFilters, onlyImported, showAllAgain },
}: {
  shelf: Shelf;
}) {
  if (filters.length === 0 && !onlyImported) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {onlyImported && <FilterChip name={t('library.justImported')} onRemove={showAllAgain} />}
      {filters.map((filter) => (
        <FilterChip
          key={`${filter.facet} ${filter.value}`}
          name={filterName(filter)}
          onRemove={() => toggleFilter(filter)}
        />
      ))}
      {filters.length > 1 && (
        <Button small variant="ghost" label={t('library.sideMenu.clearFilters')} onPress={clearFilters} />
      )}
    </ScrollView>
  );
}

function FilterChip({ name, onRemove }: { name: string; onRemove: () => void }) {
  return (
    <Chip
      selected
      icon="close"
      label={name}
      aria-label={t('library.sideMenu.removeFilter', { name })}
      onPress={onRemove}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  chip: { maxWidth: 240 },
});
