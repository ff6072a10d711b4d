import type { Book } from '@/src/features/books/domain/book';
import { perObject } from '@/src/shared/memo';
import { foldText } from '@/src/shared/text';

const ISBN_SEPARATORS = /[\s-]/g;
const PART_OF_ISBN = /^[\d\s-]*\d[\s-]*x?$/;

/** A line for each field, so that no match runs from one field into the next. */
export const searchText = perObject((book: Book) =>
  foldText(
    [
      book.title,
      ...book.author,
      book.publisher,
      book.series,
      book.isbn,
      book.fileName,
      book.folder,
      ...book.tags,
    ].join('\n'),
  ),
);

const bareIsbn = perObject((book: Book) => book.isbn?.replace(ISBN_SEPARATORS, '').toLowerCase() ?? '');

function booksWith(books: readonly Book[], word: string): readonly Book[] {
  const digits = PART_OF_ISBN.test(word) ? word.replace(ISBN_SEPARATORS, '') : null;
  const number = /^#?\d+(\.\d+)?$/.test(word) ? Number(word.replace('#', '')) : NaN;
  return books.filter(
    (book) =>
      book.volume === number ||
      book.chapter === number ||
      searchText(book).includes(word) ||
      (digits !== null && book.isbn !== null && bareIsbn(book).includes(digits)),
  );
}

/** The books that hold each word of the query, whatever its case and accents. An ISBN matches with or without hyphens. */
export const searchBooks = (books: readonly Book[], query: string): readonly Book[] =>
  foldText(query).split(/\s+/).filter(Boolean).reduce(booksWith, books);
