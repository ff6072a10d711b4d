import type { Book } from '@/src/features/books/domain/book';

/** Two records of one file become the older one. It takes from the newer only what it has none of its own. */
export function mergeRecords(one: Book, other: Book): { kept: Book; dropped: Book } {
  const [older, newer] = one.addedAt <= other.addedAt ? [one, other] : [other, one];
  const inherited = newer.editedFields.filter((field) => !older.editedFields.includes(field));
  const { openedAt, lastPage, lastPageOffset } = older.openedAt === null ? newer : older;
  const kept: Book = {
    ...older,
    ...Object.fromEntries(inherited.map((field) => [field, newer[field]])),
    editedFields: [...older.editedFields, ...inherited],
    status: older.status === 'unread' ? newer.status : older.status,
    openedAt,
    lastPage,
    lastPageOffset,
  };
  return { kept, dropped: newer };
}

/** The records that a merge was about to drop when the app was killed. Each shares its file with the one kept. */
export function mergeLeftovers(books: readonly Book[]): Book[] {
  const owners = new Map<string, Book>();
  return books.flatMap((book) => {
    if (book.localPath === null) return [];
    const owner = owners.get(book.localPath);
    const merged = owner && mergeRecords(owner, book);
    owners.set(book.localPath, merged?.kept ?? book);
    return merged?.dropped ?? [];
  });
}
