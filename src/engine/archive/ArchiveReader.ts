import type { ByteRange } from '../byteSource';

/** A file in an archive. Plain JSON, so that a list of them can be cached in place of a second listing. */
export interface ArchiveEntry {
  /** With forward slashes. It is only ever sorted and shown, never used as a path. */
  name: string;
  /** Unpacked bytes. */
  size: number;
  /** Why the entry cannot be unpacked, when its header already tells. */
  refusal: 'password' | 'unsupported-compression' | null;
}

/** Rejects only with an EngineError. */
export interface ArchiveReader<Entry extends ArchiveEntry = ArchiveEntry> {
  /** Files only, in the archive's own order. */
  readonly entries: readonly Entry[];
  /** A solid archive is cheap to read only in the order of `entries`. */
  readonly solid: boolean;
  read(entry: Entry): Promise<Uint8Array>;
  /** At least the first `length` bytes, as cheaply as the format allows. */
  readStart(entry: Entry, length: number): Promise<Uint8Array>;
  isStored(entry: Entry): boolean;
  /** The archive's own comment. */
  comment?(): Promise<string>;
  /** Where the entry lies in the book, if it is stored as it is. */
  storedRange(entry: Entry): Promise<ByteRange | null>;
  close(): void;
}
