import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { compareKeys } from '@/src/shared/text';

import { booksAdded, booksMerged, booksRemoved, keptIds } from './booksSlice';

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

const KINDS = ['added', 'opened'] as const;

function latestOfEach(entries: HistoryEntry[]): HistoryEntry[] {
  const seen = new Set<string>();
  return entries
    .sort((a, b) => compareKeys(b.at, a.at))
    .filter(({ bookId }) => !seen.has(bookId) && seen.add(bookId))
    .slice(0, HISTORY_LENGTH);
}

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    historyJoined(state, { payload }: PayloadAction<HistoryState>) {
      for (const kind of KINDS) state[kind] = latestOfEach([...state[kind], ...payload[kind]]);
    },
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
        state.added = latestOfEach([...entries.reverse(), ...state.added]);
      })
      .addCase(booksMerged, (state, { payload }) => {
        const heirs = keptIds(payload);
        for (const kind of KINDS)
          state[kind] = latestOfEach(
            state[kind].map((entry) => ({ ...entry, bookId: heirs.get(entry.bookId) ?? entry.bookId })),
          );
      })
      .addCase(booksRemoved, (state, { payload }) => {
        const removed = new Set(payload);
        state.added = state.added.filter(({ bookId }) => !removed.has(bookId));
        state.opened = state.opened.filter(({ bookId }) => !removed.has(bookId));
      }),
});

export const { bookOpened, historyJoined } = historySlice.actions;
export const historyReducer = historySlice.reducer;
