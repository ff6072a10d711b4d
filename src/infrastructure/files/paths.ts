import type { BookFormat } from '@/src/engine/protocol/values';
import { newId } from '@/src/infrastructure/store/id';

import type { StoredPath } from './contract';

export const FOLDERS = {
  /** Directly imported books. */
  books: 'books',
  /** Copies from the cloud folder, which backups leave out. */
  downloads: 'downloads',
  /** The name of each entry starts with its book's id. */
  covers: 'covers',
  snapshots: 'snapshots',
  /** What lets iOS back into a picked folder. */
  grants: 'grants',
  /** Stored values that could not be read, kept as they were found. */
  damaged: 'damaged',
  /** Copies in progress. What an earlier launch left here is removed. */
  temporary: 'temporary',
} as const;

export const bookPath = (id: string, format: BookFormat): StoredPath => `${FOLDERS.books}/${id}.${format}`;

export const downloadPath = (id: string, format: BookFormat): StoredPath =>
  `${FOLDERS.downloads}/${id}.${format}`;

let launchId: string | undefined;

/** Starts the name of every temporary file of this launch. */
export const temporaryPrefix = () => (launchId ??= newId());

export const temporaryPath = (): StoredPath => `${FOLDERS.temporary}/${temporaryPrefix()}-${newId()}`;

export function splitPath(path: StoredPath): { folder: StoredPath; name: string } {
  const slash = path.lastIndexOf('/');
  return { folder: path.slice(0, Math.max(slash, 0)), name: path.slice(slash + 1) };
}
