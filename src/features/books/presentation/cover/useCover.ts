import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';

import { makeCover, selectNeedsCover } from '../../data/covers';
import { selectCover } from '../../data/coversSlice';
import type { Book } from '../../domain/book';

/** The cover of a book on screen, made ahead of the others if it is lacking. An open book goes first. */
export function useCover(book: Book) {
  const dispatch = useAppDispatch();
  const cover = useAppSelector((state) => selectCover(state, book.id));
  const wanted = useAppSelector(
    (state) => state.session.current === null && selectNeedsCover(state, book.id),
  );
  useEffect(() => {
    if (!wanted) return;
    const request = new AbortController();
    void dispatch(makeCover(book.id, { priority: 'visible', signal: request.signal }));
    return () => request.abort();
  }, [book, wanted, dispatch]);
  return cover;
}
