import { engineErrorCode, type EngineErrorCode } from '@/src/engine/protocol/errors';
import { selectBook } from '@/src/features/books/data/booksSlice';
import { markMissing } from '@/src/features/books/data/missing';
import { fileOf } from '@/src/features/books/domain/book';
import { examineAtOnce, needsExamining } from '@/src/features/importing/data/examine';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import type { AppThunk } from '@/src/infrastructure/store/state';

/** Brings the record in line with the file: its pages and metadata, or that it is gone. Gives the reason why it won't open. */
export const checkBookOpens =
  (bookId: string): AppThunk<Promise<EngineErrorCode | null>> =>
  async (dispatch, getState) => {
    const book = selectBook(getState(), bookId);
    const file = book && fileOf(book);
    if (!file) return null;
    const failure = await (needsExamining(book) || book.failure || book.pageCount === 0
      ? dispatch(examineAtOnce(book))
      : engineClient.index(file, { priority: 'screen' }).then(() => null, engineErrorCode));
    if (failure === 'file-gone') await dispatch(markMissing(bookId));
    return failure;
  };
