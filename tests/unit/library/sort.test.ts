import fc from 'fast-check';

import { seriesLookup } from '@/src/features/books/data/seriesIndex';
import { sortedBooks } from '@/src/features/library/data/sortedBooks';
import { indexLabels } from '@/src/features/library/domain/indexLabels';
import { bandOf, navigatorStops } from '@/src/features/library/domain/navigator';
import { DEFAULT_SORT, sortBooks, sortKey } from '@/src/features/library/domain/sort';
import { allRows, withoutRows, withRows } from '@/src/infrastructure/store/table';
import { orderNamesAs } from '@/src/shared/nameOrder';

import { bookCalled, booksFromAToZ, titlesOf } from '../../support/records';
import { anyBook, anyBooks, anySort, SEEDED } from './arbitraries';

const up = (field) => ({ field, direction: 'ascending' as const });
const down = (field) => ({ field, direction: 'descending' as const });
const added = (table, books) =>
  withRows(
    table,
    books.map((book) => [book.id, book]),
  );

describe('sorting', () => {
  test('is natural, and blind to case and accents', () => {
    const titles = ['2 Moons', '10 Moons', 'apple', 'Éclair 9', 'eclair 10', 'Fig', 'Zebra'];
    const books = titles.map((title) => bookCalled(title)).reverse();
    expect(titlesOf(sortBooks(books, up('title')))).toEqual(titles);
    expect(titlesOf(sortBooks(books, down('title')))).toEqual([...titles].reverse());
  });

  test('puts a series in order of volume, whatever its titles', () => {
    const books = [
      bookCalled('Arrival', { series: 'Tide', volume: 10 }),
      bookCalled('Extras', { series: 'Tide' }),
      bookCalled('Zero', { series: 'tide', volume: 0 }),
      bookCalled('Midway', { series: 'Tide', volume: 2.5 }),
    ];
    const seriesOf = seriesLookup(added({}, books));
    expect(titlesOf(sortBooks(books, up('series'), seriesOf))).toEqual([
      'Zero',
      'Midway',
      'Arrival',
      'Extras',
    ]);
    expect(titlesOf(sortBooks(books, down('series'), seriesOf))).toEqual([
      'Extras',
      'Arrival',
      'Midway',
      'Zero',
    ]);
    const table = added({}, [...books, bookCalled('Moss'), bookCalled('Umber')]);
    expect(titlesOf(sortedBooks(table, up('title')))).toEqual([
      'Moss',
      'Zero',
      'Midway',
      'Arrival',
      'Extras',
      'Umber',
    ]);
  });

  test('settles a tie by file name', () => {
    const books = ['b 10.pdf', 'a.pdf', 'b 9.pdf'].map((fileName) => bookCalled('Same', { fileName }));
    expect(sortBooks(books, up('title')).map(({ fileName }) => fileName)).toEqual([
      'a.pdf',
      'b 9.pdf',
      'b 10.pdf',
    ]);
  });

  test.each([
    ['zh-CN', ['白石渡', '灯下猫', '青瓦巷', '云中塔']],
    ['en-US', ['アオイの坂', 'かもめ荘', 'サビた鐘', 'ゆきの駅']],
    ['en-US', ['Берег', 'Єдиний міст', 'Іскра', 'Ялина']],
  ])('orders other scripts as %s does', (locale, titles) => {
    orderNamesAs(locale);
    const books = titles.map((title) => bookCalled(title)).reverse();
    expect(titlesOf(sortBooks(books, up('title')))).toEqual(titles);
  });

  test("keeps each of an author's works together, in reading order", () => {
    const books = [2, 1].flatMap((volume) =>
      ['B', 'A'].map((title) => bookCalled(title, { author: ['Kim'], volume })),
    );
    for (const sort of [up('author'), down('author')])
      expect(sortBooks(books, sort).map(({ title, volume }) => title + volume)).toEqual([
        'A1',
        'A2',
        'B1',
        'B2',
      ]);
  });

  test('orders every field both ways, with empty values last, whatever order the books came in', () => {
    fc.assert(
      fc.property(anyBooks, anySort, (books, sort) => {
        const sorted = sortBooks(books, sort);
        expect(sortBooks([...books].reverse(), sort)).toEqual(sorted);
        const keys = books.map((book) => sortKey(book, sort.field));
        const filled = keys.filter((key) => key !== null).sort((a, b) => (a < b ? -1 : 1));
        if (sort.direction === 'descending') filled.reverse();
        expect(sorted.map((book) => sortKey(book, sort.field))).toEqual([
          ...filled,
          ...keys.filter((key) => key === null),
        ]);
      }),
      SEEDED,
    );
  });
});

