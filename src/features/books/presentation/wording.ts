import { t } from '@/src/infrastructure/localization';
import { perObject } from '@/src/shared/memo';

import { readFraction, READING_STATUSES, type Book } from '../domain/book';
import type { Filter } from '../domain/filters';
import { countsVolumes } from '../domain/markers';
import { countFinished, type Gap, type Series } from '../domain/series';

/** Where the book stands, when that is worth saying: not for an unread book on this device. */
export function bookState(book: Book): string[] {
  if (book.failure) return [t('library.failed')];
  const state = book.storageState === 'local' ? [] : [t(`library.storage.${book.storageState}`)];
  if (book.status === 'finished') state.push(t('library.status.finished'));
  if (book.status === 'reading')
    state.push(t('library.cover.progress', { percent: Math.round(readFraction(book) * 100) }));
  return state;
}

const unitOf = (book: Book, field: Gap['unit']) =>
  field === 'volume' && !countsVolumes(book) ? 'issue' : field;

/** "Vol. 3", "#11" or "Vol. 1" and "Ch. 5". */
export const bookNumbers = perObject((book: Book) =>
  (['volume', 'chapter'] as const).flatMap((field) => {
    const number = book[field];
    return number === null ? [] : t(`library.number.${unitOf(book, field)}`, { number });
  }),
);

export function gapName({ unit, first, last }: Gap, neighbour: Book): string {
  const number = first === last ? first : `${first}–${last}`;
  return t('library.series.gap', { numbers: t(`library.number.${unitOf(neighbour, unit)}`, { number }) });
}

/** What a screen reader says for a book: "Sky Harbor, volume 3, by Kim, 40% read". */
export const bookLabel = perObject((book: Book) => {
  const { title, volume, chapter, author, series } = book;
  const parts = [title];
  if (volume !== null) parts.push(t('library.cover.volume', { volume }));
  if (author.length > 0) parts.push(t('library.cover.by', { author: author.join(', ') }));
  if (chapter !== null) parts.push(t('library.cover.chapter', { chapter }));
  if (series !== null && !title.includes(series)) parts.push(series);
  return [...parts, ...bookState(book)].join(', ');
});

/** A book of a series goes by the series, and any other by its title. `aside` is the other of the two. */
export function namesOf({ title, series }: Book, inSeries: boolean): { name: string; aside: string | null } {
  const name = inSeries && series ? series : title;
  const saysNoMore =
    series === null || (title.startsWith(series) && !/\p{L}/u.test(title.slice(series.length)));
  return { name, aside: saysNoMore ? null : inSeries ? title : series };
}

/** In one line of text: "Tin Orchard Vol. 1: A Taste of Rust". */
export function fullName(book: Book): string {
  const { name, aside } = namesOf(book, true);
  const numbered = [name, ...bookNumbers(book)].join(' ');
  return aside ? t('library.series.titled', { numbered, title: aside }) : numbered;
}

/** What follows a book's name and numbers. */
export function byline(book: Book, inSeries: boolean): string {
  const parts = [namesOf(book, inSeries).aside, book.author.join(', ')].filter(Boolean);
  const bare = parts.length === 0 && bookNumbers(book).length === 0 && book.pageCount > 0;
  return bare ? t('library.cover.pages', { count: book.pageCount }) : parts.join(' · ');
}

export function filterName({ facet, value }: Filter): string {
  if (facet !== 'status') return facet === 'format' ? value.toUpperCase() : value;
  const status = READING_STATUSES.find((known) => known === value);
  return t(status ? `library.status.${status}` : 'library.failed');
}

export const seriesProgress = (series: Series) =>
  t('library.series.progress', { finished: countFinished(series), total: series.members.length });
