import { createAction, type Reducer } from '@reduxjs/toolkit';

import type { StoredPath } from '@/src/infrastructure/files/contract';
import { FOLDERS, splitPath } from '@/src/infrastructure/files/paths';
import type { RootState } from '@/src/infrastructure/store/state';
import { getRow, withoutRows, withRows, type Table } from '@/src/infrastructure/store/table';

import type { Book } from '../domain/book';
import type { Cover } from '../domain/cover';
import { booksMerged, booksRemoved } from './booksSlice';

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    /** Apart from the books, so that a new cover sorts and filters nothing again. */
    covers: Table<Cover>;
  }
}

export const coversMade = createAction<Cover[]>('covers/made');
/** The picture of this book's cover is gone from the disk. */
export const coverLost = createAction<string>('covers/lost');

export const coversReducer: Reducer<Table<Cover>> = (table = {}, action) => {
  if (coversMade.match(action))
    return withRows(
      table,
      action.payload.map((cover) => [cover.bookId, cover]),
    );
  if (booksMerged.match(action)) {
    const inherited = action.payload.flatMap(({ kept: { id }, dropped }) => {
      const cover = !getRow(table, id) && getRow(table, dropped.id);
      return cover ? [[id, { ...cover, bookId: id }] as const] : [];
    });
    return withRows(table, inherited);
  }
  if (coverLost.match(action)) return withoutRows(table, [action.payload]);
  if (booksRemoved.match(action)) return withoutRows(table, action.payload);
  return table;
};

export const selectCover = (state: RootState, bookId: string) => getRow(state.covers, bookId);

/** Holds every cover picture of a book, and is removed with the book. */
export const coverFolder = (bookId: string): StoredPath => `${FOLDERS.covers}/${bookId}`;

/** After a merge, a book's pictures may lie in the folder of the record that it absorbed. */
export function selectCoverFolders(state: RootState, { id, customCover }: Book): StoredPath[] {
  const pictures = [customCover, selectCover(state, id)?.path].flatMap((path) => path ?? []);
  return [...new Set([coverFolder(id), ...pictures.map((path) => splitPath(path).folder)])];
}
