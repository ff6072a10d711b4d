import { files } from '@/src/infrastructure/files/files';

import { cachedUri, removeCached } from './cachedFiles';
import { createPageCache } from './createPageCache';

const PAGE_CACHE_BYTES = 512 * 1024 ** 2;
const READY = { books: 2, files: 6 };

export const pageCache = createPageCache({ ...files, remove: removeCached }, PAGE_CACHE_BYTES);

/** A URI for a cached file, or null if it has vanished or was cut short. */
export async function pictureUri(path: string): Promise<string | null> {
  const bytes = await pageCache.fileBytes(path);
  return bytes === null ? null : cachedUri(path, bytes).catch(() => null);
}

/** Readies the latest pages of the books read last, which are the likeliest to be opened next. */
export async function preloadRecentPages(): Promise<void> {
  for (const folder of (await pageCache.preload()).slice(-READY.books)) {
    const names = [...(await pageCache.book(folder)).files.keys()];
    for (const name of names.slice(-READY.files)) await pictureUri(`${folder}/${name}`);
  }
}
