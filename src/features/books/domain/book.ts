import type { BookFormat, Rect } from '@/src/engine/protocol/values';
import type { ReaderSettings } from '@/src/features/settings/domain/readerSettings';

export type StorageState = 'local' | 'cloudOnly' | 'downloading' | 'ghost' | 'missing';

export const READING_STATUSES = ['unread', 'reading', 'finished'] as const;
export type ReadingStatus = (typeof READING_STATUSES)[number];

export interface BookMetadata {
  title: string;
  author: string[];
  genre: string | null;
  publisher: string | null;
  /** YYYY, YYYY-MM or YYYY-MM-DD. */
  publishedDate: string | null;
  isbn: string | null;
  series: string | null;
  volume: number | null;
  tags: string[];
}

export interface Book extends BookMetadata {
  id: string;
  /** SHA-256 of the first 1 MB plus the size. Empty until a cloud book is downloaded. */
  fileHash: string;
  fileName: string;
  format: BookFormat;
  fileSize: number;
  localPath: string | null;
  cloudPath: string | null;
  storageState: StorageState;
  /** Such a file is never evicted, even if the cloud folder has it too. */
  importedDirectly: boolean;
  /** 0 while unknown, and for a file that won't open. */
  pageCount: number;
  /** Fields that the user has set, which nothing automatic overwrites. */
  editedFields: (keyof BookMetadata)[];
  /** The reader settings that the file declares, or that its pages call for. */
  declared: Partial<ReaderSettings>;
  /** The edition of `examineBook` that last looked into the file. */
  examinedBy: number;
  status: ReadingStatus;
  coverCrop: Rect | null;
  coverAuto: boolean;
  /** The path of a picture that replaces the first page as the cover. */
  customCover: string | null;
  addedAt: string;
  openedAt: string | null;
  lastPage: number;
  /** How far into `lastPage` the reader was, from 0 to 1. */
  lastPageOffset: number;
}

type NewBookFacts = Pick<Book, 'id' | 'title' | 'fileName' | 'format' | 'fileSize' | 'addedAt'>;

/** The fields that a stored record may lack. */
export const LATER_BOOK_FIELDS = {
  declared: {},
  examinedBy: 1,
} satisfies Partial<Book>;

export function createBook(facts: NewBookFacts & Partial<Book>): Book {
  return {
    ...LATER_BOOK_FIELDS,
    author: [],
    genre: null,
    publisher: null,
    publishedDate: null,
    isbn: null,
    series: null,
    volume: null,
    tags: [],
    fileHash: '',
    localPath: null,
    cloudPath: null,
    storageState: 'local',
    importedDirectly: true,
    pageCount: 0,
    editedFields: [],
    status: 'unread',
    coverCrop: null,
    coverAuto: true,
    customCover: null,
    openedAt: null,
    lastPage: 1,
    lastPageOffset: 0,
    ...facts,
  };
}

/** What the page engine needs to read a book, or null while its file is not on the device. */
export function fileOf(book: Pick<Book, 'localPath' | 'fileSize' | 'fileHash'>) {
  return book.localPath === null ? null : { path: book.localPath, size: book.fileSize, hash: book.fileHash };
}

/** From 0 to 1. */
export function readFraction({ lastPage, pageCount }: Book): number {
  return pageCount === 0 ? 0 : Math.min(lastPage / pageCount, 1);
}

/** A Ghost or a Missing book: only importing or relinking its file brings it back. */
export function isFileAbsent({ storageState }: Book): boolean {
  return storageState === 'ghost' || storageState === 'missing';
}
