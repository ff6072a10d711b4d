import { readFileSync } from 'node:fs';

import { openPdf } from '@/src/engine/pdf/openPdf';
import { EngineError } from '@/src/engine/protocol/errors';
import { findBook } from '@/src/engine/protocol/format';
import { LIMITS } from '@/src/engine/protocol/limits';
import { WHOLE_PAGE } from '@/src/engine/protocol/values';
import { letterAt, quotedText, spanning, wordAround } from '@/src/features/annotations/domain/selection';
import { lines, writePdf } from '@/tests/support/pdfWriter';

import { corpus, fixtures, QUIET_FERRY, withReported } from '../../support/books';
import { inkRect, loadAsset, loadedAssets, open, outlineOf, rgbaAt, searchOf } from './support';

const pdfs = withReported(corpus()).filter(({ expected }) => expected.format === 'pdf');
const SMALL = { width: 60, height: 80 };

test.each(pdfs.filter(({ expected }) => expected.opens))('$name', async ({ path, expected }) => {
  const bytes = readFileSync(path);
  const { book } = await open(bytes.subarray(findBook(bytes).start));
  expect(book.pageCount).toBe(expected.pageCount);
  if ('title' in expected)
    expect(await book.info()).toMatchObject({ title: expected.title, author: expected.author });
  expect(await outlineOf(book)).toEqual(expected.outline ?? []);
  for (const [index, [width, height]] of (expected.sizes ?? []).entries()) {
    expect(await book.pageSize(index + 1)).toEqual({
      width: expect.closeTo(width, 1),
      height: expect.closeTo(height, 1),
    });
  }
  for (const [index, color] of (expected.colors ?? []).entries()) {
    const drawn = rgbaAt(await book.render(index + 1, WHOLE_PAGE, SMALL), ...expected.probe);
    expect(drawn).toEqual(
      [...Buffer.from(`${color.slice(1)}ff`, 'hex')].map((part) => expect.closeTo(part, -1)),
    );
  }
  for (const { query, pages, count } of expected.search ?? []) {
    const { hits } = await searchOf(book)(query, 1, book.pageCount);
    expect({ query, pages: [...new Set(hits.map(({ page }) => page))], count: hits.length }).toEqual({
      query,
      pages,
      count,
    });
  }
  for (const {
    page,
    box: [x, y, w, h],
    text,
  } of expected.ink ?? []) {
    const drawn = inkRect(await book.render(page, { x, y, w, h }, { width: 400, height: 40 }));
    expect(drawn.w).toBeGreaterThan(text.length / 70);
  }
  for (const { page, from, to, text } of expected.copy ?? []) {
    const letters = await book.text(page);
    const [first, last] = [from, to].map((point) => wordAround(letters, letterAt(letters, ...point)));
    expect(quotedText(letters, spanning(first, last))).toBe(text);
  }
  if (expected.pageLabels) expect(await book.pageLabels()).toEqual(expected.pageLabels);
  if (expected.annotations)
    expect(await book.comments()).toMatchObject(expected.annotations.map(({ page }) => ({ page })));
  await book.close();
});

test.each(
  [...new Set([...fixtures, ...pdfs])].filter(({ expected }) => !expected.opens && expected.format === 'pdf'),
)('$name is refused', async ({ path, expected }) => {
  await expect(open(readFileSync(path))).rejects.toMatchObject({ code: expected.reason });
});

test('a region is that part of the page', async () => {
  const { book } = await open(writePdf([{ content: '1 0 0 rg 150 0 75 100 re f' }]));
  const pixels = await book.render(1, { x: 0.5, y: 0.5, w: 0.5, h: 0.5 }, SMALL);
  expect([rgbaAt(pixels, 0.45, 0.55), rgbaAt(pixels, 0.55, 0.55), rgbaAt(pixels, 0.45, 0.45)]).toEqual([
    [255, 0, 0, 255],
    [255, 255, 255, 255],
    [255, 255, 255, 255],
  ]);
});

