import type { Book } from '@/src/features/books/domain/book';
import { perName } from '@/src/features/books/domain/perBook';
import { compareKeys, naturalKey } from '@/src/shared/text';

export const TEXT_SORT_FIELDS = ['title', 'author', 'publisher', 'series', 'fileName'] as const;
export const SORT_FIELDS = [
  ...TEXT_SORT_FIELDS,
  'addedAt',
  'openedAt',
  'publishedDate',
  'pageCount',
  'fileSize',
] as const;
export type SortField = (typeof SORT_FIELDS)[number];

export const SORT_DIRECTIONS = ['ascending', 'descending'] as const;

export interface Sort {
  field: SortField;
  direction: (typeof SORT_DIRECTIONS)[number];
}

export const DEFAULT_SORT: Sort = { field: 'title', direction: 'ascending' };

export function isTextField(field: SortField): boolean {
  return TEXT_SORT_FIELDS.some((textField) => textField === field);
}

/** Names read from A, while dates and amounts are wanted from the newest or largest. */
export function usualSort(field: SortField): Sort {
  return { field, direction: isTextField(field) ? 'ascending' : 'descending' };
}

/** Null for an empty value. */
type SortKey = string | number | null;

const nameKey = perName((name) => naturalKey(name.trim()));
const textKey = (text: string | null | undefined) => (text ? nameKey(text) || null : null);

const SORT_KEYS: Record<SortField, (book: Book) => SortKey> = {
  title: (book) => textKey(book.title),
  author: (book) => textKey(book.author[0]),
  publisher: (book) => textKey(book.publisher),
  series: (book) => textKey(book.series),
  fileName: (book) => textKey(book.fileName),
  addedAt: (book) => book.addedAt,
  openedAt: (book) => book.openedAt,
  publishedDate: (book) => book.publishedDate,
  pageCount: (book) => book.pageCount || null,
  fileSize: (book) => book.fileSize || null,
};

export function sortKey(book: Book, field: SortField): SortKey {
  return SORT_KEYS[field](book);
}

interface Ranked {
  book: Book;
  key: SortKey;
  /** Keeps a series together among the books of one author or year. Worked out only for ties. */
  work?: SortKey;
}

function compareValues(a: SortKey, b: SortKey, sign: number): number {
  if (a === b) return 0;
  if (a === null) return 1;
  if (b === null) return -1;
  return a < b ? -sign : sign;
}

function ordering({ field, direction }: Sort) {
  const sign = direction === 'ascending' ? 1 : -1;
  // A run of volumes turns round with its name, and stays in reading order under any other field.
  const tieSign = field === 'title' || field === 'series' ? sign : 1;
  const keyOf = SORT_KEYS[field];
  const workOf = (entry: Ranked) =>
    (entry.work ??= textKey(field === 'title' ? entry.book.title : entry.book.series || entry.book.title));
  return {
    rank: (book: Book): Ranked => ({ book, key: keyOf(book), work: undefined }),
    compare: (a: Ranked, b: Ranked) =>
      compareValues(a.key, b.key, sign) ||
      compareValues(workOf(a), workOf(b), tieSign) ||
      compareValues(a.book.volume, b.book.volume, tieSign) ||
      compareValues(textKey(a.book.title), textKey(b.book.title), tieSign) ||
      compareKeys(a.book.id, b.book.id),
  };
}

/** Natural order, blind to case and accents, then by volume. Empty values come last in both directions. */
export function sortBooks(books: readonly Book[], sort: Sort): Book[] {
  const { rank, compare } = ordering(sort);
  return books
    .map(rank)
    .sort(compare)
    .map(({ book }) => book);
}

/** Adds books to a list that is already in order, comparing each with only a few of the others. */
export function mergeBooks(sorted: readonly Book[], added: readonly Book[], sort: Sort): Book[] {
  const { rank, compare } = ordering(sort);
  const merged: Book[] = [];
  let taken = 0;
  for (const entry of added.map(rank).sort(compare)) {
    let low = taken;
    let high = sorted.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (compare(rank(sorted[middle] as Book), entry) < 0) low = middle + 1;
      else high = middle;
    }
    while (taken < low) merged.push(sorted[taken++] as Book);
    merged.push(entry.book);
  }
  return merged.concat(sorted.slice(taken));
}
