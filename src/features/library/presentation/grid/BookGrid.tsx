import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useBottomClearance } from '@/components/ui/useBottomClearance';
import type { Book } from '@/src/features/books/domain/book';
import { t } from '@/src/infrastructure/localization';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { booksAround, gridRows, type GridRow } from '../../domain/grid';
import { indexLabels, labelTargets } from '../../domain/indexLabels';
import { isTextField, type Sort } from '../../domain/sort';
import type { BookHandlers } from '../BookTouchable';
import { CoverCell } from './CoverCell';
import { IndexLabels } from './IndexLabels';
import { INDEX_WIDTH, useGridLayout } from './useGridLayout';
import { useGridPlace } from './useGridPlace';

export interface BookGridHandle {
  jumpTo: (book: Book) => void;
}

interface BookGridProps {
  books: readonly Book[];
  sort: Sort;
  /** Names the search, filters and sort. A new one starts from the top. */
  request: string;
  /** Null outside select mode. */
  selectedIds: ReadonlySet<string> | null;
  handlers: BookHandlers;
  /** Drawn over the list, which stays mounted so that the books come back at once. */
  whenEmpty: ReactNode;
  ref: Ref<BookGridHandle>;
}

/** About a row beyond each edge. Every mounted cover is drawn again on a keystroke or a sort. */
const DRAW_DISTANCE = 160;

// Rows are known by position, so a keystroke or an import's batch reuses the mounted cells.
const rowKey = (_row: GridRow, index: number) => String(index);
const rowKind = (row: GridRow) => row.kind;

function SectionHeading({ genre, count }: { genre: string | null; count: number }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" numberOfLines={1} style={styles.genre}>
        {genre ?? t('library.noGenre')}
      </Text>
      <Text variant="small" tone="muted">
        {count}
      </Text>
    </View>
  );
}

export function BookGrid({ books, sort, request, selectedIds, handlers, whenEmpty, ref }: BookGridProps) {
  const byGenre = useAppSelector((state) => state.appSettings.genreSections);
  const accessories = useAppSelector((state) => state.appSettings.coverAccessories);
  const labelled = useAppSelector((state) => state.appSettings.indexLabels);
  const { columns, coverWidth, gap, captioned, rowHeight } = useGridLayout();
  const clearance = useBottomClearance();
  const rows = gridRows(books, columns, byGenre);
  const { list, onScroll, firstVisibleRow, jumpTo } = useGridPlace({
    rows,
    request,
    shape: `${columns} ${rowHeight} ${byGenre}`,
  });
  useImperativeHandle(ref, () => ({ jumpTo }));

  // Each genre runs from A to Z, so the labels move within the one on screen.
  const jumpToLabel = (label: string) => {
    const target = labelTargets(booksAround(rows, firstVisibleRow()), sort).get(label);
    if (target) jumpTo(target);
  };

  const renderRow = ({ item }: ListRenderItemInfo<GridRow>) =>
    item.kind === 'heading' ? (
      <SectionHeading genre={item.genre} count={item.count} />
    ) : (
      <View style={[styles.row, { gap, height: rowHeight }]}>
        {item.books.map((book, column) => (
          <CoverCell
            key={column}
            book={book}
            width={coverWidth}
            captioned={captioned}
            accessories={accessories}
            selected={selectedIds?.has(book.id)}
            handlers={handlers}
          />
        ))}
      </View>
    );

  return (
    <View style={styles.grid}>
      <FlashList
        ref={list}
        testID="book-grid"
        data={rows}
        renderItem={renderRow}
        keyExtractor={rowKey}
        getItemType={rowKind}
        onScroll={onScroll}
        drawDistance={DRAW_DISTANCE}
        // On the web, keyboardDismissMode would also end the typing when a search scrolls to the top.
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={!labelled || !isTextField(sort.field)}
        contentContainerStyle={{ paddingBottom: clearance }}
      />
      {books.length === 0 && <View style={StyleSheet.absoluteFill}>{whenEmpty}</View>}
      {books.length > 0 && labelled && isTextField(sort.field) && (
        <IndexLabels labels={indexLabels(sort)} onChoose={jumpToLabel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: space.lg, paddingTop: space.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
    paddingRight: INDEX_WIDTH,
  },
  genre: { flexShrink: 1 },
});
