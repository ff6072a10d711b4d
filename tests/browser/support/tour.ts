import { expect, type Locator } from '@playwright/test';

import { fixture, QUIET_FERRY, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';

import type { App } from './app';

const LONG_NAME = `${'The Very Long Voyage of the Lighthouse Keeper, '.repeat(3)}Unabridged.cbz`;

type Visit = (screen: string) => Promise<void>;

/** Taps the dimmed area, or Close on a panel that leaves the screen in use. */
async function dismiss(app: App, sheet: Locator) {
  if ((await sheet.getAttribute('aria-modal')) !== 'true') return app.tap('Close');
  const { x, y } = await sheet.boundingBox();
  await app.finger.tap([x < 5 && y < 150 ? app.page.viewportSize().width - 3 : 3, 3]);
}

/** Opens a sheet, visits it and dismisses it, all by touch. */
async function visitSheet(app: App, visit: Visit, name: string, open: () => Promise<unknown>) {
  const { page } = app;
  const sheets = page.locator('[role=dialog], [role=alertdialog]');
  const before = await sheets.count();
  await open();
  await expect(sheets).toHaveCount(before + 1);
  await visit(name);
  await dismiss(app, sheets.last());
  await expect(sheets).toHaveCount(before);
}

async function findBook(app: App, title: string) {
  await app.page.getByTestId('library-search').fill(title);
  await expect(app.page.getByTestId('library-count')).toHaveText('1 book');
}

async function library(app: App, visit: Visit) {
  const { page } = app;
  const sheet = (name, open) => visitSheet(app, visit, name, open);
  await visit('empty library');
  const books = [SKY_HARBOR, VELVET_SIGNAL, { ...fixture('zip-stored'), name: LONG_NAME }];
  await app.import([...books, fixture('password-pdf')], '1 failed');
  await sheet('import failures', () => app.tap('Details'));
  await visit('library');
  await sheet('sort', () => app.tap('Sort'));
  await sheet('grid size', () => app.tap('Grid size'));
  if (await app.control('Side Menu').isVisible()) await sheet('side menu', () => app.tap('Side Menu'));
  await page.getByTestId('library-search').fill('no such book');
  await visit('no results');
  await findBook(app, 'Lighthouse');
  await sheet('book menu', () => app.holdCover());
  await sheet('delete', () => app.holdCover().then(() => app.tap('Delete')));

  await app.chooseFromMenu('Info/Edit');
  await visit('book detail');
  await sheet('cover', () => app.tap('Edit cover'));
  await app.press('Edit cover');
  await app.press(/^Crop by hand/);
  await expect(page.getByTestId('crop-area')).toBeVisible();
  await visit('crop');
  await dismiss(app, page.getByTestId('crop-sheet'));
  await expect(page.getByTestId('cover-sheet')).toBeVisible();
  await app.restart();

  await app.press('Select');
  await app.press('Select all');
  await visit('select');
  await app.press('Batch Edit');
  await visit('batch edit');
  await sheet('batch reader settings', () => app.tap(/^Reader settings/));
}

async function settings(app: App, visit: Visit) {
  await app.press('History');
  await visit('empty history');
  await app.press('Notes');
  await visit('empty notes');
  await app.press('Settings');
  await visit('settings');
  await app.press(/^Default reader settings/);
  await visit('default reader settings');
  await app.press('Back');
  await app.press(/^Extraction Rules/);
  await visit('rules');
  await visitSheet(app, visit, 'rule', () => app.tap('Add rule'));
  await app.press('Back');

  await app.press('Library');
  await app.offerFolder([VELVET_SIGNAL]);
  await app.press('Use cloud folder');
  await expect(app.cover('In the cloud')).toBeVisible();
  await app.page.evaluate(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await app.cover().click();
  await expect(app.page.getByText('Offline – download unavailable')).toBeVisible();
  await visit('offline book');
}

async function reader(app: App, visit: Visit) {
  const { page } = app;
  const panel = (name: string) =>
    visitSheet(app, visit, name, async () => {
      await app.showChrome();
      await page.getByTestId(name).tap();
    });
  await app.import([QUIET_FERRY, fixture('truncated-cbz')], '1 failed');
  await findBook(app, 'truncated');
  await app.cover().click();
  await expect(page.getByText("Can't open this file")).toBeVisible();
  await visit('unopenable book');
  await page.keyboard.press('Escape');

  await findBook(app, 'Quiet Ferry');
  await app.open();
  await app.showChrome();
  await page.getByTestId('reader-bookmark').click();
  await visit('reader');
  await visitSheet(app, visit, 'bookmark', () => app.tap('Add note'));
  for (const name of ['settings', 'thumbnails', 'toc', 'annotations', 'search'])
    await panel(`reader-${name}`);

  await page.keyboard.press('f');
  await page.getByTestId('book-search').fill('albatross');
  await expect(page.getByTestId('search-hit')).toHaveCount(4);
  await visit('search');
  await page.getByTestId('search-hit').first().click();
  await expect(page.getByTestId('match-mark').first()).toBeVisible();
  await visit('match');
  await page.reload();

  await app.closeBook();
  await app.press('History');
  await visit('history');
  await app.press('Notes');
  await visit('notes');
}

/** Each tour starts from a fresh install. Together they stop at every screen and sheet. */
export const TOURS = { library, settings, reader };
