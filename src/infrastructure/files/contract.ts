/**
 * A path relative to the app's folder, which may move between launches. Paths under `cache/` lie in the
 * system's cache folder and may vanish at any moment. Segments are ours: never a name from a user or a book.
 */
export type StoredPath = string;

/** A file that is not in the app's folder yet: picked, shared, dropped or in the cloud folder. */
export interface OutsideFile {
  name: string;
  /** Null when the provider does not say. */
  size: number | null;
  /** A file:// or content:// URI on a phone, the file itself in a browser. */
  source: string | Blob;
  /** The system made this copy for us, so it is moved rather than copied. */
  disposable: boolean;
}

export interface CopyOptions {
  signal?: AbortSignal;
  onProgress?: (copiedBytes: number) => void;
}

export type FileErrorCode = 'disk-full' | 'unreadable' | 'incomplete' | 'cancelled';

export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    detail: string = code,
  ) {
    super(detail);
    this.name = 'FileError';
  }
}

/** Parent folders are made as needed. Calls reject with a FileError. */
export interface FileStore {
  /** Null when there is no such file. */
  size(path: StoredPath): Promise<number | null>;
  /** The names in a folder; none when it does not exist. */
  list(folder: StoredPath): Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: StoredPath): Promise<void>;
  move(from: StoredPath, to: StoredPath): Promise<void>;
  readText(path: StoredPath): Promise<string | null>;
  writeText(path: StoredPath, text: string): Promise<void>;
  /** Shorter than `length` only at the end of the file. */
  readBytes(path: StoredPath, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Writes a file piece by piece, so that it need not fit in memory. */
  writeBytes(
    path: StoredPath,
    fill: (append: (bytes: Uint8Array<ArrayBuffer>) => Promise<void>) => Promise<void>,
  ): Promise<void>;
  freeBytes(): Promise<number>;
  /** Copies, checks the size and returns it. A failure leaves nothing at `to`. */
  copyIn(file: OutsideFile, to: StoredPath, options?: CopyOptions): Promise<number>;
  /** A URI that images and the share sheet accept. */
  uri(path: StoredPath): Promise<string>;
}
