import { engineErrorCode, type EngineErrorCode } from '@/src/engine/protocol/errors';
import type { BookIndex, EmbeddedMetadata } from '@/src/engine/protocol/values';
import {
  booksChanged,
  selectAllBooks,
  selectBook,
  type BookChange,
} from '@/src/features/library/data/booksSlice';
import { fileOf } from '@/src/features/library/domain/book';
import { selectRules } from '@/src/features/metadata/data/rulesSlice';
import { automaticChanges } from '@/src/features/metadata/domain/fields';
import { automaticMetadata, readsRightToLeft } from '@/src/features/metadata/domain/sources';
import {
  changeReaderSettings,
  selectOwnReaderSettings,
} from '@/src/features/reader/data/readerSettingsSlice';
import type { BookFile } from '@/src/infrastructure/engine/contract';
import { engine } from '@/src/infrastructure/engine/engine';
import { flushStorage } from '@/src/infrastructure/store/persistence';
import type { AppThunk } from '@/src/infrastructure/store/state';

import { createSlots } from '../domain/slots';
import { batched } from './batched';

interface Findings extends BookIndex {
  bookId: string;
  hash: string;
  embedded: EmbeddedMetadata | undefined;
}

const JOB = { priority: 'background' } as const;
const inEngineSlot = createSlots(2);

const recordFindings = batched((batch: Findings[]) => async (dispatch, getState) => {
  const state = getState();
  const changed: BookChange[] = [];
  const rightToLeft: string[] = [];
  for (const { bookId: id, hash, format, pageCount, embedded } of batch) {
    const book = selectBook(state, id);
    if (book?.fileHash !== hash) continue;
    const metadata =
      embedded &&
      automaticChanges(book, automaticMetadata(book.fileName, selectRules(state), { format, embedded }));
    const lastPage = Math.min(book.lastPage, pageCount);
    changed.push({ id, changes: { ...metadata, format, pageCount, lastPage } });
    if (embedded && readsRightToLeft(embedded) && !selectOwnReaderSettings(state, id)) rightToLeft.push(id);
  }
  if (rightToLeft.length > 0) dispatch(changeReaderSettings(rightToLeft, { direction: 'rtl' }));
  dispatch(booksChanged(changed));
  // The store reports and retries a failed write, and a book with no page count is examined again at launch.
  await Promise.allSettled([flushStorage()]);
  return [];
});

async function readFile(file: BookFile, withMetadata: boolean) {
  const { format, pageCount } = await engine.index(file, JOB);
  // Damaged metadata does not spoil a book whose pages are there.
  const embedded = withMetadata ? await engine.metadata(file, JOB).catch(() => undefined) : undefined;
  return { format, pageCount, embedded, hash: file.hash };
}

/**
 * Learns a local book's page count and embedded metadata, leaving the fields that the user has set.
 * Resolves to the reason why the book will not open, or null.
 */
export const examineBook =
  (bookId: string, { rank = 0, withMetadata = true } = {}): AppThunk<Promise<EngineErrorCode | null>> =>
  async (dispatch, getState) => {
    const currentFile = () => {
      const book = selectBook(getState(), bookId);
      return book ? fileOf(book) : null;
    };
    try {
      const found = await inEngineSlot(rank, async () => {
        const file = currentFile();
        return file && readFile(file, withMetadata);
      });
      if (found) await dispatch(recordFindings({ bookId, ...found }));
      return null;
    } catch (error) {
      // A book that was deleted meanwhile has not failed.
      return currentFile() ? engineErrorCode(error) : null;
    }
  };

/** Finishes what an import left undone when the app was stopped. */
export const examineUnfinished = (): AppThunk => (dispatch, getState) => {
  for (const { id, storageState, pageCount } of selectAllBooks(getState()))
    if (storageState === 'local' && pageCount === 0) void dispatch(examineBook(id));
};
