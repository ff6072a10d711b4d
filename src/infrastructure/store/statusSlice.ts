import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Repair } from './load';

export interface StorageStatus {
  /** Why changes are waiting to be saved. */
  writeFailure: 'disk-full' | 'other' | null;
  /** Counts the user's changes that could not be saved, so that each is told. */
  unsavedChanges: number;
  /** What this launch had to mend, until the user has seen it. */
  repair: Repair | null;
}

declare module './state' {
  interface RootState {
    storageStatus: StorageStatus;
  }
}

const initialState: StorageStatus = { writeFailure: null, unsavedChanges: 0, repair: null };

const statusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    storageStatusChanged: (state, { payload }: PayloadAction<Partial<StorageStatus>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { storageStatusChanged } = statusSlice.actions;
export const storageStatusReducer = statusSlice.reducer;
