import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { files } from '@/src/infrastructure/files/files';
import { saveIfPossible } from '@/src/infrastructure/store/persistence';
import type { AppThunk, RootState } from '@/src/infrastructure/store/state';
import { inSteps } from '@/src/shared/inSteps';
import { logged } from '@/src/shared/log';

import { fileOf, type Book } from '../domain/book';
import { booksChanged, booksRemoved, selectBook } from './booksSlice';
import { keepCovers, selectNeedsCover } from './covers';
import { coverFolder, selectCoverFolders } from './coversSlice';
import { removalsEnded, removalsPlanned, type Removal } from './removalsSlice';

/** Files go this many at a time, and the library shows each step. */
const STEP = 100;
/** A book that still needs its cover drawn takes far longer. */
const STEP_WITH_COVERS = 5;

export interface RemovalWatcher {
  signal?: AbortSignal;
  onProgress?: (done: number) => void;
}

/** A download that is not open, and that the user has not since imported by hand. */
export function selectIsEvictable(state: RootState, book: Book): boolean {
  const open = state.session.current?.bookId === book.id;
  return book.storageState === 'local' && book.cloudPath !== null && !book.importedDirectly && !open;
}

async function removeFiles(removal: Removal) {
  const file = fileOf(removal);
  if (file) {
    await engineClient.forget(file);
    await files.remove(file.path);
  }
  if (removal.outcome === 'deleted')
    for (const folder of new Set([coverFolder(removal.bookId), ...removal.coverFolders]))
      await files.remove(folder);
}

/** Resolves to the removals whose files are gone. */
async function removeAllFiles(removals: readonly Removal[]): Promise<Removal[]> {
  const results = removals.map((removal) =>
    removeFiles(removal).then(() => [removal], logged('Removing a book’s files', [])),
  );
  return (await Promise.all(results)).flat();
}

const idsOf = (removals: readonly Removal[]) => removals.map(({ bookId }) => bookId);

/** The records go at once. A file that will not go keeps its intent, and is tried again at the next launch. */
const finishDeleting =
  (removals: readonly Removal[]): AppThunk<Promise<void>> =>
  async (dispatch) => {
    if (removals.length === 0) return;
    dispatch(booksRemoved(idsOf(removals)));
    const done: Removal[] = [];
    for (const step of inSteps(removals, STEP)) done.push(...(await removeAllFiles(step)));
    // The intent must outlast the records on disk, or a kill could leave some of them behind.
    if (await saveIfPossible()) dispatch(removalsEnded(idsOf(done)));
  };

/** The file goes before the record changes, so that a new import of it cannot land in the way. */
const finishDetaching =
  (removals: readonly Removal[], { signal, onProgress }: RemovalWatcher): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const stillStands = ({ bookId, outcome, localPath }: Removal) => {
      const book = selectBook(getState(), bookId);
      return book?.localPath === localPath && (outcome === 'ghost' || selectIsEvictable(getState(), book));
    };
    const needsCover = ({ bookId }: Removal) => selectNeedsCover(getState(), bookId);
    // Books that have their covers go first, and make room for the covers of the rest.
    const steps = [
      ...inSteps(
        removals.filter((removal) => !needsCover(removal)),
        STEP,
      ),
      ...inSteps(removals.filter(needsCover), STEP_WITH_COVERS),
    ];
    let count = 0;
    for (
      let step = steps.shift();
      step;
      step = signal?.aborted && steps.length > 0 ? steps.splice(0).flat() : steps.shift()
    ) {
      await dispatch(keepCovers(idsOf(step), signal));
      // A download's cover can be drawn again, but a Ghost's cannot.
      const isReady = (removal: Removal) =>
        !signal?.aborted && (removal.outcome !== 'ghost' || !needsCover(removal));
      const done = await removeAllFiles(step.filter(stillStands).filter(isReady));
      onProgress?.((count += step.length));
      const changed = done.map(({ bookId, outcome }) => ({
        id: bookId,
        changes: { localPath: null, storageState: outcome === 'ghost' ? 'ghost' : 'cloudOnly' } as const,
      }));
      dispatch(booksChanged(changed));
      // A delete that came meanwhile has an intent of its own under the same id.
      dispatch(removalsEnded(idsOf(step).filter((id) => selectBook(getState(), id))));
    }
  };

export const finishRemovals =
  (removals: readonly Removal[], watcher: RemovalWatcher = {}): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await Promise.all([
      dispatch(finishDeleting(removals.filter(({ outcome }) => outcome === 'deleted'))),
      dispatch(
        finishDetaching(
          removals.filter(({ outcome }) => outcome !== 'deleted'),
          watcher,
        ),
      ),
    ]);
    await saveIfPossible();
  };

const remove =
  (
    bookIds: readonly string[],
    outcome: Removal['outcome'],
    watcher?: RemovalWatcher,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const removals = bookIds.flatMap((bookId): Removal[] => {
      const book = selectBook(getState(), bookId);
      if (!book) return [];
      const { localPath, cloudPath, fileSize, fileHash } = book;
      return [
        {
          bookId,
          outcome,
          localPath,
          cloudPath,
          fileSize,
          fileHash,
          coverFolders: selectCoverFolders(getState(), book),
        },
      ];
    });
    if (removals.length === 0) return;
    dispatch(removalsPlanned(removals));
    // Removing books is how a user makes room, so it goes on when the disk is too full to store the intent.
    await saveIfPossible();
    await dispatch(finishRemovals(removals, watcher));
  };

/** Removes the files, the records, and everything kept about these books. It never rejects. */
export const deleteBooks = (bookIds: readonly string[]) => remove(bookIds, 'deleted');

/** Removes the files, and keeps the records, covers and notes. A book whose file will not go, or whose cover cannot be saved, stays as it is. */
export const makeGhosts = (bookIds: readonly string[], watcher?: RemovalWatcher) =>
  remove(bookIds, 'ghost', watcher);

/** Returns downloads to the cloud. The caller must just have seen their cloud files. */
export const evictDownloads = (bookIds: readonly string[]) => remove(bookIds, 'cloudOnly');
