import type { Rect, Size } from '@/src/engine/protocol/values';
import { clamp } from '@/src/shared/numbers';

export interface Point {
  x: number;
  y: number;
}

/** A rectangle in points. A `Rect` is one in fractions of a page. */
export interface Box extends Point, Size {}

export function boxOf({ width, height }: Size): Box {
  return { x: 0, y: 0, width, height };
}

export function centreOf(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function grown(box: Box, byX: number, byY: number): Box {
  return { x: box.x - byX, y: box.y - byY, width: box.width + 2 * byX, height: box.height + 2 * byY };
}

export function union(a: Box, b: Box): Box {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(a.x + a.width, b.x + b.width) - x,
    height: Math.max(a.y + a.height, b.y + b.height) - y,
  };
}

/** Null when the boxes share less than half a point, which is only rounding. */
export function overlap(a: Box, b: Box): Box | null {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width >= 0.5 && height >= 0.5 ? { x, y, width, height } : null;
}

export function contains(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

/** 0 for a point within the box. */
export function distanceTo(box: Box, { x, y }: Point): number {
  return Math.hypot(x - clamp(x, box.x, box.x + box.width), y - clamp(y, box.y, box.y + box.height));
}

/** Where a part of a page lies, when the page fills `box`. */
export function partOf(box: Box, rect: Rect): Box {
  return {
    x: box.x + rect.x * box.width,
    y: box.y + rect.y * box.height,
    width: rect.w * box.width,
    height: rect.h * box.height,
  };
}

/** The reverse of `partOf`. */
export function fractionOf(box: Box, part: Point & Partial<Size>): Rect {
  return {
    x: (part.x - box.x) / box.width,
    y: (part.y - box.y) / box.height,
    w: (part.width ?? 0) / box.width,
    h: (part.height ?? 0) / box.height,
  };
}

export function snap(points: number, pixelRatio: number): number {
  'worklet';
  return Math.round(points * pixelRatio) / pixelRatio;
}

export function relativeTo(box: Box, origin: Point): Box {
  return { ...box, x: box.x - origin.x, y: box.y - origin.y };
}
