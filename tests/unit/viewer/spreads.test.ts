import fc from 'fast-check';

import { BLANK_PAGE } from '@/src/features/reader/domain/fitting';
import { standsAlone } from '@/src/features/reader/domain/spreads';
import { Viewpoint } from '@/src/features/reader/domain/Viewpoint';
import { WINDOWS } from '@/tests/support/windows';

import {
  anyBook,
  anySettings,
  anyWindow,
  bookOf,
  layoutOf,
  measuresOf,
  open,
  pagesShown,
  PORTRAIT,
  SEEDED,
  spreadsOnwards,
  STRIP,
  WIDE,
} from './support';

const { tablet, phone } = WINDOWS;
const written = (viewpoint: Viewpoint) =>
  spreadsOnwards(viewpoint, 1)
    .map((pages) => pages.join('–'))
    .join(' ');
const allPages = (sizes) => sizes.map((_, index) => index + 1);

test.each([
  ['plain', {}, {}, '1 2–3 4–5 6–7 8–9 10'],
  ['adjusted', {}, { spreadAdjuster: true }, '1 2 3–4 5–6 7–8 9–10'],
  ['page 4 wide', { 4: WIDE }, {}, '1 2–3 4 5–6 7–8 9–10'],
  ['page 6 wide', { 6: WIDE }, {}, '1 2–3 4–5 6 7–8 9–10'],
  ['page 6 wide, adjusted', { 6: WIDE }, { spreadAdjuster: true }, '1 2 3–4 5 6 7 8–9 10'],
  ['page 3 a strip', { 3: STRIP }, {}, '1 2 3 4–5 6–7 8–9 10'],
  ['a wide cover', { 1: WIDE }, {}, '1 2–3 4–5 6–7 8–9 10'],
  ['single', {}, { layoutLandscape: 'single' }, '1 2 3 4 5 6 7 8 9 10'],
  ['scrolling down', {}, { axis: 'vertical', style: 'continuous' }, '1 2 3 4 5 6 7 8 9 10'],
])('the spreads of a book in landscape: %s', (_name, odd, settings, spreads) => {
  expect(written(open(bookOf(10, odd), tablet, settings))).toBe(spreads);
});

test('portrait has a layout of its own', () => {
  expect(written(open(bookOf(3), phone, { layoutLandscape: 'spread' }))).toBe('1 2 3');
  expect(written(open(bookOf(3), phone, { layoutPortrait: 'spread' }))).toBe('1 2–3');
});

test("the adjuster's blank comes before page 1 in either direction, and only in spreads", () => {
  const frames = (window, direction) =>
    open(bookOf(4), window, { spreadAdjuster: true, direction }).scene.current.frames.map(({ page }) => page);
  expect(frames(tablet, 'ltr')).toEqual([BLANK_PAGE, 1]);
  expect(frames(tablet, 'rtl')).toEqual([1, BLANK_PAGE]);
  expect(frames(phone, 'ltr')).toEqual([1]);
});

test('the adjuster changes the pair at page 40 although page 4 is wide', () => {
  const viewpoint = open(bookOf(60, { 4: WIDE }), tablet, {}, 40);
  expect(pagesShown(viewpoint)).toEqual([39, 40]);
  viewpoint.configure(layoutOf(60, tablet, { spreadAdjuster: true }));
  expect(pagesShown(viewpoint)).toEqual([40, 41]);
});

test('every page appears once and in order, in the same spreads both ways', () => {
  fc.assert(
    fc.property(anyBook, anyWindow, anySettings, (sizes, window, settings) => {
      const viewpoint = open(sizes, window, settings);
      const forwards = spreadsOnwards(viewpoint, 1);
      expect(forwards.flat()).toEqual(allPages(sizes));
      expect(spreadsOnwards(viewpoint, -1).reverse()).toEqual(forwards);
      const paired = forwards.filter((pages) => pages.length === 2).flat();
      expect(paired.filter((page) => standsAlone(sizes[page - 1]))).toEqual([]);
    }),
    SEEDED,
  );
});

test('no page is lost or repeated while sizes are learnt in any order, and what is shown stays', () => {
  const anyDiscoveries = fc.array(fc.nat(39), { minLength: 40, maxLength: 40 });
  fc.assert(
    fc.property(
      anyBook,
      anySettings,
      anyDiscoveries,
      fc.boolean(),
      (sizes, settings, discoveries, backwards) => {
        const known = sizes.map(() => undefined);
        const start = { page: backwards ? sizes.length : 1, offset: 0 };
        const viewpoint = new Viewpoint(layoutOf(sizes.length, tablet, settings), measuresOf(known), start);
        const learn = (pages: number[]) => {
          for (const page of pages) known[page - 1] = sizes[page - 1];
          viewpoint.remeasure(pages, false);
        };
        const seen = [];
        do {
          while (!viewpoint.scene.current.measured) learn(pagesShown(viewpoint));
          const shown = pagesShown(viewpoint);
          learn([(discoveries[seen.length] % sizes.length) + 1]);
          expect(pagesShown(viewpoint)).toEqual(shown);
          seen.push(shown);
        } while (viewpoint.arriveAt(viewpoint.scene.current.turn + (backwards ? -1 : 1)));
        expect((backwards ? seen.reverse() : seen).flat()).toEqual(allPages(sizes));
      },
    ),
    SEEDED,
  );
});

test('a book of 20,000 pages is laid out from as few pages as a short one', () => {
  const pagesConsulted = (pageCount: number) => {
    const sizeOf = jest.fn(() => PORTRAIT);
    const measures = { ...measuresOf([]), sizeOf };
    const viewpoint = new Viewpoint(layoutOf(pageCount, tablet), measures, {
      page: pageCount / 2,
      offset: 0,
    });
    viewpoint.goOn(1);
    viewpoint.goTo(pageCount - 20);
    return sizeOf.mock.calls.length;
  };
  expect(pagesConsulted(20_000)).toBe(pagesConsulted(100));
});
