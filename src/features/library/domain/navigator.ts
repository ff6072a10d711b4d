import type { Book } from '@/src/features/books/domain/book';
import type { SeriesOf } from '@/src/features/books/domain/series';
import { groupBy } from '@/src/shared/groupBy';

import { sortBooks, sortKey, textKey, type Sort, type SortField } from './sort';

/** The books with one value of the sort field. */
export interface NavigatorStop {
  /** A book that has the value in first place. */
  sample: Book;
  books: Book[];
}

export interface Band {
  from: number;
  /** Null for the open-ended last band. */
  below: number | null;
}

const MB = 1024 * 1024;
const BAND_STARTS = {
  pageCount: [1, 25, 50, 100, 200, 300, 500, 1000],
  fileSize: [0, MB, 10 * MB, 50 * MB, 100 * MB, 250 * MB, 500 * MB, 1024 * MB],
};

/** Nearly every book has a size of its own, so amounts are listed in bands. */
export function bandOf(field: keyof typeof BAND_STARTS, amount: number): Band {
  const starts = BAND_STARTS[field];
  return {
    from: starts.findLast((start) => start <= amount) ?? 0,
    below: starts.find((start) => start > amount) ?? null,
  };
}

/** The calendar day of a moment, on this device's clock. */
export function dayOf(moment: string): number {
  return new Date(moment).setHours(0, 0, 0, 0);
}

function stopKey(book: Book, field: SortField, seriesOf?: SeriesOf) {
  const key = sortKey(book, field, seriesOf);
  if (key === null) return null;
  switch (field) {
    case 'addedAt':
    case 'openedAt':
      return dayOf(String(key));
    case 'publishedDate':
      return String(key).slice(0, 4);
    case 'pageCount':
    case 'fileSize':
      return bandOf(field, book[field]).from;
    default:
      return key;
  }
}

/** A book counts for each of its authors, as it does in the filters. */
const oncePerAuthor = (book: Book) =>
  book.author.length > 1
    ? [...groupBy(book.author, textKey).values()].map((author) => ({ ...book, author }))
    : book;

export function navigatorStops(sorted: readonly Book[], sort: Sort, seriesOf?: SeriesOf): NavigatorStop[] {
  const listed = sort.field === 'author' ? sortBooks(sorted.flatMap(oncePerAuthor), sort, seriesOf) : sorted;
  const groups = groupBy(listed, (book) => stopKey(book, sort.field, seriesOf));
  return [...groups.values()].map((books) => ({ sample: books[0] as Book, books }));
}
