import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { Book } from '@/src/features/books/domain/book';
import { countFacet, isSameFilter, type Facet, type Filter } from '@/src/features/books/domain/filters';
import { filterName } from '@/src/features/books/presentation/wording';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';

export interface FacetProps {
  facet: Facet;
  books: readonly Book[];
  filters: readonly Filter[];
  onToggle: (filter: Filter) => void;
}

const MOST_CHIPS = 8;

/** A facet's most used values, and any others that are chosen. */
export function FacetChips({
  facet,
  books,
  filters,
  onToggle,
  onShowAll,
}: FacetProps & { onShowAll: () => void }) {
  const values = countFacet(books, filters, facet);
  const isChosen = (value: Filter) => filters.some((filter) => isSameFilter(filter, value));
  const shown = values.filter((value, index) => index < MOST_CHIPS || isChosen(value));
  const title = t(`library.field.${facet}`);
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text role="heading" variant="overline" tone="muted">
        {title}
      </Text>
      {values.length === 0 && (
        <Text variant="small" tone="muted">
          {t('library.sideMenu.noValues')}
        </Text>
      )}
      <ChipRow>
        {shown.map((value) => (
          <Chip
            key={value.value}
            role="checkbox"
            testID={`filter-${facet}-${value.value}`}
            label={filterName(value)}
            aria-label={t('library.counted', { name: filterName(value), count: value.count })}
            count={value.count}
            selected={isChosen(value)}
            onPress={() => onToggle(value)}
          />
        ))}
        {shown.length < values.length && (
          <Button
            small
            variant="ghost"
            testID={`show-all-${facet}`}
            label={t('library.sideMenu.showAll', { count: values.length })}
            onPress={onShowAll}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
});
