import type { StoredPath } from '../files/contract';

export interface NativePdfPage {
  page: number;
  /** In points, with the page's own proportions. */
  box: { x: number; y: number; width: number; height: number };
}

export interface NativePdfPagesProps {
  path: StoredPath;
  /** The pages to draw now. One that is left out is hidden at once. */
  pages: NativePdfPage[];
}

export interface WholePdfProps {
  path: StoredPath;
  firstShown: number;
  /** Like `onError`, it must not change: the view keeps the one that it was mounted with. */
  onPage(page: number, pageCount: number): void;
  onError(error: unknown): void;
}
