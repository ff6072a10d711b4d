import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { zipSync } from 'fflate';

import { openArchive } from '@/src/engine/archive/openArchive';
import { rarPieces } from '@/tests/support/rarWriter';

export const loadAsset = (name) => readFile(path.join('node_modules/node-unrar-js/esm/js', name));

/** A book in memory that counts what is read from it. */
export function memorySource(bytes) {
  const source = {
    size: bytes.length,
    reads: 0,
    bytesRead: 0,
    async read(offset, length) {
      const part = new Uint8Array(bytes.subarray(offset, offset + length));
      source.reads++;
      source.bytesRead += part.length;
      return part;
    },
  };
  return source;
}

export async function open(bytes, cachedEntries?) {
  const source = memorySource(bytes);
  const reader = await openArchive(source, bytes[0] === 0x52 ? 'cbr' : 'cbz', loadAsset, cachedEntries);
  return { reader, source };
}

/** Bytes that no packer can shrink, the same for the same seed. */
export function noise(length, seed = 0) {
  return new Uint8Array(createHash('shake128', { outputLength: length }).update(String(seed)).digest());
}

export function digest(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function pack(kind, files, options = {}) {
  const [format, packing] = kind.split(' ');
  if (format === 'rar') return Buffer.concat([...rarPieces(files, { packing, ...options })]);
  const contents = Object.fromEntries(files.map(({ name, data }) => [name, data]));
  return Buffer.from(zipSync(contents, { level: packing === 'stored' ? 0 : 1 }));
}

/** An ArchiveReader over a plain folder of images. */
export async function openFolder(folder) {
  const entries = [];
  for (const name of await readdir(folder, { recursive: true })) {
    const file = await stat(path.join(folder, name));
    if (file.isFile()) entries.push({ name: name.replaceAll(path.sep, '/'), size: file.size, refusal: null });
  }
  const read = (entry) => readFile(path.join(folder, entry.name));
  return { entries, solid: false, read, readStart: read, storedRange: async () => null, close() {} };
}
