import type { Book } from '@/src/features/books/domain/book';
import { compareInSeries, type Series, type SeriesOf } from '@/src/features/books/domain/series';
import { groupBy } from '@/src/shared/groupBy';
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
  const nameOf = (book: Book) => SORT_KEYS.title(book, seriesOf);
  const within = (series: Series | undefined) => (a: Book, b: Book) =>
    tieSign * compareInSeries(a, b, series?.byChapter);
  function compareTied(a: Book, b: Book) {
    const [series, other] = [seriesOf(a), seriesOf(b)];
    return (
      compareValues(nameOf(a), nameOf(b), tieSign) ||
      compareKeys(series?.key ?? '', other?.key ?? '') ||
      within(series)(a, b)
    );
  }
  return {
    sign,
    tieSign,
    nameOf,
    within,
    compareTied,
    keyOf: (book: Book) => SORT_KEYS[field](book, seriesOf),
  };
}

/** Sorting groups spares most comparisons: a series of sixty takes its place once. */
function inGroups(
  books: readonly Book[],
  keyOf: (book: Book) => SortKey,
  sign: number,
  sortGroup: (group: Book[]) => Book[],
) {
  const groups = groupBy(books, keyOf);
  return [...groups.keys()]
    .sort((a, b) => compareValues(a, b, sign))
    .flatMap((key) => {
      const group = groups.get(key) ?? [];
      return group.length > 1 ? sortGroup(group) : group;
    });
}

/** Natural order, blind to case and accents, then reading order. Empty values come last in both directions. */
export function sortBooks(books: readonly Book[], sort: Sort, seriesOf = STANDS_ALONE): Book[] {
  const { sign, tieSign, keyOf, nameOf, within, compareTied } = ordering(sort, seriesOf);
  function sortNamesakes(group: Book[]) {
    const first = group[0] as Book;
    return group.sort(
      group.every(({ series }) => series === first.series) ? within(seriesOf(first)) : compareTied,
    );
  }
  const sortByName = (group: readonly Book[]) => inGroups(group, nameOf, tieSign, sortNamesakes);
  return sort.field === 'title' ? sortByName(books) : inGroups(books, keyOf, sign, sortByName);
}

/** Adds books to a list that is already in order, comparing each with only a few of the others. */
export function insertSorted(
  sorted: readonly Book[],
  added: readonly Book[],
  sort: Sort,
  seriesOf = STANDS_ALONE,
): Book[] {
  const { sign, keyOf, compareTied } = ordering(sort, seriesOf);
  const merged: Book[] = [];
  let taken = 0;
  for (const book of sortBooks(added, sort, seriesOf)) {
    let low = taken;
    let high = sorted.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const other = sorted[middle] as Book;
      if ((compareValues(keyOf(other), keyOf(book), sign) || compareTied(other, book)) < 0) low = middle + 1;
      else high = middle;
    }
    while (taken < low) merged.push(sorted[taken++] as Book);
    merged.push(book);
  }
  return merged.concat(sorted.slice(taken));
}
