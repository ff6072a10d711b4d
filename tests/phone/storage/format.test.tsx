import fs from 'node:fs';
import path from 'node:path';

import { DEFAULT_RULES } from '@/src/features/metadata/domain/rules';
import { allRows } from '@/src/infrastructure/store/table';
import { QUIET_FERRY } from '@/tests/support/books';

import { FORMAT_1_FILES, FORMAT_1_VALUES } from '../../support/format1';
import { device, eventually, labelOf, phone } from '../support/phone';

const installFiles = () =>
  fs.cpSync(FORMAT_1_FILES, path.join(device.disk.documents, 'library'), { recursive: true });

function expectEveryValue(state) {
  const rows = (slice, field) => allRows(state[slice]).sort((a, b) => (a[field] < b[field] ? -1 : 1));
  const [tower, ferry, , delta] = rows('books', 'title').map(({ id }) => id);
  expect(rows('books', 'title')).toMatchObject([
    { title: 'Ghost Tower', storageState: 'ghost', pageCount: 6 },
    {
      title: 'Notes on Quiet Ferry',
      author: ['Hollow Writers Guild'],
      status: 'reading',
      lastPage: 3,
      storageState: 'local',
    },
    {
      title: 'Opal Orchard',
      cloudPath: 'Maps/Downloaded Bridge.pdf',
      storageState: 'local',
      importedDirectly: false,
    },
    {
      title: 'Paper Delta',
      author: ['Kim'],
      genre: 'Adventure',
      publisher: 'Harbor Press',
      publishedDate: '2021-03',
      isbn: '9780306406157',
      series: 'Paper Delta',
      volume: 2,
      chapter: null,
      tags: ['western'],
      editedFields: ['series', 'genre', 'publisher', 'publishedDate', 'isbn', 'tags'],
    },
    { title: 'Remote Orchard', storageState: 'cloudOnly' },
  ]);
  expect(rows('bookmarks', 'page')).toMatchObject([
    { bookId: delta, page: 1, note: '海 “é”' },
    { bookId: tower, page: 2, title: 'The stairs', note: 'Kept without the file' },
  ]);
  expect(rows('highlights', 'page')).toMatchObject([
    {
      bookId: ferry,
      page: 3,
      note: 'key',
      text: 'Quiet Ferry',
      color: '#ffd60a',
      rects: [[0.1, 0.2, 0.3, 0.02]],
    },
  ]);
  expect(rows('readerSettings', 'direction')).toMatchObject([
    { bookId: ferry, direction: 'ltr', chosen: [] },
    {
      bookId: delta,
      direction: 'rtl',
      layoutLandscape: 'spread',
      filters: { gamma: 1.2 },
      chosen: ['direction', 'layoutLandscape', 'filters'],
    },
  ]);
  expect(rows('cloudClaims', 'path')).toMatchObject([{ path: 'Deleted Valley.pdf' }]);
  expect(state).toMatchObject({
    appSettings: { theme: 'dark', genreSections: true, syncEnabled: true, cacheLimitMB: 500 },
    cloud: { folder: { name: 'Books' } },
    history: { opened: [{ bookId: ferry }], added: { length: 5 } },
  });
  expect(state.rules.list.map(({ pattern }) => pattern)).toEqual([
    '{publisher} _ {title}',
    ...DEFAULT_RULES.map(({ pattern }) => pattern),
  ]);
}

test('a library of format 1 opens whole, with its covers and its reading place', async () => {
  installFiles();
  for (const [key, text] of FORMAT_1_VALUES) device.values.set(key, text);
  await phone.launch();
  expectEveryValue(phone.store.getState());
  expect(phone.store.getState().storageStatus.repair).toBeNull();

  await eventually(() =>
    expect(
      phone
        .covers()
        .map((cover) => [labelOf(cover).split(',')[0], phone.imageFiles(cover).filter(fs.existsSync).length])
        .sort(),
    ).toEqual([
      ['Ghost Tower', 1],
      ['Notes on Quiet Ferry', 1],
      ['Opal Orchard', 1],
      ['Paper Delta', 1],
      ['Remote Orchard', 0],
    ]),
  );
  await phone.open('Quiet Ferry');
  await phone.expectPixels(QUIET_FERRY, 3);
});

test('a snapshot of format 1 restores that library', async () => {
  installFiles();
  const { openStore } = require('@/src/infrastructure/store/persistence');
  const store = await openStore(require('@/app/rootReducer').storeDefinition);
  expectEveryValue(store.getState());
});
