import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView, {
  type PagerViewOnPageScrollEventData as Scroll,
  type PageScrollStateChangedNativeEventData as StateChange,
} from 'react-native-pager-view';
import Animated, { useEvent, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PagerProps } from './contract';

export const hasPager: boolean = true;

const AnimatedPagerView = Animated.createAnimatedComponent(PagerView);

/** Enough for a run of swipes that never lets the pager come to rest. */
const SLOT_COUNT = 41;
const MIDDLE = (SLOT_COUNT - 1) / 2;
const RECENTRE_BEYOND = 4;
const SLOTS = Array.from({ length: SLOT_COUNT }, (_, slot) => <View key={slot} collapsable={false} />);

/**
 * The platform's own paging: its drag, fling and settling, reported on the UI thread. Its slots are empty and
 * the caller draws the pages over it, so recentring shows no flash and detaches no picture.
 */
export function Pager({ reversed, enabled, onGrab, onMove }: PagerProps) {
  const pager = useRef<PagerView>(null);
  const state = useSharedValue<StateChange['pageScrollState']>('idle');
  const scrolled = useSharedValue(MIDDLE);
  const grabbedAt = useSharedValue(MIDDLE);
  const recentre = () => pager.current?.setPageWithoutAnimation(MIDDLE);

  const report = (slot: number, released: boolean) => {
    'worklet';
    onMove((slot - grabbedAt.get()) * (reversed ? -1 : 1), released);
  };

  const onScroll = useEvent<Scroll>(
    ({ position, offset }) => {
      'worklet';
      const slot = position + offset;
      const leap = Math.round(slot - scrolled.get());
      // Recentring crosses threads, so it may land just after the next grab.
      if (Math.abs(leap) >= RECENTRE_BEYOND) grabbedAt.set(grabbedAt.get() + leap);
      scrolled.set(slot);
      if (state.get() !== 'idle') report(slot, state.get() === 'settling');
    },
    ['onPageScroll'],
    true,
  );

  const onStateChange = useEvent<StateChange>(
    ({ pageScrollState }) => {
      'worklet';
      const slot = Math.round(scrolled.get());
      if (pageScrollState !== 'settling' && state.get() !== 'idle') report(slot, true);
      state.set(pageScrollState);
      if (pageScrollState === 'dragging') {
        grabbedAt.set(slot);
        onGrab();
      } else if (pageScrollState === 'idle' && Math.abs(slot - MIDDLE) > RECENTRE_BEYOND) {
        scheduleOnRN(recentre);
      }
    },
    ['onPageScrollStateChanged'],
    true,
  );

  return (
    <AnimatedPagerView
      ref={pager}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
      style={StyleSheet.absoluteFill}
      layoutDirection="ltr"
      initialPage={MIDDLE}
      scrollEnabled={enabled}
      overScrollMode="never"
      onPageScroll={onScroll as never}
      onPageScrollStateChanged={onStateChange as never}
    >
      {SLOTS}
    </AnimatedPagerView>
  );
}
