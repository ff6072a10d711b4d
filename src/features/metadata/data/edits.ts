import { booksChanged, selectBook, selectBooks, type BookChange } from '@/src/features/books/data/booksSlice';
import {
  changeReaderSettings,
  readerSettingsCleared,
  readerSettingsSaved,
  selectOwnReaderSettings,
} from '@/src/features/books/data/readerSettingsSlice';
import type { Book } from '@/src/features/books/domain/book';
import type { BookSettings } from '@/src/features/books/domain/bookSettings';
import type { ReaderSettingsChange } from '@/src/features/settings/domain/readerSettings';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { createCell } from '@/src/shared/cell';

import { changesFor, undoChanges, type BookEdit } from '../domain/bookEdit';

interface Revision extends BookChange {
  before: Book;
}

interface SettingsRevision {
  bookId: string;
  before: BookSettings | undefined;
  after: BookSettings | undefined;
}

interface BatchRecord {
  bookCount: number;
  books: Revision[];
  settings: SettingsRevision[];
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
    const before = getState();
    const books = dispatch(editBooks(ids, edit));
    const reconfigured = Object.keys(reader).length > 0 ? ids.filter((id) => selectBook(before, id)) : [];
    if (reconfigured.length > 0) dispatch(changeReaderSettings(reconfigured, reader));
    const settings = reconfigured.map((bookId) => ({
      bookId,
      before: selectOwnReaderSettings(before, bookId),
      after: selectOwnReaderSettings(getState(), bookId),
    }));
    const bookCount = Math.max(books.length, settings.length);
    if (bookCount > 0) lastBatch.set({ bookCount, books, settings });
    return bookCount;
  };

/** Whatever was changed again after the batch stays as it is now. */
export const undoBatchEdit = (): AppThunk => (dispatch, getState) => {
  const batch = lastBatch.get();
  if (!batch) return;
  lastBatch.set(null);
  const state = getState();
  const restored = batch.books.flatMap(({ id, before, changes }) => {
    const current = selectBook(state, id);
    return current ? [{ id, changes: undoChanges(current, before, changes) }] : [];
  });
  dispatch(booksChanged(restored));

  const untouched = batch.settings.filter(
    ({ bookId, after }) => selectOwnReaderSettings(state, bookId) === after,
  );
  dispatch(readerSettingsSaved(untouched.flatMap(({ before }) => before ?? [])));
  dispatch(readerSettingsCleared(untouched.filter(({ before }) => !before).map(({ bookId }) => bookId)));
};
