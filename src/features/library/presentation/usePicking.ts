import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Book } from '@/src/features/books/domain/book';
import { useDismiss } from '@/src/infrastructure/keys/useKeys';
import { useWhileFocused } from '@/src/infrastructure/navigation/useWhileFocused';
import { useGetState } from '@/src/infrastructure/store/state';
import { getRow } from '@/src/infrastructure/store/table';

function toggled(ids: ReadonlySet<string> | null, books: readonly Book[]) {
  const next = new Set(ids);
  const change = books.every(({ id }) => next.has(id)) ? 'delete' : 'add';
  for (const { id } of books) next[change](id);
  return next;
}

/** The books picked for Batch Edit. They stay picked through searches, so a set can be gathered from several. */
export function usePicking() {
  const navigation = useNavigation();
  const getState = useGetState();
  const focused = useIsFocused();
  /** Null outside select mode. */
  const [picked, setIds] = useState<ReadonlySet<string> | null>(null);
  const table = useWhileFocused((state) => state.books);
  const ids = picked && new Set([...picked].filter((id) => getRow(table, id)));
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
    navigation.navigate('BatchEdit', { bookIds: [...(ids ?? [])] });
  };

  return {
    ids,
    start: () => setIds(new Set()),
    end,
    toggle: (books: readonly Book[]) => setIds((current) => toggled(current, books)),
    add: (books: readonly Book[]) =>
      setIds((current) => new Set([...(current ?? []), ...books.map(({ id }) => id)])),
    batchEdit,
  };
}

export type Picking = ReturnType<typeof usePicking>;
