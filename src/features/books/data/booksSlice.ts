import { createAction, createSelector, type Reducer } from '@reduxjs/toolkit';

import type { RootState } from '@/src/infrastructure/store/state';
import { allRows, getRow, withoutRows, withRows, type Table } from '@/src/infrastructure/store/table';

import type { Book } from '../domain/book';

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    books: Table<Book>;
  }
}

export interface BookChange {
  id: string;
  changes: Partial<Omit<Book, 'id'>>;
}

export const booksAdded = createAction<Book[]>('books/added');
/** Name each book once: its changes apply to the book as it was before the action. */
export const booksChanged = createAction<BookChange[]>('books/changed');
/** Every slice that holds data for a book drops it on this action. */
export const booksRemoved = createAction<string[]>('books/removed');

export interface Merge {
  /** With all that it takes from the other. */
  kept: Book;
  dropped: Book;
}

/** Every slice gives what it holds for the dropped book to the kept one. `booksRemoved` follows, once saved. */
export const booksMerged = createAction<Merge[]>('books/merged');

export const keptIds = (merges: readonly Merge[]) =>
  new Map(merges.map(({ kept, dropped }) => [dropped.id, kept.id]));

// Written without Immer, whose drafts and freezing would dominate a batch of thousands.
export const booksReducer: Reducer<Table<Book>> = (table = {}, action) => {
  if (booksAdded.match(action))
    return withRows(
      table,
      action.payload.map((book) => [book.id, book]),
    );
  if (booksMerged.match(action))
    return withRows(
      table,
      action.payload.map(({ kept }) => [kept.id, kept]),
    );
  if (booksRemoved.match(action)) return withoutRows(table, action.payload);
  if (!booksChanged.match(action)) return table;
  const changed = action.payload.flatMap(({ id, changes }) => {
    const book = getRow(table, id);
    return book ? [[id, { ...book, ...changes }] as const] : [];
  });
  return withRows(table, changed);
};

export const selectBook = (state: RootState, id: string) => getRow(state.books, id);
export const selectAllBooks = createSelector((state: RootState) => state.books, allRows<Book>);

export const selectBooks = (state: RootState, ids: readonly string[]): Book[] =>
  ids.flatMap((id) => selectBook(state, id) ?? []);
