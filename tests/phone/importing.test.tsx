import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { fixture, QUIET_FERRY, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';

import { bookNamed, books, madeFile } from './support/library';
import { device, eventually, phone, screen, within } from './support/phone';

const MANGA = fixture('comicinfo-manga-rtl');

const DAMAGED = fixture('truncated-pdf');
const directionOf = (book) =>
  require('@/src/features/books/data/readerSettingsSlice').selectReaderSettings(phone.store.getState(), book)
    .direction;
const makeGhost = ({ id }) =>
  phone.store.dispatch(require('@/src/features/books/data/removal').makeGhosts([id]));
const filesIn = (folder) => device.disk.list(path.join(device.disk.documents, 'library', folder));
const expectNoLeftovers = () => eventually(() => expect(filesIn('temporary')).toEqual([]));
const expectToast = (text) => phone.expectToast(new RegExp(`^${text}$`));

/** Holds back each native call that `matches` until the returned function is called. */
function holdBack(matches) {
  const gate = { reached: false, open: () => {} };
  const opened = new Promise((resolve) => (gate.open = resolve));
  device.onAccess = (access) => {
    if (!matches(access)) return undefined;
    gate.reached = true;
    return opened;
  };
  return gate;
}

test('a mixed batch is counted, described and stored, and its failures are listed with their causes', async () => {
  await phone.launch();
  const zipAsCbr = fixture('name-zip-as-cbr');
  const locked = fixture('password-pdf');
  await phone.pick([
    SKY_HARBOR,
    { ...SKY_HARBOR, name: 'Another name.cbz' },
    locked,
    MANGA,
    madeFile('notes.txt', 'Not a book'),
    { ...QUIET_FERRY, name: 'download' },
    fixture('zero-bytes'),
    zipAsCbr,
  ]);
  await expectToast('4 imported, 1 duplicate, 3 failed');

  await phone.press('Details');
  await phone.findText('3 files failed');
  const failure = (name) =>
    screen.getAllByTestId('import-failure').find((row) => within(row).queryByText(name));
  expect(failure(locked.name)).toHaveTextContent(/password.*Kept in the library/);
  expect(failure(fixture('zero-bytes').name)).toHaveTextContent(/is empty.*Kept in the library/);
  expect(failure('notes.txt')).toHaveTextContent(/not a PDF, ZIP or RAR.*Not added/);

  // No chance to save: whatever the toast has counted must be on disk already.
  phone.kill();
  await phone.launch();
  const bytes = fs.readFileSync(SKY_HARBOR.path);
  const fileHash = createHash('sha256')
    .update(bytes.subarray(0, 2 ** 20))
    .update(String(bytes.length))
    .digest('hex');
  expect(bookNamed(SKY_HARBOR)).toMatchObject({ title: 'Sky Harbor', volume: 3, pageCount: 60, fileHash });
  expect(bookNamed({ name: 'download' })).toMatchObject({ format: 'pdf', title: 'Notes on Quiet Ferry' });
  expect(bookNamed(zipAsCbr).format).toBe('cbz');
  expect(bookNamed(MANGA)).toMatchObject({ series: 'Amber Valley', volume: 35, publishedDate: '1991-10-16' });
  expect([MANGA, SKY_HARBOR].map(bookNamed).map(directionOf)).toEqual(['rtl', 'ltr']);
  expect(books()).toHaveLength(6);
  expect(filesIn('books')).toEqual(
    books()
      .map(({ id, format }) => `${id}.${format}`)
      .sort(),
  );
});

test('a file that does not fit fails alone and leaves no partial copy', async () => {
  await phone.launch();
  const large = madeFile('Large.cbz', Buffer.alloc(3_000_000));
  // On iOS a picked file is only moved, so these come the way of files that must be copied.
  const outside = (file) => ({
    ...file,
    size: null,
    disposable: false,
    source: device.handOver(file, device.disk.cache),
  });
  const { importFiles } = require('@/src/features/importing/data/importQueue');
  await phone.store.dispatch(importFiles([outside(VELVET_SIGNAL)]));
  device.disk.freeBytes = 1_000_000;
  expect(await phone.store.dispatch(importFiles([outside(large)]))).toMatchObject([
    { result: 'failed', cause: 'disk-full', bookId: null },
  ]);
  expect(filesIn('books').length).toBe(1);
  await expectNoLeftovers();

  const huge = { ...outside(large), name: 'Huge.pdf', size: 5 * 1024 ** 3 };
  expect(await phone.store.dispatch(importFiles([huge]))).toMatchObject([{ cause: 'pdf-too-large' }]);
});

test('a record that cannot be saved is not reported as imported', async () => {
  await phone.launch();
  device.onAccess = ({ store, kind }) => {
    if (store === 'values' && kind === 'write') throw new Error('database or disk is full');
  };
  await phone.pick([VELVET_SIGNAL]);
  await expectToast('1 failed');
  await phone.press('Details');
  await phone.findText(/the library could not be saved/);
});

test('Cancel stops the files that wait and keeps those that are in, while a newer request goes ahead', async () => {
  await phone.launch();
  const { importFiles } = require('@/src/features/importing/data/importQueue');
  const offered = (file) => ({
    ...file,
    size: null,
    disposable: true,
    source: device.handOver(file, device.disk.cache),
  });
  const fetches = [];
  const slow = (name) => ({ name, fetch: () => new Promise((resolve) => fetches.push(resolve)) });
  const batch = phone.store.dispatch(importFiles([offered(SKY_HARBOR), ...[...'abcdefgh'].map(slow)]));
  await phone.findText('Importing 2 of 9');
  await phone.cover('Sky Harbor');

  const newer = phone.store.dispatch(importFiles([offered(QUIET_FERRY)]));
  fetches[0](offered(VELVET_SIGNAL));
  expect(await newer).toMatchObject([{ result: 'imported' }]);

  await phone.press('Cancel import');
  await expectToast('3 imported, 7 cancelled');
  expect((await batch).filter(({ bookId }) => bookId)).toHaveLength(2);
  expect(screen.queryByTestId('import-progress')).toBeNull();
  expect(books().length).toBe(3);
  await expectNoLeftovers();
});

test('a book that was copied but not recorded comes back under its own name, with its metadata', async () => {
  await phone.launch();
  const gate = holdBack(
    ({ store, kind, target }) => store === 'values' && kind === 'write' && /books\//.test(target),
  );
  await phone.pick([MANGA]);
  await eventually(() => expect(gate.reached).toBe(true));
  phone.kill();
  device.onAccess = null;

  await phone.launch();
  await eventually(() =>
    expect(books()).toMatchObject([{ fileName: MANGA.name, series: 'Amber Valley', pageCount: 4 }]),
  );
});

test('a missing file is put back by importing it again under any name, and no refused copy stays', async () => {
  await phone.launch();
  await phone.import([SKY_HARBOR]);
  const before = bookNamed(SKY_HARBOR);
  const stored = path.join(device.disk.documents, 'library', before.localPath);
  fs.rmSync(stored);
  await phone.import([{ ...SKY_HARBOR, name: 'renamed.zip' }, SKY_HARBOR], '1 imported, 1 duplicate');
  await phone.import([SKY_HARBOR, madeFile('notes.txt', 'Not a book')], '1 duplicate, 1 failed');
  await expectNoLeftovers();
  expect(books()).toEqual([before]);
  expect(fs.readFileSync(stored).equals(fs.readFileSync(SKY_HARBOR.path))).toBe(true);
});

test('relinking refuses another book’s file, asks about a different one, and keeps the metadata', async () => {
  await phone.launch();
  await phone.import([SKY_HARBOR, VELVET_SIGNAL]);
  await makeGhost(bookNamed(SKY_HARBOR));
  await phone.press(phone.cover('Sky Harbor'));
  const relinkTo = (file) => phone.pick([file], phone.control(/^Relink/));

  await relinkTo(VELVET_SIGNAL);
  await phone.expectToast('already belongs to “Velvet Signal”');

  await relinkTo(QUIET_FERRY);
  await phone.findText('This is a different file');
  await phone.press('Cancel');
  await phone.expectToast('1 cancelled');
  expect(bookNamed(SKY_HARBOR).storageState).toBe('ghost');
  await expectNoLeftovers();

  await relinkTo(QUIET_FERRY);
  await phone.press('Relink anyway');
  await phone.expectToast('1 imported');
  await phone.expectPixels(QUIET_FERRY, 1);
  expect(bookNamed(QUIET_FERRY)).toMatchObject({
    title: 'Sky Harbor',
    author: ['Kim'],
    format: 'pdf',
    pageCount: QUIET_FERRY.expected.pageCount,
  });
});

test('files that will not open always count as failed, and stay marked, filtered and deletable', async () => {
  await phone.launch();
  await phone.import(
    [...'abc'].map((name) => madeFile(`${name}.cbz`, '')),
    /^3 failed$/,
  );
  await phone.import([DAMAGED, VELVET_SIGNAL], /^1 imported, 1 failed$/);
  await phone.import([DAMAGED], /^1 failed$/);
  const { id } = bookNamed(DAMAGED);

  const touched = [];
  device.onAccess = ({ target, store }) =>
    void (store === 'files' && target.includes(id) && touched.push(target));
  await phone.restart();
  await phone.find('badge-failed');
  await phone.press('Side Menu');
  await phone.press('Can’t open, 4 books');
  await phone.press('Show 4 books');
  expect([bookNamed(DAMAGED).failure, touched]).toEqual(['corrupt', []]);

  await phone.import([DAMAGED], /^1 failed$/);
  await phone.press('Details');
  await phone.press(/^Delete the book/);
  await phone.press(phone.find('dialog-confirm'));
  await expectToast('1 book deleted');
});

test('Cancel at “Checking” counts the books as unchecked, and a quit in mid-import is told at the next launch', async () => {
  await phone.launch();
  device.webViewsStall = true;
  await phone.pick([DAMAGED]);
  await phone.findText('Checking 1 of 1');
  await phone.press('Cancel import');
  await expectToast('1 unchecked');

  await phone.pick([QUIET_FERRY]);
  await phone.findText('Checking 1 of 1');
  await phone.restart();
  await phone.expectToast('The last import stopped');
});

test('a damaged file cannot take over a Ghost, which its real file then reattaches', async () => {
  await phone.launch();
  await phone.import([QUIET_FERRY]);
  const before = bookNamed(QUIET_FERRY);
  await makeGhost(before);
  await phone.press(phone.cover());
  await phone.pick([DAMAGED], phone.control(/^Relink/));
  await expectToast('1 failed');
  expect(books()).toMatchObject([{ storageState: 'ghost', fileHash: before.fileHash }]);
  await phone.key('Escape');
  await phone.gone('reader');
  await phone.import([QUIET_FERRY]);
  expect(books()).toEqual([before]);
});

test('the page cache gives way to an import', async () => {
  await phone.launch();
  await phone.import([SKY_HARBOR]);
  await phone.open();
  await phone.closeBook();
  const cached = () => device.disk.list(path.join(device.disk.cache, 'cache/pages')).length > 0;
  expect(cached()).toBe(true);
  device.onAccess = ({ kind, call, target }) => {
    if (!cached()) device.onAccess = null;
    else if (kind === 'write' && call !== 'delete' && target.includes('/temporary/'))
      throw new Error('ENOSPC (No space left on device)');
  };
  await phone.import([VELVET_SIGNAL, QUIET_FERRY]);
});

test('the sample books import from the bundle', async () => {
  await phone.launch();
  await phone.press(/sample/i);
  await expectToast('3 imported');
  expect(Object.fromEntries(books().map((book) => [book.title, directionOf(book)]))).toEqual({
    'The Borrowed Star': 'ltr',
    'Rooftop Cat': 'rtl',
    'A Short Guide': 'ltr',
  });
});
