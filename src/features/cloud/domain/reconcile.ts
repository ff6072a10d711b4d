import type { Book } from '@/src/features/books/domain/book';

import type { CloudFile } from './cloudFolder';

/** A cloud path that must not become a new book: its book was deleted, or has the same file at another path. */
export interface Claim {
  path: string;
  bookId: string;
}

interface CloudChange {
  id: string;
  changes: Pick<Book, 'storageState' | 'cloudPath'>;
}

function stateWithCloudFile({ storageState }: Book, present: boolean): Book['storageState'] {
  if (storageState !== 'cloudOnly' && storageState !== 'missing') return storageState;
  return present ? 'cloudOnly' : 'missing';
}

/** What a complete listing of the cloud folder means for the library. */
export function reconcile(books: readonly Book[], claims: readonly Claim[], listing: readonly CloudFile[]) {
  const listed = new Set(listing.map(({ path }) => path));
  const otherPaths = new Map(
    claims.filter(({ path }) => listed.has(path)).map(({ bookId, path }) => [bookId, path]),
  );
  const known = new Set(claims.map(({ path }) => path));
  const changed: CloudChange[] = [];

  for (const book of books) {
    if (book.cloudPath === null) continue;
    known.add(book.cloudPath);
    const path = listed.has(book.cloudPath) ? book.cloudPath : otherPaths.get(book.id);
    const changes = {
      cloudPath: path ?? book.cloudPath,
      storageState: stateWithCloudFile(book, path !== undefined),
    };
    if (changes.cloudPath !== book.cloudPath || changes.storageState !== book.storageState)
      changed.push({ id: book.id, changes });
  }
  return { added: listing.filter(({ path }) => !known.has(path)), changed };
}
