import { rectHolds, type Rect } from '@/src/engine/protocol/values';

export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;

export interface Annotation {
  id: string;
  bookId: string;
  page: number;
  note: string;
  createdAt: string;
  editedAt?: string;
}

export interface Bookmark extends Annotation {
  title: string;
  renumbered?: boolean;
}

export interface Highlight extends Annotation {
  /** x, y, w, h of each line, as fractions of the displayed page. */
  rects: number[][];
  text: string;
  color: string;
}

export type AnnotationKind = 'bookmarks' | 'highlights';

export const HIGHLIGHT_COLORS = {
  yellow: '#ffd60a',
  green: '#5fd97a',
  blue: '#5cb8ff',
  pink: '#ff8fb8',
  orange: '#ffa94d',
} as const;

export const isHighlight = (annotation: Bookmark | Highlight): annotation is Highlight =>
  'rects' in annotation;

export const rectOf = ([x = 0, y = 0, w = 0, h = 0]: number[]): Rect => ({ x, y, w, h });

/** Where on its page a jump to it should land. */
export const spotOf = (annotation: Bookmark | Highlight): Rect | undefined =>
  isHighlight(annotation) ? annotation.rects.map(rectOf)[0] : undefined;

export function highlightAt(
  highlights: readonly Highlight[],
  page: number,
  x: number,
  y: number,
): Highlight | undefined {
  const covers = (rect: Rect) => rectHolds(rect, x, y);
  return highlights.findLast(
    (highlight) => highlight.page === page && highlight.rects.map(rectOf).some(covers),
  );
}
