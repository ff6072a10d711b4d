import type { Size } from '@/src/engine/protocol/values';
import type { Axis } from '@/src/features/settings/domain/readerSettings';
import { clamp } from '@/src/shared/numbers';

import type { Box, Point } from './geometry';

/** A point `p` of the laid-out pages is drawn at `p * scale + (x, y)`. */
export interface Pose extends Point {
  scale: number;
}

/** Pages are laid out so that this pose shows the corner where reading starts. */
export const START_POSE: Pose = { x: 0, y: 0, scale: 1 };

export interface Limits {
  viewport: Size;
  content: Box;
  maxScale: number;
}

export function isZoomed(pose: Pose): boolean {
  'worklet';
  return pose.scale > 1.01;
}

export function samePose(a: Pose, b: Pose, tolerance = 1): boolean {
  'worklet';
  return (
    Math.abs(a.x - b.x) < tolerance && Math.abs(a.y - b.y) < tolerance && Math.abs(a.scale - b.scale) < 0.001
  );
}

function clampShift(shift: number, start: number, length: number, room: number): number {
  'worklet';
  if (length <= room) return (room - length) / 2 - start;
  return clamp(shift, room - length - start, -start);
}

/** Content that is smaller than the window is centred; larger content leaves no gap at an edge. */
export function clampPose({ x, y, scale }: Pose, { viewport, content }: Limits): Pose {
  'worklet';
  return {
    x: clampShift(x, content.x * scale, content.width * scale, viewport.width),
    y: clampShift(y, content.y * scale, content.height * scale, viewport.height),
    scale,
  };
}

/** How far a pan may go. A pose that was put past an edge, to centre a panel, may stay there but go no further. */
export function panRange(pose: Pose, limits: Limits): Record<'x' | 'y', [number, number]> {
  'worklet';
  const least = clampPose({ x: -Infinity, y: -Infinity, scale: pose.scale }, limits);
  const most = clampPose({ x: Infinity, y: Infinity, scale: pose.scale }, limits);
  return {
    x: [Math.min(least.x, pose.x), Math.max(most.x, pose.x)],
    y: [Math.min(least.y, pose.y), Math.max(most.y, pose.y)],
  };
}

export function panned(pose: Pose, byX: number, byY: number, limits: Limits): Pose {
  'worklet';
  const { x, y } = panRange(pose, limits);
  return { x: clamp(pose.x + byX, x[0], x[1]), y: clamp(pose.y + byY, y[0], y[1]), scale: pose.scale };
}

/** Whether a drag along `axis`, in the direction of `sign`, has more of the content to show. */
export function canPan(pose: Pose, axis: Axis, sign: number, limits: Limits): boolean {
  'worklet';
  const by = 2 * Math.sign(sign);
  const moved = axis === 'horizontal' ? panned(pose, by, 0, limits) : panned(pose, 0, by, limits);
  return !samePose(pose, moved);
}

/** Zooms so that what is under `focus` stays there. */
export function zoomed(pose: Pose, wantedScale: number, focus: Point, limits: Limits): Pose {
  'worklet';
  const scale = clamp(wantedScale, 1, limits.maxScale);
  const growth = scale / pose.scale;
  const x = focus.x - (focus.x - pose.x) * growth;
  const y = focus.y - (focus.y - pose.y) * growth;
  return clampPose({ x, y, scale }, limits);
}

/** The pose that puts a point of the pages in the middle of the window. */
export function centredOn(point: Point, wantedScale: number, limits: Limits): Pose {
  const scale = Math.min(wantedScale, limits.maxScale);
  const { width, height } = limits.viewport;
  return clampPose({ x: width / 2 - point.x * scale, y: height / 2 - point.y * scale, scale }, limits);
}

export function pointUnder(pose: Pose, screen: Point): Point {
  return { x: (screen.x - pose.x) / pose.scale, y: (screen.y - pose.y) / pose.scale };
}

export function visibleBox(pose: Pose, viewport: Size): Box {
  const corner = pointUnder(pose, { x: 0, y: 0 });
  return { ...corner, width: viewport.width / pose.scale, height: viewport.height / pose.scale };
}
