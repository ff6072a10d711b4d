import fs from 'node:fs';
import path from 'node:path';

import { TextInput } from 'react-native';

import { fixture, SKY_HARBOR, VELVET_SIGNAL } from '@/tests/support/books';
import { pagesInPicture, readPicture } from '@/tests/support/colors';

import { bookCalled } from '../support/records';
import { sendKey } from './support/input';
import { device, eventually, isAndroid, labelOf, phone, screen } from './support/phone';

const saved = () => require('@/src/infrastructure/store/persistence').flushStorage();

async function read(book = VELVET_SIGNAL) {
  await phone.launch();
  await phone.import([book]);
  await phone.open();
}

async function openTool(name) {
  await phone.showChrome();
  await phone.press(phone.find(`reader-${name}`));
}

test('keys turn pages, are not heard while typing, and work again afterwards', async () => {
  await read();
  for (const [key, page, shift] of [
    ['Space', 2],
    ['PageDown', 3],
    ['Space', 2, true],
    ['End', 20],
    ['PageUp', 19],
    ['Home', 1],
  ]) {
    await phone.key(key, { shift });
    await phone.expectPages(page);
  }

  // The field is in a panel beside the page, which lets other keys through.
  phone.resize({ width: 1024, height: 1366 });
  await phone.showChrome();
  await phone.press(phone.find('reader-settings'));
  await phone.press(phone.find('more-settings'));
  await phone.press(phone.find('background-custom'));
  const focusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
  const field = await phone.find('customColor');
  await eventually(() => expect(device.process.hearsKeys).toBe(true));
  focusedInput.mockReturnValue(field);
  sendKey('Space', false);
  focusedInput.mockRestore();
  await phone.press('Close');
  await phone.key('ArrowRight');
  await phone.expectPages(2);
  expect(phone.store.getState().session.current.page).toBe(2);

  await phone.key('Escape');
  await eventually(async () => expect(labelOf(await phone.cover())).toContain('Finished'));
});

test('after a kill the app returns to the open book and page', async () => {
  await read(SKY_HARBOR);
  await phone.showChrome();
  await phone.slide('page-slider', 40);
  await phone.expectPages(40);
  await saved();
  phone.kill();

  await phone.launch();
  await phone.expectPixels(SKY_HARBOR, 40);
  await phone.closeBook();
  await phone.open();
  await phone.expectPixels(SKY_HARBOR, 40);
});

test('two books keep their own settings across a restart, and an opened book ignores a new default', async () => {
  await phone.launch();
  await phone.import([SKY_HARBOR, VELVET_SIGNAL, fixture('zip-stored')]);
  await phone.open('Velvet');
  await phone.closeBook();
  await phone.open('Sky Harbor');
  await openTool('settings');
  await phone.press(phone.find('direction-rtl'));
  await phone.press('Make default');
  await phone.press('Close');
  await phone.closeBook();
  await phone.restart();

  for (const [title, direction] of [
    ['Sky Harbor', 'rtl'],
    ['Velvet', 'ltr'],
    ['zip-stored', 'rtl'],
  ]) {
    await phone.open(title);
    await openTool('settings');
    expect(await phone.find(`direction-${direction}`)).toBeChecked();
    await phone.press('Close');
    await phone.closeBook();
  }
});

test('a book whose file is gone becomes missing, and reads on after a relink', async () => {
  await read();
  await phone.key('ArrowRight');
  await phone.expectPages(2);
  await phone.closeBook();
  fs.rmSync(path.join(device.disk.documents, 'library/books'), { recursive: true });

  await phone.press(phone.cover());
  await phone.findText('File not present – import or relink');
  await phone.pick([VELVET_SIGNAL], phone.control('Relink'));
  await phone.expectPixels(VELVET_SIGNAL, 2);
});

test('text recognition reads the page in the chosen script, and copies the result', async () => {
  device.recognizeText = async (file, script) =>
    `${script} page ${pagesInPicture(VELVET_SIGNAL, await readPicture(file))}`;
  await read();
  await phone.key('ArrowRight');
  await phone.expectPages(2);
  await openTool('recognition');
  await phone.press('Japanese');
  await eventually(async () => {
    await phone.press('Copy');
    expect(device.clipboard).toBe('Japanese page 2');
  });
});

test('a device without text recognition has no button for it', async () => {
  device.recognizeText = null;
  await read();
  await phone.showChrome();
  await phone.find('reader-share');
  expect(screen.queryByTestId('reader-recognition')).toBeNull();
});

test('a book is shared and dragged out under its original name', async () => {
  const name = '[霧野] 100% #1.cbz';
  await phone.launch();
  await phone.import([{ ...VELVET_SIGNAL, name }]);
  await phone.longPress(phone.cover());
  await phone.press('Share file');
  await eventually(() => expect(device.shared.map((file) => file.name)).toEqual([name]));
  expect(device.shared[0].bytes.equals(fs.readFileSync(VELVET_SIGNAL.path))).toBe(true);

  await phone.longPress(phone.cover());
  await phone.press('Info/Edit');
  await phone.press('Drag out');
  const [{ value }] = (await phone.find('drag-source')).props.draggableSources;
  expect(value).toMatch(isAndroid ? /^content:/ : /^file:/);
  expect(device.locate(value).name).toBe(name);
});

if (isAndroid) {
  test('Back closes the sheet first and then the book', async () => {
    await read();
    await openTool('thumbnails');
    await phone.find('thumbnail-2');
    phone.back();
    await phone.gone('thumbnail-grid');
    await phone.find('reader');
    phone.back();
    await phone.gone('reader');
  });
}

test('either page of a spread can be shared', async () => {
  await read();
  phone.resize({ width: 844, height: 390 });
  await phone.key('ArrowRight');
  await phone.expectPages(2, 3);
  await openTool('share');
  await phone.press('Page 3');
  await eventually(() => expect(device.shared).toHaveLength(1));
  expect(pagesInPicture(VELVET_SIGNAL, await readPicture(device.shared[0].bytes))).toEqual([3]);
});

test('a Ghost of a cloud book that was never downloaded comes back when its file is imported', async () => {
  await phone.launch();
  const { booksAdded } = require('@/src/features/books/data/booksSlice');
  const facts = { fileName: VELVET_SIGNAL.name, fileSize: fs.statSync(VELVET_SIGNAL.path).size };
  phone.store.dispatch(booksAdded([bookCalled('Renamed', { ...facts, editedFields: ['title'] })]));
  await phone.import([VELVET_SIGNAL]);
  await phone.open('Renamed');
  await phone.expectPixels(VELVET_SIGNAL, 1);
});

test('the screen is kept awake only while a book is open', async () => {
  await phone.launch();
  await phone.import([SKY_HARBOR]);
  expect(device.process.keptAwakeBy.size).toBe(0);
  await phone.open();
  await eventually(() => expect(device.process.keptAwakeBy.size).toBe(1));
  await phone.closeBook();
  await eventually(() => expect(device.process.keptAwakeBy.size).toBe(0));
});
