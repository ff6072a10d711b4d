import { viewOf } from '../archive/readAhead';
import type { ImageFormat, ImageHeader } from '../protocol/calls';
import { EngineError } from '../protocol/errors';
import type { Size } from '../protocol/values';
import { isoFormat, isoSize } from './isoMedia';
import { jpegSize } from './jpeg';
import { isJxl, jxlSize } from './jxl';
import { ascii, type OrientedSize } from './parsing';

/** Browsers differ on whether a JPEG that is decoded smaller obeys its EXIF. */
export const isUprightJpeg = ({ format, reoriented }: ImageHeader) => format === 'jpeg' && !reoriented;

/** A camera's EXIF block and an editor's profile can push the size far into the file. */
const HEAD_LENGTHS = [4096, 128 * 1024, 2 * 1024 ** 2, Infinity];

/** TIFF, JPEG XR, JPEG 2000, Netpbm and QOI. */
const UNDRAWN_KIND = /^(II[*+\xbc]|MM\0[*+]|\0\0\0\x0cjP|\xff\x4f\xff\x51|P[1-7]\s|qoif)/;

/** Reads as little of an image as its size needs. Rejects with 'bad-page' when it is no image. */
export async function readImageHeader(
  byteLength: number,
  readStart: (length: number) => Promise<Uint8Array>,
): Promise<ImageHeader> {
  for (const length of HEAD_LENGTHS) {
    const head = await readStart(Math.min(length, byteLength));
    const header = parseImageHeader(head);
    if (header === null && UNDRAWN_KIND.test(String.fromCharCode(...head.subarray(0, 8))))
      throw new EngineError('unsupported-picture');
    if (header === null) break;
    if (header !== 'incomplete') return header;
    if (head.length >= byteLength) break;
  }
  throw new EngineError('bad-page', 'The page is not an image');
}

export function parseImageHeader(head: Uint8Array): ImageHeader | 'incomplete' | null {
  const format = imageFormat(head);
  if (!format) return null;
  try {
    const stored = SIZE_READERS[format](viewOf(head));
    if (!stored || !(stored.width >= 1 && stored.height >= 1)) return null;
    const { width, height, orientation = 1 } = stored;
    const size = orientation > 4 ? { width: height, height: width } : { width, height };
    return { format, size, reoriented: orientation !== 1 };
  } catch (error) {
    // The readers leave bounds checks to DataView.
    if (error instanceof RangeError) return 'incomplete';
    throw error;
  }
}

function imageFormat(head: Uint8Array): ImageFormat | null {
  const start = String.fromCharCode(...head.subarray(0, 64));
  if (start.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (start.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (/^GIF8[79]a/.test(start)) return 'gif';
  if (start.startsWith('BM')) return 'bmp';
  if (/^RIFF.{4}WEBP/s.test(start)) return 'webp';
  return isJxl(start) ? 'jxl' : isoFormat(start);
}

const SIZE_READERS: Record<ImageFormat, (view: DataView) => OrientedSize | null> = {
  jpeg: jpegSize,
  png: (view) =>
    ascii(view, 12) === 'IHDR' ? { width: view.getUint32(16), height: view.getUint32(20) } : null,
  gif: (view) => ({ width: view.getUint16(6, true), height: view.getUint16(8, true) }),
  webp: webpSize,
  avif: isoSize,
  heif: isoSize,
  jxl: jxlSize,
  bmp: bmpSize,
};

function bmpSize(view: DataView): Size {
  const isOs2 = view.getUint32(14, true) === 12;
  if (isOs2) return { width: view.getUint16(18, true), height: view.getUint16(20, true) };
  // Rows that are stored from the top have a negative height.
  return { width: view.getInt32(18, true), height: Math.abs(view.getInt32(22, true)) };
}

function webpSize(view: DataView): Size | null {
  switch (ascii(view, 12)) {
    case 'VP8 ':
      return { width: view.getUint16(26, true) & 0x3fff, height: view.getUint16(28, true) & 0x3fff };
    case 'VP8L': {
      const bits = view.getUint32(21, true);
      return { width: (bits & 0x3fff) + 1, height: ((bits >> 14) & 0x3fff) + 1 };
    }
    case 'VP8X':
      return { width: (view.getUint32(23, true) >>> 8) + 1, height: (view.getUint32(26, true) >>> 8) + 1 };
    default:
      return null;
  }
}
