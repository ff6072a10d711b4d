import fs from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { fixture, QUIET_FERRY, VELVET_SIGNAL } from '@/tests/support/books';
import { colorDistance, pagesInPicture, readPicture } from '@/tests/support/colors';

import { drawPage, writeComic } from '../support/comics';
import { writePdf } from '../support/pdfWriter';
import { booksFromAToZ } from '../support/records';
import { bookNamed, books, madeFile } from './support/library';
import { eventually, phone } from './support/phone';

const BACK = '#cc3333';
const FRONT = '#3333cc';

/** Each page is BACK for its first 200 pixels across, and FRONT for the next. */
const comicOf = async (title: string, sizes: number[][]) =>
  madeFile(
    `${title}.cbz`,
    await writeComic(sizes.map((size) => drawPage(size, BACK, [[200, 0, 200, 2000, FRONT]]))),
  );

const coverFile = (title: string) =>
  eventually(async () => fs.realpathSync(phone.imageFiles(await phone.cover(title))[0]));
const coverPicture = async (title: string) => readPicture(fs.readFileSync(await coverFile(title)));
const expectCoverColor = (title: string, color: string) =>
  eventually(async () =>
    expect(colorDistance((await coverPicture(title)).colorAt(0.1, 0.5), color)).toBeLessThan(12),
  );

test('a cover is the first page, less its margins, and the top of a strip', async () => {
  const trimmed = fixture('trim-white-meadow.cbz');
  const strip = await comicOf('Strip', [[200, 2000]]);
  await phone.launch();
  await phone.import([VELVET_SIGNAL, QUIET_FERRY, trimmed, strip]);
  const aspectOf = async (book) => {
    const { width, height } = await coverPicture(bookNamed(book).title);
    return width / height;
  };

  for (const book of [VELVET_SIGNAL, QUIET_FERRY]) {
    const [width, height] = book.expected.sizes[0];
    expect(pagesInPicture(book, await coverPicture(bookNamed(book).title))).toContain(1);
    expect(await aspectOf(book)).toBeCloseTo(width / height);
  }
  expect(await aspectOf(trimmed)).toBeCloseTo(trimmed.expected.trim[0].w / trimmed.expected.trim[0].h);
  expect(colorDistance((await coverPicture('trim-white')).colorAt(0.02, 0.5), '#fcfcfc')).toBeGreaterThan(12);
  expect(await aspectOf(strip)).toBeCloseTo(2 / 3);
});

test('wide margins go from a scanned PDF, and a speck of dust does not keep them', async () => {
  const page = drawPage([600, 800], '#fff', [
    [150, 100, 300, 600, FRONT],
    [30, 30, 3, 3, '#000'],
  ]);
  const data = await sharp(await page)
    .jpeg()
    .toBuffer();
  const image = {
    entries: '/Width 600/Height 800/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode',
    data,
  };
  await phone.launch();
  await phone.import([
    madeFile('Scan.pdf', writePdf([{ content: '300 0 0 400 0 0 cm /Im Do', image }])),
    madeFile('Dusty.cbz', await writeComic([page])),
  ]);
  for (const title of ['Scan', 'Dusty']) await expectCoverColor(title, FRONT);
});

test('a chosen cover whose picture is lost gives way to the first page', async () => {
  await phone.launch();
  await phone.import([await comicOf('Lost', [[200, 300]])]);
  const { booksChanged } = require('@/src/features/books/data/booksSlice');
  phone.store.dispatch(booksChanged([{ id: books()[0].id, changes: { customCover: 'covers/gone.jpg' } }]));
  await phone.restart();
  await expectCoverColor('Lost', BACK);
});

test("a wraparound's front follows the reading direction, gives way to a crop, and is made again if lost", async () => {
  const comic = await comicOf('Wraparound', [
    [400, 300],
    [200, 300],
  ]);
  await phone.launch();
  await phone.import([comic]);
  await expectCoverColor('Wraparound', FRONT);
  const { id } = bookNamed(comic);

  phone.store.dispatch(
    require('@/src/features/books/data/readerSettingsSlice').changeReaderSettings([id], {
      direction: 'rtl',
    }),
  );
  await expectCoverColor('Wraparound', BACK);
  phone.store.dispatch(
    require('@/src/features/books/data/booksSlice').booksChanged([
      { id, changes: { coverCrop: { x: 0.6, y: 0, w: 0.3, h: 0.5 } } },
    ]),
  );
  await expectCoverColor('Wraparound', FRONT);
  const folder = path.dirname(await coverFile('Wraparound'));
  await eventually(() => expect(fs.readdirSync(folder)).toHaveLength(1));

  await phone.quit();
  fs.rmSync(folder, { recursive: true });
  await phone.launch();
  await expectCoverColor('Wraparound', FRONT);
});

test('a book that is never on screen gets its cover, and keeps it as a Ghost', async () => {
  await phone.launch();
  phone.store.dispatch(require('@/src/features/books/data/booksSlice').booksAdded(booksFromAToZ(3)));
  await phone.import([VELVET_SIGNAL]);
  const { books } = phone.store.getState();
  const { selectCover } = require('@/src/features/books/data/coversSlice');
  await eventually(() =>
    expect(selectCover(phone.store.getState(), bookNamed(VELVET_SIGNAL).id)).toBeDefined(),
  );
  expect(phone.store.getState().books).toBe(books);

  await phone.type('Search books', 'velvet');
  await phone.longPress(phone.cover('Velvet'));
  await phone.press('Make Ghost');
  await phone.press(phone.find('dialog-confirm'));
  await phone.expectToast('1 book is now a Ghost');
  await phone.restart();
  await phone.type('Search books', 'velvet');
  expect(pagesInPicture(VELVET_SIGNAL, await coverPicture('Velvet Signal, Ghost'))).toContain(1);
});
