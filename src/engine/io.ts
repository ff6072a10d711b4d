import type { AssetLoader, ByteRange, ByteSource } from './byteSource';
import type { PageImage } from './document/OpenDocument';
import type { RgbaPixels } from './pdf/PdfBook';
import type { BookRef } from './protocol/calls';

export interface BookSource extends ByteSource {
  /** Puts a range of the book in the page cache without passing it through the engine. */
  storeRange(range: ByteRange, path: string): Promise<void>;
}

/** All that the engine can reach, as its host provides it. */
export interface EngineIo {
  /** This, and each read, rejects with 'file-gone' when the file is not there. */
  openBook(book: BookRef): Promise<BookSource>;
  /** Null when the page cache does not hold the file. */
  openCached(path: string): Promise<ByteSource | null>;
  /** Puts a file in the page cache. The host need not load one that is already there. */
  store(path: string, load: () => Promise<Uint8Array>): Promise<void>;
  storeJpeg(path: string, pixels: RgbaPixels): Promise<void>;
  /** Resolves once the app can show an image of the book, which it will draw at `scale`. */
  deliverUntouched(image: PageImage, scale: number): Promise<void>;
  /** Resolves once the app can show the pixels, which are used up, as the JPEG at `path`. */
  deliverDrawn(path: string, pixels: RgbaPixels): Promise<void>;
  loadAsset: AssetLoader;
}

export function memorySource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

export const readAll = (source: ByteSource) => source.read(0, source.size);
