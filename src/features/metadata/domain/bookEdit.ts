import type { Book, BookMetadata, ReadingStatus } from '@/src/features/books/domain/book';
import { valueKey } from '@/src/features/books/domain/filters';

import {
  automaticChanges,
  editChanges,
  isSameValue,
  METADATA_FIELDS,
  uniqueTags,
  type MetadataField,
} from './fields';
import type { ExtractionRule } from './rules';
import { metadataAsImported } from './sources';

/** What the user changed, for one book or for many. */
export interface BookEdit {
  values: Partial<BookMetadata>;
  /** Those of `values` that file name rules filled in, which are no edits. */
  automatic?: readonly MetadataField[];
  addedTags?: readonly string[];
  removedTags?: readonly string[];
  status?: ReadingStatus;
  /** Read each file name again with these. Fields that the user has set stay. */
  rules?: readonly ExtractionRule[];
}

/** Makes the function that gives the fields of a book that the edit changes. */
export function changesFor({
  values,
  automatic = [],
  addedTags = [],
  removedTags = [],
  status,
  rules,
}: BookEdit) {
  // One chip stands for every spelling of a tag.
  const removed = new Set(removedTags.map(valueKey));
  const retags = addedTags.length + removed.size > 0;

  return (book: Book): Partial<Book> => {
    const tags = values.tags ?? book.tags;
    const own = retags
      ? { ...values, tags: uniqueTags([...tags.filter((tag) => !removed.has(valueKey(tag))), ...addedTags]) }
      : values;
    const changes = {
      ...(rules && automaticChanges(book, { ...metadataAsImported(book, rules), ...own })),
      ...editChanges(book, own),
    };
    if (automatic.length > 0)
      changes.editedFields = (changes.editedFields ?? book.editedFields).filter(
        (field) => !automatic.includes(field),
      );
    if (status && status !== book.status) changes.status = status;
    return changes;
  };
}

const EDITABLE_FIELDS = [...METADATA_FIELDS, 'status'] as const;

/** Takes back the tags that an edit added or removed, and no others. */
function undoTags(current: string[], before: string[], after: string[]): string[] {
  const kept = current.filter((tag) => before.includes(tag) || !after.includes(tag));
  return uniqueTags([...before.filter((tag) => kept.includes(tag) || !after.includes(tag)), ...kept]);
}

/** Takes back `changes`, which were made to `before`. `whole` is false if a field has been edited since, and stays. */
export function undoChanges(current: Book, before: Book, changes: Partial<Book>) {
  const changed = EDITABLE_FIELDS.filter((field) => field in changes);
  const undone = changed.filter((field) => isSameValue(current[field], changes[field] ?? null));
  const restored: Partial<Book> = {
    ...(changes.tags && { tags: undoTags(current.tags, before.tags, changes.tags) }),
    ...Object.fromEntries(undone.map((field) => [field, before[field]])),
    editedFields: current.editedFields.filter(
      (field) => !undone.includes(field) || before.editedFields.includes(field),
    ),
  };
  return { changes: restored, whole: changed.every((field) => field === 'tags' || undone.includes(field)) };
}

/** The values that all the books share. A field in which they differ is absent. */
export function sharedValues([first, ...others]: readonly Book[]): Partial<Book> {
  if (!first) return {};
  const shared = EDITABLE_FIELDS.filter((field) =>
    others.every((book) => isSameValue(book[field], first[field])),
  );
  return Object.fromEntries(shared.map((field) => [field, first[field]]));
}
