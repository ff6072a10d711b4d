import { newId } from '@/src/infrastructure/store/id';
import type { RootState } from '@/src/infrastructure/store/state';
import { getRow } from '@/src/infrastructure/store/table';

import { isHighlight, type Annotation, type Bookmark, type Highlight } from '../domain/annotation';
import { bookmarks, highlights } from './annotationSlices';

export const newAnnotation = (bookId: string, page: number): Annotation => ({
  id: newId(),
  bookId,
  page,
  note: '',
  createdAt: new Date().toISOString(),
});

export const saveAnnotation = (annotation: Bookmark | Highlight) =>
  isHighlight(annotation) ? highlights.saved([annotation]) : bookmarks.saved([annotation]);

export const selectAnnotation = (state: RootState, id: string): Bookmark | Highlight | undefined =>
  getRow(state.bookmarks, id) ?? getRow(state.highlights, id);

export const removeAnnotation = (annotation: Bookmark | Highlight) =>
  (isHighlight(annotation) ? highlights : bookmarks).removed([annotation.id]);
