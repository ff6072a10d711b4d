import { clamp } from '@/src/shared/numbers';

import type { Book } from './book';

export interface Place {
  page: number;
  /**
   * How much of the page has gone by, from 0 to 1. It matters for strips and in continuous scroll,
   * where it is negative while the end of the page before is still on screen.
   */
  offset: number;
}

/** Where a book opens: at a chosen page, else where it was left. One read through and marked Unread starts again. */
export function openingPlace(
  { status, lastPage, lastPageOffset, pageCount }: Book,
  chosenPage?: number,
): Place {
  if (chosenPage !== undefined) return { page: clamp(chosenPage, 1, pageCount), offset: 0 };
  // The last page may have been the second of a pair.
  if (status === 'unread' && lastPage >= pageCount - 1) return { page: 1, offset: 0 };
  return { page: clamp(lastPage, 1, pageCount), offset: lastPageOffset };
}
