import type { Size } from '@/src/engine/protocol/values';
import { selectBook, selectBooks } from '@/src/features/books/data/booksSlice';
import { selectReaderSettings } from '@/src/features/books/data/readerSettingsSlice';
import { fileOf } from '@/src/features/books/domain/book';
import { openingPlace } from '@/src/features/books/domain/place';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import type { AppThunk } from '@/src/infrastructure/store/state';

import { preloadPage } from './pages/preloadPage';

/** Starts on the page that a book will open at, while the finger is still on its cover. */
export const preloadBook =
  (bookId: string, viewport: Size): AppThunk =>
  (_dispatch, getState) => {
    const book = selectBook(getState(), bookId);
    const file = book && fileOf(book);
    if (!book || !file || book.pageCount === 0) return;
    const settings = selectReaderSettings(getState(), book);
    preloadPage({
      file,
      format: book.format,
      page: openingPlace(book).page,
      settings,
      tone: getState().appSettings.tone,
      viewport,
    });
  };

/** The book read last is the likeliest to be opened next, and then others like those read or added lately. */
export const preloadLikelyBooks =
  (viewport: Size): AppThunk =>
  (dispatch, getState) => {
    const { opened, added } = getState().history;
    const recent = selectBooks(
      getState(),
      [...opened, ...added].map(({ bookId }) => bookId),
    );
    const formats = new Set(recent.filter(fileOf).map(({ format }) => format));
    if (formats.size > 0) engineClient.warmUp([...formats]);
    const [latest] = opened;
    if (latest) dispatch(preloadBook(latest.bookId, viewport));
  };
