import {
  booksAdded,
  booksChanged,
  selectAllBooks,
  selectBook,
  type BookChange,
} from '@/src/features/books/data/booksSlice';
import { contentKey, createBook, isFileAbsent, type Book } from '@/src/features/books/domain/book';
import { selectRules } from '@/src/features/metadata/data/rulesSlice';
import { automaticChanges } from '@/src/features/metadata/domain/fields';
import { automaticMetadata } from '@/src/features/metadata/domain/sources';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { toFileError } from '@/src/infrastructure/files/failures';
import { files } from '@/src/infrastructure/files/files';
import { bookPath, FOLDERS } from '@/src/infrastructure/files/paths';
import { saveIfPossible } from '@/src/infrastructure/store/persistence';
import type { AppThunk, RootState } from '@/src/infrastructure/store/state';
import { logError, logged } from '@/src/shared/log';
import { clamp } from '@/src/shared/numbers';

import type { ImportOutcome } from '../domain/outcome';
import { batched } from './batched';
import { namesSaved, rememberNames } from './nameJournal';
import type { StagedFile } from './stage';

export interface Arrival extends StagedFile {
  /** The book that gets the file unless another has its hash: a new id, or that of a book to relink. */
  id: string;
  /** Known for a file that was opened before it may replace a book's own. */
  pageCount?: number;
}

export type Registered = Omit<ImportOutcome, 'name'>;

interface Records {
  added: Book[];
  changed: BookChange[];
  /** Downloads whose place an imported file has taken. */
  superseded: StoredPath[];
}

async function hasItsFile({ storageState, localPath, fileSize }: Book) {
  return storageState === 'local' && localPath !== null && (await files.size(localPath)) === fileSize;
}

function attachment(book: Book, arrival: Arrival, localPath: StoredPath): BookChange['changes'] {
  const changes = { localPath, storageState: 'local', importedDirectly: true } as const;
  if (book.fileHash === arrival.fileHash) return changes;
  const { fileHash, fileName, fileSize, format, pageCount = 0 } = arrival;
  const lastPage = clamp(book.lastPage, 1, Math.max(pageCount, 1));
  return {
    ...changes,
    fileHash,
    fileName,
    fileSize,
    format,
    pageCount,
    lastPage,
    coverPage: 1,
    failure: null,
    examinedBy: 0,
  };
}

/** A book that came without its folder learns it, and the series that only the folder names. */
function folderChanges(book: Book, { folder }: Arrival, state: RootState): BookChange['changes'] {
  if (book.folder !== null || folder === null) return {};
  const named = automaticMetadata({ ...book, folder }, selectRules(state));
  return { folder, ...(book.series === null && named.series && automaticChanges(book, named)) };
}

async function place(
  arrival: Arrival,
  known: Book | undefined,
  state: RootState,
  records: Records,
): Promise<Registered> {
  const { path, ...facts } = arrival;
  const id = known?.id ?? arrival.id;
  const duplicate = known && (await hasItsFile(known));
  const localPath = bookPath(id, arrival.format);
  // Imported by hand, a cloud download moves out of the cache.
  const takesFile = !duplicate || (!known.importedDirectly && !path.startsWith(FOLDERS.downloads));
  if (takesFile && path !== localPath) await files.move(path, localPath);
  if (!takesFile && path !== known.localPath) await discardFile(path);

  if (known) {
    const changes = {
      ...folderChanges(known, arrival, state),
      ...(takesFile && attachment(known, arrival, localPath)),
    };
    if (Object.keys(changes).length > 0) records.changed.push({ id, changes });
    if (takesFile && known.localPath && known.localPath !== localPath)
      records.superseded.push(known.localPath);
  } else {
    const metadata = automaticMetadata(facts, selectRules(state));
    records.added.push(createBook({ ...metadata, ...facts, localPath, addedAt: '' }));
  }
  return { result: duplicate ? 'duplicate' : 'imported', bookId: id, cause: null };
}

const registerAll =
  (arrivals: Arrival[]): AppThunk<Promise<Registered[]>> =>
  async (dispatch, getState) => {
    const hashes = new Set(arrivals.map(({ fileHash }) => fileHash));
    const state = getState();
    const matches = selectAllBooks(state).filter(({ fileHash }) => hashes.has(fileHash));
    const byContent = new Map(matches.map((book) => [contentKey(book), book]));
    const fresh = arrivals.filter((arrival) => !byContent.has(contentKey(arrival)));
    // A name is worth less than its book, so the import goes on without the journal.
    await rememberNames(
      fresh.map(({ id, format, folder, fileName }) => [
        bookPath(id, format),
        folder ? `${folder}/${fileName}` : fileName,
      ]),
    ).catch(logged('Writing the name journal'));

    // A cloud book that was never downloaded has no hash to be known by.
    const unhashed = selectAllBooks(state).filter((book) => book.fileHash === '' && isFileAbsent(book));
    function takeUnhashed({ fileName, fileSize }: Arrival) {
      const index = unhashed.findIndex((book) => book.fileName === fileName && book.fileSize === fileSize);
      return index < 0 ? undefined : unhashed.splice(index, 1)[0];
    }

    const records: Records = { added: [], changed: [], superseded: [] };
    const firstWithContent = new Map<string, Promise<Registered>>();
    async function registerOne(
      arrival: Arrival,
      first: Promise<Registered> | undefined,
    ): Promise<Registered> {
      const twin = await first;
      if (twin) {
        await discardFile(arrival.path);
        return twin.result === 'failed' ? twin : { ...twin, result: 'duplicate' };
      }
      const known =
        byContent.get(contentKey(arrival)) ?? selectBook(state, arrival.id) ?? takeUnhashed(arrival);
      return place(arrival, known, state, records).catch((error: unknown) => {
        logError('Placing an imported file', error);
        return { result: 'failed', bookId: null, cause: toFileError(error).code };
      });
    }
    const results = await Promise.all(
      arrivals.map((arrival) => {
        const first = firstWithContent.get(contentKey(arrival));
        const result = registerOne(arrival, first);
        if (!first) firstWithContent.set(contentKey(arrival), result);
        return result;
      }),
    );

    const order = new Map(arrivals.map(({ id }, index) => [id, index]));
    records.added.sort((a, b) => (order.get(a.id) ?? 0) - (order.get(b.id) ?? 0));
    const addedAt = new Date().toISOString();
    if (records.added.length > 0) dispatch(booksAdded(records.added.map((book) => ({ ...book, addedAt }))));
    if (records.changed.length > 0) dispatch(booksChanged(records.changed));
    if (!(await saveIfPossible()))
      return results.map((each) =>
        each.result === 'imported' ? { ...each, result: 'failed', cause: 'not-saved' } : each,
      );
    namesSaved();
    await Promise.all(records.superseded.map(discardFile));
    return results;
  };

/** Gives a staged file its place and its record, and resolves once that record is on disk. */
export const register = batched(registerAll);
