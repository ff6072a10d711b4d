import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SORT, type Sort } from '../domain/sort';

export interface LibraryViewState {
  sort: Sort;
}

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    libraryView: LibraryViewState;
  }
}

const initialState: LibraryViewState = { sort: DEFAULT_SORT };

const libraryViewSlice = createSlice({
  name: 'libraryView',
  initialState,
  reducers: {
    sortChosen: (state, { payload }: PayloadAction<Sort>) => ({ ...state, sort: payload }),
  },
});

export const { sortChosen } = libraryViewSlice.actions;
export const libraryViewReducer = libraryViewSlice.reducer;
