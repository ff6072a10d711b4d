import type { Book } from '@/src/features/books/domain/book';

import { sortKey, type SortField } from './sort';

/** A run of books with one value of the sort field. */
export interface NavigatorStop {
  first: Book;
  count: number;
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

function stopKey(book: Book, field: SortField) {
  const key = sortKey(book, field);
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

export function navigatorStops(sorted: readonly Book[], field: SortField): NavigatorStop[] {
  const stops: NavigatorStop[] = [];
  let stop: NavigatorStop | undefined;
  let previousKey: ReturnType<typeof stopKey> = null;
  for (const book of sorted) {
    const key = stopKey(book, field);
    if (stop && key === previousKey) stop.count++;
    else stops.push((stop = { first: book, count: 1 }));
    previousKey = key;
  }
  return stops;
}
