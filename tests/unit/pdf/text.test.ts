import fc from 'fast-check';

import { findHits, searchPattern } from '@/src/engine/pdf/textSearch';
import { WHOLE_PAGE } from '@/src/engine/protocol/values';
import { lineRects, quotedText, wordAt } from '@/src/features/annotations/domain/selection';
import { lines, writePdf } from '@/tests/support/pdfWriter';

import { inkRect, open, searchOf } from './support';

const found = (text, query) =>
  findHits(1, text, searchPattern(query)).map(({ start, end }) => text.slice(start, end));

test.each([
  ['case', 'The FERRY left', 'ferry', ['FERRY']],
  ['accents in the book', 'Crème and cre\u0300me', 'CREME', ['Crème', 'cre\u0300me']],
  ['accents in the query', 'a facade', 'façade', ['facade']],
  ["TeX's accents", 'caf´e cr`eme', 'café crème', ['caf´e cr`eme']],
  ['ligatures', 'the oﬃce ﬂoor', 'office f', ['oﬃce ﬂ']],
  ['a letter that folds to two', 'İ Straße İ strasse', 'STRASSE', ['Straße', 'strasse']],
  ['a line break', 'quiet \nferry', ' quiet  ferry ', ['quiet \nferry']],
  ['hyphenation', 'har\u00adbor har-\nbor', 'harbor', ['har\u00adbor', 'har-\nbor']],
  ['a real hyphen at the end of a line', 'well\u00adknown', 'well-known', ['well\u00adknown']],
  ['typographic marks', 'it’s 3–4', "it's 3-4", ['it’s 3–4']],
  ['a line break in Japanese', '日本\n語', '日本語', ['日本\n語']],
  ['half-width kana', 'ｶﾞｲﾄﾞ', 'ガイド', ['ｶﾞｲﾄﾞ']],
  ['a final sigma', 'ΟΔΟΣ', 'οδος', ['ΟΔΟΣ']],
  ['emoji before the match', '📚📚 book', 'book', ['book']],
])('%s cannot hide a match', (_case, text, query, matches) => {
  expect(found(text, query)).toEqual(matches);
});

test('different words stay different', () => {
  expect([found('the rapist', 'therapist'), found('がき', 'かき'), found('axb', 'a.b')]).toEqual([
    [],
    [],
    [],
  ]);
  expect(searchPattern(' \u200b ')).toBeNull();
});

test('any query is text, and finds itself', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.oneof(
          fc.constantFrom(...'\\^$.*+?()[]{}|- `'),
          fc.string({ unit: 'grapheme', maxLength: 1 }),
        ),
      }),
      (query) => {
        const pattern = searchPattern(query);
        fc.pre(pattern !== null);
        expect(findHits(1, `${query} end`, pattern).length).toBeGreaterThan(0);
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});

test('a match comes with whole words around it, on one line', () => {
  const [hit] = findHits(
    1,
    `${'before '.repeat(20)}the\nferry\nleft${' after'.repeat(30)}`,
    searchPattern('ferry'),
  );
  expect(hit.before).toMatch(/^…(before )+the $/);
  expect(hit.after).toMatch(/^ left( after)+…$/);
});

test('a word broken across lines is found, selected and quoted whole', async () => {
  const { book } = await open(writePdf([{ content: lines('the quiet har-', 'bor at dawn') }]));
  const text = await book.text(1);
  const [hit] = (await searchOf(book)('harbor', 1, 1)).hits;
  const [first, second, third] = lineRects(text, hit);
  expect([second.y > first.y, second.x < first.x, third]).toEqual([true, true, undefined]);
  expect(quotedText(text, wordAt(text, second.x + 0.01, second.y + 0.01))).toBe('harbor');
});

test.each([
  '',
  '/Rotate 90',
  '/Rotate 180',
  '/Rotate 270',
  '/CropBox[30 200 200 390]',
  '/CropBox[30 200 200 390]/Rotate 90',
])("a word's rectangle lies on its ink with '%s'", async (entries) => {
  const { book } = await open(writePdf([{ content: lines('Happy'), entries }]));
  const ink = inkRect(await book.render(1, WHOLE_PAGE, await book.pageSize(1)));
  const text = await book.text(1);
  const near = Object.fromEntries(
    Object.entries(ink).map(([side, value]) => [side, expect.closeTo(value, 1.1)]),
  );
  expect(lineRects(text, wordAt(text, ink.x + ink.w / 2, ink.y + ink.h / 2))).toEqual([near]);
});

test('text outside the CropBox is not found', async () => {
  const content = `${lines('left ferry')} BT /F 20 Tf 200 100 Td (ferry) Tj ET`;
  const { book } = await open(writePdf([{ content, entries: '/CropBox[0 0 150 400]' }]));
  expect((await searchOf(book)('ferry', 1, 1)).hits).toHaveLength(1);
});

test('a book without text says so', async () => {
  const { book } = await open(writePdf([{}, { content: lines('words') }]));
  expect([(await searchOf(book)('x', 1, 1)).hasText, (await searchOf(book)('x', 1, 2)).hasText]).toEqual([
    false,
    true,
  ]);
});
