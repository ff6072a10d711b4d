import type { Book } from '@/src/features/books/domain/book';
import { compareKeys } from '@/src/shared/text';

import type { CloudFile } from './cloudFolder';

export const MEGABYTE = 1024 * 1024;

/** What counts against the cache limit. A directly imported file never does. */
export const isDownload = (book: Book) => book.storageState === 'local' && !book.importedDirectly;

export const totalSize = (books: readonly Book[]) => books.reduce((sum, { fileSize }) => sum + fileSize, 0);

/** The books that could be downloaded again as they are. Any other may be the last copy. */
export function stillInCloud(books: readonly Book[], listing: readonly CloudFile[]): Book[] {
  const sizes = new Map<string | null, number | null>(listing.map(({ path, size }) => [path, size]));
  return books.filter(
    ({ cloudPath, fileSize }) => sizes.has(cloudPath) && (sizes.get(cloudPath) ?? fileSize) === fileSize,
  );
}

/** The least recently opened or downloaded books that together free `excess` bytes, or all of them if they cannot. */
export function chooseEvictions(candidates: readonly Book[], excess: number): Book[] {
  const lastUse = ({ openedAt, downloadedAt, addedAt }: Book) => {
    const opened = openedAt ?? addedAt;
    return downloadedAt && downloadedAt > opened ? downloadedAt : opened;
  };
  const chosen: Book[] = [];
  let freed = 0;
  for (const book of [...candidates].sort((a, b) => compareKeys(lastUse(a), lastUse(b)))) {
    if (freed >= excess) break;
    chosen.push(book);
    freed += book.fileSize;
  }
  return chosen;
}
