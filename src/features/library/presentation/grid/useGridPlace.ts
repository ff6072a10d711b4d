import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Book } from '@/src/features/books/domain/book';

import { rowOfBook, type GridRow } from '../../domain/grid';

interface GridState {
  rows: readonly GridRow[];
  /** Changes when the same books are laid out anew, which keeps the first visible cover. */
  shape: string;
  /** Changes when other books, or another order, are asked for, which starts from the top. */
  request: string;
}

/** Keeps the grid's place, and moves it to a book. */
export function useGridPlace({ rows, shape, request }: GridState) {
  const focused = useIsFocused();
  const list = useRef<FlashListRef<GridRow>>(null);
  useScrollToTop(list);
  /** The book at the top, or null at the very start. */
  const anchor = useRef<string | null>(null);
  const anchoredShape = useRef(shape);
  /** The list moves in steps for a while after a jump, and those scroll events are not the user's. */
  const jumpsUnderWay = useRef(0);

  /** The first row of which at least half shows. */
  const firstVisibleRow = () => {
    if (!list.current) return 0;
    const index = Math.max(0, list.current.getFirstVisibleIndex());
    const row = list.current.getLayout(index);
    return row && row.y + row.height / 2 < list.current.getAbsoluteLastScrollOffset() ? index + 1 : index;
  };

  const scrollToBook = (bookId: string) => {
    const row = rowOfBook(rows, bookId);
    if (row < 0 || !list.current) return;
    anchor.current = bookId;
    jumpsUnderWay.current++;
    const index = rows[row - 1]?.kind === 'heading' ? row - 1 : row;
    void list.current.scrollToIndex({ index, animated: false }).then(() => jumpsUnderWay.current--);
  };

  const onScroll = () => {
    if (jumpsUnderWay.current > 0 || anchoredShape.current !== shape) return;
    const index = firstVisibleRow();
    const row = rows[index]?.kind === 'heading' ? rows[index + 1] : rows[index];
    if (index === 0 || row?.kind !== 'books') anchor.current = null;
    // Taking each new row's first book would creep backwards over a series of resizes.
    else if (!row.books.some(({ id }) => id === anchor.current)) anchor.current = row.books[0]?.id ?? null;
  };

  useEffect(() => {
    anchor.current = null;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  const returnToAnchor = useEffectEvent(() => anchor.current && scrollToBook(anchor.current));
  useEffect(() => {
    // A list behind another screen cannot be scrolled, so it catches up on coming back.
    if (!focused || anchoredShape.current === shape) return;
    anchoredShape.current = shape;
    returnToAnchor();
  }, [shape, focused]);

  return { list, onScroll, firstVisibleRow, jumpTo: (book: Book) => scrollToBook(book.id) };
}
