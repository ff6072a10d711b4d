import type { EmbeddedMetadata } from '@/src/engine/protocol/values';
import { NO_METADATA, type Book, type BookMetadata } from '@/src/features/books/domain/book';
import { withoutExtension } from '@/src/shared/fileName';

import { calendarDate } from './date';
import { foundFields, lengthOf, MAX_TAG_LENGTH, splitList, tidyText, uniqueTags } from './fields';
import { parseIsbn } from './isbn';
import { pdfInfoFields } from './pdfInfo';
import { matchRules, type ExtractionRule, type NamedFile } from './rules';

type ComicInfo = NonNullable<EmbeddedMetadata['comicInfo']>;

const wholeNumber = (text = '') => (/^\s*0*[1-9]\d{0,3}\s*$/.test(text) ? Number(text) : undefined);

/** Number is the chapter where the file's name has one, unless it repeats the name's volume. */
function comicNumbers(info: ComicInfo, named: Partial<BookMetadata>) {
  const digits = /^\s*#?(\d{1,6}(?:\.\d{1,3})?)\s*$/.exec(info.number ?? '')?.[1];
  const number = digits ? Number(digits) : undefined;
  // Western comics put the year that a run began in Volume.
  const volume = [wholeNumber(info.volume)].find((counted = Infinity) => counted < 1900);
  const isChapter = named.chapter !== undefined && (number === named.chapter || number !== named.volume);
  return isChapter ? { volume, chapter: number } : { volume: number ?? volume };
}

/** As much of the date as is valid. Taggers write -1 for a part that they do not know. */
function comicDate(info: ComicInfo): string | null {
  const [year, month, day] = [info.year, info.month, info.day].map(wholeNumber);
  if (year === undefined) return null;
  return calendarDate(year, month, day) ?? calendarDate(year, month) ?? calendarDate(year);
}

function comicInfoFields(info: ComicInfo, named: Partial<BookMetadata>): Partial<BookMetadata> {
  const isbn = parseIsbn(info.gtin ?? '');
  return foundFields({
    title: tidyText(info.title ?? '') || info.series,
    series: info.series,
    ...comicNumbers(info, named),
    author: splitList(info.writer ?? '', ','),
    publisher: info.publisher,
    genre: splitList(info.genre ?? '', ',')[0],
    tags: uniqueTags(splitList(info.tags ?? '', ',').filter((tag) => lengthOf(tag) <= MAX_TAG_LENGTH)),
    publishedDate: comicDate(info),
    isbn: 'value' in isbn ? isbn.value : null,
  });
}

/** What a file says of itself. `named` is what its name says. */
export function embeddedFields(
  embedded: EmbeddedMetadata,
  named: Partial<BookMetadata> = {},
): Partial<BookMetadata> {
  return embedded.comicInfo ? comicInfoFields(embedded.comicInfo, named) : pdfInfoFields(embedded);
}

export function readsRightToLeft({ comicInfo, rightToLeft }: EmbeddedMetadata): boolean {
  return rightToLeft ?? comicInfo?.manga?.trim().toLowerCase() === 'yesandrighttoleft';
}

/** Each field from the first source that has it: ComicInfo.xml, a file name rule, PDF info, the bare name. */
export function automaticMetadata(
  file: NamedFile & Partial<Pick<Book, 'embedded' | 'sharesTitle'>>,
  rules: readonly ExtractionRule[],
): Partial<BookMetadata> & Pick<BookMetadata, 'title'> {
  const bare = { title: file.fileName, ...foundFields({ title: withoutExtension(file.fileName) }) };
  const named = matchRules(file, rules)?.fields;
  if (file.format !== 'pdf') return { ...bare, ...named, ...file.embedded };
  return { ...bare, ...file.embedded, ...(file.sharesTitle && bare), ...named };
}

/** Every field as an import would set it today, so that what an earlier rule filled is emptied again. */
export const metadataAsImported = (book: Book, rules: readonly ExtractionRule[]): BookMetadata => ({
  ...NO_METADATA,
  // No rule fills these.
  genre: book.genre,
  isbn: book.isbn,
  tags: book.tags,
  ...automaticMetadata(book, rules),
});
