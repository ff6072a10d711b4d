import { createAction, type Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { appSettingsChanged } from '@/src/features/settings/data/appSettingsSlice';
import {
  namesIn,
  pickSettings,
  type ReaderSettingsChange,
} from '@/src/features/settings/domain/readerSettings';
import type { AppThunk, RootState } from '@/src/infrastructure/store/state';
import { getRow, withoutRows, withRows, type Table } from '@/src/infrastructure/store/table';

import type { Book } from '../domain/book';
import { choicesIn, settingsFrom, withChoices, type BookSettings } from '../domain/bookSettings';
import { lastOpened } from '../domain/series';
import { booksMerged, booksRemoved, selectBooks } from './booksSlice';
import { selectSeriesOf } from './seriesIndex';

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    readerSettings: Table<BookSettings>;
  }
}

export const readerSettingsSaved = createAction<BookSettings[]>('readerSettings/saved');

export const readerSettingsReducer: Reducer<Table<BookSettings>> = (table = {}, action) => {
  if (readerSettingsSaved.match(action))
    return withRows(
      table,
      action.payload.map((row) => [row.bookId, row]),
    );
  if (booksMerged.match(action)) {
    const joined = action.payload.flatMap(({ kept: { id }, dropped }) => {
      const [own, other] = [getRow(table, id), getRow(table, dropped.id)];
      const choices = { ...choicesIn(other), ...choicesIn(own) };
      return other ? [[id, withChoices({ ...other, ...own, bookId: id }, choices)] as const] : [];
    });
    return withRows(table, joined);
  }
  if (booksRemoved.match(action)) return withoutRows(table, action.payload);
  return table;
};

export const selectOwnReaderSettings = (state: RootState, bookId: string) =>
  getRow(state.readerSettings, bookId);

const firstSettings = new WeakMap<Book, { sources: unknown[]; settings: BookSettings }>();

/** From its first opening a book keeps its own. The same sources give the same object. */
export function selectReaderSettings(state: RootState, book: Book): BookSettings {
  const own = selectOwnReaderSettings(state, book.id);
  if (own && book.openedAt !== null) return own;
  const { defaultReader } = state.appSettings;
  const series = selectSeriesOf(state, book);
  const readLast = series && lastOpened(series);
  const model = readLast && selectOwnReaderSettings(state, readLast.id);
  const sources = [own, model, defaultReader];
  const known = firstSettings.get(book);
  if (known && shallowEqual(known.sources, sources)) return known.settings;
  // Each scan has its own need of a blank page.
  const { spreadAdjuster: _adjuster, ...inherited } = choicesIn(model);
  const settings = settingsFrom(book, defaultReader, { ...inherited, ...choicesIn(own) });
  firstSettings.set(book, { sources, settings });
  return settings;
}

export const changeReaderSettings =
  (bookIds: readonly string[], change: ReaderSettingsChange): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const rows = selectBooks(state, bookIds).map((book) =>
      withChoices(selectReaderSettings(state, book), change),
    );
    dispatch(readerSettingsSaved(rows));
  };

export const resetReaderSettings =
  (book: Book): AppThunk =>
  (dispatch, getState) =>
    void dispatch(readerSettingsSaved([settingsFrom(book, getState().appSettings.defaultReader, {})]));

/** The adjuster, and what the file declares, belong to this one book. */
export const makeReaderSettingsDefault =
  (book: Book): AppThunk =>
  (dispatch, getState) => {
    const own = selectReaderSettings(getState(), book);
    const defaults = getState().appSettings.defaultReader;
    const declared = namesIn(book.declared).filter((name) => !own.chosen.includes(name));
    const kept = pickSettings(defaults, ['spreadAdjuster', 'byPanel', ...declared]);
    dispatch(appSettingsChanged({ defaultReader: { ...defaults, ...pickSettings(own), ...kept } }));
  };
