import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { useAnswer } from '@/src/infrastructure/engineClient/useAnswer';

import { fileOf, type Book } from '../domain/book';
import { NO_LABELS, type PageLabels } from '../domain/pageLabels';

/** None until the engine has read them, and for a book whose file is not here. */
export function usePageLabels(book: Book): PageLabels {
  const file = book.format === 'pdf' ? fileOf(book) : null;
  const { answer } = useAnswer(
    file?.hash ?? null,
    async (signal) => file && engineClient.pageLabels(file, { priority: 'visible', signal }),
  );
  return answer ?? NO_LABELS;
}
