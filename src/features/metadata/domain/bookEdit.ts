import type { Book, BookMetadata, ReadingStatus } from '@/src/features/books/domain/book';

import { automaticChanges, editChanges, isSameValue, METADATA_FIELDS, tagKey, uniqueTags } from './fields';
import { matchRules, type ExtractionRule } from './rules';

/** What the user changed, for one book or for many. */
export interface BookEdit {
  values: Partial<BookMetadata>;
  addedTags?: readonly string[];
  removedTags?: readonly string[];
  status?: ReadingStatus;
  /** Read each file name again with these. Fields that the user has set stay. */
  rules?: readonly ExtractionRule[];
}

/** Makes the function that gives the fields of a book that the edit changes. */
export function changesFor({ values, addedTags = [], removedTags = [], status, rules }: BookEdit) {
  const removed = new Set(removedTags.map(tagKey));
  const retags = addedTags.length + removed.size > 0;

  return (book: Book): Partial<Book> => {
    const named = rules && matchRules(book.fileName, rules, book.format)?.fields;
    const tags = values.tags ?? book.tags;
    const own = retags
      ? { ...values, tags: uniqueTags([...tags.filter((tag) => !removed.has(tagKey(tag))), ...addedTags]) }
      : values;
    const automatic = named && automaticChanges(book, { ...named, ...own });
    return { ...automatic, ...editChanges(book, own), ...(status && status !== book.status && { status }) };
  };
}

const EDITABLE_FIELDS = [...METADATA_FIELDS, 'status'] as const;

/** Takes back `changes`, which were made to `before`, wherever nothing has changed the field since. */
export function undoChanges(current: Book, before: Book, changes: Partial<Book>): Partial<Book> {
  const undone = EDITABLE_FIELDS.filter((field) => {
    const value = changes[field];
    return value !== undefined && isSameValue(current[field], value);
  });
  return {
    ...Object.fromEntries(undone.map((field) => [field, before[field]])),
    editedFields: current.editedFields.filter(
      (field) => !undone.includes(field) || before.editedFields.includes(field),
    ),
  };
}

/** The values that all the books share. A field in which they differ is absent. */
export function sharedValues([first, ...others]: readonly Book[]): Partial<Book> {
  if (!first) return {};
  const shared = EDITABLE_FIELDS.filter((field) =>
    others.every((book) => isSameValue(book[field], first[field])),
  );
  return Object.fromEntries(shared.map((field) => [field, first[field]]));
}
