import type { ByteRange } from '../byteSource';
import type { Destination, Link, OutlineEntry, PageText, PdfComment, Rect, Size } from '../protocol/values';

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
  info(): Promise<{ title: string | null; author: string | null; rightToLeft: boolean }>;
  pageSize(page: number): Promise<Size>;
  /** Draws `region` of the page into a bitmap of `size`. */
  render(page: number, region: Rect, size: Size, signal?: AbortSignal): Promise<RgbaPixels>;
  pictureRects(page: number): Promise<Rect[]>;
  /** The page's JPEG, when the page shows that image and nothing else. */
  scannedJpeg(page: number): Promise<ScannedJpeg | null>;
  /** Whether the page shows pictures and nothing else. */
  isScan(page: number): Promise<boolean>;
  outline(signal?: AbortSignal): Promise<OutlineEntry[]>;
  /** Where the outline's entries at these positions lead. Null for one that leads nowhere in this book. */
  destinations(positions: readonly number[], signal?: AbortSignal): Promise<(Destination | null)[]>;
  /** Null when the destination names no more than its page. */
  spot(destination: Destination): Promise<Rect | null>;
  links(page: number, signal?: AbortSignal): Promise<Link[]>;
  /** The printed number of each page; none where they all are the page's position. */
  pageLabels(signal?: AbortSignal): Promise<string[]>;
  comments(signal?: AbortSignal): Promise<PdfComment[]>;
  text(page: number): Promise<PageText>;
  /** Without boxes, and empty for a page that cannot be read. */
  plainText(page: number): Promise<string>;
  close(): Promise<void>;
}
