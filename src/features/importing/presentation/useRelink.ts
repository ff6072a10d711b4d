import { confirm } from '@/components/ui/Dialog';
import { showToast } from '@/components/ui/Toast';
import { selectAllBooks } from '@/src/features/books/data/booksSlice';
import type { Book } from '@/src/features/books/domain/book';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, useGetState } from '@/src/infrastructure/store/state';

import { importFiles } from '../data/importQueue';
import type { StagedFile } from '../data/stage';
import { askForFiles } from './useImportPicker';

/** Picks a file for a Ghost or missing book. */
export function useRelink(): (book: Book) => Promise<void> {
  const dispatch = useAppDispatch();
  const getState = useGetState();

  return async (book) => {
    let owner: Book | undefined;

    async function accepts({ fileHash, fileName, fileSize }: StagedFile) {
      owner = selectAllBooks(getState()).find((other) => other.fileHash === fileHash && other.id !== book.id);
      if (owner) return false;
      // A cloud book that was never downloaded has no hash to compare.
      if (book.fileHash === '' ? fileSize === book.fileSize : fileHash === book.fileHash) return true;
      return confirm({
        title: t('importing.relink.title'),
        message: t('importing.relink.message', { file: fileName, title: book.title }),
        confirmLabel: t('importing.relink.confirm'),
      });
    }

    await dispatch(importFiles(await askForFiles({ multiple: false }), { bookId: book.id, accepts }));
    if (owner) showToast(t('importing.relink.taken', { title: owner.title }));
  };
}
