import type { PagePicture, PageTile } from '@/src/engine/protocol/calls';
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
} from '@/src/engine/protocol/values';
import type { StoredPath } from '@/src/infrastructure/files/contract';

export interface BookFile {
  path: StoredPath;
  size: number;
  /** Names the content, so caches never serve another file's pages. */
  hash: string;
}

/** From the most urgent to the least. */
export type JobPriority = 'screen' | 'neighbour' | 'visible' | 'background';

export interface JobOptions {
  priority: JobPriority;
  /** Rejects the call with 'cancelled', and drops the job if nobody else waits for it. */
  signal?: AbortSignal;
  /** For what nobody waits on for long, such as a cover: it fails as 'too-slow' after some seconds of work. */
  dispensable?: boolean;
}

export interface PictureRequest {
  page: number;
  /** The device pixels that `region` will be fitted into. */
  box: Size;
  region?: Rect;
  filters?: ImageFilters;
  night?: boolean;
  /** The image view refused the page's own file, so the engine is to draw it. */
  redrawn?: boolean;
}

/** Every call rejects only with an EngineError. */
export interface EngineClient {
  /** Starts the engine, and the decoders of these formats, so that the first book does not wait for them. */
  warmUp(formats: BookFormat[]): void;
  index(file: BookFile, job: JobOptions): Promise<BookIndex>;
  metadata(file: BookFile, job: JobOptions): Promise<EmbeddedMetadata>;
  /** The sizes learnt so far, from the cache alone; index 0 is page 1. */
  knownPageSizes(file: BookFile): Promise<(Size | null)[]>;
  /** Null for a page that cannot be read. */
  pageSizes(file: BookFile, firstPage: number, lastPage: number, job: JobOptions): Promise<(Size | null)[]>;
  /** The same, but null too for a page whose size costs unpacking others. */
  surveySizes(file: BookFile, firstPage: number, lastPage: number, job: JobOptions): Promise<(Size | null)[]>;
  /** Today's number for each page of an archive as the first release counted them. */
  renumbering(file: BookFile, job: JobOptions): Promise<number[]>;
  /** The page's panels or columns, in reading order. */
  regions(file: BookFile, page: number, rightToLeft: boolean, job: JobOptions): Promise<Region[]>;
  picture(file: BookFile, request: PictureRequest, job: JobOptions): Promise<PagePicture>;
  /** One small JPEG of the page, `width` pixels wide. */
  thumbnail(file: BookFile, page: number, width: number, job: JobOptions): Promise<PageTile>;
  /** Writes one JPEG of exactly the requested region, for a cover, sharing or text recognition. */
  saveJpeg(file: BookFile, request: PictureRequest, to: StoredPath, job: JobOptions): Promise<Size>;
  /** The page without its uniform margins. A blank page is left whole. */
  contentRect(file: BookFile, page: number, job: JobOptions): Promise<Rect>;
  /** The same for a cover: dust does not count as content, and a typeset page is left whole. */
  artworkRect(file: BookFile, page: number, job: JobOptions): Promise<Rect>;
  /** Writes one of the index's inner books to a file. */
  unpackBook(file: BookFile, position: number, to: StoredPath, job: JobOptions): Promise<void>;
  /** The average colour of the outer 2% of the picture, as #rrggbb. */
  edgeColor(file: BookFile, request: Omit<PictureRequest, 'box'>, job: JobOptions): Promise<string>;
  outline(file: BookFile, job: JobOptions): Promise<OutlineEntry[]>;
  /** Where the outline's entries at these positions lead. */
  destinations(file: BookFile, positions: number[], job: JobOptions): Promise<(Destination | null)[]>;
  /** Null when the destination names no more than its page. */
  spot(file: BookFile, destination: Destination, job: JobOptions): Promise<Rect | null>;
  links(file: BookFile, page: number, job: JobOptions): Promise<Link[]>;
  /** Each page's printed number; none where they all are the page's position. */
  pageLabels(file: BookFile, job: JobOptions): Promise<string[]>;
  comments(file: BookFile, job: JobOptions): Promise<PdfComment[]>;
  pageText(file: BookFile, page: number, job: JobOptions): Promise<PageText>;
  search(
    file: BookFile,
    query: string,
    firstPage: number,
    lastPage: number,
    job: JobOptions,
  ): Promise<SearchBatch>;
  /** Closes the book and drops its cached pages, before its file is deleted. */
  forget(file: BookFile): Promise<void>;
  /** Drops every cached page and index. */
  clearCache(): Promise<void>;
}
