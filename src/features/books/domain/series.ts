import { perName, perObject } from '@/src/shared/memo';
import { compareKeys, naturalKey } from '@/src/shared/text';

import type { Book } from './book';

/** The books that name one series. One book alone is no series to the user. */
export interface Series {
  key: string;
  name: string;
  members: readonly Book[];
  /** Only some have a volume, so volumes cannot order them. */
  byChapter: boolean;
}

/** Undefined for a book that stands alone. */
export type SeriesOf = (book: Pick<Book, 'series'>) => Series | undefined;

export function seriesFrom(key: string, members: readonly Book[]): Series {
  const byChapter = members.some(({ volume, chapter }) => volume === null && chapter !== null);
  return { key, name: members[0]?.series ?? '', members, byChapter };
}

const UNNUMBERED = Number.MAX_SAFE_INTEGER;
const fileKey = perName(naturalKey);

// Whole volumes come before the loose chapters that have yet to be collected.
const chapterRank = ({ volume, chapter }: Book) => chapter ?? (volume === null ? UNNUMBERED : -1);

export function compareInSeries(a: Book, b: Book, byChapter = false): number {
  return (
    (byChapter ? chapterRank(a) - chapterRank(b) : 0) ||
    (a.volume ?? UNNUMBERED) - (b.volume ?? UNNUMBERED) ||
    (a.chapter ?? -1) - (b.chapter ?? -1) ||
    compareKeys(fileKey(a.fileName), fileKey(b.fileName)) ||
    compareKeys(a.addedAt, b.addedAt) ||
    compareKeys(a.id, b.id)
  );
}

export const inReadingOrder = perObject(({ members, byChapter }: Series): readonly Book[] =>
  [...members].sort((a, b) => compareInSeries(a, b, byChapter)),
);

const latestOpened = (books: readonly Book[]) =>
  books.reduce<Book | undefined>(
    (latest, book) => ((book.openedAt ?? '') > (latest?.openedAt ?? '') ? book : latest),
    undefined,
  );

export const lastOpened = perObject(({ members }: Series) => latestOpened(members));

export const countFinished = perObject(
  ({ members }: Series) => members.filter(({ status }) => status === 'finished').length,
);

/** The book that a series in progress goes on with. */
export const inProgressAt = perObject((series: Series): Book | undefined => {
  if (series.members.every(({ status }) => status === 'unread')) return undefined;
  const books = inReadingOrder(series);
  const begun = books.filter(({ status }) => status !== 'unread');
  const from = books.indexOf(latestOpened(begun) ?? (begun.at(-1) as Book));
  return (
    books.slice(from).find(({ status }) => status !== 'finished') ??
    begun.find(({ status }) => status === 'reading')
  );
});

export function nextToRead(series: Series): Book {
  const books = inReadingOrder(series);
  return inProgressAt(series) ?? books.find(({ status }) => status !== 'finished') ?? (books[0] as Book);
}

export function bookAfter(series: Series, bookId: string): Book | undefined {
  const books = inReadingOrder(series);
  return books[books.findIndex(({ id }) => id === bookId) + 1];
}

export interface Gap {
  unit: 'volume' | 'chapter';
  first: number;
  last: number;
}

/** A file may hold a run, such as chapters 1-8, of which its record has only the first. */
function endOfRun({ fileName }: Book, first: number): number {
  const runs = [...fileName.matchAll(/(\d+)[-–~]\p{L}{0,3}(\d+)/gu)];
  return Math.max(first, Number(runs.find(([, start]) => Number(start) === first)?.[2] ?? 0));
}

/** The numbers that are missing between two neighbours. */
export function gapBetween(before: Book, after: Book): Gap | undefined {
  for (const unit of ['chapter', 'volume'] as const) {
    const [from, to] = [before[unit], after[unit]];
    if (from === null || to === null) continue;
    const gap = { unit, first: Math.floor(endOfRun(before, from)) + 1, last: Math.floor(to) - 1 };
    if (gap.first <= gap.last) return gap;
  }
  return undefined;
}
