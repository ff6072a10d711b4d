import fs from 'node:fs';
import path from 'node:path';

import { fixture, QUIET_FERRY, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';

import { device, eventually, isAndroid, phone, screen } from './support/phone';

const storedNames = () =>
  require('@/src/features/books/data/booksSlice')
    .selectAllBooks(phone.store.getState())
    .map(({ fileName }) => fileName)
    .sort();

test('"Open with" at a cold start imports the file under its own name and opens it', async () => {
  phone.openWith({ ...VELVET_SIGNAL, name: '[Scans] 100% #1.cbz' });
  await phone.launch();
  await phone.expectPixels(VELVET_SIGNAL, 1);
  expect(storedNames()).toEqual(['[Scans] 100% #1.cbz']);
  expect(device.disk.list().filter((name) => /Inbox|temporary/.test(name))).toEqual([]);
});

test('"Open with" while reading goes to that book, a duplicate too, and keeps the place in the first', async () => {
  await phone.launch();
  await phone.import([SKY_HARBOR, VELVET_SIGNAL]);
  await phone.open('Sky Harbor');
  await phone.key('ArrowRight');
  await phone.expectPages(2);

  phone.openWith(VELVET_SIGNAL);
  await phone.expectPixels(VELVET_SIGNAL, 1);
  expect(storedNames()).toHaveLength(2);
  await phone.closeBook();
  await phone.open('Sky Harbor');
  await phone.expectPages(2);
});

test.each(['at a cold start', 'while running'])(
  'a share of several files %s is imported once and cleared',
  async (when) => {
    if (when === 'while running') await phone.launch();
    phone.shareIn([VELVET_SIGNAL, QUIET_FERRY]);
    if (when !== 'while running') await phone.launch();
    await phone.expectToast(/^2 imported$/);
    await eventually(() => expect(device.incomingShares).toEqual([]));
    expect(storedNames()).toEqual([QUIET_FERRY.name, VELVET_SIGNAL.name]);
    expect(screen.queryByTestId('reader')).toBeNull();
  },
);

test('a drop on the Import button reaches the queue', async () => {
  await phone.launch();
  await phone.drop([VELVET_SIGNAL, QUIET_FERRY]);
  await phone.expectToast(/^2 imported$/);
  expect(storedNames()).toEqual([QUIET_FERRY.name, VELVET_SIGNAL.name]);
});

if (!isAndroid) {
  test('desktop copies are taken once whole, and removed only when imported', async () => {
    const inDocuments = (name) => path.join(device.disk.documents, name);
    const whole = fs.readFileSync(SKY_HARBOR.path);
    await phone.launch();
    fs.mkdirSync(inDocuments('Manga'));
    fs.copyFileSync(VELVET_SIGNAL.path, inDocuments('Manga/Velvet.cbz'));
    fs.copyFileSync(fixture('password-pdf').path, inDocuments('Locked.pdf'));
    fs.writeFileSync(inDocuments('Growing.cbz'), whole.subarray(0, 1000));
    device.setAppState('active');
    fs.appendFileSync(inDocuments('Growing.cbz'), whole.subarray(1000));

    await eventually(() =>
      expect(device.disk.list().filter((name) => !name.startsWith('library/'))).toEqual(['Locked.pdf']),
    );
    expect(storedNames()).toEqual(['Growing.cbz', 'Locked.pdf', 'Velvet.cbz']);
    await phone.open('Growing');
    await phone.expectPixels(SKY_HARBOR, 1);
  });
}
