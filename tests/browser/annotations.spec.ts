import { QUIET_FERRY, VELVET_SIGNAL } from '@/tests/support/books';
import { lines, writePdf } from '@/tests/support/pdfWriter';
import { WINDOWS } from '@/tests/support/windows';

import { expect, test } from './support/test';
import { writtenBook } from './support/writtenBook';
import { frame, pinch } from './viewerHands';

/** Red words on white pages, so that their ink can be told from any mark. */
function redBook(pages) {
  const inRed = pages.map(({ words, entries }) => ({ content: `1 0 0 rg ${lines(...words)}`, entries }));
  return writtenBook('Red words.pdf', writePdf(inRed));
}

/** The window's rectangle around the pixels that pass a test. */
async function areaOf(app, passes) {
  const picture = await app.picture();
  const { width, height } = app.page.viewportSize();
  const area = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2) {
      if (!passes(...Buffer.from(picture.colorAt(x / width, y / height).slice(1), 'hex'))) continue;
      Object.assign(area, { left: Math.min(area.left, x), right: Math.max(area.right, x) });
      Object.assign(area, { top: Math.min(area.top, y), bottom: y });
    }
  }
  return area;
}

const isRed = (red, green, blue) => red > 200 && green < 180 && blue < 120;
const isYellow = (red, green, blue) => red > 240 && green > 225 && blue < 190;

/** A finger or the mouse. */
async function pointerOf(page, kind: 'finger' | 'mouse') {
  const touch = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) => touch.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { down, move, up } = {
    finger: {
      down: (x, y) => send('touchStart', { x, y }),
      move: (x, y) => send('touchMove', { x, y }),
      up: () => send('touchEnd'),
    },
    mouse: {
      down: (x, y) => page.mouse.move(x, y).then(() => page.mouse.down()),
      move: (x, y) => page.mouse.move(x, y),
      up: () => page.mouse.up(),
    },
  }[kind];
  return {
    async select(x, y) {
      await down(x, y);
      await expect(page.getByTestId('selection-mark')).toBeVisible();
      await up();
    },
    async dragHandle(end, byX, byY) {
      const [x, y] = centre(await page.getByTestId(`selection-${end}`).boundingBox());
      await down(x, y);
      for (const part of [0.25, 0.5, 0.75, 1]) await move(x + part * byX, y + part * byY);
      await up();
    },
  };
}

const centre = ({ x, y, width, height }): [number, number] => [x + width / 2, y + height / 2];

async function expectHighlightOnInk(app) {
  await expect(async () => {
    const [ink, mark] = [await areaOf(app, isRed), await areaOf(app, isYellow)];
    const slack = 0.5 * Math.min(ink.right - ink.left, ink.bottom - ink.top);
    const margins = [
      ink.left - mark.left,
      ink.top - mark.top,
      mark.right - ink.right,
      mark.bottom - ink.bottom,
    ];
    expect(margins.filter((margin) => !(margin >= -2 && margin <= slack))).toEqual([]);
  }).toPass({ timeout: 20_000 });
}

for (const [kind, entries] of [
  ['rotated', '/Rotate 90'],
  ['cropped', '/CropBox[20 150 220 390]'],
]) {
  test(`a highlight stays on its word on a ${kind} page`, async ({ app, page }) => {
    await app.import([redBook([{ words: ['Happy'], entries }])]);
    await app.open();
    await app.settle();
    const ink = await areaOf(app, isRed);
    const word: [number, number] = [(ink.left + ink.right) / 2, (ink.top + ink.bottom) / 2];
    await (await pointerOf(page, 'finger')).select(...word);
    await app.screenshots(`selection-${kind}`);
    await app.press('Highlight');
    await app.press('Save');
    await expectHighlightOnInk(app);

    await pinch(page, word, 30, 100);
    await expect.poll(async () => (await frame(page, 1).boundingBox()).width).toBeGreaterThan(480);
    await expectHighlightOnInk(app);
    await app.resize(WINDOWS.tablet);
    await expectHighlightOnInk(app);
  });
}

