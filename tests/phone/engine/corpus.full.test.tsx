import { t } from '@/src/infrastructure/localization';
import { corpus } from '@/tests/support/books';
import { pagesWithColor, readPicture } from '@/tests/support/colors';

import { refusalOf } from '../../support/expectedResults';
import { bytesAt, JOB, launchEngine, placeBook } from './rig';

/** Reads a book backwards, which is the hard way for a solid archive. */
async function check(engine, book) {
  const { opens, reason, format, pageCount, sizes, colors, probe, badPages = [] } = book.expected;
  const file = placeBook(book);
  if (book.expected.innerBooks)
    return expect((await engine.index(file, JOB)).innerBooks).toHaveLength(book.expected.innerBooks);
  if (book.expected.causeNames) {
    const cause = await engine.index(file, JOB).then(
      ({ objection }) => objection,
      ({ code }) => code,
    );
    return expect(t(`cause.${cause}`)).toMatch(refusalOf(book));
  }
  if (!opens) return expect(engine.index(file, JOB)).rejects.toMatchObject({ code: reason });

  expect(await engine.index(file, JOB)).toEqual({ format, pageCount });
  const found = await engine.pageSizes(file, 1, pageCount, JOB);
  for (let page = pageCount; page >= 1; page--) {
    const thumbnail = engine.thumbnail(file, page, 200, JOB);
    if (badPages.includes(page)) {
      await expect(thumbnail).rejects.toMatchObject({ code: 'bad-page' });
      continue;
    }
    const picture = await readPicture(bytesAt(await thumbnail));
    const { width, height } = found[page - 1];
    if (sizes) expect([width, height]).toEqual(sizes[page - 1].map((side) => expect.closeTo(side, 0)));
    expect(Math.abs(picture.width - (picture.height * width) / height)).toBeLessThanOrEqual(
      1 + width / height,
    );
    if (colors) expect(pagesWithColor(book, picture.colorAt(...probe))).toContain(page);
  }
}

test('every book gives its index, sizes and pixels, or its refusal, to one long-lived engine', async () => {
  const engine = await launchEngine();
  const failures = [];
  for (const book of corpus())
    await check(engine, book).catch((error) => failures.push(`${book.name}: ${error}`));
  expect(failures).toEqual([]);
}, 600_000);
