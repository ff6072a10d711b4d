import type { RgbaPixels } from '../pdf/PdfBook';
import type { Size } from '../protocol/values';

/** A value for each pixel, row by row. */
export interface Mask extends Size {
  cells: Uint8Array;
}

/** In pixels. `right` and `bottom` lie just outside. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const enclosing = (a: Bounds, b: Bounds): Bounds => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
});

/** Null where no cell is set. */
export function boundsOfInk({ cells, width }: Mask, within: Bounds): Bounds | null {
  let [left, top, right, bottom] = [within.right, -1, within.left, -1];
  for (let y = within.top; y < within.bottom; y++) {
    let first = within.left;
    while (first < within.right && cells[y * width + first] === 0) first++;
    if (first === within.right) continue;
    let end = within.right;
    while (cells[y * width + end - 1] === 0) end--;
    left = Math.min(left, first);
    right = Math.max(right, end);
    if (top < 0) top = y;
    bottom = y + 1;
  }
  return top < 0 ? null : { left, top, right, bottom };
}

export function inkShare({ cells, width }: Mask, { left, top, right, bottom }: Bounds): number {
  let count = 0;
  for (let y = top; y < bottom; y++) for (let x = left; x < right; x++) if (cells[y * width + x]) count++;
  return count / ((right - left) * (bottom - top));
}

export const luma = (data: Uint8ClampedArray, at: number) =>
  ((data[at] ?? 0) * 77 + (data[at + 1] ?? 0) * 150 + (data[at + 2] ?? 0) * 29) >> 8;

/** A scan's outermost pixels show the scanner, not the page. */
export const rimOf = ({ width, height }: Size) => Math.ceil(Math.min(width, height) * 0.02);

const CLEAN_TOLERANCE = 12;
const BLACK_TOLERANCE = 20;
/** Old paper is blotchy, so only what is this much darker counts. */
const SCAN_TOLERANCE = 0.26;
const SPECK = { cell: 8, pixels: 9 };

/** The range of brightness that is paper, judged by the margin. Black pages have their paper too. */
function paperRange(pixels: RgbaPixels): [number, number] {
  const { data, width, height } = pixels;
  const rim = rimOf(pixels);
  const margin: number[] = [];
  const sample = (x: number, y: number) => margin.push(luma(data, (y * width + x) * 4));
  for (let x = rim; x < width - rim; x += 2) for (const y of [rim, height - 1 - rim]) sample(x, y);
  for (let y = rim; y < height - rim; y += 2) for (const x of [rim, width - 1 - rim]) sample(x, y);
  const levels = Uint8Array.from(margin).sort();
  const level = (share: number) => levels[Math.floor(levels.length * share)] ?? 255;
  if (level(0.7) < 48) return [0, level(0.4) + BLACK_TOLERANCE];
  // A picture that runs off most of the page leaves no margin to judge by.
  const paper = level(0.4) < level(0.9) * (1 - SCAN_TOLERANCE) ? 255 : level(0.9);
  return [
    paper >= 252 ? paper - CLEAN_TOLERANCE : paper * (1 - SCAN_TOLERANCE),
    paper + 255 * SCAN_TOLERANCE,
  ];
}

function clearSpecks({ cells, width, height }: Mask, counts: Uint8Array, across: number) {
  counts.forEach((own, at) => {
    if (own === 0 || own > SPECK.pixels) return;
    let near = 0;
    for (let row = at - across; row <= at + across; row += across)
      near += (counts[row - 1] ?? 0) + (counts[row] ?? 0) + (counts[row + 1] ?? 0);
    if (near > SPECK.pixels) return;
    const [left, top] = [(at % across) * SPECK.cell, Math.floor(at / across) * SPECK.cell];
    for (let y = top; y < Math.min(top + SPECK.cell, height); y++)
      cells.fill(0, y * width + left, y * width + Math.min(left + SPECK.cell, width));
  });
}

/** 1 for whatever is not paper or dust. */
export function findInk(pixels: RgbaPixels): Mask {
  const { data, width, height } = pixels;
  const [darkest, lightest] = paperRange(pixels);
  const rim = rimOf(pixels);
  const isInk = new Uint8Array(256).fill(1).fill(0, darkest, lightest + 1);
  const ink = { width, height, cells: new Uint8Array(width * height) };
  const across = Math.ceil(width / SPECK.cell);
  const counts = new Uint8Array(across * Math.ceil(height / SPECK.cell));
  for (let y = rim; y < height - rim; y++) {
    for (let column = 0; column < across; column++) {
      const end = y * width + Math.min((column + 1) * SPECK.cell, width - rim);
      let count = 0;
      for (let at = y * width + Math.max(column * SPECK.cell, rim); at < end; at++)
        count += ink.cells[at] = isInk[luma(data, at * 4)] ?? 0;
      const cell = Math.floor(y / SPECK.cell) * across + column;
      counts[cell] = (counts[cell] ?? 0) + count;
    }
  }
  clearSpecks(ink, counts, across);
  return ink;
}

/** The ink with all that it encloses, so that a framed panel is one block. */
export function fillEnclosed({ cells: ink, width, height }: Mask): Mask {
  const cells = new Uint8Array(ink.length).fill(1);
  const isOpen = (at: number) => ink[at] === 0 && cells[at] === 1;
  const seeds = [0];
  for (let seed = seeds.pop(); seed !== undefined; seed = seeds.pop()) {
    if (!isOpen(seed)) continue;
    const rowStart = seed - (seed % width);
    let [first, end] = [seed, seed];
    while (first > rowStart && ink[first - 1] === 0) first--;
    while (end < rowStart + width && ink[end] === 0) end++;
    cells.fill(0, first, end);
    for (const step of [-width, width]) {
      if (seed + step < 0 || seed + step >= ink.length) continue;
      for (let at = first + step, wasOpen = false; at < end + step; at++) {
        const open = isOpen(at);
        if (open && !wasOpen) seeds.push(at);
        wasOpen = open;
      }
    }
  }
  return { width, height, cells };
}
