import type { RgbaPixels } from '../pdf/PdfBook';
import { EngineError } from '../protocol/errors';
import type { Size } from '../protocol/values';
import type { Drawing } from './plan';

const JPEG_QUALITY = 0.9;

type Context = OffscreenCanvasRenderingContext2D;

/** Frees the canvas at once: WebKit caps their total memory, and collects them late. */
async function withCanvas<Result>({ width, height }: Size, work: (context: Context) => Promise<Result>) {
  const canvas = new OffscreenCanvas(width, height);
  try {
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new EngineError('engine-stopped', 'No memory is left for a canvas');
    return await work(context);
  } finally {
    canvas.width = canvas.height = 0;
  }
}

/** Draws a part of an image on white, as paper shows through a transparent page. */
export function cropPixels(bitmap: ImageBitmap, { rect, size }: Drawing): Promise<RgbaPixels> {
  return withCanvas(size, async (context) => {
    context.fillStyle = '#fff';
    context.fillRect(0, 0, size.width, size.height);
    context.imageSmoothingQuality = 'high';
    const { width, height } = bitmap;
    const source = [rect.x * width, rect.y * height, rect.w * width, rect.h * height] as const;
    context.drawImage(bitmap, ...source, 0, 0, size.width, size.height);
    return context.getImageData(0, 0, size.width, size.height);
  });
}

export function encodeJpeg({ data, width, height }: RgbaPixels): Promise<Blob> {
  return withCanvas({ width, height }, (context) => {
    context.putImageData(new ImageData(data, width, height), 0, 0);
    return context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  });
}
