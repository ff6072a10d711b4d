import { WHOLE_PAGE, type Rect, type Size } from '@/src/engine/protocol/values';
import type { Direction } from '@/src/features/settings/domain/readerSettings';
import { clamp } from '@/src/shared/numbers';

import type { Book } from './book';

/** The width and height of the space for one cover are in this ratio. */
export const COVER_ASPECT = 2 / 3;

/** A picture made from a book's first page. */
export interface Cover {
  bookId: string;
  path: string;
  /** Width over height. */
  aspect: number;
  recipe: string;
  /** Set only for the front half of a wraparound, which changes sides with the reading direction. */
  direction: Direction | null;
}

/** What a cover was made from. When this changes, the cover is made again. */
export function coverRecipe({ fileHash, coverPage, coverCrop, coverAuto }: Book): string {
  const crop = coverCrop ? [coverCrop.x, coverCrop.y, coverCrop.w, coverCrop.h].join() : null;
  return `${fileHash.slice(0, 12)} ${crop ?? (coverAuto ? 'auto' : 'whole')}${coverPage > 1 ? ` ${coverPage}` : ''}`;
}

/** A book without its file, such as a Ghost, keeps whatever cover it has. */
export function needsCover(book: Book, cover: Cover | undefined, direction: Direction): boolean {
  if (book.localPath === null || book.pageCount === 0 || book.customCover !== null) return false;
  if (book.undrawnCover === coverRecipe(book)) return false;
  return cover?.recipe !== coverRecipe(book) || (cover.direction ?? direction) !== direction;
}

/** In points: a thicker book casts a deeper shadow. */
export function shadowDepth(pageCount: number): number {
  return clamp(pageCount / 50, 1, 8);
}

const MARGIN = { min: 0.01, max: 0.3 };
const DARKEST_PAPER = 200;
const LIGHTEST_BLACK = 32;
const WIDE_ASPECT = 1.15;
const STRIP_ASPECT = 1 / 3;

export const isWide = ({ width, height }: Size) => width / height > WIDE_ASPECT;

/**
 * The widest of the margins around the content, or null if it has none. Margins lie on facing sides and are
 * narrow: a plain band above a title, or a plain field around an emblem, is the cover's design.
 */
export function widestMargin({ x, y, w, h }: Rect): Rect | null {
  const [right, bottom] = [1 - x - w, 1 - y - h];
  const facing = Math.min(x, right) >= MARGIN.min || Math.min(y, bottom) >= MARGIN.min;
  if (!facing || Math.max(x, y, right, bottom) > MARGIN.max) return null;
  const margins = [
    { ...WHOLE_PAGE, w: x },
    { ...WHOLE_PAGE, h: y },
    { ...WHOLE_PAGE, x: x + w, w: right },
    { ...WHOLE_PAGE, y: y + h, h: bottom },
  ];
  return margins.reduce((a, b) => (b.w * b.h > a.w * a.h ? b : a));
}

/** Margins are paper, or the black of a scanner's lid. A border of any other #rrggbb is the cover's design. */
export function isMarginColor(color: string): boolean {
  const channels = [1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16));
  return Math.min(...channels) >= DARKEST_PAPER || Math.max(...channels) <= LIGHTEST_BLACK;
}

interface FirstPage {
  size: Size;
  /** The page without its margins. */
  content: Rect;
  /** Whether the next page is wide too, as in a landscape book, whose cover is no wraparound. */
  landscapeBook: boolean;
}

/** The part of a first page that is its cover: no margins, the front of a wraparound, the top of a strip. */
export function autoCrop({ size, content: area, landscapeBook }: FirstPage, direction: Direction) {
  const aspect = (area.w * size.width) / (area.h * size.height);
  if (aspect < STRIP_ASPECT)
    return { region: { ...area, h: (area.h * aspect) / COVER_ASPECT }, wraparound: false };
  if (!isWide(size) || aspect <= WIDE_ASPECT || landscapeBook) return { region: area, wraparound: false };
  const w = area.w / 2;
  return { region: { ...area, x: direction === 'ltr' ? area.x + w : area.x, w }, wraparound: true };
}
