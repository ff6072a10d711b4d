import {
  ERR_ENCRYPTED_CENTRAL_DIRECTORY,
  ERR_SPLIT_ZIP_FILE,
  Reader,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js/index-native.js';

import type { ArchiveEntry } from '../archive/ArchiveReader';
import { checkEntryCount, refusalOf } from '../archive/guards';
import { legacyNameDecoder, withForwardSlashes } from '../archive/names';
import type { ByteSource } from '../byteSource';
import { EngineError } from '../protocol/errors';

export const METHOD = { stored: 0, deflate: 8, deflate64: 9 };

export interface ZipEntry extends ArchiveEntry {
  headerOffset: number;
  packedSize: number;
  method: number;
  crc: number | null;
}

/** Holds the end record with the longest comment, and with it the whole directory of most books. */
const TAIL_BYTES = 22 + 0xffff;
const MAX_DIRECTORY_BYTES = 32 * 1024 ** 2;
const MAX_TRAILING_BYTES = 1024 ** 2;

class SourceReader extends Reader<ByteSource> {
  private tail?: Promise<Uint8Array>;

  constructor(private readonly source: ByteSource) {
    super(source);
    this.size = source.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    if (offset >= this.size) return new Uint8Array(0);
    const tailStart = Math.max(0, this.size - TAIL_BYTES);
    if (offset >= tailStart) {
      this.tail ??= this.source.read(tailStart, this.size - tailStart);
      return (await this.tail).slice(offset - tailStart, offset - tailStart + length);
    }
    const available = Math.min(length, this.size - offset);
    if (available > MAX_DIRECTORY_BYTES) throw new EngineError('too-many-pages');
    return this.source.read(offset, available);
  }
}

export async function zipFiles(source: ByteSource): Promise<{ files: FileEntry[]; comment: string }> {
  const zip = new ZipReader(new SourceReader(source), {
    strictness: 'tolerant',
    maxAppendedDataSize: MAX_TRAILING_BYTES,
    useWebWorkers: false,
  });
  const files: FileEntry[] = [];
  let count = 0;
  try {
    for await (const entry of zip.getEntriesGenerator()) {
      checkEntryCount(++count);
      if (!entry.directory && !entry.symlink) files.push(entry);
    }
  } catch (error) {
    const message = error instanceof Error ? error.message : '';
    if (message === ERR_SPLIT_ZIP_FILE) throw new EngineError('multi-volume');
    if (message === ERR_ENCRYPTED_CENTRAL_DIRECTORY) throw new EngineError('password');
    throw error;
  }
  return { files, comment: new TextDecoder().decode(zip.comment) };
}

export async function listZip(source: ByteSource): Promise<{ entries: ZipEntry[]; comment: string }> {
  const { files, comment } = await zipFiles(source);
  const decode = legacyNameDecoder(
    files.filter((file) => !file.filenameUTF8).map((file) => file.rawFilename),
  );
  const entries = files.map((file) => ({
    name: withForwardSlashes(file.filenameUTF8 ? file.filename : decode(file.rawFilename)),
    size: file.uncompressedSize,
    refusal: refusalOf(file.encrypted, Object.values(METHOD).includes(file.compressionMethod)),
    headerOffset: file.offset,
    packedSize: file.compressedSize,
    method: file.compressionMethod,
    crc: file.crc32 ?? null,
  }));
  return { entries, comment };
}
