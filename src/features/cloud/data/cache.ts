import { createSelector } from '@reduxjs/toolkit';

import { selectAllBooks, selectBook, selectBooks } from '@/src/features/books/data/booksSlice';
import { evictDownloads, selectIsEvictable } from '@/src/features/books/data/removal';
import type { Book } from '@/src/features/books/domain/book';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { isSurelyOffline } from '@/src/infrastructure/network/connection';
import type { AppThunk, RootState } from '@/src/infrastructure/store/state';
import { logged } from '@/src/shared/log';

import type { CloudFolder } from '../domain/cloudFolder';
import { chooseEvictions, isDownload, MEGABYTE, stillInCloud, totalSize } from '../domain/eviction';
import { cloudEvents } from './cloudEvents';

const selectDownloads = createSelector(selectAllBooks, (books) => books.filter(isDownload));

export const selectDownloadedBytes = createSelector(selectDownloads, totalSize);

const selectExcess = (state: RootState) =>
  selectDownloadedBytes(state) - state.appSettings.cacheLimitMB * MEGABYTE;

/** Evicts what `choose` picks among the downloads whose cloud files are there right now. */
const evict =
  (folder: Pick<CloudFolder, 'list'>, choose: (replaceable: Book[]) => Book[]): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    // Offline, a provider lists what it remembers. A folder that cannot be read vouches for no file.
    const listing = (await isSurelyOffline())
      ? []
      : await folder.list().catch(logged('Listing the cloud folder', []));
    const state = getState();
    const evictable = selectAllBooks(state).filter((book) => selectIsEvictable(state, book));
    const ids = choose(stillInCloud(evictable, listing)).map(({ id }) => id);
    await dispatch(evictDownloads(ids));
    return selectBooks(getState(), ids).filter((book) => !isDownload(book)).length;
  };

/** Brings the downloads within the cache limit, as far as that is safe, sparing the one just made. */
export const trimCache =
  (folder: Pick<CloudFolder, 'list'>, sparedId?: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectExcess(getState()) <= 0) return;
    const others = (books: Book[]) => books.filter(({ id }) => id !== sparedId);
    const count = await dispatch(
      evict(folder, (books) => chooseEvictions(others(books), selectExcess(getState()))),
    );
    if (count > 0) cloudEvents.emit('evicted', count);
  };

/** Resolves to false if the copy had to stay. */
export const removeDownload =
  (folder: CloudFolder, bookId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    await dispatch(evict(folder, (books) => books.filter(({ id }) => id === bookId)));
    return selectBook(getState(), bookId)?.storageState !== 'local';
  };

/** Drops cached pages and every download that can be fetched again. Resolves to how many had to stay. */
export const clearCache =
  (folder: CloudFolder): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    if (selectDownloads(getState()).length > 0) await dispatch(evict(folder, (books) => books));
    await engineClient.clearCache();
    return selectDownloads(getState()).length;
  };
