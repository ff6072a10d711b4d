import { isCachePath } from '@/src/engine/protocol/calls';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { nullIfAbsent, opfsFile } from '@/src/shared/opfs';
import { RecentMap } from '@/src/shared/RecentMap';
import { createLock } from '@/src/shared/slots';

/** Recent files stay in memory, so that they outlive an eviction or a purge. */
const HELD = { bytes: 32 * 1024 ** 2, fewest: 8, most: 500 };

const held = new RecentMap<StoredPath, Blob>();
const afterWrites = createLock();
let heldBytes = 0;

function release(path: StoredPath) {
  heldBytes -= held.get(path)?.size ?? 0;
  held.delete(path);
}

function hold(path: StoredPath, blob: Blob) {
  if (held.use(path)) return;
  held.set(path, blob);
  heldBytes += blob.size;
  for (const oldest of held.keys()) {
    if (held.size <= HELD.fewest || (held.size <= HELD.most && heldBytes <= HELD.bytes)) break;
    release(oldest);
  }
}

/** A cached file can be shown at once, before it is written. */
export function storeBlob(path: StoredPath, blob: Blob): Promise<void> {
  if (isCachePath(path)) hold(path, blob);
  return afterWrites(async () => {
    if ((await files.size(path)) === blob.size) return;
    await files.copyIn({ name: path, size: blob.size, source: blob, disposable: false }, path);
  });
}

export async function cachedBlob(path: StoredPath): Promise<Blob> {
  return held.use(path) ?? afterWrites(() => opfsFile(path));
}

export async function holdIfWhole(path: StoredPath, bytes: number): Promise<boolean> {
  if (held.use(path)) return true;
  const file = await cachedBlob(path).catch(nullIfAbsent);
  if (file?.size === bytes) hold(path, new Blob([await file.arrayBuffer()]));
  return file?.size === bytes;
}

export function removeBlobs(path: StoredPath): Promise<void> {
  for (const heldPath of held.keys()) if (`${heldPath}/`.startsWith(`${path}/`)) release(heldPath);
  return afterWrites(() => files.remove(path));
}
