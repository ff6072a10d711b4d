import { useEffect, useEffectEvent, useState } from 'react';

import type { Book } from '@/src/features/books/domain/book';
import { openingPlace, type Place } from '@/src/features/books/domain/place';
import { useAppDispatch, useGetState } from '@/src/infrastructure/store/state';

import { beginSession, endSession, finishBook, leaveWayBack, moveTo, passTrial } from '../data/session';
import type { Sight } from './viewer/contract';

const TRIAL_MS = 3000;

/** Keeps the book's place, status and history while it is open. */
export function useSession(book: Book, startPage: number | undefined) {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const { id } = book;
  const [initialPlace] = useState((): Place => {
    // The reader starts afresh when its file moves, before the place is folded into the book.
    const { current } = getState().session;
    return current?.bookId === id && !current.onTrial
      ? { page: current.page, offset: current.offset, focus: current.focus }
      : openingPlace(book, startPage);
  });
  const [sight, setSight] = useState<Sight>({
    pages: [initialPlace.page],
    page: initialPlace.page,
    atEnd: false,
  });
  // Reopening at the end does not undo a status that the user has set.
  const [mayFinish, setMayFinish] = useState(book.status === 'unread');

  const begin = useEffectEvent(() => {
    const left = openingPlace(book);
    if (book.status !== 'unread' && startPage === initialPlace.page && startPage !== left.page)
      dispatch(leaveWayBack(id, left, startPage));
    dispatch(beginSession(id, initialPlace));
  });
  useEffect(() => {
    begin();
    const trial = setTimeout(() => dispatch(passTrial()), TRIAL_MS);
    return () => {
      clearTimeout(trial);
      dispatch(endSession());
    };
  }, [dispatch]);

  const finished = sight.atEnd && mayFinish;
  useEffect(() => {
    if (finished) dispatch(finishBook(id));
  }, [finished, dispatch, id]);

  return {
    initialPlace,
    sight,
    onSight: setSight,
    onNavigate(place: Place) {
      setMayFinish(true);
      dispatch(moveTo(id, place));
    },
  };
}
