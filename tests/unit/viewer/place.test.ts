import fc from 'fast-check';

import { panned, visibleBox, zoomed } from '@/src/features/reader/domain/camera';
import { overlap } from '@/src/features/reader/domain/geometry';
import { pagePointAt } from '@/src/features/reader/domain/poses';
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
  SEEDED,
  STRIP,
} from './support';

const { phone, phoneOnItsSide, tablet } = WINDOWS;
const SCROLLING_DOWN = { axis: 'vertical', style: 'continuous' };

const pan = (viewpoint: Viewpoint, byY: number) =>
  viewpoint.lookFrom(panned(viewpoint.pose, 0, byY, viewpoint.scene.limits));
const under = (viewpoint: Viewpoint, x: number, y: number) =>
  pagePointAt(viewpoint.scene, viewpoint.pose, { x, y });

test('no resize or setting changes the place, and its page stays in view', () => {
  const anyChanges = fc.array(fc.tuple(anyWindow, anySettings), { minLength: 10, maxLength: 10 });
  fc.assert(
    fc.property(anyBook, anyChanges, fc.nat(40), fc.nat(90), (sizes, changes, page, percent) => {
      const viewpoint = open(sizes, phone, {}, page, percent / 100);
      const { place } = viewpoint;
      for (const [window, settings] of changes) {
        viewpoint.configure(layoutOf(sizes.length, window, settings));
        expect(viewpoint.place).toBe(place);
        expect(pagesShown(viewpoint)).toContain(place.page);
        expect(overlap(viewpoint.scene.current.box, visibleBox(viewpoint.pose, window))).not.toBeNull();
      }
    }),
    SEEDED,
  );
});

test.each([[{}], [SCROLLING_DOWN]])('60%% down a strip is still 60%% after rotating, with %j', (style) => {
  const settings = { ...style, sizing: 'fitWidth' };
  const viewpoint = open(bookOf(3, { 2: STRIP }), phone, settings, 2);
  pan(viewpoint, -0.6 * viewpoint.scene.current.box.height);
  expect(viewpoint.place).toEqual({ page: 2, offset: expect.closeTo(0.6, 3) });
  viewpoint.configure(layoutOf(3, phoneOnItsSide, settings));
  expect(under(viewpoint, 100, 0)).toMatchObject({ page: 2, y: expect.closeTo(0.6, 3) });
});

test('a zoom into the second page of a spread keeps its focus as a single page', () => {
  const viewpoint = open(bookOf(9), tablet, {}, 6);
  viewpoint.lookFrom(zoomed(viewpoint.pose, 4, { x: 800, y: 300 }, viewpoint.scene.limits));
  const { x, y } = under(viewpoint, 512, 384);
  viewpoint.configure(layoutOf(9, phone));
  expect(under(viewpoint, 195, 422)).toEqual({ page: 7, x: expect.closeTo(x), y: expect.closeTo(y) });
});

test('a swipe leaves the zoom, and starts at the top', () => {
  const viewpoint = open(bookOf(3), tablet, { layoutLandscape: 'single', sizing: 'fitWidth' }, 2, 0.5);
  viewpoint.lookFrom(zoomed(viewpoint.pose, 3, { x: 800, y: 300 }, viewpoint.scene.limits));
  viewpoint.arriveAt(viewpoint.scene.current.turn - 1);
  expect(viewpoint.pose.scale).toBe(1);
  expect(under(viewpoint, 0, 0)).toEqual({ page: 1, x: expect.closeTo(0), y: expect.closeTo(0) });
});

test('scrolling to the end reaches a last page too short to come to the top', () => {
  const viewpoint = open(bookOf(500, { 500: { width: 1000, height: 100 } }), phone, SCROLLING_DOWN);
  pan(viewpoint, -900_000);
  expect(viewpoint.place.page).toBe(500);
  expect(under(viewpoint, 100, 843)).toMatchObject({ page: 500, y: expect.closeTo(1, 1) });
});

test('learning that an earlier page is a strip does not move the scroll', () => {
  const sizes = bookOf(9).fill(undefined, 0, 4);
  const viewpoint = new Viewpoint(layoutOf(9, phone, SCROLLING_DOWN), measuresOf(sizes), {
    page: 5,
    offset: 0.3,
  });
  const before = under(viewpoint, 100, 100);
  sizes[3] = STRIP;
  viewpoint.remeasure([4], false);
  expect(under(viewpoint, 100, 100)).toEqual(before);
});

test('going to a spot brings it into view, also if the size of its page comes later', () => {
  const sizes = bookOf(30).fill(undefined, 10);
  const viewpoint = new Viewpoint(layoutOf(30, phone, { sizing: 'fitWidth' }), measuresOf(sizes), {
    page: 1,
    offset: 0,
  });
  viewpoint.goTo(
    { page: 20, offset: 0 },
    { rect: { x: 0.4, y: 0.7, w: 0.2, h: 0 }, covered: { top: 0, bottom: 0 } },
  );
  sizes[19] = STRIP;
  viewpoint.remeasure([20], false);
  expect(under(viewpoint, 195, 422)).toMatchObject({ page: 20, y: expect.closeTo(0.7) });
});
