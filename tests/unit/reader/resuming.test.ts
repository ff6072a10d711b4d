import { configureStore } from '@reduxjs/toolkit';

import { booksAdded, booksReducer, selectBook } from '@/src/features/books/data/booksSlice';
import { readerSettingsReducer } from '@/src/features/books/data/readerSettingsSlice';
import { sessionReducer } from '@/src/features/books/data/sessionSlice';
import { openingPlace } from '@/src/features/books/domain/place';
import { beginSession, moveTo, passTrial, resumeSession } from '@/src/features/reader/data/session';
import { appSettingsReducer } from '@/src/features/settings/data/appSettingsSlice';

import { bookCalled } from '../../support/records';

const PLACE = { page: 40, offset: 0.6 };

/** A store as a launch finds it after two kills: one while reading, and one after returning to that book. */
function reopened() {
  const book = bookCalled('Long', { storageState: 'local', pageCount: 60 });
  const store = configureStore({
    reducer: {
      books: booksReducer,
      session: sessionReducer,
      readerSettings: readerSettingsReducer,
      appSettings: appSettingsReducer,
    },
  });
  store.dispatch(booksAdded([book]));
  store.dispatch(beginSession(book.id, { page: 1, offset: 0 }));
  store.dispatch(moveTo(book.id, PLACE));
  expect(store.dispatch(resumeSession())).toBe(book.id);
  store.dispatch(beginSession(book.id, PLACE));
  return { store, id: book.id };
}

it('keeps the place of a book that killed the app on being reopened, and leaves it shut', () => {
  const { store, id } = reopened();
  expect(store.dispatch(resumeSession())).toBeNull();
  expect(selectBook(store.getState(), id)).toMatchObject({
    lastPage: 40,
    lastPageOffset: 0.6,
    status: 'reading',
  });
});

it.each([
  ['stayed open for a while', () => passTrial()],
  ['was read on', (id) => moveTo(id, PLACE)],
])('returns again to a reopened book that %s', (_how, act) => {
  const { store, id } = reopened();
  store.dispatch(act(id));
  expect(store.dispatch(resumeSession())).toBe(id);
});

it.each([
  ['finished', 60, 60],
  ['unread', 60, 1],
  ['unread', 59, 1],
  ['unread', 40, 40],
])('opens a book that is %s and was left at page %i of 60 at page %i', (status, lastPage, page) => {
  expect(openingPlace(bookCalled('Long', { status, lastPage, pageCount: 60 })).page).toBe(page);
});
