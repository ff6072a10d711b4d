import type { ImageFormat, ImageHeader } from '@/src/engine/protocol/calls';

import { logError } from './log';
import { toBlob } from './toBlob';

/** Above half size, a full decode costs little more. */
const MAX_EIGHTHS = 4;

/** The first eighth of an image's size that holds `scale`, or 8 when decoding it smaller does not pay. */
export function eighthsFor(scale: number): number {
  const eighths = Math.max(1, Math.ceil(scale * 8));
  return eighths > MAX_EIGHTHS ? 8 : eighths;
}

/**
 * Decodes an upright JPEG straight at some eighths of its size, in well under half the time. Null when that
 * cannot be done: WebKit has no ImageDecoder.
 */
export async function decodeReduced(
  load: () => Promise<Uint8Array>,
  { width, height }: { width: number; height: number },
  eighths: number,
): Promise<ImageBitmap | null> {
  if (typeof ImageDecoder === 'undefined' || eighths === 8) return null;
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data: await load(),
    desiredWidth: Math.ceil((width * eighths) / 8),
    desiredHeight: Math.ceil((height * eighths) / 8),
  });
  try {
    const { image } = await decoder.decode();
    return await createImageBitmap(image).finally(() => image.close());
  } catch (error) {
    logError('Decoding a page at a smaller size', error);
    return null;
  } finally {
    decoder.close();
  }
}

const END_MARKERS: Partial<Record<ImageFormat, number[]>> = {
  jpeg: [0xff, 0xd9],
  png: [0, 0, 0, 0, 0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82],
};

/** Browsers refuse a picture that lacks its end marker, and ignore a second one. */
export const imageBlob = (bytes: Uint8Array, format: ImageFormat) =>
  toBlob(bytes, Uint8Array.from(END_MARKERS[format] ?? []));

/** False for what only an image view shows rightly: a GIF, or a picture that its file turns. */
export const isStill = ({ format, reoriented }: ImageHeader) => format !== 'gif' && !reoriented;

export async function decodeStill(
  load: () => Promise<Uint8Array>,
  { format, size }: ImageHeader,
  eighths: number,
): Promise<ImageBitmap> {
  const reduced = format === 'jpeg' && (await decodeReduced(load, size, eighths));
  if (reduced) return reduced;
  const blob = imageBlob(await load(), format);
  const resizeWidth = Math.ceil((size.width * eighths) / 8);
  return createImageBitmap(blob, eighths < 8 ? { resizeWidth, resizeQuality: 'medium' } : {});
}
