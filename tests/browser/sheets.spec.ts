import { readFileSync } from 'node:fs';

import { unzipSync, zipSync } from 'fflate';

import { fixture, QUIET_FERRY, VELVET_SIGNAL } from '../support/books';
import { pagesInPicture } from '../support/colors';
import { booksFromAToZ } from '../support/records';
import { WINDOWS } from '../support/windows';
import { launchWith } from './storedLibrary';
import { expect, test } from './support/test';
import { writtenBook } from './support/writtenBook';

test.use({ hasTouch: true });

const overlaps = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

test('a held cover opens its menu, and lifting the finger presses nothing', async ({ app, page }) => {
  await launchWith(app, booksFromAToZ(1));
  for (const index of [6, 7, 8, 0]) {
    await app.holdCover(app.covers.nth(index));
    await app.settle();
    await expect(page.getByTestId('book-menu')).toBeVisible();
    await expect(page.getByTestId('dialog')).toHaveCount(0);
    await app.finger.tap([195, 20]);
    await expect(page.getByTestId('book-menu')).toHaveCount(0);
  }
});

test('a toast keeps clear of an open sheet in every window', async ({ app, page }) => {
  await app.import([fixture('truncated-cbz')], '1 failed');
  await app.holdCover();
  for (const size of [WINDOWS.phone, WINDOWS.overlay, WINDOWS.phoneOnItsSide, WINDOWS.tablet]) {
    await app.resize(size);
    const toast = await page.getByRole('status').boundingBox();
    expect(overlaps(toast, await page.getByTestId('book-menu').boundingBox())).toBe(false);
  }
});

test('beside a panel, the page, the slider, Bookmark and Next match all answer', async ({ app, page }) => {
  await app.resize({ width: 1180, height: 820 });
  await app.import([QUIET_FERRY]);
  await app.open();
  await app.showChrome();
  await page.getByTestId('reader-search').tap();
  await app.finger.tap([790, 400]);
  await app.expectPages(2, 3);
  await page.getByTestId('reader-share').tap();
  await app.finger.tap([400, 400]);
  await expect(page.getByRole('dialog', { name: 'Share page' })).toHaveCount(0);
  await page.getByTestId('page-slider').tap();
  await app.expectPages(6, 7);
  await page.getByTestId('book-search').fill('albatross');
  await page.getByTestId('search-hit').first().tap();
  await app.tap('Next match');
  await expect(page.getByTestId('match-position')).toHaveText('2 of 4');
  await page.getByTestId('reader-bookmark').tap();
  await expect(app.toast).toContainText('bookmarked');
});

test('the toast’s Add note keeps a saved title, and what another editor holds', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  await app.showChrome();
  await app.tap('Bookmark');
  await app.finger.tap([380, 400]);
  await app.tap('Bookmark');
  await app.tap('Edit bookmark');
  await page.getByLabel('Title').fill('Second');
  await app.tap('Save');
  await app.finger.tap([10, 400]);
  await app.tap('Edit bookmark');
  await page.getByLabel('Title').fill('First');
  await app.tap('Add note');
  await page.getByLabel('Note', { exact: true }).last().fill('For the second');
  await app.tap('Save');
  await app.tap('Save');
  await page.getByTestId('reader-annotations').tap();
  await expect(page.getByTestId('annotation-row')).toHaveText([/^FirstPage 1/, /^SecondFor the second/]);
});

for (const kind of ['pdf', 'jxl', 'heic']) {
  test(`Crop by hand shows page 1 of ${kind}`, async ({ app, page }) => {
    const book = fixture(kind === 'pdf' ? 'pdf-rotated' : 'image-all-formats');
    const name = book.expected.pages?.find((entry) => entry.endsWith(kind));
    const onePage = () =>
      writtenBook('one.cbz', zipSync({ [name]: unzipSync(readFileSync(book.path))[name] }));
    await app.import([name ? onePage() : book]);
    await app.holdCover();
    for (const label of ['Info/Edit', 'Edit cover', 'Crop by hand']) await app.tap(label);
    const area = page.getByTestId('crop-area');
    await expect
      .poll(async () => pagesInPicture(book, await app.picture(area)))
      .toContain(name ? book.expected.pages.indexOf(name) + 1 : 1);
  });
}
