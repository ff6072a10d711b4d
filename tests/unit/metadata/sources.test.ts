import fc from 'fast-check';

import { createBook } from '@/src/features/books/domain/book';
import { automaticChanges, METADATA_FIELDS } from '@/src/features/metadata/domain/fields';
import { createFormSchemas, formTextOf } from '@/src/features/metadata/domain/formSchema';
import { DEFAULT_RULES, matchRules } from '@/src/features/metadata/domain/rules';
import { automaticMetadata, embeddedFields, readsRightToLeft } from '@/src/features/metadata/domain/sources';
import { formatOfName } from '@/src/shared/fileName';

const embedded = (facts) => ({ title: null, author: null, comicInfo: null, ...facts });
function read(fileName, facts) {
  const file = { fileName, format: formatOfName(fileName) };
  const named = matchRules(file, DEFAULT_RULES)?.fields;
  return automaticMetadata({ ...file, embedded: embeddedFields(embedded(facts), named) }, DEFAULT_RULES);
}
const comic = (comicInfo) => read('plain.cbz', { comicInfo });

describe('precedence', () => {
  test('ComicInfo wins field by field, and the rule fills the rest', () => {
    expect(read('Kim - Sky Harbor v03.cbz', { comicInfo: { title: 'Landfall', writer: ' ' } })).toEqual({
      title: 'Landfall',
      series: 'Sky Harbor',
      author: ['Kim'],
      volume: 3,
    });
  });

  test('a rule wins over PDF info, which fills the rest', () => {
    expect(read('Lichens, Volume 2.pdf', { title: 'Other', author: 'Roe, Ana; Kim' })).toEqual({
      title: 'Lichens',
      series: 'Lichens',
      volume: 2,
      author: ['Roe, Ana', 'Kim'],
    });
  });

  test('PDF info wins over the bare name, without its control characters', () => {
    expect(read('scan_1.pdf', { title: 'Tide\r\nTables\0' })).toEqual({ title: 'Tide Tables' });
  });

  test('nothing overwrites an edit', () => {
    const book = createBook({ title: 'Mine', genre: null, editedFields: ['title', 'genre'] });
    expect(automaticChanges(book, { title: 'Theirs', genre: 'Western', volume: 2 })).toEqual({ volume: 2 });
  });
});

describe('PDF titles', () => {
  test.each([
    'Untitled',
    'untitled-1',
    'ch01-final.indd',
    'Microsoft Word - report',
    'Document1',
    'a.DOCX',
    'Layout 1',
    'Adobe Photoshop PDF',
    '<4D6963726F736F6674>',
    'ForÃªt',
    '---',
    ' ',
  ])('%j is junk', (title) => expect(read('Good Name.pdf', { title }).title).toBe('Good Name'));

  test.each(['1984', 'Untitled Dreams', 'Node.js', 'The Document', '星の駅', '📚'])(
    '%j is a title',
    (title) => expect(read('scan.pdf', { title }).title).toBe(title),
  );
});

test.each([
  ['Ann Lee, Bob Roe', ['Ann Lee', 'Bob Roe']],
  ['Lee, Ann', ['Lee, Ann']],
  ['Ann Lee, Jr.', ['Ann Lee, Jr.']],
])('the PDF author %j', (author, expected) => expect(read('a.pdf', { author }).author).toEqual(expected));

describe('ComicInfo', () => {
  test('has the chapter as its Number where the file name says so', () => {
    expect(read('Moths Ch.12.cbz', { comicInfo: { number: '12', volume: '3' } })).toMatchObject({
      volume: 3,
      chapter: 12,
    });
  });
  test('gives every field', () => {
    const info = { title: 'A', series: 'B', number: '026', volume: '2', writer: 'C, D', publisher: 'E' };
    const more = { genre: 'Mystery, Noir', tags: 'x, X,y,', year: '2009', month: '7', day: '27' };
    expect(comic({ ...info, ...more })).toEqual({
      title: 'A',
      series: 'B',
      volume: 26,
      author: ['C', 'D'],
      publisher: 'E',
      genre: 'Mystery',
      tags: ['x', 'y'],
      publishedDate: '2009-07-27',
    });
  });

  test.each([
    [
      { series: 'B', title: ' ' },
      { title: 'B', series: 'B' },
    ],
    [{ number: '0' }, { volume: 0 }],
    [{ number: '7.5' }, { volume: 7.5 }],
    [{ number: 'Annual', volume: '3' }, { volume: 3 }],
    [{ volume: '1950' }, {}],
    [{ volume: '-1', year: '-1', month: '4' }, {}],
    [{ year: '2021', month: '2', day: '30' }, { publishedDate: '2021-02' }],
    [{ year: '2021', month: '13', day: '1' }, { publishedDate: '2021' }],
    [{ year: '2021', month: '-1', day: '5' }, { publishedDate: '2021' }],
  ])('%j', (info, expected) => expect(comic(info)).toEqual({ title: 'plain', ...expected }));

  test.each([
    ['YesAndRightToLeft', true],
    ['Yes', false],
    ['No', false],
  ])('Manga = %s', (manga, expected) => {
    expect(readsRightToLeft(embedded({ comicInfo: { manga } }))).toBe(expected);
  });
});

test('whatever a book says of itself, the edit form accepts it unchanged', () => {
  const { book: schema } = createFormSchemas((problem) => problem);
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 30 }),
    fc.integer({ min: -5, max: 3000 }).map(String),
    fc.constantFrom('📚'.repeat(400), 'a;b, c', 'x, x', ',', '0.001'),
  );
  const keys = [
    'title',
    'series',
    'number',
    'volume',
    'writer',
    'publisher',
    'genre',
    'tags',
    'year',
    'month',
    'day',
  ];
  const comicInfo = fc.option(fc.dictionary(fc.constantFrom(...keys), text));
  fc.assert(
    fc.property(text, fc.record({ title: text, author: text, comicInfo }), (name, facts) => {
      const book = createBook(read(`${name}.cbz`, facts));
      const values = schema.parse(formTextOf(book));
      for (const field of METADATA_FIELDS.filter((name) => name !== 'author'))
        expect(values[field]).toEqual(book[field]);
    }),
    { seed: 11, numRuns: 600 },
  );
});
