import { fixture, QUIET_FERRY, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';
import { pagesInPicture, readPicture } from '@/tests/support/colors';
import { WINDOWS } from '@/tests/support/windows';

import { expect, test } from './support/test';

async function openAsRightToLeftSpread(app) {
  await app.resize(WINDOWS.phoneOnItsSide);
  await app.import([SKY_HARBOR]);
  await app.open();
  await app.setReader('direction-rtl', 'layoutLandscape-spread');
}

test('1. Empty library, import', async ({ app, page }) => {
  await expect(page.getByText('No books yet')).toBeVisible();
  await app.import([SKY_HARBOR, VELVET_SIGNAL, QUIET_FERRY], '3 imported');
  await expect(app.covers.getByTestId('cover-picture')).toHaveCount(3);

  await app.press('History');
  await app.press('Added');
  const rows = page.getByTestId('history-row');
  await expect(rows).toHaveCount(3);
  for (const title of ['Notes on Quiet Ferry', 'Sky Harbor', 'Velvet Signal']) {
    await expect(rows.filter({ hasText: title })).toBeVisible();
  }
});

test('2. Duplicate', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await app.import([VELVET_SIGNAL], '1 duplicate');
  await expect(page.getByTestId('library-count')).toHaveText('1 book');
  await expect(app.covers).toHaveCount(1);
});

test('3. Filename rule', async ({ app, page }) => {
  await app.import([SKY_HARBOR]);
  await app.chooseFromMenu('Info/Edit');
  await expect(page.getByTestId('field-author')).toHaveValue('Kim');
  await expect(page.getByTestId('field-title')).toHaveValue('Sky Harbor');
  await expect(page.getByTestId('field-volume')).toHaveValue('3');
});

test('4. RTL spread', async ({ app }) => {
  await openAsRightToLeftSpread(app);
  await app.expectPages(1);
  await app.tapPage('left');
  await app.expectPages(3, 2);
  await app.expectPixels(SKY_HARBOR, 2);
  await app.expectPixels(SKY_HARBOR, 3);
});

test('5. Spread adjuster', async ({ app, page }) => {
  await openAsRightToLeftSpread(app);
  await app.setReader('spreadAdjuster');
  await app.expectPages(1);
  await app.settle();
  const first = await page.getByTestId('page-1').boundingBox();
  const blank = await page.getByTestId('page-blank').boundingBox();
  expect(blank.x).toBeCloseTo(first.x + first.width, 0);
  expect([blank.y, blank.height]).toEqual([first.y, first.height]);
});

test('6. Highlight', async ({ app, page }) => {
  await app.import([QUIET_FERRY]);
  await app.open();
  // The search shows where the word is.
  await page.keyboard.press('f');
  await page.getByTestId('book-search').fill('kaleidoscope');
  await page.getByTestId('search-hit').click();
  await app.expectPages(6);
  await app.settle();
  const word = await page.getByTestId('match-mark').boundingBox();
  await app.press('End search');

  await page.mouse.move(word.x + word.width / 2, word.y + word.height / 2);
  await page.mouse.down();
  await expect(page.getByTestId('selection-mark')).toBeVisible();
  await page.mouse.up();
  await app.press('Highlight');
  await page.getByRole('textbox', { name: 'Note' }).fill('key');
  await app.press('Save');
  await expect(page.getByTestId('highlight-mark')).toBeVisible();

  await app.goToPage(1);
  await page.getByTestId('reader-annotations').click();
  await app.press(/^Highlights/);
  await expect(page.getByTestId('annotation-row')).toHaveText(/kaleidoscope.*key/);
  await page.getByTestId('annotation-row').click();
  await app.expectPages(6);
});

test('7. ISBN validation', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await app.chooseFromMenu('Info/Edit');
  await page.getByTestId('field-isbn').fill('9780000000001');
  await app.press('Save');
  await expect(page.getByText('Not a valid ISBN')).toBeVisible();

  await app.restart();
  await app.chooseFromMenu('Info/Edit');
  await expect(page.getByTestId('field-isbn')).toHaveValue('');
});

test('8. Batch edit', async ({ app, page }) => {
  await app.import(['zip-stored', 'zip-deflated', 'zip-junk', 'rar4-solid', 'pdf-no-info'].map(fixture));
  await app.press('Select');
  await app.press('Select all');
  await app.press('Batch Edit');
  await page.getByTestId('tag-input').fill('western');
  await app.press('Apply');
  await expect(app.toast).toContainText('5 books updated');

  await app.press('Side Menu');
  await app.press('western, 5 books');
  await app.press('Show 5 books');
  await expect(app.covers).toHaveCount(5);
});

test('9. Ghost and reattach', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  await app.goToPage(3);
  await page.getByTestId('reader-bookmark').click();
  await app.closeBook();

  await app.chooseFromMenu('Make Ghost');
  await page.getByTestId('dialog-confirm').click();
  await app.cover('Ghost').click();
  await expect(page.getByText('File not present – import or relink')).toBeVisible();
  await page.keyboard.press('Escape');

  await app.import([VELVET_SIGNAL]);
  await expect(app.covers).toHaveCount(1);
  await app.open();
  await app.expectPixels(VELVET_SIGNAL, 3);
  await app.showChrome();
  await page.getByTestId('reader-annotations').click();
  await expect(page.getByTestId('annotation-row')).toContainText('Page 3');
});

test('10. Offline cloud book', async ({ app, page, context }) => {
  await app.offerFolder([VELVET_SIGNAL]);
  await app.press('Use cloud folder');
  await expect(app.cover('In the cloud')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await app.cover().click();
  await expect(page.getByText('Offline – download unavailable')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.cover('In the cloud')).toBeVisible();
});

test('11. Share page', async ({ app, page }) => {
  await app.import([SKY_HARBOR]);
  await app.open();
  await app.goToPage(7);
  // A browser's share sheet is a download.
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Share page')]);
  expect(pagesInPicture(SKY_HARBOR, await readPicture(await download.path()))).toEqual([7]);
});

test('12. Resume', async ({ app }) => {
  await app.import([SKY_HARBOR]);
  await app.open();
  await app.goToPage(40);
  await app.closeBook();
  await app.restart();
  await app.open();
  await app.expectPages(40);
  await app.expectPixels(SKY_HARBOR, 40);
});
