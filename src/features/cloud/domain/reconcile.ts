import type { Book } from '@/src/features/books/domain/book';
import { groupBy } from '@/src/shared/groupBy';

import type { CloudFile } from './cloudFolder';

/** A cloud file that must not become a new book: its book was deleted, or has the same file at another path. */
export interface Claim {
  path: string;
  /** 0 while unknown. */
  size: number;
  bookId: string;
}

/** What the library remembers of a cloud file. */
type Known = { path: string; size: number } & ({ book: Book } | { claim: Claim });

const isSameSize = ({ size }: Known, file: CloudFile) => !size || !file.size || size === file.size;

const nameAndSize = ({ path, size }: { path: string; size: number | null }) =>
  `${size} ${path.split('/').at(-1)}`;

function sharedFolders(a: string, b: string): number {
  const folders = b.split('/');
  return a.split('/').filter((name) => folders.includes(name)).length;
}

/** Such a record holds nothing that another file could take over, and its file may just have been half uploaded. */
export const isBlank = (book: Book) =>
  book.fileHash === '' &&
  book.editedFields.length === 0 &&
  !book.customCover &&
  book.status === 'unread' &&
  book.storageState !== 'ghost';

/** Finds each known file at its path, or else wherever its name and size have turned up. The rest are new. */
function locate(known: readonly Known[], listing: readonly CloudFile[]) {
  const atPath = new Map(listing.map((file) => [file.path, file]));
  const located = new Map<Known, CloudFile>();
  const unclaimed = new Set(listing);
  const match = (find: (each: Known) => CloudFile | undefined | false) => {
    for (const each of known) {
      const file = !located.has(each) && find(each);
      if (!file) continue;
      located.set(each, file);
      unclaimed.delete(file);
    }
  };

  match((each) => [atPath.get(each.path)].find((file) => file && isSameSize(each, file)));
  const elsewhere = groupBy([...unclaimed], nameAndSize);
  const likeliest = (each: Known, fewestShared: number) =>
    elsewhere
      .get(nameAndSize(each))
      ?.filter((file) => unclaimed.has(file) && sharedFolders(each.path, file.path) >= fewestShared)
      .sort((a, b) => sharedFolders(each.path, b.path) - sharedFolders(each.path, a.path))[0];
  // Two series may each have a "01.cbz" of one size, so those that kept a folder choose first.
  match((each) => likeliest(each, 2));
  match((each) => likeliest(each, 1));
  match(
    (each) =>
      'book' in each &&
      isBlank(each.book) &&
      [atPath.get(each.path)].find((file) => file && unclaimed.has(file)),
  );
  return { located, added: [...unclaimed] };
}

/** What a complete listing of the cloud folder means for the library. */
export function reconcile(books: readonly Book[], claims: readonly Claim[], listing: readonly CloudFile[]) {
  const knownBooks = books.flatMap((book) =>
    book.cloudPath === null ? [] : { book, path: book.cloudPath, size: book.fileSize },
  );
  const knownClaims = claims.map((claim) => ({ claim, path: claim.path, size: claim.size }));
  const { located, added } = locate([...knownBooks, ...knownClaims], listing);

  const secondCopies = new Map<string, CloudFile>();
  const movedClaims: Claim[] = [];
  for (const known of knownClaims) {
    const file = located.get(known);
    if (!file) continue;
    secondCopies.set(known.claim.bookId, file);
    const claim = { ...known.claim, path: file.path, size: file.size ?? known.size };
    if (claim.path !== known.path || claim.size !== known.size) movedClaims.push(claim);
  }

  const changed = knownBooks.flatMap((known) => {
    const { id, storageState, fileHash } = known.book;
    const file = located.get(known) ?? secondCopies.get(id);
    const changes: Partial<Book> = {};
    if (storageState === (file ? 'missing' : 'cloudOnly'))
      changes.storageState = file ? 'cloudOnly' : 'missing';
    if (file && file.path !== known.path)
      Object.assign(changes, { cloudPath: file.path, folder: file.folder });
    if (file?.size && fileHash === '' && file.size !== known.size) changes.fileSize = file.size;
    return Object.keys(changes).length > 0 ? { id, changes } : [];
  });
  return { added, changed, movedClaims };
}
