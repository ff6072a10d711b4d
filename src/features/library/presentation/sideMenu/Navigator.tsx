import { FlashList } from '@shopify/flash-list';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Book } from '@/src/features/books/domain/book';
import type { SeriesOf } from '@/src/features/books/domain/series';
import { t } from '@/src/infrastructure/localization';
import { formatBytes, formatDate, formatNumber } from '@/src/infrastructure/localization/format';
import { space } from '@/src/infrastructure/theme/scales';

import { bandOf, navigatorStops, type Band } from '../../domain/navigator';
import { sortKey, type SortField } from '../../domain/sort';
import type { Shelf } from '../useShelf';
import { ValueRow } from './ValueRow';

function bandName({ from, below }: Band, format: (amount: number) => string) {
  if (below === null) return t('library.navigator.over', { from: format(from) });
  if (from <= 1) return t('library.navigator.under', { to: format(below) });
  return t('library.navigator.band', { from: format(from), to: format(below - 1) });
}

function stopName(book: Book, field: SortField, seriesOf: SeriesOf): string {
  if (sortKey(book, field) === null)
    return t(field === 'openedAt' ? 'library.navigator.neverOpened' : 'library.navigator.noValue');
  switch (field) {
    case 'title':
      return seriesOf(book)?.name ?? book.title;
    case 'author':
      return book.author[0] ?? '';
    case 'addedAt':
    case 'openedAt':
      return formatDate(book[field] ?? '');
    case 'publishedDate':
      return book.publishedDate?.slice(0, 4) ?? '';
    case 'pageCount':
      return bandName(bandOf(field, book.pageCount), formatNumber);
    case 'fileSize':
      return bandName(bandOf(field, book.fileSize), formatBytes);
    default:
      return book[field] ?? '';
  }
}

interface NavigatorProps {
  shelf: Shelf;
  clearance: number;
  onJump: (books: readonly Book[]) => void;
}

/** The values of the sort field, in the grid's order. */
export function Navigator({ shelf, clearance, onJump }: NavigatorProps) {
  const { shown, sort, seriesOf } = useDeferredValue(shelf);
  return (
    <>
      <Text role="heading" variant="overline" tone="muted" style={styles.heading}>
        {t(`library.field.${sort.field}`)}
      </Text>
      <FlashList
        key={sort.field}
        data={navigatorStops(shown, sort, seriesOf)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: clearance }}
        renderItem={({ item: { sample, books } }) => (
          <ValueRow
            testID="navigator-value"
            name={stopName(sample, sort.field, seriesOf)}
            count={books.length}
            onPress={() => onJump(books)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
