import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Place } from '../domain/place';
import { booksRemoved } from './booksSlice';

export interface Session extends Place {
  bookId: string;
  /** The app reopened this book by itself and has not yet shown that it survives doing so. */
  onTrial: boolean;
}

/**
 * The open book and its place. A turn changes only this small record, so it costs the same in any library.
 * It is folded into the book on closing, and brings the reader back after the system kills the app.
 */
export interface SessionState {
  current: Session | null;
}

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    session: SessionState;
  }
}

const initialState: SessionState = { current: null };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionSet: (_state, { payload }: PayloadAction<Session | null>) => ({ current: payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(booksRemoved, (state, { payload }) =>
      state.current && payload.includes(state.current.bookId) ? initialState : state,
    ),
});

export const { sessionSet } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
