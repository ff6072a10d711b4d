import { bookmarks, highlights } from '@/src/features/annotations/data/annotationSlices';
import type { Bookmark, Highlight } from '@/src/features/annotations/domain/annotation';
import { booksReducer } from '@/src/features/books/data/booksSlice';
import { coversReducer } from '@/src/features/books/data/coversSlice';
import { historyReducer } from '@/src/features/books/data/historySlice';
import { readerSettingsReducer } from '@/src/features/books/data/readerSettingsSlice';
import { removalsReducer, type Removal } from '@/src/features/books/data/removalsSlice';
import { sessionReducer } from '@/src/features/books/data/sessionSlice';
import { LATER_BOOK_FIELDS, type Book } from '@/src/features/books/domain/book';
import type { BookSettings } from '@/src/features/books/domain/bookSettings';
import type { Cover } from '@/src/features/books/domain/cover';
import { cloudClaimsReducer } from '@/src/features/cloud/data/claimsSlice';
import { cloudReducer, cloudStatusReducer } from '@/src/features/cloud/data/cloudSlice';
import type { Claim } from '@/src/features/cloud/domain/reconcile';
import { libraryViewReducer } from '@/src/features/library/data/libraryViewSlice';
import { rulesReducer } from '@/src/features/metadata/data/rulesSlice';
import { appSettingsReducer } from '@/src/features/settings/data/appSettingsSlice';
import { MIGRATIONS } from '@/src/features/storage/data/migrations';
import type { StoreDefinition } from '@/src/infrastructure/store/persistence';
import type { Shape } from '@/src/infrastructure/store/shapes';

const annotationShape = { id: 'string', bookId: 'string', note: 'string', createdAt: 'string' } as const;

export const storeDefinition: StoreDefinition = {
  stored: {
    appSettings: appSettingsReducer,
    bookmarks: bookmarks.reducer,
    books: booksReducer,
    cloud: cloudReducer,
    cloudClaims: cloudClaimsReducer,
    covers: coversReducer,
    highlights: highlights.reducer,
    history: historyReducer,
    libraryView: libraryViewReducer,
    readerSettings: readerSettingsReducer,
    removals: removalsReducer,
    rules: rulesReducer,
    session: sessionReducer,
  },
  passing: { cloudStatus: cloudStatusReducer },
  unsnapshotted: ['removals', 'session'],
  migrations: MIGRATIONS,
  rowDefaults: { books: LATER_BOOK_FIELDS },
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
