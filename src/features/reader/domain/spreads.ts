import { isStrip, type Size } from '@/src/engine/protocol/values';
import type { ReaderSettings } from '@/src/features/settings/domain/readerSettings';

/** What is shown at once: one page, or two that face each other. */
export interface Spread {
  first: number;
  last: number;
  /** The adjuster's blank faces this page. */
  blank: boolean;
  /** Which half of a wide page it is, in reading order. */
  half?: Half;
}

export type Half = 0 | 1;

export interface Pairing {
  pageCount: number;
  paired: boolean;
  adjuster: boolean;
  /** The pages known to stand alone, in order. */
  loners: readonly number[];
  isHalved(page: number): boolean;
}

export function standsAlone(size: Size): boolean {
  return size.width > size.height || isStrip(size);
}

export function pairsPages(settings: ReaderSettings, landscape: boolean): boolean {
  const layout = landscape ? settings.layoutLandscape : settings.layoutPortrait;
  if (layout !== 'auto') return layout === 'spread';
  return landscape && !(settings.style === 'continuous' && settings.axis === 'vertical');
}

export function pagesOf({ first, last }: Spread): number[] {
  return first === last ? [first] : [first, last];
}

/** The pages around `page` that no loner interrupts. The run is empty for a loner. */
function runAround(page: number, { loners, pageCount }: Pairing) {
  let low = 0;
  let high = loners.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((loners[middle] ?? 0) < page) low = middle + 1;
    else high = middle;
  }
  return { start: (loners[low - 1] ?? 0) + 1, end: (loners[low] ?? pageCount + 1) - 1 };
}

export function spreadAt(page: number, pairing: Pairing): Spread {
  const alone = { first: page, last: page, blank: false };
  if (!pairing.paired) return alone;
  const { start, end } = runAround(page, pairing);
  if (page > end) return alone;
  if (page === 1) return { ...alone, blank: pairing.adjuster };

  // The cover is never half of a pair, and the adjuster shifts every run by one.
  const firstPaired = Math.max(start, 2) + (pairing.adjuster ? 1 : 0);
  if (page < firstPaired) return alone;
  const first = page - ((page - firstPaired) % 2);
  return { first, last: Math.min(first + 1, end), blank: false };
}

/** How a spread is reached: by a turn onto one of its pages, or by a jump, which has no direction. */
export interface Entry {
  page: number;
  direction: 1 | -1 | 0;
  half?: Half;
}

/**
 * The spread that was just left may have been paired before a wide page was found. Its pages are left out of
 * this one, so that none is repeated.
 */
export function spreadEntered({ page, direction, half }: Entry, pairing: Pairing): Spread {
  if (pairing.isHalved(page))
    return { first: page, last: page, blank: false, half: half ?? (direction === -1 ? 1 : 0) };
  const { first, last, blank } = spreadAt(page, pairing);
  return { first: direction === 1 ? page : first, last: direction === -1 ? page : last, blank };
}

export function spreadBeside(spread: Spread, direction: 1 | -1, pairing: Pairing): Spread | null {
  if (spread.half === (direction === 1 ? 0 : 1)) return { ...spread, half: direction === 1 ? 1 : 0 };
  const page = direction === 1 ? spread.last + 1 : spread.first - 1;
  return page < 1 || page > pairing.pageCount ? null : spreadEntered({ page, direction }, pairing);
}
