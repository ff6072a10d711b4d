import { readFraction, READING_STATUSES, type Book } from '@/src/features/books/domain/book';
import type { Filter } from '@/src/features/books/domain/filters';
import { perBook } from '@/src/features/books/domain/perBook';
import { t } from '@/src/infrastructure/localization';

/** Where the book stands, when that is worth saying: not for an unread book on this device. */
export function bookState(book: Book): string[] {
  const state = book.storageState === 'local' ? [] : [t(`library.storage.${book.storageState}`)];
  if (book.status === 'finished') state.push(t('library.status.finished'));
  if (book.status === 'reading')
    state.push(t('library.cover.progress', { percent: Math.round(readFraction(book) * 100) }));
  return state;
}

/** What a screen reader says for a book: "Sky Harbor, volume 3, by Kim, 40% read". */
export const bookLabel = perBook((book) => {
  const parts = [book.title];
  if (book.volume !== null) parts.push(t('library.cover.volume', { volume: book.volume }));
  if (book.author.length > 0) parts.push(t('library.cover.by', { author: book.author.join(', ') }));
  return [...parts, ...bookState(book)].join(', ');
});

/** The line under a title. The volume leads, so that it is never the part that is cut off. */
export const byline = perBook((book) => {
  const parts = book.volume === null ? [] : [t('library.cover.shortVolume', { volume: book.volume })];
  if (book.author.length > 0) parts.push(book.author.join(', '));
  if (parts.length === 0 && book.pageCount > 0)
    parts.push(t('library.cover.pages', { count: book.pageCount }));
  return parts.join(' · ');
});

export function filterName({ facet, value }: Filter): string {
  const status = facet === 'status' && READING_STATUSES.find((known) => known === value);
  if (status) return t(`library.status.${status}`);
  return facet === 'format' ? value.toUpperCase() : value;
}
