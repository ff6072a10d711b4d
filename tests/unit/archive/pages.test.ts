import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readComicTags } from '@/src/engine/archive/comicInfo';
import { legacyNameDecoder } from '@/src/engine/archive/names';
import { listPages, renumbering } from '@/src/engine/archive/pages';
import { LIMITS } from '@/src/engine/protocol/limits';

import { openFolder } from './support';

const entry = (name) => ({ name, size: 1, refusal: null });
const pageNames = (names) => listPages(names.map(entry)).map(({ name }) => name);

test.each([
  [['2.jpg', '10.png', '011.webp']],
  [['a1.JPG', 'A2.jpeg', 'a3.Jxl']],
  [['7.jpg', '7-2.jpg', '7a.jpg', '8.jpg']],
  [['Ch 1/9.jpg', 'Ch 1 extra/1.jpg', 'Ch 1.5/1.jpg', 'Ch 2/1.jpg', 'Ch 10/1.jpg']],
  [['scan/1.jpg', 'SCAN/2.jpg', 'scan/3.jpg']],
  [['第２話/1.jpg', '第１０話/1.jpg']],
  [['à/1.jpg', 'à/2.jpg', 'á/1.jpg', 'á/2.jpg']],
  [['./1.jpg', './2.jpg']],
  [['.hack/1.jpg', '.hack/2.jpg']],
])('reading order is %j', (names) => {
  expect(pageNames(names.toReversed())).toEqual(names);
});

test('junk is not a page', () => {
  const junk = ['._1.jpg', 'a/.cover.png', '__MACOSX/a/1.jpg', '.thumbnails/1.jpg', '@eaDir/1.jpg/small.jpg'];
  expect(pageNames([...junk, 'Thumbs.db', 'jpg', 'notes.jpg.txt', '1.jpg'])).toEqual(['1.jpg']);
});

test('the page limit is exact', () => {
  const names = Array.from({ length: LIMITS.pages + 1 }, (_, at) => `${at}.jpg`);
  expect(pageNames(names.slice(1))).toHaveLength(LIMITS.pages);
  expect(() => pageNames(names)).toThrow(expect.objectContaining({ code: 'too-many-pages' }));
});

test.each(['password', 'unsupported-compression'])('%s refuses a book only if it is every page', (code) => {
  const refused = { ...entry('1.jpg'), refusal: code };
  expect(listPages([refused, entry('2.jpg')])).toHaveLength(2);
  expect(() => listPages([refused])).toThrow(expect.objectContaining({ code }));
});

test('full-width chapter numbers in Shift-JIS are numbers', () => {
  const names = ['8251', '8250824f'].flatMap((digits) =>
    [1, 2, 3].map((page) => Buffer.from(`82bb82e782cc8d6091e6${digits}98622f3${page}2e6a7067`, 'hex')),
  );
  const ordered = pageNames(names.map(legacyNameDecoder(names)));
  expect([ordered[0], ordered[5]]).toEqual(['そらの港第２話/1.jpg', 'そらの港第１０話/3.jpg']);
});

test('a plain folder of images reads as a book', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'folder-book-'));
  try {
    mkdirSync(path.join(folder, 'part 1'));
    for (const name of ['part 1/10.png', 'part 1/9.png', '.DS_Store'])
      writeFileSync(path.join(folder, name), name);
    writeFileSync(path.join(folder, 'ComicInfo.xml'), '<ComicInfo><Title>Loose</Title></ComicInfo>');
    const reader = await openFolder(folder);
    const pages = await Promise.all(listPages(reader.entries).map(reader.read));
    expect(pages.map(String)).toEqual(['part 1/9.png', 'part 1/10.png']);
    expect((await readComicTags(reader)).comicInfo).toEqual({ title: 'Loose' });
  } finally {
    rmSync(folder, { recursive: true });
  }
});

test('a place kept under the first release’s page order leads to the same picture', () => {
  const pages = listPages(['01.png', '02.bmp', '03.png', 'cover.png'].map((name) => ({ name, size: 100 })));
  expect(renumbering(pages).map((page) => pages[page - 1].name)).toEqual(['01.png', '03.png', 'cover.png']);
});

test.each([[['scan3', 'scan12']], [['scan10', 'SCAN11', 'Scan12', 'scan13', 'scan1112']]])(
  'no number in %j is taken for a spread',
  (stems) => {
    const names = stems.map((stem) => `${stem}.jpg`);
    expect(listPages(names.map((name) => ({ name, size: 100 }))).map(({ name }) => name)).toEqual(names);
  },
);
