import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { hasPager } from '@/src/infrastructure/pager/Pager';
import { wheelIsPan } from '@/src/infrastructure/wheel/useWheel';
import { clamp } from '@/src/shared/numbers';

import { canPan, clampPose, panned, zoomed } from '../../domain/camera';
import { readingSign, releasedTurn } from '../../domain/turnStyles';
import { coast, follow, grab, poseOf, steer, stopCoasting, turnTo } from './motion';
import type { ViewerController } from './ViewerController';
import type { ViewState } from './viewState';

const SLOP = 8;

/** Swiping, panning and pinching, all on the UI thread. */
export function useDrags(controller: ViewerController, { scene, overflows }: ViewState, locked: boolean) {
  const { motion, onMotion, onSwiped } = controller;
  const { axis, style } = scene.room.settings;
  const horizontal = axis === 'horizontal';
  const sign = readingSign(scene.room.settings);
  const pointsPerTurn = -sign * (horizontal ? scene.room.viewport.width : scene.room.viewport.height);
  const paged = style !== 'continuous';
  const usesPager = hasPager && (style === 'scroll' || style === 'stack');
  // Where there is more page to pan to, the drag below decides between panning and turning.
  const pagerTurns = usesPager && !overflows[axis] && !locked;

  const down = useSharedValue({ x: 0, y: 0 });
  /** The last movement along the axis, in turns. */
  const heading = useSharedValue(0);
  const mode = useSharedValue<'pan' | 'turn' | 'pinch' | null>(null);
  const pinchedTo = useSharedValue(1);
  /** The last touch stopped a fling, so it is no tap. */
  const caught = useSharedValue(false);

  useAnimatedReaction(
    () => ({ position: motion.position.get(), pose: poseOf(motion) }),
    ({ position, pose }) => {
      const within = motion.coasting.get() ? clampPose(pose, motion.bounds.get().limits) : pose;
      if (within.x !== pose.x) motion.x.set(within.x);
      if (within.y !== pose.y) motion.y.set(within.y);
      const report = { position, pose: within, owner: motion.owner.get(), steeredAt: motion.steeredAt.get() };
      scheduleOnRN(onMotion, report);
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
  };

  const travelTo = ({ x, y }: { x: number; y: number }) => {
    'worklet';
    return clamp((horizontal ? x - down.get().x : y - down.get().y) / pointsPerTurn, -1, 1);
  };

  /** Only a drag that starts with no more of the page to show can turn it. */
  const chooseMode = (byX: number, byY: number) => {
    'worklet';
    const [along, across] = horizontal ? [byX, byY] : [byY, byX];
    const pans = canPan(poseOf(motion), axis, along, motion.bounds.get().limits);
    const turns = paged && !pans && Math.abs(along) > Math.abs(across);
    mode.set(turns ? 'turn' : 'pan');
    if (turns) grab(motion);
  };

  const drag = Gesture.Pan()
    .withTestId('viewer-drag')
    .enabled(!locked && (!pagerTurns || overflows.horizontal || overflows.vertical))
    .maxPointers(1)
    .enableTrackpadTwoFingerGesture(wheelIsPan)
    .onBegin(({ x, y }) => {
      down.set({ x, y });
      mode.set(null);
      caught.set(motion.coasting.get());
      if (motion.coasting.get()) stopCoasting(motion);
    })
    .onChange((event) => {
      const step = (horizontal ? event.changeX : event.changeY) / pointsPerTurn;
      if (step !== 0) heading.set(step);
      if (mode.get() === null) chooseMode(event.x - down.get().x, event.y - down.get().y);
      if (mode.get() === 'turn') follow(motion, travelTo(event));
      if (mode.get() !== 'pan') return;
      const from = down.get();
      down.set({ x: event.x, y: event.y });
      steer(motion, panned(poseOf(motion), event.x - from.x, event.y - from.y, motion.bounds.get().limits));
    })
    .onEnd((event, lifted) => {
      const estimate = (horizontal ? event.velocityX : event.velocityY) / pointsPerTurn;
      // The estimate for a finger that was slowing down can point backwards.
      const speed = estimate * heading.get() > 0 ? estimate : 0;
      if (mode.get() === 'turn') releaseTurn(lifted ? releasedTurn(travelTo(event), speed) : 0);
      if (mode.get() === 'pan' && lifted) coast(motion, event.velocityX, event.velocityY);
    });
  if (!pagerTurns) drag.minDistance(SLOP);
  else if (horizontal) drag.activeOffsetY([-SLOP, SLOP]).failOffsetX([-SLOP, SLOP]);
  else drag.activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]);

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
    axis,
    reversed: sign === -1,
    enabled: pagerTurns,
    onGrab() {
      'worklet';
      grab(motion);
    },
    onMove(travel: number, released: boolean) {
      'worklet';
      const nearest = follow(motion, travel);
      if (released && nearest !== null) decide(nearest);
    },
  };

  return { drags: Gesture.Simultaneous(drag, twoFingers, pinch), caught, pager: usesPager ? pager : null };
}
