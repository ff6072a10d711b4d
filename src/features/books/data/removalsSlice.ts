import { createAction, type Reducer } from '@reduxjs/toolkit';

import type { StoredPath } from '@/src/infrastructure/files/contract';
import { withoutRows, withRows, type Table } from '@/src/infrastructure/store/table';

import type { Book } from '../domain/book';

/** The intent to remove a book's file. It is stored first, so that a launch after a kill can finish the work. */
export interface Removal extends Pick<Book, 'localPath' | 'cloudPath' | 'fileSize' | 'fileHash'> {
  bookId: string;
  coverFolders: StoredPath[];
  outcome: 'deleted' | 'ghost' | 'cloudOnly';
}

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    removals: Table<Removal>;
  }
}

export const removalsPlanned = createAction<Removal[]>('removals/planned');
export const removalsEnded = createAction<string[]>('removals/ended');

export const removalsReducer: Reducer<Table<Removal>> = (table = {}, action) => {
  if (removalsEnded.match(action)) return withoutRows(table, action.payload);
  if (!removalsPlanned.match(action)) return table;
  return withRows(
    table,
    action.payload.map((removal) => [removal.bookId, removal]),
  );
};
