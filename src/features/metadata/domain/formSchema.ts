import { z } from 'zod';

import { READING_STATUSES, type Book } from '@/src/features/books/domain/book';

import { METADATA_FIELDS, type MetadataField } from './fields';
import { FIELD_PARSERS, fieldText, readTypedTags, type FieldProblem, type Parsed } from './fieldText';

/** The rules of Info/Edit and Batch Edit. `describe` words each problem for the user. */
export function createFormSchemas(describe: (problem: FieldProblem) => string) {
  const field = <Value>(read: (text: string) => Parsed<Value>) =>
    z.string().transform((text, context) => {
      const parsed = read(text);
      if ('value' in parsed) return parsed.value;
      context.addIssue({ code: 'custom', message: describe(parsed.problem) });
      return z.NEVER;
    });

  const book = z.object({
    title: field(FIELD_PARSERS.title),
    author: field(FIELD_PARSERS.author),
    series: field(FIELD_PARSERS.series),
    volume: field(FIELD_PARSERS.volume),
    chapter: field(FIELD_PARSERS.chapter),
    genre: field(FIELD_PARSERS.genre),
    publisher: field(FIELD_PARSERS.publisher),
    publishedDate: field(FIELD_PARSERS.publishedDate),
    isbn: field(FIELD_PARSERS.isbn),
    tags: field(FIELD_PARSERS.tags),
    /** What stands in the tag box is saved too, without a press on Add. */
    typedTags: field(readTypedTags),
    status: z.enum(READING_STATUSES).nullable(),
  });

  // Titles that differ start out blank, and stay as they are.
  const titleOrBlank = (text: string): Parsed<string> =>
    text === '' ? { value: '' } : FIELD_PARSERS.title(text);

  return { book, mixedTitles: book.extend({ title: field(titleOrBlank) }) };
}

type BookSchema = ReturnType<typeof createFormSchemas>['book'];
export type FormText = z.input<BookSchema>;
export type FormValues = z.output<BookSchema>;

export function formTextOf(book: Partial<Book>): FormText {
  const texts = Object.fromEntries(METADATA_FIELDS.map((field) => [field, fieldText(book, field)]));
  return { ...(texts as Record<MetadataField, string>), typedTags: '', status: book.status ?? null };
}
