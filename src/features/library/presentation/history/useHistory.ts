import { useState } from 'react';

import type { HistoryEntry } from '@/src/features/books/data/historySlice';
import { useWhileFocused } from '@/src/infrastructure/navigation/useWhileFocused';

/** One of the two histories: the opened books, or the added ones until a book has been opened. */
export function useHistory() {
  const history = useWhileFocused((state) => state.history);
  const [chosen, setKind] = useState<HistoryEntry['kind'] | null>(null);
  const kind = chosen ?? (history.opened.length > 0 ? 'opened' : 'added');
  return { kind, entries: history[kind], setKind };
}
