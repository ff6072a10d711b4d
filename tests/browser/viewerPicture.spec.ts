import { zipSync } from 'fflate';
import sharp from 'sharp';

import { fixture, VELVET_SIGNAL } from '@/tests/support/books';
import { colorDistance } from '@/tests/support/colors';
import { WINDOWS } from '@/tests/support/windows';

import { PICTURES } from './support/app';
import { expect, test } from './support/test';
import { writtenBook } from './support/writtenBook';
import { expectLook, frame, lookOf } from './viewerHands';

/** A book of PNG pages, each drawn from the shapes of an SVG. */
async function drawnBook(pages: [width: number, height: number, shapes: string][]) {
  const entries = {};
  for (const [index, [width, height, shapes]] of pages.entries()) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
    entries[`${index + 1}.png`] = await sharp(Buffer.from(svg)).png().toBuffer();
  }
  return writtenBook('Drawn.cbz', zipSync(entries, { level: 0 }));
}

const filled = (color: string, width = '100%') => `<rect width="${width}" height="100%" fill="${color}"/>`;

function expectColor(app, [x, y]: number[], wanted: string, element?) {
  return expect(async () => {
    const color = (await app.picture(element)).colorAt(x, y);
    expect(colorDistance(color, wanted), `${color} is not ${wanted}`).toBeLessThanOrEqual(6);
  }).toPass({ timeout: 20_000 });
}

test('each filter shows on the page while the settings are open', async ({ app, page }) => {
  await app.import([await drawnBook([[390, 585, filled('#808080') + filled('#a06040', '195')]])]);
  await app.resize({ width: 390 + 2 * 380, height: 585 });
  await app.open();
  await app.showChrome();
  await page.getByTestId('reader-settings').click();
  await page.getByTestId('more-settings').click();
  const slide = (name: string, value: number) => page.getByRole('slider', { name }).fill(`${value}`);
  const left = async (x = 0.25) => (await app.picture(frame(page, 1))).colorAt(x, 0.5);
  const red = async (x?: number) => parseInt((await left(x)).slice(1, 3), 16);
  const untouched = () => expect.poll(left).toBe('#a06040');

  await untouched();
  await slide('Brightness', 0.4);
  await expectColor(app, [0.25, 0.5], '#d39373', frame(page, 1));
  await slide('Brightness', 0);
  await slide('Contrast', 2);
  await expectColor(app, [0.25, 0.5], '#c04000', frame(page, 1));
  await slide('Contrast', 1);
  await slide('Gamma', 2);
  await expectColor(app, [0.25, 0.5], '#ca9c80', frame(page, 1));
  await slide('Gamma', 1);
  await untouched();

  await page.getByRole('switch', { name: 'Grayscale' }).click();
  await expectColor(app, [0.25, 0.5], '#6d6d6d', frame(page, 1));
  // Sharpening lightens the lighter side of an edge, and leaves flat colour alone.
  await slide('Sharpen', 1);
  await expect.poll(() => red(195.5 / 390)).toBeGreaterThan(0x88);
  await expectColor(app, [0.75, 0.5], '#808080', frame(page, 1));
});

test('each background fills the room around the page, and Dynamic follows its edge', async ({
  app,
  page,
}) => {
  const framed = (color: string) =>
    filled(color) + '<rect x="40" y="40" width="320" height="520" fill="#fff"/>';
  await app.import([await drawnBook(['#204080', '#c02020'].map((color) => [400, 600, framed(color)]))]);
  await app.open();
  const margin = [0.5, 0.13];
  await expectColor(app, margin, '#000000');
  for (const [name, color] of Object.entries({ white: '#ffffff', sepia: '#f4ecd8', dynamic: '#204080' })) {
    await app.setReader(`background-${name}`);
    await expectColor(app, margin, color);
  }
  await page.keyboard.press('ArrowRight');
  await expectColor(app, margin, '#c02020');

  await page.getByTestId('reader-settings').click();
  await page.getByTestId('more-settings').click();
  await page.getByTestId('background-custom').click();
  await page.getByTestId('customColor').fill('2F8038');
  await page.keyboard.press('Escape');
  await expectColor(app, margin, '#2f8038');
});