describe('keeping the library in order', () => {
  test('gives the same order as a fresh sort after any additions, edits and deletions', () => {
    const steps = fc.array(fc.tuple(fc.constantFrom('add', 'edit', 'delete'), anyBook, fc.nat()));
    fc.assert(
      fc.property(anyBooks, anySort, steps, (books, sort, changes) => {
        let table = added({}, books);
        for (const [step, book, pick] of changes) {
          const before = sortedBooks(table, sort);
          const id = step === 'add' ? book.id : (before[pick % before.length]?.id ?? book.id);
          table = step === 'delete' ? withoutRows(table, [id]) : added(table, [{ ...book, id }]);
          expect(sortedBooks(table, sort)).toEqual(sortBooks(allRows(table), sort, seriesLookup(table)));
        }
      }),
      { ...SEEDED, numRuns: 60 },
    );
  });

  test('looks at only a few titles to place a new book among thousands', () => {
    let looks = 0;
    const watched = booksFromAToZ(200).map(({ title, ...book }) =>
      Object.defineProperty(book, 'title', { get: () => (looks++, title) }),
    );
    const table = added({}, watched);
    sortedBooks(table, DEFAULT_SORT);
    looks = 0;
    const sorted = sortedBooks(added(table, [bookCalled('M 0')]), DEFAULT_SORT);
    expect(looks).toBeLessThan(20);
    expect(sorted[12 * 200].title).toBe('M 0');
  });
});

test('the index labels are the initials in use, in the order of the grid', () => {
  const books = ['7 Seas', 'Birch', 'Beech', 'Élan', 'Maple', '夜'].map((title) => bookCalled(title));
  const labels = (sort) =>
    indexLabels(sortBooks(books, sort), 'title').map(
      ({ label, books: [first] }) => `${label} ${first.title}`,
    );
  expect(labels(up('title'))).toEqual(['# 7 Seas', 'B Beech', 'E Élan', 'M Maple', '夜 夜']);
  expect(labels(down('title'))).toEqual(['夜 夜', 'M Maple', 'E Élan', 'B Birch', '# 7 Seas']);
});

describe('the Navigator', () => {
  test('counts a book for each of its authors, as the filters do', () => {
    const books = [
      bookCalled('One', { author: ['Kim'] }),
      bookCalled('Two', { author: ['kim', 'Abe', 'Roe'] }),
      bookCalled('Three', { author: ['Abe'] }),
      bookCalled('Four'),
    ];
    const stops = navigatorStops(sortBooks(books, up('author')), up('author'));
    expect(stops.map((stop) => [stop.sample.author[0], ...titlesOf(stop.books)])).toEqual([
      ['Abe', 'Three', 'Two'],
      ['Kim', 'One', 'Two'],
      ['Roe', 'Two'],
      [undefined, 'Four'],
    ]);
  });

  test('covers every book once under any other sort', () => {
    fc.assert(
      fc.property(anyBooks, anySort, (books, sort) => {
        fc.pre(sort.field !== 'author');
        const sorted = sortBooks(books, sort);
        expect(navigatorStops(sorted, sort).flatMap((stop) => stop.books)).toEqual(sorted);
      }),
      SEEDED,
    );
  });

  test('lists amounts in bands', () => {
    expect([24, 25, 5000].map((pages) => bandOf('pageCount', pages))).toEqual([
      { from: 1, below: 25 },
      { from: 25, below: 50 },
      { from: 1000, below: null },
    ]);
  });
});
