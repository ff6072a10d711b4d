/** What moves on screen. It lives on the UI thread, so a finger never waits for React. */
import {
  cancelAnimation,
  Easing,
  makeMutable,
  ReduceMotion,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import { panRange, type Pose } from '../../domain/camera';
import type { Scene } from '../../domain/scene';
import { withinBook } from '../../domain/turnStyles';

export type Bounds = Pick<Scene, 'limits' | 'firstTurn' | 'lastTurn'>;

export function boundsOf({ limits, firstTurn, lastTurn }: Scene): Bounds {
  return { limits, firstTurn, lastTurn };
}

export function createMotion(scene: Scene, pose: Pose) {
  return {
    bounds: makeMutable(boundsOf(scene)),
    /** In turns: between two whole numbers while a page is turning. */
    position: makeMutable(scene.current.turn),
    /** Where the position is heading. */
    turn: makeMutable(scene.current.turn),
    /** The turn at which a drag began, or null when no drag may turn the page. */
    grabbedAt: makeMutable<number | null>(null),

    x: makeMutable(pose.x),
    y: makeMutable(pose.y),
    scale: makeMutable(pose.scale),
    coasting: makeMutable(false),
    /** The turn whose leaf the camera moves. In continuous scroll it moves them all. */
    owner: makeMutable(scene.current.turn),
    /** The leaf that is leaving keeps its zoom on the way out. */
    parked: makeMutable<{ turn: number; pose: Pose } | null>(null),

    /** Counts the controller's orders, so that it can ignore gestures that a later order has overruled. */
    order: makeMutable(0),
    /** The order after which a gesture last moved the camera. */
    steeredAt: makeMutable(-1),
  };
}

export type Motion = ReturnType<typeof createMotion>;

const GLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };

export function poseOf(motion: Motion): Pose {
  'worklet';
  return { x: motion.x.get(), y: motion.y.get(), scale: motion.scale.get() };
}

export function moveCamera(motion: Motion, pose: Pose, animated: boolean): void {
  'worklet';
  motion.coasting.set(false);
  motion.x.set(animated ? withTiming(pose.x, GLIDE) : pose.x);
  motion.y.set(animated ? withTiming(pose.y, GLIDE) : pose.y);
  motion.scale.set(animated ? withTiming(pose.scale, GLIDE) : pose.scale);
}

/** Moves the camera on the reader's behalf. */
export function steer(motion: Motion, pose: Pose): void {
  'worklet';
  motion.steeredAt.set(motion.order.get());
  moveCamera(motion, pose, false);
}

/** In points a second. A finger that lifts more slowly has stopped. */
const SLOWEST_FLING = 60;

export function coast(motion: Motion, velocityX: number, velocityY: number): void {
  'worklet';
  const range = panRange(poseOf(motion), motion.bounds.get().limits);
  const free = (key: 'x' | 'y', velocity: number) => {
    const hasRoom = Math.abs(range[key][velocity > 0 ? 1 : 0] - motion[key].get()) > 1;
    return hasRoom && Math.abs(velocity) > SLOWEST_FLING ? velocity : 0;
  };
  const velocities = { x: free('x', velocityX), y: free('y', velocityY) };
  const speed = Math.max(Math.abs(velocities.x), Math.abs(velocities.y));
  // First, as a decay may end at once.
  motion.coasting.set(speed > 0);
  for (const key of ['x', 'y'] as const) {
    const velocity = velocities[key];
    if (velocity === 0) continue;
    // Momentum is the finger's own motion, which the system's lists keep under Reduce Motion too.
    motion[key].set(
      withDecay({ velocity, clamp: range[key], reduceMotion: ReduceMotion.Never }, () => {
        if (Math.abs(velocity) === speed) motion.coasting.set(false);
      }),
    );
  }
}

export function stopCoasting(motion: Motion): void {
  'worklet';
  cancelAnimation(motion.x);
  cancelAnimation(motion.y);
  motion.coasting.set(false);
}

export function turnTo(motion: Motion, turn: number, animated: boolean): void {
  'worklet';
  motion.grabbedAt.set(null);
  motion.turn.set(turn);
  motion.position.set(animated ? withTiming(turn, GLIDE) : turn);
}

export function grab(motion: Motion): void {
  'worklet';
  motion.grabbedAt.set(motion.turn.get());
}

/** Follows a drag that has travelled this many turns, and returns the nearest turn within the book. */
export function follow(motion: Motion, travel: number): number | null {
  'worklet';
  const from = motion.grabbedAt.get();
  if (from === null) return null;
  const { firstTurn, lastTurn } = motion.bounds.get();
  const position = withinBook(from + travel, firstTurn, lastTurn);
  motion.position.set(position);
  return Math.round(position);
}
