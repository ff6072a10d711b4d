import { fixture } from '@/tests/support/books';

import { expect, test } from './support/test';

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
