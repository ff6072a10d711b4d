import type { Book } from '@/src/features/books/domain/book';
import { allRows, type Table } from '@/src/infrastructure/store/table';

import { mergeBooks, sortBooks, type Sort } from '../domain/sort';

/** Past this share of changed books, one sort costs less than placing each. */
const LARGEST_MERGED_SHARE = 0.25;
const AFTER_DRAWING_MS = 50;

/** The books of `table` that `other` lacks or holds in another version. Equal shards are skipped whole. */
function booksNotIn(table: Table<Book>, other: Table<Book>): Book[] {
  return Object.entries(table).flatMap(([key, shard]) => {
    const otherShard = other[key];
    return shard === otherShard ? [] : Object.values(shard).filter((book) => otherShard?.[book.id] !== book);
  });
}

interface Order {
  table: Table<Book>;
  sorted: readonly Book[];
}

const orders = new Map<string, Order>();

function resorted(table: Table<Book>, sort: Sort, last: Order | undefined): readonly Book[] {
  if (last) {
    if (last.table === table) return last.sorted;
    const added = booksNotIn(table, last.table);
    if (added.length <= last.sorted.length * LARGEST_MERGED_SHARE) {
      const gone = new Set(booksNotIn(last.table, table));
      const kept = gone.size === 0 ? last.sorted : last.sorted.filter((book) => !gone.has(book));
      return mergeBooks(kept, added, sort);
    }
  }
  return sortBooks(allRows(table), sort);
}

/** The library in order. After an import's batch or an edit, only the changed books are placed again. */
export function sortedBooks(table: Table<Book>, sort: Sort): readonly Book[] {
  const name = `${sort.field} ${sort.direction}`;
  const sorted = resorted(table, sort, orders.get(name));
  orders.set(name, { table, sorted });
  return sorted;
}

/** Works these orders out one at a time, so that choosing one only redraws. Gives the way to stop. */
export function prepareOrders(table: Table<Book>, sorts: readonly Sort[]): () => void {
  const prepare = (index: number) => {
    const sort = sorts[index];
    if (!sort) return;
    sortedBooks(table, sort);
    timer = setTimeout(prepare, 0, index + 1);
  };
  let timer = setTimeout(prepare, AFTER_DRAWING_MS, 0);
  return () => clearTimeout(timer);
}
