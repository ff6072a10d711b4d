import type { EngineErrorCode } from '@/src/engine/protocol/errors';
import type { BookFormat, Rect } from '@/src/engine/protocol/values';
import type { ReaderSettings } from '@/src/features/settings/domain/readerSettings';

import type { WayBack, ZoomFocus } from './place';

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
  /** Or the issue. */
  volume: number | null;
  /** Or the episode, or an issue within a volume. */
  chapter: number | null;
  tags: string[];
}

export const NO_METADATA: Omit<BookMetadata, 'title'> = {
  author: [],
  genre: null,
  publisher: null,
  publishedDate: null,
  isbn: null,
  series: null,
  volume: null,
  chapter: null,
  tags: [],
};

export interface Book extends BookMetadata {
  id: string;
  /** SHA-256 of the first 1 MB plus the size. Empty until a cloud book is downloaded. */
  fileHash: string;
  fileName: string;
  /** The folders that it came from, from the one that the user picked, with `/` between them. Never a path. */
  folder: string | null;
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
  /** What the file says of itself, kept so that file name rules can be applied again in their place. */
  embedded: Partial<BookMetadata>;
  /** Its embedded title is that of other issues too, and so names none of them. */
  sharesTitle: boolean;
  /** Why the file would not open when it was last tried. */
  failure: EngineErrorCode | null;
  /** The reader settings that the file declares, or that its pages call for. */
  declared: Partial<ReaderSettings>;
  /** The edition of `examineBook` that last looked into the file. */
  examinedBy: number;
  status: ReadingStatus;
  coverPage: number;
  coverCrop: Rect | null;
  coverAuto: boolean;
  /** The path of a picture that replaces the first page as the cover. */
  customCover: string | null;
  /** The recipe of a cover that could not be drawn, and is not tried again unasked. */
  undrawnCover: string | null;
  addedAt: string;
  downloadedAt: string | null;
  openedAt: string | null;
  lastPage: number;
  /** How far into `lastPage` the reader was, from 0 to 1. */
  lastPageOffset: number;
  lastFocus: ZoomFocus | null;
  /** Where the latest jumps started from, the last one last. */
  waysBack: WayBack[];
}

type NewBookFacts = Pick<Book, 'id' | 'title' | 'fileName' | 'format' | 'fileSize' | 'addedAt'>;

/** The fields that a stored record may lack. */
export const LATER_BOOK_FIELDS = {
  chapter: null,
  folder: null,
  embedded: {},
  sharesTitle: false,
  failure: null,
  coverPage: 1,
  downloadedAt: null,
  declared: {},
  examinedBy: 1,
  undrawnCover: null,
  lastFocus: null,
  waysBack: [],
} satisfies Partial<Book>;

export function createBook(facts: NewBookFacts & Partial<Book>): Book {
  return {
    ...LATER_BOOK_FIELDS,
    ...NO_METADATA,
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

/** The same for two records of one file, and empty while unknown. Empty files differ only by name. */
export function contentKey({
  fileHash,
  fileSize,
  fileName,
}: Pick<Book, 'fileHash' | 'fileSize' | 'fileName'>): string {
  return fileHash && fileSize === 0 ? fileHash + fileName : fileHash;
}

/** From 0 to 1. */
export function readFraction({ lastPage, pageCount }: Book): number {
  return pageCount === 0 ? 0 : Math.min(lastPage / pageCount, 1);
}

/** A Ghost or a Missing book: only importing or relinking its file brings it back. */
export function isFileAbsent({ storageState }: Book): boolean {
  return storageState === 'ghost' || storageState === 'missing';
}
