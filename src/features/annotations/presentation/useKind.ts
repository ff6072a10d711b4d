import { useState } from 'react';

import type { AnnotationKind } from '../domain/annotation';

/** The tab that a list shows. Until one is chosen, an empty tab gives way to a full one. */
export function useKind(rows: Record<AnnotationKind, readonly unknown[]>) {
  const [chosen, choose] = useState<AnnotationKind | null>(null);
  if (chosen === null && rows.bookmarks.length + rows.highlights.length > 0) {
    choose(rows.bookmarks.length > 0 ? 'bookmarks' : 'highlights');
  }
  return [chosen ?? 'bookmarks', choose] as const;
}
