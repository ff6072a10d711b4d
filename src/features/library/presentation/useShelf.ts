import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import type { Book } from '@/src/features/books/domain/book';
import { filterBooks, toggleFilter, type Filter } from '@/src/features/books/domain/filters';
import { useWhileFocused } from '@/src/infrastructure/navigation/useWhileFocused';
import { useAppSelector } from '@/src/infrastructure/store/state';

import { sortedBooks } from '../data/sortedBooks';
import { searchBooks, searchText } from '../domain/search';
import { sortKey, TEXT_SORT_FIELDS } from '../domain/sort';

const NO_FILTERS: readonly Filter[] = [];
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
  return { all, sort };
}

/** The library as the user has sorted, searched and filtered it. */
export function useShelf() {
  const { all, sort } = useSortedBooks();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  // The compiler would search again for each change of filter.
  const found = useMemo(() => searchBooks(all, query), [all, query]);
  const shown = filterBooks(found, filters);
  return {
    all,
    /** What matches the search, before the filters. */
    found,
    shown,
    sort,
    query,
    filters,
    setQuery,
    toggleFilter: (filter: Filter) => setFilters((current) => toggleFilter(current, filter)),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}

export type Shelf = ReturnType<typeof useShelf>;
