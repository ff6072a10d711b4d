import { seriesLookup } from '@/src/features/books/data/seriesIndex';
import type { Book } from '@/src/features/books/domain/book';
import type { Series } from '@/src/features/books/domain/series';
import { allRows, getRow, rowsNotIn, type Table } from '@/src/infrastructure/store/table';

import { insertSorted, sortBooks, sortsAlike, type Sort } from '../domain/sort';

/** Past this share of changed books, one sort costs less than placing each. */
const LARGEST_MERGED_SHARE = 0.25;

interface Order {
  table: Table<Book>;
  sorted: readonly Book[];
}

const orders = new Map<string, Order>();

/** The books whose place may differ: the changed ones, and the rest of a series that began, ended or changed its order. */
function booksToPlace(table: Table<Book>, before: Table<Book>, gone: readonly Book[]): Set<Book> {
  const [seriesNow, seriesBefore] = [seriesLookup(table), seriesLookup(before)];
  const moved = new Set(rowsNotIn(table, before));
  const reordered = new Set<Series | undefined>();
  for (const book of [...moved, ...gone])
    if (seriesNow(book)?.byChapter !== seriesBefore(book)?.byChapter)
      reordered.add(seriesNow(book) ?? seriesBefore(book));
  for (const series of reordered)
    for (const member of series?.members ?? []) if (getRow(table, member.id) === member) moved.add(member);
  return moved;
}

function resorted(table: Table<Book>, sort: Sort, last: Order | undefined): readonly Book[] {
  if (last) {
    if (last.table === table) return last.sorted;
    const gone = rowsNotIn(last.table, table);
    const moved = booksToPlace(table, last.table, gone);
    const successors = new Map(gone.map((book) => [book, getRow(table, book.id)]));
    if (
      moved.size === gone.length &&
      gone.every((book) => sortsAlike(book, successors.get(book), sort.field))
    )
      return last.sorted.map((book) => successors.get(book) ?? book);
    if (moved.size <= last.sorted.length * LARGEST_MERGED_SHARE) {
      const kept = last.sorted.filter((book) => !successors.has(book) && !moved.has(book));
      return insertSorted(kept, [...moved], sort, seriesLookup(table));
    }
  }
  return sortBooks(allRows(table), sort, seriesLookup(table));
}

/** The library in order. After an import's batch or an edit, only the changed books are placed again. */
export function sortedBooks(table: Table<Book>, sort: Sort): readonly Book[] {
  const name = `${sort.field} ${sort.direction}`;
  const sorted = resorted(table, sort, orders.get(name));
  orders.set(name, { table, sorted });
  return sorted;
}
