import { booksChanged, selectBook, selectBooks, type BookChange } from '@/src/features/books/data/booksSlice';
import {
  changeReaderSettings,
  readerSettingsSaved,
  selectOwnReaderSettings,
  selectReaderSettings,
} from '@/src/features/books/data/readerSettingsSlice';
import type { Book } from '@/src/features/books/domain/book';
import type { BookSettings } from '@/src/features/books/domain/bookSettings';
import {
  changeSettings,
  differingSettings,
  namesIn,
  type ReaderSettingsChange,
} from '@/src/features/settings/domain/readerSettings';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { createCell } from '@/src/shared/cell';

import { changesFor, undoChanges, type BookEdit } from '../domain/bookEdit';
import { undoSettings } from '../domain/sharedSettings';

interface Revision extends BookChange {
  before: Book;
}

interface BatchRecord {
  bookCount: number;
  books: Revision[];
  reader: ReaderSettingsChange;
  settingsBefore: BookSettings[];
}

/** What the last batch edit of this launch changed, until it is undone. */
export const lastBatch = createCell<BatchRecord | null>(null);

export const editBooks =
  (ids: readonly string[], edit: BookEdit): AppThunk<Revision[]> =>
  (dispatch, getState) => {
    const changesOf = changesFor(edit);
    const revisions = selectBooks(getState(), ids)
      .map((before) => ({ id: before.id, before, changes: changesOf(before) }))
      .filter(({ changes }) => Object.keys(changes).length > 0);
    if (revisions.length > 0) dispatch(booksChanged(revisions));
    return revisions;
  };

/** Gives the number of books that changed. */
export const batchEdit =
  (ids: readonly string[], edit: BookEdit, reader: ReaderSettingsChange): AppThunk<number> =>
  (dispatch, getState) => {
    const state = getState();
    const chosen = namesIn(reader).length > 0 ? selectBooks(state, ids) : [];
    const settings = chosen.map((book) => selectReaderSettings(state, book));
    const reconfigured = settings.filter(
      (own) => differingSettings(own, changeSettings(own, reader)).length > 0,
    );
    if (reconfigured.length > 0) dispatch(changeReaderSettings(ids, reader));
    const books = dispatch(editBooks(ids, edit));

    const bookCount = new Set([...books.map(({ id }) => id), ...reconfigured.map(({ bookId }) => bookId)])
      .size;
    if (bookCount > 0)
      lastBatch.set({ bookCount, books, reader, settingsBefore: reconfigured.length > 0 ? settings : [] });
    return bookCount;
  };

/** Gives the number of books that keep a field because it was edited again after the batch. */
export const undoBatchEdit = (): AppThunk<number> => (dispatch, getState) => {
  const batch = lastBatch.get();
  if (!batch) return 0;
  lastBatch.set(null);
  const state = getState();
  const restored = batch.books.flatMap(({ id, before, changes }) => {
    const current = selectBook(state, id);
    return current ? [{ id, ...undoChanges(current, before, changes) }] : [];
  });
  dispatch(booksChanged(restored));

  const settings = batch.settingsBefore.flatMap((before) => {
    const current = selectOwnReaderSettings(state, before.bookId);
    return current ? undoSettings(current, before, batch.reader) : [];
  });
  dispatch(readerSettingsSaved(settings));
  return restored.filter(({ whole }) => !whole).length;
};
