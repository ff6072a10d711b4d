/** Between the camera's pose and the reader's place, which is what outlives a change of layout. */
import type { Rect } from '@/src/engine/protocol/values';
import type { Place, ZoomFocus } from '@/src/features/books/domain/place';
import type { Axis } from '@/src/features/settings/domain/readerSettings';

import { centredOn, clampPose, isZoomed, pointUnder, visibleBox, type Pose } from './camera';
import { uncropped, type Frame, type Insets } from './fitting';
import { boxOf, centreOf, contains, fractionOf, partOf, type Box, type Point } from './geometry';
import { isContinuous, pageFrames, type Leaf, type Scene } from './scene';
import { pagesOf } from './spreads';
import { readingSign } from './turnStyles';

/** A point as fractions of a page. */
export interface PagePoint extends Point {
  page: number;
}

/** In screens. A scroll that stops this short of the end has shown all but a margin. */
export const NEAR_THE_END = 0.05;
/** In points: the room for a heading under the spot that names its top, and the air around any spot. */
const HEADING_HEIGHT = 32;
const AIR = 12;

/** The way that a place within a page is measured. */
function flowAxis({ room, current }: Scene): Axis {
  if (isContinuous(room)) return room.settings.axis;
  return current.sizing === 'fitHeight' && !current.strip ? 'horizontal' : 'vertical';
}

function flowSign(scene: Scene) {
  return readingSign({ axis: flowAxis(scene), direction: scene.room.settings.direction });
}

/** A box's extent along the flow, growing in reading order. */
function spanOf(box: Box, scene: Scene) {
  if (flowAxis(scene) === 'vertical') return { start: box.y, length: box.height };
  return { start: flowSign(scene) === 1 ? box.x : -box.x - box.width, length: box.width };
}

const windowSpan = (scene: Scene, pose: Pose) => spanOf(visibleBox(pose, scene.room.viewport), scene);

function advanced(scene: Scene, pose: Pose, distance: number): Pose {
  const key = flowAxis(scene) === 'vertical' ? 'y' : 'x';
  return clampPose({ ...pose, [key]: pose[key] - distance * pose.scale * flowSign(scene) }, scene.limits);
}

export function offsetIn(scene: Scene, leaf: Leaf, pose: Pose): number {
  const { start, length } = spanOf(leaf.box, scene);
  const offset = (windowSpan(scene, pose).start - start) / length;
  return isContinuous(scene.room) ? offset : Math.max(offset, 0);
}

/** Keeps the zoom of `from`, and moves it so that `offset` of the current leaf has gone by. */
export function poseAtOffset(scene: Scene, offset: number, from: Pose): Pose {
  const leaf = spanOf(scene.current.box, scene);
  const window = windowSpan(scene, from);
  const into = Math.max(offset * leaf.length, -window.length / 2);
  return advanced(scene, from, leaf.start + into - window.start);
}

/** In continuous scroll: the first leaf that is mostly still to come, or the last one at the very end. */
export function leafBeingRead(scene: Scene, pose: Pose): Leaf {
  const last = scene.leaves.at(-1) ?? scene.current;
  const window = windowSpan(scene, pose);
  const end = spanOf(last.box, scene);
  if (
    last.turn === scene.lastTurn &&
    end.start + end.length < window.start + window.length * (1 + NEAR_THE_END)
  )
    return last;
  const stillToCome = ({ box }: Leaf) => {
    const { start, length } = spanOf(box, scene);
    return start + length - window.start > Math.min(length, window.length) / 2;
  };
  return scene.leaves.find(stillToCome) ?? last;
}

/** The pages being read: the spread, or in continuous scroll each page that mostly shows. */
export function pagesInView(scene: Scene, pose: Pose): number[] {
  const window = windowSpan(scene, pose);
  const mostlyShows = ({ box }: Frame) => {
    const { start, length } = spanOf(box, scene);
    return (
      Math.min(start + length, window.start + window.length) - Math.max(start, window.start) >
      0.6 * Math.min(length, window.length)
    );
  };
  const frames = isContinuous(scene.room) ? scene.leaves.flatMap(pageFrames).filter(mostlyShows) : [];
  return frames.length > 0 ? [...new Set(frames.map(({ page }) => page))] : pagesOf(scene.current.spread);
}

function frameOf(scene: Scene, page: number): Frame | undefined {
  return [scene.current, ...scene.leaves].flatMap(pageFrames).find((frame) => frame.page === page);
}

/** Where a part of a page lies among the leaves. */
export function boxOnPage(
  scene: Scene,
  page: number,
  { x, y, w = 0, h = 0 }: Point & Partial<Rect>,
): Box | undefined {
  const frame = frameOf(scene, page);
  return frame && partOf(uncropped(frame), { x, y, w, h });
}

function pointOn(frame: Frame, point: Point): PagePoint {
  const { x, y } = fractionOf(uncropped(frame), point);
  return { page: frame.page, x, y };
}

export function pagePointAt(scene: Scene, pose: Pose, screen: Point): PagePoint | null {
  const point = pointUnder(pose, screen);
  const leaves = isContinuous(scene.room) ? scene.leaves : [scene.current];
  const frame = leaves.flatMap(pageFrames).find(({ box }) => contains(box, point));
  return frame ? pointOn(frame, point) : null;
}

/** The same, on one given page, whose edges the point may have left. */
export function pointOnPage(scene: Scene, pose: Pose, screen: Point, page: number): PagePoint | null {
  const frame = frameOf(scene, page);
  return frame ? pointOn(frame, pointUnder(pose, screen)) : null;
}

/** Given a page, the focus is measured on that one. */
export function focusOf(scene: Scene, pose: Pose, page?: number): ZoomFocus | null {
  const middle = centreOf(boxOf(scene.room.viewport));
  const under = page === undefined && pagePointAt(scene, pose, middle);
  const point = under || pointOnPage(scene, pose, middle, page ?? scene.current.spread.first);
  return point && { ...point, scale: pose.scale };
}

/** The pose that brings back a place, or the focus of a zoom, in a new layout. */
export function restoredPose(scene: Scene, { offset, focus }: Place, from: Pose): Pose {
  const point = focus && isZoomed(focus) && boxOnPage(scene, focus.page, focus);
  return point ? centredOn(point, focus.scale, scene.limits) : poseAtOffset(scene, offset, from);
}

/** A part of a page to bring into view, clear of what covers the window. One without a size is the top of a heading. */
export interface Spot {
  rect: Rect;
  covered: Insets;
}

/** The pose that shows a spot: `pose` itself if that already does, and the spot is no heading. */
export function poseShowing(scene: Scene, pose: Pose, page: number, { rect, covered }: Spot): Pose {
  const target = boxOnPage(scene, page, rect);
  if (!target) return pose;
  const { viewport } = scene.room;
  const isHeading = rect.w === 0 && rect.h === 0;
  const highest = covered.top + AIR - target.y * pose.scale;
  const lowest =
    viewport.height -
    covered.bottom -
    (isHeading ? HEADING_HEIGHT : AIR) -
    (target.y + target.height) * pose.scale;
  const shows =
    contains(visibleBox(pose, viewport), centreOf(target)) && pose.y >= highest && pose.y <= lowest;
  const near = shows ? pose : centredOn(centreOf(target), pose.scale, scene.limits);
  const x = scene.current.box.width * pose.scale <= viewport.width ? pose.x : near.x;
  const { y } = isHeading ? clampPose({ ...near, y: highest }, scene.limits) : near;
  // Past the page's edge, if that is what it takes.
  return { x, y: Math.max(Math.min(y, lowest), highest), scale: pose.scale };
}
