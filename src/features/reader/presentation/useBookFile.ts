import { useEffect, useState } from 'react';

import type { EngineErrorCode } from '@/src/engine/protocol/errors';
import { fileOf, type Book } from '@/src/features/books/domain/book';
import { useAppDispatch } from '@/src/infrastructure/store/state';

import { checkBookOpens } from '../data/checkBookOpens';

/** The book's file as it was on mount, and why it won't open. Pages are drawn without waiting for this check. */
export function useBookFile(book: Book) {
  const dispatch = useAppDispatch();
  const [file] = useState(() => fileOf(book));
  const [failure, setFailure] = useState<EngineErrorCode | null>(null);

  useEffect(() => {
    if (!file || failure) return;
    void dispatch(checkBookOpens(book.id)).then(setFailure);
  }, [book.id, dispatch, failure, file]);

  return { file, failure, retry: () => setFailure(null) };
}
