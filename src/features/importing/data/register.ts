import {
  booksAdded,
  booksChanged,
  selectAllBooks,
  selectBook,
  type BookChange,
} from '@/src/features/books/data/booksSlice';
import { createBook, isFileAbsent, type Book } from '@/src/features/books/domain/book';
import { selectRules } from '@/src/features/metadata/data/rulesSlice';
import { automaticMetadata } from '@/src/features/metadata/domain/sources';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { toFileError } from '@/src/infrastructure/files/failures';
import { files } from '@/src/infrastructure/files/files';
import { bookPath } from '@/src/infrastructure/files/paths';
import { flushStorage } from '@/src/infrastructure/store/persistence';
import type { AppThunk, RootState } from '@/src/infrastructure/store/state';
import { logError, logged } from '@/src/shared/log';

import type { ImportOutcome } from '../domain/outcome';
import { batched } from './batched';
import { namesSaved, rememberNames } from './nameJournal';
import type { StagedFile } from './stage';

export interface Arrival extends StagedFile {
  /** The book that gets the file unless another has its hash: a new id, or that of a book to relink. */
  id: string;
}

export type Registered = Omit<ImportOutcome, 'name'>;

interface Records {
  added: Book[];
  changed: BookChange[];
}

async function hasItsFile({ storageState, localPath, fileSize }: Book) {
  return storageState === 'local' && localPath !== null && (await files.size(localPath)) === fileSize;
}

function attachment(book: Book, { fileHash, fileName, fileSize, format }: Arrival, localPath: StoredPath) {
  const changes = { localPath, storageState: 'local', importedDirectly: true } as const;
  if (book.fileHash === fileHash) return changes;
  return { ...changes, fileHash, fileName, fileSize, format };
}

async function place(arrival: Arrival, known: Book | undefined, state: RootState, records: Records) {
  const { path, ...facts } = arrival;
  if (known && (await hasItsFile(known))) {
    if (known.localPath !== path) await discardFile(path);
    // Imported by hand, a cloud download is no longer the cache's to evict.
    if (!known.importedDirectly) records.changed.push({ id: known.id, changes: { importedDirectly: true } });
    return { result: 'duplicate', bookId: known.id, cause: null } satisfies Registered;
  }

  const id = known?.id ?? arrival.id;
  const localPath = bookPath(id, arrival.format);
  if (path !== localPath) await files.move(path, localPath);
  if (known) records.changed.push({ id, changes: attachment(known, arrival, localPath) });
  else {
    const metadata = automaticMetadata(facts.fileName, selectRules(state), { format: facts.format });
    records.added.push(createBook({ ...metadata, ...facts, localPath, addedAt: new Date().toISOString() }));
  }
  return { result: 'imported', bookId: id, cause: null } satisfies Registered;
}

const registerAll =
  (arrivals: Arrival[]): AppThunk<Promise<Registered[]>> =>
  async (dispatch, getState) => {
    const hashes = new Set(arrivals.map(({ fileHash }) => fileHash));
    const state = getState();
    const matches = selectAllBooks(state).filter(({ fileHash }) => hashes.has(fileHash));
    const byHash = new Map(matches.map((book) => [book.fileHash, book]));
    const fresh = arrivals.filter(({ fileHash }) => !byHash.has(fileHash));
    // A name is worth less than its book, so the import goes on without the journal.
    await rememberNames(fresh.map(({ id, format, fileName }) => [bookPath(id, format), fileName])).catch(
      logged('Writing the name journal'),
    );

    // A cloud book that was never downloaded has no hash to be known by.
    const unhashed = selectAllBooks(state).filter((book) => book.fileHash === '' && isFileAbsent(book));

    const records: Records = { added: [], changed: [] };
    const firstWithHash = new Map<string, Promise<Registered>>();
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
        byHash.get(arrival.fileHash) ??
        selectBook(state, arrival.id) ??
        unhashed.find(
          ({ fileName, fileSize }) => fileName === arrival.fileName && fileSize === arrival.fileSize,
        );
      return place(arrival, known, state, records).catch((error: unknown) => ({
        result: 'failed',
        bookId: null,
        cause: toFileError(error).code,
      }));
    }
    const results = await Promise.all(
      arrivals.map((arrival) => {
        const first = firstWithHash.get(arrival.fileHash);
        const result = registerOne(arrival, first);
        if (!first) firstWithHash.set(arrival.fileHash, result);
        return result;
      }),
    );

    const order = new Map(arrivals.map(({ id }, index) => [id, index]));
    records.added.sort((a, b) => (order.get(a.id) ?? 0) - (order.get(b.id) ?? 0));
    if (records.added.length > 0) dispatch(booksAdded(records.added));
    if (records.changed.length > 0) dispatch(booksChanged(records.changed));
    try {
      await flushStorage();
      namesSaved();
      return results;
    } catch (error) {
      logError('Saving imported books', error);
      return results.map((registered) =>
        registered.result === 'imported'
          ? { ...registered, result: 'failed', cause: 'not-saved' }
          : registered,
      );
    }
  };

/** Gives a staged file its place and its record, and resolves once that record is on disk. */
export const register = batched(registerAll);
