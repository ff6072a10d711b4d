import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Size } from '@/src/engine/protocol/values';
import { selectSeriesOf } from '@/src/features/books/data/seriesIndex';
import type { Book } from '@/src/features/books/domain/book';
import { bookAfter } from '@/src/features/books/domain/series';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';

import { preloadBook } from '../data/preloadBook';
import { finishBook } from '../data/session';

/** What follows the last page: first a card, and on going on again the next book of the series. */
export function useEnding(book: Book, atEnd: boolean, { width, height }: Size) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const next = useAppSelector((state) => {
    const series = selectSeriesOf(state, book);
    return series && bookAfter(series, book.id);
  });
  const [shown, setShown] = useState(false);

  const nextId = atEnd ? next?.id : undefined;
  useEffect(() => {
    if (nextId) dispatch(preloadBook(nextId, { width, height }));
  }, [dispatch, nextId, width, height]);

  // A book that was read before starts again, as the next part of one long book would.
  const openNext = () =>
    next &&
    navigation.navigate('Reader', { bookId: next.id, page: next.status === 'finished' ? 1 : undefined });

  return {
    next,
    shown,
    openNext,
    hide: () => setShown(false),
    onPastEnd() {
      dispatch(finishBook(book.id));
      if (shown) openNext();
      else setShown(true);
    },
  };
}

export type Ending = ReturnType<typeof useEnding>;
