import fc from 'fast-check';

import { SORT_DIRECTIONS, SORT_FIELDS } from '@/src/features/library/domain/sort';

import { bookCalled } from '../../support/records';

export const SEEDED = { seed: 7, numRuns: 150 };

// Few values, so that ties and shared values are common.
const name = fc.constantFrom('Alder', 'alder', 'Élan', 'Elan 2', 'elan 10', '9 Lives', '夜', 'Zinc');
const optional = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 3 });
const moment = fc.constantFrom(
  '2023-01-05T08:00:00.000Z',
  '2023-01-05T09:00:00.000Z',
  '2024-06-01T12:00:00.000Z',
);

export const anyBook = fc
  .record({
    title: name,
    author: fc.array(name, { maxLength: 2 }),
    genre: optional(name),
    publisher: optional(name),
    series: optional(name),
    volume: optional(fc.integer({ min: 0, max: 12 })),
    tags: fc.array(name, { maxLength: 3 }),
    publishedDate: optional(fc.constantFrom('1999', '1999-04', '2021-03-07')),
    addedAt: moment,
    openedAt: optional(moment),
    pageCount: fc.nat(1200),
    fileSize: fc.nat(2 ** 31 - 1),
    status: fc.constantFrom('unread', 'reading', 'finished'),
    format: fc.constantFrom('pdf', 'cbz', 'cbr'),
  })
  .map((facts) => bookCalled(facts.title, facts));

export const anyBooks = fc.array(anyBook, { maxLength: 60, size: 'max' });

export const anySort = fc.record({
  field: fc.constantFrom(...SORT_FIELDS),
  direction: fc.constantFrom(...SORT_DIRECTIONS),
});

export const anyFilters = fc.array(
  fc.oneof(
    fc.record({ facet: fc.constantFrom('genre', 'tags', 'author', 'publisher'), value: name }),
    fc.record({ facet: fc.constant('status'), value: fc.constantFrom('unread', 'reading') }),
    fc.record({ facet: fc.constant('format'), value: fc.constantFrom('pdf', 'cbz') }),
  ),
  { maxLength: 3 },
);
