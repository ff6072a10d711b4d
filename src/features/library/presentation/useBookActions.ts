import { confirm } from '@/components/ui/Dialog';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch } from '@/src/infrastructure/store/state';

import { deleteBooks, makeGhosts } from '../data/files/removal';
import type { Book } from '../domain/book';

const REMOVALS = { delete: deleteBooks, ghost: makeGhosts };

/** Each asks first, and resolves to whether it was done. */
export function useBookActions() {
  const dispatch = useAppDispatch();
  const afterAsking = (action: keyof typeof REMOVALS) => async (books: readonly Book[]) => {
    const values = { count: books.length, title: books[0]?.title ?? '' };
    const confirmed = await confirm({
      title: t(`removal.${action}.title`, values),
      message: t(`removal.${action}.message`, values),
      confirmLabel: t(`removal.${action}.confirm`),
      danger: true,
    });
    if (confirmed) await dispatch(REMOVALS[action](books.map(({ id }) => id)));
    return confirmed;
  };
  return { deleteBooks: afterAsking('delete'), makeGhosts: afterAsking('ghost') };
}
