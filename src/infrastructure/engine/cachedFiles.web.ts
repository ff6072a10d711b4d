import type { ImageFormat } from '@/src/engine/protocol/calls';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { opfsFile } from '@/src/shared/opfs';
import { RecentMap } from '@/src/shared/RecentMap';

export const SHOWN_AS_IS: ImageFormat[] = ['jpeg', 'png', 'gif', 'webp', 'avif'];

/** Recent files stay in memory behind their object URLs. The fewest covers a strip's slices or a few spreads. */
const HELD = { bytes: 32 * 1024 ** 2, fewest: 24, most: 500 };
const MAX_UNWRITTEN_BYTES = 16 * 1024 ** 2;

const held = new RecentMap<StoredPath, { blob: Blob; url: string | null }>();
let heldBytes = 0;
let unwrittenBytes = 0;
let lastWrite: Promise<unknown> = Promise.resolve();

function release(path: StoredPath) {
  const file = held.get(path);
  if (!file) return;
  if (file.url) URL.revokeObjectURL(file.url);
  heldBytes -= file.blob.size;
  held.delete(path);
}

function hold(path: StoredPath, blob: Blob) {
  const known = held.use(path);
  if (known) return known;
  const file = { blob, url: null };
  held.set(path, file);
  heldBytes += blob.size;
  for (const oldest of held.keys()) {
    if (held.size <= HELD.fewest || (held.size <= HELD.most && heldBytes <= HELD.bytes)) break;
    release(oldest);
  }
  return file;
}

export const writeBlob = (path: StoredPath, blob: Blob) =>
  files.copyIn({ name: path, size: blob.size, source: blob, disposable: false }, path);

/** Makes the file readable at once and writes it later, unless the disk has fallen far behind. */
export async function storeCached(path: StoredPath, blob: Blob): Promise<void> {
  hold(path, blob);
  const earlierWrites = lastWrite;
  const behind = unwrittenBytes > MAX_UNWRITTEN_BYTES;
  unwrittenBytes += blob.size;
  // A file that cannot be written is only missing from the cache later.
  lastWrite = Promise.allSettled([earlierWrites.then(() => writeBlob(path, blob))]).then(() => {
    unwrittenBytes -= blob.size;
  });
  if (behind) await earlierWrites;
}

export async function cachedBlob(path: StoredPath, bytes: number): Promise<Blob | null> {
  const known = held.use(path);
  if (known) return known.blob;
  await lastWrite;
  const file = await opfsFile(path).catch(() => null);
  return file?.size === bytes ? file : null;
}

export async function cachedUri(path: StoredPath, bytes: number): Promise<string | null> {
  const blob = await cachedBlob(path, bytes);
  if (!blob) return null;
  const file = hold(path, blob);
  // A blob that reads from a file dies with it, and a purge or an eviction may take that file at any time.
  if (
    await file.blob
      .slice(0, 1)
      .arrayBuffer()
      .then(
        () => true,
        () => false,
      )
  )
    return (file.url ??= URL.createObjectURL(file.blob));
  release(path);
  return null;
}

export async function removeCached(path: StoredPath): Promise<void> {
  for (const heldPath of held.keys()) if (`${heldPath}/`.startsWith(`${path}/`)) release(heldPath);
  await lastWrite;
  await files.remove(path);
}
