import { booksAdded, booksChanged, selectAllBooks, selectBook } from '@/src/features/books/data/booksSlice';
import { contentKey, type Book } from '@/src/features/books/domain/book';
import { examineBook } from '@/src/features/importing/data/examine';
import { identifyFile } from '@/src/features/importing/data/identify';
import { mergeBooks } from '@/src/features/metadata/data/mergeBooks';
import { olderAndNewer } from '@/src/features/metadata/domain/merge';
import { leaveOutOfBackups } from '@/src/infrastructure/files/backup';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { files } from '@/src/infrastructure/files/files';
import { downloadPath, FOLDERS, splitPath } from '@/src/infrastructure/files/paths';
import { saveIfPossible } from '@/src/infrastructure/store/persistence';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { withoutExtension } from '@/src/shared/fileName';
import { logged } from '@/src/shared/log';

import { isBlank } from '../domain/reconcile';
import { cloudBook } from './cloudBook';
import { cloudEvents } from './cloudEvents';

type Copy = Pick<Book, 'fileHash' | 'fileSize'>;

function isItsFile(book: Book, { fileHash, fileSize }: Copy): boolean {
  if (book.fileHash !== '') return book.fileHash === fileHash;
  return book.fileSize === 0 || book.fileSize === fileSize || isBlank(book);
}

/** Another file has taken the book's path. It becomes a book of its own, and this one is Missing. */
const makeWayForNewBook =
  ({ id, cloudPath, fileName: name, folder, format }: Book): AppThunk<Book> =>
  (dispatch, getState) => {
    const newcomer = cloudBook({ path: cloudPath ?? name, name, folder, format, size: null }, getState());
    dispatch(booksChanged([{ id, changes: { cloudPath: null, storageState: 'missing' } }]));
    dispatch(booksAdded([newcomer]));
    return newcomer;
  };

/**
 * Gives a whole copy of a cloud file to its book, and resolves to the id of the book that then has it:
 * null if the book stopped waiting for a file meanwhile.
 */
export const keepDownload =
  (askedId: string, copy: { path: StoredPath; size: number }): AppThunk<Promise<string | null>> =>
  async (dispatch, getState) => {
    const waitingBook = (id: string) => {
      const book = selectBook(getState(), id);
      return book?.localPath === null && book.storageState !== 'ghost' ? book : undefined;
    };
    const identity = await identifyFile(copy.path, copy.size, waitingBook(askedId)?.fileName ?? '');
    const content = { fileHash: identity.fileHash, fileSize: copy.size, format: identity.format ?? 'pdf' };
    const asked = waitingBook(askedId);
    const id = asked && !isItsFile(asked, content) ? dispatch(makeWayForNewBook(asked)).id : askedId;
    const localPath = downloadPath(id, content.format);
    if (copy.path !== localPath) await files.move(copy.path, localPath);
    await leaveOutOfBackups(FOLDERS.downloads).catch(logged('Leaving downloads out of backups'));
    // With its hash on disk, a merge that a kill cuts short is found again.
    if (waitingBook(id)) dispatch(booksChanged([{ id, changes: content }]));
    await saveIfPossible();

    const book = waitingBook(id);
    if (!book) return discardFile(localPath).then(() => null);
    const file = {
      localPath,
      storageState: 'local',
      importedDirectly: false,
      downloadedAt: new Date().toISOString(),
    } as const;
    const twin = selectAllBooks(getState()).find(
      (other) => other.id !== id && contentKey(other) === contentKey(book),
    );
    const [kept, dropped] = twin ? olderAndNewer(twin, { ...book, ...file }) : [book];
    if (dropped) {
      const merging = dispatch(mergeBooks(kept, dropped));
      cloudEvents.emit('merged', dropped.id, kept.id);
      await merging;
    } else {
      dispatch(booksChanged([{ id, changes: file }]));
      // Until this is saved, the next launch would find the file.
      await saveIfPossible();
    }
    if (selectBook(getState(), kept.id)?.pageCount === 0) void dispatch(examineBook(kept.id));
    return kept.id;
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
    return book.storageState !== 'ghost' && (book.localPath ?? path) === path;
  };
