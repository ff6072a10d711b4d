import type { ReaderSettings } from '@/src/features/settings/domain/readerSettings';

import type { Point } from './geometry';

/** A turn goes a whole page; a step goes a screenful, and turns only at the page's end. */
export type TapAction = { kind: 'menu' } | { kind: 'turn' | 'step'; direction: 1 | -1 };

const EDGE = 0.3;

/** What a tap does, at a point given as fractions of the viewer. */
export function tapAction(
  { x, y }: Point,
  { axis, direction }: Pick<ReaderSettings, 'axis' | 'direction'>,
): TapAction {
  if (x < EDGE || x > 1 - EDGE) {
    const advances = x < EDGE === (direction === 'rtl');
    return { kind: 'turn', direction: advances ? 1 : -1 };
  }
  if (axis === 'vertical' && (y < EDGE || y > 1 - EDGE)) {
    return { kind: 'step', direction: y < EDGE ? -1 : 1 };
  }
  return { kind: 'menu' };
}
