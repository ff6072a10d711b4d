import type { RgbaPixels } from '../pdf/PdfBook';
import { EngineError } from '../protocol/errors';
import type { Size } from '../protocol/values';
import type { Drawing } from './plan';

const JPEG_QUALITY = 0.9;
const IN_MEMORY: CanvasRenderingContext2DSettings = { willReadFrequently: true };

type Context = OffscreenCanvasRenderingContext2D;

function checked<AnyContext>(context: AnyContext | null): AnyContext {
  if (!context) throw new EngineError('engine-stopped', 'No memory is left for a canvas');
  return context;
}

/** Frees the canvas at once: WebKit caps their total memory, and collects them late. */
async function withCanvas<Result>({ width, height }: Size, work: (context: Context) => Promise<Result>) {
  const canvas = new OffscreenCanvas(width, height);
  try {
    return await work(checked(canvas.getContext('2d', IN_MEMORY)));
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

export const imageData = ({ data, width, height }: RgbaPixels) => new ImageData(data, width, height);

export function jpegBlob(pixels: RgbaPixels): Promise<Blob> {
  return withCanvas(pixels, (context) => {
    context.putImageData(imageData(pixels), 0, 0);
    return context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  });
}

/** For a page's main thread, where Chromium encodes a Blob only when it deems the page idle. */
export function jpegDataUrl(pixels: RgbaPixels): string {
  const canvas = document.createElement('canvas');
  canvas.width = pixels.width;
  canvas.height = pixels.height;
  try {
    checked(canvas.getContext('2d', IN_MEMORY)).putImageData(imageData(pixels), 0, 0);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  } finally {
    canvas.width = canvas.height = 0;
  }
}
