import sharp from 'sharp';

import { formatOfName } from '@/src/shared/fileName';
import { corpus } from '@/tests/support/books';
import {
  expectedFields,
  indicatorAt,
  LISTING_WINDOW,
  outlineLabels,
  pageOfHit,
  pagesToCheck,
  refusalOf,
} from '@/tests/support/expectedResults';

import { frameOf } from './support/input';
import { eventually, isAndroid, labelOf, phone, screen } from './support/phone';

const labels = (testId: string) =>
  screen
    .queryAllByTestId(testId)
    .map((row) => ({ label: labelOf(row), ...frameOf(row) }))
    .sort((a, b) => a.y - b.y)
    .map(({ label }) => label);

async function checkPages(book) {
  const { colors, badPages = [] } = book.expected;
  for (const page of pagesToCheck(book)) {
    if (page > 1) await phone.slide('page-slider', page);
    await phone.findText(indicatorAt(book, page));
    if (badPages.includes(page)) {
      await phone.find(`page-error-${page}`);
      continue;
    }
    await phone.expectPages(page);
    if (colors && !(await showsHeif(page))) await phone.expectPixels(book, page);
  }
}

/** iOS is handed a HEIF page as it is, and sharp cannot decode one. */
async function showsHeif(page: number) {
  const [file] = phone.imageFiles(await phone.find(`page-${page}`));
  return !isAndroid && (await sharp(file).metadata()).compression === 'hevc';
}

async function checkText({ expected: { outline = [], search = [] } }) {
  if (outline.length > 10 || search.some(({ count }) => count > 10)) phone.resize(LISTING_WINDOW);
  await phone.press(phone.find('reader-toc'));
  if (outline.length === 0) await phone.findText('This PDF has no table of contents');
  await eventually(() =>
    expect(labels('toc-entry')).toEqual(
      outlineLabels(outline).map((label) => expect.stringContaining(label)),
    ),
  );
  await phone.key('Escape');

  await phone.press(phone.find('reader-search'));
  for (const { query, pages, count } of search) {
    await phone.type('Search in Book', '');
    await phone.findText('Find a word or a phrase');
    await phone.type('Search in Book', query);
    await phone.findText(count === 0 ? /No matches|no text to search/ : new RegExp(`^${count} match(es)?$`));
    const hitPages = () => labels('search-hit').map((label) => pageOfHit(label));
    await eventually(() => expect([...new Set(hitPages())]).toEqual(pages));
  }
}

test.each(corpus())('$name ($kind)', async (book) => {
  const { opens, format, innerBooks } = book.expected;
  await phone.launch();
  await phone.import([book], opens ? `${innerBooks ?? 1} imported` : '1 failed');
  if (innerBooks) return;
  if (!opens) {
    // A file that is not even named like a book leaves no record.
    if (formatOfName(book.name)) {
      await phone.press(phone.cover());
      await phone.findText("Can't open this file");
    } else await phone.press('Details');
    await phone.findText(refusalOf(book));
    return;
  }

  await phone.longPress(phone.cover());
  await phone.press('Info/Edit');
  for (const [field, value] of Object.entries(expectedFields(book))) {
    expect([field, (await phone.find(`field-${field}`)).props.value]).toEqual([field, value]);
  }
  await phone.press('Open');
  await phone.expectPages(1);
  await phone.showChrome();
  await checkPages(book);
  if (format === 'pdf') await checkText(book);
});
