import { useState, type RefObject } from 'react';

import type { Destination, Rect } from '@/src/engine/protocol/values';
import { booksChanged } from '@/src/features/books/data/booksSlice';
import type { Book } from '@/src/features/books/domain/book';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { useKeys } from '@/src/infrastructure/keys/useKeys';
import { useAppDispatch } from '@/src/infrastructure/store/state';
import { delay } from '@/src/shared/delay';
import { logged } from '@/src/shared/log';

import { leaveWayBack, takeWayBack } from '../data/session';
import type { Insets } from '../domain/fitting';
import type { ViewerHandle } from './viewer/contract';

interface Jumping {
  book: Book;
  file: BookFile;
  viewer: RefObject<ViewerHandle | null>;
  /** What a jump's target has to keep clear of. */
  covered: Insets;
  preload(page: number): void;
}

/** Every way of going somewhere else in the book. Each leaves a way back. */
export function useJumps({ book, file, viewer, covered, preload }: Jumping) {
  const dispatch = useAppDispatch();
  const [linkedTo, setLinkedTo] = useState<number | null>(null);

  const show = (page: number, rect?: Rect | null) =>
    viewer.current?.goTo({ page, offset: 0 }, rect ? { rect, covered } : undefined);

  function jumpTo(page: number, rect?: Rect) {
    const from = viewer.current?.place;
    setLinkedTo(null);
    preload(page);
    // The request leaves first, so that the engine draws while React renders.
    return delay(0).then(() => {
      if (from && (from.page !== page || from.offset !== 0 || from.focus))
        dispatch(leaveWayBack(book.id, from, page));
      show(page, rect);
    });
  }

  /** The page comes at once. Its spot is known only when the engine has loaded it. */
  async function follow(destination: Destination) {
    const finding = engineClient
      .spot(file, destination, { priority: 'screen' })
      .catch(logged('Finding a link’s spot'));
    await jumpTo(destination.page);
    const landed = viewer.current?.place;
    const rect = await finding;
    if (rect && viewer.current?.place === landed) show(destination.page, rect);
  }

  function goBack() {
    setLinkedTo(null);
    const place = dispatch(takeWayBack(book.id));
    if (place) viewer.current?.goTo(place);
  }

  useKeys(({ systemBack }) => {
    if (!systemBack || viewer.current?.place.page !== linkedTo || book.waysBack.length === 0) return 'passed';
    goBack();
    return 'used';
  }, linkedTo !== null);

  return {
    show,
    jumpTo,
    follow,
    /** From one match to the next: the way back still leads to where the search began. */
    jumpOn(page: number, rect?: Rect) {
      const way = book.waysBack.at(-1);
      if (!way) return void jumpTo(page, rect);
      dispatch(
        booksChanged([
          { id: book.id, changes: { waysBack: [...book.waysBack.slice(0, -1), { ...way, landedOn: page }] } },
        ]),
      );
      show(page, rect);
    },
    goBack,
    followLink(destination: Destination) {
      void follow(destination);
      setLinkedTo(destination.page);
    },
  };
}

export type Jumps = ReturnType<typeof useJumps>;
