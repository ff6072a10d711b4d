import { bookmarks, highlights } from '@/src/features/annotations/data/annotationSlices';
import { booksReducer } from '@/src/features/books/data/booksSlice';
import { coversReducer } from '@/src/features/books/data/coversSlice';
import { historyReducer } from '@/src/features/books/data/historySlice';
import { readerSettingsReducer } from '@/src/features/books/data/readerSettingsSlice';
import { removalsReducer } from '@/src/features/books/data/removalsSlice';
import { sessionReducer } from '@/src/features/books/data/sessionSlice';
import { cloudClaimsReducer } from '@/src/features/cloud/data/claimsSlice';
import { cloudReducer, cloudStatusReducer } from '@/src/features/cloud/data/cloudSlice';
import { importingReducer } from '@/src/features/importing/data/importingSlice';
import { libraryPlaceReducer } from '@/src/features/library/data/libraryPlaceSlice';
import { libraryViewReducer } from '@/src/features/library/data/libraryViewSlice';
import { rulesReducer } from '@/src/features/metadata/data/rulesSlice';
import { appSettingsReducer } from '@/src/features/settings/data/appSettingsSlice';
import { SCHEMA } from '@/src/features/storage/data/schema';
import type { StoreDefinition } from '@/src/infrastructure/store/persistence';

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
    importing: importingReducer,
    libraryPlace: libraryPlaceReducer,
    libraryView: libraryViewReducer,
    readerSettings: readerSettingsReducer,
    removals: removalsReducer,
    rules: rulesReducer,
    session: sessionReducer,
  },
  passing: { cloudStatus: cloudStatusReducer },
  unsnapshotted: ['importing', 'libraryPlace', 'removals', 'session'],
  ...SCHEMA,
};
