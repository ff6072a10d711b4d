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
