import type { ImageFormat } from '@/src/engine/protocol/calls';
import type { StoredPath } from '@/src/infrastructure/files/contract';

import { holdIfWhole, removeBlobs } from './cachedBlobs.web';
import { isDrawn } from './pageBitmaps.web';

export const SHOWN_AS_IS: ImageFormat[] = ['jpeg', 'png', 'gif', 'webp', 'avif', 'bmp'];

export const isCachedWhole = async (path: StoredPath, bytes: number | null): Promise<boolean> =>
  isDrawn(path) || (bytes !== null && (await holdIfWhole(path, bytes)));

export const removeCached = removeBlobs;
