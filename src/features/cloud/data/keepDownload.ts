import { bookmarks, highlights } from '@/src/features/annotations/data/annotationSlices';
import { booksChanged, booksRemoved, selectAllBooks, selectBook } from '@/src/features/books/data/booksSlice';
import { coverFolder } from '@/src/features/books/data/coversSlice';
import { readerSettingsSaved, selectOwnReaderSettings } from '@/src/features/books/data/readerSettingsSlice';
import type { Book } from '@/src/features/books/domain/book';
import { examineBook } from '@/src/features/importing/data/examine';
import { identifyFile } from '@/src/features/importing/data/identify';
import { leaveOutOfBackups } from '@/src/infrastructure/files/backup';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { files } from '@/src/infrastructure/files/files';
import { downloadPath, FOLDERS, splitPath } from '@/src/infrastructure/files/paths';
import { flushStorage, saveIfPossible } from '@/src/infrastructure/store/persistence';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { withoutExtension } from '@/src/shared/fileName';
import { logged } from '@/src/shared/log';

import { mergeRecords } from '../domain/merge';
import { pathsClaimed } from './claimsSlice';
import { cloudEvents } from './cloudEvents';

type FileFacts = Pick<
  Book,
  'localPath' | 'fileHash' | 'fileSize' | 'format' | 'importedDirectly' | 'pageCount'
>;

const moveNotes =
  (fromId: string, bookId: string): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const moved = <Row>(rows: Row[]) => rows.map((row) => ({ ...row, bookId }));
    dispatch(bookmarks.saved(moved(bookmarks.selectOfBook(state, fromId))));
    dispatch(highlights.saved(moved(highlights.selectOfBook(state, fromId))));
    const settings = selectOwnReaderSettings(state, fromId);
    if (settings && !selectOwnReaderSettings(state, bookId)) dispatch(readerSettingsSaved(moved([settings])));
  };

/** Makes one record of a downloaded book and another with its hash, and resolves to the id that remains. */
const merge =
  (book: Book, twin: Book, downloaded: FileFacts): AppThunk<Promise<string>> =>
  async (dispatch) => {
    const { kept, dropped } = mergeRecords(twin, book);
    // The notes are safe with the kept record before the other one goes.
    dispatch(moveNotes(dropped.id, kept.id));
    if (twin.cloudPath !== null) dispatch(pathsClaimed([{ path: twin.cloudPath, bookId: kept.id }]));
    await flushStorage();

    const twinHasFile = twin.localPath !== null && (await files.size(twin.localPath)) === twin.fileSize;
    const { localPath, importedDirectly } = twinHasFile ? twin : downloaded;
    const file = { ...downloaded, localPath, importedDirectly, pageCount: twin.pageCount };
    const { id, ...changes } = {
      ...kept,
      ...file,
      cloudPath: book.cloudPath,
      storageState: 'local' as const,
    };
    dispatch(booksChanged([{ id, changes }]));
    cloudEvents.emit('merged', dropped.id, id);
    dispatch(booksRemoved([dropped.id]));
    await discardFile(coverFolder(dropped.id));
    if (twinHasFile && downloaded.localPath !== null) await discardFile(downloaded.localPath);
    return id;
  };

/**
 * Gives a whole copy of a cloud file to its book, and resolves to the id of the book that then has it:
 * null if the book stopped waiting for a file meanwhile.
 */
export const keepDownload =
  (bookId: string, copy: { path: StoredPath; size: number }): AppThunk<Promise<string | null>> =>
  async (dispatch, getState) => {
    const waitingBook = () => {
      const book = selectBook(getState(), bookId);
      return book?.localPath === null && book.storageState !== 'ghost' ? book : undefined;
    };
    const identity = await identifyFile(copy.path, copy.size, waitingBook()?.fileName ?? '');
    const { fileHash } = identity;
    const format = identity.format ?? 'pdf';
    const localPath = downloadPath(bookId, format);
    if (copy.path !== localPath) await files.move(copy.path, localPath);
    await leaveOutOfBackups(FOLDERS.downloads).catch(logged('Leaving downloads out of backups'));

    const book = waitingBook();
    if (!book) return discardFile(localPath).then(() => null);
    const pageCount = book.fileHash === fileHash ? book.pageCount : 0;
    const file = { localPath, fileHash, format, pageCount, fileSize: copy.size, importedDirectly: false };
    const twin = selectAllBooks(getState()).find(
      (other) => other.fileHash === fileHash && other.id !== bookId,
    );
    if (!twin) dispatch(booksChanged([{ id: bookId, changes: { ...file, storageState: 'local' } }]));
    const keptId = twin ? await dispatch(merge(book, twin, file)) : bookId;

    // The store reports and retries a failed write, and until then the next launch would find the file.
    await saveIfPossible();
    if (selectBook(getState(), keptId)?.pageCount === 0) void dispatch(examineBook(keptId));
    return keptId;
  };

/** For a download that was stopped between its last byte and its record. False if no book waits for it. */
export const resumeDownload =
  (path: StoredPath): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const size = await files.size(path);
    const book = selectBook(getState(), withoutExtension(splitPath(path).name));
    if (size === null || !book?.cloudPath) return false;
    if (book.storageState === 'cloudOnly' || book.storageState === 'missing')
      await dispatch(keepDownload(book.id, { path, size }));
    // A download that is running, or has just ended, puts its own file there.
    return book.storageState !== 'ghost';
  };
