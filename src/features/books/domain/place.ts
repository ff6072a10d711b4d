import { clamp } from '@/src/shared/numbers';

import type { Book, ReadingStatus } from './book';

export interface Place {
  page: number;
  /**
   * How much of the page has gone by, from 0 to 1. It matters for strips and in continuous scroll,
   * where it is negative while the end of the page before is still on screen.
   */
  offset: number;
  focus?: ZoomFocus | null;
}

/** The point of a page, as fractions of it, that is in the middle of the window. It also tells the panel, or the half. */
export interface ZoomFocus {
  page: number;
  x: number;
  y: number;
  scale: number;
}

/** What a jump left behind. */
export interface WayBack {
  place: Place;
  status: ReadingStatus;
  landedOn: number;
}

/** Where a book opens: at a chosen page, else where it was left. One read through and marked Unread starts again. */
export function openingPlace(
  { status, lastPage, lastPageOffset, lastFocus, pageCount }: Book,
  chosenPage?: number,
): Place {
  if (chosenPage !== undefined) return { page: clamp(chosenPage, 1, pageCount), offset: 0 };
  // The last page may have been the second of a pair.
  if (status === 'unread' && lastPage >= pageCount - 1) return { page: 1, offset: 0 };
  return {
    page: clamp(lastPage, 1, pageCount),
    offset: lastPageOffset,
    ...(lastFocus && { focus: { ...lastFocus, scale: 1 } }),
  };
}
