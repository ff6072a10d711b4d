import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';

import { makeRemainingCovers } from '../../data/covers';

const QUIET_MS = 2000;

/** Makes the covers that nobody has scrolled to, once imports and edits have paused and no book is open. */
export function BackgroundCovers() {
  const dispatch = useAppDispatch();
  const books = useAppSelector((state) => (state.session.current ? null : state.books));
  useEffect(() => {
    if (!books) return;
    const work = new AbortController();
    const timer = setTimeout(() => void dispatch(makeRemainingCovers(work.signal)), QUIET_MS);
    return () => {
      clearTimeout(timer);
      work.abort();
    };
  }, [books, dispatch]);
  return null;
}
