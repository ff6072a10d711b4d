import { ascii, type OrientedSize } from './parsing';

const APP1 = 0xe1;
const START_OF_SCAN = 0xda;
const ORIENTATION_TAG = 0x0112;

const isFrame = (marker: number) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);
const hasNoLength = (marker: number) => marker <= 0x01 || (marker >= 0xd0 && marker <= 0xd9);

export function jpegSize(view: DataView): OrientedSize | null {
  let orientation: number | undefined;
  for (let offset = 2; ;) {
    const marker = view.getUint8(offset + 1);
    // Decoders skip padding and stray bytes between segments.
    if (view.getUint8(offset) !== 0xff || marker === 0xff || hasNoLength(marker)) {
      offset++;
      continue;
    }
    if (marker === START_OF_SCAN) return null;
    if (isFrame(marker))
      return { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5), orientation };
    const end = offset + 2 + view.getUint16(offset + 2);
    if (marker === APP1 && ascii(view, offset + 4) === 'Exif')
      orientation ??= exifOrientation(view, offset + 10, end);
    offset = end;
  }
}

function exifOrientation(view: DataView, tiff: number, end: number): number | undefined {
  if (tiff + 8 > end) return undefined;
  const littleEndian = view.getUint8(tiff) === 0x49;
  const directory = tiff + view.getUint32(tiff + 4, littleEndian);
  if (directory + 2 > end) return undefined;
  const entriesEnd = Math.min(directory + 2 + view.getUint16(directory, littleEndian) * 12, end);
  for (let entry = directory + 2; entry + 12 <= entriesEnd; entry += 12) {
    if (view.getUint16(entry, littleEndian) !== ORIENTATION_TAG) continue;
    const orientation = view.getUint16(entry + 8, littleEndian);
    return orientation >= 1 && orientation <= 8 ? orientation : undefined;
  }
  return undefined;
}
