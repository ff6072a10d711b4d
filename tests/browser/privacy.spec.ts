import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { fixture, QUIET_FERRY } from '@/tests/support/books';
import { MARKUP, writeMarkupBook } from '@/tests/support/markupBook';

import { expect, test } from './support/test';

test("importing and reading each format asks for nothing but the site's own files", async ({
  app,
  context,
  baseURL,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  app.page.on('websocket', (socket) => requests.push(socket.url()));
  await app.restart();
  await app.import([QUIET_FERRY, fixture('rar5-solid'), fixture('image-all-formats')]);
  for (const title of ['Quiet Ferry', 'rar5', 'formats']) {
    await app.open(title);
    await app.goToPage(7);
    await app.closeBook();
  }

  const isOwnFile = (request: string) =>
    request.startsWith(`GET ${baseURL}`) &&
    existsSync(path.join('dist', decodeURIComponent(request.slice(`GET ${baseURL}`.length))));
  expect(requests.filter(isOwnFile).length).toBeGreaterThan(0);
  expect(requests.filter((request) => !isOwnFile(request) && !request.startsWith('GET blob:'))).toEqual([]);
});

test('markup in a title, a note or an entry name stays text', async ({ app, page }, { outputDir }) => {
  mkdirSync(outputDir, { recursive: true });
  const book = writeMarkupBook(outputDir);
  await app.import([book]);
  await app.chooseFromMenu('Delete');
  await expect(page.getByTestId('dialog')).toContainText(`Delete “${MARKUP}”?`);
  await app.press('Cancel');

  await app.open();
  await app.expectPixels(book, 1);
  await page.keyboard.press('b');
  await app.press('Add note');
  await page.getByRole('textbox', { name: 'Note' }).fill(`Note: ${MARKUP}`);
  await app.press('Save');
  await app.closeBook();
  await app.press('Notes');
  await expect(page.getByTestId('annotation-row')).toContainText(`Note: ${MARKUP}`);
  // An element with this id would be a property of the window too.
  expect(await page.evaluate(() => 'injected' in window)).toBe(false);
});
