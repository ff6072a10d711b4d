import { LATER_BOOK_FIELDS, type Book, type BookMetadata } from '@/src/features/books/domain/book';
import type { BookSettings } from '@/src/features/books/domain/bookSettings';
import { numbered } from '@/src/features/metadata/data/rulesSlice';
import { automaticChanges, METADATA_FIELDS, tidyText } from '@/src/features/metadata/domain/fields';
import { fieldText } from '@/src/features/metadata/domain/fieldText';
import { tidyName } from '@/src/features/metadata/domain/numberShapes';
import { DEFAULT_RULES, matchRules, type ExtractionRule } from '@/src/features/metadata/domain/rules';
import { DEFAULT_READER_SETTINGS, differingSettings } from '@/src/features/settings/domain/readerSettings';
import type { Fields, Migration, Slices } from '@/src/infrastructure/store/format';
import { withRows, type Table } from '@/src/infrastructure/store/table';
import { withoutExtension } from '@/src/shared/fileName';

/** Converts the rows of a table that lack `field`, which marks a converted one. */
function convertRows<Row extends object>(table: Fields = {}, field: keyof Row, convert: (row: Row) => Row) {
  const shards = Object.values(table as Table<Row>);
  const pending = shards.flatMap((shard) => Object.entries(shard)).filter(([, row]) => !(field in row));
  return withRows(
    table as Table<Row>,
    pending.map(([id, row]) => [id, convert(row)]),
  );
}

function recordChosenSettings({ appSettings, readerSettings }: Slices): Slices {
  const defaults = { ...DEFAULT_READER_SETTINGS, ...(appSettings?.defaultReader as object | undefined) };
  return {
    appSettings: { ...appSettings, defaultReader: defaults },
    readerSettings: convertRows<BookSettings>(readerSettings, 'chosen', (row) => ({
      ...DEFAULT_READER_SETTINGS,
      ...row,
      chosen: differingSettings({ ...defaults, ...row }, defaults),
    })),
  };
}

const FORMAT_1_RULES = [
  '{*}[{author}] {title} 第{volume}巻{*}',
  '{series} v{volume} - {title} ({year}){*}.cb{*}',
  '{title} {volume} ({year}){*}.cb{*}',
  '{author} - {title} v{volume}.cb{*}',
  '{title} v{volume}{*}.cb{*}',
  '{title} ({year}){*}.cb{*}',
  '{title} vol{volume}',
];

const rulesIn = ({ rules }: Slices) => (rules?.list as ExtractionRule[] | undefined) ?? DEFAULT_RULES;

function renewDefaultRules(slices: Slices): Slices {
  const list = rulesIn(slices);
  const old = list.filter(({ id, pattern }) => id === `default-${FORMAT_1_RULES.indexOf(pattern)}`);
  if (old.length === 0) return {};
  const renewed = DEFAULT_RULES.map((rule) => ({
    ...rule,
    enabled:
      old.find(({ pattern }) => pattern === rule.pattern)?.enabled ?? old.some(({ enabled }) => enabled),
  }));
  return { rules: { ...numbered([...list.filter((rule) => !old.includes(rule)), ...renewed]) } };
}

/** Whatever neither the user nor the file's name gave a book must have come from inside the file. */
function presumablyEmbedded(book: Book): Partial<BookMetadata> {
  const name = tidyName(book.fileName);
  const fields = METADATA_FIELDS.filter(
    (field) => !book.editedFields.includes(field) && !name.includes(tidyName(fieldText(book, field))),
  );
  return Object.fromEntries(fields.map((field) => [field, book[field]]));
}

/** What today's rules add to a book. Nothing that it has is replaced, except a title that is only its file's name. */
function seriesAndNumbers(book: Book, rules: readonly ExtractionRule[]): Partial<BookMetadata> {
  const { title, series, volume = null, chapter = null } = matchRules(book, rules)?.fields ?? {};
  if (volume === null && chapter === null) return {};
  const hadChapterAsVolume = chapter !== null && book.volume === chapter;
  return {
    title: book.title === tidyText(withoutExtension(book.fileName)) ? title : undefined,
    series: book.series ?? series,
    volume: hadChapterAsVolume ? volume : (book.volume ?? volume),
    chapter: hadChapterAsVolume && book.editedFields.includes('volume') ? null : chapter,
  };
}

function giveBooksTheirSeries(slices: Slices): Slices {
  const rules = rulesIn(slices);
  return {
    books: convertRows<Book>(slices.books, 'embedded', (row) => {
      const book = { ...LATER_BOOK_FIELDS, ...row };
      return {
        ...book,
        ...automaticChanges(book, seriesAndNumbers(book, rules)),
        embedded: presumablyEmbedded(book),
      };
    }),
  };
}

export const MIGRATIONS: Migration[] = [
  { to: 2, convert: recordChosenSettings },
  { to: 2, convert: renewDefaultRules },
  { to: 2, convert: giveBooksTheirSeries },
];
