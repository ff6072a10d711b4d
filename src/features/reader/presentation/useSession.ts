import { useEffect, useState } from 'react';

import type { Book } from '@/src/features/books/domain/book';
import { openingPlace, type Place } from '@/src/features/books/domain/place';
import { useAppDispatch } from '@/src/infrastructure/store/state';

import { beginSession, endSession, finishBook, moveTo, passTrial } from '../data/session';

const TRIAL_MS = 3000;

/** Keeps the book's place, status and history while it is open. */
export function useSession(book: Book, startPage: number | undefined) {
  const dispatch = useAppDispatch();
  const { id, pageCount } = book;
  const [initialPlace] = useState(() => openingPlace(book, startPage));
  const [pages, setPages] = useState([initialPlace.page]);

  useEffect(() => {
    dispatch(beginSession(id, initialPlace));
    const trial = setTimeout(() => dispatch(passTrial()), TRIAL_MS);
    return () => {
      clearTimeout(trial);
      dispatch(endSession());
    };
  }, [dispatch, id, initialPlace]);

  const atEnd = pages.includes(pageCount);
  useEffect(() => {
    if (atEnd) dispatch(finishBook(id));
  }, [atEnd, dispatch, id]);

  return {
    initialPlace,
    pages,
    onVisiblePages: setPages,
    onNavigate: (place: Place) => void dispatch(moveTo(id, place)),
  };
}
