import type { ReaderSettings, TurnStyle } from '@/src/features/settings/domain/readerSettings';

export interface TurnLook {
  /** In screens, along the reading direction. */
  shift: number;
  scale: number;
  opacity: number;
  /** How much of it the page above still hides, from 0 to 1. */
  covered: number;
}

/** 1 where later pages lie to the right or below, -1 where they lie to the left. */
export function readingSign({ axis, direction }: Pick<ReaderSettings, 'axis' | 'direction'>): 1 | -1 {
  return axis === 'horizontal' && direction === 'rtl' ? -1 : 1;
}

/**
 * How a spread looks `distance` turns ahead of the reader: it arrives from 1, rests at 0 and leaves to -1.
 * Earlier spreads lie on top of later ones.
 */
export function turnLook(style: TurnStyle, distance: number): TurnLook {
  'worklet';
  const resting = { shift: 0, scale: 1, opacity: 1, covered: 0 };
  if (style === 'continuous') return resting;
  if (Math.abs(distance) >= 1) return { ...resting, shift: Math.sign(distance), opacity: 0 };
  const arriving = Math.max(distance, 0);
  const leaving = Math.max(-distance, 0);
  switch (style) {
    case 'scroll':
      return { ...resting, shift: distance };
    case 'stack':
      return { ...resting, shift: -leaving, covered: arriving };
    case 'crossfade':
      return { ...resting, opacity: 1 - leaving, covered: arriving };
    case 'zoomFade':
      return { shift: 0, scale: 1 - distance / 4, opacity: 1 - leaving, covered: arriving };
    case 'instant':
      return { ...resting, opacity: distance > -0.5 && distance <= 0.5 ? 1 : 0 };
  }
}

const COMMIT_DISTANCE = 0.25;
const LOOK_AHEAD_SECONDS = 0.25;

/** The turn that a released drag makes, given its travel and speed in screens. */
export function releasedTurn(travel: number, speed: number): -1 | 0 | 1 {
  'worklet';
  const projected = travel + speed * LOOK_AHEAD_SECONDS;
  if (travel > 0 && projected > COMMIT_DISTANCE) return 1;
  return travel < 0 && projected < -COMMIT_DISTANCE ? -1 : 0;
}

const END_GIVE = 0.08;

/** Past either end of the book the page gives a little, and is back in place at every whole turn. */
export function withinBook(position: number, first: number, last: number): number {
  'worklet';
  const end = position < first ? first : position > last ? last : position;
  const beyond = position - end;
  return end + Math.sign(beyond) * END_GIVE * Math.sin(Math.PI * (Math.abs(beyond) % 1));
}
