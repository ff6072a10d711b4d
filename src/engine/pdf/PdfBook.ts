import type { ByteRange } from '../byteSource';
import type { OutlineEntry, PageText, Rect, Size } from '../protocol/values';

export interface RgbaPixels extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

export interface ScannedJpeg {
  bytes: Uint8Array;
  /** Where the file holds exactly these bytes, if it does. */
  range: ByteRange | null;
}

/** An open PDF. Calls may overlap, and reject only with an EngineError. */
export interface PdfBook {
  readonly pageCount: number;
  info(): Promise<{ title: string | null; author: string | null }>;
  pageSize(page: number): Promise<Size>;
  /** Draws `region` of the page into a bitmap of `size`. */
  render(page: number, region: Rect, size: Size): Promise<RgbaPixels>;
  /** The page's JPEG, when the page shows that image and nothing else. */
  scannedJpeg(page: number): Promise<ScannedJpeg | null>;
  /** Whether the page shows pictures and nothing else. */
  isScan(page: number): Promise<boolean>;
  outline(): Promise<OutlineEntry[]>;
  text(page: number): Promise<PageText>;
  /** Without boxes, and empty for a page that cannot be read. */
  plainText(page: number): Promise<string>;
  close(): Promise<void>;
}
