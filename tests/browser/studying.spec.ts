import { fixture } from '../support/books';
import { longPdf } from '../support/pdfWriter';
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
