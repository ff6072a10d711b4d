import type { Size } from '@/src/engine/protocol/values';
import { selectBook } from '@/src/features/books/data/booksSlice';
import { selectReaderSettings } from '@/src/features/books/data/readerSettingsSlice';
import { fileOf } from '@/src/features/books/domain/book';
import { openingPlace } from '@/src/features/books/domain/place';
import type { AppThunk } from '@/src/infrastructure/store/state';

import { preloadPage } from './pages/preloadPage';

/** Starts on the page that a book will open at, while the finger is still on its cover. */
export const preloadBook =
  (bookId: string, viewport: Size): AppThunk =>
  (_dispatch, getState) => {
    const book = selectBook(getState(), bookId);
    const file = book && fileOf(book);
    if (!book || !file || book.pageCount === 0) return;
    const settings = selectReaderSettings(getState(), bookId);
    preloadPage({ file, format: book.format, page: openingPlace(book).page, settings, viewport });
  };

/** The book read last is the likeliest to be opened next. */
export const preloadLatestBook =
  (viewport: Size): AppThunk =>
  (dispatch, getState) => {
    const [latest] = getState().history.opened;
    if (latest) dispatch(preloadBook(latest.bookId, viewport));
  };
