import { selectAllBooks } from '@/src/features/books/data/booksSlice';
import { findBookFiles } from '@/src/infrastructure/files/findBookFiles';
import type { GrantedFolder } from '@/src/infrastructure/files/folderContract';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { folderOf } from '@/src/shared/fileName';
import { groupBy } from '@/src/shared/groupBy';

import type { ImportSource } from './importQueue';

const nameAndSize = (name: string, size: number | null) => `${size} ${name}`;

/** The user may pick a folder one day, and its parent the next. */
const isSameFolder = (a: string | null, b: string | null) =>
  a !== null && b !== null && (`/${a}`.endsWith(`/${b}`) || `/${b}`.endsWith(`/${a}`));

/** The books in these folders. One that the library already has from there, by name and size, is not copied again. */
export const folderSources =
  (roots: readonly GrantedFolder[], signal: AbortSignal): AppThunk<Promise<ImportSource[]>> =>
  async (_dispatch, getState) => {
    const walks = await Promise.all(
      roots.map(async (root) => ({ root, ...(await findBookFiles(root, signal)) })),
    );
    const imported = selectAllBooks(getState()).filter(
      (book) => book.folder && book.localPath && book.importedDirectly,
    );
    const known = groupBy(imported, (book) => nameAndSize(book.fileName, book.fileSize));

    return walks.flatMap(({ root, found, unreadable }) => [
      ...unreadable.map(({ name }): ImportSource => ({
        name,
        result: 'failed',
        bookId: null,
        cause: 'unreadable',
      })),
      ...found.map(({ file: { name, read }, parents, size }): ImportSource => {
        const folder = folderOf(root.name, ...parents);
        const book = known.get(nameAndSize(name, size))?.find((each) => isSameFolder(each.folder, folder));
        if (book?.failure) return { name, folder, result: 'failed', bookId: book.id, cause: book.failure };
        if (book?.pageCount) return { name, folder, result: 'duplicate', bookId: book.id, cause: null };
        const fetch = async () => {
          const { source } = await read();
          return { name, size, source, disposable: false };
        };
        return { name, folder, fetch };
      }),
    ]);
  };
