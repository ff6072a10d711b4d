import type { Room } from './fitting';
import type { Point } from './geometry';

export interface TapAction {
  /** 0 shows or hides the controls. */
  step: 1 | -1 | 0;
  /** False at the very edge, where two quick taps are two steps. */
  mayDouble: boolean;
}

const SHARES = { zone: 0.3, veryEdge: 0.18 };
/** In points: a thumb's reach, which leaves the middle of each page of a spread free. */
const WIDEST_ZONE = 180;

export const zoneWidth = (length: number) => Math.min(length * SHARES.zone, WIDEST_ZONE);

function zoneAt(at: number, length: number, sign: 1 | -1): TapAction | null {
  const fromEdge = Math.min(at, length - at);
  return fromEdge < zoneWidth(length)
    ? { step: at > length / 2 === (sign === 1) ? 1 : -1, mayDouble: fromEdge > length * SHARES.veryEdge }
    : null;
}

export function tapAction(
  { x, y }: Point,
  { viewport, settings }: Pick<Room, 'viewport' | 'settings'>,
): TapAction {
  const side = zoneAt(x, viewport.width, settings.direction === 'rtl' ? -1 : 1);
  return (
    side ??
    (settings.axis === 'vertical' ? zoneAt(y, viewport.height, 1) : null) ?? { step: 0, mayDouble: true }
  );
}
