import type {
  BookFormat,
  BookIndex,
  EmbeddedMetadata,
  ImageFilters,
  OutlineEntry,
  PageText,
  Rect,
  SearchBatch,
  Size,
} from './values';

export const CACHE_ROOT = 'cache/pages';

export const isCachePath = (path: string) => path.startsWith(`${CACHE_ROOT}/`);

export type ImageFormat = 'jpeg' | 'png' | 'gif' | 'webp' | 'avif' | 'heif' | 'jxl';

export interface BookRef {
  path: string;
  size: number;
  /** The book's own folder in the page cache. It names the content, so it also identifies the book. */
  folder: string;
}

export interface PageRef {
  book: BookRef;
  page: number;
}

export interface PageView extends PageRef {
  region: Rect;
  filters: ImageFilters;
}

export interface DrawRequest extends PageView {
  box: Size;
  /** Where to store the result. Each slice of a picture adds an ending of its own. */
  path: string;
}

export interface ImageHeader {
  format: ImageFormat;
  /** As displayed, after the file's own orientation. */
  size: Size;
  /** Whether EXIF, or its like, turns or mirrors it. */
  reoriented: boolean;
}

/** An image in the page cache. */
export interface PageTile {
  path: string;
  /** Its place on the whole page. */
  rect: Rect;
  header: ImageHeader;
}

export interface PagePicture {
  /** The whole page's own size. */
  pageSize: Size;
  /**
   * Images that together cover at least the requested region. A page that needs no work comes back whole
   * and untouched; a very tall one comes in slices.
   */
  tiles: PageTile[];
}

export interface StoredPicture extends PagePicture {
  /** The requests that an untouched page answers. Null when the picture was drawn for this one. */
  untouchedFor: 'any-region' | 'whole-page' | null;
}

export interface SearchRequest {
  query: string;
  firstPage: number;
  lastPage: number;
  /** On one core, because pages are being turned. */
  gently: boolean;
}

/** What the app asks of the engine. */
export interface EngineCalls {
  warmUp(params: { formats: BookFormat[] }): void;
  index(params: { book: BookRef }): BookIndex;
  metadata(params: { book: BookRef }): EmbeddedMetadata;
  pageSizes(params: { book: BookRef; pages: number[] }): (Size | null)[];
  picture(params: DrawRequest & { shownAsIs: readonly ImageFormat[] }): StoredPicture;
  /** Always one JPEG, at `path`. */
  jpeg(params: DrawRequest): PageTile;
  contentRect(params: PageRef): Rect;
  artworkRect(params: PageRef): Rect;
  /** Writes one of the index's inner books to `path`. */
  unpackBook(params: { book: BookRef; position: number; path: string }): void;
  edgeColor(params: PageView): string;
  outline(params: { book: BookRef }): OutlineEntry[];
  pageText(params: PageRef): PageText;
  search(params: SearchRequest & { book: BookRef }): SearchBatch;
  /** Closes one book, or with null all of them. */
  close(params: { folder: string | null }): void;
}

/** What the WebView asks of the phone app. Only strings cross, so bytes go in chunks of base64. */
export interface WebViewHostCalls {
  read(params: { path: string; offset: number; length: number }): { base64: string };
  readAsset(params: { name: string; offset: number; length: number }): { base64: string };
  cachedSize(params: { path: string }): number | null;
  store(params: { path: string; offset: number; size: number; base64: string }): void;
  storeRange(params: { path: string; from: string; offset: number; length: number }): void;
}

/** Small enough to hand on within a frame. A multiple of three, so that only a file's last chunk is padded. */
export const BRIDGE_CHUNK_BYTES = 192 * 1024;
