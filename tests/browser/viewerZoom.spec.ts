import { zipSync } from 'fflate';
import sharp from 'sharp';

import { fixture, QUIET_FERRY, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';
import { colorDistance } from '@/tests/support/colors';
import { WINDOWS } from '@/tests/support/windows';

import { PICTURES } from './support/app';
import { expect, test } from './support/test';
import { writtenBook } from './support/writtenBook';
import { drag, dragAndHold, expectLook, frame, lookOf, pinch, pointUnder, pressTimes } from './viewerHands';

const STYLES = ['scroll', 'continuous', 'stack', 'crossfade', 'zoomFade', 'instant'];
const { width, height } = WINDOWS.phone;
const MIDDLE: [number, number] = [width / 2, height / 2];

test('a double tap zooms and a drag then pans, in every style', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  for (const style of STYLES) {
    await app.setReader(`style-${style}`);
    await page.mouse.dblclick(...MIDDLE);
    await expectLook(page, 1, { width: 2.5 * width, x: -0.75 * width });
    await dragAndHold(page, [100, 400], [250, 400]);
    await expectLook(page, 1, { x: 150 - 0.75 * width });
    await page.mouse.move(300, 400, { steps: 4 });
    await page.mouse.up();
    await page.mouse.wheel(-500, 0);
    await expectLook(page, 1, { x: 0 });
    await page.mouse.dblclick(...MIDDLE);
    await expectLook(page, 1, { width, x: 0 });
  }
});

test('a pinch or a pan never turns; a fresh drag from the edge does, and ends the zoom', async ({
  app,
  page,
}) => {
  await app.import([QUIET_FERRY]);
  await app.open();
  await pinch(page, MIDDLE, 120, 300);
  await app.settle();
  const zoomed = await lookOf(page, 1);
  expect(zoomed.width).toBeGreaterThan(1.5 * width);
  expect((await pointUnder(page, 1, MIDDLE)).x).toBeCloseTo(0.5, 1);

  await drag(page, [385, 400], [5, 400]);
  await expectLook(page, 1, { x: width - zoomed.width });
  await app.expectPages(1);

  await drag(page, [330, 400], [60, 400]);
  await expectLook(page, 2, { x: 0, width });
  await page.keyboard.press('ArrowLeft');
  await expectLook(page, 1, { x: 0, width });
});

test('control and the wheel zoom at the pointer, and a zoomed PDF is drawn again sharp', async ({
  app,
  page,
}) => {
  await app.import([QUIET_FERRY]);
  await app.open();
  const before = await pointUnder(page, 1, [100, 300]);
  await page.mouse.move(100, 300);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -280);
  await page.keyboard.up('Control');
  await expectLook(page, 1, { width: 4 * width });
  expect(await pointUnder(page, 1, [100, 300])).toEqual({
    x: expect.closeTo(before.x, 2),
    y: expect.closeTo(before.y, 2),
  });
  const pixelsPerPoint = () =>
    frame(page, 1)
      .locator(PICTURES)
      .last()
      .evaluate((image) => (image.naturalWidth ?? image.width) / image.getBoundingClientRect().width);
  await expect.poll(pixelsPerPoint).toBeGreaterThan(0.99);
});

test('a page larger than the window starts where reading starts', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  const pageWidth = height / 1.5;
  await app.setReader('sizing-fitHeight');
  await expectLook(page, 1, { x: 0, y: 0, width: pageWidth, height });
  await app.setReader('direction-rtl');
  await expectLook(page, 1, { x: width - pageWidth });

  await app.setReader('sizing-fitWidth', 'layoutLandscape-single');
  await app.resize(WINDOWS.tablet);
  await expectLook(page, 1, { x: 0, y: 0, width: 1024, height: 1536 });
  await pressTimes(page, 'Space', 2);
  await expectLook(page, 1, { y: 768 - 1536 });
  await page.keyboard.press('Space');
  await expectLook(page, 2, { x: 0, y: 0 });
});

for (const style of STYLES) {
  test(`ten resizes from page 7 end on page 7 in ${style}`, async ({ app, page }) => {
    await app.import([SKY_HARBOR]);
    await app.open();
    await app.setReader(`style-${style}`);
    await pressTimes(page, 'ArrowRight', 6);
    await app.expectPages(7);
    for (const size of ['tablet', 'overlay', 'phoneOnItsSide', 'halfSplit', 'largeTablet']) {
      await page.setViewportSize(WINDOWS[size]);
      await expect.poll(() => app.visiblePages()).toContain(7);
      await page.setViewportSize(WINDOWS.phone);
      await expectLook(page, 7, { x: 0, width, height: 1.5 * width });
    }
    await app.expectPages(7);
    await app.expectPixels(SKY_HARBOR, 7);
  });
}

