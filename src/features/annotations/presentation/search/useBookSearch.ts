import { useEffect, useState } from 'react';

import { engineErrorCode, type EngineErrorCode } from '@/src/engine/protocol/errors';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';

import { searchBook, type SearchProgress } from '../../data/searchBook';

const TYPING_PAUSE_MS = 120;

interface SearchState extends SearchProgress {
  query: string;
  running: boolean;
  failure: EngineErrorCode | null;
  /** The index of the match that the reader was taken to. */
  current: number | null;
}

const stateFor = (query: string): SearchState => ({
  query,
  running: query.trim() !== '',
  hits: [],
  searchedPages: 0,
  hasText: false,
  failure: null,
  current: null,
});

/** A search of the whole book that follows the typed query, and lasts while its sheet is closed. */
export function useBookSearch(file: BookFile, pageCount: number) {
  const [state, setState] = useState(() => stateFor(''));
  const { query, running } = state;

  useEffect(() => {
    if (!running) return;
    const job = new AbortController();
    const update = (change: Partial<SearchState>) => {
      if (!job.signal.aborted) setState((before) => ({ ...before, ...change }));
    };
    const timer = setTimeout(() => {
      searchBook(file, pageCount, query, { priority: 'visible', signal: job.signal }, update).then(
        () => update({ running: false }),
        (error: unknown) => update({ running: false, failure: engineErrorCode(error) }),
      );
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      job.abort();
    };
  }, [file, pageCount, query, running]);

  return {
    ...state,
    file,
    pageCount,
    setQuery: (text: string) => setState(stateFor(text)),
    stop: () => setState((before) => ({ ...before, running: false })),
    setCurrent: (current: number) => setState((before) => ({ ...before, current })),
  };
}

export type BookSearch = ReturnType<typeof useBookSearch>;