for (const kind of ['finger', 'mouse'] as const) {
  test(`a ${kind} extends a selection by its handles, and Copy takes its words`, async ({
    app,
    page,
    context,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.import([redBook([{ words: ['one two a four', 'five six'] }, { words: ['seven'] }])]);
    await app.open();
    await app.settle();
    const box = await frame(page, 1).boundingBox();
    const scale = box.width / 300;
    const pointer = await pointerOf(page, kind);
    await pointer.select(box.x + 122 * scale, box.y + 54 * scale);
    await pointer.dragHandle('start', -41 * scale, 0);
    await pointer.dragHandle('end', 0, 26 * scale);
    await expect(page.getByTestId('selection-mark')).toHaveCount(2);

    await app.press('Copy');
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('two a four five six');
    await app.expectPages(1);
  });
}

test('highlights and bookmarks are edited, deleted, listed and kept', async ({ app, page }) => {
  await app.import([redBook([{ words: ['first'] }, { words: ['Lantern light'] }])]);
  await app.open();
  await page.keyboard.press('b');
  await app.press('Add note');
  await page.getByLabel('Title', { exact: true }).fill('x'.repeat(101));
  await expect(page.getByText('Keep it to 100 characters.')).toBeVisible();
  await page.getByLabel('Title', { exact: true }).fill('<b>Start</b>');
  await app.screenshots('bookmark-editor');
  await app.press('Save');

  await page.keyboard.press('ArrowRight');
  await app.expectPages(2);
  await app.settle();
  const box = await frame(page, 2).boundingBox();
  await (await pointerOf(page, 'mouse')).select(box.x + box.width * 0.25, box.y + box.height * 0.135);
  await app.press('Highlight');
  await app.press('Save');
  await page.mouse.click(...centre(await page.getByTestId('highlight-mark').boundingBox()));
  await app.press('Green');
  await page.getByLabel('Note', { exact: true }).fill('key');
  await app.screenshots('highlight-editor');
  await app.press('Save');
  await app.closeBook();

  await app.restart();
  await app.press('Notes');
  const row = page.getByTestId('annotation-row').filter({ visible: true });
  await expect(row).toHaveAccessibleName('Page 1, <b>Start</b>');
  await expect(page.getByTestId('notes-book')).toContainText('Red words');
  await app.press('Highlights');
  await expect(row).toHaveAccessibleName('Page 2, Lantern, key');
  await app.screenshots('notes');
  await app.press('Edit highlight');
  await expect(app.control('Green')).toBeChecked();
  await app.press('Delete');
  await expect(page.getByText('No highlights yet')).toBeVisible();
  await app.press('Undo');
  await row.click();
  await app.expectPages(2);
  await expect(page.getByTestId('highlight-mark')).toBeVisible();
});

test('the contents mark the current section, and search walks through its matches', async ({ app, page }) => {
  const { outline, search } = QUIET_FERRY.expected;
  await app.import([QUIET_FERRY]);
  await app.open();
  await app.showChrome();
  await page.getByTestId('reader-toc').click();
  const entries = page.getByTestId('toc-entry');
  await expect(entries).toHaveText(outline.map((entry) => `${entry.title}${entry.page}`));
  await entries.nth(4).click();
  await app.expectPages(outline[4].page);
  await page.getByTestId('reader-toc').click();
  await expect(entries.nth(4)).toHaveAccessibleName(/current section/);
  await app.screenshots('contents');
  await page.keyboard.press('Escape');

  await page.keyboard.press('f');
  const { query, pages, count } = search.find((wanted) => wanted.count > 1);
  await page.getByTestId('book-search').fill(query.toUpperCase());
  await expect(page.getByTestId('search-hit')).toHaveCount(count);
  await app.screenshots('search');
  await page.getByTestId('book-search').press('Enter');
  await app.expectPages(pages[0]);
  await expect(frame(page, pages[0])).toBeVisible();
  await expect(page.getByTestId('match-mark').first()).toBeVisible();
  await app.press('Previous match');
  await app.expectPages(pages.at(-1));
  await expect(page.getByTestId('match-position')).toHaveText(`${count} of ${count}`);
  await app.screenshots('match');
  await app.press('End search');
  await expect(page.getByTestId('match-mark')).toHaveCount(0);
});

test('books without text say so', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL, redBook([{ words: [] }])]);
  await app.open('Red words');
  await page.keyboard.press('f');
  await page.getByTestId('book-search').fill('ferry');
  await expect(page.getByText('This PDF has no text to search')).toBeVisible();
  await page.keyboard.press('Escape');
  await app.closeBook();
  await app.open('Velvet Signal');
  await page.keyboard.press('f');
  await expect(page.getByText('Not available for image books')).toBeVisible();
});

test("a bookmark's title holds 100 characters and its note 2,000", async ({ app, page }) => {
  const editor = page.getByTestId('annotation-editor');
  const write = async (extra: number) => {
    await editor.getByLabel('Title').fill('t'.repeat(100 + extra));
    await editor.getByLabel('Note').fill('n'.repeat(2000 + extra));
    await app.press('Save');
  };
  await app.import([QUIET_FERRY]);
  await app.open();
  await page.keyboard.press('b');
  await app.press('Add note');
  await write(1);
  await expect(editor).toContainText(/Keep it to 100 characters.*Keep it to 2,000 characters/);
  await write(0);
  await expect(editor).toHaveCount(0);
});

test('the Notes tab opens a book at the highlight itself, on a page larger than the window', async ({
  app,
  page,
}) => {
  await app.import([redBook([{ words: [...Array(11).fill(''), 'Deep'] }])]);
  await app.open();
  const ink = await areaOf(app, isRed);
  await (await pointerOf(page, 'mouse')).select((ink.left + ink.right) / 2, (ink.top + ink.bottom) / 2);
  await app.press('Highlight');
  await app.press('Save');
  await app.setReader('sizing-fitWidth');
  await app.closeBook();

  await app.resize(WINDOWS.phoneOnItsSide);
  await app.press('Notes');
  await page.getByTestId('annotation-row').click();
  await expect(page.getByTestId('highlight-mark')).toBeInViewport({ ratio: 1 });
});
