import { useSyncExternalStore } from 'react';

import { Row, RowGroup } from '@/components/ui/Row';
import { showToast } from '@/components/ui/Toast';
import type { Book } from '@/src/features/books/domain/book';
import { useBookActions } from '@/src/features/books/presentation/useBookActions';
import { t } from '@/src/infrastructure/localization';
import { flushStorage } from '@/src/infrastructure/store/persistence';
import { useAppDispatch } from '@/src/infrastructure/store/state';

import { lastBatch, undoBatchEdit } from '../../data/edits';

export function useUndo(): () => void {
  const dispatch = useAppDispatch();
  return () => {
    const count = dispatch(undoBatchEdit());
    flushStorage().then(
      () => showToast(count > 0 ? t('metadata.batch.undoneExcept', { count }) : t('metadata.batch.undone')),
      () => showToast(t('metadata.notSaved')),
    );
  };
}

/** What acts at once, without Apply. */
export function BatchActions({ books }: { books: Book[] }) {
  const { deleteBooks, makeGhosts } = useBookActions();
  const last = useSyncExternalStore(lastBatch.subscribe, lastBatch.get);
  const undo = useUndo();

  return (
    <RowGroup>
      {last && (
        <Row
          icon="undo"
          title={t('metadata.batch.undo')}
          note={t('metadata.batch.updated', { count: last.bookCount })}
          onPress={undo}
        />
      )}
      {books.some(({ storageState }) => storageState !== 'ghost') && (
        <Row
          icon="ghost"
          title={t('library.menu.ghost')}
          note={t('library.menu.ghostNote')}
          onPress={() => makeGhosts(books)}
        />
      )}
      <Row danger icon="delete" title={t('common.delete')} onPress={() => deleteBooks(books)} />
    </RowGroup>
  );
}
