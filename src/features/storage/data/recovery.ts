import { booksChanged, selectAllBooks, selectBook } from '@/src/features/books/data/booksSlice';
import { fileLost } from '@/src/features/books/data/missing';
import { finishRemovals } from '@/src/features/books/data/removal';
import { resumeDownload } from '@/src/features/cloud/data/keepDownload';
import { adoptFile } from '@/src/features/importing/data/adopt';
import { mergeBooks } from '@/src/features/metadata/data/mergeBooks';
import { findTwins, olderAndNewer } from '@/src/features/metadata/domain/merge';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { FOLDERS, temporaryPrefix } from '@/src/infrastructure/files/paths';
import type { AppThunk, RootState } from '@/src/infrastructure/store/state';
import { allRows } from '@/src/infrastructure/store/table';
import { logged } from '@/src/shared/log';

/** Each file is hashed from a megabyte held in memory. */
const ADOPTED_AT_ONCE = 32;

async function sweepTemporaryFiles() {
  for (const name of await files.list(FOLDERS.temporary))
    if (!name.startsWith(temporaryPrefix())) await files.remove(`${FOLDERS.temporary}/${name}`);
}

const pathsIn = async (folder: StoredPath) => (await files.list(folder)).map((name) => `${folder}/${name}`);

const claimedPaths = (state: RootState) =>
  [...selectAllBooks(state), ...allRows(state.removals)].map(({ localPath }) => localPath);

/** Marks each record whose file is gone, and gives a record to each file that has none. */
const matchFilesToRecords = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  // Imports and removals may run during the listing, so only what holds before and after it counts.
  const before = getState();
  const [imported, downloaded] = await Promise.all([pathsIn(FOLDERS.books), pathsIn(FOLDERS.downloads)]);
  const after = getState();

  const present = new Set([...imported, ...downloaded]);
  const lost = selectAllBooks(after).filter(
    ({ id, localPath }) =>
      localPath !== null && !present.has(localPath) && selectBook(before, id)?.localPath === localPath,
  );
  if (lost.length > 0) dispatch(booksChanged(lost.map(fileLost)));

  const claimed = new Set([...claimedPaths(before), ...claimedPaths(after)]);
  const adopt = async (path: StoredPath) => {
    const resumed = downloaded.includes(path) && (await dispatch(resumeDownload(path)));
    if (!resumed) await dispatch(adoptFile(path));
  };
  const strays = [...present].filter((path) => !claimed.has(path));
  for (let start = 0; start < strays.length; start += ADOPTED_AT_ONCE)
    await Promise.all(
      strays
        .slice(start, start + ADOPTED_AT_ONCE)
        .map((path) => adopt(path).catch(logged('Adopting a file'))),
    );
};

/** Ends the downloads and removals that the last launch left half done. */
export const recoverRecords = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const interrupted = selectAllBooks(getState()).filter(({ storageState }) => storageState === 'downloading');
  dispatch(booksChanged(interrupted.map(({ id }) => ({ id, changes: { storageState: 'cloudOnly' } }))));

  const removals = allRows(getState().removals);
  if (removals.length > 0) await dispatch(finishRemovals(removals));
};

/** Brings files and records back into step. Whatever fails here is still there to be found at the next launch. */
export const recoverFiles = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await Promise.all(
    findTwins(selectAllBooks(getState())).map((twins) => dispatch(mergeBooks(...olderAndNewer(...twins)))),
  );
  await Promise.all([
    sweepTemporaryFiles().catch(logged('Sweeping temporary files')),
    dispatch(matchFilesToRecords()).catch(logged('Matching files to records')),
  ]);
};
