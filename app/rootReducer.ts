import { bookmarks, highlights } from '@/src/features/annotations/data/annotationSlices';
import { booksReducer } from '@/src/features/library/data/booksSlice';
import { historyReducer } from '@/src/features/library/data/historySlice';
import { readerSettingsReducer } from '@/src/features/reader/data/readerSettingsSlice';
import { sessionReducer } from '@/src/features/reader/data/sessionSlice';
import { appSettingsReducer } from '@/src/features/settings/data/appSettingsSlice';

/** Each top-level field of these slices is stored as one value. */
export const storedReducers = {
  appSettings: appSettingsReducer,
  bookmarks: bookmarks.reducer,
  books: booksReducer,
  highlights: highlights.reducer,
  history: historyReducer,
  readerSettings: readerSettingsReducer,
  session: sessionReducer,
};
