import { readdirSync } from 'node:fs';

import { ANDROID_BACKUP, QUIET_FERRY, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';

import { FORMAT_1_FILES, FORMAT_1_VALUES } from '../support/format1';
import { launchOn } from './storedLibrary';
import { App } from './support/app';
import { expect, test } from './support/test';

test('a second tab waits for the first, and cannot overwrite its library', async ({ app, context }) => {
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.page.getByText('Your library is open in another tab')).toBeVisible();
  await second.screenshots('second-tab');

  await app.import([VELVET_SIGNAL, QUIET_FERRY]);
  await app.page.close();
  await expect(second.covers).toHaveCount(2);
});

test('a failed read shows Retry and keeps the library', async ({ app, page }) => {
  await app.import([VELVET_SIGNAL]);
  await page.addInitScript(() => {
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = () => {
      IDBObjectStore.prototype.getAll = getAll;
      throw new DOMException('The disk did not answer', 'UnknownError');
    };
  });
  await page.reload();
  await expect(page.getByText("Can't read your library")).toBeVisible();
  await app.screenshots('read-failed');
  await app.press('Retry');
  await expect(app.covers).toHaveCount(1);
});

test('a failed write is shown, and saved by Retry', async ({ app, page }) => {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    globalThis.makeRoom = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = function (text, key) {
      if (key === 'appSettings/genreSections' && text === 'true')
        throw new DOMException('No room', 'QuotaExceededError');
      return put.call(this, text, key);
    };
  });
  await app.press('Settings');
  await app.press('Genre sections');
  const notice = page.getByTestId('storage-notice');
  await expect(notice).toContainText('out of storage');
  await app.screenshots('write-failed');

  // In one step, so that the automatic retry cannot take the button away first.
  await app.control('Retry').evaluate((button: HTMLElement) => (globalThis.makeRoom(), button.click()));
  await expect(notice).toHaveCount(0);
  await app.restart();
  await app.press('Settings');
  await expect(app.control('Genre sections')).toBeChecked();
});

test('a store that the browser emptied is restored from the snapshot, with a notice', async ({
  app,
  page,
}) => {
  await app.import([VELVET_SIGNAL]);
  await page.evaluate(() => dispatchEvent(new Event('pagehide')));
  const snapshots = () =>
    page.evaluate(async () => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('snapshots', { create: true });
      return Array.fromAsync(folder.keys());
    });
  await expect.poll(snapshots).toEqual(['1.json']);
  await page.addInitScript(() => void indexedDB.deleteDatabase('library'));
  await page.reload();

  await expect(app.cover('Velvet Signal')).toBeVisible();
  await expect(page.getByTestId('storage-notice')).toContainText('Your library was restored');
  await app.screenshots('restored');
  await app.press('Close');
  await expect(page.getByTestId('storage-notice')).toHaveCount(0);
});

test('a cloud book is found, downloaded on opening, and returned to the cloud', async ({
  app,
  page,
  context,
}) => {
  await app.offerFolder([{ ...VELVET_SIGNAL, name: `Noir/${VELVET_SIGNAL.name}` }]);
  await app.press('Use cloud folder');
  await expect(app.cover('In the cloud')).toBeVisible();

  await context.setOffline(true);
  await app.cover().click();
  await expect(page.getByText('Offline – download unavailable')).toBeVisible();
  await app.screenshots('offline');
  await context.setOffline(false);
  await app.press('Retry');
  await app.expectPixels(VELVET_SIGNAL, 1);
  await app.closeBook();

  await app.press('Settings');
  await app.control('Clear cache').scrollIntoViewIfNeeded();
  await app.screenshots('cloud-settings');
  await app.press('Clear cache');
  await page.getByTestId('dialog-confirm').click();
  await expect(app.toast).toHaveText('Cache cleared');
  await app.restart();
  await expect(app.cover('In the cloud')).toBeVisible();
});

test('a library of format 1 opens whole', async ({ app, page }) => {
  const files = readdirSync(FORMAT_1_FILES, { recursive: true }).filter((name) => /\.\w+$/.test(name));
  await launchOn(
    app,
    FORMAT_1_VALUES,
    files.map((name) => ({ name, path: `${FORMAT_1_FILES}/${name}` })),
  );
  await app.restart();
  await expect(page.getByTestId('library-count')).toHaveText('5 books');
  await page.getByTestId('continue-book').click();
  await app.expectPixels(QUIET_FERRY, 3);
  await app.closeBook();
  await app.press('Notes');
  await expect(page.getByText('Kept without the file')).toBeVisible();
});

test('a backup from Android restores, and so does the one that it is backed up to', async ({ app, page }) => {
  await app.pick([ANDROID_BACKUP], app.control('Restore a backup'));
  await page.getByTestId('dialog-confirm').click();
  await expect(app.toast).toHaveText('Backup restored: 2 books added');
  await expect(app.cover('My Harbor').locator('img')).toBeVisible();
  await app.import([SKY_HARBOR]);
  await expect(app.covers).toHaveCount(2);

  await app.press('Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('backup-export').click(),
  ]);
  await app.pick(
    [{ name: download.suggestedFilename(), path: await download.path() }],
    page.getByTestId('backup-restore'),
  );
  await expect(page.getByText(/2 books, 1 bookmark, 0 highlights and 2 covers/)).toBeVisible();
  await page.getByTestId('dialog-confirm').click();
  await expect(app.toast).toHaveText('Backup restored');
  await app.pick([SKY_HARBOR], page.getByTestId('backup-restore'));
  await expect(app.toast).toContainText('not a backup from this app');
});
