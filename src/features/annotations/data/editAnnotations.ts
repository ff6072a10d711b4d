import { newId } from '@/src/infrastructure/store/id';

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

export const removeAnnotation = (annotation: Bookmark | Highlight) =>
  (isHighlight(annotation) ? highlights : bookmarks).removed([annotation.id]);
