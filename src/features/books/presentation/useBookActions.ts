import { confirm } from '@/components/ui/Dialog';
import { withProgress } from '@/components/ui/ProgressCard';
import { showToast } from '@/components/ui/Toast';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, type AppThunk } from '@/src/infrastructure/store/state';

import { selectBook } from '../data/booksSlice';
import { deleteBooks, makeGhosts } from '../data/removal';
import type { Book } from '../domain/book';
import { fullName } from './wording';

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
    const values = { count: books.length, title: books[0] ? fullName(books[0]) : '' };
    const confirmed = await confirm({
      title: t(`library.${kind}.title`, values),
      message: t(`library.${kind}.message`, values),
      confirmLabel: t(button),
      danger: true,
    });
    if (!confirmed) return false;
    const ids = books.map(({ id }) => id);
    const stop = new AbortController();
    await withProgress((show) => {
      const onProgress = (done: number) =>
        show({
          title: t(`library.${kind}.progress`, { done, total: ids.length }),
          fraction: done / ids.length,
          onCancel: kind === 'ghost' ? () => stop.abort() : undefined,
        });
      onProgress(0);
      return dispatch(run(ids, { signal: stop.signal, onProgress }));
    });
    const left = ids.filter((id) => !isDone(selectBook(getState(), id))).length;
    const outcome = [
      left < ids.length && t(`library.${kind}.done`, { count: ids.length - left }),
      left > 0 && t(stop.signal.aborted ? 'library.leftAlone' : 'library.fileKept', { count: left }),
    ];
    showToast(outcome.filter(Boolean).join('. '));
    return left === 0;
  };

/** Each asks first, reports how it went, and resolves to whether it was done. */
export function useBookActions() {
  const dispatch = useAppDispatch();
  return {
    deleteBooks: (books: readonly Book[]) => dispatch(askAndRemove('delete', books)),
    makeGhosts: (books: readonly Book[]) =>
      dispatch(
        askAndRemove(
          'ghost',
          books.filter(({ storageState }) => storageState !== 'ghost'),
        ),
      ),
  };
}
