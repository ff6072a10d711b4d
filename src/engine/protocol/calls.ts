import type {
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

export interface StoredTile {
  path: string;
  /** Its place on the whole page. */
  rect: Rect;
  /** Null for what only an image view shows rightly: a GIF, or a picture that its file turns. */
  still: (Size & { format: ImageFormat }) | null;
}

export interface StoredPicture {
  pageSize: Size;
  tiles: StoredTile[];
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
  warmUp(params: { pdf: boolean }): void;
  index(params: { book: BookRef }): BookIndex;
  metadata(params: { book: BookRef }): EmbeddedMetadata;
  pageSizes(params: { book: BookRef; pages: number[] }): (Size | null)[];
  picture(params: DrawRequest & { shownAsIs: readonly ImageFormat[] }): StoredPicture;
  jpeg(params: DrawRequest): Size;
  contentRect(params: PageRef): Rect;
  edgeColor(params: PageView): string;
  outline(params: { book: BookRef }): OutlineEntry[];
  pageText(params: PageRef): PageText;
  search(params: SearchRequest & { book: BookRef }): SearchBatch;
  /** Closes one book, or with null all of them. */
  close(params: { folder: string | null }): void;
}

/** What the Worker asks of the web build. It reads everything by itself. */
export interface WorkerHostCalls {
  /** The app can show the file as soon as it has this call, and answers once the file is written. */
  store(params: { path: string; blob: Blob }): void;
  /** Hands over the pixels of the JPEG at `path`: decoded at some eighths, or with null as they were drawn. */
  show(params: { path: string; eighths: number | null; bitmap: ImageBitmap }): void;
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