test('a resize in mid-swipe leaves the page whole, and one under zoom keeps its focus', async ({
  app,
  page,
}) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  await dragAndHold(page, [300, 400], [130, 400]);
  await expectLook(page, 1, { x: -170 });
  await app.resize(WINDOWS.overlay);
  await page.mouse.move(20, 400);
  await page.mouse.up();
  await app.settle();
  await expectLook(page, 1, { x: 0, width: 320, height: 480 });

  await page.mouse.dblclick(130, 330);
  await expectLook(page, 1, { width: 800 });
  await app.settle();
  const focus = await pointUnder(page, 1, [160, 350]);
  await app.resize(WINDOWS.twoThirdsSplit);
  expect(await pointUnder(page, 1, [347, 512])).toEqual({
    x: expect.closeTo(focus.x, 2),
    y: expect.closeTo(focus.y, 2),
  });
});

for (const style of ['scroll', 'continuous']) {
  test(`the place in a strip survives rotating and reopening in ${style}`, async ({ app, page }) => {
    const book = fixture('shape-webtoon');
    const stripHeight = 25 * width;
    const gone = async () => (await pointUnder(page, 2, [0, 0])).y;
    await app.import([book]);
    await app.open();
    await app.setReader('axis-vertical', `style-${style}`, 'sizing-fitWidth');
    await app.goToPage(2);
    await expectLook(page, 2, { y: 0, width, height: stripHeight });
    await page.mouse.move(...MIDDLE);
    await page.mouse.wheel(0, 0.6 * stripHeight);
    await expect.poll(gone).toBeCloseTo(0.6, 2);
    await app.settle();
    expect(await frame(page, 2).locator(PICTURES).count()).toBeLessThan(6);

    await app.resize(WINDOWS.phoneOnItsSide);
    await expectLook(page, 2, { width: 844 });
    await expect.poll(gone).toBeCloseTo(0.6, 2);
    await app.closeBook();
    await app.open();
    await expect.poll(gone).toBeCloseTo(0.6, 2);
  });
}

for (const [format, background, shown] of [
  ['jpeg', '#3060c0', '#3060c0'],
  // Half transparent, on white paper.
  ['png', '#3060c080', '#97afdf'],
] as const) {
  test(`a large ${format} is decoded no smaller than it is shown, and in full under zoom`, async ({
    app,
    page,
  }) => {
    const create = { width: 2000, height: 3000, channels: 4, background } as const;
    await app.import([
      writtenBook(
        'Large.cbz',
        zipSync({ [`1.${format}`]: await sharp({ create }).toFormat(format).toBuffer() }),
      ),
    ]);
    await app.open();
    const decodedWidth = () =>
      frame(page, 1)
        .locator(PICTURES)
        .last()
        .evaluate((canvas) => canvas.width);
    expect(await decodedWidth()).toBe(500);
    await app.resize({ width: 900, height: 1350 });
    await expect.poll(decodedWidth).toBe(1000);
    await page.mouse.dblclick(450, 675);
    await expect.poll(decodedWidth).toBe(2000);
    expect(colorDistance((await app.picture()).colorAt(0.5, 0.5), shown)).toBeLessThan(6);
  });
}

test('while a window is dragged a PDF page scales, and is drawn again once at the end', async ({
  app,
  page,
}) => {
  await app.import([QUIET_FERRY]);
  await app.open();
  const widths = await frame(page, 1)
    .locator(PICTURES)
    .evaluateHandle((canvas) => {
      const seen = new Set();
      new MutationObserver(() => seen.add(canvas.width)).observe(canvas, { attributeFilter: ['width'] });
      return seen;
    });
  // The page's timers stand still meanwhile, so a slow machine makes no pause in the drag.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let width = 410; width <= 510; width += 20) {
    await page.setViewportSize({ width, height: 844 });
    await expect.poll(async () => (await frame(page, 1).boundingBox()).width).toBe(width);
    await page.clock.runFor(50);
  }
  await page.clock.resume();
  await expect.poll(() => widths.evaluate((seen) => [...seen])).toEqual([510]);
});
