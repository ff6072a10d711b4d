import type { Size } from '@/src/engine/protocol/values';
import type { Axis } from '@/src/features/settings/domain/readerSettings';

import { canPan, visibleBox, type Pose } from '../../domain/camera';
import { grown, overlap, type Box } from '../../domain/geometry';
import { isContinuous, type Leaf, type Scene } from '../../domain/scene';
import { turnLook } from '../../domain/turnStyles';

/** What is on screen at this moment, which trails the reading while something glides. */
export interface Seen {
  position: number;
  pose: Pose;
}

/** The little that React needs to know of the motion. It changes far less often than once a frame. */
export interface ViewState {
  scene: Scene;
  /** The turns of the leaves that show. */
  onScreen: number[];
  /** Slices of a strip that lie in here are kept decoded. */
  near: Box;
  /** Where the camera last came to rest. */
  rested: Pose;
  moving: boolean;
  /** The page that was opened or jumped to is still being drawn, and its neighbours would slow it down. */
  landing: boolean;
  byPanel: boolean;
  /** The picture being read by panel. The rest of its leaf is dimmed. */
  lit: Box | null;
  /** Whether there is more of the page to pan to. */
  overflows: Record<Axis, boolean>;
}

/** Moves a whole screen at a time, so that scrolling seldom changes it. */
export function nearBox(pose: Pose, viewport: Size): Box {
  const { width, height } = viewport;
  const { x, y } = visibleBox(pose, viewport);
  const screen = { x: Math.round(x / width) * width, y: Math.round(y / height) * height, width, height };
  return grown(screen, width, 1.5 * height);
}

export function viewStateOf(
  scene: Scene,
  { position, pose }: Seen,
  { moving, ...rest }: Pick<ViewState, 'rested' | 'moving' | 'landing' | 'byPanel' | 'lit'>,
): ViewState {
  const { room, limits, current } = scene;
  const visible = visibleBox(pose, room.viewport);
  const shows = (leaf: Leaf) =>
    isContinuous(room)
      ? overlap(leaf.box, visible) !== null
      : turnLook(room.settings.style, leaf.turn - position).opacity > 0;
  const overflows = (axis: Axis) => canPan(pose, axis, 1, limits) || canPan(pose, axis, -1, limits);
  return {
    scene,
    onScreen: scene.leaves.filter((leaf) => leaf === current || shows(leaf)).map((leaf) => leaf.turn),
    near: nearBox(pose, room.viewport),
    ...rest,
    moving: moving || (!isContinuous(room) && position !== current.turn),
    overflows: { horizontal: overflows('horizontal'), vertical: overflows('vertical') },
  };
}

export function sameViewState({ scene, ...state }: ViewState, { scene: otherScene, ...other }: ViewState) {
  return scene === otherScene && JSON.stringify(state) === JSON.stringify(other);
}
