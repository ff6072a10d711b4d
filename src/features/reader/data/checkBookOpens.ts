import { EngineError, engineErrorCode } from '@/src/engine/protocol/errors';
import { examineBook } from '@/src/features/importing/data/examine';
import { selectBook } from '@/src/features/library/data/booksSlice';
import { markMissing } from '@/src/features/library/data/files/missing';
import type { BookFile } from '@/src/infrastructure/engine/contract';
import { engine } from '@/src/infrastructure/engine/engine';
import type { AppThunk } from '@/src/infrastructure/store/state';

/** Brings the record in line with the file: its page count, or that it is gone. Rejects if it won't open. */
export const checkBookOpens =
  (bookId: string, file: BookFile): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    try {
      await engine.index(file, { priority: 'screen' });
      // Opened ahead of its import's turn, it must still get its metadata and reading direction first.
      if (selectBook(getState(), bookId)?.pageCount !== 0) return;
      const cause = await dispatch(examineBook(bookId, { rank: Infinity }));
      if (cause) throw new EngineError(cause);
    } catch (error) {
      if (engineErrorCode(error) === 'file-gone') await dispatch(markMissing(bookId));
      throw error;
    }
  };
