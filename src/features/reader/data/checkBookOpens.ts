import { engineErrorCode } from '@/src/engine/protocol/errors';
import { markMissing } from '@/src/features/books/data/missing';
import { examineIfNew } from '@/src/features/importing/data/examine';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import type { AppThunk } from '@/src/infrastructure/store/state';

/** Brings the record in line with the file: its pages and metadata, or that it is gone. Rejects if it won't open. */
export const checkBookOpens =
  (bookId: string, file: BookFile): AppThunk<Promise<void>> =>
  async (dispatch) => {
    try {
      await dispatch(examineIfNew(bookId));
      await engineClient.index(file, { priority: 'screen' });
    } catch (error) {
      if (engineErrorCode(error) === 'file-gone') await dispatch(markMissing(bookId));
      throw error;
    }
  };
