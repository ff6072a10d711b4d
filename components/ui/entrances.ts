import { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

const ENTRANCES = {
  fade: { from: { opacity: 0 } },
  bottom: { from: { opacity: 0, transform: [{ translateY: 48 }] } },
  left: { from: { opacity: 0, transform: [{ translateX: -48 }] } },
  right: { from: { opacity: 0, transform: [{ translateX: 48 }] } },
} satisfies Record<string, CSSAnimationKeyframes>;

/** The style that brings an Animated.View in from a side when it mounts. */
export function useEntrance(from: keyof typeof ENTRANCES) {
  return useReducedMotion()
    ? undefined
    : ({
        animationName: ENTRANCES[from],
        animationDuration: 180,
        animationTimingFunction: 'ease-out',
      } as const);
}
