import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { splitPath } from '@/src/infrastructure/files/paths';
import { t } from '@/src/infrastructure/localization';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { formatOfName, withoutExtension } from '@/src/shared/fileName';

import { examineBook } from './examine';
import { identifyFile } from './identify';
import { recallName } from './nameJournal';
import { register } from './register';

/**
 * Gives a record to a book file that has none. It keeps the id in its name, so notes that outlived the
 * record find their book again. Resolves to that book's id, or null if the file is no book.
 */
export const adoptFile =
  (path: StoredPath): AppThunk<Promise<string | null>> =>
  async (dispatch) => {
    const { name } = splitPath(path);
    const fileSize = await files.size(path);
    if (fileSize === null || !formatOfName(name)) return null;
    const { fileHash, format } = await identifyFile(path, fileSize, name);
    if (!format) return null;

    const id = withoutExtension(name);
    const { name: fileName, folder } = splitPath(
      (await recallName(path)) ?? `${t('importing.recovered')}.${format}`,
    );
    const { bookId } = await dispatch(
      register({ id, path, fileName, fileSize, fileHash, format, folder: folder || null }),
    );
    if (bookId === id) void dispatch(examineBook(id));
    return bookId;
  };
