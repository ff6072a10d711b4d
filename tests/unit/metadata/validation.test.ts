import fc from 'fast-check';

import { FIELD_PARSERS, fieldText, readTypedTags } from '@/src/features/metadata/domain/fieldText';
import { createFormSchemas, formTextOf } from '@/src/features/metadata/domain/formSchema';
import { suggestTags } from '@/src/features/metadata/domain/tagSuggestions';

const SEEDED = { seed: 3, numRuns: 500 };

test.each([
  ['title', '  Sky \t Harbor ', 'Sky Harbor'],
  ['title', '📚'.repeat(300), '📚'.repeat(300)],
  ['title', '<b>$&</b>', '<b>$&</b>'],
  ['author', ' Kim ,Lee,, Kim', ['Kim', 'Lee']],
  ['author', 'Roe, Ana; Kim', ['Roe, Ana', 'Kim']],
  ['author', '', []],
  ['genre', '  ', null],
  ['volume', '03', 3],
  ['volume', '7,5', 7.5],
  ['volume', 'Vol. ２', 2],
  ['volume', '0', 0],
  ['isbn', '978-0-306-40615-7', '9780306406157'],
  ['isbn', ' 0 8044 2957 x ', '080442957X'],
  ['isbn', 'ISBN-13: 978‑0‑306‑40615‑7', '9780306406157'],
  ['isbn', 'isbn 1305271645', '1305271645'],
  ['publishedDate', '2021', '2021'],
  ['publishedDate', '2021-3', '2021-03'],
  ['publishedDate', '2021/3/7', '2021-03-07'],
  ['publishedDate', '2020.02.29', '2020-02-29'],
  ['publishedDate', '20210307', '2021-03-07'],
  ['publishedDate', '25/12/2021', '2021-12-25'],
  ['publishedDate', '12/25/2021', '2021-12-25'],
  ['publishedDate', '04/04/2021', '2021-04-04'],
  ['publishedDate', '3/2021', '2021-03'],
  ['tags', 'Western\n western \nnoir', ['Western', 'noir']],
])('%s accepts %j', (field, text, value) => expect(FIELD_PARSERS[field](text)).toEqual({ value }));

test.each([
  ['title', ' \n ', 'titleRequired'],
  ['title', 'x'.repeat(301), 'tooLong'],
  ['volume', '-1', 'volume'],
  ['volume', '1e3', 'volume'],
  ['isbn', '9780000000001', 'isbnChecksum'],
  ['isbn', '0306406153', 'isbnChecksum'],
  ['isbn', '12345', 'isbnShape'],
  ['isbn', '03X6406152', 'isbnShape'],
  ['isbn', '4006381333931', 'isbnShape'],
  ['publishedDate', '2021-02-30', 'dateImpossible'],
  ['publishedDate', '1900-02-29', 'dateImpossible'],
  ['publishedDate', '2021-13', 'dateImpossible'],
  ['publishedDate', '2021-00-10', 'dateImpossible'],
  ['publishedDate', '2021-03-00', 'dateImpossible'],
  ['publishedDate', '0/3/2021', 'dateImpossible'],
  ['publishedDate', '13/13/2021', 'dateImpossible'],
  ['publishedDate', '03/04/2021', 'dateAmbiguous'],
  ['publishedDate', '21-03-07', 'dateFormat'],
  ['publishedDate', 'soon', 'dateFormat'],
  ['tags', 'x'.repeat(51), 'tagTooLong'],
])('%s refuses %j', (field, text, problem) => expect(FIELD_PARSERS[field](text)).toEqual({ problem }));

test('of all the check digits of an ISBN, exactly one is accepted', () => {
  const digits = (length) =>
    fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: length, maxLength: length });
  fc.assert(
    fc.property(digits(9), fc.constantFrom('', '978', '979'), (body, prefix) => {
      const accepted = [...'0123456789X'].filter(
        (last) => 'value' in FIELD_PARSERS.isbn(prefix + body + last),
      );
      expect(accepted).toHaveLength(1);
    }),
    SEEDED,
  );
});

test('every real day is accepted, however it is punctuated', () => {
  const days = fc.date({ min: new Date('1000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true });
  fc.assert(
    fc.property(days, fc.constantFrom('-', '/', '.', ' '), (date, mark) => {
      const typed = [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()].join(mark);
      expect(FIELD_PARSERS.publishedDate(typed)).toEqual({ value: date.toISOString().slice(0, 10) });
    }),
    SEEDED,
  );
});

test('any text gives a problem, or a value that reads back as itself', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0129-/., ;xX\n') }),
  );
  fc.assert(
    fc.property(texts, (text) => {
      for (const [field, read] of Object.entries(FIELD_PARSERS)) {
        const reading = read(text);
        if ('value' in reading) expect(read(fieldText({ [field]: reading.value }, field))).toEqual(reading);
      }
    }),
    SEEDED,
  );
});

test('the schema puts each problem on its own field, and allows blank titles only when they differ', () => {
  const { book, mixedTitles } = createFormSchemas((problem) => `!${problem}`);
  const text = { ...formTextOf({}), isbn: '1' };
  const problems = (schema) =>
    schema.safeParse(text).error.issues.map(({ path, message }) => [path[0], message]);
  expect(problems(book)).toEqual([
    ['title', '!titleRequired'],
    ['isbn', '!isbnShape'],
  ]);
  expect(problems(mixedTitles)).toEqual([['isbn', '!isbnShape']]);
});

test('a pasted list becomes several tags', () => {
  expect(readTypedTags('noir, Noir,western,')).toEqual({ value: ['noir', 'western'] });
});

test('suggestions ignore case and accents, start with the best, and leave out chosen tags', () => {
  const known = ['space western', 'Western', 'wésterns', 'noir', 'west'];
  expect(suggestTags(known, ['WEST'], ' wes')).toEqual(['Western', 'wésterns', 'space western']);
  expect(
    suggestTags(
      Array.from({ length: 99 }, (_, n) => `t${n}`),
      [],
      '',
    ),
  ).toHaveLength(8);
});
