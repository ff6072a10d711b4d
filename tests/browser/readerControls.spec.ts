import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { fixture, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';
import { writeSparseZip } from '@/tests/support/sparseZip';
import { WINDOWS } from '@/tests/support/windows';

import { PICTURES } from './support/app';
import { expect, test } from './support/test';

test('keys read the book, leave a field alone, and Esc closes one thing at a time', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  for (const [key, shown] of [
    ['Space', 2],
    ['PageDown', 3],
    ['Shift+Space', 2],
    ['End', 20],
    ['ArrowLeft', 19],
    ['Home', 1],
  ]) {
    await page.keyboard.press(key);
    await app.expectPages(shown);
  }

  await page.keyboard.press('b');
  await app.press('Add note');
  await page.getByLabel('Note', { exact: true }).pressSequentially('b f');
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('b f');
  await app.press('Save');
  await page.keyboard.press('Space');
  await app.expectPages(2);

  await page.keyboard.press('f');
  await expect(page.getByText('Not available for image books')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.reader).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.reader).toHaveCount(0);
});

test('the slider previews the page while dragged, and runs leftwards in right to left', async ({
  app,
  page,
}) => {
  await app.import([SKY_HARBOR]);
  await app.open();
  await app.setReader('direction-rtl');
  const { x, y, width, height } = await page.getByTestId('page-slider').boundingBox();
  await page.mouse.move(x + width - 8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 5 });
  await expect(page.getByTestId('slider-preview')).toHaveText('Page 60');
  await expect(page.getByTestId('slider-preview').locator(PICTURES)).toBeVisible();
  await app.expectPages(1);

  await page.mouse.up();
  await app.expectPixels(SKY_HARBOR, 60);
  await expect(page.getByTestId('page-indicator')).toHaveText('60 / 60');
  await app.tapPage('right');
  await app.expectPages(59);
});

test('thumbnails open at the current page of a long book, draw only what shows, and list bookmarks', async ({
  app,
  page,
}) => {
  const last = 2000;
  const bytes = await sharp({ create: { width: 20, height: 30, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const book = { name: 'Long.cbz', path: test.info().outputPath('Long.cbz') };
  writeSparseZip(
    book.path,
    Array.from({ length: last }, (_, index) => ({ name: `${index}.png`, bytes })),
  );
  const thumbnails = page.getByTestId(/^thumbnail-\d+$/);
  await app.import([book]);
  await app.open();
  await page.keyboard.press('b');
  await page.keyboard.press('End');
  await app.showChrome();
  await page.getByTestId('reader-thumbnails').click();
  await expect(page.getByTestId(`thumbnail-${last}`).locator(PICTURES)).toBeInViewport();
  expect(await thumbnails.count()).toBeLessThan(60);

  await page.getByTestId('thumbnails-bookmarks').click();
  await expect(thumbnails).toHaveCount(1);
  await thumbnails.click();
  await app.expectPages(1);
});

test('an open panel survives a resize, and stands beside the page where there is room', async ({
  app,
  page,
}) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  await app.showChrome();
  await page.getByTestId('reader-settings').click();
  await page.getByTestId('more-settings').click();
  await page.getByTestId('background-custom').click();
  await page.getByTestId('customColor').fill('#12');

  await app.resize(WINDOWS.tablet);
  await expect(page.getByTestId('customColor')).toHaveValue('#12');
  const picture = await page.getByTestId('page-1').boundingBox();
  expect(picture.x + picture.width).toBeLessThanOrEqual((await page.getByRole('dialog').boundingBox()).x);
});

test('a reload returns to the open book and page', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await app.open();
  await page.keyboard.press('ArrowRight');
  await app.expectPages(2);
  await app.restart();
  await app.expectPixels(VELVET_SIGNAL, 2);
});

test('a file dropped anywhere is imported, and Share file downloads it under its name', async ({
  app,
  page,
}) => {
  const bytes = readFileSync(VELVET_SIGNAL.path);
  const dataTransfer = await page.evaluateHandle(
    (numbers) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(numbers)], '[Dropped] #1.cbz'));
      return transfer;
    },
    [...bytes],
  );
  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await expect(page.getByText('Drop to import')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(app.toast).toHaveText('1 imported');

  await app.cover().click({ button: 'right' });
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Share file')]);
  expect(download.suggestedFilename()).toBe('[Dropped] #1.cbz');
  expect(readFileSync(await download.path()).equals(bytes)).toBe(true);
});

test('a one-page book has its page number centred, and the pointer selects no label', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.import([fixture('single-page')]);
  await app.open();
  await app.showChrome();
  const indicator = page.getByTestId('page-indicator');
  await expect(indicator).toHaveText('1 / 1');
  const { x, width } = await indicator.boundingBox();
  expect(x + width / 2).toBeCloseTo(512, 0);

  await indicator.dblclick();
  expect(await page.evaluate(() => String(getSelection()))).toBe('');
});
