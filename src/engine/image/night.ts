import { clamp } from '@/src/shared/numbers';

import type { RgbaPixels } from '../pdf/PdfBook';
import { rectHolds, type Rect } from '../protocol/values';
import { enclosing, inkShare, luma, type Bounds, type Mask } from '../regions/ink';

/** The app dims every page afterwards, so ink may come out at full brightness here. */
const NIGHT_PAPER = 28;
const DARKEST_PAPER = 170;
const SAMPLES = 4000;
/** A photograph is a run of squares, this many to the page's shorter side, that are nearly all ink. */
const SQUARES = 40;
const SOLID_SHARE = 0.8;
const FEWEST_SQUARES = 6;

/** Whether most of what lies outside the pictures is light. */
export function isLightPage({ data, width, height }: RgbaPixels, pictures: readonly Rect[]): boolean {
  const step = Math.ceil(Math.sqrt((width * height) / SAMPLES));
  let lead = 0;
  for (let y = 0; y < height; y += step)
    for (let x = 0; x < width; x += step)
      if (!pictures.some((picture) => rectHolds(picture, x / width, y / height)))
        lead += luma(data, (y * width + x) * 4) >= DARKEST_PAPER ? 1 : -1;
  return lead > 0;
}

/** The photographs and other solid pictures on a scanned page of text. */
export function findPhotographs(ink: Mask): Rect[] {
  const { width, height } = ink;
  const side = Math.ceil(Math.min(width, height) / SQUARES);
  const solid = new Map<number, Bounds>();
  for (let top = 0; top + side <= height; top += side)
    for (let left = 0; left + side <= width; left += side) {
      const square = { left, top, right: left + side, bottom: top + side };
      if (inkShare(ink, square) >= SOLID_SHARE) solid.set(top * width + left, square);
    }

  const photographs: Rect[] = [];
  for (const [start, first] of solid) {
    const joined = new Set([start]);
    let box = first;
    for (const at of joined) {
      box = enclosing(box, solid.get(at) ?? box);
      solid.delete(at);
      for (const step of [-side, side, -side * width, side * width])
        if (solid.has(at + step)) joined.add(at + step);
    }
    if (joined.size < FEWEST_SQUARES) continue;
    while (inkShare(ink, { ...box, left: box.left - 1, right: box.left }) > 0.5) box.left--;
    while (inkShare(ink, { ...box, left: box.right, right: box.right + 1 }) > 0.5) box.right++;
    while (inkShare(ink, { ...box, top: box.top - 1, bottom: box.top }) > 0.2) box.top--;
    while (inkShare(ink, { ...box, top: box.bottom, bottom: box.bottom + 1 }) > 0.2) box.bottom++;
    photographs.push({
      x: box.left / width,
      y: box.top / height,
      w: (box.right - box.left) / width,
      h: (box.bottom - box.top) / height,
    });
  }
  return photographs;
}

/** Swaps light for dark in place and keeps each hue, except within `kept`. The pixels show `shown` of the page. */
export function darken({ data, width, height }: RgbaPixels, shown: Rect, kept: readonly Rect[]): void {
  const words = new Uint32Array(data.buffer, data.byteOffset, width * height);
  // Most pixels are paper, like the one before.
  let [lastBefore, lastAfter] = [0, 0];
  function darkenRun(first: number, end: number) {
    for (let pixel = first; pixel < end; pixel++) {
      if (words[pixel] === lastBefore) {
        words[pixel] = lastAfter;
        continue;
      }
      lastBefore = words[pixel] ?? 0;
      const level = luma(data, pixel * 4);
      const shift = 255 - ((level * (256 - NIGHT_PAPER)) >> 8) - level;
      for (let at = pixel * 4; at < pixel * 4 + 3; at++) data[at] = (data[at] ?? 0) + shift;
      lastAfter = words[pixel] ?? 0;
    }
  }

  const column = (x: number) => clamp(Math.round(((x - shown.x) / shown.w) * width), 0, width);
  const fromLeft = [...kept].sort((a, b) => a.x - b.x);
  for (let row = 0; row < height; row++) {
    const y = shown.y + ((row + 0.5) / height) * shown.h;
    let done = 0;
    for (const picture of fromLeft) {
      if (y < picture.y || y > picture.y + picture.h) continue;
      darkenRun(row * width + done, row * width + column(picture.x));
      done = Math.max(done, column(picture.x + picture.w));
    }
    darkenRun(row * width + done, (row + 1) * width);
  }
}
