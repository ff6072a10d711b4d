import type { ReactNode, Ref } from 'react';

import type { BookFormat, Size } from '@/src/engine/protocol/values';
import type { BookFile } from '@/src/infrastructure/engine/contract';

import type { Place } from '../../domain/place';
import type { ReaderSettings } from '../../domain/settings';

export interface ViewerHandle {
  /** One step in reading order: the next screenful of a long page, else the next page or spread. */
  step(direction: 1 | -1): void;
  goTo(page: number): void;
}

export interface PageOverlayProps {
  page: number;
  /** The whole page's size in points, before any zoom. The overlay fills it. */
  size: Size;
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
  /** The pages on screen, in reading order, whenever they change for any reason. */
  onVisiblePages(pages: number[]): void;
  onMiddleTap(): void;
  /** Asked first on every tap, with the point as fractions of the page. True when it used the tap. */
  onPageTap?(page: number, x: number, y: number): boolean;
  /** While true, drags belong to the overlay and turn no page. */
  locked: boolean;
  /** Drawn over each page, moving and zooming with it. */
  renderOverlay?(props: PageOverlayProps): ReactNode;
}
