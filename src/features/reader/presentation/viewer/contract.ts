import type { ReactNode, Ref } from 'react';

import type { BookFormat, Rect, Size } from '@/src/engine/protocol/values';
import type { Place } from '@/src/features/books/domain/place';
import type { ReaderSettings } from '@/src/features/settings/domain/readerSettings';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';

export interface ViewerHandle {
  /** One step in reading order: the next screenful of a long page, else the next page or spread. */
  step(direction: 1 | -1): void;
  /** The next page or spread, whatever is left of this one. A strip is stepped through instead. */
  turn(direction: 1 | -1): void;
  /** Goes to a page, and brings `spot` of it into view. */
  goTo(page: number, spot?: Rect): void;
}

export interface PageOverlayProps {
  page: number;
  /** The whole page's size in points, before any zoom. The overlay fills it. */
  size: Size;
  /** How many times larger than `size` the page is drawn, once a zoom has come to rest. */
  zoom: number;
}

export interface ViewerProps {
  ref: Ref<ViewerHandle>;
  file: BookFile;
  format: BookFormat;
  pageCount: number;
  settings: ReaderSettings;
  /** The room that the viewer has, in points. */
  viewport: Size;
  /** The shape of the window, which a panel beside the page does not change. */
  landscape: boolean;
  /** Read once, on mount. */
  initialPlace: Place;
  /** Called for navigation only: never for a resize or a changed setting. */
  onNavigate(place: Place): void;
  /** The page or spread being read, in reading order, whenever it changes for any reason. */
  onVisiblePages(pages: number[]): void;
  onMiddleTap(): void;
  /** Asked first on every tap, with the point as fractions of the page. True when it used the tap. */
  onPageTap?(page: number, x: number, y: number): boolean;
  onPageLongPress?(page: number, x: number, y: number): void;
  /** The finger of a long press moved on. The point may lie outside the page that was pressed. */
  onPageLongPressDrag?(page: number, x: number, y: number): void;
  /** While true, drags belong to the overlay and turn no page. */
  locked: boolean;
  /** Drawn over each page on screen, moving and zooming with it. Only its controls may take touches. */
  renderOverlay?(props: PageOverlayProps): ReactNode;
}
