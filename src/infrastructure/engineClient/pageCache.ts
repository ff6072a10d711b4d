import { isCachePath } from '@/src/engine/protocol/calls';
import { engineErrorCode } from '@/src/engine/protocol/errors';
import { toFileError } from '@/src/infrastructure/files/failures';
import { files } from '@/src/infrastructure/files/files';
import { logged } from '@/src/shared/log';

import { isCachedWhole, removeCached } from './cachedFiles';
import { createPageCache } from './createPageCache';

const PAGE_CACHE_BYTES = 512 * 1024 ** 2;

export const pageCache = createPageCache({ ...files, remove: removeCached }, PAGE_CACHE_BYTES);

/** False for a file that has vanished or was cut short. */
export async function isCached(path: string): Promise<boolean> {
  if (!isCachePath(path)) return false;
  return isCachedWhole(path, await pageCache.fileBytes(path)).catch(logged('Checking the page cache', false));
}

/** On a full disk the page cache gives way, and the write is tried once more. */
export async function makingRoom<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (engineErrorCode(error) !== 'disk-full' && toFileError(error).code !== 'disk-full') throw error;
    await pageCache.clear();
    return write();
  }
}
