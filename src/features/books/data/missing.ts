import { files } from '@/src/infrastructure/files/files';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { logged } from '@/src/shared/log';

import type { Book } from '../domain/book';
import { booksChanged, selectBook, type BookChange } from './booksSlice';

/** A cloud book can be downloaded again, and the next scan tells whether its cloud file is gone too. */
export function fileLost({ id, cloudPath }: Book): BookChange {
  if (cloudPath === null) return { id, changes: { localPath: null, storageState: 'missing' } };
  return { id, changes: { localPath: null, storageState: 'cloudOnly', importedDirectly: false } };
}

/** Marks a book whose file could not be found, once the disk confirms that it is gone. */
export const markMissing =
  (bookId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const path = selectBook(getState(), bookId)?.localPath;
    if (!path || (await files.size(path).catch(logged('Looking for a file'))) !== null) return;
    const book = selectBook(getState(), bookId);
    if (book?.localPath === path) dispatch(booksChanged([fileLost(book)]));
  };
