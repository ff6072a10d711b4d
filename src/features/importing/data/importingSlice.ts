import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ImportingState {
  /** Found set at launch, it means that the app ended in mid-import. */
  underWay: boolean;
}

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    importing: ImportingState;
  }
}

const importingSlice = createSlice({
  name: 'importing',
  initialState: { underWay: false },
  reducers: { importMarked: (_state, { payload }: PayloadAction<boolean>) => ({ underWay: payload }) },
});

export const { importMarked } = importingSlice.actions;
export const importingReducer = importingSlice.reducer;
