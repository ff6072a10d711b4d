import type { PageImage } from '../book/Book';

/** Above half size, a full decode costs little more and can be shared with the next job. */
const MAX_EIGHTHS = 4;

/**
 * Decodes a JPEG straight at the first eighth of its size that holds `scale`, in well under half the time.
 * Null when that does not pay or cannot be done: only Chromium has ImageDecoder.
 */
export async function decodeReduced({ header, load }: PageImage, scale: number): Promise<ImageBitmap | null> {
  const eighths = Math.ceil(scale * 8);
  if (typeof ImageDecoder === 'undefined' || header.format !== 'jpeg' || eighths > MAX_EIGHTHS) return null;
  // Versions differ on whether a decoded frame obeys EXIF.
  if (header.reoriented) return null;
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data: await (await load()).arrayBuffer(),
    desiredWidth: Math.ceil((header.size.width * eighths) / 8),
    desiredHeight: Math.ceil((header.size.height * eighths) / 8),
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
