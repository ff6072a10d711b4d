import type { BookFormat } from '@/src/engine/protocol/values';

export interface CloudFile {
  /** Relative to the cloud folder, with `/` between names. It is an identity, and never a local path. */
  path: string;
  name: string;
  /** As a book's record holds it. */
  folder: string | null;
  format: BookFormat;
  /** Null when the provider does not say. */
  size: number | null;
}

/** The app only ever reads from it. */
export interface CloudFolder {
  /** Every book in the folder and its subfolders. It rejects rather than give part of them. */
  list(): Promise<CloudFile[]>;
  /** Copies a file into the app's temporary folder. A failure leaves nothing there. */
  download(
    path: string,
    onProgress: (copiedBytes: number) => void,
    signal?: AbortSignal,
  ): Promise<{ path: string; size: number }>;
  exists(path: string): Promise<boolean>;
}

/** The system no longer lets the app read the folder, so the user must choose it again. */
export class GrantLapsedError extends Error {
  constructor() {
    super('Access to the cloud folder has lapsed');
    this.name = 'GrantLapsedError';
  }
}
