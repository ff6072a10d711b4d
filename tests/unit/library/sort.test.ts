import fc from 'fast-check';

import { sortedBooks } from '@/src/features/library/data/sortedBooks';
import { bandOf, navigatorStops } from '@/src/features/library/domain/navigator';
import { DEFAULT_SORT, sortBooks, sortKey } from '@/src/features/library/domain/sort';
import { allRows, withoutRows, withRows } from '@/src/infrastructure/store/table';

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
    expect(titlesOf(sortBooks(books, up('series')))).toEqual(['Zero', 'Midway', 'Arrival', 'Extras']);
    expect(titlesOf(sortBooks(books, down('series')))).toEqual(['Arrival', 'Midway', 'Zero', 'Extras']);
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
          expect(sortedBooks(table, sort)).toEqual(sortBooks(allRows(table), sort));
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

describe('index labels', () => {
  const books = ['7 Seas', 'Birch', 'Beech', 'Élan', 'Maple', '夜'].map((title) => bookCalled(title));
  const leadsTo = (sort, labels: string) => {
    const targets = labelTargets(sortBooks(books, sort), sort);
    return [...labels].map((label) => targets.get(label).title);
  };

  test('lead to the first book of a letter, or of the next letter that has one', () => {
    expect(leadsTo(up('title'), '#ABCEZ')).toEqual(['7 Seas', 'Beech', 'Beech', 'Élan', 'Élan', 'Maple']);
  });

  test('follow a descending grid', () => {
    expect(leadsTo(down('title'), 'ZMLB#')).toEqual(['Maple', 'Maple', 'Élan', 'Birch', '7 Seas']);
  });
});

describe('the Navigator', () => {
  test('counts the books of each value, and points at the first', () => {
    const books = [
      bookCalled('One', { author: ['Kim'] }),
      bookCalled('Two', { author: ['kim'] }),
      bookCalled('Three', { author: ['Abe'] }),
      bookCalled('Four'),
    ];
    const stops = navigatorStops(sortBooks(books, up('author')), 'author');
    expect(stops.map(({ first, count }) => [first.title, count])).toEqual([
      ['Three', 1],
      ['One', 2],
      ['Four', 1],
    ]);
  });

  test('covers every book once under any sort', () => {
    fc.assert(
      fc.property(anyBooks, anySort, (books, sort) => {
        const sorted = sortBooks(books, sort);
        let position = 0;
        for (const { first, count } of navigatorStops(sorted, sort.field)) {
          expect(first).toBe(sorted[position]);
          position += count;
        }
        expect(position).toBe(books.length);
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
