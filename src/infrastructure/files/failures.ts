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

/** Rejects as soon as the copy is cancelled, though native work that cannot be stopped runs on. */
export function unlessCancelled<Result>(work: Promise<Result>, { signal }: CopyOptions): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = () => reject(new FileError('cancelled'));
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
  });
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
    readBytes: guarded(store.readBytes),
    writeBytes: guarded(store.writeBytes),
    freeBytes: guarded(store.freeBytes),
    uri: guarded(store.uri),
    async copyIn(file, to, options = {}) {
      try {
        stopIfCancelled(options);
        return await store.copyIn(file, to, options);
      } catch (error) {
        await store.remove(to).catch(logged('Removing a partial copy'));
        const failure = toFileError(error);
        // Systems have many words for a full disk, in many languages.
        const fits = failure.code === 'cancelled' || (file.size ?? 0) < (await store.freeBytes());
        throw fits ? failure : new FileError('disk-full', failure.message);
      }
    },
  };
}
