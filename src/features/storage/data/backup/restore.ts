import { bookmarks, highlights } from '@/src/features/annotations/data/annotationSlices';
import {
  booksAdded,
  booksMerged,
  booksRemoved,
  selectAllBooks,
  selectBook,
} from '@/src/features/books/data/booksSlice';
import { coverFolder, coversMade, selectCover } from '@/src/features/books/data/coversSlice';
import { historyJoined, type HistoryEntry } from '@/src/features/books/data/historySlice';
import { readerSettingsSaved } from '@/src/features/books/data/readerSettingsSlice';
import type { Book } from '@/src/features/books/domain/book';
import { pathsClaimed } from '@/src/features/cloud/data/claimsSlice';
import { rulesReplaced, selectRules } from '@/src/features/metadata/data/rulesSlice';
import { mergeRecords } from '@/src/features/metadata/domain/merge';
import { appSettingsChanged } from '@/src/features/settings/data/appSettingsSlice';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { createPacer } from '@/src/infrastructure/files/pacer';
import { temporaryPath } from '@/src/infrastructure/files/paths';
import { newId } from '@/src/infrastructure/store/id';
import { flushStorage } from '@/src/infrastructure/store/persistence';
import type { AppThunk, RootState } from '@/src/infrastructure/store/state';
import { allRows, getRow } from '@/src/infrastructure/store/table';
import { inSteps } from '@/src/shared/inSteps';

import { joinRules, notesToRestore, settingsToRestore, twinFinder } from '../../domain/restoring';
import type { Backup } from './backup';
import { copyPart, PARTS_AT_ONCE } from './backupFile';

const withoutFile = (book: Book): Book => ({
  ...book,
  localPath: null,
  storageState: book.storageState === 'ghost' ? 'ghost' : 'missing',
  failure: null,
});

/** Writes the pictures that this library lacks, and gives their paths here by their names in the backup. */
async function restorePictures(
  { file, library, pictures }: Backup,
  state: RootState,
  onProgress: (fraction: number) => void,
) {
  const findTwin = twinFinder(selectAllBooks(state));
  const written = new Map<string | null, StoredPath>();
  const pace = createPacer(() => onProgress(written.size / pictures.size));
  async function restorePicture(book: Book) {
    const twin = findTwin(book);
    const name = book.customCover ?? getRow(library.covers, book.id)?.path ?? '';
    const part = pictures.get(name);
    const own = twin && (book.customCover ? twin.customCover : selectCover(state, twin.id)?.path);
    if (!part || (own && (await files.size(own)))) return;
    // A record whose picture is lost, as after Android's own restore, gets it back in its place.
    const path = own ?? `${coverFolder((twin ?? book).id)}/${newId()}.jpg`;
    const draft = temporaryPath();
    await copyPart(file, part, draft);
    await files.move(draft, path);
    written.set(name, path);
  }
  for (const step of inSteps(allRows(library.books), PARTS_AT_ONCE)) {
    await Promise.all(step.map(restorePicture));
    await pace();
  }
  return written;
}

/** Merges a backup into the library. It removes nothing, and can be repeated. Resolves to the number of new books. */
export const restoreBackup =
  (backup: Backup, onProgress: (fraction: number) => void): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    const { library } = backup;
    const pictures = await restorePictures(backup, getState(), onProgress);
    const findTwin = twinFinder(selectAllBooks(getState()));
    const books = allRows(library.books).map((book) => ({
      book: { ...withoutFile(book), customCover: pictures.get(book.customCover) ?? null },
      twinId: findTwin(book)?.id,
    }));

    // Books go first, so that a kill leaves no note without its book.
    const added = books.flatMap(({ book, twinId }) => (twinId ? [] : book));
    dispatch(booksAdded(added));
    await flushStorage();

    // What belongs to a twin arrives under an id of its own, and the merge hands it over.
    const state = getState();
    const passingIds = new Map<string, string>();
    const merges = books.flatMap(({ book, twinId }) => {
      const twin = twinId && selectBook(state, twinId);
      if (!twin) return [];
      const dropped = { ...book, id: `restored ${book.id}` };
      passingIds.set(book.id, dropped.id);
      return { kept: mergeRecords(twin, book), dropped };
    });
    const arriving = <Row extends { bookId: string }>(rows: readonly Row[]) =>
      rows.map((row) => ({ ...row, bookId: passingIds.get(row.bookId) ?? row.bookId }));
    const covers = allRows(library.covers).flatMap((cover) => {
      const path = pictures.get(cover.path);
      return path ? { ...cover, path } : [];
    });

    dispatch(
      bookmarks.saved(
        arriving(notesToRestore(allRows(library.bookmarks), (id) => getRow(state.bookmarks, id))),
      ),
    );
    dispatch(
      highlights.saved(
        arriving(notesToRestore(allRows(library.highlights), (id) => getRow(state.highlights, id))),
      ),
    );
    dispatch(readerSettingsSaved(arriving(allRows(library.readerSettings))));
    dispatch(coversMade(arriving(covers)));
    dispatch(pathsClaimed(arriving(allRows(library.cloudClaims))));
    dispatch(booksMerged(merges));
    dispatch(booksRemoved([...passingIds.values()]));

    const twinIds = new Map(books.map(({ book, twinId }) => [book.id, twinId]));
    const underOwnIds = (entries: HistoryEntry[]) =>
      entries.map((entry) => ({ ...entry, bookId: twinIds.get(entry.bookId) ?? entry.bookId }));
    dispatch(
      historyJoined({
        added: underOwnIds(library.history.added),
        opened: underOwnIds(library.history.opened),
      }),
    );
    dispatch(rulesReplaced(joinRules(selectRules(state), library.rules.list)));
    dispatch(appSettingsChanged(settingsToRestore(state.appSettings, library.appSettings)));
    await flushStorage();
    return added.length;
  };
