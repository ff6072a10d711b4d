import type { BookMetadata } from '@/src/features/books/domain/book';

import { parseDate, type DateProblem } from './date';
import {
  lengthOf,
  MAX_TAG_LENGTH,
  MAX_TEXT_LENGTH,
  splitList,
  tidyText,
  uniqueTags,
  type MetadataField,
} from './fields';
import { parseIsbn, type IsbnProblem } from './isbn';

export type FieldProblem = 'titleRequired' | 'tooLong' | 'tagTooLong' | 'volume' | DateProblem | IsbnProblem;
export type Parsed<Value> = { value: Value } | { problem: FieldProblem };

/** Tags in a form are one string, a tag to a line. */
export const TAG_SEPARATOR = '\n';
const NUMBER = /^(?:(?:volume|vol\.?|v|chapter|ch\.?|c|#) ?)?(\d{1,6}(?:[.,]\d{1,3})?)$/i;

const readText = (text: string): Parsed<string> =>
  lengthOf(text) > MAX_TEXT_LENGTH ? { problem: 'tooLong' } : { value: text };

function optional<Value>(read: (text: string) => Parsed<Value>) {
  return (text: string): Parsed<Value | null> => {
    const tidy = tidyText(text);
    return tidy === '' ? { value: null } : read(tidy);
  };
}

const readNumber = optional<number>((text) => {
  const number = NUMBER.exec(text.normalize('NFKC'))?.[1];
  return number ? { value: Number(number.replace(',', '.')) } : { problem: 'volume' };
});

/** Commas part the authors, unless semicolons do: that leaves room for "Doe, Jane; Roe, Sam". */
function readAuthors(text: string): Parsed<string[]> {
  const names = splitList(text, text.includes(';') ? ';' : /[,、，]/);
  return names.some((name) => lengthOf(name) > MAX_TEXT_LENGTH)
    ? { problem: 'tooLong' }
    : { value: [...new Set(names)] };
}

function authorsText(names: readonly string[]): string {
  if (!names.some((name) => /[,、，]/.test(name))) return names.join(', ');
  return names.length === 1 ? `${names[0]};` : names.join('; ');
}

function readTags(text: string, separator: string | RegExp = TAG_SEPARATOR): Parsed<string[]> {
  const tags = uniqueTags(splitList(text, separator));
  return tags.some((tag) => lengthOf(tag) > MAX_TAG_LENGTH) ? { problem: 'tagTooLong' } : { value: tags };
}

/** What is typed or pasted into the tag box may hold several tags. */
export const readTypedTags = (text: string) => readTags(text, /[,、，\n]/);

/** The value that each field's text stands for. What people plainly mean is accepted. */
export const FIELD_PARSERS: { [Field in MetadataField]: (text: string) => Parsed<BookMetadata[Field]> } = {
  title: (text) => (tidyText(text) === '' ? { problem: 'titleRequired' } : readText(tidyText(text))),
  author: readAuthors,
  series: optional(readText),
  genre: optional(readText),
  publisher: optional(readText),
  volume: readNumber,
  chapter: readNumber,
  publishedDate: optional(parseDate),
  isbn: optional(parseIsbn),
  tags: (text) => readTags(text),
};

export function fieldText(metadata: Partial<BookMetadata>, field: MetadataField): string {
  if (field === 'author') return authorsText(metadata.author ?? []);
  if (field === 'tags') return (metadata.tags ?? []).join(TAG_SEPARATOR);
  return String(metadata[field] ?? '');
}
