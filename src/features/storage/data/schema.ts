import type { Bookmark, Highlight } from '@/src/features/annotations/domain/annotation';
import type { Removal } from '@/src/features/books/data/removalsSlice';
import { LATER_BOOK_FIELDS, type Book } from '@/src/features/books/domain/book';
import type { BookSettings } from '@/src/features/books/domain/bookSettings';
import type { Cover } from '@/src/features/books/domain/cover';
import type { Claim } from '@/src/features/cloud/domain/reconcile';
import type { Shape } from '@/src/infrastructure/store/shapes';
import type { StoredSchema } from '@/src/infrastructure/store/upgrade';

import { MIGRATIONS } from './migrations';

const annotationShape = { id: 'string', bookId: 'string', note: 'string', createdAt: 'string' } as const;

/** Shared by the store, its snapshots and backups. */
export const SCHEMA: StoredSchema = {
  migrations: MIGRATIONS,
  rowDefaults: {
    books: LATER_BOOK_FIELDS,
    cloudClaims: { size: 0 } satisfies Partial<Claim>,
    removals: { coverFolders: [] } satisfies Partial<Removal>,
  },
  rowShapes: {
    bookmarks: { ...annotationShape, title: 'string' } satisfies Shape<Bookmark>,
    books: {
      id: 'string',
      title: 'string',
      fileName: 'string',
      fileHash: 'string',
      format: 'string',
      storageState: 'string',
      status: 'string',
      addedAt: 'string',
      author: 'array',
      tags: 'array',
      editedFields: 'array',
    } satisfies Shape<Book>,
    cloudClaims: { path: 'string', bookId: 'string' } satisfies Shape<Claim>,
    covers: { bookId: 'string', path: 'string' } satisfies Shape<Cover>,
    highlights: {
      ...annotationShape,
      text: 'string',
      color: 'string',
      rects: 'array',
    } satisfies Shape<Highlight>,
    readerSettings: { bookId: 'string', style: 'string', filters: 'object' } satisfies Shape<BookSettings>,
    removals: { bookId: 'string', outcome: 'string' } satisfies Shape<Removal>,
  },
};
