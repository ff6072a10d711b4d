import { files } from '@/src/infrastructure/files/files';

import { cachedUri, removeCached } from './cachedFiles';
import { createPageCache } from './createPageCache';

const PAGE_CACHE_BYTES = 512 * 1024 ** 2;

export const pageCache = createPageCache({ ...files, remove: removeCached }, PAGE_CACHE_BYTES);

/** A URI for a cached file, or null if it has vanished or was cut short. */
export async function pictureUri(path: string): Promise<string | null> {
  const bytes = await pageCache.fileBytes(path);
  return bytes === null ? null : cachedUri(path, bytes).catch(() => null);
}
