import { clamp } from '../../shared/numbers';
import type { StoredPicture } from '../protocol/calls';
import type { Rect, Size } from '../protocol/values';

/** The largest texture that every phone can draw. */
export const MAX_TEXTURE_SIDE = 4096;
const SLICE_HEIGHT = 2048;
const MAX_DRAWN_PIXELS = 64_000_000;
/** Image views shrink a page to their own size, but iOS decodes all of it first. */
const MAX_UNTOUCHED_PIXELS = 40_000_000;
/** What iOS allows a canvas. */
const CANVAS = { height: 16_384, pixels: 16_000_000 };
const STRIP_RATIO = 3;

/** A part of a page and the pixels to draw it in. */
export interface Drawing {
  rect: Rect;
  size: Size;
}

/** The requests that an image of this size can answer as it is. */
export function untouchedUse({ width, height }: Size): StoredPicture['untouchedFor'] {
  const longSide = Math.max(width, height);
  if (longSide <= MAX_TEXTURE_SIDE) return 'any-region';
  const isStrip = longSide > STRIP_RATIO * Math.min(width, height);
  return isStrip || width * height > MAX_UNTOUCHED_PIXELS ? null : 'whole-page';
}

/** Fits a region of an image into `box`: widened to whole pixels, and never enlarged. */
export function planImage(image: Size, region: Rect, box: Size): Drawing {
  const [x, width] = wholePixels(region.x, region.w, image.width);
  const [y, height] = wholePixels(region.y, region.h, image.height);
  return {
    rect: { x: x / image.width, y: y / image.height, w: width / image.width, h: height / image.height },
    size: fit({ width, height }, box, 1),
  };
}

/** Fits a region of a PDF page into `box`. */
export function planVector(page: Size, rect: Rect, box: Size): Drawing {
  return { rect, size: fit({ width: page.width * rect.w, height: page.height * rect.h }, box, Infinity) };
}

/** Shrinks a drawing that is to be made in one piece. */
export function onOneCanvas({ rect, size }: Drawing): Drawing {
  const maxScale = Math.min(1, Math.sqrt(CANVAS.pixels / (size.width * size.height)));
  return { rect, size: fit(size, { width: size.width, height: CANVAS.height }, maxScale) };
}

/** Cuts a drawing that is too tall for one texture, on whole rows. */
export function slices({ rect, size }: Drawing): Drawing[] {
  if (size.height <= MAX_TEXTURE_SIDE) return [{ rect, size }];
  return Array.from({ length: Math.ceil(size.height / SLICE_HEIGHT) }, (_, index) => {
    const top = index * SLICE_HEIGHT;
    return rowsOf({ rect, size }, top, Math.min(SLICE_HEIGHT, size.height - top));
  });
}

export function rowsOf({ rect, size }: Drawing, top: number, height: number): Drawing {
  const rowShare = rect.h / size.height;
  return { rect: { ...rect, y: rect.y + top * rowShare, h: height * rowShare }, size: { ...size, height } };
}

function fit({ width, height }: Size, box: Size, maxScale: number): Size {
  const scale = Math.min(
    maxScale,
    Math.min(box.width, MAX_TEXTURE_SIDE) / width,
    box.height / height,
    Math.sqrt(MAX_DRAWN_PIXELS / (width * height)),
  );
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

function wholePixels(start: number, length: number, total: number): [number, number] {
  const floatError = 1e-6;
  const first = clamp(Math.floor(start * total + floatError), 0, total - 1);
  const end = clamp(Math.ceil((start + length) * total - floatError), first + 1, total);
  return [first, end - first];
}
