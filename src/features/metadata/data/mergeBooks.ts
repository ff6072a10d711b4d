import { booksMerged, booksRemoved } from '@/src/features/books/data/booksSlice';
import { coverFolder, selectCoverFolders } from '@/src/features/books/data/coversSlice';
import type { Book } from '@/src/features/books/domain/book';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { saveIfPossible } from '@/src/infrastructure/store/persistence';
import type { AppThunk } from '@/src/infrastructure/store/state';

import { mergeRecords } from '../domain/merge';

/** The merge shows at once. The dropped record goes only when the other is on disk, so a kill just repeats this. */
export const mergeBooks =
  (first: Book, dropped: Book): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const kept = mergeRecords(first, dropped);
    dispatch(booksMerged([{ kept, dropped }]));
    await saveIfPossible();
    dispatch(booksRemoved([dropped.id]));
    if (!(await saveIfPossible())) return;

    const inUse = [kept.localPath, ...selectCoverFolders(getState(), kept)];
    for (const path of [first.localPath, dropped.localPath, coverFolder(dropped.id)])
      if (path !== null && !inUse.includes(path)) await discardFile(path);
  };
