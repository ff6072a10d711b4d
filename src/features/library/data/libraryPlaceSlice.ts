import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Filter } from '@/src/features/books/domain/filters';

/** Where the user is in the library, which outlasts the system closing the app. */
export interface LibraryPlace {
  filters: Filter[];
  /** Null at the very start. */
  topBookId: string | null;
}

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    libraryPlace: LibraryPlace;
  }
}

const initialState: LibraryPlace = { filters: [], topBookId: null };

const libraryPlaceSlice = createSlice({
  name: 'libraryPlace',
  initialState,
  reducers: {
    filtersChosen: (_state, { payload }: PayloadAction<Filter[]>) => ({ filters: payload, topBookId: null }),
    gridScrolled(state, { payload }: PayloadAction<string | null>) {
      state.topBookId = payload;
    },
  },
});

export const { filtersChosen, gridScrolled } = libraryPlaceSlice.actions;
export const libraryPlaceReducer = libraryPlaceSlice.reducer;
