import { logged } from '@/src/shared/log';

import type { StoredPath } from './contract';
import { files } from './files';

/** For a leftover, which is no reason to fail if it will not go. */
export const discardFile = (path: StoredPath): Promise<void> =>
  files.remove(path).catch(logged('Removing a leftover file'));
