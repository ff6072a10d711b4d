import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { allSeries, seriesLookup } from '@/src/features/books/data/seriesIndex';
import type { Book } from '@/src/features/books/domain/book';
import { filterBooks, toggleFilter, type Filter } from '@/src/features/books/domain/filters';
import { useWhileFocused } from '@/src/infrastructure/navigation/useWhileFocused';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';

import { booksInProgress } from '../data/inProgress';
import { filtersChosen } from '../data/libraryPlaceSlice';
import { sortedBooks } from '../data/sortedBooks';
import { searchBooks, searchText } from '../domain/search';
import { sortKey, TEXT_SORT_FIELDS } from '../domain/sort';
import { stackSeries, type Cells } from '../domain/stacks';

const NO_STACKS: Cells['stacks'] = new Map();
const PREPARE_AFTER_MS = 300;
const PREPARED_AT_ONCE = 250;

/** Folds the books' text in short steps after the covers are up, so no keystroke or sort has to. */
function prepareKeys(books: readonly Book[]) {
  const prepareFrom = (start: number) => {
    const end = start + PREPARED_AT_ONCE;
    for (const book of books.slice(start, end)) {
      searchText(book);
      for (const field of TEXT_SORT_FIELDS) sortKey(book, field);
    }
    if (end < books.length) timer = setTimeout(prepareFrom, 0, end);
  };
  let timer = setTimeout(prepareFrom, PREPARE_AFTER_MS, 0);
  return () => clearTimeout(timer);
}

function useSortedBooks() {
  const focused = useIsFocused();
  const table = useWhileFocused((state) => state.books);
  const sort = useAppSelector((state) => state.libraryView.sort);
  const all = sortedBooks(table, sort);
  useEffect(() => (focused ? prepareKeys(all) : undefined), [all, focused]);
  return { all, sort, table };
}

/** The library as the user has sorted, searched and filtered it. */
export function useShelf() {
  const dispatch = useAppDispatch();
  const { all, sort, table } = useSortedBooks();
  const filters = useAppSelector((state) => state.libraryPlace.filters);
  const chosenView = useAppSelector((state) => state.libraryView.view);
  const [query, setQuery] = useState('');
  const [importedIds, setImportedIds] = useState<ReadonlySet<string> | null>(null);
  // The compiler would search again for each change of filter.
  const found = useMemo(
    () => searchBooks(importedIds ? all.filter(({ id }) => importedIds.has(id)) : all, query),
    [all, importedIds, query],
  );
  const shown = useMemo(() => filterBooks(found, filters), [found, filters]);
  const seriesOf = seriesLookup(table);
  const view = allSeries(table).length > 0 ? chosenView : null;
  const cells = useMemo(
    () => (view === 'series' ? stackSeries(shown, seriesOf) : { leads: shown, stacks: NO_STACKS }),
    [view, shown, seriesOf],
  );

  function clearFilters() {
    setImportedIds(null);
    dispatch(filtersChosen([]));
  }

  return {
    cells,
    seriesOf,
    /** Null while the library holds no series. */
    view,
    inProgress: booksInProgress(table),
    /** Whether only the books of the last import are shown. */
    onlyImported: importedIds !== null,
    showAllAgain: () => setImportedIds(null),
    showImported(bookIds: readonly string[]) {
      setQuery('');
      clearFilters();
      if (bookIds.length < all.length) setImportedIds(new Set(bookIds));
    },
    all,
    /** What matches the search, before the filters. */
    found,
    shown,
    sort,
    query,
    filters,
    setQuery,
    toggleFilter: (filter: Filter) => dispatch(filtersChosen(toggleFilter(filters, filter))),
    clearFilters,
  };
}

export type Shelf = ReturnType<typeof useShelf>;
