import { createAction, type Reducer } from '@reduxjs/toolkit';

import type { StoredPath } from '@/src/infrastructure/files/contract';
import { FOLDERS } from '@/src/infrastructure/files/paths';
import type { RootState } from '@/src/infrastructure/store/state';
import { getRow, withoutRows, withRows, type Table } from '@/src/infrastructure/store/table';

import type { Cover } from '../domain/cover';
import { booksRemoved } from './booksSlice';

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    /** Apart from the books, so that a new cover sorts and filters nothing again. */
    covers: Table<Cover>;
  }
}

export const coverMade = createAction<Cover>('covers/made');
/** The picture of this book's cover is gone from the disk. */
export const coverLost = createAction<string>('covers/lost');

export const coversReducer: Reducer<Table<Cover>> = (table = {}, action) => {
  if (coverMade.match(action)) return withRows(table, [[action.payload.bookId, action.payload]]);
  if (coverLost.match(action)) return withoutRows(table, [action.payload]);
  if (booksRemoved.match(action)) return withoutRows(table, action.payload);
  return table;
};

export const selectCover = (state: RootState, bookId: string) => getRow(state.covers, bookId);

/** Holds every cover picture of a book, and is removed with the book. */
export const coverFolder = (bookId: string): StoredPath => `${FOLDERS.covers}/${bookId}`;
