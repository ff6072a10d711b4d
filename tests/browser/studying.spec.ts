import { readFileSync } from 'node:fs';

import { fixture, QUIET_FERRY } from '../support/books';
import { longPdf, writePdf } from '../support/pdfWriter';
import { WINDOWS } from '../support/windows';
import { expect, test } from './support/test';
import { writtenBook } from './support/writtenBook';
import { frame, lookOf } from './viewerHands';

test.use({ hasTouch: true });

test('a link leads to its page, and the way back outlasts closing the book', async ({ app, page }) => {
  const book = fixture('pdf-link');
  const { at, toPage } = book.expected.link;
  await app.import([book]);
  await app.open();
  for (const closing of [false, true]) {
    await app.settle();
    const { x, y, width, height } = await lookOf(page, 1);
    await app.finger.tap([x + at[0] * width, y + at[1] * height]);
    await app.expectPages(toPage);
    if (closing) await app.closeBook().then(() => app.open());
    else await app.screenshots('way back');
    await app.tap('Back to page 1');
    await app.expectPages(1);
  }
});

test('pages go by their printed numbers', async ({ app, page }) => {
  await app.import([fixture('pdf-page-labels')]);
  await app.open();
  await app.showChrome();
  await page.getByTestId('page-indicator').tap();
  await page.getByLabel('Page number').fill('40');
  await app.tap('Go');
  await expect(page.getByText('This book has no such page.')).toBeVisible();
  await app.screenshots('go to page');
  await page.getByLabel('Page number').fill('2');
  await app.tap('Go');
  await app.expectPages(5);
  await expect(app.control('Back to page i')).toBeVisible();
});

test('Night darkens the paper of every book, until it is turned off', async ({ app, page }) => {
  const paper = async () => parseInt((await app.picture(frame(page, 1))).colorAt(0.9, 0.5).slice(1, 3), 16);
  await app.import([3, 4].map((pages) => writtenBook(`Log ${pages}.pdf`, longPdf(pages))));
  await app.open('Log 3');
  await app.setReader('tone-night');
  await expect.poll(paper).toBeLessThan(40);
  await app.closeBook();
  await app.open('Log 4');
  await expect.poll(paper).toBeLessThan(40);
  await app.setReader('tone-normal');
  await expect.poll(paper).toBeGreaterThan(245);
});

test('a web address is shown before it opens, and a script is no link', async ({ app, page }) => {
  const link = (y, address) => `<</Subtype/Link/Rect[100 ${y} 200 ${y + 40}]/A<</S/URI/URI(${address})>>>>`;
  const entries = `/Annots[${link(280, 'https://example.org/tides')}${link(80, 'javascript:close')}]`;
  await app.import([writtenBook('Links.pdf', writePdf([{ entries }]))]);
  await app.open();
  await app.settle();
  const { y, height } = await lookOf(page, 1);
  await app.finger.tap([195, y + 0.25 * height]);
  await expect(page.getByTestId('dialog')).toContainText('https://example.org/tides');
  await app.tap('Cancel');
  await app.settle();
  await app.finger.tap([195, y + 0.75 * height]);
  await expect(page.getByTestId('page-indicator')).toBeVisible();
  expect(page.context().pages()).toHaveLength(1);
});

test('either page of a spread is bookmarked, and notes are searched and shared with their section', async ({
  app,
  page,
}) => {
  await app.resize(WINDOWS.tablet);
  await app.import([QUIET_FERRY]);
  await app.open();
  await app.goToPage(4);
  await page.getByTestId('reader-bookmark').tap();
  await app.tap('Page 5 instead');
  await app.closeBook();
  await app.tap('Notes');
  await expect(page.getByTestId('annotation-row')).toHaveAccessibleName(/^Page 5/);
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Share notes')]);
  const section = QUIET_FERRY.expected.outline.findLast((entry) => entry.page <= 5).title;
  expect(readFileSync(await download.path(), 'utf8').replaceAll('\\', '')).toContain(
    `## ${section}\n\n**Page 5**`,
  );
  await page.getByTestId('notes-search').fill('no such words');
  await expect(page.getByTestId('annotation-row')).toHaveCount(0);
});
