import { createAction, type Reducer } from '@reduxjs/toolkit';

import { appSettingsChanged } from '@/src/features/settings/data/appSettingsSlice';
import {
  changeSettings,
  type ReaderSettings,
  type ReaderSettingsChange,
} from '@/src/features/settings/domain/readerSettings';
import type { AppThunk, RootState } from '@/src/infrastructure/store/state';
import { getRow, withoutRows, withRows, type Table } from '@/src/infrastructure/store/table';

import { booksRemoved } from './booksSlice';

export interface BookSettings extends ReaderSettings {
  bookId: string;
}

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    readerSettings: Table<BookSettings>;
  }
}

export const readerSettingsSaved = createAction<BookSettings[]>('readerSettings/saved');
/** These books follow the default settings again. */
export const readerSettingsCleared = createAction<string[]>('readerSettings/cleared');

export const readerSettingsReducer: Reducer<Table<BookSettings>> = (table = {}, action) => {
  if (readerSettingsSaved.match(action))
    return withRows(
      table,
      action.payload.map((row) => [row.bookId, row]),
    );
  if (readerSettingsCleared.match(action) || booksRemoved.match(action))
    return withoutRows(table, action.payload);
  return table;
};

export const selectOwnReaderSettings = (state: RootState, bookId: string) =>
  getRow(state.readerSettings, bookId);

/** A book follows the defaults until it is first opened or given its own. */
export const selectReaderSettings = (state: RootState, bookId: string): ReaderSettings =>
  selectOwnReaderSettings(state, bookId) ?? state.appSettings.defaultReader;

export const changeReaderSettings =
  (bookIds: readonly string[], change: ReaderSettingsChange): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const rows = bookIds.map((bookId) => ({
      ...changeSettings(selectReaderSettings(state, bookId), change),
      bookId,
    }));
    dispatch(readerSettingsSaved(rows));
  };

export const resetReaderSettings =
  (bookId: string): AppThunk =>
  (dispatch, getState) =>
    dispatch(changeReaderSettings([bookId], getState().appSettings.defaultReader));

export const makeReaderSettingsDefault =
  (bookId: string): AppThunk =>
  (dispatch, getState) => {
    const own = selectOwnReaderSettings(getState(), bookId);
    if (!own) return;
    const { bookId: _bookId, ...defaultReader } = own;
    dispatch(appSettingsChanged({ defaultReader }));
  };
