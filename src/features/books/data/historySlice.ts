import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { booksAdded, booksRemoved } from './booksSlice';

export interface HistoryEntry {
  bookId: string;
  kind: 'added' | 'opened';
  at: string;
}

/** Newest first, each book once. */
export type HistoryState = Record<HistoryEntry['kind'], HistoryEntry[]>;

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    history: HistoryState;
  }
}

const HISTORY_LENGTH = 100;
const initialState: HistoryState = { added: [], opened: [] };

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    bookOpened(state, { payload }: PayloadAction<{ bookId: string; at: string }>) {
      const others = state.opened.filter(({ bookId }) => bookId !== payload.bookId);
      state.opened = [{ ...payload, kind: 'opened' as const }, ...others].slice(0, HISTORY_LENGTH);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(booksAdded, (state, { payload }) => {
        const entries = payload
          .slice(-HISTORY_LENGTH)
          .map((book): HistoryEntry => ({ bookId: book.id, kind: 'added', at: book.addedAt }));
        state.added = [...entries.reverse(), ...state.added].slice(0, HISTORY_LENGTH);
      })
      .addCase(booksRemoved, (state, { payload }) => {
        const removed = new Set(payload);
        state.added = state.added.filter(({ bookId }) => !removed.has(bookId));
        state.opened = state.opened.filter(({ bookId }) => !removed.has(bookId));
      }),
});

export const { bookOpened } = historySlice.actions;
export const historyReducer = historySlice.reducer;
