import { isCachePath, type ImageFormat } from '@/src/engine/protocol/calls';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { opfsFile } from '@/src/shared/opfs';
import { RecentMap } from '@/src/shared/RecentMap';

export const SHOWN_AS_IS: ImageFormat[] = ['jpeg', 'png', 'gif', 'webp', 'avif'];

/** Recent files stay in memory, so their object URLs outlive an eviction or a purge. */
const HELD = { bytes: 32 * 1024 ** 2, fewest: 8, most: 500 };

const held = new RecentMap<StoredPath, { url: string; blob: Blob }>();
let heldBytes = 0;
let lastWrite: Promise<unknown> = Promise.resolve();

function release(path: StoredPath) {
  const file = held.get(path);
  if (!file) return;
  URL.revokeObjectURL(file.url);
  heldBytes -= file.blob.size;
  held.delete(path);
}

function hold(path: StoredPath, blob: Blob): string {
  const known = held.use(path);
  if (known) return known.url;
  const url = URL.createObjectURL(blob);
  held.set(path, { url, blob });
  heldBytes += blob.size;
  for (const oldest of held.keys()) {
    if (held.size <= HELD.fewest || (held.size <= HELD.most && heldBytes <= HELD.bytes)) break;
    release(oldest);
  }
  return url;
}

async function write(path: StoredPath, blob: Blob) {
  if ((await files.size(path)) === blob.size) return;
  await files.copyIn({ name: path, size: blob.size, source: blob, disposable: false }, path);
}

/** A cached file can be shown at once, before it is written. */
export function storeBlob(path: StoredPath, blob: Blob): Promise<void> {
  if (isCachePath(path)) hold(path, blob);
  const written = lastWrite.then(() => write(path, blob));
  lastWrite = Promise.allSettled([written]);
  return written;
}

export async function cachedUri(path: StoredPath, bytes: number): Promise<string | null> {
  const known = held.use(path);
  if (known) return known.url;
  await lastWrite;
  const file = await opfsFile(path);
  return file.size === bytes ? hold(path, new Blob([await file.arrayBuffer()])) : null;
}

export async function cachedBlob(path: StoredPath): Promise<Blob> {
  return held.use(path)?.blob ?? opfsFile(path);
}

export async function removeCached(path: StoredPath): Promise<void> {
  for (const heldPath of held.keys()) if (`${heldPath}/`.startsWith(`${path}/`)) release(heldPath);
  await lastWrite;
  await files.remove(path);
}
