/** How a finished picture reaches the app: as a file in the page cache, and first as pixels where it can. */
import { decodeStill, eighthsFor } from '../../shared/decoding';
import type { PageImage } from '../document/OpenDocument';
import type { EngineIo } from '../io';
import type { RgbaPixels } from '../pdf/PdfBook';
import type { StoredTile } from '../protocol/calls';
import { WHOLE_PAGE, type Rect, type Size } from '../protocol/values';
import { imageData } from './canvas';
import { recycle } from './spareBuffer';

export async function deliverUntouched(
  io: EngineIo,
  image: PageImage,
  region: Rect,
  box: Size,
): Promise<StoredTile> {
  const { header, path, load } = image;
  const { size, format, reoriented } = header;
  const still = format === 'gif' || reoriented ? null : { format, ...size };
  const eighths = eighthsFor(
    Math.min(box.width / region.w / size.width, box.height / region.h / size.height),
  );
  const [bitmap] = await Promise.all([
    // The view meets the same failure, and reports it.
    still && io.show ? decodeStill(load, still, eighths).catch(() => null) : null,
    image.store(),
  ]);
  if (bitmap) io.show?.({ path, eighths, bitmap });
  return { path, rect: WHOLE_PAGE, still };
}

export async function deliverDrawn(io: EngineIo, path: string, pixels: RgbaPixels): Promise<void> {
  const store = () => io.storeJpeg(path, pixels).finally(() => recycle(pixels.data));
  if (!io.show) return store();
  // The page is opaque, and converting it would double the time of this copy.
  const bitmap = await createImageBitmap(imageData(pixels), {
    premultiplyAlpha: 'none',
    colorSpaceConversion: 'none',
  });
  io.show({ path, eighths: null, bitmap });
  // After the job's answer has gone. A file that is never written is only missing from the cache.
  setTimeout(() => Promise.allSettled([store()]));
}
