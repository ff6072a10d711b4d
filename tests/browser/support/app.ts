import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { TestBook } from '@/tests/support/books';
import { pagesInPicture, readPicture } from '@/tests/support/colors';
import type { WindowSize } from '@/tests/support/windows';

import { Finger } from './finger';
import { saveScreenshots } from './screenshots';

type BookFile = Pick<TestBook, 'name' | 'path'>;

/** A still page is shown on a canvas, and a GIF or a turned one as an image. */
export const PICTURES = 'img, canvas';

const EDGE_TAPS = { left: 0.05, middle: 0.5, right: 0.95 };

/** The web build, driven as a person would drive it. */
export class App {
  /** For tests that set `hasTouch`. */
  readonly finger: Finger;

  constructor(readonly page: Page) {
    this.finger = new Finger(page);
  }

  async launch() {
    await this.page.goto('/');
    await expect(this.page.getByTestId('import-button')).toBeVisible();
  }

  /** Leaves the foreground, lets the writes end, and loads the app again over the same storage. */
  async restart() {
    await this.page.evaluate(async () => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      Object.defineProperty(document, 'hidden', { value: true });
      document.dispatchEvent(new Event('visibilitychange'));
      await new Promise((resolve) => setTimeout(resolve));
      for (const { name } of await indexedDB.databases()) {
        await new Promise((resolve) => {
          indexedDB.open(name).onsuccess = ({ target: { result: database } }) => {
            // It can complete only after every write that began before it.
            database.transaction(database.objectStoreNames, 'readwrite').oncomplete = resolve;
          };
        });
      }
    });
    await this.page.reload();
    await expect(this.page.getByTestId('import-button').or(this.reader).first()).toBeAttached();
  }

  /** Presses a button that opens the file picker, and chooses the files. */
  async pick(books: BookFile[], button = this.page.getByTestId('import-button')) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    // Paths have no size limit, but cannot be renamed.
    const renamed = books.some((book) => book.name !== path.basename(book.path));
    await chooser.setFiles(
      renamed
        ? books.map((book) => ({ name: book.name, mimeType: '', buffer: readFileSync(book.path) }))
        : books.map((book) => book.path),
    );
  }

  /** Imports the books, and waits for the toast that counts them. */
  async import(books: BookFile[], toast: string | RegExp = `${books.length} imported`) {
    await this.pick(books);
    await expect(this.toast).toContainText(toast);
  }

  get toast() {
    return this.page.getByTestId('toast');
  }

  get reader() {
    return this.page.getByTestId('reader');
  }

  get covers() {
    return this.page.getByTestId('book-cover').filter({ visible: true });
  }

  /** The cover whose label holds this text, or the first one. */
  cover(title?: string) {
    return (title ? this.covers.and(this.page.getByLabel(title)) : this.covers).first();
  }

  /** A visible button, tab, menu item or other control, by its whole label. */
  control(label: string | RegExp) {
    const roles = ['button', 'tab', 'menuitem', 'radio', 'switch', 'checkbox', 'link'] as const;
    return roles
      .map((role) => this.page.getByRole(role, { name: label, exact: true }))
      .reduce((all, one) => all.or(one))
      .filter({ visible: true });
  }

  /** Presses the topmost control with this label. */
  async press(label: string | RegExp) {
    await this.control(label).last().click();
  }

  tap(label: string | RegExp) {
    return this.control(label).last().tap();
  }

  holdCover(cover = this.cover()) {
    return this.finger.hold(cover, this.page.getByTestId('book-menu'));
  }

  /** Opens a book, and waits until one of its pages is drawn. */
  async open(title?: string) {
    await this.cover(title).click();
    await expect(this.page.getByTestId(/^page-\d+$/).first()).toBeAttached();
  }

  async closeBook() {
    await this.showChrome();
    await this.press('Close book');
    await expect(this.reader).toHaveCount(0);
  }

  async tapPage(zone: keyof typeof EDGE_TAPS) {
    const { x, y, width, height } = await this.reader.boundingBox();
    await this.page.mouse.click(x + width * EDGE_TAPS[zone], y + height / 2);
  }

  async showChrome() {
    const indicator = this.page.getByTestId('page-indicator');
    if (!(await indicator.isVisible())) await this.tapPage('middle');
    await expect(indicator).toBeVisible();
  }

  /** Moves the page slider and lets go. */
  async goToPage(page: number) {
    await this.showChrome();
    await this.page.getByTestId('page-slider').fill(String(page));
    await expect.poll(() => this.visiblePages()).toContain(page);
  }

  /** Chooses an item in the first cover's menu. */
  async chooseFromMenu(item: string) {
    await this.cover().click({ button: 'right' });
    await this.press(item);
  }

  /** Makes the next folder picker grant a folder that holds these books. A test cannot drive the real one. */
  async offerFolder(books: BookFile[]) {
    await this.storeFiles(books.map((book) => ({ ...book, name: `Comics/${book.name}` })));
    await this.page.evaluate(() => {
      window.showDirectoryPicker = async () =>
        (await navigator.storage.getDirectory()).getDirectoryHandle('Comics');
    });
  }

  /** Writes files into the site's private file system. */
  async storeFiles(books: BookFile[]) {
    const contents = books.map((book) => ({ name: book.name, base64: readFileSync(book.path, 'base64') }));
    await this.page.evaluate(async (files) => {
      const folder = await navigator.storage.getDirectory();
      for (const { name, base64 } of files) {
        const names = name.split('/');
        let parent = folder;
        for (const each of names.slice(0, -1))
          parent = await parent.getDirectoryHandle(each, { create: true });
        const output = await (await parent.getFileHandle(names.at(-1), { create: true })).createWritable();
        const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        await output.write(bytes);
        await output.close();
      }
    }, contents);
  }

  /** Opens the book's settings, presses controls such as `direction-rtl` or `trim`, and closes them. */
  async setReader(...testIds: string[]) {
    await this.showChrome();
    await this.page.getByTestId('reader-settings').click();
    const fold = this.page.getByTestId('more-settings');
    await expect(fold).toBeVisible();
    for (const control of testIds.map((testId) => this.page.getByTestId(testId))) {
      if ((await control.count()) === 0) await fold.click();
      await control.click();
    }
    await this.page.keyboard.press('Escape');
    await expect(this.page.getByTestId(testIds[0])).toHaveCount(0);
  }

  /** The numbers of the drawn pages that lie in the window, from left to right and top to bottom. */
  visiblePages(): Promise<number[]> {
    return this.page.evaluate(() =>
      [...document.querySelectorAll('[data-testid^=page-]')]
        .filter((frame) => /^page-\d+$/.test(frame.dataset.testid))
        .filter((frame) => frame.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
        .map((frame) => ({ page: Number(frame.dataset.testid.slice(5)), box: frame.getBoundingClientRect() }))
        .filter(({ box }) => box.right > 1 && box.left < innerWidth - 1)
        .filter(({ box }) => box.bottom > 1 && box.top < innerHeight - 1)
        .sort((a, b) => a.box.left - b.box.left || a.box.top - b.box.top)
        .map(({ page }) => page),
    );
  }

  async expectPages(...pages: number[]) {
    await expect.poll(() => this.visiblePages()).toEqual(pages);
  }

  /** What is on screen within an element, or in the whole window. Nothing is scrolled to take it. */
  async picture(element?: Locator) {
    const screen = await readPicture(await this.page.screenshot());
    if (!element) return screen;
    const window = this.page.viewportSize();
    const box = await element.boundingBox();
    return {
      width: box.width,
      height: box.height,
      colorAt: (x: number, y: number) =>
        screen.colorAt((box.x + x * box.width) / window.width, (box.y + y * box.height) / window.height),
    };
  }

  /** Waits until the frame of this page holds that page's own pixels. */
  async expectPixels(book: TestBook, page: number) {
    const frame = this.page.getByTestId(`page-${page}`);
    const [across, down] = book.expected.probe;
    const probe = async () => {
      const { x, y, width, height } = await frame.boundingBox();
      const clip = { x: x + across * width, y: y + down * height, width: 1, height: 1 };
      return pagesInPicture(book, await readPicture(await this.page.screenshot({ clip })));
    };
    await expect(async () => expect(await probe()).toContain(page)).toPass({ timeout: 20_000 });
  }

  async resize(size: WindowSize) {
    await this.page.setViewportSize(size);
    await this.settle();
  }

  /** Waits until nothing on screen has moved or faded for a few frames. */
  async settle() {
    await this.page.evaluate(async () => {
      const STILL_FRAMES = 6;
      const layout = () =>
        [...document.body.querySelectorAll(':not([role=progressbar] *)')]
          .map((element) => JSON.stringify(element.getBoundingClientRect()) + element.style.opacity)
          .join();
      for (let still = 0, before = ''; still < STILL_FRAMES;) {
        await new Promise(requestAnimationFrame);
        const now = layout();
        // A CSS fade moves no box and changes no inline style. Spinners never end.
        const fading = document
          .getAnimations()
          .some(
            ({ playState, effect }) => playState === 'running' && effect.getTiming().iterations < Infinity,
          );
        still = now === before && !fading ? still + 1 : 0;
        before = now;
      }
    });
  }

  /** With SCREENSHOTS set to a folder, saves this screen there at four sizes, light and dark. */
  screenshots(name: string) {
    return saveScreenshots(this, name);
  }
}
