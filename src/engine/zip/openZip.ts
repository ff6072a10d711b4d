import { Uint8ArrayWriter } from '@zip.js/zip.js/index-native.js';

import type { ArchiveReader } from '../archive/ArchiveReader';
import { checkReadable, failingAs, verified } from '../archive/guards';
import { readAhead, viewOf } from '../archive/readAhead';
import type { ByteRange, ByteSource } from '../byteSource';
import { EngineError } from '../protocol/errors';
import { listZip, METHOD, zipFiles, type ZipEntry } from './directory';
import { inflate } from './inflate';

const LOCAL_SIGNATURE = 0x04034b50;
const LOCAL_HEADER_BYTES = 30;
/** Covers a local header's name and extra field, so that header and data come in one read. */
const HEADER_ALLOWANCE = 1024;
/** One deflate block of raw bytes, which yields nothing until all of it is there. */
const BLOCK_ALLOWANCE = 64 * 1024;

const isStored = ({ method, size, packedSize }: ZipEntry) => method === METHOD.stored && packedSize === size;

export async function openZip(
  source: ByteSource,
  cachedEntries?: readonly ZipEntry[],
): Promise<ArchiveReader<ZipEntry>> {
  let listing: ReturnType<typeof listZip> | undefined;
  const list = () => (listing ??= listZip(source));
  const entries = cachedEntries ?? (await list()).entries;
  const dataOffsets = new Map<number, number>();
  let libraryFiles: ReturnType<typeof zipFiles> | undefined;

  async function packedRange(from: ByteSource, entry: ZipEntry): Promise<ByteRange> {
    let offset = dataOffsets.get(entry.headerOffset);
    if (offset === undefined) {
      const header = viewOf(await from.read(entry.headerOffset, LOCAL_HEADER_BYTES));
      if (header.getUint32(0, true) !== LOCAL_SIGNATURE) throw new Error('No local header');
      offset =
        entry.headerOffset + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
      dataOffsets.set(entry.headerOffset, offset);
    }
    if (offset + entry.packedSize > source.size) throw new Error('The entry ends past the file');
    return { offset, length: entry.packedSize };
  }

  /** Windows writes Deflate64 into archives over 2 GB, and fflate does not read it. */
  async function inflate64(entry: ZipEntry): Promise<Uint8Array> {
    libraryFiles ??= zipFiles(source);
    const file = (await libraryFiles).files.find(({ offset }) => offset === entry.headerOffset);
    if (!file) throw new Error('The entry is not in the directory');
    return file.getData(new Uint8ArrayWriter());
  }

  async function unpack(entry: ZipEntry, length: number): Promise<Uint8Array> {
    checkReadable(entry);
    if (entry.method === METHOD.deflate64) return inflate64(entry);
    const expected = entry.method === METHOD.stored ? length : length + BLOCK_ALLOWANCE;
    const from = readAhead(source, HEADER_ALLOWANCE + Math.min(entry.packedSize, expected));
    const packed = await packedRange(from, entry);
    return entry.method === METHOD.stored ? from.read(packed.offset, length) : inflate(from, packed, length);
  }

  return {
    entries,
    solid: false,
    isStored,
    comment: async () => (await list()).comment,
    read: (entry) => failingAs('bad-page', async () => verified(await unpack(entry, entry.size), entry)),
    readStart: (entry, length) => failingAs('bad-page', () => unpack(entry, Math.min(length, entry.size))),
    storedRange: (entry) =>
      failingAs('bad-page', async () => {
        if (entry.refusal) throw new EngineError(entry.refusal);
        return isStored(entry) ? packedRange(readAhead(source, 0), entry) : null;
      }),
    close() {},
  };
}
