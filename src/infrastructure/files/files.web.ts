import { logged } from '@/src/shared/log';
import { nullIfAbsent, opfsFile, opfsFolder, opfsHandle } from '@/src/shared/opfs';

import { FileError, type FileStore, type StoredPath } from './contract';
import { checkCopiedSize, stopIfCancelled, withFileErrors } from './failures';
import { splitPath } from './paths';

declare global {
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

/** The browser copies each slice itself, so the size only sets how often progress and Cancel are heard. */
const SLICE_BYTES = 32 * 1024 * 1024;

const objectUrls = new Map<StoredPath, { version: string; url: string }>();

function revokeUrl(path: StoredPath) {
  const known = objectUrls.get(path);
  if (known) URL.revokeObjectURL(known.url);
  objectUrls.delete(path);
}

async function write(path: StoredPath, fill: (stream: FileSystemWritableFileStream) => Promise<void>) {
  const handle = await opfsHandle(path, true);
  const stream = await handle.createWritable();
  try {
    await fill(stream);
    await stream.close();
  } catch (error) {
    await stream.abort().catch(logged('Abandoning a write'));
    throw error;
  }
  return handle;
}

export const files: FileStore = withFileErrors({
  size: (path) => opfsFile(path).then(({ size }) => size, nullIfAbsent),

  async list(path) {
    const folder = await opfsFolder(path).catch(nullIfAbsent);
    return folder ? Array.fromAsync(folder.keys()) : [];
  },

  async remove(path) {
    const { folder, name } = splitPath(path);
    revokeUrl(path);
    await opfsFolder(folder)
      .then((parent) => parent.removeEntry(name, { recursive: true }))
      .catch(nullIfAbsent);
  },

  async move(from, to) {
    const { folder, name } = splitPath(to);
    const [handle, parent] = await Promise.all([opfsHandle(from), opfsFolder(folder, true)]);
    await handle.move(parent, name);
    revokeUrl(from);
  },

  readText: (path) => opfsFile(path).then((file) => file.text(), nullIfAbsent),

  async writeText(path, text) {
    await write(path, (stream) => stream.write(text));
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async writeBytes(path, fill) {
    await write(path, (stream) => fill((bytes) => stream.write(bytes)));
  },

  readBytes: async (path, offset, length) =>
    new Uint8Array(await (await opfsFile(path)).slice(offset, offset + length).arrayBuffer()),

  async copyIn({ source, size }, to, options = {}) {
    if (typeof source === 'string') throw new FileError('unreadable', 'A browser reads files as blobs');
    const handle = await write(to, async (stream) => {
      for (let start = 0; start < source.size; start += SLICE_BYTES) {
        await stream.write(source.slice(start, start + SLICE_BYTES));
        options.onProgress?.(Math.min(start + SLICE_BYTES, source.size));
        stopIfCancelled(options);
      }
    });
    const copy = await handle.getFile();
    checkCopiedSize(copy.size, size);
    return copy.size;
  },

  async uri(path) {
    const file = await opfsFile(path);
    // An object URL dies when its file is rewritten, which the engine's worker may do unseen.
    const version = `${file.lastModified}:${file.size}`;
    const known = objectUrls.get(path);
    if (known?.version === version) return known.url;
    revokeUrl(path);
    const url = URL.createObjectURL(file);
    objectUrls.set(path, { version, url });
    return url;
  },
});
