import { booksChanged, selectBook } from '@/src/features/books/data/booksSlice';
import type { StorageState } from '@/src/features/books/domain/book';
import { FileError } from '@/src/infrastructure/files/contract';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { toFileError, unlessCancelled } from '@/src/infrastructure/files/failures';
import { folderAccess } from '@/src/infrastructure/files/folderAccess';
import { isSurelyOffline, seemsOffline } from '@/src/infrastructure/network/connection';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { logError, logged } from '@/src/shared/log';

import { GrantLapsedError, type CloudFolder } from '../domain/cloudFolder';
import { trimCache } from './cache';
import { cloudEvents, type DownloadFailure } from './cloudEvents';
import { scanStatusSet } from './cloudSlice';
import { keepDownload } from './keepDownload';

export type DownloadResult = 'done' | 'cancelled' | DownloadFailure;

const running = new Map<string, { stop: AbortController; result: Promise<DownloadResult> }>();

const moveState =
  (id: string, from: StorageState, storageState: StorageState): AppThunk =>
  (dispatch, getState) => {
    if (selectBook(getState(), id)?.storageState === from)
      dispatch(booksChanged([{ id, changes: { storageState } }]));
  };

async function explain(error: unknown, folder: CloudFolder, cloudPath: string): Promise<DownloadFailure> {
  if (error instanceof GrantLapsedError) return 'lapsed';
  if (toFileError(error).code === 'disk-full') return 'disk-full';
  if (await seemsOffline()) return 'offline';
  return (await folder.exists(cloudPath).catch(logged('Looking for a cloud file', true)))
    ? 'refused'
    : 'gone';
}

const transfer =
  (
    folder: CloudFolder,
    bookId: string,
    cloudPath: string,
    signal: AbortSignal,
  ): AppThunk<Promise<DownloadResult>> =>
  async (dispatch, getState) => {
    if (!folderAccess.failsWhenOffline && (await isSurelyOffline())) return 'offline';
    dispatch(moveState(bookId, 'cloudOnly', 'downloading'));
    let copy;
    try {
      const downloading = folder.download(
        cloudPath,
        (bytes) => cloudEvents.emit('progress', bookId, bytes),
        signal,
      );
      // A provider may hang anywhere, and hand the file over long after Cancel.
      copy = await unlessCancelled(
        downloading.then(async (made) => (signal.aborted ? discardFile(made.path).then(() => made) : made)),
        { signal },
      );
      // With no size to check against, an empty copy is how a provider's silent refusal looks.
      if (copy.size === 0) throw new FileError('incomplete');
      const keptId = await dispatch(keepDownload(bookId, copy));
      if (keptId === null) return 'cancelled';
      void dispatch(trimCache(folder, keptId));
      return selectBook(getState(), bookId)?.storageState === 'missing' ? 'replaced' : 'done';
    } catch (error) {
      logError('Downloading a book', error);
      if (copy) await discardFile(copy.path);
      const result = signal.aborted ? 'cancelled' : await explain(error, folder, cloudPath);
      dispatch(moveState(bookId, 'downloading', result === 'gone' ? 'missing' : 'cloudOnly'));
      if (result === 'lapsed') dispatch(scanStatusSet('lapsed'));
      return result;
    }
  };

/** Downloads a cloud book, or joins its running download. It never rejects. */
export const downloadBook =
  (folder: CloudFolder, bookId: string): AppThunk<Promise<DownloadResult>> =>
  async (dispatch, getState) => {
    const current = running.get(bookId);
    if (current && !current.stop.signal.aborted) return current.result;
    // A cancelled download may still be winding down.
    if (current) return current.result.then(() => dispatch(downloadBook(folder, bookId)));
    const book = selectBook(getState(), bookId);
    if (book?.storageState !== 'cloudOnly' || book.cloudPath === null) return 'cancelled';

    const stop = new AbortController();
    const result = dispatch(transfer(folder, bookId, book.cloudPath, stop.signal));
    running.set(bookId, { stop, result });
    const ending = await result;
    running.delete(bookId);
    if (ending !== 'done' && ending !== 'cancelled') cloudEvents.emit('failed', bookId, ending);
    return ending;
  };

export function cancelDownload(bookId: string) {
  running.get(bookId)?.stop.abort();
}
