/** Going on: an area is read like text, a screenful at a time, and then comes the next one. */

import { clampPose, samePose, visibleBox, type Pose } from './camera';
import { overlap, type Box } from './geometry';
import { isContinuous, pageFrames, type Leaf, type Scene } from './scene';

/** A part of a leaf that is read before the next: the leaf, one of its pages, or a panel. */
export interface Area {
  turn: number;
  /** Among the areas of its leaf. */
  index: number;
  box: Box;
}

export interface Stop {
  area: Area;
  pose: Pose;
}

const SCREENFUL = 0.9;
/** In points on screen. Less than this is only rounding. */
const ROUNDING = 1.5;

/** How an area and the window lie along one axis, in the direction of travel. Moves are in the pages' own points. */
function along(key: 'x' | 'y', { room }: Scene, pose: Pose, area: Box, direction: 1 | -1) {
  const sign = key === 'x' && room.settings.direction === 'rtl' ? -direction : direction;
  const spanOf = (box: Box) => {
    const length = key === 'x' ? box.width : box.height;
    return { start: sign > 0 ? box[key] : -box[key] - length, length };
  };
  const [own, window] = [spanOf(area), spanOf(visibleBox(pose, room.viewport))];
  const toStart = own.start - window.start;
  const toEnd = toStart + own.length - window.length;
  const rounding = ROUNDING / pose.scale;
  return {
    toStart,
    toEnd,
    screenful: SCREENFUL * window.length,
    fits: toEnd - toStart < rounding,
    hasMore: toEnd > rounding,
    showsAll: toEnd <= rounding && toStart >= -rounding,
    after: (move: number) => pose[key] - sign * move * pose.scale,
  };
}

type Lie = ReturnType<typeof along>;

const toFirst = ({ fits, toStart, toEnd }: Lie) => (fits ? (toStart + toEnd) / 2 : toStart);
const toNext = ({ screenful, toEnd }: Lie) => Math.min(screenful, toEnd);

/** The pose that shows where an area starts, or, going back, where it ends. What fits is centred. */
export function poseEntering(scene: Scene, pose: Pose, area: Box, direction: 1 | -1): Pose {
  const [x, y] = [along('x', scene, pose, area, direction), along('y', scene, pose, area, direction)];
  return { ...pose, x: x.after(toFirst(x)), y: y.after(toFirst(y)) };
}

/** On along the row, and then to the start of the next row. Null once the area is read. */
export function poseWithin(scene: Scene, pose: Pose, area: Box, direction: 1 | -1): Pose | null {
  const [x, y] = [along('x', scene, pose, area, direction), along('y', scene, pose, area, direction)];
  if (x.hasMore) return { ...pose, x: x.after(toNext(x)) };
  return y.hasMore ? { ...pose, x: x.after(toFirst(x)), y: y.after(toNext(y)) } : null;
}

/** A spread that is wider than the window is read page by page. */
export function areasOf(leaf: Leaf, { room }: Scene, pose: Pose): Area[] {
  const parts = leaf.box.width * pose.scale > room.viewport.width + ROUNDING ? pageFrames(leaf) : [leaf];
  return parts.map(({ box }, index) => ({ turn: leaf.turn, index, box }));
}

/** The area that a pan or a zoom has come to rest on. */
export function areaInView(scene: Scene, pose: Pose): number {
  const window = visibleBox(pose, scene.room.viewport);
  const [first = 0, second = 0] = areasOf(scene.current, scene, pose).map(
    ({ box }) => overlap(box, window)?.width ?? 0,
  );
  return Number(second > 1.2 * first);
}

/** Whether the scroll has nothing to show across its axis, so that its leaves run on as one. */
export function scrollsStraight({ room, limits }: Scene, pose: Pose): boolean {
  const across = room.settings.axis === 'vertical' ? 'width' : 'height';
  return isContinuous(room) && limits.content[across] * pose.scale <= room.viewport[across] + ROUNDING;
}

/** To the first leaf that does not show whole, or a screenful on where that one is too long to. */
function poseAlongScroll(scene: Scene, pose: Pose, direction: 1 | -1): Pose {
  const key = scene.room.settings.axis === 'vertical' ? 'y' : 'x';
  const leaves = direction === 1 ? scene.leaves : scene.leaves.toReversed();
  const lies = leaves.map(({ box }) => along(key, scene, pose, box, direction));
  const unread = lies.find(({ hasMore }) => hasMore) ?? (lies.at(-1) as Lie);
  if (!unread.fits) return { ...pose, [key]: unread.after(unread.screenful) };
  // Going back too, the window opens on the start of a leaf.
  const move =
    direction === 1
      ? unread.toStart
      : (lies.findLast(({ toEnd }) => toEnd <= unread.toStart + ROUNDING) ?? unread).toEnd;
  return { ...pose, [key]: unread.after(move) };
}

/** What is still unread of the current leaf, or in continuous scroll of the book. Null when nothing is. */
export function nextStop(scene: Scene, pose: Pose, index: number, direction: 1 | -1): Stop | null {
  const all = (isContinuous(scene.room) ? scene.leaves : [scene.current]).flatMap((leaf) =>
    areasOf(leaf, scene, pose),
  );
  const at = all.findLastIndex((area) => area.turn === scene.current.turn && area.index <= index);
  const [current, ...rest] = (direction === 1 ? all.slice(at) : all.slice(0, at + 1).reverse()) as [
    Area,
    ...Area[],
  ];
  const stopAt = (area: Area, wanted: Pose | null) => {
    const reached = wanted && clampPose(wanted, scene.limits);
    return reached && !samePose(reached, clampPose(pose, scene.limits)) ? { area, pose: reached } : null;
  };
  if (scrollsStraight(scene, pose)) return stopAt(current, poseAlongScroll(scene, pose, direction));

  const showsWhole = ({ box }: Area) =>
    (['x', 'y'] as const).every((key) => along(key, scene, pose, box, 1).showsAll);
  const next = rest.find((area) => !showsWhole(area));
  const entering = next
    ? { area: next, pose: clampPose(poseEntering(scene, pose, next.box, direction), scene.limits) }
    : null;
  return stopAt(current, poseWithin(scene, pose, current.box, direction)) ?? entering;
}
