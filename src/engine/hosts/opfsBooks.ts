import { opfsHandle } from '../../shared/opfs';
import { EngineError } from '../protocol/errors';

interface SyncAccess {
  read(target: Uint8Array, options: { at: number }): number;
  close(): void;
}

type WorkerFileHandle = FileSystemFileHandle & {
  createSyncAccessHandle(options: { mode: 'read-only' }): Promise<SyncAccess>;
};

const locks = new Set<() => void>();

/** A file cannot be moved or removed while it is open for reading, so none stays open once the app may act. */
export function unlockBooks(): void {
  locks.forEach((unlock) => unlock());
  locks.clear();
}

function failure(error: unknown): never {
  const gone = error instanceof DOMException && error.name === 'NotFoundError';
  throw new EngineError(gone ? 'file-gone' : 'storage-failed', String(error));
}

/** Reads through a synchronous handle. A read of a Blob takes a millisecond, and a listing makes hundreds. */
export async function openOpfsBook(path: string) {
  const handle = (await opfsHandle(path).catch(failure)) as WorkerFileHandle;
  const { size } = await handle.getFile().catch(failure);
  let access: SyncAccess | null = null;
  let opening: Promise<void> | null = null;

  async function lock() {
    const opened = (access = await handle.createSyncAccessHandle({ mode: 'read-only' }).catch(failure));
    locks.add(() => {
      access = null;
      opened.close();
    });
  }

  return {
    size,
    async read(offset: number, length: number): Promise<Uint8Array> {
      while (!access) await (opening ??= lock().finally(() => (opening = null)));
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      return bytes.length === 0 ? bytes : bytes.subarray(0, access.read(bytes, { at: offset }));
    },
  };
}
