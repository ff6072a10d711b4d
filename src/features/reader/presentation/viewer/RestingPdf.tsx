import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import { isNeutral } from '@/src/engine/protocol/values';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { NativePdfPages } from '@/src/infrastructure/nativePdf/NativePdfPages';

import { isZoomed, samePose } from '../../domain/camera';
import { BLANK_PAGE, type PageFacts } from '../../domain/fitting';
import { isContinuous } from '../../domain/scene';
import { poseOf, type Motion } from './motion';
import { useSettled } from './useSettled';
import type { ViewState } from './viewState';

const REST_MS = 500;

/** Once nothing has moved for a moment, the platform draws a plain PDF page over the engine's picture. */
export function RestingPdf({
  path,
  measures,
  motion,
  state,
}: {
  path: StoredPath;
  measures: PageFacts;
  motion: Motion;
  state: ViewState;
}) {
  // The platform's view gives every page the scale of the first.
  const isLikeFirst = (page: number) => shallowEqual(measures.sizeOf(page), measures.sizeOf(1));
  const { scene, rested, moving } = state;
  const { room, current } = scene;
  const { turn } = current;
  const plain =
    isNeutral(room.settings.filters) &&
    !isZoomed(rested) &&
    !isContinuous(room) &&
    !current.strip &&
    !state.byPanel &&
    current.spread.half === undefined;
  const pages = current.frames
    .filter(({ page }) => plain && !moving && current.measured && page !== BLANK_PAGE && isLikeFirst(page))
    .map(({ page, box }) => ({ page, box: { ...box, x: box.x + rested.x, y: box.y + rested.y } }));
  const key = JSON.stringify(pages);
  const atRest = useSettled(key, REST_MS, '') === key;

  // On the UI thread, so that it is gone in the very frame that a finger moves the page.
  const stillness = useAnimatedStyle(() => ({
    opacity: motion.position.get() === turn && samePose(poseOf(motion), rested) ? 1 : 0,
  }));

  return (
    <Animated.View style={[styles.layer, stillness]}>
      <NativePdfPages path={path} pages={atRest ? pages : []} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
