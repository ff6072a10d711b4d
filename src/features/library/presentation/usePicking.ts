import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { selectBook } from '@/src/features/books/data/booksSlice';
import type { Book } from '@/src/features/books/domain/book';
import { useDismiss } from '@/src/infrastructure/keys/useKeys';
import { useGetState } from '@/src/infrastructure/store/state';

function toggled(ids: ReadonlySet<string> | null, id: string) {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

/** The books picked for Batch Edit. They stay picked through searches, so a set can be gathered from several. */
export function usePicking() {
  const navigation = useNavigation();
  const getState = useGetState();
  const focused = useIsFocused();
  /** Null outside select mode. */
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const end = () => setIds(null);
  useDismiss(end, { active: focused && ids !== null });

  const batchEdit = () => {
    const before = getState();
    // Backing out of the edit keeps the picking; saving it is the end of the job.
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      const { books, readerSettings } = getState();
      if (books !== before.books || readerSettings !== before.readerSettings) end();
    });
    navigation.navigate('BatchEdit', { bookIds: [...(ids ?? [])].filter((id) => selectBook(before, id)) });
  };

  return {
    ids,
    start: () => setIds(new Set()),
    end,
    toggle: (book: Book) => setIds((current) => toggled(current, book.id)),
    add: (books: readonly Book[]) =>
      setIds((current) => new Set([...(current ?? []), ...books.map(({ id }) => id)])),
    batchEdit,
  };
}

export type Picking = ReturnType<typeof usePicking>;
