import { fixture, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';
import { WINDOWS } from '@/tests/support/windows';

import { PICTURES } from './support/app';
import { expect, test } from './support/test';
import { drag, dragAndHold, expectLook, frame, pressTimes } from './viewerHands';

const { width, height } = WINDOWS.phone;
/** A page of 2:3, shown whole on the phone. */
const AT_REST = { x: 0, y: (height - 1.5 * width) / 2, width, height: 1.5 * width, opacity: 1 };

const shifted = ([x, y], screens: number) => ({
  ...AT_REST,
  x: AT_REST.x + x * screens * width,
  y: AT_REST.y + y * screens * height,
});
const scaled = (scale: number) => ({
  x: (width * (1 - scale)) / 2,
  width: width * scale,
  height: AT_REST.height * scale,
});

/** The leaving and the arriving page, halfway through a turn towards `forward`. */
const HALFWAY = {
  scroll: (forward) => [shifted(forward, -0.5), shifted(forward, 0.5)],
  stack: (forward) => [shifted(forward, -0.5), AT_REST],
  crossfade: () => [{ ...AT_REST, opacity: 0.5 }, AT_REST],
  zoomFade: () => [{ ...scaled(1.125), opacity: 0.5 }, scaled(0.875)],
};

const WAYS = [
  { name: 'left to right', settings: ['direction-ltr'], forward: [1, 0] },
  { name: 'right to left', settings: ['direction-rtl'], forward: [-1, 0] },
  { name: 'downwards', settings: ['axis-vertical'], forward: [0, 1] },
];

function swipe([x, y]: number[], screens: number): [[number, number], [number, number]] {
  const at = (along: number): [number, number] => [width * (0.5 + x * along), height * (0.5 + y * along)];
  return [at(screens / 2), at(-screens / 2)];
}

for (const { name, settings, forward } of WAYS) {
  test(`each style follows a swipe ${name}, and looks like its name halfway`, async ({ app, page }) => {
    await app.import([VELVET_SIGNAL]);
    await app.open();
    let current = 1;
    for (const [style, halfway] of Object.entries(HALFWAY)) {
      await app.setReader(...settings, `style-${style}`);
      const [leaving, arriving] = halfway(forward);
      await dragAndHold(page, ...swipe(forward, 0.5));
      await expectLook(page, current, leaving);
      await expectLook(page, current + 1, arriving);
      await page.mouse.up();
      await expect(frame(page, current)).toHaveCount(0);
      await expectLook(page, ++current, AT_REST);
    }

    await app.setReader('style-instant');
    await dragAndHold(page, ...swipe(forward, 0.4));
    await app.settle();
    await expectLook(page, current, AT_REST);
    await app.expectPages(current);
    await page.mouse.up();
    await app.expectPages(++current);

    await app.setReader('style-continuous');
    const [x, y] = forward;
    const start = { ...AT_REST, y: y ? 0 : AT_REST.y };
    await dragAndHold(page, ...swipe(forward, 0.5));
    await expectLook(page, current, { ...start, x: (-x * width) / 2, y: start.y - (y * height) / 2 });
    await expectLook(page, current + 1, { x: (x * width) / 2, y: start.y + y * (start.height - height / 2) });
  });
}

test('only the page on screen is marked, and quick taps and keys lose no turn', async ({ app, page }) => {
  await app.import([SKY_HARBOR]);
  await app.open();
  await expect(page.getByTestId(/^page-\d+$/)).toHaveCount(1);

  await pressTimes(page, 'ArrowRight', 25);
  await page.mouse.click(width - 10, height / 2, { clickCount: 10 });
  await pressTimes(page, 'ArrowLeft', 3);
  await app.expectPages(33);
  await app.expectPixels(SKY_HARBOR, 33);
  await expect(page.getByTestId(/^page-\d+$/)).toHaveCount(1);
  expect(await app.reader.locator(PICTURES).count()).toBeLessThanOrEqual(4);
});

test('right to left, taps, swipes and arrows advance leftwards, and Space advances too', async ({
  app,
  page,
}) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  await app.setReader('direction-rtl');
  await app.tapPage('left');
  await app.expectPages(2);
  await drag(page, [60, 400], [330, 400]);
  await app.expectPages(3);
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Space');
  await page.keyboard.press('PageDown');
  await app.expectPages(6);
  await app.tapPage('right');
  await app.expectPages(5);
  await app.resize(WINDOWS.tablet);
  await app.expectPages(5, 4);
});

