import { engineErrorCode } from '@/src/engine/protocol/errors';
import { booksChanged, selectBook } from '@/src/features/library/data/booksSlice';
import { markMissing } from '@/src/features/library/data/files/missing';
import type { BookFile } from '@/src/infrastructure/engine/contract';
import { engine } from '@/src/infrastructure/engine/engine';
import type { AppThunk } from '@/src/infrastructure/store/state';

/** Brings the record in line with the file: its page count, or that it is gone. Rejects if it won't open. */
export const checkBookOpens =
  (bookId: string, file: BookFile): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    try {
      const { pageCount } = await engine.index(file, { priority: 'screen' });
      if (selectBook(getState(), bookId)?.pageCount !== pageCount)
        dispatch(booksChanged([{ id: bookId, changes: { pageCount } }]));
    } catch (error) {
      if (engineErrorCode(error) === 'file-gone') await dispatch(markMissing(bookId));
      throw error;
    }
  };
