import fs from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

import { inReadingOrder } from '@/src/features/books/domain/series';

import { SKY_HARBOR, VELVET_SIGNAL } from '../support/books';
import { writeCollection } from '../support/collection';
import { device } from './support/device';
import { books, madeFile } from './support/library';
import { eventually, phone, screen } from './support/phone';

function shelvedSeries() {
  const { allSeries } = require('@/src/features/books/data/seriesIndex');
  const entries = allSeries(phone.store.getState().books).map((series) => [
    series.name,
    inReadingOrder(series).map(({ fileName }) => fileName),
  ]);
  return Object.fromEntries(entries);
}

test('one folder pick shelves a collection as its series, and a second copies only what is new', async () => {
  const { files, series } = await writeCollection(device.disk.newFolder());
  const folder = phone.offerFolder([...files, madeFile('Manga/notes.txt', 'Not a book')]);
  const originals = device.disk.list(folder);
  await phone.launch();
  await phone.press(phone.find('import-folder'));
  await eventually(
    () => expect(screen.getByTestId('toast')).toHaveTextContent(`${files.length} imported`),
    180_000,
  );
  expect(shelvedSeries()).toEqual(series);
  expect(device.disk.list(folder)).toEqual(originals);

  await phone.press('Show');
  await phone.press(/^Cloud Shepherd, series, 0 of \d+ read/);
  await phone.control('Edit all');
  await phone.press('Back');

  fs.copyFileSync(VELVET_SIGNAL.path, path.join(folder, 'New.cbz'));
  const copied = new Set();
  device.onAccess = ({ call, target }) =>
    void (target.startsWith(folder) && !/stat|list/.test(call) && copied.add(path.basename(target)));
  device.nextFolder = { path: folder };
  await phone.press(phone.find('library-import'));
  await phone.press(phone.find('import-folder'));
  await phone.expectToast(`1 imported, ${files.length} duplicates`);
  expect([...copied]).toEqual(['New.cbz']);
});

test('the cloud folder shelves it before any download', async () => {
  const { files, series } = await writeCollection(device.disk.newFolder());
  phone.offerFolder(files);
  await phone.launch();
  await phone.press('Use cloud folder');
  await phone.expectToast(`${files.length} books found`);
  expect(shelvedSeries()).toEqual(series);
});

test('an archive of books is imported as a folder', async () => {
  const entries = {
    '01.cbz': fs.readFileSync(VELVET_SIGNAL.path),
    '02.cbz': fs.readFileSync(SKY_HARBOR.path),
  };
  await phone.launch();
  await phone.import([madeFile('Heron Bay.zip', zipSync(entries))], /^2 imported$/);
  expect([shelvedSeries(), books().length]).toEqual([{ 'Heron Bay': ['01.cbz', '02.cbz'] }, 2]);
});
