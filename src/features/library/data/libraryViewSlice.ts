import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SORT, type Sort } from '../domain/sort';

export const LIBRARY_VIEWS = ['books', 'series'] as const;

export interface LibraryViewState {
  view: (typeof LIBRARY_VIEWS)[number];
  sort: Sort;
}

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    libraryView: LibraryViewState;
  }
}

const initialState: LibraryViewState = { view: 'books', sort: DEFAULT_SORT };

const libraryViewSlice = createSlice({
  name: 'libraryView',
  initialState,
  reducers: {
    viewChosen: (state, { payload }: PayloadAction<LibraryViewState['view']>) => ({
      ...state,
      view: payload,
    }),
    sortChosen: (state, { payload }: PayloadAction<Sort>) => ({ ...state, sort: payload }),
  },
});

export const { sortChosen, viewChosen } = libraryViewSlice.actions;
export const libraryViewReducer = libraryViewSlice.reducer;
