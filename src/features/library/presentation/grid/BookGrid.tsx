import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useBottomClearance } from '@/components/ui/useBottomClearance';
import type { Book } from '@/src/features/books/domain/book';
import { t } from '@/src/infrastructure/localization';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { firstInEachSection, gridRows, type GridRow } from '../../domain/grid';
import { isTextField } from '../../domain/sort';
import type { Stack } from '../../domain/stacks';
import type { BookHandlers } from '../BookTouchable';
import type { Shelf } from '../useShelf';
import { CoverCell } from './CoverCell';
import { IndexLabels } from './IndexLabels';
import { StackCell } from './StackCell';
import { INDEX_WIDTH, useGridLayout } from './useGridLayout';
import { useGridPlace } from './useGridPlace';

export interface BookGridHandle {
  /** Goes to the first of these books, and when asked again to the first in the next genre section. */
  jumpTo: (books: readonly Book[]) => void;
}

interface BookGridProps {
  shelf: Shelf;
  onStack: (stack: Stack) => void;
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

export function BookGrid({ shelf, selectedIds, handlers, onStack, whenEmpty, ref }: BookGridProps) {
  const {
    cells: { leads, stacks },
    seriesOf,
    sort,
    query,
    onlyImported,
  } = shelf;
  const byGenre = useAppSelector((state) => state.appSettings.genreSections);
  const accessories = useAppSelector((state) => state.appSettings.coverAccessories);
  const labelled = useAppSelector((state) => state.appSettings.indexLabels);
  const { columns, coverWidth, gap, captioned, rowHeight } = useGridLayout();
  const clearance = useBottomClearance();
  const headedRows = useMemo(() => gridRows(leads, columns, byGenre), [leads, columns, byGenre]);
  // The heading of the section at the top stands above the list, so that it is always in view.
  const rows = useMemo(() => (byGenre ? headedRows.slice(1) : headedRows), [headedRows, byGenre]);
  const [headingRow, setHeadingRow] = useState(0);
  const heading = headedRows.findLast((row, index) => index <= headingRow && row.kind === 'heading');
  const { list, onScroll, onLoad, jumpThrough } = useGridPlace({
    rows,
    request: JSON.stringify([query, shelf.filters, sort, shelf.view === 'series', onlyImported]),
    lasting: query === '' && !onlyImported,
    shape: `${columns} ${rowHeight} ${byGenre}`,
    onTopRow: (top) =>
      byGenre &&
      setHeadingRow(headedRows.findLastIndex((row, index) => index <= top && row.kind === 'heading')),
  });

  const jumpTo = (books: readonly Book[]) => {
    const cellIds = new Set(books.map((book) => (stacks.get(seriesOf(book))?.books[0] ?? book).id));
    jumpThrough(firstInEachSection(headedRows, cellIds));
  };
  useImperativeHandle(ref, () => ({ jumpTo }));

  const renderCell = (book: Book, column: number) => {
    const series = seriesOf(book);
    const stack = stacks.get(series);
    const selected = selectedIds
      ? (stack?.books ?? [book]).every(({ id }) => selectedIds.has(id))
      : undefined;
    const cell = { width: coverWidth, captioned, accessories, selected };
    return stack ? (
      <StackCell key={column} {...cell} stack={stack} onPress={onStack} />
    ) : (
      <CoverCell key={column} {...cell} book={book} inSeries={series !== undefined} handlers={handlers} />
    );
  };

  const renderRow = ({ item }: ListRenderItemInfo<GridRow>) =>
    item.kind === 'heading' ? (
      <SectionHeading genre={item.genre} count={item.count} />
    ) : (
      <View style={[styles.row, { gap, height: rowHeight }]}>{item.books.map(renderCell)}</View>
    );

  return (
    <View style={styles.grid}>
      {heading?.kind === 'heading' && <SectionHeading genre={heading.genre} count={heading.count} />}
      <FlashList
        ref={list}
        testID="book-grid"
        data={rows}
        renderItem={renderRow}
        keyExtractor={rowKey}
        getItemType={rowKind}
        onScroll={onScroll}
        onLoad={onLoad}
        drawDistance={DRAW_DISTANCE}
        // On the web, keyboardDismissMode would also end the typing when a search scrolls to the top.
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={!labelled || !isTextField(sort.field)}
        contentContainerStyle={{ paddingBottom: clearance }}
      />
      {leads.length === 0 && <View style={StyleSheet.absoluteFill}>{whenEmpty}</View>}
      {labelled && isTextField(sort.field) && <IndexLabels shelf={shelf} onChoose={jumpTo} />}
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
