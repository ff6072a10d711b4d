import CRC32 from 'crc-32';

import { EngineError, type EngineErrorCode } from '../protocol/errors';
import { LIMITS } from '../protocol/limits';
import type { ArchiveEntry } from './ArchiveReader';

/** Leaves room for a folder and a macOS stub beside each page of the longest book. */
const MAX_ENTRIES = LIMITS.pages * 4;

export function checkEntryCount(count: number): void {
  if (count > MAX_ENTRIES) throw new EngineError('too-many-pages');
}

export function refusalOf(encrypted: boolean, supported: boolean): ArchiveEntry['refusal'] {
  if (encrypted) return 'password';
  return supported ? null : 'unsupported-compression';
}

export function checkReadable(entry: ArchiveEntry): void {
  if (entry.refusal) throw new EngineError(entry.refusal);
  if (entry.size > LIMITS.pageBytes) throw new EngineError('page-too-large');
}

export function crc32(bytes: Uint8Array): number {
  return CRC32.buf(bytes) >>> 0;
}

/** The bytes, if they are whole. A null `crc` means that the archive holds none. */
export function verified(bytes: Uint8Array, entry: { size: number; crc: number | null }): Uint8Array {
  if (bytes.length !== entry.size || (entry.crc !== null && crc32(bytes) !== entry.crc)) {
    throw new EngineError('bad-page', 'The entry does not match its checksum');
  }
  return bytes;
}

/** Runs `work`, and gives `code` to any failure that has no cause of its own yet. */
export async function failingAs<Result>(code: EngineErrorCode, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof EngineError ? error : new EngineError(code, String(error));
  }
}
