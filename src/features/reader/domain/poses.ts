/** Between the camera's pose and the reader's place, which is what outlives a change of layout. */
import type { Rect } from '@/src/engine/protocol/values';
import type { Axis } from '@/src/features/settings/domain/readerSettings';

import { centredOn, clampPose, isZoomed, pointUnder, samePose, visibleBox, type Pose } from './camera';
import { BLANK_PAGE, uncropped, type Frame } from './fitting';
import { boxOf, centreOf, contains, fractionOf, partOf, type Box, type Point } from './geometry';
import { isContinuous, type Leaf, type Scene } from './scene';
import { readingSign } from './turnStyles';

/** A point as fractions of a page. */
export interface PagePoint extends Point {
  page: number;
}

export interface ZoomFocus extends PagePoint {
  scale: number;
}

const SCREENFUL = 0.9;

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

export function fitsOnScreen(scene: Scene, pose: Pose): boolean {
  return spanOf(scene.current.box, scene).length <= windowSpan(scene, pose).length + 1;
}

/** A screenful further on, or null when there is no more to show. */
export function steppedPose(scene: Scene, pose: Pose, direction: 1 | -1): Pose | null {
  const stepped = advanced(scene, pose, direction * SCREENFUL * windowSpan(scene, pose).length);
  return samePose(stepped, pose) ? null : stepped;
}

/** In continuous scroll: the first leaf that is mostly still to come, or the last one at the very end. */
export function leafBeingRead(scene: Scene, pose: Pose): Leaf {
  const last = scene.leaves.at(-1) ?? scene.current;
  if (last.turn === scene.lastTurn && !steppedPose(scene, pose, 1)) return last;
  const window = windowSpan(scene, pose);
  const stillToCome = ({ box }: Leaf) => {
    const { start, length } = spanOf(box, scene);
    return start + length - window.start > Math.min(length, window.length) / 2;
  };
  return scene.leaves.find(stillToCome) ?? last;
}

const pageFrames = (leaves: Leaf[]) =>
  leaves.flatMap((leaf) => leaf.frames).filter((frame) => frame.page !== BLANK_PAGE);

function frameOf(scene: Scene, page: number): Frame | undefined {
  return pageFrames(scene.leaves).find((frame) => frame.page === page);
}

function pointOn(frame: Frame, point: Point): PagePoint {
  const { x, y } = fractionOf(uncropped(frame), point);
  return { page: frame.page, x, y };
}

export function pagePointAt(scene: Scene, pose: Pose, screen: Point): PagePoint | null {
  const point = pointUnder(pose, screen);
  const leaves = isContinuous(scene.room) ? scene.leaves : [scene.current];
  const frame = pageFrames(leaves).find(({ box }) => contains(box, point));
  return frame ? pointOn(frame, point) : null;
}

/** The same, on one given page, whose edges the point may have left. */
export function pointOnPage(scene: Scene, pose: Pose, screen: Point, page: number): PagePoint | null {
  const frame = frameOf(scene, page);
  return frame ? pointOn(frame, pointUnder(pose, screen)) : null;
}

export function zoomFocusOf(scene: Scene, pose: Pose): ZoomFocus | null {
  if (!isZoomed(pose)) return null;
  const middle = centreOf(boxOf(scene.room.viewport));
  const point =
    pagePointAt(scene, pose, middle) ?? pointOnPage(scene, pose, middle, scene.current.spread.first);
  return point && { ...point, scale: pose.scale };
}

/** The pose that brings back a place, or the focus of a zoom, in a new layout. */
export function restoredPose(scene: Scene, offset: number, focus: ZoomFocus | null, from: Pose): Pose {
  const frame = focus && frameOf(scene, focus.page);
  if (!frame) return poseAtOffset(scene, offset, from);
  return centredOn(partOf(uncropped(frame), { ...focus, w: 0, h: 0 }), focus.scale, scene.limits);
}

/** The pose that shows a part of a page: `pose` itself if that already does. */
export function poseShowing(scene: Scene, pose: Pose, page: number, spot: Rect): Pose {
  const frame = frameOf(scene, page);
  if (!frame) return pose;
  const middle = centreOf(partOf(uncropped(frame), spot));
  return contains(visibleBox(pose, scene.room.viewport), middle)
    ? pose
    : centredOn(middle, pose.scale, scene.limits);
}
