import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { clipped, drawnAhead } from '@/src/infrastructure/drawing/layerStyles';

import { START_POSE } from '../../domain/camera';
import type { Room } from '../../domain/fitting';
import { snap } from '../../domain/geometry';
import { readingSign, turnLook } from '../../domain/turnStyles';
import { poseOf, type Motion } from './motion';

interface LeafLayerProps extends PropsWithChildren {
  motion: Motion;
  room: Room;
  turn: number;
  hidden: boolean;
  /** Hides the leaves beneath during a turn. A layer without one floats above all the leaves. */
  backdrop?: string;
}

const STACK_SHADE = 0.45;

/** Moves one leaf: by its style during a turn, and by the camera under pan and zoom. */
export function LeafLayer({ motion, room, turn, hidden, backdrop, children }: LeafLayerProps) {
  const { pixelRatio, settings } = room;
  const { width, height } = room.viewport;
  const { style } = settings;
  const paged = style !== 'continuous';
  const floats = backdrop === undefined;
  const [screenX, screenY] =
    settings.axis === 'horizontal' ? [width * readingSign(settings), 0] : [0, height];

  const turning = useAnimatedStyle(() => {
    const { shift, scale, opacity, covered } = turnLook(style, turn - motion.position.get());
    return {
      // A leaf that waits out of the window stays opaque, or its picture would not be drawn ahead.
      opacity: floats ? opacity * (1 - covered) ** 8 : Math.abs(shift) === 1 ? 1 : opacity,
      transform: [
        { translateX: snap(shift * screenX, pixelRatio) },
        { translateY: snap(shift * screenY, pixelRatio) },
        { scale },
      ],
    };
  });

  const camera = useAnimatedStyle(() => {
    const parked = motion.parked.get();
    const resting = parked?.turn === turn ? parked.pose : START_POSE;
    const { x, y, scale } = !paged || motion.owner.get() === turn ? poseOf(motion) : resting;
    return {
      transform: [{ translateX: snap(x, pixelRatio) }, { translateY: snap(y, pixelRatio) }, { scale }],
    };
  });

  const opaque = paged && !floats;
  return (
    <Animated.View
      aria-hidden={hidden}
      // A prop, because an animated view's styles are inlined on the web, where only classes can express it.
      pointerEvents="box-none"
      style={[
        StyleSheet.absoluteFill,
        opaque && clipped,
        opaque && drawnAhead,
        opaque && { backgroundColor: backdrop },
        turning,
      ]}
      // Without it, Android fades each picture of the leaf by itself, and the backdrop shows through.
      needsOffscreenAlphaCompositing={style === 'crossfade' || style === 'zoomFade'}
    >
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, styles.camera, camera]}>
        {children}
      </Animated.View>
      {opaque && style === 'stack' && <Shade motion={motion} turn={turn} />}
    </Animated.View>
  );
}

/** In a stack, a page lies in the shade of the one above it. */
function Shade({ motion, turn }: Pick<LeafLayerProps, 'motion' | 'turn'>) {
  const depth = useAnimatedStyle(() => ({
    opacity: STACK_SHADE * turnLook('stack', turn - motion.position.get()).covered,
  }));
  return <Animated.View style={[styles.shade, depth]} />;
}

const styles = StyleSheet.create({
  camera: { transformOrigin: '0 0' },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: '#000000', pointerEvents: 'none' },
});
