import type { Rect } from '@/src/engine/protocol/values';
import { clamp } from '@/src/shared/numbers';

export const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;
export type Corner = (typeof CORNERS)[number];

/** A drag of one corner or of the whole rectangle, in fractions of the page. */
export interface CropDrag {
  grip: Corner | 'whole';
  dx: number;
  dy: number;
}

export const isLeft = (corner: Corner) => corner.endsWith('Left');
export const isTop = (corner: Corner) => corner.startsWith('top');

const MIN_SIDE = 0.05;

function resize(start: number, length: number, distance: number, fromStart: boolean): [number, number] {
  const end = start + length;
  const shortest = Math.min(MIN_SIDE, length);
  if (!fromStart) return [start, clamp(length + distance, shortest, 1 - start)];
  const moved = clamp(start + distance, 0, end - shortest);
  return [moved, end - moved];
}

/** The rectangle stays on the page and never turns inside out. */
export function dragCrop(rect: Rect, { grip, dx, dy }: CropDrag): Rect {
  if (grip === 'whole')
    return { ...rect, x: clamp(rect.x + dx, 0, 1 - rect.w), y: clamp(rect.y + dy, 0, 1 - rect.h) };
  const [x, w] = resize(rect.x, rect.w, dx, isLeft(grip));
  const [y, h] = resize(rect.y, rect.h, dy, isTop(grip));
  return { x, y, w, h };
}
