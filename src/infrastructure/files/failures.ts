import { logged } from '@/src/shared/log';

import { FileError, type CopyOptions, type FileStore } from './contract';

const DISK_FULL = /ENOSPC|no space left|enough space|out of space|is full|quota/i;

export function toFileError(error: unknown): FileError {
  if (error instanceof FileError) return error;
  const detail = String(error);
  return new FileError(DISK_FULL.test(detail) ? 'disk-full' : 'unreadable', detail);
}

export function stopIfCancelled({ signal }: CopyOptions) {
  if (signal?.aborted) throw new FileError('cancelled');
}

export function checkCopiedSize(copied: number, expected: number | null) {
  if (expected !== null && copied !== expected)
    throw new FileError('incomplete', `Copied ${copied} of ${expected} bytes`);
}

const guarded =
  <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
  (...args: Args) =>
    call(...args).catch((error: unknown) => Promise.reject(toFileError(error)));

/** Gives a platform's store the contract's failures: always a FileError, and no partial copy. */
export function withFileErrors(store: FileStore): FileStore {
  return {
    size: guarded(store.size),
    list: guarded(store.list),
    remove: guarded(store.remove),
    move: guarded(store.move),
    readText: guarded(store.readText),
    writeText: guarded(store.writeText),
    readStart: guarded(store.readStart),
    uri: guarded(store.uri),
    async copyIn(file, to, options = {}) {
      try {
        stopIfCancelled(options);
        return await store.copyIn(file, to, options);
      } catch (error) {
        await store.remove(to).catch(logged('Removing a partial copy'));
        throw toFileError(error);
      }
    },
  };
}
