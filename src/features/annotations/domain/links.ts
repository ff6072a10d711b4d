import type { Link, Size } from '@/src/engine/protocol/values';
import { clamp } from '@/src/shared/numbers';

const FINGER = 44;

/** The link that a tap means. A small one counts as a finger's width, and the nearest wins. */
export function linkAt(
  links: readonly Link[],
  x: number,
  y: number,
  { width, height }: Size,
): Link | undefined {
  const reached = links.flatMap((link) => {
    const { rect } = link;
    const offX = Math.abs(x - clamp(x, rect.x, rect.x + rect.w)) * width;
    const offY = Math.abs(y - clamp(y, rect.y, rect.y + rect.h)) * height;
    const within =
      offX <= Math.max(FINGER - rect.w * width, 0) / 2 && offY <= Math.max(FINGER - rect.h * height, 0) / 2;
    return within ? { link, distance: Math.hypot(offX, offY) } : [];
  });
  return reached.sort((a, b) => a.distance - b.distance)[0]?.link;
}
