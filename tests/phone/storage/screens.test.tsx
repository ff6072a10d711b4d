import fs from 'node:fs';

import { ANDROID_BACKUP, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';

import { bookCalled } from '../../support/records';
import { device, eventually, phone } from '../support/phone';

test('a failed and then a slow read write nothing, and the library opens whole', async () => {
  const book = bookCalled('Alder');
  const { shardOf } = require('@/src/infrastructure/store/table');
  device.values.set(`books/${shardOf(book.id)}`, JSON.stringify({ [book.id]: book }));
  const stored = [...device.values];

  device.onAccess = ({ store, call }) => {
    if (store === 'values' && call === 'multiGet') throw new Error('disk I/O error');
  };
  await phone.launch({ ready: false });
  await phone.findText("Can't read your library");

  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  device.onAccess = ({ store, call }) => store === 'values' && call === 'multiGet' && answered;
  await phone.press('Retry');
  await phone.findText('Opening your library');
  device.setAppState('background');
  device.setAppState('active');
  expect([...device.values]).toEqual(stored);

  answer();
  await phone.cover('Alder');
});

test('a download can be cancelled and retried, and opens the book that it merges into', async () => {
  await phone.launch();
  await phone.import([VELVET_SIGNAL]);
  const folder = phone.offerFolder([{ ...VELVET_SIGNAL, name: 'Twin.cbz' }]);
  await phone.press('Settings');
  await phone.press('Cloud folder sync');
  await phone.expectToast('1 book found in the cloud folder');
  await phone.press('Library');

  const readsBook = ({ call, target }) =>
    /copy|read(?!Dir|SAF)|open/i.test(call) &&
    (target.startsWith(`${folder}/`) || target.includes('/temporary/'));
  let release;
  const released = new Promise((resolve) => (release = resolve));
  device.onAccess = (access) => readsBook(access) && released;
  await phone.press(phone.cover('Twin'));
  await phone.press('Cancel download');
  await phone.cover('Twin, In the cloud');
  release();

  device.onAccess = (access) => {
    if (readsBook(access)) throw new Error('The provider refused');
  };
  await phone.press(phone.cover('Twin'));
  await phone.expectToast('Could not download “Twin”');
  device.onAccess = null;
  await phone.press(phone.find('toast-action'));
  await phone.expectPixels(VELVET_SIGNAL, 1);
  await phone.closeBook();
  await eventually(() => expect(phone.covers()).toHaveLength(1));
});

test('a download is made and removed from the menu, and a lapsed folder is reconnected', async () => {
  await phone.launch();
  const folder = phone.offerFolder([VELVET_SIGNAL]);
  await phone.press('Use cloud folder');
  const choose = async (item: string) => {
    await phone.longPress(phone.cover());
    await phone.press(item);
  };
  const state = () => Object.values(phone.store.getState().books).flatMap(Object.values)[0].storageState;
  await choose('Download');
  await eventually(() => expect(state()).toBe('local'));
  await choose('Remove download');
  await phone.expectToast('Download removed');
  await phone.cover('In the cloud');

  device.lastingGrants.clear();
  await phone.restart();
  await phone.press('Settings');
  device.nextFolder = { path: folder, opaqueIds: false };
  await phone.press(/^Reconnect folder/);
  await phone.control(/^Look for new books/);
  await phone.press('Library');
  await phone.open();
  await phone.expectPixels(VELVET_SIGNAL, 1);
  expect(Object.values(phone.store.getState().books).flatMap(Object.values)).toHaveLength(1);
});

test('a merge that a kill cut in two leaves the older record alone with the file', async () => {
  await phone.launch();
  await phone.import([VELVET_SIGNAL]);
  const { booksAdded, selectAllBooks } = require('@/src/features/books/data/booksSlice');
  const [book] = selectAllBooks(phone.store.getState());
  phone.store.dispatch(
    booksAdded([{ ...book, id: 'older', title: 'Older', addedAt: '2020-01-01T00:00:00.000Z' }]),
  );
  await phone.restart();
  await phone.cover('Older');
  await eventually(() => expect(phone.covers()).toHaveLength(1));
  await phone.open();
  await phone.expectPixels(VELVET_SIGNAL, 1);
});

test('a backup from Android restores into an empty library, whose books reattach on import', async () => {
  await phone.launch();
  await phone.pick([ANDROID_BACKUP], phone.control('Restore a backup'));
  await phone.findText(/^It holds 2 books, 1 bookmark, 0 highlights and 2 covers/);
  await phone.press(phone.find('dialog-confirm'));
  await phone.expectToast('2 books added');
  for (const label of ['My Harbor, volume 3, by Kim, Sky Harbor, Missing', 'Velvet Signal, Ghost'])
    await eventually(async () =>
      expect(phone.imageFiles(await phone.cover(label)).filter(fs.existsSync)).toHaveLength(1),
    );

  await phone.import([SKY_HARBOR]);
  await phone.open('My Harbor');
  await phone.expectPixels(SKY_HARBOR, 7);
  await phone.closeBook();
  await phone.press('Settings');
  await phone.press(phone.find('backup-export'));
  await eventually(() => expect(String(device.shared[0].bytes)).toContain('From the old tablet'));
});

test('the notice that saving fails comes back with the next change', async () => {
  await phone.launch();
  await phone.press('Settings');
  device.disk.freeBytes = 0;
  for (const setting of ['Genre sections', 'Index labels']) {
    await phone.press(setting);
    await phone.find('storage-notice');
    await phone.press('Close');
    await phone.gone('storage-notice');
  }
});
