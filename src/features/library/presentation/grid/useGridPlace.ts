import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Book } from '@/src/features/books/domain/book';
import { useAppDispatch, useGetState } from '@/src/infrastructure/store/state';

import { gridScrolled } from '../../data/libraryPlaceSlice';
import { rowOfBook, type GridRow } from '../../domain/grid';

interface GridState {
  rows: readonly GridRow[];
  /** Changes when the same books are laid out anew, which keeps the first visible cover. */
  shape: string;
  /** Changes when other books, or another order, are asked for, which starts from the top. */
  request: string;
  /** Whether the next launch shows the same books, so that the place is worth keeping. */
  lasting: boolean;
  onTopRow: (index: number) => void;
}

const SAVE_AFTER_MS = 200;

/** Keeps the grid's place, and moves it to a book. */
export function useGridPlace({ rows, shape, request, lasting, onTopRow }: GridState) {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const focused = useIsFocused();
  const list = useRef<FlashListRef<GridRow>>(null);
  useScrollToTop(list);
  /** The book at the top, or null at the very start. */
  const anchor = useRef(getState().libraryPlace.topBookId);
  const anchored = useRef({ shape: getState().libraryPlace.topBookId ? '' : shape, request });
  /** The list moves in steps for a while after a jump, and those scroll events are not the user's. */
  const jumpsUnderWay = useRef(0);
  const lastJump = useRef<string | null>(null);
  const saving = useRef<ReturnType<typeof setTimeout>>(undefined);

  function anchorAt(bookId: string | null) {
    anchor.current = bookId;
    clearTimeout(saving.current);
    saving.current = setTimeout(() => dispatch(gridScrolled(lasting ? bookId : null)), SAVE_AFTER_MS);
  }

  /** The first row of which at least half shows. */
  const firstVisibleRow = () => {
    if (!list.current) return 0;
    const index = Math.max(0, list.current.getFirstVisibleIndex());
    const row = list.current.getLayout(index);
    return row && row.y + row.height / 2 < list.current.getAbsoluteLastScrollOffset() ? index + 1 : index;
  };

  const scrollToBook = (bookId: string) => {
    const index = rowOfBook(rows, bookId);
    if (index < 0 || !list.current) return;
    anchorAt(bookId);
    jumpsUnderWay.current++;
    void list.current.scrollToIndex({ index, animated: false }).then(() => {
      jumpsUnderWay.current--;
      onTopRow(firstVisibleRow());
    });
  };

  const onScroll = () => {
    const index = firstVisibleRow();
    onTopRow(index);
    if (jumpsUnderWay.current > 0 || anchored.current.shape !== shape) return;
    const row = rows[index]?.kind === 'heading' ? rows[index + 1] : rows[index];
    if (index === 0 || row?.kind !== 'books') anchorAt(null);
    // Taking each new row's first book would creep backwards over a series of resizes.
    else if (row.books.some(({ id }) => id === anchor.current)) return;
    else anchorAt(row.books[0]?.id ?? null);
    lastJump.current = null;
  };

  const startAgain = useEffectEvent(() => {
    lastJump.current = null;
    anchorAt(null);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => {
    if (anchored.current.request !== request) startAgain();
    anchored.current.request = request;
  }, [request]);

  const [loaded, setLoaded] = useState(false);
  const returnToAnchor = useEffectEvent(() => anchor.current && scrollToBook(anchor.current));
  useEffect(() => {
    // A list behind another screen cannot be scrolled, so it catches up on coming back.
    if (!loaded || !focused || anchored.current.shape === shape) return;
    anchored.current.shape = shape;
    returnToAnchor();
  }, [shape, focused, loaded]);

  /** Goes to the first of these books, or to the one after that which the last jump went to. */
  function jumpThrough(books: readonly Book[]) {
    const book = books[(books.findIndex(({ id }) => id === lastJump.current) + 1) % books.length];
    lastJump.current = book?.id ?? null;
    if (book) scrollToBook(book.id);
  }

  return { list, onScroll, onLoad: () => setLoaded(true), jumpThrough };
}
