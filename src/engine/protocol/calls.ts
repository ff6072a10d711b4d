import type {
  BookFormat,
  BookIndex,
  Destination,
  EmbeddedMetadata,
  ImageFilters,
  Link,
  OutlineEntry,
  PageText,
  PdfComment,
  Rect,
  Region,
  SearchBatch,
  Size,
} from './values';

export const CACHE_ROOT = 'cache/pages';

export const isCachePath = (path: string) => path.startsWith(`${CACHE_ROOT}/`);

export type ImageFormat = 'jpeg' | 'png' | 'gif' | 'webp' | 'avif' | 'heif' | 'jxl' | 'bmp';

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
  /** Text comes out light on dark. */
  night: boolean;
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
  /** Today's number for each page as the first release counted them. */
  renumbering(params: { book: BookRef }): number[];
  /** A survey leaves out the pages of a solid archive that are yet to be unpacked. */
  pageSizes(params: { book: BookRef; pages: number[]; survey: boolean }): (Size | null)[];
  picture(params: DrawRequest & { shownAsIs: readonly ImageFormat[] }): StoredPicture;
  /** Always one JPEG, at `path`. */
  jpeg(params: DrawRequest): PageTile;
  contentRect(params: PageRef): Rect;
  artworkRect(params: PageRef): Rect;
  /** Writes one of the index's inner books to `path`. */
  unpackBook(params: { book: BookRef; position: number; path: string }): void;
  edgeColor(params: PageView): string;
  regions(params: PageRef & { rightToLeft: boolean }): Region[];
  outline(params: { book: BookRef }): OutlineEntry[];
  destinations(params: { book: BookRef; positions: number[] }): (Destination | null)[];
  spot(params: { book: BookRef; destination: Destination }): Rect | null;
  links(params: PageRef): Link[];
  pageLabels(params: { book: BookRef }): string[];
  comments(params: { book: BookRef }): PdfComment[];
  pageText(params: PageRef): PageText;
  search(params: SearchRequest & { book: BookRef }): SearchBatch;
  /** Closes one book, or with null all of them. */
  close(params: { folder: string | null }): void;
}

export interface FileRange {
  path: string;
  offset: number;
  length: number;
}

/** Paths under this name the files that are bundled with the engine. */
export const ASSET_ROOT = 'assets/';

/** What the WebView asks of the phone app. Only strings cross, so bytes go in chunks of base64. */
export interface WebViewHostCalls {
  /** Null for a cached file that is not there whole. `url` is given where the WebView may read files itself. */
  locate(params: { path: string }): { size: number; url: string | null } | null;
  /** Each range's base64, with commas between. */
  read(params: { ranges: FileRange[] }): { base64: string };
  /** A file's chunks are sent in a row, and must be written in that order. */
  store(params: { path: string; offset: number; size: number; base64: string }): void;
  storeRange(params: { path: string; from: string; offset: number; length: number }): void;
}

/** Small enough to hand on within a frame. A multiple of three, so that only a file's last chunk is padded. */
export const BRIDGE_CHUNK_BYTES = 192 * 1024;
