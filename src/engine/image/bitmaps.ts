import { imageBlob } from '@/src/shared/decoding';

import { RecentMap } from '../../shared/RecentMap';
import type { AssetLoader } from '../byteSource';
import type { PageImage } from '../document/OpenDocument';
import { EngineError } from '../protocol/errors';
import { decodeWithWasm } from './wasmDecoders';

/** Room for a spread, or one strip: trim, a filter's preview and a zoom all come back to the same pages. */
const KEPT_PIXELS = 25_000_000;
const KEPT_BITMAPS = 2;

interface Decoded {
  bitmap: Promise<ImageBitmap>;
  pixels: number;
  users: number;
}

export type Bitmaps = ReturnType<typeof createBitmaps>;

/** Decoded pages, shared between jobs and closed as soon as they are not worth keeping. */
export function createBitmaps(loadAsset: AssetLoader) {
  const recent = new RecentMap<string, Decoded>();

  async function decode({ header, load }: PageImage): Promise<ImageBitmap> {
    const blob = imageBlob(await load(), header.format);
    return createImageBitmap(blob).catch(async (refusal: unknown) => {
      const pixels = await decodeWithWasm(header.format, blob, loadAsset);
      if (!pixels) throw new EngineError('bad-page', String(refusal));
      return createImageBitmap(pixels);
    });
  }

  function keepOnly(count: number) {
    let pixels = [...recent.values()].reduce((sum, decoded) => sum + decoded.pixels, 0);
    for (const [path, decoded] of recent) {
      if (decoded.users > 0 || (recent.size <= count && pixels <= KEPT_PIXELS)) continue;
      recent.delete(path);
      pixels -= decoded.pixels;
      void decoded.bitmap.then((bitmap) => bitmap.close());
    }
  }

  return {
    async using<Result>(image: PageImage, work: (bitmap: ImageBitmap) => Promise<Result>): Promise<Result> {
      const { width, height } = image.header.size;
      const decoded = recent.get(image.path) ?? { bitmap: decode(image), pixels: width * height, users: 0 };
      recent.set(image.path, decoded);
      decoded.users++;
      try {
        const bitmap = await decoded.bitmap.catch((error: unknown) => {
          recent.delete(image.path);
          throw error;
        });
        return await work(bitmap);
      } finally {
        decoded.users--;
        keepOnly(KEPT_BITMAPS);
      }
    },

    has: (image: PageImage) => recent.has(image.path),

    clear: () => keepOnly(0),
  };
}
