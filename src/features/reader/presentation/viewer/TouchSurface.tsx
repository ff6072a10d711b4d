import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { Pager } from '@/src/infrastructure/pager/Pager';
import { pageHold } from '@/src/infrastructure/pointer/pageHold';
import { useWheel } from '@/src/infrastructure/wheel/useWheel';

import type { Point } from '../../domain/geometry';
import { PointerInput, type PointerListeners } from './PointerInput';
import { useDrags } from './useDrags';
import type { ViewerController } from './ViewerController';
import type { ViewState } from './viewState';

interface TouchSurfaceProps extends PropsWithChildren, PointerListeners {
  controller: ViewerController;
  state: ViewState;
  locked: boolean;
  /** Changes once a resize is over. */
  sizeKey: string;
}

const TAP_SLOP = 10;
const HOLD_MS = 400;

export function TouchSurface({
  controller,
  state,
  locked,
  sizeKey,
  children,
  ...listeners
}: TouchSurfaceProps) {
  const view = useRef<View>(null);
  const [input] = useState(() => new PointerInput(controller));
  const { drags, caught, pager } = useDrags(controller, state, locked);
  useWheel(view, (tick) => input.turnWheel(tick));
  useEffect(() => {
    input.listen(listeners);
    return () => input.listen(null);
  });

  const onTap = (at: Point) => input.tap(at);
  const tap = Gesture.Tap()
    .withTestId('viewer-tap')
    .maxDistance(TAP_SLOP)
    .onEnd(({ x, y }, lifted) => {
      if (lifted && !caught.get()) scheduleOnRN(onTap, { x, y });
      caught.set(false);
    });

  const hold = Gesture.Pan()
    .withTestId('viewer-hold')
    .enabled(listeners.onPageLongPress !== undefined)
    .withRef(pageHold)
    .maxPointers(1)
    .activateAfterLongPress(HOLD_MS)
    .runOnJS(true)
    .onStart((at) => input.hold(at))
    .onUpdate((at) => input.dragHeld(at));

  // The hold comes first: behind the pinch, a browser would start it afresh on the second finger.
  return (
    <GestureDetector gesture={Gesture.Race(hold, drags, tap)}>
      <View ref={view} collapsable={false} style={StyleSheet.absoluteFill}>
        {/* A pager cannot be trusted to keep its place through a change of size. */}
        {pager && <Pager key={sizeKey} {...pager} />}
        {children}
      </View>
    </GestureDetector>
  );
}
