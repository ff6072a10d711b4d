import type { Size } from '@/src/engine/protocol/values';
import type { StoredPath } from '@/src/infrastructure/files/contract';

import type { PagePicture } from './contract';

// A phone's image views read every picture from its file, and decode it for their own size.

export const isDrawn = (_path: StoredPath): boolean => false;

export function decodeAhead(_picture: PagePicture, _box: Size): void {}
