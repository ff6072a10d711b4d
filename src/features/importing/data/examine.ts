import { engineErrorCode, type EngineErrorCode } from '@/src/engine/protocol/errors';
import type { BookIndex, EmbeddedMetadata } from '@/src/engine/protocol/values';
import {
  booksChanged,
  selectAllBooks,
  selectBook,
  type BookChange,
} from '@/src/features/books/data/booksSlice';
import { fileOf, type Book } from '@/src/features/books/domain/book';
import { selectRules } from '@/src/features/metadata/data/rulesSlice';
import { automaticChanges } from '@/src/features/metadata/domain/fields';
import { automaticMetadata, readsRightToLeft } from '@/src/features/metadata/domain/sources';
import type { JobOptions } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { saveIfPossible } from '@/src/infrastructure/store/persistence';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { logged } from '@/src/shared/log';
import { createSlots } from '@/src/shared/slots';

import { batched } from './batched';

interface Findings extends BookIndex {
  bookId: string;
  hash: string;
  embedded: EmbeddedMetadata | undefined;
}

const inEngineSlot = createSlots(2);

/** Metadata is read the first time that a book opens, and never again: a relinked book keeps what it had. */
const isNew = (book: Book) => book.pageCount === 0;

async function readBook(book: Book | undefined, job: JobOptions): Promise<Findings | null> {
  const file = book && fileOf(book);
  if (!file) return null;
  const { format, pageCount } = await engineClient.index(file, job);
  // Damaged metadata does not spoil a book whose pages are there.
  const embedded = isNew(book)
    ? await engineClient.metadata(file, job).catch(logged('Reading metadata'))
    : undefined;
  return { bookId: book.id, hash: file.hash, format, pageCount, embedded };
}

const record =
  (batch: Findings[]): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const changed: BookChange[] = [];
    for (const { bookId: id, hash, format, pageCount, embedded } of batch) {
      const book = selectBook(state, id);
      if (book?.fileHash !== hash) continue;
      const metadata =
        embedded &&
        automaticChanges(book, automaticMetadata(book.fileName, selectRules(state), { format, embedded }));
      const declared =
        embedded && readsRightToLeft(embedded) ? ({ direction: 'rtl' } as const) : book.declared;
      changed.push({
        id,
        changes: { ...metadata, declared, format, pageCount, lastPage: Math.min(book.lastPage, pageCount) },
      });
    }
    dispatch(booksChanged(changed));
  };

const recordInBatch = batched((batch: Findings[]) => async (dispatch) => {
  dispatch(record(batch));
  // The store reports and retries a failed write, and a book with no page count is examined again at launch.
  await saveIfPossible();
  return [];
});

/**
 * Learns a local book's page count and embedded metadata, leaving the fields that the user has set.
 * Resolves to the reason why the book will not open, or null. A higher rank goes first.
 */
export const examineBook =
  (bookId: string, rank = 0): AppThunk<Promise<EngineErrorCode | null>> =>
  async (dispatch, getState) => {
    const currentBook = () => selectBook(getState(), bookId);
    try {
      const found = await inEngineSlot(() => readBook(currentBook(), { priority: 'background' }), rank);
      if (found) await dispatch(recordInBatch(found));
      return null;
    } catch (error) {
      // A book that was deleted meanwhile has not failed.
      return currentBook()?.localPath ? engineErrorCode(error) : null;
    }
  };

/**
 * For a book that is opened before its turn, so that it starts in its own reading direction.
 * Rejects with the engine's error.
 */
export const examineIfNew =
  (bookId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const book = selectBook(getState(), bookId);
    const found = book && isNew(book) && (await readBook(book, { priority: 'screen' }));
    if (found) dispatch(record([found]));
  };

/** Finishes what an import left undone when the app was stopped. */
export const examineUnfinished = (): AppThunk => (dispatch, getState) => {
  for (const book of selectAllBooks(getState()))
    if (book.storageState === 'local' && isNew(book)) void dispatch(examineBook(book.id));
};
