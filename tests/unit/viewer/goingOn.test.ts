import fc from 'fast-check';

import { panned, visibleBox, zoomed } from '@/src/features/reader/domain/camera';
import { uncropped } from '@/src/features/reader/domain/fitting';
import { boxOf, centreOf, contains, grown, partOf } from '@/src/features/reader/domain/geometry';
import { pagePointAt } from '@/src/features/reader/domain/poses';
import { isContinuous, pageFrames } from '@/src/features/reader/domain/scene';
import { Viewpoint } from '@/src/features/reader/domain/Viewpoint';

import { WINDOWS } from '../../support/windows';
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
  WIDE,
} from './support';

const { phone, tablet } = WINDOWS;
const SAMPLES = [0.01, 0.25, 0.5, 0.75, 0.99];
const MOST_STEPS = 20_000;
const shortBook = anyBook.map((sizes) => sizes.slice(0, 6));
const anyReading = fc
  .tuple(anySettings, fc.boolean())
  .map(([settings, splitWide]) => ({ ...settings, splitWide }));

const standing = ({ scene, pose }) => ({ spread: scene.current.spread, pose });

function pointsInView({ scene, pose }) {
  const window = grown(visibleBox(pose, scene.room.viewport), 2, 2);
  return (isContinuous(scene.room) ? scene.leaves : [scene.current]).flatMap(pageFrames).flatMap((frame) =>
    SAMPLES.flatMap((x) => SAMPLES.map((y) => ({ x, y, w: 0, h: 0 })))
      .filter((point) =>
        [window, grown(frame.box, 1, 1)].every((box) => contains(box, partOf(uncropped(frame), point))),
      )
      .map(({ x, y }) => `${frame.page} ${x} ${y}`),
  );
}

test('going on shows all of every page and then ends, with any settings', () => {
  fc.assert(
    fc.property(shortBook, anyWindow, anyReading, (sizes, window, settings) => {
      const viewpoint = open(sizes, window, settings);
      const seen = new Set();
      let steps = 0;
      do pointsInView(viewpoint).forEach((point) => seen.add(point));
      while (viewpoint.goOn(1) && ++steps < MOST_STEPS);
      expect([seen.size, viewpoint.atEnd]).toEqual([sizes.length * SAMPLES.length ** 2, true]);
    }),
    SEEDED,
  );
});

test('going back retraces the same steps', () => {
  fc.assert(
    fc.property(shortBook, anyWindow, anyReading, (sizes, window, settings) => {
      const viewpoint = open(sizes, window, settings);
      const stops = [standing(viewpoint)];
      while (stops.length < 12 && viewpoint.goOn(1)) stops.push(standing(viewpoint));
      for (const stop of stops.reverse().slice(1)) {
        viewpoint.goOn(-1);
        expect(standing(viewpoint)).toEqual(stop);
      }
    }),
    SEEDED,
  );
});

test.each([
  ['ltr', [0, 0.5]],
  ['rtl', [0.5, 0]],
])('a split page is read half by half in %s, and is whole in landscape', (direction, starts) => {
  const settings = { direction, splitWide: true };
  const viewpoint = open(bookOf(3, { 2: WIDE }), phone, settings);
  const crop = () => viewpoint.scene.current.frames[0].crop;
  for (const x of starts) {
    viewpoint.goOn(1);
    expect([pagesShown(viewpoint), crop()]).toEqual([[2], { x, y: 0, w: 0.5, h: 1 }]);
  }
  viewpoint.configure(layoutOf(3, tablet, settings));
  expect(crop().w).toBe(1);
  viewpoint.configure(layoutOf(3, phone, settings));
  expect(crop().x).toBe(starts[1]);
});

test('panels are read one by one across pages, and the same one shows after a resize or a reopening', () => {
  const panels = [0.05, 0.55].flatMap((y) =>
    [0.05, 0.55].map((x) => ({ x, y, w: 0.4, h: 0.4, text: false })),
  );
  const at = (window, place) =>
    new Viewpoint(layoutOf(3, window, { byPanel: true }), measuresOf(bookOf(3), [], panels), place);
  const middle = ({ scene, pose }) => pagePointAt(scene, pose, centreOf(boxOf(scene.room.viewport)));
  const middleOf = (page, { x, y }) => ({ page, x: expect.closeTo(x + 0.2), y: expect.closeTo(y + 0.2) });

  const viewpoint = at(phone, { page: 1, offset: 0 });
  for (const [index, panel] of [...panels, ...panels.slice(0, 2)].entries()) {
    expect(middle(viewpoint)).toEqual(middleOf(index < 4 ? 1 : 2, panel));
    viewpoint.goOn(1);
  }
  viewpoint.configure(layoutOf(3, tablet, { byPanel: true }));
  expect(middle(viewpoint)).toEqual(middleOf(2, panels[2]));
  const reopened = at(phone, viewpoint.place);
  expect(middle(reopened)).toEqual(middleOf(2, panels[2]));
  [1, 2, 3].forEach(() => reopened.goOn(-1));
  expect(middle(reopened)).toEqual(middleOf(1, panels[3]));
});

test('after any zoom and drag, going on still shows all of the later pages', () => {
  const anyMove = fc.record({
    scale: fc.constantFrom(1, 1.7, 2.5),
    x: fc.integer({ min: -300, max: 300 }),
    y: fc.integer({ min: -300, max: 300 }),
  });
  fc.assert(
    fc.property(shortBook, anyWindow, anyReading, anyMove, (sizes, window, settings, { scale, x, y }) => {
      const viewpoint = open(sizes, window, settings);
      const { limits } = viewpoint.scene;
      viewpoint.lookFrom(panned(zoomed(viewpoint.pose, scale, { x: 100, y: 100 }, limits), x, y, limits));
      const { last } = viewpoint.scene.current.spread;
      const seen = new Set<string>();
      let steps = 0;
      do pointsInView(viewpoint).forEach((point) => seen.add(point));
      while (viewpoint.goOn(1) && ++steps < MOST_STEPS);
      expect([...seen].filter((point) => parseInt(point) > last).length).toBe(
        (sizes.length - last) * SAMPLES.length ** 2,
      );
    }),
    SEEDED,
  );
});
