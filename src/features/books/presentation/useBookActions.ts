import { confirm } from '@/components/ui/Dialog';
import { showToast } from '@/components/ui/Toast';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, type AppThunk } from '@/src/infrastructure/store/state';

import { selectBook } from '../data/booksSlice';
import { deleteBooks, makeGhosts } from '../data/removal';
import type { Book } from '../domain/book';

const REMOVALS = {
  delete: { run: deleteBooks, button: 'common.delete', isDone: (book?: Book) => book === undefined },
  ghost: {
    run: makeGhosts,
    button: 'library.menu.ghost',
    isDone: (book?: Book) => book?.storageState === 'ghost',
  },
} as const;

const askAndRemove =
  (kind: keyof typeof REMOVALS, books: readonly Book[]): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const { run, button, isDone } = REMOVALS[kind];
    const values = { count: books.length, title: books[0]?.title ?? '' };
    const confirmed = await confirm({
      title: t(`library.${kind}.title`, values),
      message: t(`library.${kind}.message`, values),
      confirmLabel: t(button),
      danger: true,
    });
    if (!confirmed) return false;
    const ids = books.map(({ id }) => id);
    await dispatch(run(ids));
    const left = ids.filter((id) => !isDone(selectBook(getState(), id))).length;
    showToast(left === 0 ? t(`library.${kind}.done`, values) : t('library.fileKept', { count: left }));
    return left === 0;
  };

/** Each asks first, reports how it went, and resolves to whether it was done. */
export function useBookActions() {
  const dispatch = useAppDispatch();
  return {
    deleteBooks: (books: readonly Book[]) => dispatch(askAndRemove('delete', books)),
    makeGhosts: (books: readonly Book[]) => dispatch(askAndRemove('ghost', books)),
  };
}
