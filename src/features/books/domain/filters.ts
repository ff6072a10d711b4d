import { perName } from '@/src/shared/memo';
import { compareNameKeys, nameKey } from '@/src/shared/nameOrder';
import { foldText } from '@/src/shared/text';

import { READING_STATUSES, type Book } from './book';

export const FACETS = ['status', 'series', 'genre', 'tags', 'author', 'publisher', 'format'] as const;
export type Facet = (typeof FACETS)[number];

/** One chosen value of a facet, such as the tag "western". */
export interface Filter {
  facet: Facet;
  value: string;
}

export interface CountedFilter extends Filter {
  count: number;
}

/** Listed among the statuses, for the books that won't open. */
export const FAILED = 'failed';

const NONE: readonly string[] = [];

const VALUES: Record<Facet, (book: Book) => readonly string[]> = {
  status: (book) => [book.failure ? FAILED : book.status],
  series: (book) => (book.series ? [book.series] : NONE),
  genre: (book) => (book.genre ? [book.genre] : NONE),
  tags: (book) => book.tags,
  author: (book) => book.author,
  publisher: (book) => (book.publisher ? [book.publisher] : NONE),
  format: (book) => [book.format],
};

/** "Sci-Fi" and "sci-fi" are one value. */
export const valueKey = perName((value) => foldText(value).trim());
const byName = (a: string, b: string) => compareNameKeys(nameKey(a), nameKey(b));

export function isSameFilter(a: Filter, b: Filter): boolean {
  return a.facet === b.facet && valueKey(a.value) === valueKey(b.value);
}

export function toggleFilter(filters: readonly Filter[], { facet, value }: Filter): Filter[] {
  const others = filters.filter((filter) => !isSameFilter(filter, { facet, value }));
  return others.length < filters.length ? others : [...filters, { facet, value }];
}

const chosenValues = (filters: readonly Filter[], facet: Facet) =>
  filters.filter((filter) => filter.facet === facet).map(({ value }) => value);

/** Facets combine with AND, and the values of one facet with OR. */
export function filterBooks(books: readonly Book[], filters: readonly Filter[]): readonly Book[] {
  return FACETS.reduce((kept, facet) => {
    const chosen = new Set(chosenValues(filters, facet).map(valueKey));
    if (chosen.size === 0) return kept;
    const valuesOf = VALUES[facet];
    const isChosen = (value: string) => chosen.has(valueKey(value));
    return kept.filter((book) => valuesOf(book).some(isChosen));
  }, books);
}

/**
 * A facet's values, each with the number of books that it would show beside the other facets' filters.
 * Statuses keep their own order; other values go from the most used. A chosen value stays, even at zero.
 */
export function countFacet(
  books: readonly Book[],
  filters: readonly Filter[],
  facet: Facet,
): CountedFilter[] {
  const tallies = new Map<string, CountedFilter & { lastBook: Book | null }>();
  const tallyOf = (value: string) => {
    const key = valueKey(value);
    let tally = tallies.get(key);
    if (!tally) tallies.set(key, (tally = { facet, value, count: 0, lastBook: null }));
    return tally;
  };
  (facet === 'status' ? READING_STATUSES : chosenValues(filters, facet)).forEach(tallyOf);

  const otherFilters = filters.filter((filter) => filter.facet !== facet);
  const valuesOf = VALUES[facet];
  for (const book of filterBooks(books, otherFilters)) {
    for (const value of valuesOf(book)) {
      const tally = tallyOf(value);
      if (tally.lastBook !== book) tally.count++;
      tally.lastBook = book;
    }
  }

  const counted = Array.from(tallies.values(), ({ value, count }) => ({ facet, value, count }));
  if (facet === 'status') return counted;
  return counted.sort((a, b) => b.count - a.count || byName(a.value, b.value));
}

/** The values that hold the query, in natural order. */
export function findValues(values: readonly CountedFilter[], query: string): CountedFilter[] {
  const wanted = foldText(query).trim();
  return values
    .filter(({ value }) => valueKey(value).includes(wanted))
    .sort((a, b) => byName(a.value, b.value));
}

export interface Section {
  /** Null for the books without a genre, which come last. */
  genre: string | null;
  books: readonly Book[];
}

/** Genres in natural order, each keeping the order that its books came in. */
export function genreSections(books: readonly Book[]): Section[] {
  const sections = new Map<string, { genre: string; books: Book[] }>();
  const withoutGenre: Book[] = [];
  for (const book of books) {
    if (!book.genre) {
      withoutGenre.push(book);
      continue;
    }
    const section = sections.get(valueKey(book.genre));
    if (section) section.books.push(book);
    else sections.set(valueKey(book.genre), { genre: book.genre, books: [book] });
  }
  const named = [...sections.values()].sort((a, b) => byName(a.genre, b.genre));
  return withoutGenre.length > 0 ? [...named, { genre: null, books: withoutGenre }] : named;
}
