import { contentKey, READING_STATUSES, type Book, type StorageState } from '@/src/features/books/domain/book';
import { withoutExtension } from '@/src/shared/fileName';

import { isSameValue, METADATA_FIELDS, uniqueTags, type MetadataField } from './fields';

/** From the best source to none: edited, embedded, read from the name, the bare name, empty. */
function worthOf(book: Book, field: MetadataField): number {
  const value = book[field];
  if (book.editedFields.includes(field)) return 4;
  if (value === null || (Array.isArray(value) && value.length === 0)) return 0;
  if (isSameValue(value, book.embedded[field] ?? null)) return 3;
  return value === withoutExtension(book.fileName) ? 1 : 2;
}

const STATES_BY_WORTH: StorageState[] = ['missing', 'ghost', 'cloudOnly', 'downloading', 'local'];

const fileWorth = ({ storageState, importedDirectly }: Book) =>
  STATES_BY_WORTH.indexOf(storageState) + Number(storageState === 'local' && importedDirectly);

const coverWorth = ({ customCover, coverCrop, coverAuto }: Book) =>
  customCover ? 3 : coverCrop ? 2 : Number(!coverAuto);

/** Makes one record of two that stand for the same file. Where they are equally good, the first stands. */
export function mergeRecords(kept: Book, other: Book): Book {
  const better = (worth: (book: Book) => number | string) => (worth(other) > worth(kept) ? other : kept);
  const fields = METADATA_FIELDS.map((field) => [field, better((book) => worthOf(book, field))[field]]);
  const { localPath, storageState, importedDirectly, downloadedAt } = better(fileWorth);
  const { fileHash, fileSize } = better((book) => Number(book.fileHash !== ''));
  const { format, pageCount, embedded, sharesTitle, declared, coverPage, examinedBy } = better((book) =>
    Number(book.fileHash === fileHash && book.pageCount > 0),
  );
  const { customCover, coverCrop, coverAuto } = better(coverWorth);
  const later = better((book) => book.openedAt ?? '');
  const { openedAt, lastPage, lastPageOffset, lastFocus, waysBack } = later;
  return {
    ...kept,
    ...Object.fromEntries(fields),
    ...{ localPath, storageState, importedDirectly, downloadedAt, fileHash, fileSize },
    ...{ format, pageCount, embedded, sharesTitle, declared, coverPage, examinedBy },
    ...{ customCover, coverCrop, coverAuto, openedAt, lastPage, lastPageOffset, lastFocus, waysBack },
    status: openedAt ? later.status : better((book) => READING_STATUSES.indexOf(book.status)).status,
    tags: uniqueTags([...kept.tags, ...other.tags]),
    editedFields: [...new Set([...kept.editedFields, ...other.editedFields])],
    cloudPath: kept.cloudPath ?? other.cloudPath,
    folder: kept.folder ?? other.folder,
    addedAt: kept.addedAt < other.addedAt ? kept.addedAt : other.addedAt,
  };
}

/** The older record is the one that remains. */
export function olderAndNewer(one: Book, other: Book): [Book, Book] {
  return one.addedAt <= other.addedAt ? [one, other] : [other, one];
}

/** Pairs of records with the same content, as a kill in mid-merge leaves them. */
export function findTwins(books: readonly Book[]): [Book, Book][] {
  const first = new Map<string, Book>();
  const twins: [Book, Book][] = [];
  for (const book of books) {
    const key = contentKey(book);
    const twin = first.get(key);
    if (twin) twins.push([twin, book]);
    if (twin || key === '') first.delete(key);
    else first.set(key, book);
  }
  return twins;
}
