import { Platform } from 'react-native';

import type { ImageFormat } from '@/src/engine/protocol/calls';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';

const EVERYWHERE: ImageFormat[] = ['jpeg', 'png', 'gif', 'webp', 'avif'];

/** The formats that image views decode on every supported version of this system. */
export const SHOWN_AS_IS: ImageFormat[] = Platform.OS === 'ios' ? [...EVERYWHERE, 'heif'] : EVERYWHERE;

export async function cachedUri(path: StoredPath, bytes: number): Promise<string | null> {
  return (await files.size(path)) === bytes ? files.uri(path) : null;
}

export const removeCached = (path: StoredPath) => files.remove(path);
