/** Values that cross between the app and the engine. Pages count from 1 everywhere. */

export type BookFormat = 'pdf' | 'cbz' | 'cbr';

/** Pixels after EXIF rotation, or PDF points after CropBox and /Rotate. */
export interface Size {
  width: number;
  height: number;
}

/** The largest size of this shape that leaves `spare` of the room's width and height. */
export function fitInside({ width, height }: Size, room: Size, spare = 0): Size {
  const scale = Math.min((room.width - spare) / width, (room.height - spare) / height);
  return { width: width * scale, height: height * scale };
}

/** A part of a displayed page, as fractions of it from the top left. */
export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}

export const WHOLE_PAGE: Rect = { x: 0, y: 0, w: 1, h: 1 };

export function isWholePage({ x, y, w, h }: Rect): boolean {
  return x <= 0 && y <= 0 && x + w >= 1 && y + h >= 1;
}

export const rectHolds = (rect: Rect, x: number, y: number) =>
  x >= rect.x && x <= rect.x + rect.w && y >= rect.y && y <= rect.y + rect.h;

/** A comic's panel, or a column of text. */
export interface Region extends Rect {
  text: boolean;
}

export interface ImageFilters {
  brightness: number;
  contrast: number;
  gamma: number;
  grayscale: boolean;
  sharpen: number;
}

export const NEUTRAL_FILTERS: ImageFilters = {
  brightness: 0,
  contrast: 1,
  gamma: 1,
  grayscale: false,
  sharpen: 0,
};

export function isNeutral({ brightness, contrast, gamma, grayscale, sharpen }: ImageFilters): boolean {
  return brightness === 0 && contrast === 1 && gamma === 1 && !grayscale && sharpen === 0;
}

export interface BookIndex {
  format: BookFormat;
  pageCount: number;
  /** Set for an archive of books, whose pictures, if any, are only their covers. */
  innerBooks?: { name: string; size: number }[];
  /** Why an archive is no comic, whatever pictures it holds. One that a library already has still opens. */
  objection?: 'holds-books' | 'epub' | 'office-document';
}

export interface EmbeddedMetadata {
  /** A PDF's document info. Null when absent or blank. */
  title: string | null;
  author: string | null;
  /** The text of each top-level element of an archive's ComicInfo.xml, by lower-case name. */
  comicInfo: Record<string, string> | null;
  coverPage?: number;
  /** A PDF's own /Direction. */
  rightToLeft?: boolean;
  /** The sizes of a few of an archive's pages. */
  sampleSizes?: Size[];
}

/** Where it leads is asked for apart, as that can cost far more than its title. */
export interface OutlineEntry {
  title: string;
  level: number;
}

/** A place in a PDF. Its point is in the page's own units, which the engine turns into a spot. */
export interface Destination {
  page: number;
  left?: number;
  top?: number;
}

export type Link = { rect: Rect } & ({ destination: Destination } | { address: string });

/** A note that another app made in a PDF. */
export interface PdfComment {
  page: number;
  rect: Rect;
  note: string;
  author: string;
}

export interface PageText {
  text: string;
  /** x, y, w, h of each UTF-16 unit of `text`, as in Rect. Line breaks have an empty box. */
  boxes: number[];
}

export interface SearchHit {
  page: number;
  before: string;
  match: string;
  after: string;
  /** The match's place in its page's PageText. */
  start: number;
  end: number;
}

export interface SearchBatch {
  hits: SearchHit[];
  /** Whether any page of the batch holds text at all. */
  hasText: boolean;
}

export const isStrip = ({ width, height }: Size) => height > 3 * width;
