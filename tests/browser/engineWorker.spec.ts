import { fixture } from '@/tests/support/books';
import { longPdf } from '@/tests/support/pdfWriter';

import { expect, test } from './support/test';
import { writtenBook } from './support/writtenBook';

const SOLID = fixture('rar5-solid');

test('reading goes on after the worker fails and after the cache is purged', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.Worker = new Proxy(Worker, { construct: (Real, args) => (window.lastWorker = new Real(...args)) });
  });
  await app.restart();
  await app.import([SOLID]);
  await app.open();
  await app.expectPixels(SOLID, 1);

  const [failing] = page.workers();
  await Promise.all([
    failing.waitForEvent('close'),
    // What a script error in the worker looks like from the app.
    page.evaluate(() => window.lastWorker.dispatchEvent(new ErrorEvent('error'))),
  ]);
  await page.keyboard.press('End');
  await app.expectPixels(SOLID, 9);

  await app.closeBook();
  await app.restart();
  await expect(() =>
    page.evaluate(async () =>
      (await navigator.storage.getDirectory()).removeEntry('cache', { recursive: true }),
    ),
  ).toPass();
  await app.open();
  await app.expectPixels(SOLID, 9);
  await page.keyboard.press('Home');
  await app.expectPixels(SOLID, 1);
});

for (const workers of ['allowed', 'refused']) {
  test(`a long PDF is searched when text workers are ${workers}`, async ({ app, page }) => {
    const book = writtenBook('Long.pdf', longPdf());
    await app.import([book]);
    await app.open();
    const [engine] = page.workers();
    await engine.evaluate((refused) => {
      const Real = Worker;
      globalThis.answers = 0;
      globalThis.Worker = function (url) {
        const worker = new Real(refused ? URL.createObjectURL(new Blob(['not a script'])) : url);
        worker.addEventListener(
          'message',
          ({ data }) => (globalThis.answers += typeof data.body === 'string'),
        );
        return worker;
      };
    }, workers === 'refused');
    await page.keyboard.press('f');
    await page.getByTestId('book-search').fill('lighthouse');
    await expect(page.getByTestId('search-count')).toHaveText('9 matches');
    expect(await engine.evaluate(() => globalThis.answers)).toBe(workers === 'refused' ? 0 : 90);
    await page.getByTestId('search-hit').nth(2).click();
    await app.expectPages(30);
    await expect(page.getByTestId('match-mark')).toBeVisible();
  });
}
