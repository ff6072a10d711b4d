import fc from 'fast-check';

import {
  cellGeometry,
  columnRange,
  columnsFor,
  firstInEachSection,
  gridRows,
  rowOfBook,
} from '@/src/features/library/domain/grid';
import { WINDOWS } from '@/tests/support/windows';

import { bookCalled, titlesOf } from '../../support/records';
import { anyBooks, SEEDED } from './arbitraries';

test("the slider's range follows the window's shorter side", () => {
  expect(columnRange(WINDOWS.phoneOnItsSide)).toEqual({ min: 3, max: 10 });
  expect(columnRange(WINDOWS.halfSplit)).toEqual({ min: 3, max: 10 });
  expect(columnRange({ width: 600, height: 1024 })).toEqual({ min: 4, max: 16 });
});

test('the chosen count holds at its width, and scales from there within the range', () => {
  const chosen = { columns: 8, width: 694 };
  const windows = [
    WINDOWS.twoThirdsSplit,
    WINDOWS.overlay,
    WINDOWS.largeTablet,
    { width: 2000, height: 500 },
  ];
  expect(windows.map((window) => columnsFor(chosen, window.width, window))).toEqual([8, 4, 16, 10]);
});

test('covers and gaps fill a row exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 276, max: 1400 }), fc.integer({ min: 3, max: 16 }), (width, columns) => {
      const { coverWidth, gap } = cellGeometry(width, columns);
      expect(coverWidth).toBeGreaterThan(gap);
      expect(coverWidth * columns + gap * (columns - 1)).toBeCloseTo(width);
    }),
    SEEDED,
  );
});

test('rows hold every book once, and each can be found again', () => {
  fc.assert(
    fc.property(anyBooks, fc.integer({ min: 3, max: 16 }), fc.boolean(), (books, columns, byGenre) => {
      const rows = gridRows(books, columns, byGenre).filter((row) => row.kind === 'books');
      expect(rows.flatMap((row) => row.books)).toHaveLength(books.length);
      expect(rows.filter((row) => row.books.length > columns)).toEqual([]);
      expect(books.filter((book) => !rows[rowOfBook(rows, book.id)].books.includes(book))).toEqual([]);
    }),
    SEEDED,
  );
});

test('a jump stops at the first of its books in each genre section', () => {
  const books = [...'ABCDE'].map((title) => bookCalled(title, { genre: title === 'C' ? 'Art' : 'Noir' }));
  const wanted = new Set(books.slice(1).map(({ id }) => id));
  expect(titlesOf(firstInEachSection(gridRows(books, 3, true), wanted))).toEqual(['C', 'B']);
  expect(titlesOf(firstInEachSection(gridRows(books, 3, false), wanted))).toEqual(['B']);
});
