import type { RgbaPixels } from '../pdf/PdfBook';
import { isStrip, type Region, type Size } from '../protocol/values';
import { findColumns, MOSTLY_TEXT, shareOfText } from './columns';
import { boundsOfInk, findInk, rimOf, type Bounds, type Mask } from './ink';
import { findPanels } from './panels';

/** Half of the narrowest fold, as a share of the width: two margins are wider than any gutter. */
const FOLD_REACH = 0.015;

/** The pixels that a page is searched in. Gutters of old comics are only a few of them wide. */
export function searchBox(page: Size): Size {
  return isStrip(page) ? { width: 240, height: 8192 } : { width: 1300, height: 1000 };
}

/** The ink of each page in the picture: two for a double page with a blank fold. */
function pagesIn(ink: Mask): Bounds[] {
  const { width, height } = ink;
  const whole = { left: 0, top: 0, right: width, bottom: height };
  const fold = {
    ...whole,
    left: Math.floor(width * (0.5 - FOLD_REACH)),
    right: Math.ceil(width * (0.5 + FOLD_REACH)),
  };
  const folded = width > height && !boundsOfInk(ink, fold);
  const pages = folded
    ? [
        { ...whole, right: fold.left },
        { ...whole, left: fold.right },
      ]
    : [whole];
  return pages.flatMap((page) => boundsOfInk(ink, page) ?? []);
}

/** Null for a page that is a picture or a comic. */
function textBlocks(ink: Mask, page: Bounds, rightToLeft: boolean): Bounds[] | null {
  const share = shareOfText(ink, page);
  const blocks = share > MOSTLY_TEXT / 2 ? findColumns(ink, page, rightToLeft) : [];
  return share > MOSTLY_TEXT || blocks.length > 1 ? blocks : null;
}

export const isTextPage = (ink: Mask) => pagesIn(ink).some((page) => textBlocks(ink, page, false));

/** A page's panels or columns in reading order. Together they cover all of its ink. */
export function findRegions(pixels: RgbaPixels, rightToLeft: boolean): Region[] {
  const { width, height } = pixels;
  const ink = findInk(pixels);
  // The rim itself is not searched, so ink that all but touches it is taken to run on to the edge.
  const rim = rimOf(pixels) + 2;
  const share = (at: number, length: number) =>
    at <= rim ? 0 : at >= length - rim ? 1 : Math.round((at / length) * 1e4) / 1e4;
  const pages = pagesIn(ink);
  return (rightToLeft ? pages.reverse() : pages).flatMap((page) => {
    const columns = textBlocks(ink, page, rightToLeft);
    const text = columns !== null;
    return (columns ?? findPanels(ink, page, rightToLeft)).map(({ left, top, right, bottom }) => {
      const [x, y] = [share(left, width), share(top, height)];
      return { x, y, w: share(right, width) - x, h: share(bottom, height) - y, text };
    });
  });
}
