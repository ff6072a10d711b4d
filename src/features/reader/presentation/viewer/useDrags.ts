import { Gesture, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { hasPager } from '@/src/infrastructure/pager/Pager';
import { wheelIsPan } from '@/src/infrastructure/wheel/useWheel';
import { clamp } from '@/src/shared/numbers';

import { canPan, panned, zoomed } from '../../domain/camera';
import type { Point } from '../../domain/geometry';
import { readingSign, releasedTurn } from '../../domain/turnStyles';
import { coast, follow, grab, poseOf, steer, stopCoasting, turnTo } from './motion';
import type { ViewerController } from './ViewerController';
import type { ViewState } from './viewState';

const SLOP = 8;
/** In points: a swipe that moves no page counts as a step from this length. */
const SHORTEST_SWIPE = 40;
/** A finger that has not moved for this long flings nothing, whatever speed is reported. */
const STOPPED_MS = 100;

function gestureTime() {
  'worklet';
  return Date.now();
}

/** Swiping, panning and pinching, all on the UI thread. */
export function useDrags(
  controller: ViewerController,
  { scene, overflows, byPanel }: ViewState,
  locked: boolean,
) {
  const { motion, onMotion, onSwiped, goOn, onPastEnd } = controller;
  const { axis, style } = scene.room.settings;
  const horizontal = axis === 'horizontal';
  const sign = readingSign(scene.room.settings);
  const pointsPerTurn = -sign * (horizontal ? scene.room.viewport.width : scene.room.viewport.height);
  const paged = style !== 'continuous';
  const usesPager = hasPager && horizontal && (style === 'scroll' || style === 'stack');
  // Where there is more page to pan to, the drag below decides between panning and turning.
  const pagerTurns = usesPager && !overflows[axis] && !locked && !byPanel;
  const leftwards = readingSign({ ...scene.room.settings, axis: 'horizontal' });

  const down = useSharedValue({ x: 0, y: 0 });
  const travelled = useSharedValue({ x: 0, y: 0, at: 0 });
  const beganAtEnd = useSharedValue(false);
  /** The last movement along the axis, in turns. */
  const heading = useSharedValue(0);
  const mode = useSharedValue<'pan' | 'turn' | 'step' | 'pinch' | null>(null);
  const pinchedTo = useSharedValue(1);
  /** The last touch stopped a fling, so it is no tap. */
  const caught = useSharedValue(false);

  useAnimatedReaction(
    () => ({ position: motion.position.get(), pose: poseOf(motion) }),
    ({ position, pose }) => {
      scheduleOnRN(onMotion, {
        position,
        pose,
        owner: motion.owner.get(),
        steeredAt: motion.steeredAt.get(),
      });
    },
  );

  const decide = (turn: number) => {
    'worklet';
    if (turn !== motion.turn.get()) scheduleOnRN(onSwiped, turn, motion.order.get());
    motion.turn.set(turn);
  };

  const releaseTurn = (by: number) => {
    'worklet';
    const from = motion.grabbedAt.get();
    if (from === null) return;
    const { firstTurn, lastTurn } = motion.bounds.get();
    const turn = clamp(from + by, firstTurn, lastTurn);
    decide(turn);
    turnTo(motion, turn, style !== 'instant');
    if (from + by > lastTurn) scheduleOnRN(onPastEnd);
  };

  /** A translation leaves out the slop, and a trackpad has nothing else: its pointer stands still. */
  const travelOf = ({ x, y, translationX, translationY }: PanGestureHandlerEventPayload) => {
    'worklet';
    const moved = { x: x - down.get().x, y: y - down.get().y };
    return Math.hypot(moved.x, moved.y) < 1 ? { x: translationX, y: translationY } : moved;
  };

  const inTurns = ({ x, y }: Point) => {
    'worklet';
    return clamp((horizontal ? x : y) / pointsPerTurn, -1, 1);
  };

  /** Only a drag that starts with no more of the page to show can turn it. */
  const chooseMode = (byX: number, byY: number) => {
    'worklet';
    if (byPanel) return mode.set(Math.abs(byX) > Math.abs(byY) ? 'step' : 'pan');
    const [along, across] = horizontal ? [byX, byY] : [byY, byX];
    const pans = canPan(poseOf(motion), axis, along, motion.bounds.get().limits);
    const turns = paged && !pans && Math.abs(along) > Math.abs(across);
    mode.set(turns ? 'turn' : 'pan');
    beganAtEnd.set(!pans && Math.abs(along) > Math.abs(across) && along / pointsPerTurn > 0);
    if (turns) grab(motion);
  };

  const drag = Gesture.Pan()
    .withTestId('viewer-drag')
    .enabled(!locked && (!pagerTurns || overflows.horizontal || overflows.vertical))
    .maxPointers(1)
    .enableTrackpadTwoFingerGesture(wheelIsPan)
    .onBegin(({ x, y }) => {
      down.set({ x, y });
      travelled.set({ x: 0, y: 0, at: 0 });
      beganAtEnd.set(false);
      mode.set(null);
      caught.set(motion.coasting.get());
      if (motion.coasting.get()) stopCoasting(motion);
    })
    .onChange((event) => {
      const step = (horizontal ? event.changeX : event.changeY) / pointsPerTurn;
      if (step !== 0) heading.set(step);
      const { x, y } = travelOf(event);
      if (mode.get() === null) chooseMode(x, y);
      if (mode.get() === 'turn') follow(motion, inTurns({ x, y }));
      if (mode.get() !== 'pan') return;
      const before = travelled.get();
      travelled.set({ x, y, at: Math.hypot(x - before.x, y - before.y) < 1 ? before.at : gestureTime() });
      steer(motion, panned(poseOf(motion), x - before.x, y - before.y, motion.bounds.get().limits));
    })
    .onEnd((event, lifted) => {
      const travel = travelOf(event);
      const estimate = (horizontal ? event.velocityX : event.velocityY) / pointsPerTurn;
      // The estimate for a finger that was slowing down can point backwards.
      const speed = estimate * heading.get() > 0 ? estimate : 0;
      if (mode.get() === 'turn') releaseTurn(lifted ? releasedTurn(inTurns(travel), speed) : 0);
      if (!lifted) return;
      if (mode.get() === 'step' && Math.abs(travel.x) > SHORTEST_SWIPE)
        scheduleOnRN(goOn, travel.x * leftwards < 0 ? 1 : -1);
      if (mode.get() !== 'pan') return;
      if (beganAtEnd.get() && inTurns(travel) * Math.abs(pointsPerTurn) > SHORTEST_SWIPE)
        scheduleOnRN(onPastEnd);
      if (gestureTime() - travelled.get().at < STOPPED_MS) coast(motion, event.velocityX, event.velocityY);
    });
  if (!pagerTurns) drag.minDistance(SLOP);
  else drag.activeOffsetY([-SLOP, SLOP]).failOffsetX([-SLOP, SLOP]);

  const startPinch = () => {
    'worklet';
    mode.set('pinch');
    releaseTurn(0);
  };

  // It starts the moment that a second finger lands, before the pager can take the touch for a swipe.
  const twoFingers = Gesture.Pan()
    .minPointers(2)
    .minDistance(0)
    .averageTouches(true)
    .onStart(startPinch)
    .onChange(({ changeX, changeY }) =>
      steer(motion, panned(poseOf(motion), changeX, changeY, motion.bounds.get().limits)),
    );

  const pinch = Gesture.Pinch()
    .withTestId('viewer-pinch')
    .onStart(() => {
      startPinch();
      pinchedTo.set(1);
    })
    .onUpdate(({ scale, focalX, focalY }) => {
      const pose = poseOf(motion);
      const wanted = (pose.scale * scale) / pinchedTo.get();
      pinchedTo.set(scale);
      steer(motion, zoomed(pose, wanted, { x: focalX, y: focalY }, motion.bounds.get().limits));
    });

  const pager = {
    reversed: sign === -1,
    enabled: pagerTurns,
    onGrab() {
      'worklet';
      grab(motion);
    },
    onMove(travel: number, released: boolean) {
      'worklet';
      const nearest = follow(motion, travel);
      if (!released || nearest === null) return;
      const passesEnd = (motion.grabbedAt.get() ?? 0) + Math.round(travel) > motion.bounds.get().lastTurn;
      if (passesEnd) releaseTurn(Math.round(travel));
      else decide(nearest);
    },
  };

  return { drags: Gesture.Simultaneous(drag, twoFingers, pinch), caught, pager: usesPager ? pager : null };
}
