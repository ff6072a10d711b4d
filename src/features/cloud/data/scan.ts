import { booksAdded, booksChanged, selectAllBooks } from '@/src/features/books/data/booksSlice';
import type { Book } from '@/src/features/books/domain/book';
import { createPacer } from '@/src/infrastructure/files/pacer';
import { isSurelyOffline } from '@/src/infrastructure/network/connection';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { allRows } from '@/src/infrastructure/store/table';
import { logError } from '@/src/shared/log';
import { createLock } from '@/src/shared/slots';

import { GrantLapsedError, type CloudFile, type CloudFolder } from '../domain/cloudFolder';
import { reconcile } from '../domain/reconcile';
import { trimCache } from './cache';
import { pathsClaimed } from './claimsSlice';
import { cloudBook } from './cloudBook';
import { scanStatusSet } from './cloudSlice';

const recordsFor =
  (cloudFiles: readonly CloudFile[]): AppThunk<Promise<Book[]>> =>
  async (_dispatch, getState) => {
    const pace = createPacer();
    const books: Book[] = [];
    for (const file of cloudFiles) {
      books.push(cloudBook(file, getState()));
      await pace();
    }
    return books;
  };

const scanOnce =
  (folder: CloudFolder): AppThunk<Promise<number | null>> =>
  async (dispatch, getState) => {
    const grant = getState().cloud.folder;
    const isWanted = () => getState().appSettings.syncEnabled && getState().cloud.folder === grant;
    if (!isWanted()) return null;
    dispatch(scanStatusSet('scanning'));
    try {
      const listing = await folder.list();
      // A provider that cannot reach its server may list too little, with no error.
      const trusted = !(await isSurelyOffline());
      if (!isWanted()) return null;

      const { added, changed, movedClaims } = reconcile(
        selectAllBooks(getState()),
        allRows(getState().cloudClaims),
        listing,
      );
      const certain = changed.filter(({ changes }) => trusted || changes.storageState !== 'missing');
      if (certain.length > 0) dispatch(booksChanged(certain));
      if (movedClaims.length > 0) dispatch(pathsClaimed(movedClaims));
      if (added.length > 0) dispatch(booksAdded(await dispatch(recordsFor(added))));
      await dispatch(trimCache({ list: async () => listing }));
      return added.length;
    } catch (error) {
      logError('Scanning the cloud folder', error);
      dispatch(scanStatusSet(error instanceof GrantLapsedError ? 'lapsed' : 'failed'));
      return null;
    } finally {
      if (getState().cloudStatus.scan === 'scanning') dispatch(scanStatusSet('idle'));
    }
  };

const inTurn = createLock();

/**
 * Brings the library in line with the cloud folder, after any scan that is running. Resolves to the number
 * of new books, or to null if sync is off or the folder could not be listed; then no book has changed.
 */
export const scanCloud =
  (folder: CloudFolder): AppThunk<Promise<number | null>> =>
  (dispatch, getState) => {
    const grant = getState().cloud.folder;
    return inTurn(() => (getState().cloud.folder === grant ? dispatch(scanOnce(folder)) : null));
  };
