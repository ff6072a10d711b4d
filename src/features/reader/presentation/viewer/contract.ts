import type { ReactNode, Ref } from 'react';

import type { BookFormat, Size } from '@/src/engine/protocol/values';
import type { Place } from '@/src/features/books/domain/place';
import type { Tone } from '@/src/features/settings/domain/appSettings';
import type { ReaderSettings } from '@/src/features/settings/domain/readerSettings';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';

import type { Spot } from '../../domain/poses';

export interface ViewerHandle {
  /** One step in reading order: what is still unread of this page or spread, else the next one. */
  goOn(direction: 1 | -1): void;
  /** Goes to a place, and brings `spot` of its page into view. */
  goTo(place: Place, spot?: Spot): void;
  readonly place: Place;
}

/** What is being read. */
export interface Sight {
  /** In reading order. */
  pages: number[];
  /** The one of them that the reader went to, or is looking at. */
  page: number;
  /** The end of the last page is in view. */
  atEnd: boolean;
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
  /** The book is one long strip. */
  strips: boolean;
  settings: ReaderSettings;
  tone: Tone;
  /** The room that the viewer has, in points. */
  viewport: Size;
  /** The shape of the window, which a panel beside the page does not change. */
  landscape: boolean;
  /** Read once, on mount. */
  initialPlace: Place;
  /** Called for navigation only: never for a resize or a changed setting. */
  onNavigate(place: Place): void;
  /** Called whenever it changes, for any reason. */
  onSight(sight: Sight): void;
  onByPanel(byPanel: boolean): void;
  /** The reader tried to go on from the end of the book. */
  onPastEnd(): void;
  onMiddleTap(): void;
  /** Asked first on every tap, with the point as fractions of the page and that page's size on screen. True when it used the tap. */
  onPageTap?(page: number, x: number, y: number, shown: Size): boolean;
  onPageLongPress?(page: number, x: number, y: number): void;
  /** The finger of a long press moved on. The point may lie outside the page that was pressed. */
  onPageLongPressDrag?(page: number, x: number, y: number): void;
  /** While true, drags belong to the overlay and turn no page. */
  locked: boolean;
  /** Drawn over each page on screen, moving and zooming with it. Only its controls may take touches. */
  renderOverlay?(props: PageOverlayProps): ReactNode;
}
