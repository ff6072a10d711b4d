import { createAction, createSelector, type Reducer } from '@reduxjs/toolkit';

import { booksMerged, booksRemoved, keptIds } from '@/src/features/books/data/booksSlice';
import type { RootState } from '@/src/infrastructure/store/state';
import { allRows, withoutRows, withRows, type Table } from '@/src/infrastructure/store/table';

import type { Annotation, Bookmark, Highlight } from '../domain/annotation';

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    bookmarks: Table<Bookmark>;
    highlights: Table<Highlight>;
  }
}

function annotationSlice<Row extends Annotation>(
  name: string,
  selectTable: (state: RootState) => Table<Row>,
) {
  const saved = createAction<Row[], string>(`${name}/saved`);
  const removed = createAction<string[], string>(`${name}/removed`);

  const reducer: Reducer<Table<Row>> = (table = {}, action) => {
    if (removed.match(action)) return withoutRows(table, action.payload);
    if (saved.match(action))
      return withRows(
        table,
        action.payload.map((row) => [row.id, row]),
      );
    if (booksMerged.match(action)) {
      const heirs = keptIds(action.payload);
      const moved = allRows(table).filter(({ bookId }) => heirs.has(bookId));
      return withRows(
        table,
        moved.map((row) => [row.id, { ...row, bookId: heirs.get(row.bookId) }]),
      );
    }
    if (!booksRemoved.match(action)) return table;
    const bookIds = new Set(action.payload);
    const orphans = allRows(table).filter(({ bookId }) => bookIds.has(bookId));
    return withoutRows(
      table,
      orphans.map(({ id }) => id),
    );
  };

  const selectAll = createSelector(selectTable, allRows<Row>);
  /** In page order. */
  const selectOfBook = createSelector(
    [selectAll, (_state: RootState, bookId: string) => bookId],
    (rows, bookId) => rows.filter((row) => row.bookId === bookId).sort((a, b) => a.page - b.page),
  );
  return { saved, removed, reducer, selectAll, selectOfBook };
}

export const bookmarks = annotationSlice('bookmarks', (state) => state.bookmarks);
export const highlights = annotationSlice('highlights', (state) => state.highlights);