test('a swipe past either end of the book springs back', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  await drag(page, [60, 400], [330, 400]);
  await expectLook(page, 1, AT_REST);
  await page.keyboard.press('End');
  await app.expectPages(20);
  await drag(page, [330, 400], [60, 400]);
  await expectLook(page, 20, AT_REST);
});

test('a wide page stands alone both ways, and the adjuster shifts the pairs after it', async ({
  app,
  page,
}) => {
  await app.import([fixture('shape-double-page')]);
  await app.resize(WINDOWS.tablet);
  await app.open();
  const spreads = [[1], [2, 3], [4, 5], [6], [7, 8], [9, 10]];
  for (const pages of spreads.slice(1)) {
    await page.keyboard.press('ArrowRight');
    await app.expectPages(...pages);
  }
  await app.setReader('spreadAdjuster');
  for (const pages of [[8, 9], [7], [6], [5], [3, 4], [2], [1]]) {
    await app.expectPages(...pages);
    await page.keyboard.press('ArrowLeft');
  }
  await expect(page.getByTestId('page-blank')).toBeVisible();
});

test('one bad page fails alone, with its cause and Retry', async ({ app, page }) => {
  const book = fixture('bad-page-image');
  await app.import([book]);
  await app.open();
  await pressTimes(page, 'ArrowRight', 3);
  const failure = page.getByTestId('page-error-4');
  await expect(failure).toContainText('The picture is damaged');
  await app.screenshots('bad-page');
  await app.press('Retry');
  await expect(failure).toContainText("Can't show page 4");
  await app.tapPage('right');
  await app.expectPixels(book, 5);
  await expect(failure).toHaveCount(0);
  await expect(page.getByTestId('page-indicator')).toBeHidden();
});

test('nothing that the browser scrolls into view can shift the page', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  const pictures = app.reader.locator(PICTURES);
  await expect.poll(() => pictures.count()).toBeGreaterThan(1);
  await pictures.first().evaluate((neighbour) => neighbour.scrollIntoView());
  expect((await page.getByTestId('page-1').boundingBox()).x).toBe(0);
});

test('the wheel turns one page a notch, and scrolls a continuous book to its end', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 120);
  await app.expectPages(2);
  await page.mouse.wheel(0, -120);
  await app.expectPages(1);

  await app.setReader('axis-vertical', 'style-continuous');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 100);
  await expectLook(page, 1, { y: -100 });
  await page.mouse.wheel(0, 100_000);
  await expectLook(page, 20, { y: height - AT_REST.height });
  await expect(page.getByTestId('page-indicator')).toHaveText('20 / 20');
  await app.closeBook();
  await expect(app.cover()).toHaveAccessibleName(/finished/i);
});

test('Retry draws a page whose failure has passed', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    window.mend = () => void (Worker.prototype.postMessage = postMessage);
    Worker.prototype.postMessage = function askForNoPage(message) {
      postMessage.call(
        this,
        message.method === 'picture' ? { ...message, body: { ...message.body, page: 99 } } : message,
      );
    };
  });
  await app.cover().click();
  await expect(page.getByTestId('page-error-1')).toBeVisible();
  await page.evaluate(() => window.mend());
  await app.press('Retry');
  await app.expectPixels(VELVET_SIGNAL, 1);
});
