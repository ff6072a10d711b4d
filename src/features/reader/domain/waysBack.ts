import type { WayBack } from '@/src/features/books/domain/place';

const MOST_KEPT = 20;
/** Someone who has read this many pages on from a jump has settled there. */
const SETTLED_AFTER_PAGES = 5;

export const withWayBack = (ways: readonly WayBack[], way: WayBack) => [...ways, way].slice(-MOST_KEPT);

export function hasSettled(ways: readonly WayBack[], page: number): boolean {
  const latest = ways.at(-1);
  return latest !== undefined && Math.abs(page - latest.landedOn) >= SETTLED_AFTER_PAGES;
}

/** The ways that remain once the latest is taken. Reading on is then counted from where it led. */
export function afterTaking(ways: readonly WayBack[]): WayBack[] {
  const [earlier, taken] = [ways.at(-2), ways.at(-1)];
  return earlier && taken ? [...ways.slice(0, -2), { ...earlier, landedOn: taken.place.page }] : [];
}
