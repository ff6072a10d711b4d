import type { Book } from '@/src/features/books/domain/book';
import { perBook } from '@/src/features/books/domain/perBook';
import { foldText } from '@/src/shared/text';

const ISBN_SEPARATORS = /[\s-]/g;
const PART_OF_ISBN = /^[\d\s-]*\d[\s-]*x?$/;

/** A line for each field, so that no match runs from one field into the next. */
export const searchText = perBook((book) =>
  foldText(
    [book.title, ...book.author, book.publisher, book.series, book.isbn, book.fileName, ...book.tags].join(
      '\n',
    ),
  ),
);

const bareIsbn = perBook((book) => book.isbn?.replace(ISBN_SEPARATORS, '').toLowerCase() ?? '');

/** The books that hold the query, whatever its case and accents. An ISBN matches with or without hyphens. */
export function searchBooks(books: readonly Book[], query: string): readonly Book[] {
  const wanted = foldText(query).trim();
  if (wanted === '') return books;
  const digits = PART_OF_ISBN.test(wanted) ? wanted.replace(ISBN_SEPARATORS, '') : null;
  return books.filter(
    (book) =>
      searchText(book).includes(wanted) ||
      (digits !== null && book.isbn !== null && bareIsbn(book).includes(digits)),
  );
}
