import { readFileSync } from 'node:fs';

import { readComicTags } from '@/src/engine/archive/comicInfo';
import { listPages } from '@/src/engine/archive/pages';

import { corpus, fixtures, withReported } from '../../support/books';
import { digest, open } from './support';

const archives = withReported(corpus()).filter(
  ({ expected }) => expected.format === 'cbz' || expected.format === 'cbr',
);
/** A guessed code page may misspell a name. It must leave the numbers, which set the order. */
const numbers = (name) => name.replace(/\D+/g, ' ');

test.each(archives.filter(({ expected }) => expected.opens))('$name gives its pages', async (book) => {
  const { expected } = book;
  const { reader } = await open(readFileSync(book.path));
  const pages = listPages(reader.entries);
  const spell = ['gbk', 'cp437'].includes(expected.nameEncoding) ? numbers : String;
  expect(pages.map(({ name }) => spell(name))).toEqual(expected.pages.map(spell));

  for (const [index, page] of [...pages.entries()].reverse()) {
    if (expected.badPages?.includes(index + 1)) continue;
    const bytes = await reader.read(page);
    expect(bytes.length).toBe(page.size);
    if (expected.pageSha256) expect(digest(bytes)).toBe(expected.pageSha256[index]);
  }

  const fields = Object.entries(expected.comicInfo ?? {}).map(([name, text]) => [name.toLowerCase(), text]);
  expect((await readComicTags(reader)).comicInfo ?? {}).toMatchObject(Object.fromEntries(fields));
});

test.each(
  [...new Set([...fixtures, ...archives])].filter(
    ({ expected }) => !expected.opens && /^cb/.test(expected.format),
  ),
)('$name is refused', async (book) => {
  const pages = open(readFileSync(book.path)).then(({ reader }) => listPages(reader.entries));
  await expect(pages).rejects.toMatchObject({ code: book.expected.reason });
});
