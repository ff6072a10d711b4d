import type { Book } from '@/src/features/books/domain/book';
import { compareInSeries, type Series, type SeriesOf } from '@/src/features/books/domain/series';
import { compareNameKeys, nameKey } from '@/src/shared/nameOrder';
import { compareKeys } from '@/src/shared/text';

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

export const textKey = (text: string | null | undefined) => (text ? nameKey(text) || null : null);

const STANDS_ALONE: SeriesOf = () => undefined;

const SORT_KEYS: Record<SortField, (book: Book, seriesOf: SeriesOf) => SortKey> = {
  title: (book, seriesOf) => textKey(seriesOf(book)?.name ?? book.title),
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

/** Under the title sort, a book of a series goes by the series. */
export function sortKey(book: Book, field: SortField, seriesOf = STANDS_ALONE): SortKey {
  return SORT_KEYS[field](book, seriesOf);
}

/** Whether a change, such as a new tag, leaves a book where it was. */
export const sortsAlike = (a: Book, b: Book | undefined, field: SortField) =>
  a[field] === b?.[field] &&
  a.title === b.title &&
  a.series === b.series &&
  a.volume === b.volume &&
  a.chapter === b.chapter &&
  a.fileName === b.fileName &&
  a.addedAt === b.addedAt;

/** The books of one series, or of one title, that share a value of the sort field. */
interface Run {
  key: SortKey;
  name: SortKey;
  series: Series | undefined;
  books: Book[];
}

function compareValues(a: SortKey, b: SortKey, sign: number): number {
  if (a === b) return 0;
  if (a === null) return 1;
  if (b === null) return -1;
  return sign * (typeof a === 'string' && typeof b === 'string' ? compareNameKeys(a, b) : compareKeys(a, b));
}

function ordering({ field, direction }: Sort, seriesOf: SeriesOf) {
  const sign = direction === 'ascending' ? 1 : -1;
  // A run of volumes turns round with its name, and stays in reading order under any other field.
  const tieSign = field === 'title' || field === 'series' ? sign : 1;
  return {
    runOf(book: Book): Run {
      const series = seriesOf(book);
      const name = textKey(series?.name ?? book.title);
      return {
        key: field === 'title' ? name : SORT_KEYS[field](book, seriesOf),
        name,
        series,
        books: [book],
      };
    },
    compareRuns: (a: Run, b: Run) =>
      compareValues(a.key, b.key, sign) ||
      compareValues(a.name, b.name, tieSign) ||
      compareKeys(a.series?.key ?? '', b.series?.key ?? ''),
    compareWithin: ({ series }: Run, a: Book, b: Book) => tieSign * compareInSeries(a, b, series?.byChapter),
  };
}

/** Natural order, blind to case and accents, then reading order. Empty values come last in both directions. */
export function sortBooks(books: readonly Book[], sort: Sort, seriesOf = STANDS_ALONE): Book[] {
  const { runOf, compareRuns, compareWithin } = ordering(sort, seriesOf);
  // Sorting runs spares most comparisons: a series of sixty takes its place once.
  const runs = new Map<unknown, Run>();
  for (const book of books) {
    const run = runOf(book);
    const identity =
      run.key === run.name ? (run.series ?? run.name) : `${run.key}\n${run.name}\n${run.series?.key}`;
    if (!runs.get(identity)?.books.push(book)) runs.set(identity, run);
  }
  return [...runs.values()]
    .sort(compareRuns)
    .flatMap((run) =>
      run.books.length > 1 ? run.books.sort((a, b) => compareWithin(run, a, b)) : run.books,
    );
}

/** Adds books to a list that is already in order, comparing each with only a few of the others. */
export function insertSorted(
  sorted: readonly Book[],
  added: readonly Book[],
  sort: Sort,
  seriesOf = STANDS_ALONE,
): Book[] {
  const { runOf, compareRuns, compareWithin } = ordering(sort, seriesOf);
  const merged: Book[] = [];
  let taken = 0;
  for (const book of sortBooks(added, sort, seriesOf)) {
    const run = runOf(book);
    let low = taken;
    let high = sorted.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const other = sorted[middle] as Book;
      if ((compareRuns(runOf(other), run) || compareWithin(run, other, book)) < 0) low = middle + 1;
      else high = middle;
    }
    while (taken < low) merged.push(sorted[taken++] as Book);
    merged.push(book);
  }
  return merged.concat(sorted.slice(taken));
}