for (const kind of ['trim-white', 'trim-paper-jpeg']) {
  test(`trimming removes the margins of ${kind}, and facing pages share a cut`, async ({ app, page }) => {
    const book = fixture(kind);
    const { trim, marginColor } = book.expected;
    await app.import([book]);
    await app.open();
    await app.setReader('trim');
    await expect.poll(async () => (await lookOf(page, 1)).height / 390).toBeCloseTo(trim[0].h / trim[0].w, 1);
    const picture = await app.picture(frame(page, 1));
    for (const x of [0.02, 0.98])
      expect(colorDistance(picture.colorAt(x, 0.5), marginColor)).toBeGreaterThan(20);

    await app.resize(WINDOWS.tablet);
    await page.keyboard.press('ArrowRight');
    const sharedHeight =
      Math.max(trim[1].y + trim[1].h, trim[2].y + trim[2].h) - Math.min(trim[1].y, trim[2].y);
    for (const number of [2, 3]) {
      await expect(async () => {
        const { width, height } = await lookOf(page, number);
        expect(width / height).toBeCloseTo(trim[number - 1].w / sharedHeight, 1.6);
      }).toPass({ timeout: 20_000 });
    }
  });
}

test('facing pages of unequal size share one height and touch at the gutter', async ({ app, page }) => {
  const sizes = [
    [400, 600],
    [1000, 1500],
    [1200, 1800],
  ];
  await app.import([await drawnBook(sizes.map(([width, height]) => [width, height, filled('#fff')]))]);
  await app.resize({ width: 1001, height: 700 });
  await app.open();
  await page.keyboard.press('ArrowRight');
  await expectLook(page, 2, { x: 34, height: 700 });
  await app.settle();
  const [left, right] = [await lookOf(page, 2), await lookOf(page, 3)];
  expect([right.x, right.y, right.height]).toEqual([left.x + left.width, left.y, left.height]);
});

test.describe('on a screen of 2.625 pixels to the point', () => {
  test.use({ deviceScaleFactor: 2.625, viewport: { width: 411, height: 800 } });

  test('a strip of 800 by 30,000 and its neighbours are sharp and seamless', async ({ app, page }) => {
    const edge = filled('#ff0000') + filled('#0000ff', '400');
    await app.import([
      await drawnBook([
        [800, 777, edge],
        [800, 30_000, edge],
        [800, 1333, edge],
      ]),
    ]);
    await app.open();
    await app.setReader('axis-vertical', 'style-continuous', 'background-white');
    await app.tapPage('middle');
    await expect(page.getByTestId('page-indicator')).toBeHidden();

    const expectWholeColumns = () =>
      expect(async () => {
        const picture = await app.picture();
        const strays = (x: number, color: string) =>
          Array.from({ length: picture.height - 1 }, (_, row) =>
            picture.colorAt(x, (row + 0.5) / picture.height),
          ).filter((found) => colorDistance(found, color) > 24);
        expect([...strays(0.495, '#0000ff'), ...strays(0.505, '#ff0000')].slice(0, 5)).toEqual([]);
      }).toPass({ timeout: 20_000 });

    await expectWholeColumns();
    for (const distance of [700.3, 7777, 100_000]) {
      await page.mouse.wheel(0, distance);
      await app.settle();
      await expectWholeColumns();
    }
    await app.expectPages(2, 3);
  });
});

test('a turn to a prefetched page shows no blank frame', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  await app.setReader('style-instant');
  const loaded = () =>
    app.reader
      .locator(PICTURES)
      .evaluateAll((all) => all.filter((picture) => picture.naturalWidth ?? picture.width).length);
  await expect.poll(loaded).toBe(3);
  await app.settle();
  const frames = await page.evaluateHandle((pictures) => {
    const shownByFrame: number[] = [];
    const inWindow = (image: Element) => Math.abs(image.getBoundingClientRect().x) < 1;
    const look = () => {
      const shown = [...document.querySelector('[data-testid=reader]').querySelectorAll(pictures)].filter(
        (image) =>
          (image.naturalWidth ?? image.width) &&
          image.checkVisibility({ opacityProperty: true }) &&
          inWindow(image),
      );
      shownByFrame.push(shown.length);
      requestAnimationFrame(look);
    };
    look();
    return shownByFrame;
  }, PICTURES);
  await page.keyboard.press('ArrowRight');
  await app.expectPages(2);
  await app.settle();
  expect(new Set(await frames.jsonValue())).toEqual(new Set([1]));
});
