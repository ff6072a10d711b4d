import { allSeries, seriesLookup } from '@/src/features/books/data/seriesIndex';
import type { Book } from '@/src/features/books/domain/book';
import { inProgressAt, lastOpened } from '@/src/features/books/domain/series';
import type { Table } from '@/src/infrastructure/store/table';
import { perObject } from '@/src/shared/memo';
import { compareKeys } from '@/src/shared/text';

const beingRead = perObject((shard: Record<string, Book>) =>
  Object.values(shard).filter(({ status }) => status === 'reading'),
);

/** The book to go on with, for each book or series in progress, from the one opened last. */
export const booksInProgress = perObject((table: Table<Book>): Book[] => {
  const seriesOf = seriesLookup(table);
  const alone = Object.values(table)
    .flatMap(beingRead)
    .filter((book) => !seriesOf(book));
  const entries = [
    ...alone.map((book) => ({ book, at: book.openedAt })),
    ...allSeries(table).flatMap((series) => {
      const book = inProgressAt(series);
      return book ? { book, at: lastOpened(series)?.openedAt } : [];
    }),
  ];
  return entries.sort((a, b) => compareKeys(b.at ?? '', a.at ?? '')).map(({ book }) => book);
});