test.each([
  ['Japan1', 'UniJIS-UCS2-H', '65e5672c', '日本', 'cjk-jp.otf'],
  ['Korea1', 'UniKS-UCS2-H', 'd55cae00', '한글', 'cjk-kr.otf'],
  ['GB1', 'UniGB-UCS2-H', '6c498bed', '汉语', 'cjk-sc.otf'],
  ['CNS1', 'UniCNS-UCS2-H', '6f228a9e', '漢語', 'cjk-tc.otf'],
])(
  '%s text without an embedded font is drawn with that font alone',
  async (ordering, encoding, hex, text, asset) => {
    const font =
      `/Subtype/Type0/BaseFont/Absent/Encoding/${encoding}/DescendantFonts[<</Subtype/CIDFontType0/BaseFont/Absent` +
      `/CIDSystemInfo<</Registry(Adobe)/Ordering(${ordering})/Supplement 2>>/FontDescriptor<</Flags 4>>>>]`;
    const { book } = await open(writePdf([{ content: `BT /F 100 Tf 50 200 Td <${hex}> Tj ET` }], { font }));
    const before = loadedAssets.length;
    expect(inkRect(await book.render(1, WHOLE_PAGE, SMALL)).w).toBeGreaterThan(0.5);
    expect((await book.text(1)).text).toBe(text);
    expect(loadedAssets.slice(before).filter((name) => name !== asset)).toEqual([]);
    expect(loadedAssets).toContain(asset);
  },
);

test('an outline survives a loop, and entries that lead out of the book have no page', async () => {
  const objects = [
    '<</First 5 0 R>>',
    '<</Title(Inside)/Dest[8 0 R/Fit]/Next 6 0 R>>',
    '<</Title(Other file)/A<</S/GoToR/F(other.pdf)/D[0/Fit]>>/Next 7 0 R>>',
    '<</Title(Two\\rlines)/Dest[40/Fit]/Next 5 0 R/First 5 0 R>>',
  ];
  const { book } = await open(writePdf([{}], { catalog: '/Outlines 4 0 R', objects }));
  expect(await outlineOf(book)).toEqual([
    { title: 'Inside', page: 1, level: 0 },
    { title: 'Other file', page: null, level: 0 },
    { title: 'Two lines', page: null, level: 0 },
  ]);
});

test('a wrong cross-reference offset is repaired', async () => {
  const text = readFileSync(QUIET_FERRY.path, 'latin1').replace(/startxref\s+\d+/, 'startxref\n99');
  expect((await open(Buffer.from(text, 'latin1'))).book.pageCount).toBe(12);
});

test('a missing page fails alone, and a search passes over it', async () => {
  const whole = writePdf([1, 2, 3].map(() => ({ content: lines('ferry') }))).toString('latin1');
  const { book } = await open(Buffer.from(whole.replace('4 0 R 7 0 R', '4 0 R 0 0 R'), 'latin1'));
  await expect(book.render(2, WHOLE_PAGE, SMALL)).rejects.toMatchObject({ code: 'bad-page' });
  expect((await searchOf(book)('ferry', 1, 3)).hits.map(({ page }) => page)).toEqual([1, 3]);
});

test('a failed read keeps its cause, and spoils neither this book nor another', async () => {
  const other = (await open(readFileSync(QUIET_FERRY.path))).book;
  const { book, source } = await open(
    writePdf([1, 2, 3].map((page) => ({ content: lines(`page ${page}`).padEnd(300_000) }))),
  );
  const { read } = source;
  source.read = () => Promise.reject(new EngineError('file-gone'));
  const [failed, outline] = await Promise.allSettled([book.text(2), outlineOf(other)]);
  expect(failed.reason.code).toBe('file-gone');
  expect(outline.value).toEqual(QUIET_FERRY.expected.outline);
  source.read = read;
  expect((await book.text(2)).text).toBe('page 2');
});

test('each limit is refused by name', async () => {
  const read = jest.fn();
  await expect(openPdf({ size: LIMITS.pdfBytes + 1, read }, loadAsset)).rejects.toMatchObject({
    code: 'pdf-too-large',
  });
  expect(read).not.toHaveBeenCalled();

  const endless = writePdf([{}])
    .toString('latin1')
    .replace('/Type/Pages/Count 1', `/Count ${LIMITS.pages + 1}`.padEnd(19));
  await expect(open(Buffer.from(endless, 'latin1'))).rejects.toMatchObject({ code: 'too-many-pages' });

  const image = {
    entries: '/Width 20000/Height 20000/ColorSpace/DeviceGray/BitsPerComponent 8',
    data: new Uint8Array(9),
  };
  const { book } = await open(writePdf([{ content: '/Im Do', image }]));
  await expect(book.render(1, WHOLE_PAGE, SMALL)).rejects.toMatchObject({ code: 'page-too-many-pixels' });
});
