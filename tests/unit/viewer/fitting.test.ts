import fc from 'fast-check';

import { fitSpread } from '@/src/features/reader/domain/fitting';
import { tapAction } from '@/src/features/reader/domain/tapZones';
import { releasedTurn, withinBook } from '@/src/features/reader/domain/turnStyles';
import { WINDOWS } from '@/tests/support/windows';

import {
  anyBook,
  anySettings,
  anyWindow,
  bookOf,
  layoutOf,
  measuresOf,
  open,
  SEEDED,
  STRIP,
} from './support';

const PIXEL_RATIO = 2.625;
const offPixel = (points: number) => Math.abs(points * PIXEL_RATIO - Math.round(points * PIXEL_RATIO));

test('pages keep their proportions, share a height, touch, and lie on device pixels', () => {
  fc.assert(
    fc.property(anyBook, anyWindow, anySettings, fc.nat(40), (sizes, window, settings, page) => {
      const { box, frames, sizing } = open(sizes, window, settings, page).scene.current;
      let edge = box.x;
      for (const frame of frames) {
        const size = sizes[Math.max(frame.page, 1) - 1];
        const ratio = size.width / size.height;
        expect(Math.abs(frame.box.width - frame.box.height * ratio)).toBeLessThan((1 + ratio) / PIXEL_RATIO);
        expect(frame.box).toMatchObject({ x: expect.closeTo(edge), y: box.y, height: box.height });
        expect(Math.max(...Object.values(frame.box).map(offPixel))).toBeLessThan(1e-6);
        edge += frame.box.width;
      }
      const [across, down] = [box.width - window.width, box.height - window.height];
      const misfit = { fitWidth: across, fitHeight: down, showAll: Math.max(across, down) }[sizing];
      expect(Math.abs(misfit)).toBeLessThan(1 / PIXEL_RATIO);
    }),
    SEEDED,
  );
});

test('in continuous scroll each page starts where the last one ended', () => {
  fc.assert(
    fc.property(anyBook, anyWindow, anySettings, fc.nat(40), (sizes, window, settings, page) => {
      const boxes = open(sizes, window, { ...settings, style: 'continuous' }, page).scene.leaves.map(
        ({ box }) => box,
      );
      const [start, length] = settings.axis === 'vertical' ? ['y', 'height'] : ['x', 'width'];
      if (settings.axis === 'horizontal' && settings.direction === 'rtl') boxes.reverse();
      boxes
        .slice(1)
        .forEach((box, index) =>
          expect(box[start]).toBeCloseTo(boxes[index][start] + boxes[index][length], 6),
        );
    }),
    SEEDED,
  );
});

test('a strip that is scrolled down fills the width even under Show all', () => {
  const width = (settings) => open([STRIP], WINDOWS.phone, settings).scene.current.box.width;
  expect(width({ axis: 'vertical', style: 'continuous' })).toBeCloseTo(390, 0);
  expect(width({})).toBeCloseTo(22.5, 0);
});

test('facing pages keep their own side cuts and share the top and bottom ones', () => {
  const contents = [undefined, { x: 0.1, y: 0.25, w: 0.8, h: 0.5 }, { x: 0.2, y: 0.125, w: 0.6, h: 0.5 }];
  const room = layoutOf(3, WINDOWS.tablet, { trim: true });
  const { frames } = fitSpread({ first: 2, last: 3, blank: false }, measuresOf(bookOf(3), contents), room);
  expect(frames.map(({ crop }) => crop)).toEqual([
    { x: 0.1, y: 0.125, w: 0.8, h: 0.625 },
    { x: 0.2, y: 0.125, w: 0.6, h: 0.625 },
  ]);
});

test.each([
  ['horizontal', 'ltr', 0.1, 0.5, -1],
  ['horizontal', 'ltr', 0.9, 0.1, 1],
  ['horizontal', 'rtl', 0.1, 0.5, 1],
  ['horizontal', 'rtl', 0.9, 0.5, -1],
  ['horizontal', 'ltr', 0.5, 0.9, 0],
  ['vertical', 'rtl', 0.1, 0.5, 1],
  ['vertical', 'rtl', 0.5, 0.9, 1],
  ['vertical', 'ltr', 0.5, 0.1, -1],
  ['vertical', 'ltr', 0.5, 0.5, 0],
])('a tap in a %s %s book at %d, %d', (axis, direction, x, y, step) => {
  const viewport = { width: 400, height: 800 };
  expect(tapAction({ x: x * 400, y: y * 800 }, { viewport, settings: { axis, direction } }).step).toBe(step);
});

test('a long drag or a flick turns; a nudge or a drag that is thrown back does not', () => {
  expect([releasedTurn(0.4, 0), releasedTurn(0.05, 2), releasedTurn(-0.4, 0)]).toEqual([1, 1, -1]);
  expect([releasedTurn(0.1, 0), releasedTurn(0.6, -5)]).toEqual([0, 0]);
});

test('a drag past the end of the book never comes near another turn', () => {
  fc.assert(
    fc.property(fc.double({ min: -9, max: 9, noNaN: true }), (position) => {
      expect(Math.abs(withinBook(position, 0, 0))).toBeLessThan(0.1);
    }),
    SEEDED,
  );
});
