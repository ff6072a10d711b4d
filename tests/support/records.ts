import { createBook, type Book } from '@/src/features/books/domain/book';

let made = 0;

/** A record with no file behind it. */
export function bookCalled(title: string, facts: Partial<Book> = {}): Book {
  return createBook({
    id: `book-${++made}`,
    title,
    fileName: `${title}.cbz`,
    format: 'cbz',
    fileSize: 1000,
    addedAt: '2024-05-01T10:00:00.000Z',
    storageState: 'ghost',
    ...facts,
  });
}

/** `A 1`, `A 2` and so on, for each letter. */
export function booksFromAToZ(perLetter: number): Book[] {
  return [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap((letter) =>
    Array.from({ length: perLetter }, (_, index) => bookCalled(`${letter} ${index + 1}`)),
  );
}

export const titlesOf = (books: readonly Book[]) => books.map(({ title }) => title);
