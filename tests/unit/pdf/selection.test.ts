import { highlightAt } from '@/src/features/annotations/domain/annotation';
import { latestBegun } from '@/src/features/annotations/domain/outline';
import {
  gripAt,
  letterAround,
  letterAt,
  lineRects,
  quotedText,
  wordAt,
} from '@/src/features/annotations/domain/selection';

const CELL = 1 / 32;
const middleOf = (column, row): [number, number] => [(column + 0.5) * CELL, (row + 0.5) * CELL];

/** Each UTF-16 unit in a cell of its own. `turned` lays the page on its right side. */
function typeset(text, turned = false) {
  const boxes = text
    .split('\n')
    .flatMap((line, row) => [
      ...line.split('').flatMap((_, column) => [...(turned ? [31 - row, column] : [column, row]), 1, 1]),
      ...[0, 0, 0, 0],
    ]);
  return { text, boxes: boxes.map((cells) => cells * CELL) };
}

test.each([
  ['say "don\'t", twice', 6, "don't"],
  ['un cafe\u0301 noir', 4, 'cafe\u0301'],
  ['東京タワーへ行く', 3, 'タワー'],
  ['one, two', 3, ','],
])('a long press in %s selects a word', (line, column, word) => {
  const text = typeset(line);
  expect(quotedText(text, wordAt(text, ...middleOf(column, 0)))).toBe(word);
});

test('a long press on empty paper selects nothing', () => {
  expect(wordAt(typeset('words'), 0.5, 0.5)).toBeNull();
});

test('a drag past the end of a short line stays on that line', () => {
  const text = 'a much longer line\nshort\nanother long line';
  expect(letterAt(typeset(text), ...middleOf(9, 1))).toBe(text.indexOf('t\n'));
  expect(letterAt(typeset(text, true), ...middleOf(30, 9))).toBe(text.indexOf('t\n'));
});

test('a handle never splits a surrogate pair', () => {
  const text = typeset('a📚b');
  expect([1, 2].map((index) => quotedText(text, letterAround(text, index)))).toEqual(['📚', '📚']);
});

test('a range has one rectangle for each line', () => {
  expect(lineRects(typeset('one two\nthree'), { start: 4, end: 10 })).toEqual([
    { x: 4 * CELL, y: 0, w: 3 * CELL, h: CELL },
    { x: 0, y: CELL, w: 2 * CELL, h: CELL },
  ]);
});

test('handles face away from the selection, whichever way the text runs', () => {
  const corners = (text) => ['start', 'end'].map((end) => gripAt(text, { start: 0, end: 4 }, end).outward);
  expect(corners(typeset('word'))).toEqual([
    { x: -1, y: -1 },
    { x: 1, y: 1 },
  ]);
  expect(corners(typeset('word', true))).toEqual([
    { x: 1, y: -1 },
    { x: -1, y: 1 },
  ]);
});

test('a tap finds the topmost highlight of its own page', () => {
  const highlights = [1, 1, 2].map((page, id) => ({ id, page, rects: [[0.1, 0.1, 0.5, 0.1]] }));
  expect([highlightAt(highlights, 1, 0.2, 0.15).id, highlightAt(highlights, 1, 0.2, 0.3)]).toEqual([
    1,
    undefined,
  ]);
});

test('the current section is the latest to begin, in an outline of any order', () => {
  const outline = [2, 5, 5, undefined, 3];
  expect([1, 2, 4, 9].map((page) => latestBegun(outline, page))).toEqual([-1, 0, 4, 2]);
});
