import { toBlob } from './toBlob';

export interface StillImage {
  format: string;
  width: number;
  height: number;
}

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
  } catch {
    return null;
  } finally {
    decoder.close();
  }
}

export async function decodeStill(
  load: () => Promise<Uint8Array>,
  image: StillImage,
  eighths: number,
): Promise<ImageBitmap> {
  const reduced = image.format === 'jpeg' && (await decodeReduced(load, image, eighths));
  if (reduced) return reduced;
  const blob = toBlob(await load());
  const resizeWidth = Math.ceil((image.width * eighths) / 8);
  return createImageBitmap(blob, eighths < 8 ? { resizeWidth, resizeQuality: 'medium' } : {});
}
