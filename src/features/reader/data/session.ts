import { booksChanged, selectBook } from '@/src/features/books/data/booksSlice';
import { bookOpened } from '@/src/features/books/data/historySlice';
import {
  readerSettingsSaved,
  selectOwnReaderSettings,
  selectReaderSettings,
} from '@/src/features/books/data/readerSettingsSlice';
import { sessionSet } from '@/src/features/books/data/sessionSlice';
import type { Place } from '@/src/features/books/domain/place';
import type { AppThunk } from '@/src/infrastructure/store/state';

import { afterTaking, hasSettled, withWayBack } from '../domain/waysBack';

export const beginSession =
  (bookId: string, place: Place): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const book = selectBook(state, bookId);
    if (!book) return;
    const at = new Date().toISOString();
    const status = book.status === 'unread' ? 'reading' : book.status;
    const { current } = state.session;
    const settings = selectReaderSettings(state, book);
    if (settings !== selectOwnReaderSettings(state, bookId)) dispatch(readerSettingsSaved([settings]));
    dispatch(booksChanged([{ id: bookId, changes: { openedAt: at, status } }]));
    dispatch(bookOpened({ bookId, at }));
    dispatch(sessionSet({ bookId, ...place, onTrial: current?.bookId === bookId && current.onTrial }));
  };

export const moveTo =
  (bookId: string, place: Place): AppThunk =>
  (dispatch, getState) => {
    dispatch(sessionSet({ bookId, ...place, onTrial: false }));
    if (hasSettled(selectBook(getState(), bookId)?.waysBack ?? [], place.page))
      dispatch(dropWaysBack(bookId));
  };

export const dropWaysBack = (id: string) => booksChanged([{ id, changes: { waysBack: [] } }]);

export const leaveWayBack =
  (id: string, place: Place, landedOn: number): AppThunk =>
  (dispatch, getState) => {
    const book = selectBook(getState(), id);
    if (book)
      dispatch(
        booksChanged([
          { id, changes: { waysBack: withWayBack(book.waysBack, { place, status: book.status, landedOn }) } },
        ]),
      );
  };

/** Restores the status from before the latest jump, and gives the place. */
export const takeWayBack =
  (id: string): AppThunk<Place | undefined> =>
  (dispatch, getState) => {
    const ways = selectBook(getState(), id)?.waysBack ?? [];
    const way = ways.at(-1);
    if (way) dispatch(booksChanged([{ id, changes: { waysBack: afterTaking(ways), status: way.status } }]));
    return way?.place;
  };

export const passTrial = (): AppThunk => (dispatch, getState) => {
  const { current } = getState().session;
  if (current?.onTrial) dispatch(sessionSet({ ...current, onTrial: false }));
};

export const finishBook =
  (bookId: string): AppThunk =>
  (dispatch, getState) => {
    if (selectBook(getState(), bookId)?.status === 'finished') return;
    dispatch(booksChanged([{ id: bookId, changes: { status: 'finished' } }]));
  };

const savePlace = (): AppThunk => (dispatch, getState) => {
  const { current } = getState().session;
  if (!current) return;
  dispatch(
    booksChanged([
      {
        id: current.bookId,
        changes: { lastPage: current.page, lastPageOffset: current.offset, lastFocus: current.focus ?? null },
      },
    ]),
  );
};

export const endSession = (): AppThunk => (dispatch) => {
  dispatch(savePlace());
  dispatch(sessionSet(null));
};

/**
 * At launch: gives the book that was open when the app was killed. One that was killed again straight after
 * being reopened stays shut, so that a book which crashes the app cannot lock the user out of it.
 */
export const resumeSession = (): AppThunk<string | null> => (dispatch, getState) => {
  const { current } = getState().session;
  if (!current) return null;
  const reopen = !current.onTrial && selectBook(getState(), current.bookId)?.storageState === 'local';
  dispatch(savePlace());
  dispatch(sessionSet(reopen ? { ...current, onTrial: true } : null));
  return reopen ? current.bookId : null;
};
