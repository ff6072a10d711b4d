import fc from 'fast-check';

import { panned, visibleBox, zoomed } from '@/src/features/reader/domain/camera';
import { overlap } from '@/src/features/reader/domain/geometry';
import { pagePointAt } from '@/src/features/reader/domain/poses';
import { Reading } from '@/src/features/reader/domain/Reading';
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
  SEEDED,
  STRIP,
} from './support';

const { phone, phoneOnItsSide, tablet } = WINDOWS;
const SCROLLING_DOWN = { axis: 'vertical', style: 'continuous' };

const pan = (reading: Reading, byY: number) =>
  reading.lookFrom(panned(reading.pose, 0, byY, reading.scene.limits));
const under = (reading: Reading, x: number, y: number) => pagePointAt(reading.scene, reading.pose, { x, y });

test('no resize or setting changes the place, and its page stays in view', () => {
  const anyChanges = fc.array(fc.tuple(anyWindow, anySettings), { minLength: 10, maxLength: 10 });
  fc.assert(
    fc.property(anyBook, anyChanges, fc.nat(40), fc.nat(90), (sizes, changes, page, percent) => {
      const reading = open(sizes, phone, {}, page, percent / 100);
      const { place } = reading;
      for (const [window, settings] of changes) {
        reading.configure(layoutOf(sizes.length, window, settings));
        expect(reading.place).toBe(place);
        expect(pagesShown(reading)).toContain(place.page);
        expect(overlap(reading.scene.current.box, visibleBox(reading.pose, window))).not.toBeNull();
      }
    }),
    SEEDED,
  );
});

test('stepping reaches every page and the end of the book, with any settings', () => {
  fc.assert(
    fc.property(anyBook, anyWindow, anySettings, (sizes, window, settings) => {
      const reading = open(sizes, window, settings);
      const seen = new Set<number>();
      let steps = 0;
      do {
        const visible = visibleBox(reading.pose, window);
        const sheets = settings.style === 'continuous' ? reading.scene.sheets : [reading.scene.current];
        for (const { box, spread } of sheets) {
          // Only the way along the scroll counts: across it, a narrow page may lie beside the window.
          const band = settings.axis === 'vertical' ? { ...box, x: visible.x } : { ...box, y: visible.y };
          if (overlap(band, visible)) seen.add(spread.first).add(spread.last);
        }
      } while (reading.step(1) && ++steps < 10_000);
      expect(seen.size).toBe(sizes.length);
      expect(pagesShown(reading)).toContain(sizes.length);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test.each([[{}], [SCROLLING_DOWN]])('60%% down a strip is still 60%% after rotating, with %j', (style) => {
  const settings = { ...style, sizing: 'fitWidth' };
  const reading = open(bookOf(3, { 2: STRIP }), phone, settings, 2);
  pan(reading, -0.6 * reading.scene.current.box.height);
  expect(reading.place).toEqual({ page: 2, offset: expect.closeTo(0.6, 3) });
  reading.configure(layoutOf(3, phoneOnItsSide, settings));
  expect(under(reading, 100, 0)).toMatchObject({ page: 2, y: expect.closeTo(0.6, 3) });
});

test('a zoom into the second page of a spread keeps its focus as a single page', () => {
  const reading = open(bookOf(9), tablet, {}, 6);
  reading.lookFrom(zoomed(reading.pose, 4, { x: 800, y: 300 }, reading.scene.limits));
  const { x, y } = under(reading, 512, 384);
  reading.configure(layoutOf(9, phone));
  expect(under(reading, 195, 422)).toEqual({ page: 7, x: expect.closeTo(x), y: expect.closeTo(y) });
});

test('a turn leaves the zoom, and starts at the top', () => {
  const reading = open(bookOf(3), tablet, { layoutLandscape: 'single', sizing: 'fitWidth' }, 2, 0.5);
  reading.lookFrom(zoomed(reading.pose, 3, { x: 800, y: 300 }, reading.scene.limits));
  reading.turn(-1);
  expect(reading.pose.scale).toBe(1);
  expect(under(reading, 0, 0)).toEqual({ page: 1, x: expect.closeTo(0), y: expect.closeTo(0) });
});

test('scrolling to the end reaches a last page too short to come to the top', () => {
  const reading = open(bookOf(500, { 500: { width: 1000, height: 100 } }), phone, SCROLLING_DOWN);
  pan(reading, -900_000);
  expect(reading.place.page).toBe(500);
  expect(under(reading, 100, 843)).toMatchObject({ page: 500, y: expect.closeTo(1, 1) });
});

test('learning that an earlier page is a strip does not move the scroll', () => {
  const sizes = bookOf(9).fill(undefined, 0, 4);
  const reading = new Reading(layoutOf(9, phone, SCROLLING_DOWN), measuresOf(sizes), {
    page: 5,
    offset: 0.3,
  });
  const before = under(reading, 100, 100);
  sizes[3] = STRIP;
  reading.remeasure([4], false);
  expect(under(reading, 100, 100)).toEqual(before);
});

test('going to a spot brings it into view, also if the size of its page comes later', () => {
  const sizes = bookOf(30).fill(undefined, 10);
  const reading = new Reading(layoutOf(30, phone, { sizing: 'fitWidth' }), measuresOf(sizes), {
    page: 1,
    offset: 0,
  });
  reading.goTo(20, { x: 0.4, y: 0.7, w: 0.2, h: 0 });
  sizes[19] = STRIP;
  reading.remeasure([20], false);
  expect(under(reading, 195, 422)).toMatchObject({ page: 20, y: expect.closeTo(0.7) });
});
