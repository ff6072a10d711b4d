import { z } from 'zod';

import { READING_STATUSES, type Book } from '@/src/features/books/domain/book';

import { METADATA_FIELDS, type MetadataField } from './fields';
import { FIELD_READERS, fieldText, readTypedTags, type FieldProblem, type Reading } from './fieldText';

/** The rules of Book Detail and Batch Edit. `describe` words each problem for the user. */
export function createFormSchemas(describe: (problem: FieldProblem) => string) {
  const field = <Value>(read: (text: string) => Reading<Value>) =>
    z.string().transform((text, context) => {
      const reading = read(text);
      if ('value' in reading) return reading.value;
      context.addIssue({ code: 'custom', message: describe(reading.problem) });
      return z.NEVER;
    });

  const book = z.object({
    title: field(FIELD_READERS.title),
    author: field(FIELD_READERS.author),
    series: field(FIELD_READERS.series),
    volume: field(FIELD_READERS.volume),
    genre: field(FIELD_READERS.genre),
    publisher: field(FIELD_READERS.publisher),
    publishedDate: field(FIELD_READERS.publishedDate),
    isbn: field(FIELD_READERS.isbn),
    tags: field(FIELD_READERS.tags),
    /** What stands in the tag box is saved too, without a press on Add. */
    typedTags: field(readTypedTags),
    status: z.enum(READING_STATUSES).nullable(),
  });

  // Titles that differ start out blank, and stay as they are.
  const titleOrBlank = (text: string): Reading<string> =>
    text === '' ? { value: '' } : FIELD_READERS.title(text);

  return { book, mixedTitles: book.extend({ title: field(titleOrBlank) }) };
}

type BookSchema = ReturnType<typeof createFormSchemas>['book'];
export type FormText = z.input<BookSchema>;
export type FormValues = z.output<BookSchema>;

export function formTextOf(book: Partial<Book>): FormText {
  const texts = Object.fromEntries(METADATA_FIELDS.map((field) => [field, fieldText(book, field)]));
  return { ...(texts as Record<MetadataField, string>), typedTags: '', status: book.status ?? null };
}
