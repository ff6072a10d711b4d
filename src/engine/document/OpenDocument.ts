import type { BookSearch } from '../pdf/bookSearch';
import type { PdfBook, RgbaPixels } from '../pdf/PdfBook';
import type { BookRef, ImageHeader } from '../protocol/calls';
import type { BookIndex, EmbeddedMetadata, Rect, Size } from '../protocol/values';

/** An image file inside a book. */
export interface PageImage {
  header: ImageHeader;
  /** Its place in the page cache. */
  path: string;
  load(): Promise<Uint8Array>;
  /** Puts it at `path`, untouched. */
  store(): Promise<void>;
}

export type Page = { size: Size } & (
  | { image: PageImage }
  | {
      render(region: Rect, size: Size): Promise<RgbaPixels>;
      isScan(): Promise<boolean>;
      pictureRects(): Promise<Rect[]>;
    }
);

/** An open book of any format. */
export interface OpenDocument {
  index: BookIndex;
  /** Null for an image book, which has no text or outline. */
  pdf: PdfBook | null;
  search: BookSearch | null;
  metadata(): Promise<EmbeddedMetadata>;
  pageSize(page: number, signal: AbortSignal): Promise<Size>;
  page(page: number, signal: AbortSignal): Promise<Page>;
  /** Whether learning the page's size means unpacking others. */
  isCostly?(page: number): boolean;
  renumbering?(): number[];
  unpackBook?(position: number, path: string): Promise<void>;
  close(): Promise<void>;
}

export const originalPath = ({ folder }: BookRef, page: number) => `${folder}/${page}.page`;
