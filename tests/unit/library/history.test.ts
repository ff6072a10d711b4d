import { booksAdded, booksRemoved } from '@/src/features/books/data/booksSlice';
import { bookOpened, historyReducer } from '@/src/features/books/data/historySlice';

import { bookCalled } from '../../support/records';

it('keeps the last 100 books added and opened, newest first and each once, until they are deleted', () => {
  const books = Array.from({ length: 120 }, (_, index) => bookCalled(`Book ${index}`));
  const ids = books.map(({ id }) => id);
  const opened = [...ids, ids[50]].map((bookId) => bookOpened({ bookId, at: '2024-05-02T10:00:00.000Z' }));
  const history = [booksAdded(books), ...opened, booksRemoved([ids[119]])].reduce(historyReducer, undefined);

  const kept = ids.slice(20, 119).reverse();
  expect(history.added.map(({ bookId }) => bookId)).toEqual(kept);
  expect(history.opened.map(({ bookId }) => bookId)).toEqual([
    ids[50],
    ...kept.filter((id) => id !== ids[50]),
  ]);
});
