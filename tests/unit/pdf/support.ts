import { readFile } from 'node:fs/promises';

import { pdfAssets } from '@/scripts/engine/pdfAssets';
import { createBookSearch } from '@/src/engine/pdf/bookSearch';
import { openPdf } from '@/src/engine/pdf/openPdf';
import { memorySource } from '@/tests/unit/archive/support';

const assetPaths = pdfAssets('.cache/engine', { draft: true });

export const loadedAssets = [];

export async function loadAsset(name) {
  loadedAssets.push(name);
  return readFile((await assetPaths)[name]);
}

export async function open(bytes) {
  const source = memorySource(bytes);
  return { book: await openPdf(source, loadAsset), source };
}

export const searchOf = (book) => (query, firstPage, lastPage) =>
  createBookSearch(book.pageCount, (page) => book.plainText(page))({ query, firstPage, lastPage });

/** The red, green, blue and alpha at a point given as fractions of the pixels. */
export function rgbaAt({ data, width, height }, x, y) {
  const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
  return [...data.subarray(at, at + 4)];
}

/** The smallest rectangle around the dark pixels, as fractions; null if there are none. */
export function inkRect({ data, width, height }) {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let pixel = 0; pixel < width * height; pixel++) {
    if (data[pixel * 4] > 128) continue;
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x + 1), y + 1];
  }
  return right === 0
    ? null
    : { x: left / width, y: top / height, w: (right - left) / width, h: (bottom - top) / height };
}

export async function outlineOf(book) {
  const entries = await book.outline();
  const destinations = await book.destinations([...entries.keys()]);
  return entries.map((entry, position) => ({ ...entry, page: destinations[position]?.page ?? null }));
}
