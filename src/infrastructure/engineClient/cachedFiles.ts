import { Platform } from 'react-native';

import type { ImageFormat } from '@/src/engine/protocol/calls';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';

const EVERYWHERE: ImageFormat[] = ['jpeg', 'png', 'gif', 'webp', 'avif'];

/** The formats that image views decode on every supported version of this system. */
export const SHOWN_AS_IS: ImageFormat[] = Platform.OS === 'ios' ? [...EVERYWHERE, 'heif'] : EVERYWHERE;

export const isCachedWhole = async (path: StoredPath, bytes: number | null): Promise<boolean> =>
  bytes !== null && (await files.size(path)) === bytes;

export const removeCached = (path: StoredPath) => files.remove(path);
