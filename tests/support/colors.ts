import sharp from 'sharp';

import type { TestBook } from './books';

/** The tolerance per channel that absorbs lossy compression. */
const TOLERANCE = 12;

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** The largest difference in any channel between two #rrggbb colours. */
export function colorDistance(first: string, second: string): number {
  const other = channels(second);
  return Math.max(...channels(first).map((value, index) => Math.abs(value - (other[index] ?? 0))));
}

export interface Picture {
  width: number;
  height: number;
  /** The #rrggbb colour at a point given as fractions of the picture. */
  colorAt(x: number, y: number): string;
}

/** Decodes an image file, or its bytes, as a platform would show it. */
export async function readPicture(source: string | Buffer): Promise<Picture> {
  const { data, info } = await sharp(source)
    .autoOrient()
    .flatten({ background: '#ffffff' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const pixel = (fraction: number, length: number) => Math.min(length - 1, Math.floor(fraction * length));
  return {
    width,
    height,
    colorAt(x, y) {
      const offset = (pixel(y, height) * width + pixel(x, width)) * info.channels;
      return `#${data.subarray(offset, offset + 3).toString('hex')}`;
    },
  };
}

/** The pages of a generated book that have this colour at their probe point. Long books repeat colours. */
export function pagesWithColor({ expected, kind }: TestBook, color: string): number[] {
  const distances = (expected.colors ?? []).map((own) => (own ? colorDistance(own, color) : Infinity));
  const nearest = Math.min(...distances);
  // Each decoder turns CMYK into RGB in its own way, so there the nearest colour decides alone.
  if (kind !== 'jpeg-cmyk' && nearest > (expected.colorTolerance ?? TOLERANCE)) return [];
  return distances.flatMap((distance, index) => (distance === nearest ? [index + 1] : []));
}

/** The pages of a generated book that a picture of one whole page can be. */
export function pagesInPicture(book: TestBook, picture: Pick<Picture, 'colorAt'>): number[] {
  const [x, y] = book.expected.probe ?? [0.5, 0.5];
  return pagesWithColor(book, picture.colorAt(x, y));
}
