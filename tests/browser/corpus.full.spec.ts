import { formatOfName } from '@/src/shared/fileName';
import { corpus, type TestBook } from '@/tests/support/books';
import {
  expectedFields,
  indicatorAt,
  LISTING_WINDOW,
  outlineLabels,
  pageOfHit,
  pagesToCheck,
  refusalOf,
} from '@/tests/support/expectedResults';

import type { App } from './support/app';
import { expect, test } from './support/test';

async function showPagesWhole({ page }: App) {
  await page.getByTestId('reader-settings').click();
  await page.getByTestId('splitWide').uncheck();
  await page.keyboard.press('Escape');
}

async function checkPages(app: App, book: TestBook) {
  const { colors, sizes, badPages = [] } = book.expected;
  for (const number of pagesToCheck(book)) {
    if (number > 1) await app.page.getByTestId('page-slider').fill(String(number));
    await expect(app.page.getByTestId('page-indicator')).toHaveText(indicatorAt(book, number));
    if (badPages.includes(number)) {
      await expect(app.page.getByTestId(`page-error-${number}`)).toBeInViewport();
      continue;
    }
    await app.expectPages(number);
    const frame = await app.page.getByTestId(`page-${number}`).boundingBox();
    if (sizes) {
      const [width, height] = sizes[number - 1];
      expect(Math.abs(frame.width - (frame.height * width) / height)).toBeLessThanOrEqual(1 + width / height);
    }
    if (!colors) continue;
    // The chrome would cover the probe of a page as tall as the window.
    const tall = frame.height > app.page.viewportSize().height * 0.7;
    if (tall && number > 1) await app.press('Stay here');
    if (tall) await app.tapPage('middle');
    await app.expectPixels(book, number);
    await app.showChrome();
  }
}

async function checkText({ page }: App, { expected: { outline = [], search = [] } }: TestBook) {
  const labels = (testId: string) =>
    page
      .getByTestId(testId)
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((row) => row.ariaLabel),
      );
  if (search.some(({ count }) => count > 10)) await page.setViewportSize(LISTING_WINDOW);
  await page.getByTestId('reader-toc').click();
  if (outline.length === 0) await expect(page.getByText('This PDF has no table of contents')).toBeVisible();
  await expect
    .poll(() => labels('toc-entry'))
    .toEqual(outlineLabels(outline).map((label) => expect.stringContaining(label)));
  await page.keyboard.press('Escape');

  await page.getByTestId('reader-search').click();
  for (const { query, pages, count } of search) {
    await page.getByTestId('book-search').fill('');
    await expect(page.getByText('Find a word or a phrase')).toBeVisible();
    await page.getByTestId('book-search').fill(query);
    if (count === 0) await expect(page.getByText(/No matches|no text to search/)).toBeVisible();
    else await expect(page.getByTestId('search-count')).toHaveText(new RegExp(`^${count} match(es)?$`));
    const hitPages = async () => (await labels('search-hit')).map((label) => pageOfHit(label));
    await expect.poll(async () => [...new Set(await hitPages())]).toEqual(pages);
  }
}

for (const book of corpus()) {
  test(`${book.name} (${book.kind})`, async ({ app, page }) => {
    const { opens, format, innerBooks } = book.expected;
    await app.import([book], opens ? `${innerBooks ?? 1} imported` : '1 failed');
    if (innerBooks) return;
    if (!opens) {
      // A file that is not even named like a book leaves no record.
      if (formatOfName(book.name)) {
        await app.cover().click();
        await expect(page.getByText("Can't open this file")).toBeVisible();
      } else await app.press('Details');
      await expect(page.getByText(refusalOf(book))).toBeVisible();
      return;
    }

    await app.chooseFromMenu('Info/Edit');
    for (const [field, value] of Object.entries(expectedFields(book))) {
      await expect.soft(page.getByTestId(`field-${field}`)).toHaveValue(value, { timeout: 2000 });
    }
    await app.press('Open');
    await app.expectPages(1);
    await app.showChrome();
    if (book.expected.sizes?.some((size) => size?.[0] > size?.[1])) await showPagesWhole(app);
    await checkPages(app, book);
    if (format === 'pdf') await checkText(app, book);
  });
}
