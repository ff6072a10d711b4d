import type { Page } from '@playwright/test';

import { WINDOWS } from '@/tests/support/windows';

import { bookCalled, booksFromAToZ } from '../support/records';
import { launchWith } from './storedLibrary';
import { expect, test } from './support/test';

/** The titles in the highest row of which at least half shows. */
function topRow(page: Page) {
  return page.getByTestId('book-grid').evaluate((grid) => {
    const edge = grid.getBoundingClientRect().top;
    const covers = [...grid.querySelectorAll('[data-testid=book-cover]')]
      .map((cover) => ({ title: cover.ariaLabel.split(',')[0], box: cover.getBoundingClientRect() }))
      .filter(({ box }) => box.top + box.height / 2 > edge)
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left);
    return covers.filter(({ box }) => box.top === covers[0].box.top).map(({ title }) => title);
  });
}

const expectAtTop = (page: Page, title: string) => expect.poll(() => topRow(page)).toContain(title);
const label = (page: Page, letter: string) =>
  page.getByTestId('index-labels').getByText(letter, { exact: true });

test('a large library mounts few covers, and the index labels answer a tap and a drag', async ({
  app,
  page,
}) => {
  await launchWith(app, booksFromAToZ(100));
  await expect(page.getByTestId('library-count')).toHaveText('2,600 books');
  await label(page, 'T').click();
  await expectAtTop(page, 'T 1');
  expect(await app.covers.count()).toBeLessThan(60);

  await label(page, 'C').hover();
  await page.mouse.down();
  await expectAtTop(page, 'C 1');
  const { x, y } = await label(page, 'M').boundingBox();
  await page.mouse.move(x + 10, y + 6, { steps: 10 });
  await expectAtTop(page, 'M 1');
  await page.mouse.up();

  await page.getByTestId('library-search').press('1');
  await expectAtTop(page, 'A 1');
  await page.keyboard.type('0');
  await expectAtTop(page, 'A 10');
});

test('the place survives a visit to a book, and a resize made meanwhile', async ({ app, page }) => {
  await launchWith(app, booksFromAToZ(40));
  await label(page, 'M').click();
  await expectAtTop(page, 'M 1');
  await page.getByTestId('book-grid').evaluate((grid) => grid.scrollBy(0, 37));
  await app.settle();
  const before = await app.cover('M 5,').boundingBox();

  await app.cover('M 5,').click();
  await expect(page.getByText('File not present')).toBeVisible();
  await app.settle();
  expect(await page.getByTestId('book-cover').count()).toBeLessThan(60);
  await page.keyboard.press('Escape');
  await expect.poll(() => app.cover('M 5,').boundingBox()).toEqual(before);

  await app.cover('M 5,').click();
  await expect(page.getByText('File not present')).toBeVisible();
  await app.resize(WINDOWS.phoneOnItsSide);
  await page.keyboard.press('Escape');
  await expectAtTop(page, 'M 1');
});

test('resizing keeps the cover size, the first cover, the selection and the open sheet', async ({
  app,
  page,
}) => {
  await launchWith(app, booksFromAToZ(40));
  await app.press('Grid size');
  await page.getByRole('slider', { name: 'Columns' }).press('ArrowRight');
  await expect.poll(() => topRow(page)).toHaveLength(4);
  await page.keyboard.press('Escape');
  await label(page, 'N').click();
  await expectAtTop(page, 'N 1');
  const { width } = await app.cover('N 1,').boundingBox();
  await app.press('Select');
  await app.cover('N 2,').click();
  await app.press('Side Menu');

  for (const size of [...Object.values(WINDOWS), WINDOWS.phone]) {
    await app.resize(size);
    await expectAtTop(page, 'N 1');
    expect(Math.abs((await app.cover('N 1,').boundingBox()).width - width)).toBeLessThan(width * 0.15);
    await expect(app.cover('N 2,')).toBeChecked();
    await expect(page.getByTestId('side-menu')).toBeVisible();
  }
  expect(await topRow(page)).toHaveLength(4);

  await app.restart();
  await expect.poll(() => topRow(page)).toHaveLength(4);
});

test('the sort is remembered, and the Navigator jumps within genre sections', async ({ app, page }) => {
  const books = booksFromAToZ(12).map((book) => ({
    ...book,
    author: [`${book.title[0]}. Ash`],
    genre: book.title < 'N' ? 'Noir' : 'Art',
  }));
  await page.setViewportSize(WINDOWS.tablet);
  await launchWith(app, [...books, bookCalled('Loose')], { appSettings: { genreSections: true } });
  await expect(page.getByRole('heading', { name: 'Art' })).toBeInViewport();
  await app.press('Sort');
  await page.getByTestId('sort-author').click();
  await page.getByTestId('sort-descending').click();
  await expectAtTop(page, 'Z 1');

  await app.restart();
  await expectAtTop(page, 'Z 1');
  await app.press('Navigator');
  await app.press('M. Ash, 12 books');
  await expectAtTop(page, 'M 1');
  await expect(page.getByRole('heading', { name: 'Noir' }).first()).toBeInViewport();
  await label(page, 'F').click();
  await expectAtTop(page, 'F 1');
});

test("a cover's menu opens by right click, long press and keyboard, without opening the book", async ({
  app,
  page,
}) => {
  await launchWith(app, booksFromAToZ(1));
  const menu = page.getByTestId('book-menu');
  const ways = [
    () => app.cover().click({ button: 'right' }),
    async () => {
      await app.cover().hover();
      await page.mouse.down();
      await expect(menu).toBeVisible();
      await page.mouse.up();
    },
    () => app.cover().press('ContextMenu'),
  ];
  for (const open of ways) {
    await open();
    await app.settle();
    await expect(menu).toContainText('Info/Edit');
    await page.keyboard.press('Escape');
    await expect(menu).toHaveCount(0);
  }
  await expect(app.cover()).toBeFocused();
});
