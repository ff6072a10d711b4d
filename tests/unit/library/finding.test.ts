import fc from 'fast-check';

import {
  countFacet,
  FACETS,
  filterBooks,
  findValues,
  genreSections,
  toggleFilter,
} from '@/src/features/books/domain/filters';
import { searchBooks } from '@/src/features/library/domain/search';

import { bookCalled, titlesOf } from '../../support/records';
import { anyBooks, anyFilters, SEEDED } from './arbitraries';

describe('search', () => {
  const wanted = bookCalled('Café Noir', {
    author: ['Zoë Ash', 'Bjørn Berg'],
    publisher: 'Lantern (UK)',
    series: 'Night Tales',
    isbn: '0-8044-2957-X',
    fileName: 'scan_0042.cbz',
    tags: ['western', '日常'],
    genre: 'Horror',
  });
  const books = [wanted, bookCalled('Other', { isbn: '9780306406157' })];

  test.each([
    'CAFE',
    'café',
    'cafe\u0301',
    'fe no',
    ' noir ',
    'zoe',
    'noir zoe',
    'bjorn',
    'n (uk',
    'tales',
    '_0042',
    'stern',
    '日',
    '080442957x',
    '0-8044-2957-X',
    '0 8044 29',
  ])('finds %j', (query) => expect(searchBooks(books, query)).toEqual([wanted]));

  test('finds an ISBN stored without hyphens by one typed with them', () => {
    expect(titlesOf(searchBooks(books, '978-0-306'))).toEqual(['Other']);
  });

  test.each(['horror', 'noir other', '.*', 'null'])('finds nothing for %j', (query) => {
    expect(searchBooks(books, query)).toEqual([]);
  });

  test('keeps every book for a blank query', () => {
    expect(searchBooks(books, '  ')).toBe(books);
  });
});

describe('filters', () => {
  const books = [
    bookCalled('A', { tags: ['western', 'short'], format: 'pdf', genre: 'Sci-Fi' }),
    bookCalled('B', { tags: ['Western'], status: 'finished', genre: 'Drama' }),
    bookCalled('C', { tags: ['noir'], genre: 'sci-fi' }),
    bookCalled('D'),
  ];
  const tag = (value: string) => ({ facet: 'tags' as const, value });
  const counts = (filters, facet) =>
    countFacet(books, filters, facet).map(({ value, count }) => `${value} ${count}`);

  test('combine the values of one facet with OR, and facets with AND', () => {
    const tags = [tag('western'), tag('noir')];
    expect(titlesOf(filterBooks(books, tags))).toEqual(['A', 'B', 'C']);
    expect(titlesOf(filterBooks(books, [...tags, { facet: 'format', value: 'cbz' }]))).toEqual(['B', 'C']);
  });

  test('count from the most used value, whatever its case', () => {
    expect(counts([], 'tags')).toEqual(['western 2', 'noir 1', 'short 1']);
    expect(counts([], 'status')).toEqual(['unread 3', 'reading 0', 'finished 1']);
  });

  test('keep a chosen value in the list when nothing has it, so that it can be taken off', () => {
    expect(counts([tag('noir'), { facet: 'format', value: 'pdf' }], 'tags')).toContain('noir 0');
  });

  test('are taken off by a second choice', () => {
    expect(toggleFilter(toggleFilter([], tag('western')), tag('Western'))).toEqual([]);
  });

  test('can be looked up by name', () => {
    expect(findValues(countFacet(books, [], 'tags'), 'OR').map(({ value }) => value)).toEqual(['short']);
  });

  test('promise exactly the number of books that choosing a value shows', () => {
    fc.assert(
      fc.property(anyBooks, anyFilters, fc.constantFrom(...FACETS), (library, filters, facet) => {
        const others = filters.filter((filter) => filter.facet !== facet);
        for (const value of countFacet(library, filters, facet))
          expect(filterBooks(library, [...others, value])).toHaveLength(value.count);
      }),
      SEEDED,
    );
  });

  test('genre sections are in order, with the books that have none last', () => {
    expect(genreSections(books).map((section) => [section.genre, titlesOf(section.books)])).toEqual([
      ['Drama', ['B']],
      ['Sci-Fi', ['A', 'C']],
      [null, ['D']],
    ]);
  });
});
