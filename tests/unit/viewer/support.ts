import fc from 'fast-check';

import { pagesOf, pairsPages, standsAlone } from '@/src/features/reader/domain/spreads';
import { Viewpoint } from '@/src/features/reader/domain/Viewpoint';
import {
  AXES,
  DEFAULT_READER_SETTINGS,
  DIRECTIONS,
  LAYOUTS,
  SIZINGS,
  TURN_STYLES,
} from '@/src/features/settings/domain/readerSettings';
import { WINDOWS } from '@/tests/support/windows';

export const SEEDED = { seed: 20270106, numRuns: 300 };

export const PORTRAIT = { width: 1000, height: 1500 };
export const WIDE = { width: 2000, height: 1500 };
export const STRIP = { width: 800, height: 30_000 };

const anyPageSize = fc.oneof(
  { weight: 4, arbitrary: fc.constant(PORTRAIT) },
  fc.constantFrom(WIDE, STRIP),
  fc.record({ width: fc.integer({ min: 200, max: 4000 }), height: fc.integer({ min: 200, max: 4000 }) }),
);

export const anyBook = fc.array(anyPageSize, { minLength: 1, maxLength: 40, size: 'max' });
export const anyWindow = fc.constantFrom(...Object.values(WINDOWS));
export const anySettings = fc.record({
  axis: fc.constantFrom(...AXES),
  style: fc.constantFrom(...TURN_STYLES),
  direction: fc.constantFrom(...DIRECTIONS),
  layoutPortrait: fc.constantFrom(...LAYOUTS),
  layoutLandscape: fc.constantFrom(...LAYOUTS),
  sizing: fc.constantFrom(...SIZINGS),
  spreadAdjuster: fc.boolean(),
});

export const bookOf = (pageCount: number, odd = {}) =>
  Array.from({ length: pageCount }, (_, index) => odd[index + 1] ?? PORTRAIT);

/** Measures of a book whose sizes may be filled in later. */
export function measuresOf(sizes, contents = [], regions = []) {
  return {
    recalled: true,
    sizeOf: (page: number) => sizes[page - 1],
    contentOf: (page: number) => contents[page - 1],
    regionsOf: () => regions,
    get loners() {
      return sizes.flatMap((size, index) => (size && standsAlone(size) ? [index + 1] : []));
    },
  };
}

export function layoutOf(pageCount: number, viewport, changes = {}, pixelRatio = 2.625) {
  const settings = { ...DEFAULT_READER_SETTINGS, splitWide: false, ...changes };
  return {
    pageCount,
    viewport,
    pixelRatio,
    settings,
    gap: 0,
    strips: false,
    unsafe: { top: 0, bottom: 0 },
    split: settings.splitWide && viewport.width <= viewport.height,
    paired: pairsPages(settings, viewport.width > viewport.height),
  };
}

export function open(sizes, viewport, changes = {}, page = 1, offset = 0) {
  return new Viewpoint(layoutOf(sizes.length, viewport, changes), measuresOf(sizes), { page, offset });
}

export const pagesShown = (viewpoint: Viewpoint) => pagesOf(viewpoint.scene.current.spread);

/** The pages of each spread, from here to one end of the book. */
export function spreadsOnwards(viewpoint: Viewpoint, direction: 1 | -1) {
  const spreads = [pagesShown(viewpoint)];
  while (viewpoint.arriveAt(viewpoint.scene.current.turn + direction)) spreads.push(pagesShown(viewpoint));
  return spreads;
}
