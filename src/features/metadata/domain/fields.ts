import type { Book, BookMetadata } from '@/src/features/books/domain/book';
import { perName } from '@/src/shared/memo';

export type MetadataField = keyof BookMetadata;

export const METADATA_FIELDS = [
  'title',
  'author',
  'series',
  'volume',
  'chapter',
  'genre',
  'publisher',
  'publishedDate',
  'isbn',
  'tags',
] as const satisfies MetadataField[];

export const MAX_TEXT_LENGTH = 300;
export const MAX_TAG_LENGTH = 50;

/** One line of text without control characters or stray spaces. */
export function tidyText(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** In characters as people count them, so an emoji is one. */
export function lengthOf(text: string): number {
  return [...text].length;
}

export function splitList(text: string, separator: string | RegExp): string[] {
  return text.split(separator).map(tidyText).filter(Boolean);
}

export const tagKey = perName((tag) => tag.normalize('NFC').toLowerCase());

/** Each tag once, whatever its case, in its first spelling. */
export function uniqueTags(tags: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const tag of tags) if (!byKey.has(tagKey(tag))) byKey.set(tagKey(tag), tag);
  return [...byKey.values()];
}

const MAX_FOUND_ITEMS = 100;

function clipped(text: string): string {
  const tidy = tidyText(text);
  if (tidy.length <= MAX_TEXT_LENGTH) return tidy;
  return [...tidy.slice(0, 2 * MAX_TEXT_LENGTH)].slice(0, MAX_TEXT_LENGTH).join('').trim();
}

/** What a source really says: its empty values dropped, and the rest cut to what the form would accept. */
export function foundFields(source: {
  [Field in MetadataField]?: BookMetadata[Field] | null;
}): Partial<BookMetadata> {
  const entries = Object.entries(source).flatMap(([field, raw]): [string, unknown][] => {
    if (typeof raw === 'number') return [[field, raw]];
    const value = Array.isArray(raw) ? raw.slice(0, MAX_FOUND_ITEMS).map(clipped) : clipped(raw ?? '');
    return value.length > 0 ? [[field, value]] : [];
  });
  return Object.fromEntries(entries);
}

export function isSameValue(a: BookMetadata[MetadataField], b: BookMetadata[MetadataField]): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

function differences(book: Book, values: Partial<BookMetadata>, skipped: readonly MetadataField[]) {
  const changes: Partial<BookMetadata> = {};
  for (const field of METADATA_FIELDS) {
    const value = values[field];
    if (value !== undefined && !skipped.includes(field) && !isSameValue(book[field], value))
      Object.assign(changes, { [field]: value });
  }
  return changes;
}

/** The values that differ from the book's, except where the user has set the field. */
export function automaticChanges(book: Book, values: Partial<BookMetadata>): Partial<BookMetadata> {
  return differences(book, values, book.editedFields);
}

/** The values that differ from the book's, marked as the user's own. */
export function editChanges(book: Book, values: Partial<BookMetadata>): Partial<Book> {
  const changes = differences(book, values, []);
  const newlyEdited = METADATA_FIELDS.filter(
    (field) => field in changes && !book.editedFields.includes(field),
  );
  return newlyEdited.length > 0
    ? { ...changes, editedFields: [...book.editedFields, ...newlyEdited] }
    : changes;
}
